import { createQrCodeBlock } from './qrCode';
import type { DocumentContent } from '../content/documentContent';
import { preventSplit, resolveLayout, type Layout } from '../layout/block';
import { createBox, getHorizontalInset, type BoxStyle } from '../layout/box';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { addClassName, createText } from '../layout/text';
import { CAPTION_STYLE, type Typography } from '../template';

const QR_FRAME: BoxStyle = { border: [1, 1, 1], className: 'qr-frame' };
/** With less width beside it, the QR code prints below the text. */
const MIN_WIDTH_BESIDE_QR_CODE = 220;
const QR_CAPTION_STYLE = addClassName(CAPTION_STYLE, 'center');

/** Returns the QR code with the instructions, account and link, or null when there are none. */
export function createPaymentSection(
  { payment, labels }: DocumentContent,
  typography: Typography,
): Layout | null {
  if (!payment) return null;
  const paragraphs = createStack(6, [
    createText(payment.instructions, typography.small),
    createText(payment.account, { ...typography.small, minSize: 11 }),
    payment.link ? createText(payment.link, typography.small, payment.link) : null,
  ]);
  if (!paragraphs) return null;
  const text = createStack(3, [createText(labels.paymentDetails, typography.heading), paragraphs]);
  if (!payment.qrPayload) return text;

  const qrCode = createQrCodeBlock(payment.qrPayload);
  const figure = preventSplit(
    createStack(4, [
      createBox(QR_FRAME, () => qrCode),
      createText(labels.scanToPay, QR_CAPTION_STYLE),
    ]),
  );
  const figureWidth = qrCode.height + getHorizontalInset(QR_FRAME);
  const rowStyle = { gap: 14, widths: [figureWidth] };
  return (width) => {
    const layout =
      width - figureWidth < MIN_WIDTH_BESIDE_QR_CODE
        ? createStack(10, [text, createRow(rowStyle, [figure])])
        : createRow(rowStyle, [figure, text]);
    return resolveLayout(layout, width);
  };
}
