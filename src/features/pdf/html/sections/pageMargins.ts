import type { DocumentContent } from '../content/documentContent';
import type { Layout } from '../layout/block';
import { createBox, type BoxStyle } from '../layout/box';
import { createRow } from '../layout/row';
import { addClassName, createText, type TextStyle } from '../layout/text';
import { CAPTION_STYLE } from '../template';

const RUNNING_HEADER_BOX: BoxStyle = { padding: [0, 0, 20] };
const NAME_STYLE: TextStyle = { size: 12, lineHeight: 17, minSize: 10 };
const BRANDING_TEXT = 'Made with Billwren';
const BRANDING_WIDTH = 110;
const BRANDING_STYLE = addClassName(CAPTION_STYLE, 'center');
const PAGE_NUMBER_STYLE = addClassName(CAPTION_STYLE, 'right');

/** Returns the line at the top of a continuation page, which names both parties. */
export function createRunningHeader(content: DocumentContent): Layout | null {
  return createBox(
    RUNNING_HEADER_BOX,
    createRow({ gap: 24 }, [
      createText(content.business.name, addClassName(NAME_STYLE, 'bold')),
      createText(content.client.name, addClassName(NAME_STYLE, 'muted right')),
    ]),
  );
}

export function createFooter(
  content: DocumentContent,
  showsBranding: boolean,
  pageNumber: number,
  pageCount: number,
): Layout | null {
  return createRow({ gap: 12, widths: ['fill', BRANDING_WIDTH, 'fill'], align: 'end' }, [
    createText(`${content.title} ${content.number}`, CAPTION_STYLE),
    showsBranding ? createText(BRANDING_TEXT, BRANDING_STYLE) : null,
    createText(content.labels.formatPageNumber(pageNumber, pageCount), PAGE_NUMBER_STYLE),
  ]);
}
