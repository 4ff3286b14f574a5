import { EMPTY_LAYOUT } from '../html/layout/block';
import { alignRight, createBox } from '../html/layout/box';
import { createImage } from '../html/layout/image';
import { createRow } from '../html/layout/row';
import { createStack } from '../html/layout/stack';
import { createText, type TextStyle } from '../html/layout/text';
import { createDetailList, createField } from '../html/sections/details';
import { createParty } from '../html/sections/parties';
import { createTitle } from '../html/sections/title';
import { DEFAULT_TYPOGRAPHY, type Template, type Typography } from '../html/template';

const typography: Typography = {
  ...DEFAULT_TYPOGRAPHY,
  heading: { size: 12, lineHeight: 17, className: 'bold muted' },
};
const NAME_STYLE: TextStyle = { size: 22, lineHeight: 28, minSize: 15, className: 'bold' };
const TITLE_STYLE: TextStyle = { size: 30, lineHeight: 36, className: 'bold' };
const NUMBER_STYLE: TextStyle = { size: 14, lineHeight: 20, minSize: 11, className: 'muted' };
const AMOUNT_STYLE: TextStyle = { size: 30, lineHeight: 36, minSize: 13, className: 'bold accent' };

export const STANDARD_TEMPLATE: Template = {
  margin: { top: 52, sides: 56 },
  sectionGap: 32,
  typography,
  createHeader: (content) => [
    createBox(
      { border: [0, 0, 2], padding: [0, 0, 22], className: 'accent-rule' },
      createRow({ gap: 32, widths: ['fill', 280], align: 'center' }, [
        createImage(content.logoDataUri, 200, 72) ??
          createText(content.business.name, NAME_STYLE) ??
          EMPTY_LAYOUT,
        alignRight(createTitle(content, TITLE_STYLE, NUMBER_STYLE)),
      ]),
    ),
    createRow({ gap: 24, widths: ['fill', 'fill', 216] }, [
      createParty(content.business, typography),
      createParty(content.client, typography),
      createStack(10, [
        createField(content.headline, typography.heading, AMOUNT_STYLE),
        createDetailList(content.details, typography),
      ]),
    ]),
  ],
  table: {
    header: { border: [0, 0, 1], padding: [4, 0, 8], className: 'ink-rule' },
    headerText: typography.heading,
    row: { border: [0, 0, 1], padding: [9, 0, 9] },
  },
  totals: {
    row: { padding: [5, 0, 5] },
    primaryRow: {
      margin: [6, 0, 0],
      border: [1, 0, 0],
      padding: [10, 0, 4],
      className: 'ink-rule',
    },
    primaryText: { size: 17, lineHeight: 24, className: 'bold' },
  },
  css: `
:root { --accent: #1563c7; }
.first-total { border-color: transparent; }`,
};
