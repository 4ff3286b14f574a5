import { decodeCsvBytes } from './decodeCsvBytes';

it('decodes UTF-8 without its byte order mark', () => {
  const bytes = Buffer.from('\uFEFFName\nZoë 木村', 'utf8');

  expect(decodeCsvBytes(bytes)).toEqual({ text: 'Name\nZoë 木村' });
});

it.each([
  ['Latin-1', Buffer.from('Name\nZoë Marlow', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFName\nMarlow', 'utf16le')],
])('says how to save a %s file', (_encoding, bytes) => {
  expect(decodeCsvBytes(bytes)).toEqual({
    error: {
      kind: 'file',
      rowNumber: null,
      message:
        'This file is not UTF-8 text. Open it in your spreadsheet app, save it as “CSV UTF-8” and try again.',
    },
  });
});
