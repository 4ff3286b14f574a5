import { createElement, markup, type Element } from '../markup';
import { EMPTY_BLOCK, joinBlocks, type Block, type Fragments, type Layout } from './block';

/** `fill` columns share the remaining width equally. */
type ColumnWidth = number | 'fill';

interface RowStyle {
  gap: number;
  /** One for each child. The default is `fill`. */
  widths?: readonly ColumnWidth[];
  /** Vertical alignment. By default, every column is as tall as the row. */
  align?: 'center' | 'end';
}

function splitCell(cell: Block, maxHeight: number): Fragments {
  if (cell.height <= maxHeight) return [cell, EMPTY_BLOCK];
  return cell.split?.(maxHeight) ?? [EMPTY_BLOCK, cell];
}

function createRowBlock(element: Element, cells: Block[]): Block {
  return {
    html: element.render(joinBlocks(cells)),
    height: cells.reduce((height, cell) => Math.max(height, cell.height), 0),
    split(maxHeight) {
      const fragments = cells.map((cell) => splitCell(cell, maxHeight));
      const headCells = fragments.map(([head]) => head);
      const tailCells = fragments.map(([, tail]) => tail);
      if (headCells.every((cell) => cell.height === 0)) return null;
      return [createRowBlock(element, headCells), createRowBlock(element, tailCells)];
    },
  };
}

/** Returns a function that creates rows with the same columns, from one cell for each column. */
export function createRowFactory(
  widths: readonly ColumnWidth[],
  gap: number,
  align?: RowStyle['align'],
): (cells: Layout[]) => Layout {
  const fixedWidths = widths.filter((width) => width !== 'fill');
  const usedWidth = fixedWidths.reduce((sum, width) => sum + width, gap * (widths.length - 1));
  const tracks = widths.map((width) => (width === 'fill' ? '1fr' : `${width}px`)).join(' ');
  const css = `grid-template-columns:${tracks};gap:${gap}px;align-items:${align ?? 'stretch'}`;
  const element = createElement('div', markup`class="row" style="${css}"`);
  return (cells) => (rowWidth) => {
    const fillWidth = (rowWidth - usedWidth) / (widths.length - fixedWidths.length);
    const blocks = cells.map((cell, index) => {
      const width = widths[index];
      return cell(typeof width === 'number' ? width : fillWidth);
    });
    return createRowBlock(element, blocks);
  };
}

/** Arranges `children` side by side. A null child takes no column; all null gives null. */
export function createRow(style: RowStyle, children: (Layout | null)[]): Layout | null {
  const cells = children.filter((child) => child !== null);
  if (cells.length === 0) return null;
  const widths = children
    .map((_, index) => style.widths?.[index] ?? 'fill')
    .filter((_, index) => children[index] !== null);
  return createRowFactory(widths, style.gap, style.align)(cells);
}
