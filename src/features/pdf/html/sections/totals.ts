import type { TotalsContent, TotalsRow } from '../content/totalsContent';
import { preventSplit, type Layout } from '../layout/block';
import { createBox, getHorizontalInset, type BoxStyle } from '../layout/box';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import {
  addClassName,
  createText,
  createUnwrappedText,
  measureText,
  type TextStyle,
} from '../layout/text';
import { CAPTION_STYLE, type Template } from '../template';

const MIN_TOTALS_WIDTH = 280;
const LABEL_GAP = 16;
const FOOTNOTE_STYLE = addClassName(CAPTION_STYLE, 'right');

function getRowStyles(row: TotalsRow, template: Template): { box: BoxStyle; text: TextStyle } {
  const { totals, typography } = template;
  if (row.emphasis === 'primary') return { box: totals.primaryRow, text: totals.primaryText };
  return { box: totals.row, text: row.emphasis === 'bold' ? typography.bold : typography.body };
}

function createTotalsRow(row: TotalsRow, template: Template, isFirst: boolean): Layout | null {
  const { box, text } = getRowStyles(row, template);
  return createBox(
    isFirst ? { ...box, className: `${box.className ?? ''} first-total` } : box,
    createRow({ gap: LABEL_GAP, widths: ['fill', measureText(row.value, text)] }, [
      createText(row.label, text),
      createUnwrappedText(row.value, addClassName(text, 'right')),
    ]),
  );
}

/** Returns the width at which no row of the totals wraps. */
export function measureTotals(totals: TotalsContent, template: Template): number {
  const rowWidths = [...totals.breakdownRows, ...totals.resultRows].map((row) => {
    const { box, text } = getRowStyles(row, template);
    const textWidth = measureText(row.label, text) + measureText(row.value, text);
    return textWidth + LABEL_GAP + getHorizontalInset(box);
  });
  return Math.max(MIN_TOTALS_WIDTH, ...rowWidths) + getHorizontalInset(template.totals.frame ?? {});
}

/** Only a breakdown with more rates than a page holds is ever split. */
export function createTotals(totals: TotalsContent, template: Template): Layout | null {
  const firstRow = totals.breakdownRows[0] ?? totals.resultRows[0];
  const createRows = (rows: TotalsRow[]): Layout | null =>
    createStack(
      0,
      rows.map((row) => createTotalsRow(row, template, row === firstRow)),
    );
  const rowInset = getHorizontalInset(template.totals.row) / 2;
  return createStack(6, [
    createBox(
      template.totals.frame ?? {},
      createStack(0, [
        createRows(totals.breakdownRows),
        preventSplit(createRows(totals.resultRows)),
      ]),
    ),
    createBox({ padding: [0, rowInset, 0] }, createText(totals.footnote, FOOTNOTE_STYLE)),
  ]);
}
