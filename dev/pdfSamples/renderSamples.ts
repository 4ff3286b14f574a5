import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { TEMPLATE_IDS } from '@/domain/document';
import { buildDocumentHtml } from '@/features/pdf/html/buildDocumentHtml';
import { launchChromiumPrinter } from '@test/pdf/chromiumPrinter';

import { SAMPLE_REQUESTS } from './sampleRequests';

const PAPER_SIZES = ['a4', 'letter'] as const;

async function renderSamples(outputDirectory: string | undefined): Promise<void> {
  if (!outputDirectory) throw new Error('Usage: npm run render:samples -- <outputDirectory>');
  mkdirSync(outputDirectory, { recursive: true });
  const printer = await launchChromiumPrinter();
  try {
    for (const [sampleName, request] of Object.entries(SAMPLE_REQUESTS)) {
      for (const templateId of TEMPLATE_IDS) {
        for (const paperSize of PAPER_SIZES) {
          const html = buildDocumentHtml({ ...request, templateId, paperSize });
          const path = join(outputDirectory, `template-${templateId}-${sampleName}-${paperSize}`);
          writeFileSync(`${path}.html`, html);
          writeFileSync(`${path}.pdf`, await printer.printToPdf(html, paperSize));
        }
      }
      console.log(`Rendered the sample "${sampleName}" to ${outputDirectory}`);
    }
  } finally {
    await printer.close();
  }
}

renderSamples(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
