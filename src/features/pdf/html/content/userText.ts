const LINE_SEPARATORS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const BLANK_LINES = /\n\s*\n/g;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;

/** Trims `text` and reduces each run of blank lines to one, so that no page can be blank. */
export function normalizeText(text: string | null): string {
  if (!text) return '';
  return text.replace(LINE_SEPARATORS, '\n').replace(BLANK_LINES, '\n\n').trim();
}

/** Keeps a right-to-left `label` from reordering the numbers and words that print beside it. */
export function isolateDirection(label: string): string {
  return RIGHT_TO_LEFT_LETTER.test(label) ? `\u200E${label}\u200E` : label;
}
