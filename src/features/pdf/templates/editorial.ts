import { createBox } from '../html/layout/box';
import { createImage } from '../html/layout/image';
import { createRow } from '../html/layout/row';
import type { TextStyle } from '../html/layout/text';
import { createDetailList } from '../html/sections/details';
import { createParty } from '../html/sections/parties';
import { createTitle } from '../html/sections/title';
import { DEFAULT_TYPOGRAPHY, type Template, type Typography } from '../html/template';

const typography: Typography = {
  ...DEFAULT_TYPOGRAPHY,
  body: { size: 14, lineHeight: 20 },
  bold: { size: 14, lineHeight: 20, className: 'bold' },
  heading: { size: 12, lineHeight: 17, className: 'accent' },
};
const TITLE_STYLE: TextStyle = { size: 80, lineHeight: 88, minSize: 40, className: 'display' };
const NUMBER_STYLE: TextStyle = { size: 24, lineHeight: 30, minSize: 15, className: 'accent' };

export const EDITORIAL_TEMPLATE: Template = {
  margin: { top: 60, sides: 64 },
  sectionGap: 46,
  typography,
  createHeader: (content) => [
    createRow({ gap: 24, widths: ['fill', 160] }, [
      createTitle(content, TITLE_STYLE, NUMBER_STYLE),
      createBox(
        { padding: [12, 0, 0], className: 'right' },
        createImage(content.logoDataUri, 160, 72),
      ),
    ]),
    createRow({ gap: 24, widths: ['fill', 'fill', 208] }, [
      createParty(content.client, typography),
      createParty(content.business, typography),
      createDetailList(content.details, typography),
    ]),
  ],
  table: {
    header: { margin: [0, 0, 6], border: [0, 0, 1], padding: [0, 0, 10], className: 'ink-rule' },
    headerText: typography.heading,
    row: { padding: [9, 0, 9] },
  },
  totals: {
    frame: { border: [1, 0, 0], padding: [6, 0, 0], className: 'ink-rule' },
    row: { padding: [4, 0, 4] },
    primaryRow: { padding: [8, 0, 4] },
    primaryText: { size: 22, lineHeight: 30, className: 'accent' },
  },
  css: `
:root { --ink: #1d1a17; --accent: #b4431c; --muted: #68615a; --rule: #e4dfd9; }
.display { letter-spacing: -0.035em; }`,
};
