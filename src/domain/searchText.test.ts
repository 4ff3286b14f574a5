import { normalizeSearchText } from './searchText';

it.each([
  ['Harbor Café', 'harbor cafe'],
  ['Cafe\u0301', 'cafe'],
  ['  Two\n  lines ', 'two lines'],
  ['Straße', 'strasse'],
  ['Łódź Søn', 'lodz son'],
  ['İSTANBUL Işık', 'istanbul isik'],
  ['O’Brien', "o'brien"],
  ['ΟΔΌΣ', 'οδοσ'],
  ['50%_off', '50%_off'],
])('normalizes %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
