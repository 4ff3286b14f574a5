import { isEmailAddress } from '@/domain/email';
import { DOCUMENT_LANGUAGES, LANGUAGE_NAMES, type DocumentLanguage } from '@/domain/language';
import { LIMITS } from '@/domain/limits';
import { normalizeSearchText } from '@/domain/searchText';

import {
  createCellError,
  createEmptyCellError,
  getCell,
  parseSingleLineText,
  type Cell,
} from './cell';
import { CLIENT_SCHEMA, type ClientField } from './clientSchema';
import { formatLimit } from './messages';
import { isScientificNotation } from './numbers';
import type { Row } from './parseTable';

const DUE_ON_RECEIPT = /^(due )?(on|upon) receipt$/;
const DAY_COUNT = /^(?:net[ -]?)?(\d+)(?:[.,]00?)?(?: ?days?)?(?: net)?$/;
const REGION_SUFFIX = /[-_][a-z]{2}$/;

function getPersonNameCell(row: Row<ClientField>): Cell | null {
  const firstName = getCell(row, 'firstName');
  const lastName = getCell(row, 'lastName');
  if (!firstName || !lastName) return firstName ?? lastName;
  return {
    header: `${firstName.header} with ${lastName.header}`,
    text: `${firstName.text} ${lastName.text}`,
  };
}

export function parseClientName(row: Row<ClientField>): string {
  const cell =
    getCell(row, 'name') ??
    getCell(row, 'company') ??
    getCell(row, 'contactName') ??
    getPersonNameCell(row);
  if (!cell) throw createEmptyCellError(row, CLIENT_SCHEMA.nameFields);
  return parseSingleLineText(cell, LIMITS.nameLength);
}

export function parseEmail(cell: Cell): string {
  const email = parseSingleLineText(cell, LIMITS.emailLength);
  if (!isEmailAddress(email)) throw createCellError(cell, 'is not an email address.');
  return email;
}

export function parseTaxId(cell: Cell): string {
  if (isScientificNotation(cell.text)) {
    throw createCellError(
      cell,
      'was shortened by a spreadsheet. Format the column as text and enter the full number.',
    );
  }
  return parseSingleLineText(cell, LIMITS.identifierLength);
}

export function parseTermsDays(cell: Cell): number {
  const text = normalizeSearchText(cell.text);
  if (DUE_ON_RECEIPT.test(text)) return 0;
  const digits = DAY_COUNT.exec(text)?.[1];
  if (digits === undefined || Number(digits) > LIMITS.termsDays) {
    throw createCellError(
      cell,
      `is not a number of days from 0 to ${formatLimit(LIMITS.termsDays)}.`,
    );
  }
  return Number(digits);
}

/** Accepts a language's English name, its code (`de`) or a locale (`de-AT`). */
export function parseLanguage(cell: Cell): DocumentLanguage {
  const text = cell.text.toLowerCase().replace(REGION_SUFFIX, '');
  const language = DOCUMENT_LANGUAGES.find(
    (code) => text === code || text === LANGUAGE_NAMES[code].toLowerCase(),
  );
  if (!language) {
    throw createCellError(cell, `is not one of ${Object.values(LANGUAGE_NAMES).join(', ')}.`);
  }
  return language;
}
