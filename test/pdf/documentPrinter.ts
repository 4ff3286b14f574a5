import { buildDocumentHtml, type DocumentHtmlRequest } from '@/features/pdf/html/buildDocumentHtml';

import { launchChromiumPrinter, type ChromiumPrinter } from './chromiumPrinter';
import { readPageTexts } from './pdfText';

interface DocumentPrinter {
  printPdf: (request: DocumentHtmlRequest) => Promise<Buffer>;
  printPageTexts: (request: DocumentHtmlRequest) => Promise<string[]>;
}

/** Keeps one Chromium open for the tests of the calling file. */
export function setUpDocumentPrinter(): DocumentPrinter {
  let printer: ChromiumPrinter;
  beforeAll(async () => {
    printer = await launchChromiumPrinter();
  });
  afterAll(() => printer.close());

  const printPdf = (request: DocumentHtmlRequest): Promise<Buffer> =>
    printer.printToPdf(buildDocumentHtml(request), request.paperSize);
  return { printPdf, printPageTexts: async (request) => readPageTexts(await printPdf(request)) };
}
