import { readFileSync } from 'node:fs';

import type { PdfFont } from '@/services/printer';

const FONT_DIRECTORY = 'node_modules/@fontsource/ibm-plex-sans/files';
const SUBSETS = ['latin', 'latin-ext'] as const;
const WEIGHTS = [400, 600] as const;

/** Reads the fonts that the app embeds. The working directory must be the project root. */
export function readPdfFonts(): PdfFont[] {
  return SUBSETS.flatMap((subset) =>
    WEIGHTS.map((weight) => {
      const path = `${FONT_DIRECTORY}/ibm-plex-sans-${subset}-${weight}-normal.woff2`;
      return { subset, weight, base64: readFileSync(path, 'base64') };
    }),
  );
}
