import { encode } from 'uqr';

import type { Block } from '../layout/block';
import { markup } from '../markup';

const QUIET_ZONE_MODULE_COUNT = 4;
const MIN_SIDE_LENGTH = 112;
/** In CSS pixels: about 0.5 mm, or three dots at 150 dpi. */
const MIN_MODULE_SIZE = 2;

// Encoding takes longer than the rest of a document, and a change of template keeps the payload.
let lastQrCode: { payload: string; block: Block } | null = null;

/** Returns SVG path data with one rectangle for each run of dark modules in a row. */
function createRowPath(modules: boolean[], rowIndex: number): string {
  let path = '';
  let runStart = modules.indexOf(true);
  while (runStart !== -1) {
    // The quiet zone ends every run.
    const runEnd = modules.indexOf(false, runStart);
    path += `M${runStart} ${rowIndex}H${runEnd}v1H${runStart}z`;
    runStart = modules.indexOf(true, runEnd);
  }
  return path;
}

function encodeQrCode(payload: string): Block {
  // EPC069-12 requires error correction level M.
  const { data, size } = encode(payload, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const sideLength = Math.max(MIN_SIDE_LENGTH, size * MIN_MODULE_SIZE);
  const path = data.map(createRowPath).join('');
  return {
    html: markup`<svg class="qr-code" width="${sideLength}" height="${sideLength}" viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>`,
    height: sideLength,
  };
}

/** Returns a square QR code with its quiet zone. A long `payload` gives a larger code. */
export function createQrCodeBlock(payload: string): Block {
  if (lastQrCode?.payload !== payload) lastQrCode = { payload, block: encodeQrCode(payload) };
  return lastQrCode.block;
}
