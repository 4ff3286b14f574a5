import { createPaymentSection } from './payment';
import { createTotals, measureTotals } from './totals';
import type { DocumentContent } from '../content/documentContent';
import { EMPTY_LAYOUT, preventSplit, resolveLayout, type Layout } from '../layout/block';
import { alignRight, createBox } from '../layout/box';
import { createImage } from '../layout/image';
import type { FlowItem } from '../layout/paginate';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { createText } from '../layout/text';
import { CAPTION_STYLE, type Template, type Typography } from '../template';

const SPACE_BELOW_TABLE = 16;
const TEXT_SECTION_GAP = 18;
const COLUMN_GAP = 32;
const SIGNATURE_WIDTH = 190;
const SIGNATURE_HEIGHT = 56;

// The bounds within which the text sections print beside the totals instead of below them.
const MIN_TEXT_WIDTH = 260;
const MIN_TEXT_WIDTH_WITH_QR_CODE = 340;
const MAX_TEXT_HEIGHT = 320;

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

function createTextSections(content: DocumentContent, typography: Typography): Layout[] {
  const notes = createText(content.notes, typography.small);
  return [
    createText(content.taxExemptionNote, typography.small),
    createPaymentSection(content, typography),
    notes && createStack(3, [createText(content.labels.notes, typography.heading), notes]),
  ].filter((section) => section !== null);
}

/** Returns what follows the table: totals, tax exemption, payment details, notes and signature. */
export function createClosingItems(
  content: DocumentContent,
  template: Template,
  width: number,
): FlowItem[] {
  const totals = createTotals(content.totals, template);
  const totalsWidth = Math.min(measureTotals(content.totals, template), width - COLUMN_GAP);
  const textSections = createTextSections(content, template.typography);
  const signature = createSignature(content);
  const createTotalsItem = (left: Layout, right: Layout | null): FlowItem => {
    const row = createRow({ gap: COLUMN_GAP, widths: ['fill', totalsWidth] }, [left, right]);
    return { block: resolveLayout(row, width), spaceBefore: SPACE_BELOW_TABLE };
  };

  const textWidth = width - totalsWidth - COLUMN_GAP;
  if (textWidth >= (content.payment?.qrPayload ? MIN_TEXT_WIDTH_WITH_QR_CODE : MIN_TEXT_WIDTH)) {
    // The padding aligns the first line of text with the first row of the totals.
    const column = createBox({ padding: [6, 0, 0] }, createStack(TEXT_SECTION_GAP, textSections));
    const textBlock = resolveLayout(column, textWidth);
    if (textBlock.height <= MAX_TEXT_HEIGHT) {
      return [
        createTotalsItem(() => textBlock, createStack(TEXT_SECTION_GAP, [totals, signature])),
      ];
    }
  }

  const sections = signature ? [...textSections, signature] : textSections;
  return [
    createTotalsItem(EMPTY_LAYOUT, totals),
    ...sections.map((section, index) => ({
      block: section(width),
      spaceBefore: TEXT_SECTION_GAP,
      splitsFreely: true,
      keepsWithNext: sections[index + 1] === signature,
    })),
  ];
}
