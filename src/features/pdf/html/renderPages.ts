import type { PaperSize } from '@/domain/paperSize';

import type { DocumentContent } from './content/documentContent';
import { joinBlocks, resolveLayout } from './layout/block';
import { paginateItems, type FlowItem } from './layout/paginate';
import { joinMarkup, markup, type Markup } from './markup';
import { PAGE_BOXES } from './pageBox';
import { createClosingItems } from './sections/closing';
import { createLineItems } from './sections/lineTable';
import { createFooter, createRunningHeader } from './sections/pageMargins';
import type { Template } from './template';

interface PageOptions {
  paperSize: PaperSize;
  showsBranding: boolean;
}

const SPACE_BELOW_FOOTER = 32;
/** Left empty above the footer, so that a page survives one line more than was estimated. */
const RESERVED_HEIGHT = 22;

function createFlowItems(content: DocumentContent, template: Template, width: number): FlowItem[] {
  const headerItems = template
    .createHeader(content)
    .filter((section) => section !== null)
    .map((section) => ({
      block: section(width),
      spaceBefore: template.sectionGap,
      splitsFreely: true,
    }));
  return [
    ...headerItems,
    ...createLineItems(content, template, width),
    ...createClosingItems(content, template, width),
  ];
}

/** Returns a sidebar for each page: at least `minPageCount`, and more when its text needs them. */
function renderSidebars(
  content: DocumentContent,
  { sidebar }: Template,
  pageHeight: number,
  minPageCount: number,
): Markup[] {
  if (!sidebar) return [];
  const { width, inset, createContent } = sidebar;
  const height = pageHeight - 2 * inset;
  const block = resolveLayout(createContent(content, true), width);
  const pages = paginateItems([{ block, spaceBefore: 0 }], { first: height, continuation: height });
  while (pages.length < minPageCount) {
    pages.push([resolveLayout(createContent(content, false), width)]);
  }
  return pages.map(
    (blocks) =>
      markup`<aside style="width:${width}px;margin:${inset}px">${joinBlocks(blocks)}</aside>`,
  );
}

/** Returns one `section` element for each sheet of paper. */
export function renderPages(
  content: DocumentContent,
  template: Template,
  { paperSize, showsBranding }: PageOptions,
): Markup {
  const { margin, sidebar } = template;
  const pageBox = PAGE_BOXES[paperSize];
  const left = margin.sides + (sidebar ? sidebar.width : 0);
  const width = pageBox.width - left - margin.sides;
  // The page number never wraps, so every footer is as tall as this one.
  const footerHeight = resolveLayout(createFooter(content, showsBranding, 1, 1), width).height;
  const bottom = footerHeight + SPACE_BELOW_FOOTER;
  const height = pageBox.height - margin.top - bottom - RESERVED_HEIGHT;
  // A sidebar already names the business on every page.
  const runningHeader = resolveLayout(sidebar ? null : createRunningHeader(content), width);

  const bodies = paginateItems(createFlowItems(content, template, width), {
    first: height,
    continuation: height - runningHeader.height,
  });
  const sidebars = renderSidebars(content, template, pageBox.height, bodies.length);
  const pageCount = Math.max(bodies.length, sidebars.length);

  const pageCss = markup`width:${pageBox.width}px;min-height:${pageBox.height}px;padding:${margin.top}px ${margin.sides}px ${bottom}px ${left}px`;
  const footerCss = markup`left:${left}px;bottom:${SPACE_BELOW_FOOTER}px;width:${width}px`;
  return joinMarkup(
    Array.from({ length: pageCount }, (_, pageIndex) => {
      const footer = createFooter(content, showsBranding, pageIndex + 1, pageCount);
      return markup`<section class="page" style="${pageCss}">
${sidebars[pageIndex] ?? null}
${pageIndex > 0 ? runningHeader.html : null}
${joinBlocks(bodies[pageIndex] ?? [])}
<footer style="${footerCss}">${resolveLayout(footer, width).html}</footer>
</section>`;
    }),
  );
}
