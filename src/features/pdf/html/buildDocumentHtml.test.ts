import { TEMPLATE_IDS } from '@/domain/document';
import { buildDocument, buildLine, buildRequest } from '@test/pdf/documentBuilder';

import { buildDocumentHtml } from './buildDocumentHtml';

const TAG = '"><u>';

it.each(TEMPLATE_IDS)('escapes all user text in template %d', (templateId) => {
  const party = { name: TAG, address: TAG, email: TAG, taxId: TAG };
  const document = buildDocument({
    number: TAG,
    clientReference: TAG,
    notes: TAG,
    client: party,
    business: {
      ...party,
      phone: TAG,
      taxName: TAG,
      taxIdLabel: TAG,
      paymentInstructions: TAG,
      accountHolder: TAG,
      iban: TAG,
      bic: TAG,
      paymentLink: `https://pay.example/${TAG}`,
    },
    lines: [buildLine({ description: `${TAG}\n${TAG}`, unit: TAG, taxRate: '20' })],
  });
  const request = buildRequest(document, { templateId, logoDataUri: TAG, signatureDataUri: TAG });

  const html = buildDocumentHtml(request);

  expect(html).toContain('&quot;&gt;&lt;u&gt;');
  expect(html).not.toContain('<u>');
});

it.each([
  ['the language', '<html lang="de">'],
  ['a title', '<title>Rechnung INV-0001</title>'],
  ['a viewport as wide as the page and its gutter', '<meta name="viewport" content="width=834">'],
  [
    'a policy that allows only embedded resources',
    `content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"`,
  ],
])('declares %s', (_title, expectedHtml) => {
  const html = buildDocumentHtml(buildRequest(buildDocument({ language: 'de' })));

  expect(html).toContain(expectedHtml);
});

it('links to the payment link', () => {
  const document = buildDocument({ business: { paymentLink: 'https://pay.example/?a=1&b=2' } });

  expect(buildDocumentHtml(buildRequest(document))).toContain(
    '<a href="https://pay.example/?a=1&amp;b=2">',
  );
});

it('omits the branding when it is off', () => {
  const request = buildRequest(buildDocument(), { showsBranding: false });

  expect(buildDocumentHtml(request)).not.toContain('Billwren');
});

it('returns the same HTML after building another document', () => {
  const request = buildRequest(buildDocument({ business: { paymentLink: 'https://a.example' } }));
  const otherDocument = buildDocument({ business: { paymentLink: 'https://b.example' } });
  const firstHtml = buildDocumentHtml(request);

  buildDocumentHtml(buildRequest(otherDocument, { templateId: 8 }));

  expect(buildDocumentHtml(request)).toBe(firstHtml);
});
