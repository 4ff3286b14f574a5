import { createQrCodeBlock } from './qrCode';
import type { DocumentContent } from '../content/documentContent';
import { preventSplit, type Layout } from '../layout/block';
import { createBox, getHorizontalInset, type BoxStyle } from '../layout/box';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { addClassName, createText } from '../layout/text';
import { CAPTION_STYLE, type Typography } from '../template';

const QR_FRAME: BoxStyle = { border: [1, 1, 1], className: 'qr-frame' };
const QR_CAPTION_STYLE = addClassName(CAPTION_STYLE, 'center');

/** Returns the QR code beside the instructions, account and link, or null when there are none. */
export function createPaymentSection(
  { payment, labels }: DocumentContent,
  typography: Typography,
): Layout | null {
  if (!payment) return null;
  const paragraphs = createStack(6, [
    createText(payment.instructions, typography.small),
    createText(payment.account, typography.small),
    payment.link ? createText(payment.link, typography.small, payment.link) : null,
  ]);
  if (!paragraphs) return null;
  const text = createStack(3, [createText(labels.paymentDetails, typography.heading), paragraphs]);
  if (!payment.qrPayload) return text;

  const qrCode = createQrCodeBlock(payment.qrPayload);
  const figure = createStack(4, [
    createBox(QR_FRAME, () => qrCode),
    createText(labels.scanToPay, QR_CAPTION_STYLE),
  ]);
  const figureWidth = qrCode.height + getHorizontalInset(QR_FRAME);
  return createRow({ gap: 14, widths: [figureWidth, 'fill'] }, [preventSplit(figure), text]);
}
