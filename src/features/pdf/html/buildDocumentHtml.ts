import type { BillingDocument, TemplateId } from '@/domain/document';
import type { PaperSize } from '@/domain/paperSize';
import type { PdfFont } from '@/services/printer';

import { createDocumentContent } from './content/documentContent';
import { markup } from './markup';
import { getPreviewSize } from './pageBox';
import { renderPages } from './renderPages';
import { createStylesheet } from './stylesheet';
import { TEMPLATES_BY_ID } from '../templates/templatesById';

export interface DocumentHtmlRequest {
  document: BillingDocument;
  templateId: TemplateId;
  paperSize: PaperSize;
  showsBranding: boolean;
  logoDataUri: string | null;
  signatureDataUri: string | null;
  fonts: PdfFont[];
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

/** Returns the paginated HTML that is both previewed and printed. It depends only on `request`. */
export function buildDocumentHtml(request: DocumentHtmlRequest): string {
  const template = TEMPLATES_BY_ID[request.templateId];
  const content = createDocumentContent(request.document, request);
  return markup`<!doctype html>
<html lang="${request.document.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=${getPreviewSize(request.paperSize).width}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${content.title} ${content.number}</title>
<style>${createStylesheet(request.fonts, template.css)}</style>
</head>
<body>${renderPages(content, template, request)}</body>
</html>`.source;
}
