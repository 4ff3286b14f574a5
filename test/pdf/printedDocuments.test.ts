import type { LineItem } from '@/domain/document';
import { createPdfFileName } from '@/domain/fileName';

import { buildDocument, buildLine, buildRequest, type DocumentOverrides } from './documentBuilder';
import { setUpDocumentPrinter } from './documentPrinter';
import { createPngDataUri, readFirstImageSize } from './pdfImages';
import { readPageTexts } from './pdfText';

const { printPdf, printPageTexts } = setUpDocumentPrinter();

const LINE_COUNTS = Array.from({ length: 60 }, (_, index) => index + 1);
const FINAL_FOOTER = /(^|\n)Invoice INV-0001 Made with Billwren Page \d+ of \d+$/;

async function printText(overrides: DocumentOverrides): Promise<string> {
  const pages = await printPageTexts(buildRequest(buildDocument(overrides)));
  return pages.join('\n');
}

function buildLines(lineCount: number): LineItem[] {
  return Array.from({ length: lineCount }, () => buildLine());
}

describe('pagination', () => {
  it.each(LINE_COUNTS)('prints %d lines above the footer', async (lineCount) => {
    const document = buildDocument({ lines: buildLines(lineCount) });

    const pages = await printPageTexts(buildRequest(document));

    expect(pages.join('\n').match(/^Labour 1 \$100.00 \$100.00$/gm)).toHaveLength(lineCount);
    expect(pages.filter((page) => !FINAL_FOOTER.test(page))).toEqual([]);
  });

  it('continues a breakdown of 500 rates over several pages', async () => {
    const lines = buildLines(500).map((line, index) => ({ ...line, taxRate: `1.${index}1` }));

    const pages = await printPageTexts(buildRequest(buildDocument({ lines })));

    expect(pages.join('\n').match(/% on \$100.00/g)).toHaveLength(500);
    expect(pages.filter((page) => !FINAL_FOOTER.test(page))).toEqual([]);
  });

  it.each([
    ['header', 1],
    ['sidebar', 4],
  ] as const)('continues a %s that is taller than a page', async (_title, templateId) => {
    const document = buildDocument({ business: { address: 'Z\n'.repeat(250) } });

    const pages = await printPageTexts(buildRequest(document, { templateId }));

    expect(pages.join('\n').match(/Z/g)).toHaveLength(250);
    expect(pages.filter((page) => !page.includes(` of ${pages.length}`))).toEqual([]);
  });
});

describe('user text', () => {
  it('prints HTML characters as typed', async () => {
    const text = await printText({
      client: { name: 'Reed & "Sons"' },
      lines: [buildLine({ description: 'Pipe <15 mm>' })],
    });

    expect(text).toContain('Reed & "Sons"');
    expect(text).toContain('Pipe <15 mm>');
  });

  it('prints a line break in the notes', async () => {
    const text = await printText({ currency: 'GBP', notes: 'First line\nSecond line' });

    expect(text).toMatch(/^First line.*\nSecond line/m);
  });

  it('prints Arabic from right to left, and amounts in their normal order', async () => {
    const text = await printText({
      client: { name: 'متجر النور' },
      lines: [buildLine({ description: 'مصباح', quantity: '2', unitPrice: '617.28' })],
    });

    expect(text).toContain('متجر النور');
    expect(text).toContain('2 $617.28 $1,234.56');
  });

  it('prints the slashes of a number that its file name replaces', async () => {
    const number = 'INV/2027/0007';

    expect(await printText({ number })).toContain('Invoice INV/2027/0007');
    expect(createPdfFileName(number)).toBe('INV-2027-0007.pdf');
  });
});

it('prints a German invoice without tax', async () => {
  const text = await printText({
    language: 'de',
    currency: 'EUR',
    chargesTax: false,
    business: { regionCode: 'DE', taxExemptionNote: 'Kleinunternehmer nach § 19 UStG.' },
    lines: [buildLine({ unitPrice: '1234.56' })],
  });

  expect(text).toContain('Rechnung INV-0001');
  expect(text).toContain('Datum 31.01.2027');
  expect(text).toContain('Beschreibung Menge Einzelpreis Betrag');
  expect(text).toContain('Gesamtbetrag 1.234,56 €');
  expect(text).toContain('Kleinunternehmer nach § 19 UStG.');
});

it('scales a 4000 × 3000 logo into the header of one page, at 4:3', async () => {
  const logoDataUri = createPngDataUri(4000, 3000);

  const pdf = await printPdf(buildRequest(buildDocument(), { logoDataUri }));

  expect(readFirstImageSize(pdf)).toEqual({ width: 96, height: 72 });
  expect(readPageTexts(pdf)).toHaveLength(1);
});
