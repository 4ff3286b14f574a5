import { getOrCreate } from '@/domain/cache';

/** The character widths at one `size` and `letterSpacing`, which are in CSS pixels. */
export interface FontMetrics {
  size: number;
  letterSpacing: number;
  /** In subpixels, indexed by UTF-16 code unit, and filled on demand. */
  widths: number[];
}

/** Upper bounds of the advance width in em, for both weights of IBM Plex Sans. */
const LATIN_WIDTHS: [characters: string, width: number][] = [
  [' \u00A0\u202F', 0.25],
  ["'ijl,.‘’", 0.3],
  ['!:;()[]f·', 0.35],
  ['rt{}|-', 0.41],
  ['I/\\•', 0.44],
  ['csvyzL?"“”ç', 0.52],
  ['aegkoxJ*_àáâãäèéêëòóôõö', 0.57],
  ['0123456789bdhnpquEFTZ$£+<=>~–−ñùúûü', 0.6],
  ['ABCKPRSVXY#€₹¥', 0.68],
  ['wM©ŵ—', 0.82],
  ['m@¼½¾æœ…', 0.91],
  ['W%ÆŒŴ\t', 1],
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

/** Widths are whole subpixels, since an interpreter adds integers faster than fractions. */
const SUBPIXELS_PER_PIXEL = 100;

const LINE_FEED = 0x0a;
const SPACE = 0x20;
const HYPHEN = 0x2d;
const QUESTION_MARK = 0x3f;

const fontMetricsCache = new Map<string, FontMetrics>();

export function getFontMetrics(size: number, letterSpacing: number): FontMetrics {
  const key = `${size} ${letterSpacing}`;
  return getOrCreate(fontMetricsCache, key, () => ({ size, letterSpacing, widths: [] }));
}

function getWidthInEm(code: number): number {
  const character = String.fromCharCode(code);
  return (
    LATIN_WIDTHS.find(([characters]) => characters.includes(character))?.[1] ??
    RANGE_WIDTHS.find(({ firstCode, lastCode }) => code >= firstCode && code <= lastCode)?.width ??
    DEFAULT_WIDTH
  );
}

function cacheWidth(metrics: FontMetrics, code: number): number {
  const exactWidth = getWidthInEm(code) * metrics.size;
  // An engine that hints its fonts, such as WebKitGTK, rounds each advance to a whole pixel.
  const width = Math.max(exactWidth, Math.round(exactWidth)) + metrics.letterSpacing;
  metrics.widths[code] = Math.round(width * SUBPIXELS_PER_PIXEL);
  return metrics.widths[code];
}

function sumWidths(text: string, metrics: FontMetrics): number {
  const { widths } = metrics;
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    width += widths[code] ?? cacheWidth(metrics, code);
  }
  return width;
}

/** Returns the width of `text` on one line, in CSS pixels. */
export function estimateWidth(text: string, metrics: FontMetrics): number {
  return sumWidths(text, metrics) / SUBPIXELS_PER_PIXEL;
}

/** Returns the index after the last break opportunity in the line, or else `overflowIndex`. */
function findWrapIndex(text: string, lineStart: number, overflowIndex: number): number {
  for (let index = overflowIndex; index > lineStart; index -= 1) {
    const code = text.charCodeAt(index - 1);
    if (code === SPACE || code === HYPHEN || code === QUESTION_MARK) return index;
  }
  return overflowIndex;
}

/**
 * Returns the index at which each line of `text` starts under `white-space: pre-wrap` and
 * `overflow-wrap: anywhere`.
 */
export function estimateLineStarts(text: string, metrics: FontMetrics, maxWidth: number): number[] {
  const { widths } = metrics;
  const maxLineWidth = Math.floor(maxWidth * SUBPIXELS_PER_PIXEL);
  const lineStarts = [0];
  let lineStart = 0;
  let lineWidth = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    lineWidth += widths[code] ?? cacheWidth(metrics, code);
    // Spaces hang past the end of a line, and every line takes at least one character.
    if (code === LINE_FEED || (lineWidth > maxLineWidth && code !== SPACE && index > lineStart)) {
      lineStart = code === LINE_FEED ? index + 1 : findWrapIndex(text, lineStart, index);
      lineStarts.push(lineStart);
      lineWidth = sumWidths(text.slice(lineStart, index + 1), metrics);
    }
  }
  return lineStarts;
}
