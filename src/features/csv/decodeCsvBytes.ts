import { createFileError, type CsvError } from './csvError';

const ENCODING_MESSAGE =
  'This file is not UTF-8 text. Open it in your spreadsheet app, save it as “CSV UTF-8” and try again.';

export function decodeCsvBytes(bytes: Uint8Array): { text: string } | { error: CsvError } {
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { error: createFileError(ENCODING_MESSAGE) };
  }
}
