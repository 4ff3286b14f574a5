import { alignRight, createBox } from '../html/layout/box';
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
  heading: { size: 14, lineHeight: 19, uppercaseSpacing: 0.02, className: 'bold' },
};
const NAME_STYLE: TextStyle = { size: 30, lineHeight: 35, minSize: 17, className: 'bold' };
const TITLE_STYLE: TextStyle = {
  size: 34,
  lineHeight: 36,
  minSize: 20,
  uppercaseSpacing: 0,
  className: 'bold',
};
const NUMBER_STYLE: TextStyle = { size: 16, lineHeight: 22, minSize: 13, className: 'bold' };

export const TRADE_TEMPLATE: Template = {
  margin: { top: 48, sides: 48 },
  sectionGap: 26,
  typography,
  createHeader: (content) => [
    createBox(
      { border: [0, 0, 8], padding: [0, 0, 18], className: 'highlight-rule' },
      createRow({ gap: 24, widths: ['fill', 180], align: 'center' }, [
        createStack(6, [
          createText(content.business.name, NAME_STYLE),
          createContactLines(content.business, typography.small),
        ]),
        alignRight(createImage(content.logoDataUri, 180, 78)),
      ]),
    ),
    createRow({ gap: 48, widths: [280, 'fill'] }, [
      createStack(12, [
        createTitle(content, TITLE_STYLE, NUMBER_STYLE),
        createDetailList(content.details, typography),
      ]),
      createBox(
        { padding: [14, 16, 14], className: 'tinted' },
        createParty(content.client, typography),
      ),
    ]),
  ],
  table: {
    header: { padding: [9, 12, 9], className: 'inverted' },
    headerText: { size: 11, lineHeight: 16, uppercaseSpacing: 0.03, className: 'bold' },
    row: { border: [0, 0, 1], padding: [8, 12, 8] },
  },
  totals: {
    row: { padding: [5, 12, 5] },
    primaryRow: {
      margin: [6, 0, 4],
      border: [3, 3, 3],
      padding: [9, 9, 9],
      className: 'highlight ink-rule',
    },
    primaryText: { size: 19, lineHeight: 24, className: 'bold' },
  },
  css: `
:root { --ink: #17181a; --muted: #505359; --rule: #e2e2df; --highlight: #ffc72c; }
.inverted { background: var(--ink); color: #fff; }
.tinted, .alternate { background: #f2f2f0; }
.highlight { background: var(--highlight); }
.highlight-rule { border-color: var(--highlight); }`,
};
