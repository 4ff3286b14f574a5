import type { PdfFont } from '@/services/printer';

import { joinMarkup, type Markup } from './markup';
import { SCREEN_GUTTER } from './pageBox';

const FONT_FAMILIES: Record<PdfFont['subset'], string> = {
  latin: 'Plex Latin',
  'latin-ext': 'Plex Latin Extended',
};

// `overflow: hidden` must not appear here: it would drop the text of a page that overflows.
const BASE_CSS = `
@page { margin: 0; }
:root {
  --ink: #151a23; --muted: #566070; --accent: var(--ink); --rule: #dde1e7; --paid: #15703a;
  color-scheme: only light;
  -webkit-text-size-adjust: 100%; text-size-adjust: 100%;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
* { box-sizing: border-box; margin: 0; border: 0 solid var(--rule); }
body {
  color: var(--ink); text-align: left;
  font-family: '${FONT_FAMILIES.latin}', '${FONT_FAMILIES['latin-ext']}', Helvetica, Arial, sans-serif;
  font-variant-ligatures: none; text-rendering: geometricPrecision;
}
p { white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; tab-size: 3; }
a { color: var(--accent); }
aside { position: absolute; top: 0; bottom: 0; left: 0; }
footer { position: absolute; }
.page { position: relative; background: #fff; }
.page + .page { break-before: page; }
.row { display: grid; break-inside: avoid; }
.row > * { min-width: 0; }
.stack { display: grid; grid-template-columns: 100%; align-content: start; }
.image { font-size: 0; line-height: 0; }
.image img { vertical-align: top; }
.nowrap { white-space: nowrap; }
.bold { font-weight: 600; }
.muted { color: var(--muted); }
.accent { color: var(--accent); }
.center { text-align: center; }
.right { text-align: right; }
.accent-rule { border-color: var(--accent); }
.ink-rule { border-color: var(--ink); }
.qr-frame { border-radius: 6px; }
.qr-code { display: block; }
.paid-mark {
  display: inline-block; vertical-align: top; margin-top: 6px; padding: 0 12px;
  border: 2px solid; border-radius: 4px; color: var(--paid); font-size: 14px; line-height: 22px;
}
@media screen {
  body { padding: ${SCREEN_GUTTER}px; background: transparent; }
  .page { margin: 0 auto; box-shadow: 0 2px 10px rgba(12, 18, 32, 0.16); }
  .page + .page { margin-top: ${SCREEN_GUTTER}px; }
}
`;

// Each subset is a family of its own, so that font fallback selects it without a unicode-range.
function createFontFace({ subset, weight, base64 }: PdfFont): string {
  return `@font-face {
  font-family: '${FONT_FAMILIES[subset]}'; font-weight: ${weight}; font-display: swap;
  src: url(data:font/woff2;base64,${base64}) format('woff2');
}`;
}

/** Returns the content of the `style` element. It is not escaped, and holds no user text. */
export function createStylesheet(fonts: PdfFont[], templateCss: string): Markup {
  const sources = [...fonts.map(createFontFace), BASE_CSS, templateCss];
  return joinMarkup(sources.map((source) => ({ source })));
}
