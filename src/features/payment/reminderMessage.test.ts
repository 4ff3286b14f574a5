import { createInitialProfile } from '@/domain/business';
import { DOCUMENT_LANGUAGES } from '@/domain/language';

import { createReminderMessage } from './reminderMessage';

const BUSINESS = {
  ...createInitialProfile('id', { regionCode: 'DE', currencyCode: 'EUR' }),
  name: 'Müller Haustechnik',
};

function createMessage(invoiceValues, businessValues) {
  const invoice = {
    number: 'RE-7',
    language: 'de',
    currency: 'EUR',
    balance: 123456,
    dueDate: '2027-01-31',
    clientSnapshot: { name: 'Café Morgenrot' },
    businessSnapshot: BUSINESS,
    ...invoiceValues,
  };
  return createReminderMessage(invoice, { ...BUSINESS, ...businessValues }, '2027-02-01').message;
}

it('writes the date and the balance in the language of the invoice', () => {
  expect(createMessage()).toContain(
    'Rechnung RE-7 am 31.01.2027 fällig war. Der offene Betrag ist 1.234,56\u00A0€.',
  );
});

describe.each(['2027-01-31', '2027-02-01'])('an invoice due on %s', (dueDate) => {
  it.each(DOCUMENT_LANGUAGES)('has its number, due date and balance in %s', (language) => {
    expect(createMessage({ language, dueDate })).toMatch(/RE-7.*2027.*234[.,]56/);
  });
});

it('does not call an invoice overdue on its due date', () => {
  expect(createMessage({ language: 'en', dueDate: '2027-02-01' })).toContain('is due on');
});

it('names a currency whose symbol is ambiguous', () => {
  expect(
    createMessage({ language: 'en', currency: 'CAD', businessSnapshot: { regionCode: 'CA' } }),
  ).toContain('CA$1,234.56 (CAD)');
});

it('gives the current IBAN, not the one in the snapshot', () => {
  const message = createMessage(
    { businessSnapshot: { ...BUSINESS, iban: 'DE89370400440532013000' } },
    { iban: 'NL91ABNA0417164300' },
  );

  expect(message.match(/IBAN .+/g)).toEqual(['IBAN NL91 ABNA 0417 1643 00']);
});
