import {
  buildDocument,
  buildLine,
  ESTIMATE_FIELDS,
  type DocumentOverrides,
} from '@test/pdf/documentBuilder';

import { createQrPayload } from './qrPayload';

const ACCOUNTS = {
  iban: 'DE89370400440532013000',
  bic: 'COBADEFFXXX',
  upiId: 'alder@examplebank',
  paymentLink: 'https://pay.example/alder',
};

function buildPayload(overrides: DocumentOverrides): string | null {
  const business = { ...ACCOUNTS, ...overrides.business };
  return createQrPayload(buildDocument({ ...overrides, business }));
}

function buildSepaFields(overrides: DocumentOverrides): string[] {
  return buildPayload({ ...overrides, currency: 'EUR' })?.split('\n') ?? [];
}

describe('a SEPA payload', () => {
  it('requests the balance, with the invoice number as its reference', () => {
    expect(buildPayload({ currency: 'EUR', paid: 3000 })).toBe(
      'BCD\n002\n1\nSCT\nCOBADEFFXXX\nAlder Works\nDE89370400440532013000\nEUR70.00\n\n\nINV-0001',
    );
  });

  it('names the account holder instead of the business', () => {
    expect(buildSepaFields({ business: { accountHolder: 'Jörg Müller' } })[5]).toBe('Jörg Müller');
  });

  it('lets no line break in user text add a field', () => {
    const business = { name: 'Alder\nDE00\u2028EUR1', bic: 'COBADEFF\nX' };

    expect(buildPayload({ currency: 'EUR', number: 'A\r\nB', business })).toBe(
      'BCD\n002\n1\nSCT\n\nAlder DE00 EUR1\nDE89370400440532013000\nEUR100.00\n\n\nA B',
    );
  });

  it('cuts the name at 70 characters', () => {
    expect(buildSepaFields({ business: { name: 'a'.repeat(200) } })[5]).toHaveLength(70);
  });

  it('cuts the name, not the reference, to stay within 331 bytes', () => {
    const fields = buildSepaFields({
      number: '号'.repeat(40),
      business: { name: '😀'.repeat(100) },
    });

    expect(Buffer.byteLength(fields.join('\n'))).toBe(330);
    expect(fields[10]).toBe('号'.repeat(40));
  });

  it('requests the largest amount of the standard', () => {
    const lines = [buildLine({ unitPrice: '999999999.99' })];

    expect(buildSepaFields({ lines })[7]).toBe('EUR999999999.99');
  });
});

describe('a UPI payload', () => {
  it('requests the balance, with the invoice number as its note', () => {
    expect(buildPayload({ currency: 'INR', paid: 3000 })).toBe(
      'upi://pay?pa=alder@examplebank&pn=Alder%20Works&am=70.00&cu=INR&tn=INV-0001',
    );
  });

  it('lets no user text add a parameter', () => {
    expect(buildPayload({ currency: 'INR', number: '7#&pa=x', business: { name: 'A&am=1' } })).toBe(
      'upi://pay?pa=alder@examplebank&pn=A%26am%3D1&am=100.00&cu=INR&tn=7%23%26pa%3Dx',
    );
  });

  it('drops an unpaired surrogate from the name', () => {
    expect(buildPayload({ currency: 'INR', business: { name: 'A\uD83D' } })).toContain('&pn=A&');
  });
});

describe('the payment link', () => {
  it.each<[string, DocumentOverrides]>([
    ['another currency', { currency: 'GBP' }],
    ['EUR without an IBAN', { currency: 'EUR', business: { iban: '' } }],
    ['a malformed IBAN', { currency: 'EUR', business: { iban: 'DE89370400440532013000\nEUR1' } }],
    [
      'EUR above the SEPA limit',
      { currency: 'EUR', lines: [buildLine({ unitPrice: '1000000000' })] },
    ],
    ['a malformed UPI ID', { currency: 'INR', business: { upiId: 'alder@bank&am=1' } }],
  ])('is the payload for %s', (_title, overrides) => {
    expect(buildPayload(overrides)).toBe('https://pay.example/alder');
  });
});

it.each<[string, DocumentOverrides]>([
  ['an estimate', { ...ESTIMATE_FIELDS, currency: 'EUR' }],
  ['a paid invoice', { currency: 'EUR', paid: 10_000 }],
  ['an overpaid invoice', { currency: 'INR', paid: 12_000 }],
  ['an http link', { business: { paymentLink: 'http://pay.example' } }],
  ['a link with a second line', { business: { paymentLink: 'https://pay.example\nBCD' } }],
])('creates no payload for %s', (_title, overrides) => {
  expect(buildPayload(overrides)).toBeNull();
});
