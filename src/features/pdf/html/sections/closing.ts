import { createPaymentSection } from './payment';
import { createTotals, measureTotals } from './totals';
import type { DocumentContent } from '../content/documentContent';
import { EMPTY_LAYOUT, preventSplit, resolveLayout, type Layout } from '../layout/block';
import { alignRight, createBox, type BoxStyle } from '../layout/box';
import { createImage } from '../layout/image';
import type { FlowItem } from '../layout/paginate';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { createText } from '../layout/text';
import { CAPTION_STYLE, type Template, type Typography } from '../template';

const SECTION_GAP = 18;
const COLUMN_GAP = 32;
const SIGNATURE_WIDTH = 190;
const SIGNATURE_HEIGHT = 56;

/** Aligns the first line of the text sections with the first row of the totals. */
const TEXT_COLUMN_BOX: BoxStyle = { padding: [6, 0, 0] };

/** With less width beside the totals, the text sections print below them. */
const MIN_TEXT_WIDTH = 240;

/** Up to this height, everything after the table stays on the page of the totals. */
const MAX_KEPT_HEIGHT = 440;

function createSignature({ signatureDataUri, labels }: DocumentContent): Layout | null {
  const image = createImage(signatureDataUri, SIGNATURE_WIDTH, SIGNATURE_HEIGHT);
  if (!image) return null;
  const caption = createBox(
    { border: [1, 0, 0], padding: [4, 0, 0] },
    createText(labels.signature, CAPTION_STYLE),
  );
  return createRow({ gap: 0, widths: ['fill', SIGNATURE_WIDTH] }, [
    EMPTY_LAYOUT,
    preventSplit(alignRight(createStack(4, [image, caption]))),
  ]);
}

function createNotes({ notes, labels }: DocumentContent, typography: Typography): Layout | null {
  if (notes === '') return null;
  return createStack(3, [
    createText(labels.notes, typography.heading),
    createText(notes, typography.small),
  ]);
}

/** Returns what follows the table: totals, tax exemption, payment details, notes and signature. */
export function createClosingItems(
  content: DocumentContent,
  template: Template,
  width: number,
): FlowItem[] {
  const { typography } = template;
  const notes = createNotes(content, typography);
  const textSections = [
    createText(content.taxExemptionNote, typography.small),
    createPaymentSection(content, typography),
    notes,
  ];
  const signature = createSignature(content);
  const totals = createTotals(content.totals, template);
  const totalsWidth = Math.min(measureTotals(content.totals, template), width - COLUMN_GAP);
  const createColumns = (left: Layout | null, right: Layout | null): Layout | null =>
    createRow({ gap: COLUMN_GAP, widths: ['fill', totalsWidth] }, [left ?? EMPTY_LAYOUT, right]);

  const fullWidthSections = [createColumns(null, totals), ...textSections, signature].filter(
    (section) => section !== null,
  );
  const keptLayout =
    width - totalsWidth - COLUMN_GAP < MIN_TEXT_WIDTH
      ? createStack(SECTION_GAP, fullWidthSections)
      : createColumns(
          createBox(TEXT_COLUMN_BOX, createStack(SECTION_GAP, textSections)),
          createStack(SECTION_GAP, [totals, signature]),
        );
  const block = resolveLayout(keptLayout, width);
  if (block.height <= MAX_KEPT_HEIGHT) return [{ block, spaceBefore: SECTION_GAP }];

  return fullWidthSections.map((section, index) => ({
    block: section(width),
    spaceBefore: SECTION_GAP,
    splitsFreely: section === notes,
    keepsWithNext: fullWidthSections[index + 1] === signature,
  }));
}
