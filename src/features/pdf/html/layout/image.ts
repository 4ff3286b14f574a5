import { markup } from '../markup';
import type { Layout } from './block';

/** Scales an image down to the given bounds, keeping its aspect ratio. */
export function createImage(
  dataUri: string | null,
  maxWidth: number,
  maxHeight: number,
): Layout | null {
  if (!dataUri) return null;
  return (width) => ({
    html: markup`<div class="image"><img alt="" src="${dataUri}" style="max-width:${Math.min(width, maxWidth)}px;max-height:${maxHeight}px"></div>`,
    height: maxHeight,
  });
}
