import { markup, type Markup } from '../markup';
import type { Block, Layout } from './block';
import { estimateLineStarts, estimateWidth } from './textMetrics';

export interface TextStyle {
  size: number;
  lineHeight: number;
  /** When set, the text shrinks as far as this size to stay on one line. */
  minSize?: number;
  /** Prints capitals with this letter spacing, in em. */
  uppercaseSpacing?: number;
  /** For weight, colour and alignment: `bold`, `muted`, `accent`, `right` or a template's class. */
  className?: string;
}

/** A split leaves at least this many lines on each page. */
const MIN_FRAGMENT_LINE_COUNT = 2;

export function addClassName(style: TextStyle, className: string): TextStyle {
  return { ...style, className: `${style.className ?? ''} ${className}` };
}

function applyLetterCase(text: string, style: TextStyle): string {
  return style.uppercaseSpacing === undefined ? text : text.toUpperCase();
}

/** Returns a width in CSS pixels at which `text` does not wrap. */
export function measureText(text: string, style: TextStyle): number {
  const width = estimateWidth(applyLetterCase(text, style), style.uppercaseSpacing ?? 0);
  return Math.floor(width * style.size) + 2;
}

function shrinkToFit(text: string, style: TextStyle, width: number): TextStyle {
  if (style.minSize === undefined) return style;
  const fittingSize = Math.floor((style.size * width) / measureText(text, style));
  const size = Math.max(style.minSize, Math.min(style.size, fittingSize));
  return { ...style, size, lineHeight: size + style.lineHeight - style.size };
}

function renderText(content: string | Markup, style: TextStyle): Markup {
  const letterCase =
    style.uppercaseSpacing === undefined
      ? null
      : markup`;text-transform:uppercase;letter-spacing:${style.uppercaseSpacing}em`;
  return markup`<p dir="auto" class="${style.className ?? null}" style="font-size:${style.size}px;line-height:${style.lineHeight}px${letterCase}">${content}</p>`;
}

function createTextBlock(text: string, style: TextStyle, width: number, url?: string): Block {
  const lineStarts = estimateLineStarts(
    applyLetterCase(text, style),
    width / style.size,
    style.uppercaseSpacing ?? 0,
  );
  return {
    html: renderText(url ? markup`<a href="${url}">${text}</a>` : text, style),
    height: lineStarts.length * style.lineHeight,
    split(maxHeight) {
      const headLineCount = Math.min(
        Math.floor(maxHeight / style.lineHeight),
        lineStarts.length - MIN_FRAGMENT_LINE_COUNT,
      );
      if (headLineCount < MIN_FRAGMENT_LINE_COUNT) return null;
      const tailStart = lineStarts[headLineCount];
      return [
        createTextBlock(text.slice(0, tailStart).trimEnd(), style, width, url),
        createTextBlock(text.slice(tailStart).trimStart(), style, width, url),
      ];
    },
  };
}

/** Returns wrapping text, linked to `url` when that is given, or null when `text` is empty. */
export function createText(text: string, style: TextStyle, url?: string): Layout | null {
  if (text === '') return null;
  return (width) => createTextBlock(text, shrinkToFit(text, style, width), width, url);
}
