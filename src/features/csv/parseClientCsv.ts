import type { ClientInput } from '@/domain/client';

import type { CsvError } from './csvError';
import { parseAddress } from './parsing/address';
import { getCell } from './parsing/cell';
import {
  parseClientName,
  parseEmail,
  parseLanguage,
  parseTaxId,
  parseTermsDays,
} from './parsing/clientFields';
import { CLIENT_SCHEMA, type ClientField } from './parsing/clientSchema';
import { parseRows } from './parsing/parseRows';
import { parseTable, type Row } from './parsing/parseTable';

interface ClientCsvResult {
  clients: Omit<ClientInput, 'id'>[];
  errors: CsvError[];
}

function parseClientRow(row: Row<ClientField>): Omit<ClientInput, 'id'> {
  const emailCell = getCell(row, 'email');
  const taxIdCell = getCell(row, 'taxId');
  const termsCell = getCell(row, 'terms');
  const languageCell = getCell(row, 'language');
  return {
    name: parseClientName(row),
    email: emailCell && parseEmail(emailCell),
    address: parseAddress(row),
    taxId: taxIdCell && parseTaxId(taxIdCell),
    defaultTermsDays: termsCell && parseTermsDays(termsCell),
    language: languageCell && parseLanguage(languageCell),
  };
}

/** Returns the valid clients in file order, duplicates included, and an error for each bad row. */
export function parseClientCsv(text: string): ClientCsvResult {
  const table = parseTable(text, CLIENT_SCHEMA);
  if ('error' in table) return { clients: [], errors: [table.error] };
  const { results, errors } = parseRows(table, parseClientRow);
  return { clients: results, errors };
}
