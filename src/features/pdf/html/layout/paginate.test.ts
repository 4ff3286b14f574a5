import type { Block } from './block';
import { paginateItems, type FlowItem } from './paginate';
import { markup } from '../markup';

const HEIGHTS = { first: 1000, continuation: 900 };

function buildBlock(name: string, height: number): Block {
  return {
    html: markup`${name}`,
    height,
    split: (maxHeight) => [buildBlock(name, maxHeight), buildBlock(name, height - maxHeight)],
  };
}

function buildItem(name: string, height: number, options: Partial<FlowItem> = {}): FlowItem {
  return { block: buildBlock(name, height), spaceBefore: 0, ...options };
}

/** Returns each page as the names and heights of its blocks, without the spacers. */
function describePages(items: FlowItem[]): string[] {
  return paginateItems(items, HEIGHTS).map((blocks) =>
    blocks
      .filter(({ html }) => !html.source.startsWith('<'))
      .map(({ html, height }) => `${html.source} ${height}`)
      .join(', '),
  );
}

describe('paginateItems', () => {
  it('fills a page to its exact height', () => {
    expect(describePages([buildItem('a', 600), buildItem('b', 400)])).toEqual(['a 600, b 400']);
  });

  it('moves an item that does not fit to the next page, whole', () => {
    expect(describePages([buildItem('a', 600), buildItem('b', 401)])).toEqual(['a 600', 'b 401']);
  });

  it('counts the space before an item, except at the top of a page', () => {
    const items = [buildItem('a', 100), buildItem('b', 900, { spaceBefore: 1 })];

    expect(describePages(items)).toEqual(['a 100', 'b 900']);
  });

  it('repeats a header once on each page', () => {
    const header = buildBlock('header', 50);
    const items = ['a', 'b', 'c'].map((name) => buildItem(name, 400, { header }));

    expect(describePages(items)).toEqual(['header 50, a 400, b 400', 'header 50, c 400']);
  });

  it('moves an item to the page of the next item when it keeps with it', () => {
    const row = buildItem('row', 100, { keepsWithNext: true });

    const pages = describePages([buildItem('a', 800), row, buildItem('totals', 200)]);

    expect(pages).toEqual(['a 800', 'row 100, totals 200']);
  });

  it('separates two kept items that no page can hold together', () => {
    const row = buildItem('row', 800, { keepsWithNext: true });

    const pages = describePages([buildItem('a', 100), row, buildItem('totals', 200)]);

    expect(pages).toEqual(['a 100, row 800', 'totals 200']);
  });

  it('splits an item that is taller than a page', () => {
    const pages = describePages([buildItem('a', 600), buildItem('b', 1500)]);

    expect(pages).toEqual(['a 600, b 400', 'b 900', 'b 200']);
  });

  it('splits a short item that splits freely', () => {
    const items = [buildItem('a', 800), buildItem('notes', 300, { splitsFreely: true })];

    expect(describePages(items)).toEqual(['a 800, notes 200', 'notes 100']);
  });

  it('starts no fragment in the last lines of a page', () => {
    const items = [buildItem('a', 950), buildItem('notes', 300, { splitsFreely: true })];

    expect(describePages(items)).toEqual(['a 950', 'notes 300']);
  });

  it('gives a page of its own to an oversized item that cannot split', () => {
    const image = { block: { html: markup`image`, height: 2000 }, spaceBefore: 0 };

    const pages = describePages([buildItem('a', 100), image, buildItem('b', 100)]);

    expect(pages).toEqual(['a 100', 'image 2000', 'b 100']);
  });
});
