/** Upper bounds of the advance width in em, for both weights of IBM Plex Sans. */
const LATIN_WIDTHS: [characters: string, width: number][] = [
  [' \u00A0\u202F', 0.25],
  ["'ijl,.‘’", 0.3],
  ['!:;()[]f·', 0.35],
  ['rt{}|-', 0.41],
  ['I/\\•', 0.44],
  ['csvyzL?"“”ç', 0.52],
  ['aegkoxJ*_àáâãäèéêëòóôõö', 0.57],
  ['0123456789bdhnpquEFTZ$£+<=>~–−ñùúûü', 0.61],
  ['ABCKPRSVXY#€₹¥', 0.68],
  ['mwMW@%©¼½¾æÆœŒŵŴ—…\t', 1],
];

/** Generous average widths in em, for the characters that are not in `LATIN_WIDTHS`. */
const RANGE_WIDTHS = [
  { firstCode: 0x0000, lastCode: 0x02ff, width: 0.73 }, // Other Latin letters
  { firstCode: 0x0300, lastCode: 0x036f, width: 0 }, // Combining accents
  { firstCode: 0x0400, lastCode: 0x042f, width: 0.85 }, // Cyrillic capitals
  { firstCode: 0x0370, lastCode: 0x058f, width: 0.72 }, // Greek, Cyrillic, Armenian
  { firstCode: 0x0590, lastCode: 0x0aff, width: 0.68 }, // Hebrew, Arabic, northern Indic scripts
  { firstCode: 0x0e00, lastCode: 0x0eff, width: 0.68 }, // Thai, Lao
  { firstCode: 0x1e00, lastCode: 0x1eff, width: 0.73 }, // Vietnamese
  { firstCode: 0x2190, lastCode: 0x2bff, width: 1.4 }, // Symbols, which may print as emoji
  { firstCode: 0xd800, lastCode: 0xdbff, width: 1.4 }, // High surrogates carry the pair's width
  { firstCode: 0xdc00, lastCode: 0xdfff, width: 0 },
];

/** Covers CJK and every other script. */
const DEFAULT_WIDTH = 1.08;

const LATIN_WIDTHS_BY_CHARACTER: Record<string, number> = Object.fromEntries(
  LATIN_WIDTHS.flatMap(([characters, width]) =>
    [...characters].map((character) => [character, width]),
  ),
);

function getRangeWidth(character: string): number {
  const code = character.charCodeAt(0);
  const range = RANGE_WIDTHS.find(
    ({ firstCode, lastCode }) => code >= firstCode && code <= lastCode,
  );
  return range?.width ?? DEFAULT_WIDTH;
}

function getCharacterWidth(character: string): number {
  return LATIN_WIDTHS_BY_CHARACTER[character] ?? getRangeWidth(character);
}

/** Returns the width of `text` on one line. The result and `letterSpacing` are in em. */
export function estimateWidth(text: string, letterSpacing: number): number {
  let width = text.length * letterSpacing;
  for (let index = 0; index < text.length; index += 1) {
    width += getCharacterWidth(text.charAt(index));
  }
  return width;
}

/**
 * Returns the index at which each line of `text` starts under `white-space: pre-wrap` and
 * `overflow-wrap: anywhere`. `maxWidth` and `letterSpacing` are in em.
 */
export function estimateLineStarts(
  text: string,
  maxWidth: number,
  letterSpacing: number,
): number[] {
  const lineStarts = [0];
  let lineWidth = 0;
  let wordWidth = 0;
  let wordStart = 0;
  for (let index = 0; index < text.length; index += 1) {
    const character = text.charAt(index);
    const width = getCharacterWidth(character) + letterSpacing;
    lineWidth += width;
    wordWidth += width;
    if (character === '\n') {
      lineStarts.push(index + 1);
      lineWidth = 0;
    } else if (lineWidth > maxWidth && character !== ' ') {
      if (wordWidth < lineWidth) lineStarts.push(wordStart);
      if (wordWidth > maxWidth) {
        lineStarts.push(index);
        wordWidth = width;
      }
      lineWidth = wordWidth;
    }
    if (character === ' ' || character === '\n' || character === '-' || character === '?') {
      wordStart = index + 1;
      wordWidth = 0;
    }
  }
  return lineStarts;
}
