import type { DocumentContent } from '../content/documentContent';
import type { NumberColumn } from '../content/lineContent';
import { EMPTY_LAYOUT, resolveLayout, type Block, type Layout } from '../layout/block';
import { createBox, getHorizontalInset, type BoxStyle } from '../layout/box';
import type { FlowItem } from '../layout/paginate';
import { createRowFactory } from '../layout/row';
import { createStack } from '../layout/stack';
import {
  addClassName,
  createText,
  createUnwrappedText,
  measureText,
  type TextStyle,
} from '../layout/text';
import type { Template, Typography } from '../template';

interface SizedColumn extends NumberColumn {
  width: number;
}

const COLUMN_GAP = 20;
// Shares of the row's width. Above the preferred share, the number columns spread out.
const MIN_DESCRIPTION_SHARE = 0.33;
const PREFERRED_DESCRIPTION_SHARE = 0.5;
const MAX_EXTRA_COLUMN_WIDTH = 24;
/** A wider cell, such as a quantity with a long unit, wraps at its spaces. */
const MAX_UNWRAPPED_CELL_WIDTH = 96;
/** The order in which columns move below the description when the table is too narrow. */
const COLLAPSE_ORDER: NumberColumn['id'][] = ['discount', 'tax', 'quantity', 'unitPrice'];

function measureCell(text: string, style: TextStyle): number {
  const width = measureText(text, style);
  if (width <= MAX_UNWRAPPED_CELL_WIDTH) return width;
  // An amount contains only no-break spaces, so it counts as one word.
  const wordWidths = text.split(' ').map((word) => measureText(word, style));
  return Math.max(MAX_UNWRAPPED_CELL_WIDTH, ...wordWidths);
}

function createCell(text: string, style: TextStyle): Layout | null {
  return text.includes(' ') ? createText(text, style) : createUnwrappedText(text, style);
}

function getDescriptionWidth(columns: SizedColumn[], rowWidth: number): number {
  return columns.reduce((remainder, { width }) => remainder - width - COLUMN_GAP, rowWidth);
}

/** Returns the columns that leave the description its minimum share of `rowWidth`. */
function fitColumns(columns: NumberColumn[], template: Template, rowWidth: number): SizedColumn[] {
  let sizedColumns = columns.map((column) => ({
    ...column,
    width: Math.max(
      measureCell(column.label, template.table.headerText),
      ...[...new Set(column.cells)].map((cell) => measureCell(cell, template.typography.body)),
    ),
  }));
  for (const collapsedId of COLLAPSE_ORDER) {
    if (getDescriptionWidth(sizedColumns, rowWidth) >= rowWidth * MIN_DESCRIPTION_SHARE) break;
    sizedColumns = sizedColumns.filter(({ id }) => id !== collapsedId);
  }
  const spareWidth =
    getDescriptionWidth(sizedColumns, rowWidth) - rowWidth * PREFERRED_DESCRIPTION_SHARE;
  if (spareWidth <= 0) return sizedColumns;
  const extraWidth = Math.min(Math.floor(spareWidth / sizedColumns.length), MAX_EXTRA_COLUMN_WIDTH);
  return sizedColumns.map((column) => ({ ...column, width: column.width + extraWidth }));
}

function formatCollapsedCells(collapsedColumns: NumberColumn[], lineIndex: number): string {
  return collapsedColumns
    .filter(({ cells }) => cells[lineIndex])
    .map(({ label, cells }) => `${label} ${cells[lineIndex]}`)
    .join(' · ');
}

/** The first line of `description` is the item's name. The other lines print in a muted style. */
function createDescription(
  description: string,
  collapsedCells: string,
  typography: Typography,
): Layout | null {
  const lineEnd = description.indexOf('\n');
  const nameLength = lineEnd === -1 ? description.length : lineEnd;
  return createStack(1, [
    createText(description.slice(0, nameLength), typography.body),
    createText(description.slice(nameLength + 1), typography.muted),
    createText(collapsedCells, typography.muted),
  ]);
}

/** Returns one item for each line. The last one stays on the page of the item that follows it. */
export function createLineItems(
  content: DocumentContent,
  template: Template,
  width: number,
): FlowItem[] {
  const { table, typography } = template;
  const { descriptions, columns: allColumns } = content.lines;
  const columns = fitColumns(allColumns, template, width - getHorizontalInset(table.row));
  const collapsedColumns = allColumns.filter(({ id }) => !columns.some((shown) => shown.id === id));
  const widths = ['fill' as const, ...columns.map((column) => column.width)];
  const createCellRow = createRowFactory(widths, COLUMN_GAP);
  const createTableRow = (style: BoxStyle, cells: (Layout | null)[]): Block => {
    const children = cells.map((cell) => cell ?? EMPTY_LAYOUT);
    return resolveLayout(createBox(style, createCellRow(children)), width);
  };

  const labelStyle = addClassName(table.headerText, 'right');
  const header = createTableRow(table.header, [
    createText(content.labels.description, table.headerText),
    ...columns.map(({ label }) => createCell(label, labelStyle)),
  ]);

  const numberStyle = addClassName(typography.body, 'right');
  const alternateRow = { ...table.row, className: `${table.row.className ?? ''} alternate` };
  return descriptions.map((description, lineIndex) => ({
    block: createTableRow(lineIndex % 2 === 0 ? table.row : alternateRow, [
      createDescription(description, formatCollapsedCells(collapsedColumns, lineIndex), typography),
      ...columns.map(({ cells }) => createCell(cells[lineIndex] ?? '', numberStyle)),
    ]),
    spaceBefore: template.sectionGap,
    header,
    keepsWithNext: lineIndex === descriptions.length - 1,
  }));
}
