import { markup } from '../markup';
import { joinBlocks, sumHeights, type Block, type Fragments, type Layout } from './block';

function splitStack(gap: number, blocks: Block[], maxHeight: number): Fragments | null {
  let availableHeight = maxHeight;
  for (const [index, block] of blocks.entries()) {
    if (block.height > availableHeight) {
      const fragments = block.split?.(availableHeight);
      const head = [...blocks.slice(0, index), ...(fragments ? [fragments[0]] : [])];
      const tail = [fragments ? fragments[1] : block, ...blocks.slice(index + 1)];
      return head.length > 0 ? [createStackBlock(gap, head), createStackBlock(gap, tail)] : null;
    }
    availableHeight -= block.height + gap;
  }
  return null;
}

function createStackBlock(gap: number, blocks: Block[]): Block {
  return {
    html: markup`<div class="stack" style="gap:${gap}px">${joinBlocks(blocks)}</div>`,
    height: sumHeights(blocks) + gap * (blocks.length - 1),
    split: (maxHeight) => splitStack(gap, blocks, maxHeight),
  };
}

/** Arranges `children` from top to bottom, `gap` apart. Returns null when all of them are null. */
export function createStack(gap: number, children: (Layout | null)[]): Layout | null {
  const layouts = children.filter((child) => child !== null);
  if (layouts.length <= 1) return layouts[0] ?? null;
  return (width) =>
    createStackBlock(
      gap,
      layouts.map((layout) => layout(width)),
    );
}
