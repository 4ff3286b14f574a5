import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAPER_DIMENSIONS_IN_POINTS } from '@/domain/paperSize';
import { createTaskQueue } from '@/storage/taskQueue';

import type { Printer, PrintRequest } from '../printer';
import { applyTimeout } from '../timeout';
import { createTemporaryUri } from './deviceTemporaryFiles';
import { createPdfFontLoader } from './pdfFontLoader';

const PRINT_TIMEOUT_MS = 60_000;

async function printPdf({ html, paperSize, fileName }: PrintRequest): Promise<string> {
  const output = await applyTimeout(
    // Without `textZoom`, Android scales the text by the system font size.
    printToFileAsync({ html, ...PAPER_DIMENSIONS_IN_POINTS[paperSize], textZoom: 100 }),
    PRINT_TIMEOUT_MS,
  );
  const uri = createTemporaryUri(fileName);
  await new File(output.uri).move(new File(uri));
  return uri;
}

/** Returns a printer that queues its requests, because concurrent expo-print calls can hang. */
export function createDevicePrinter(): Printer {
  const enqueueTask = createTaskQueue();
  return {
    loadFonts: createPdfFontLoader((uri) => new File(uri).base64()),
    printToFile: (request) => enqueueTask(() => printPdf(request)),
  };
}
