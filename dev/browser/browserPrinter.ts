import { createPdfFontLoader } from '@/services/device/pdfFontLoader';
import type { Printer } from '@/services/printer';

import { browserTemporaryFiles } from './browserTemporaryFiles';
import { encodeBase64, fetchBytes } from './bytes';

/** A page cannot print to a file, so the output is the HTML itself, as `<fileName>.html`. */
export const browserPrinter: Printer = {
  loadFonts: createPdfFontLoader(async (uri) => encodeBase64(await fetchBytes(uri))),
  printToFile: ({ html, fileName }) => browserTemporaryFiles.writeText(`${fileName}.html`, html),
};
