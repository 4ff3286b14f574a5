import type { DocumentContent } from '../content/documentContent';
import type { Layout } from '../layout/block';
import { createStack } from '../layout/stack';
import { createText, type TextStyle } from '../layout/text';
import { markup } from '../markup';

const PAID_MARK_HEIGHT = 32;

function createPaidMark(label: string): Layout {
  return () => ({
    html: markup`<div style="height:${PAID_MARK_HEIGHT}px"><p class="paid-mark bold">${label}</p></div>`,
    height: PAID_MARK_HEIGHT,
  });
}

/** Returns the title above the document number and, on a fully paid invoice, the Paid mark. */
export function createTitle(
  content: DocumentContent,
  titleStyle: TextStyle,
  numberStyle: TextStyle,
): Layout | null {
  return createStack(2, [
    createText(content.title, titleStyle),
    createText(content.number, numberStyle),
    content.isPaid ? createPaidMark(content.labels.paid) : null,
  ]);
}
