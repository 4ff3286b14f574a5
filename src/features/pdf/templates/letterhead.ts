import { createBox } from '../html/layout/box';
import { createImage } from '../html/layout/image';
import { createRow } from '../html/layout/row';
import { createStack } from '../html/layout/stack';
import { createText, type TextStyle } from '../html/layout/text';
import { createDetailList } from '../html/sections/details';
import { createContactLines, createParty } from '../html/sections/parties';
import { createTitle } from '../html/sections/title';
import { DEFAULT_TYPOGRAPHY, type Template, type Typography } from '../html/template';

const typography: Typography = {
  ...DEFAULT_TYPOGRAPHY,
  heading: { size: 11, lineHeight: 17, uppercaseSpacing: 0.03, className: 'bold accent' },
};
const NAME_STYLE: TextStyle = { size: 22, lineHeight: 28, minSize: 15, className: 'bold' };
const TITLE_STYLE: TextStyle = {
  size: 20,
  lineHeight: 26,
  uppercaseSpacing: 0.05,
  className: 'accent',
};

export const LETTERHEAD_TEMPLATE: Template = {
  margin: { top: 44, sides: 64 },
  sectionGap: 20,
  typography,
  createHeader: (content) => [
    createBox(
      { border: [0, 0, 3], padding: [0, 0, 16], className: 'center double-rule' },
      createStack(6, [
        createBox({ padding: [0, 0, 6] }, createImage(content.logoDataUri, 180, 60)),
        createText(content.business.name, NAME_STYLE),
        createContactLines(content.business, typography.muted),
      ]),
    ),
    createBox({ className: 'center' }, createTitle(content, TITLE_STYLE, typography.body)),
    createRow({ gap: 64, widths: ['fill', 230] }, [
      createParty(content.client, typography),
      createDetailList(content.details, typography),
    ]),
  ],
  table: {
    header: { border: [1, 0, 1], padding: [7, 0, 7], className: 'accent-rule' },
    headerText: typography.heading,
    row: { border: [0, 0, 1], padding: [8, 0, 8] },
  },
  totals: {
    row: { padding: [5, 0, 4] },
    primaryRow: {
      margin: [6, 0, 4],
      border: [1, 0, 3],
      padding: [8, 0, 8],
      className: 'double-rule',
    },
    primaryText: { size: 15, lineHeight: 20, className: 'bold accent' },
  },
  css: `
:root { --ink: #221b1c; --accent: #7a2432; --muted: #665c5d; --rule: #e6dedd; }
.double-rule { border-color: var(--accent); border-bottom-style: double; }`,
};
