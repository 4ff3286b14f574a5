import { alignRight, createBox } from '../html/layout/box';
import { createImage } from '../html/layout/image';
import { createRow } from '../html/layout/row';
import { createStack } from '../html/layout/stack';
import { createText, type TextStyle } from '../html/layout/text';
import { createDetailList } from '../html/sections/details';
import { createContactLines, createParty } from '../html/sections/parties';
import { createTitle } from '../html/sections/title';
import type { Template, Typography } from '../html/template';

const REGULAR_STYLE: TextStyle = { size: 11, lineHeight: 15 };
const BOLD_STYLE: TextStyle = { ...REGULAR_STYLE, className: 'bold' };
const LARGE_STYLE: TextStyle = { size: 18, lineHeight: 22, minSize: 12, className: 'bold' };
const typography: Typography = {
  body: REGULAR_STYLE,
  bold: BOLD_STYLE,
  small: REGULAR_STYLE,
  muted: { size: 10, lineHeight: 15 },
  heading: { size: 10, lineHeight: 15, uppercaseSpacing: 0.04, className: 'bold' },
};

export const COMPACT_TEMPLATE: Template = {
  margin: { top: 40, sides: 44 },
  sectionGap: 14,
  typography,
  createHeader: (content) => [
    createRow({ gap: 24, widths: ['fill', 160], align: 'center' }, [
      createStack(3, [
        createText(content.business.name, LARGE_STYLE),
        createContactLines(content.business, typography.muted),
      ]),
      alignRight(createImage(content.logoDataUri, 160, 52)),
    ]),
    createBox(
      { border: [2, 0, 0], padding: [12, 0, 0], className: 'ink-rule' },
      createRow({ gap: 24, widths: [170, 'fill', 210] }, [
        createTitle(content, LARGE_STYLE, BOLD_STYLE),
        createParty(content.client, typography),
        createDetailList(content.details, typography),
      ]),
    ),
  ],
  table: {
    header: { border: [1, 0, 1], padding: [3, 0, 3], className: 'ink-rule' },
    headerText: typography.heading,
    row: { border: [0, 0, 1], padding: [2, 0, 2] },
  },
  totals: {
    row: { padding: [2, 0, 2] },
    primaryRow: { margin: [3, 0, 2], border: [1, 0, 2], padding: [4, 0, 4], className: 'ink-rule' },
    primaryText: { size: 13, lineHeight: 18, className: 'bold' },
  },
  css: `
:root { --ink: #000; --muted: #000; --paid: #000; --rule: #ccc; }
.qr-frame, .paid-mark { border-radius: 0; }`,
};
