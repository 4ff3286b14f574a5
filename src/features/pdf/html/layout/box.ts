import { createElement, markup } from '../markup';
import type { Block, Layout } from './block';
import { memoizeByStyle } from './memoize';

/** As in the CSS shorthand with three values. */
type Edges = readonly [top: number, sides: number, bottom: number];

export interface BoxStyle {
  /** Negative values extend the box into the page margin. */
  margin?: Edges;
  border?: Edges;
  padding?: Edges;
  /** For colour and alignment. Its rules must not change the size of the box or its content. */
  className?: string;
}

function sumEdges({ margin, border, padding }: BoxStyle, edgeIndex: 0 | 1 | 2): number {
  return (margin?.[edgeIndex] ?? 0) + (border?.[edgeIndex] ?? 0) + (padding?.[edgeIndex] ?? 0);
}

function formatEdges(property: string, edges: Edges | undefined): string {
  return edges ? `${property}:${edges[0]}px ${edges[1]}px ${edges[2]}px;` : '';
}

const compileStyle = memoizeByStyle((style: BoxStyle) => {
  const css =
    formatEdges('margin', style.margin) +
    formatEdges('border-width', style.border) +
    formatEdges('padding', style.padding);
  return {
    element: createElement('div', markup`class="${style.className ?? null}" style="${css}"`),
    horizontalInset: 2 * sumEdges(style, 1),
    verticalInset: sumEdges(style, 0) + sumEdges(style, 2),
  };
});

/** Returns the width that a box of `style` takes from its content. */
export function getHorizontalInset(style: BoxStyle): number {
  return compileStyle(style).horizontalInset;
}

function createBoxBlock(style: BoxStyle, content: Block): Block {
  const { element, verticalInset } = compileStyle(style);
  return {
    html: element.render(content.html),
    height: content.height + verticalInset,
    split(maxHeight) {
      const fragments = content.split?.(maxHeight - verticalInset);
      if (!fragments) return null;
      return [createBoxBlock(style, fragments[0]), createBoxBlock(style, fragments[1])];
    },
  };
}

/** Surrounds `content` with the edges of `style`. Returns null when `content` is null. */
export function createBox(style: BoxStyle, content: Layout | null): Layout | null {
  if (!content) return null;
  return (width) => createBoxBlock(style, content(width - getHorizontalInset(style)));
}

export function alignRight(content: Layout | null): Layout | null {
  return createBox({ className: 'right' }, content);
}
