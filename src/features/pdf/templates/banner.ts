import type { DocumentContent } from '../html/content/documentContent';
import { EMPTY_LAYOUT, type Layout } from '../html/layout/block';
import { alignRight, createBox, type BoxStyle } from '../html/layout/box';
import { createImage } from '../html/layout/image';
import { createRow } from '../html/layout/row';
import { createStack } from '../html/layout/stack';
import { createText, type TextStyle } from '../html/layout/text';
import { createField } from '../html/sections/details';
import { createParty } from '../html/sections/parties';
import { createTitle } from '../html/sections/title';
import { DEFAULT_TYPOGRAPHY, type Template } from '../html/template';

const typography = DEFAULT_TYPOGRAPHY;
const MARGIN = { top: 52, sides: 52 };
const NAME_STYLE: TextStyle = { size: 24, lineHeight: 30, minSize: 15, className: 'bold' };
const TITLE_STYLE: TextStyle = { size: 36, lineHeight: 42, className: 'bold' };
const NUMBER_STYLE: TextStyle = { size: 15, lineHeight: 20, className: 'muted' };
const AMOUNT_STYLE: TextStyle = { size: 18, lineHeight: 20, minSize: 9, className: 'bold accent' };
const FULL_WIDTH_BOX: BoxStyle = { margin: [-MARGIN.top, -MARGIN.sides, 0] };
const BANNER_BOX: BoxStyle = { padding: [40, MARGIN.sides, 30], className: 'banner' };
const DETAILS_BOX: BoxStyle = { padding: [13, MARGIN.sides, 13], className: 'tinted' };

function createBanner(content: DocumentContent): Layout | null {
  const logo = createImage(content.logoDataUri, 220, 78);
  return createRow({ gap: 32, widths: ['fill', 300], align: 'center' }, [
    logo ?? createText(content.business.name, NAME_STYLE) ?? EMPTY_LAYOUT,
    alignRight(createTitle(content, TITLE_STYLE, NUMBER_STYLE)),
  ]);
}

function createDetailRow({ details, headline }: DocumentContent): Layout | null {
  const fields = details.map((detail) => createField(detail, typography.muted, typography.bold));
  return createRow({ gap: 12, widths: [...details.map(() => 122), 'fill'] }, [
    ...fields,
    alignRight(createField(headline, typography.muted, AMOUNT_STYLE)),
  ]);
}

export const BANNER_TEMPLATE: Template = {
  margin: MARGIN,
  sectionGap: 26,
  typography,
  createHeader: (content) => [
    createBox(
      FULL_WIDTH_BOX,
      createStack(0, [
        createBox(BANNER_BOX, createBanner(content)),
        createBox(DETAILS_BOX, createDetailRow(content)),
      ]),
    ),
    createRow({ gap: 24, widths: [244, 'fill'] }, [
      createParty(content.business, typography),
      createParty(content.client, typography),
    ]),
  ],
  table: {
    header: { padding: [8, 12, 8], className: 'tinted rounded' },
    headerText: typography.heading,
    row: { border: [0, 0, 1], padding: [9, 12, 9] },
  },
  totals: {
    row: { padding: [5, 12, 5] },
    primaryRow: { margin: [6, 0, 4], padding: [10, 12, 10], className: 'banner rounded' },
    primaryText: { size: 16, lineHeight: 22, className: 'bold' },
  },
  css: `
:root { --accent: #2b3380; --rule: #dcdeec; }
.page + .page::before {
  content: ''; position: absolute; top: 0; left: 0; width: 100%; height: 20px;
  background: var(--accent);
}
.banner { background: var(--accent); color: #fff; --muted: #d0d4f5; --paid: #fff; }
.banner img { padding: 10px; border-radius: 8px; background: #fff; }
.tinted { background: #eff0fa; }
.rounded { border-radius: 6px; }`,
};
