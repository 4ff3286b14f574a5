import { createInitialProfile } from '@/domain/business';
import { TEMPLATE_IDS } from '@/domain/document';
import { createSampleDocument } from '@/features/pdf/sampleDocument';
import { SAMPLE_REQUESTS } from '@dev/pdfSamples/sampleRequests';

import { buildRequest } from './documentBuilder';
import { setUpDocumentPrinter } from './documentPrinter';
import { createPngDataUri, decodeFirstPageQrCode } from './pdfImages';

const { printPdf, printPageTexts } = setUpDocumentPrinter();

/** A page that overflows its box adds a sheet, which breaks this sequence. */
function expectNumberedPages(pages: string[]): void {
  expect(pages.map((page) => page.match(/Page \d+ of \d+/)?.[0])).toEqual(
    pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
  );
}

function listMissingTexts(pages: string[], expectedTexts: string[]): string[] {
  return expectedTexts.filter((text) => !pages.some((page) => page.includes(text)));
}

describe.each(TEMPLATE_IDS)('template %d', (templateId) => {
  it('prints every part of a short invoice on one page', async () => {
    const pages = await printPageTexts({ ...SAMPLE_REQUESTS.short, templateId });

    expect(pages).toHaveLength(1);
    expect(
      listMissingTexts(pages, [
        'Invoice INV-0042',
        '14 Canal Wharf',
        'VAT no. GB 123 4567 89',
        'Harrow Lane Bakery',
        'VAT no. GB 987 6543 21',
        '31 Jan 2027',
        'Date of supply',
        '28 Jan 2027',
        '2 Mar 2027',
        'PO-7731',
        'Labour 3.5 hours £58.00 20% £203.00',
        'VAT 20% on £323.00 £64.60',
        'VAT 5% on £147.00 £7.35',
        'Total £541.95',
        'Sort code 12-34-56, account 12345678',
        'All work is guaranteed for 12 months.',
      ]),
    ).toEqual([]);
  });

  it('prints a page with a logo in less than 150 KB', async () => {
    const logoDataUri = createPngDataUri(600, 600);

    const pdf = await printPdf({ ...SAMPLE_REQUESTS.short, templateId, logoDataUri });

    expect(pdf.length).toBeLessThan(150_000);
  });

  it('prints an estimate with its validity date, deposit and signature', async () => {
    const pages = await printPageTexts({ ...SAMPLE_REQUESTS.estimate, templateId });

    const expectedTexts = [
      'Estimate EST-0001',
      'Valid until',
      'Deposit (30%) CA$2,800.82',
      'Signature',
    ];
    expect(listMissingTexts(pages, expectedTexts)).toEqual([]);
  });

  it('prints a SEPA QR code that decodes from the first page', async () => {
    const pdf = await printPdf({ ...SAMPLE_REQUESTS.sepa, templateId, paperSize: 'letter' });

    expect(decodeFirstPageQrCode(pdf)).toBe(
      'BCD\n002\n1\nSCT\nCOBADEFFXXX\nJörg Müller\nDE89370400440532013000\nEUR100.00\n\n\nRE-2027-0007',
    );
  });

  it('prints the thumbnail invoice of an empty profile on one page', async () => {
    const profile = createInitialProfile('profile', { regionCode: null, currencyCode: null });
    const document = createSampleDocument(profile, '2027-01-31');

    const pages = await printPageTexts(buildRequest(document, { templateId, paperSize: 'letter' }));

    expect(pages).toHaveLength(1);
    expect(listMissingTexts(pages, ['Your business', 'Client name'])).toEqual([]);
  });

  describe.each(['a4', 'letter'] as const)('on %s', (paperSize) => {
    describe('a paid invoice of 60 lines', () => {
      let pages: string[];

      beforeAll(async () => {
        pages = await printPageTexts({ ...SAMPLE_REQUESTS.long, templateId, paperSize });
      });

      it('numbers its pages', () => {
        expectNumberedPages(pages);
      });

      it('prints each line once', () => {
        expect(pages.join('\n').match(/Flat \d+:/g)).toHaveLength(60);
      });

      it('has the table header on every page', () => {
        expect(pages.filter((page) => !/Description Qty Unit price/i.test(page))).toEqual([]);
      });

      it('has its number and the branding on every page', () => {
        const footer = 'Invoice INV-0043 Made with Billwren';

        expect(pages.filter((page) => !page.includes(footer))).toEqual([]);
      });

      it('keeps the last line and all totals on one page', () => {
        expect(pages.find((page) => page.includes('Flat 60:'))).toMatch(/Subtotal.*Balance due/s);
      });

      it('is marked Paid on the first page', () => {
        expect(pages[0]).toContain('Paid');
      });
    });

    it('prints every field to its end at the input limits', async () => {
      const pages = await printPageTexts({ ...SAMPLE_REQUESTS.limits, templateId, paperSize });

      expectNumberedPages(pages);
      expect(
        listMissingTexts(pages, [
          'EndName',
          'EndAddress',
          'EndParagraph',
          'EndList',
          'EndWord',
          'EndInstructions',
          'EndNotes',
          'Balance due CA$876,343,217,887.67',
        ]),
      ).toEqual([]);
    });
  });
});
