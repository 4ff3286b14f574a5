import type { DocumentContent } from '../html/content/documentContent';
import type { Layout } from '../html/layout/block';
import { alignRight, createBox } from '../html/layout/box';
import { createImage } from '../html/layout/image';
import { createRow } from '../html/layout/row';
import { createStack } from '../html/layout/stack';
import { createText, type TextStyle } from '../html/layout/text';
import { createDetailList, createField } from '../html/sections/details';
import { createParty } from '../html/sections/parties';
import { createTitle } from '../html/sections/title';
import type { Template, Typography } from '../html/template';

const typography: Typography = {
  body: { size: 12, lineHeight: 17 },
  bold: { size: 12, lineHeight: 17, className: 'bold' },
  small: { size: 11.5, lineHeight: 16 },
  muted: { size: 11.5, lineHeight: 16, className: 'muted' },
  heading: { size: 11.5, lineHeight: 16, className: 'bold accent' },
};
const NAME_STYLE: TextStyle = { size: 17, lineHeight: 22, minSize: 15, className: 'bold accent' };
const CONTACT_STYLE: TextStyle = { ...typography.small, minSize: 9.5 };
const TITLE_STYLE: TextStyle = { size: 32, lineHeight: 38, minSize: 24, className: 'accent' };
const AMOUNT_STYLE: TextStyle = { size: 22, lineHeight: 28, minSize: 12, className: 'bold' };

function createBusinessColumn(content: DocumentContent, isFirstPage: boolean): Layout | null {
  const name = createText(content.business.name, NAME_STYLE);
  const allDetails = createStack(14, [
    createImage(content.logoDataUri, 150, 80),
    name,
    createText(content.business.address, typography.small),
    createText(content.business.contactLines.join('\n'), CONTACT_STYLE),
  ]);
  return createBox({ padding: [32, 18, 24] }, isFirstPage ? allDetails : name);
}

export const SIDEBAR_TEMPLATE: Template = {
  margin: { top: 48, sides: 44 },
  sectionGap: 28,
  typography,
  sidebar: { width: 208, inset: 18, createContent: createBusinessColumn },
  createHeader: (content) => [
    createRow({ gap: 24, widths: ['fill', 210], align: 'end' }, [
      createTitle(content, TITLE_STYLE, typography.bold),
      alignRight(createField(content.headline, typography.muted, AMOUNT_STYLE)),
    ]),
    createRow({ gap: 24, widths: ['fill', 210] }, [
      createParty(content.client, typography),
      createDetailList(content.details, typography),
    ]),
  ],
  table: {
    header: { border: [0, 0, 2], padding: [4, 0, 7], className: 'accent-rule' },
    headerText: typography.heading,
    row: { border: [0, 0, 1], padding: [8, 0, 8] },
  },
  totals: {
    row: { padding: [4, 0, 4] },
    primaryRow: {
      margin: [6, 0, 0],
      border: [2, 0, 0],
      padding: [9, 0, 4],
      className: 'accent-rule',
    },
    primaryText: { size: 16, lineHeight: 22, className: 'bold accent' },
  },
  css: `
:root { --accent: #23604a; --muted: #53635c; --rule: #d9e3dd; }
aside { border-radius: 10px; background: #e9f2ec; }
.first-total { border-color: transparent; }`,
};
