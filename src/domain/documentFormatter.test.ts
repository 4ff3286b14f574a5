import { createDocumentFormatter } from './documentFormatter';

it.each([
  ['USD', 'en-US', '$1,234.56'],
  ['CAD', 'en-CA', 'CA$1,234.56'],
  ['CAD', 'en-US', 'CA$1,234.56'],
  ['CAD', 'fr-CA', '1 234,56 CA$'],
  ['AUD', 'en-AU', 'AU$1,234.56'],
  ['AUD', 'fr-CA', '1 234,56 $ AU'],
  ['MXN', 'es-MX', 'MX$1,234.56'],
  ['XCD', 'en-AG', 'EC$1,234.56'],
  ['BRL', 'pt-BR', 'R$ 1.234,56'],
  ['EUR', 'de-DE', '1.234,56 €'],
])('formats %s in %s as %s', (currency, locale, expectedText) => {
  const text = createDocumentFormatter(currency, locale).formatAmount(123_456);

  expect(text.replace(/\s/g, ' ')).toBe(expectedText);
});

it('qualifies the dollar sign of a unit price', () => {
  expect(createDocumentFormatter('CAD', 'en-CA').formatPrice('0.725')).toBe('CA$0.725');
});
