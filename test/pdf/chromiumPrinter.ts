import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from 'playwright-core';

import { PAPER_DIMENSIONS_IN_POINTS, type PaperSize } from '@/domain/paperSize';

export interface ChromiumPrinter {
  /** Resolves with the bytes of the PDF. Calls must not overlap. */
  printToPdf: (html: string, paperSize: PaperSize) => Promise<Buffer>;
  close: () => Promise<void>;
}

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const POINTS_PER_INCH = 72;

export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))).find(
      (path) => existsSync(path),
    );
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export async function launchChromiumPrinter(): Promise<ChromiumPrinter> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ javaScriptEnabled: false });
  return {
    async printToPdf(html, paperSize) {
      const { width, height } = PAPER_DIMENSIONS_IN_POINTS[paperSize];
      await page.setContent(html);
      return page.pdf({
        width: `${width / POINTS_PER_INCH}in`,
        height: `${height / POINTS_PER_INCH}in`,
      });
    },
    close: () => browser.close(),
  };
}
