import {
  buildDocument,
  buildLine,
  ESTIMATE_FIELDS,
  type DocumentOverrides,
} from '@test/pdf/documentBuilder';

import { createContentSource } from './contentSource';
import { createTotalsContent, type TotalsContent } from './totalsContent';

const INCLUSIVE_INVOICE: DocumentOverrides = {
  currency: 'INR',
  pricesIncludeTax: true,
  business: { taxName: 'GST' },
  lines: [buildLine({ taxRate: '18' })],
};

function buildTotals(overrides: DocumentOverrides): TotalsContent {
  return createTotalsContent(createContentSource(buildDocument(overrides)));
}

function listRows(overrides: DocumentOverrides): string[] {
  const { breakdownRows, resultRows } = buildTotals(overrides);
  return [...breakdownRows, ...resultRows].map(({ label, value }) => `${label} ${value}`);
}

it('shows each rate with its taxable amount', () => {
  const lines = [buildLine({ taxRate: '20' }), buildLine({ unitPrice: '50' })];

  expect(listRows({ lines })).toEqual([
    'Subtotal $150.00',
    'Tax 20% on $100.00 $20.00',
    'Tax 0% on $50.00 $0.00',
    'Total $170.00',
  ]);
});

it('shows the net amount and the tax inside tax-inclusive prices', () => {
  expect(listRows(INCLUSIVE_INVOICE)).toEqual([
    'Net amount ₹84.75',
    'GST 18% on ₹84.75 ₹15.25',
    'Total ₹100.00',
  ]);
});

it('shows only the total when no line is taxed', () => {
  expect(listRows({})).toEqual(['Total $100.00']);
});

it('states the zero rate of a business with a tax ID', () => {
  expect(listRows({ business: { taxId: '123' } })).toContain('Tax 0% on $100.00 $0.00');
});

it('shows no breakdown on a document that charges no tax', () => {
  expect(listRows({ chargesTax: false, business: { taxId: '123' } })).toEqual(['Total $100.00']);
});

it('shows the amount paid and the balance after a payment', () => {
  expect(listRows({ paid: 7000 })).toEqual([
    'Total $100.00',
    'Amount paid $70.00',
    'Balance due $30.00',
  ]);
});

it('shows an overpayment instead of a negative balance', () => {
  expect(listRows({ paid: 13_000 })).toEqual([
    'Total $100.00',
    'Amount paid $130.00',
    'Balance due $0.00',
    'Overpaid by $30.00',
  ]);
});

it.each([
  [{ type: 'percent', rate: '12.5' }, 'Deposit (12.5%) $12.50'],
  [{ type: 'fixed', amount: 4000 }, 'Deposit $40.00'],
] as const)('shows the deposit %j after the total', (deposit, expectedRow) => {
  expect(listRows({ ...ESTIMATE_FIELDS, deposit })).toEqual(['Total $100.00', expectedRow]);
});

it('says that prices include tax', () => {
  expect(buildTotals(INCLUSIVE_INVOICE).footnote).toBe('Prices include GST');
});

it.each([
  ['USD', 'US', 'Amounts in USD'],
  ['SEK', 'SE', 'Amounts in SEK'],
  ['CHF', 'CH', ''],
  ['EUR', 'IE', ''],
])('names %s in %s only if its symbol is shared', (currency, regionCode, expectedFootnote) => {
  expect(buildTotals({ currency, business: { regionCode } }).footnote).toBe(expectedFootnote);
});
