import { LIMITS } from '@/domain/limits';
import { normalizeSearchText } from '@/domain/searchText';

import { getCell, parseMultilineText } from './cell';
import type { ClientField } from './clientSchema';
import type { Row } from './parseTable';

/** Countries that write the postal code before the city, by ISO code, English and local name. */
const POSTAL_CODE_FIRST_COUNTRIES = new Set(
  [
    ['AT', 'Austria', 'Österreich'],
    ['BE', 'Belgium', 'België', 'Belgique'],
    ['CH', 'Switzerland', 'Schweiz', 'Suisse', 'Svizzera'],
    ['DE', 'Germany', 'Deutschland'],
    ['DK', 'Denmark', 'Danmark'],
    ['ES', 'Spain', 'España'],
    ['FI', 'Finland', 'Suomi'],
    ['FR', 'France'],
    ['IT', 'Italy', 'Italia'],
    ['LU', 'Luxembourg'],
    ['NL', 'Netherlands', 'Nederland'],
    ['NO', 'Norway', 'Norge'],
    ['PL', 'Poland', 'Polska'],
    ['PT', 'Portugal'],
    ['SE', 'Sweden', 'Sverige'],
  ]
    .flat()
    .map(normalizeSearchText),
);

function joinParts(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Joins the row's address columns into lines, in postal order. */
export function parseAddress(row: Row<ClientField>): string | null {
  const getText = (field: ClientField): string => getCell(row, field)?.text ?? '';
  const cityAndState = joinParts([getText('city'), getText('state')], ', ');
  const postalCode = getText('postalCode');
  const country = getText('country');
  const cityLine = POSTAL_CODE_FIRST_COUNTRIES.has(normalizeSearchText(country))
    ? joinParts([postalCode, cityAndState], ' ')
    : joinParts([cityAndState, postalCode], ' ');

  const text = joinParts([getText('street'), getText('street2'), cityLine, country], '\n');
  if (text === '') return null;
  const header = row.columns.get('street')?.header ?? 'the address';
  return parseMultilineText({ header, text }, LIMITS.addressLength);
}
