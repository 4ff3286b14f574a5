import * as fc from 'fast-check';

import type { ClientInput } from '@/domain/client';
import type { Item } from '@/domain/item';
import type { InvoiceRecord, PaymentRecord } from '@/domain/report';

import {
  formatClientsCsv,
  formatInvoicesCsv,
  formatItemsCsv,
  formatPaymentsCsv,
} from './formatCsv';
import { parseClientCsv } from './parseClientCsv';
import { parseItemCsv } from './parseItemCsv';

const CLIENT: Omit<ClientInput, 'id'> = {
  name: 'Alder, Finch',
  email: 'pay@alder.example',
  address: '7 Mill Lane\nSalem 01970',
  taxId: 'GB42',
  defaultTermsDays: 0,
  language: 'de',
};

const ITEM: Omit<Item, 'id'> = {
  name: 'Shelf',
  description: 'Oak; oiled',
  unitPrice: '85.5',
  priceIncludesTax: false,
  unit: 'each',
  taxRate: '9.975',
  currency: 'CAD',
};

const INVOICE: InvoiceRecord = {
  number: 'INV-0007',
  issueDate: '2027-03-01',
  dueDate: '2027-03-31',
  clientName: 'Zoë',
  clientTaxId: 'DE42',
  clientReference: null,
  currency: 'EUR',
  net: 100_000,
  tax: 19_000,
  total: 119_000,
  paid: 5050,
  balance: 113_950,
  status: 'partPaid',
};

const PAYMENT: PaymentRecord = {
  date: '2027-03-05',
  invoiceNumber: 'INV-0007',
  clientName: 'Zoë',
  currency: 'EUR',
  amount: 5050,
  method: 'bankTransfer',
  note: 'Marked "deposit"',
};

describe('file text', () => {
  it('lists clients', () => {
    expect(formatClientsCsv([{ ...CLIENT, id: 'client-1' }])).toBe(
      '\uFEFFName,Email,Address,Tax ID,Payment terms,Language\r\n' +
        '"Alder, Finch",pay@alder.example,"7 Mill Lane\nSalem 01970",GB42,0,German\r\n',
    );
  });

  it('lists items', () => {
    expect(formatItemsCsv([{ ...ITEM, id: 'item-1' }])).toBe(
      '\uFEFFName,Description,Unit price,Currency,Unit,Tax rate,Price includes tax\r\n' +
        'Shelf,"Oak; oiled",85.50,CAD,each,9.975,No\r\n',
    );
  });

  it('lists invoices', () => {
    expect(formatInvoicesCsv([INVOICE])).toBe(
      '\uFEFFInvoice number,Issue date,Due date,Client,Client tax ID,Client reference,Currency,Net,Tax,Total,Paid,Balance,Status\r\n' +
        'INV-0007,2027-03-01,2027-03-31,Zoë,DE42,,EUR,1000.00,190.00,1190.00,50.50,1139.50,Part-paid\r\n',
    );
  });

  it('lists payments', () => {
    expect(formatPaymentsCsv([PAYMENT])).toBe(
      '\uFEFFDate,Invoice number,Client,Currency,Amount,Method,Note\r\n' +
        '2027-03-05,INV-0007,Zoë,EUR,50.50,Bank transfer,"Marked ""deposit"""\r\n',
    );
  });

  it('has only the header where there are no rows', () => {
    expect(formatPaymentsCsv([])).toBe(
      '\uFEFFDate,Invoice number,Client,Currency,Amount,Method,Note\r\n',
    );
  });

  it.each([
    ['JPY', ',JPY,5050,'],
    ['KWD', ',KWD,5.050,'],
  ])('uses the fraction digits of %s', (currency, expectedText) => {
    expect(formatPaymentsCsv([{ ...PAYMENT, currency }])).toContain(expectedText);
  });

  it('keeps a negative balance a plain number', () => {
    expect(formatInvoicesCsv([{ ...INVOICE, balance: -1250 }])).toContain(',-12.50,');
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nsecond line', '＝1+1'])(
    'escapes the formula %j',
    (note) => {
      expect(formatPaymentsCsv([{ ...PAYMENT, note }])).toContain(`,"'${note}"\r\n`);
    },
  );
});

describe('round trip', () => {
  const importOptions = { currency: 'USD', taxRate: '5', priceIncludesTax: true };

  it.each<Partial<ClientInput>>([
    { name: '=Alder' },
    { name: '-Alder' },
    { name: '-5' },
    { name: "'t Hoekje" },
    { name: "'=Alder" },
    { name: '="Alder"' },
    { name: 'Name' },
    {
      name: 'Total',
      email: null,
      address: null,
      taxId: null,
      defaultTermsDays: null,
      language: null,
    },
  ])('preserves a client with %j', (fields) => {
    const client = { ...CLIENT, ...fields };

    const result = parseClientCsv(formatClientsCsv([{ ...client, id: 'client-1' }]));

    expect(result).toEqual({ clients: [client], errors: [] });
  });

  it.each<Partial<Item>>([
    { unitPrice: '1.125' },
    { unitPrice: '1.25', currency: 'KWD' },
    { unitPrice: '1250', currency: 'JPY' },
    { unitPrice: '0.000001' },
    { unitPrice: '999999999998.125' },
    { unitPrice: '0', taxRate: '0' },
    { priceIncludesTax: true },
    { description: '- cut\n- sanded' },
    { name: 'Total', description: null, unit: null },
  ])('preserves an item with %j', (fields) => {
    const item = { ...ITEM, ...fields };

    const result = parseItemCsv(formatItemsCsv([{ ...item, id: 'item-1' }]), importOptions);

    expect(result).toEqual({ items: [item], errors: [] });
  });

  it('preserves any mix of quotes, delimiters and formula characters', () => {
    const addressArbitrary = fc
      .string({ unit: fc.constantFrom(...'\'"=+-@,;|\t\n .1é') })
      .map((text) => text.trim() || null);

    fc.assert(
      fc.property(addressArbitrary, (address) => {
        const result = parseClientCsv(formatClientsCsv([{ ...CLIENT, address, id: 'client-1' }]));

        expect(result).toEqual({ clients: [{ ...CLIENT, address }], errors: [] });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
