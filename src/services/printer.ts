import type { PaperSize } from '@/domain/paperSize';

/** One WOFF2 file of IBM Plex Sans. */
export interface PdfFont {
  weight: 400 | 600;
  subset: 'latin' | 'latin-ext';
  base64: string;
}

export interface PrintRequest {
  html: string;
  paperSize: PaperSize;
  fileName: string;
}

export interface Printer {
  /** Resolves with the fonts to embed in the HTML. Every call resolves with the same array. */
  loadFonts: () => Promise<PdfFont[]>;
  /** Prints `html` to a temporary PDF named `fileName`, and resolves with its URI. */
  printToFile: (request: PrintRequest) => Promise<string>;
}
