import { joinMarkup, markup, type Markup } from '../markup';

export type Fragments = [head: Block, tail: Block];

/** HTML with the estimated upper bound of its height. All lengths are CSS pixels. */
export interface Block {
  html: Markup;
  height: number;
  /** Splits a block taller than `maxHeight` so that the head fits. Returns null when no part fits. */
  split?: (maxHeight: number) => Fragments | null;
}

/** Content that becomes a block once its width is known. Containers omit null children. */
export type Layout = (width: number) => Block;

export function createSpacerBlock(height: number): Block {
  return { html: markup`<div style="height:${height}px"></div>`, height };
}

export const EMPTY_BLOCK = createSpacerBlock(0);

/** Occupies a column of a row without printing anything. */
export const EMPTY_LAYOUT: Layout = () => EMPTY_BLOCK;

export function joinBlocks(blocks: readonly Block[]): Markup {
  return joinMarkup(blocks.map((block) => block.html));
}

export function sumHeights(blocks: readonly Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

export function resolveLayout(layout: Layout | null, width: number): Block {
  return layout ? layout(width) : EMPTY_BLOCK;
}

export function preventSplit(layout: Layout | null): Layout | null {
  return layout && ((width) => ({ ...layout(width), split: undefined }));
}
