import { normalizeSearchText } from '@/domain/searchText';

import { isCurrencyMark } from './currencyMarks';

/** The headers recognised for each field. Where a file has several, the earliest alias is read. */
export type ColumnAliases<Field extends string> = Record<Field, string[]>;

interface Column {
  index: number;
  /** As the file spells it. */
  header: string;
  alias: string;
  /** The symbol or code that ends the header, as in `Price (EUR)`. */
  currencyMark: string | null;
}

export type Columns<Field extends string> = Map<Field, Column>;

/** White space, punctuation and invisible format characters. */
const WORD_SEPARATOR = /[\s\p{P}\p{Cf}]+/u;

/** `key` is the same for headers that differ in case, accents, spacing or a currency mark. */
function parseHeader(header: string): { key: string; currencyMark: string | null } {
  const words = normalizeSearchText(header).split(WORD_SEPARATOR).filter(Boolean);
  const lastWord = words.at(-1) ?? '';
  return isCurrencyMark(lastWord)
    ? { key: words.slice(0, -1).join(''), currencyMark: lastWord }
    : { key: words.join(''), currencyMark: null };
}

/** Returns a function that finds the column of each field in a row of headers. */
export function createColumnMatcher<Field extends string>(
  aliases: ColumnAliases<Field>,
): (headers: string[]) => Columns<Field> {
  const knownHeaders = (Object.keys(aliases) as Field[]).flatMap((field) =>
    aliases[field].map((alias) => ({ field, alias, key: parseHeader(alias).key })),
  );

  return (headers) => {
    const fileHeaders = headers.map((header, index) => ({
      index,
      header: header.trim(),
      ...parseHeader(header),
    }));
    const columns: Columns<Field> = new Map();
    for (const { field, alias, key } of knownHeaders) {
      const match = fileHeaders.find((fileHeader) => fileHeader.key === key);
      if (match && !columns.has(field)) columns.set(field, { ...match, alias });
    }
    return columns;
  };
}
