import { createPaymentDetailsSchema } from './paymentDetailsSchema';

const EMPTY_VALUES = {
  paymentInstructions: '',
  accountHolder: '',
  iban: '',
  bic: '',
  upiId: '',
  paymentLink: '',
};

function parseField(field, text) {
  return createPaymentDetailsSchema().safeParse({ ...EMPTY_VALUES, [field]: text });
}

it.each([
  ['iban', 'IBAN: de89 3704 0044 0532 0130 00', 'DE89370400440532013000'],
  ['bic', 'cobadeff xxx', 'COBADEFFXXX'],
  ['upiId', ' reed.plumbing@okbank ', 'reed.plumbing@okbank'],
  ['paymentLink', 'pay.example/reed', 'https://pay.example/reed'],
  ['paymentLink', 'Https://pay.example/Reed?id=1', 'https://pay.example/Reed?id=1'],
])('normalizes the %s %j', (field, text, expectedValue) => {
  expect(parseField(field, text).data[field]).toBe(expectedValue);
});

it.each([
  ['iban', 'DE89370400440532013001'],
  ['bic', 'COBA'],
  ['upiId', 'reed@bank&am=1'],
  ['paymentLink', 'http://pay.example'],
  ['paymentLink', 'javascript:alert(1)'],
  ['paymentLink', 'ask me'],
])('rejects the %s %j', (field, text) => {
  expect(parseField(field, text).error.issues).toMatchObject([{ path: [field] }]);
});
