import { getDocumentLocale, type BillingDocument, type TemplateId } from '@/domain/document';
import { formatCurrencyAmount } from '@/domain/money';
import type { PaperSize } from '@/domain/paperSize';
import type { PdfFont } from '@/services/printer';

import { html } from './markup';
import { getPreviewSize } from './pageBox';

export interface DocumentHtmlRequest {
  document: BillingDocument;
  templateId: TemplateId;
  paperSize: PaperSize;
  showsBranding: boolean;
  logoDataUri: string | null;
  signatureDataUri: string | null;
  fonts: PdfFont[];
}

/** Returns the HTML that is both previewed and printed. */
export function buildDocumentHtml(request: DocumentHtmlRequest): string {
  const { document } = request;
  const title = `${document.kind === 'invoice' ? 'Invoice' : 'Estimate'} ${document.number}`;
  const formatAmount = (amount: number): string =>
    formatCurrencyAmount(amount, document.currency, getDocumentLocale(document));
  const paragraphs = [
    title,
    document.businessSnapshot.name,
    document.clientSnapshot.name,
    document.clientSnapshot.address ?? '',
    ...document.lines.map((line) => line.description),
    `Total ${formatAmount(document.total)}`,
    document.paid > 0 ? `Amount paid ${formatAmount(document.paid)}` : '',
    document.paid > 0 ? `Balance due ${formatAmount(document.balance)}` : '',
    request.showsBranding ? 'Made with Billwren' : '',
  ];
  return html`<!doctype html>
    <html lang="${document.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${getPreviewSize(request.paperSize).width}" />
        <title>${title}</title>
      </head>
      <body>
        ${paragraphs.map((text) => html`<p>${text}</p>`)}
      </body>
    </html>`.source;
}
