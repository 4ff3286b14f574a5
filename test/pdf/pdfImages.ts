import { execFileSync } from 'node:child_process';
import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** 8 bits for each channel, RGB, no interlacing. */
const PNG_PIXEL_FORMAT = Buffer.from([8, 2, 0, 0, 0]);
const CSS_PIXELS_PER_INCH = 96;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createPngChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Returns a PNG with a vertical colour gradient. */
export function createPngDataUri(width: number, height: number): string {
  const rows = Array.from({ length: height }, (_, rowIndex) => {
    const color = Buffer.from([20, 90, Math.floor((255 * rowIndex) / height)]);
    // Each row starts with its filter type, which is 0 for none.
    return Buffer.concat([Buffer.alloc(1), Buffer.alloc(3 * width, color)]);
  });
  const header = Buffer.concat([encodeUint32(width), encodeUint32(height), PNG_PIXEL_FORMAT]);
  const png = Buffer.concat([
    PNG_SIGNATURE,
    createPngChunk('IHDR', header),
    createPngChunk('IDAT', deflateSync(Buffer.concat(rows))),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
  return `data:image/png;base64,${png.toString('base64')}`;
}

/** Returns the printed size of the first bitmap in `pdf`, in CSS pixels. Requires poppler-utils. */
export function readFirstImageSize(pdf: Buffer): { width: number; height: number } {
  const table = execFileSync('pdfimages', ['-list', '-'], { input: pdf, encoding: 'utf8' });
  const [names = [], , values = []] = table.split('\n').map((row) => row.trim().split(/\s+/));
  const readNumber = (name: string): number => Number(values[names.indexOf(name)]);
  return {
    width: Math.round((CSS_PIXELS_PER_INCH * readNumber('width')) / readNumber('x-ppi')),
    height: Math.round((CSS_PIXELS_PER_INCH * readNumber('height')) / readNumber('y-ppi')),
  };
}

/** Decodes the QR code on page 1 of `pdf` at 150 dpi. Requires poppler-utils and zbar-tools. */
export function decodeFirstPageQrCode(pdf: Buffer): string {
  const png = execFileSync('pdftoppm', ['-r', '150', '-singlefile', '-png', '-'], { input: pdf });
  // Without `-Sbinary`, zbarimg guesses the character encoding.
  const settings = ['-Sdisable', '-Sqrcode.enable', '-Sbinary'];
  return execFileSync('zbarimg', ['--quiet', '--raw', '--oneshot', '--nodbus', ...settings, '-'], {
    input: png,
    encoding: 'utf8',
  });
}
