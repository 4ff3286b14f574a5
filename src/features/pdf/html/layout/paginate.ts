import { createSpacerBlock, sumHeights, type Block } from './block';

export interface FlowItem {
  block: Block;
  /** Omitted at the top of a page, and between items with the same `header`. */
  spaceBefore: number;
  /** Prints once on each page, above the first item that has it. */
  header?: Block;
  /** Honoured when both items fit one page. */
  keepsWithNext?: boolean;
  /** Splits at the end of any page. Other items split only when they are taller than a page. */
  splitsFreely?: boolean;
}

interface PageHeights {
  first: number;
  continuation: number;
}

interface Page {
  blocks: Block[];
  availableHeight: number;
  lastHeader?: Block;
}

/** With less height available, a split could separate a heading from its text. */
const MIN_FRAGMENT_HEIGHT = 96;

function getLeadingBlocks(page: Page, item: FlowItem): Block[] {
  if (item.header && item.header === page.lastHeader) return [];
  const spacers = page.blocks.length > 0 ? [createSpacerBlock(item.spaceBefore)] : [];
  return item.header ? [...spacers, item.header] : spacers;
}

function getRequiredHeight(item: FlowItem, nextItem: FlowItem | undefined, limit: number): number {
  if (!item.keepsWithNext || !nextItem) return item.block.height;
  const pairHeight = item.block.height + nextItem.spaceBefore + nextItem.block.height;
  return pairHeight <= limit ? pairHeight : item.block.height;
}

/** Adds as much of `item` as belongs on `page`, and returns the part for the next page, if any. */
function addToPage(
  page: Page,
  item: FlowItem,
  nextItem: FlowItem | undefined,
  emptyPageHeight: number,
): Block | null {
  const { block, header } = item;
  const leadingBlocks = getLeadingBlocks(page, item);
  const availableHeight = page.availableHeight - sumHeights(leadingBlocks);
  const heightLimit = emptyPageHeight - (header?.height ?? 0);
  const fits = getRequiredHeight(item, nextItem, heightLimit) <= availableHeight;

  // A block that fits, but not with the next item, gives up its last lines to accompany that item.
  const headHeight = Math.min(availableHeight, block.height - 1);
  const maySplit = item.splitsFreely || block.height > heightLimit;
  const fragments =
    !fits && maySplit && headHeight >= MIN_FRAGMENT_HEIGHT ? block.split?.(headHeight) : null;
  if (!fits && !fragments && page.blocks.length > 0) return block;

  const addedBlock = fragments ? fragments[0] : block;
  page.blocks.push(...leadingBlocks, addedBlock);
  page.availableHeight = availableHeight - addedBlock.height;
  page.lastHeader = header;
  return fragments ? fragments[1] : null;
}

/** Distributes `items` over pages, and returns the blocks of each page from top to bottom. */
export function paginateItems(items: FlowItem[], heights: PageHeights): Block[][] {
  let page: Page = { blocks: [], availableHeight: heights.first };
  const pages = [page];
  items.forEach((item, index) => {
    const nextItem = items[index + 1];
    let remainder = addToPage(page, item, nextItem, heights.continuation);
    while (remainder) {
      page = { blocks: [], availableHeight: heights.continuation };
      pages.push(page);
      remainder = addToPage(page, { ...item, block: remainder }, nextItem, heights.continuation);
    }
  });
  return pages.map(({ blocks }) => blocks);
}
