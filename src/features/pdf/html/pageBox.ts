import type { PaperSize } from '@/domain/paperSize';

/** In CSS pixels. */
interface Size {
  width: number;
  height: number;
}

/** Each box is a few pixels shorter than its paper: a box of the full height adds a blank page. */
export const PAGE_BOXES: Record<PaperSize, Size> = {
  a4: { width: 794, height: 1118 },
  letter: { width: 816, height: 1051 },
};

/** The space on each side of a page on a screen, in CSS pixels. */
export const SCREEN_GUTTER = 20;

/** Returns the size of one page with its screen gutter, in CSS pixels. */
export function getPreviewSize(paperSize: PaperSize): Size {
  const { width, height } = PAGE_BOXES[paperSize];
  return { width: width + 2 * SCREEN_GUTTER, height: height + 2 * SCREEN_GUTTER };
}
