/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const DIACRITICS = /[\u0300-\u036F\u0591-\u05BD\u064B-\u065F]/g;

/** Characters that Unicode does not decompose, and the typographic quotes that iOS inserts. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case, accents and repeated white space, so that "cafe" is found in "Harbor Café". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Joins `fields` with a line break, which no normalized query contains or can match across. */
export function createSearchText(...fields: (string | null)[]): string {
  return fields.map((field) => normalizeSearchText(field ?? '')).join('\n');
}
