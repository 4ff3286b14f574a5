import { markup, type Markup } from '../markup';
import { EMPTY_BLOCK, joinBlocks, type Block, type Fragments, type Layout } from './block';

interface RowStyle {
  gap: number;
  /** One for each child. `fill` columns, the default, share the remaining width equally. */
  widths?: readonly (number | 'fill')[];
  /** Vertical alignment. By default, every column is as tall as the row. */
  align?: 'center' | 'end';
}

function splitCell(cell: Block, maxHeight: number): Fragments {
  if (cell.height <= maxHeight) return [cell, EMPTY_BLOCK];
  return cell.split?.(maxHeight) ?? [EMPTY_BLOCK, cell];
}

function createRowBlock(css: Markup, cells: Block[]): Block {
  return {
    html: markup`<div class="row" style="${css}">${joinBlocks(cells)}</div>`,
    height: cells.reduce((height, cell) => Math.max(height, cell.height), 0),
    split(maxHeight) {
      const fragments = cells.map((cell) => splitCell(cell, maxHeight));
      const headCells = fragments.map(([head]) => head);
      const tailCells = fragments.map(([, tail]) => tail);
      if (headCells.every((cell) => cell.height === 0)) return null;
      return [createRowBlock(css, headCells), createRowBlock(css, tailCells)];
    },
  };
}

/** Arranges `children` side by side. A null child takes no column; all null gives null. */
export function createRow(style: RowStyle, children: (Layout | null)[]): Layout | null {
  const columns: { layout: Layout; width: number | null }[] = [];
  let fixedWidth = -style.gap;
  let fillCount = 0;
  children.forEach((layout, index) => {
    if (!layout) return;
    const width = style.widths?.[index] ?? 'fill';
    columns.push({ layout, width: width === 'fill' ? null : width });
    fixedWidth += style.gap;
    if (width === 'fill') fillCount += 1;
    else fixedWidth += width;
  });
  if (columns.length === 0) return null;

  return (rowWidth) => {
    const fillWidth = (rowWidth - fixedWidth) / fillCount;
    const tracks = columns.map(({ width }) => (width === null ? '1fr' : `${width}px`)).join(' ');
    return createRowBlock(
      markup`grid-template-columns:${tracks};gap:${style.gap}px;align-items:${style.align ?? 'stretch'}`,
      columns.map(({ layout, width }) => layout(width ?? fillWidth)),
    );
  };
}
