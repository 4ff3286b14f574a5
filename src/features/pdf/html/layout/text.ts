import { getOrCreate } from '@/domain/cache';

import { createElement, markup } from '../markup';
import type { Block, Layout } from './block';
import { memoizeByStyle } from './memoize';
import { estimateLineStarts, estimateWidth, getFontMetrics } from './textMetrics';

export interface TextStyle {
  size: number;
  lineHeight: number;
  /** When set, the text shrinks as far as this size before it wraps. */
  minSize?: number;
  /** Prints capitals with this letter spacing, in em. */
  uppercaseSpacing?: number;
  /** For weight, colour and alignment: `bold`, `muted`, `accent`, `right` or a template's class. */
  className?: string;
}

/** A split leaves at least this many lines on each page. */
const MIN_FRAGMENT_LINE_COUNT = 2;

const getStyleVariants = memoizeByStyle(() => new Map<string, TextStyle>());

/** Returns the same object for the same arguments, so that the result is compiled only once. */
export function addClassName(style: TextStyle, className: string): TextStyle {
  return getOrCreate(getStyleVariants(style), className, () => ({
    ...style,
    className: `${style.className ?? ''} ${className}`,
  }));
}

const compileStyle = memoizeByStyle((style: TextStyle) => {
  const { size, lineHeight, uppercaseSpacing } = style;
  const letterCase =
    uppercaseSpacing === undefined
      ? ''
      : `;text-transform:uppercase;letter-spacing:${uppercaseSpacing}em`;
  const css = `font-size:${size}px;line-height:${lineHeight}px${letterCase}`;
  return {
    metrics: getFontMetrics(size, size * (uppercaseSpacing ?? 0)),
    element: createElement(
      'p',
      markup`dir="auto" class="${style.className ?? null}" style="${css}"`,
    ),
  };
});

const compileUnwrappedStyle = memoizeByStyle((style: TextStyle) =>
  compileStyle(addClassName(style, 'nowrap')),
);

function applyLetterCase(text: string, style: TextStyle): string {
  return style.uppercaseSpacing === undefined ? text : text.toUpperCase();
}

/** Returns a width in CSS pixels at which `text` does not wrap. */
export function measureText(text: string, style: TextStyle): number {
  return Math.ceil(estimateWidth(applyLetterCase(text, style), compileStyle(style).metrics)) + 1;
}

function shrinkToFit(text: string, style: TextStyle, width: number): TextStyle {
  const { size, lineHeight, minSize = size } = style;
  if (size <= minSize) return style;
  if (text.split('\n').every((line) => measureText(line, style) <= width)) return style;
  return shrinkToFit(text, { ...style, size: size - 1, lineHeight: lineHeight - 1 }, width);
}

function createTextBlock(text: string, style: TextStyle, width: number, url?: string): Block {
  const { metrics, element } = compileStyle(style);
  const lineStarts = estimateLineStarts(applyLetterCase(text, style), metrics, width);
  return {
    html: element.render(url ? markup`<a href="${url}">${text}</a>` : text),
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

/** Returns one line of text that never wraps, for a number in a column that was sized for it. */
export function createUnwrappedText(text: string, style: TextStyle): Layout {
  const html = compileUnwrappedStyle(style).element.render(text);
  return () => ({ html, height: style.lineHeight });
}
