import {
  buildDocument,
  buildLine,
  ESTIMATE_FIELDS,
  type DocumentOverrides,
} from '@test/pdf/documentBuilder';

import { createDocumentContent, type DocumentContent } from './documentContent';

function buildContent(overrides: DocumentOverrides): DocumentContent {
  const images = { logoDataUri: null, signatureDataUri: null };
  return createDocumentContent(buildDocument(overrides), images);
}

function listColumnLabels(overrides: DocumentOverrides): string[] {
  return buildContent(overrides).lines.columns.map(({ label }) => label);
}

describe('the header', () => {
  it.each([
    ['en', 'Invoice'],
    ['de', 'Rechnung'],
    ['fr', 'Facture'],
    ['es', 'Factura'],
    ['pt', 'Fatura'],
    ['it', 'Fattura'],
    ['nl', 'Factuur'],
  ] as const)('has the title in %s', (language, expectedTitle) => {
    expect(buildContent({ language }).title).toBe(expectedTitle);
  });

  it.each<[string, DocumentOverrides]>([
    ['Tax Invoice', {}],
    ['Invoice', { chargesTax: false }],
    ['Estimate', ESTIMATE_FIELDS],
  ])('reads "%s" when the business uses the tax invoice title', (expectedTitle, overrides) => {
    const business = { usesTaxInvoiceTitle: true };

    expect(buildContent({ ...overrides, business }).title).toBe(expectedTitle);
  });

  it('shows the validity date of an estimate', () => {
    expect(buildContent(ESTIMATE_FIELDS).details).toEqual([
      { label: 'Issue date', value: 'Jan 31, 2027' },
      { label: 'Valid until', value: 'Mar 2, 2027' },
    ]);
  });

  it.each([
    [9999, false],
    [10_000, true],
    [10_001, true],
  ])('with %d of 10000 paid, has the Paid mark: %s', (paid, expectedIsPaid) => {
    expect(buildContent({ paid }).isPaid).toBe(expectedIsPaid);
  });

  it('labels a tax ID with the usual term of the language by default', () => {
    const content = buildContent({ language: 'de', client: { taxId: 'DE123' } });

    expect(content.client.contactLines).toEqual(['USt-IdNr. DE123']);
  });

  it('keeps a right-to-left label from reordering the groups of a tax ID', () => {
    const content = buildContent({ business: { taxIdLabel: 'ضريبة', taxId: '100 200' } });

    expect(content.business.contactLines).toEqual(['\u200Eضريبة\u200E 100 200']);
  });
});

describe('the table', () => {
  it('has no column for unused tax and discounts', () => {
    expect(listColumnLabels({})).toEqual(['Qty', 'Unit price', 'Amount']);
  });

  it('has the columns that any line uses', () => {
    const lines = [
      buildLine({ taxRate: '20' }),
      buildLine({ discount: { type: 'fixed', amount: 500 } }),
    ];

    expect(listColumnLabels({ lines })).toEqual(['Qty', 'Unit price', 'Discount', 'Tax', 'Amount']);
  });
});

describe('the closing sections', () => {
  it.each([
    [false, 'Exempt from tax.'],
    [true, ''],
  ])('when chargesTax is %s, have the exemption note "%s"', (chargesTax, expectedNote) => {
    const business = { taxExemptionNote: 'Exempt from tax.' };

    expect(buildContent({ chargesTax, business }).taxExemptionNote).toBe(expectedNote);
  });

  it('show the account holder, the IBAN in groups of four and the BIC', () => {
    const business = { accountHolder: 'Sam Alder', iban: 'BE68539007547034', bic: 'GKCCBEBB' };

    expect(buildContent({ business }).payment?.account).toBe(
      'Account holder: Sam Alder\nIBAN BE68 5390 0754 7034\nBIC GKCCBEBB',
    );
  });

  it('have no payment details on an estimate without a deposit', () => {
    const business = { paymentInstructions: 'Pay by cheque.' };

    expect(buildContent({ ...ESTIMATE_FIELDS, business }).payment).toBeNull();
  });

  it('reduce a run of blank lines in the notes to one', () => {
    expect(buildContent({ notes: `One${'\r\n'.repeat(2000)}Two\n` }).notes).toBe('One\n\nTwo');
  });
});
