import { createPdfFileName } from './fileName';

it.each([
  ['INV-0001', 'INV-0001.pdf'],
  ['INV/2027/0007', 'INV-2027-0007.pdf'],
  ['../../secret', 'secret.pdf'],
  ['No. 7: 50% #1?', 'No.-7-50-1.pdf'],
  ['請求書 12', '請求書-12.pdf'],
  ['///', 'document.pdf'],
  ['CON', 'document-CON.pdf'],
])('names the file of %j', (documentNumber, expectedFileName) => {
  expect(createPdfFileName(documentNumber)).toBe(expectedFileName);
});
