import type { Layout } from '../html/layout/block';
import { alignRight, createBox, type BoxStyle } from '../html/layout/box';
import { createImage } from '../html/layout/image';
import { createRow } from '../html/layout/row';
import { createStack } from '../html/layout/stack';
import { createText, type TextStyle } from '../html/layout/text';
import { createField } from '../html/sections/details';
import { createParty } from '../html/sections/parties';
import { createTitle } from '../html/sections/title';
import { DEFAULT_TYPOGRAPHY, type Template, type Typography } from '../html/template';

const typography: Typography = {
  ...DEFAULT_TYPOGRAPHY,
  heading: { size: 11, lineHeight: 17, uppercaseSpacing: 0.03, className: 'bold accent' },
};
const NAME_STYLE: TextStyle = { size: 20, lineHeight: 26, minSize: 14, className: 'bold' };
const TITLE_STYLE: TextStyle = { size: 26, lineHeight: 32, className: 'bold accent' };
const CELL_BOX: BoxStyle = { padding: [9, 10, 10], className: 'cell' };

function createGridRow(style: BoxStyle, cells: (Layout | null)[]): Layout | null {
  const boxes = cells.map((cell) => createBox(CELL_BOX, cell));
  return createBox(style, createRow({ gap: 0 }, boxes));
}

export const LEDGER_TEMPLATE: Template = {
  margin: { top: 48, sides: 48 },
  sectionGap: 22,
  typography,
  createHeader: (content) => [
    createRow({ gap: 32, align: 'center' }, [
      createTitle(content, TITLE_STYLE, typography.bold),
      alignRight(
        createImage(content.logoDataUri, 190, 64) ?? createText(content.business.name, NAME_STYLE),
      ),
    ]),
    createStack(0, [
      createGridRow({ border: [1, 1, 1] }, [
        createParty(content.business, typography),
        createParty(content.client, typography),
      ]),
      createGridRow(
        { border: [0, 1, 1] },
        content.details.map((detail) => createField(detail, typography.muted, typography.bold)),
      ),
    ]),
  ],
  table: {
    header: { border: [1, 1, 1], padding: [7, 10, 7], className: 'ruled tinted' },
    headerText: typography.heading,
    row: { border: [0, 1, 1], padding: [7, 10, 7], className: 'ruled' },
  },
  totals: {
    frame: { border: [1, 0, 0] },
    row: { border: [0, 1, 1], padding: [6, 10, 6] },
    primaryRow: { border: [0, 1, 1], padding: [9, 10, 9], className: 'tinted' },
    primaryText: { size: 15, lineHeight: 20, className: 'bold accent' },
  },
  // The vertical rules are positioned absolutely, so they take no width from the cells. In the
  // table, their margin spans the row's padding and half of the gap between columns.
  css: `
:root { --accent: #17505e; --rule: #93aab0; }
.tinted { background: #e6f0f2; }
.cell, .ruled > .row > * { position: relative; min-height: 100%; }
.cell + .cell::before, .ruled > .row > * + *::before {
  content: ''; position: absolute; top: 0; bottom: 0; left: 0; border-left: 1px solid var(--rule);
}
.ruled > .row > * + *::before { margin: -7px -10px; }
.qr-frame, .paid-mark { border-radius: 0; }`,
};
