import type { DocumentContent } from './content/documentContent';
import type { Layout } from './layout/block';
import type { BoxStyle } from './layout/box';
import type { TextStyle } from './layout/text';

export interface Typography {
  body: TextStyle;
  bold: TextStyle;
  /** Notes, payment details and the values of dates. */
  small: TextStyle;
  /** Addresses, labels and the second line of a description. */
  muted: TextStyle;
  heading: TextStyle;
}

/** The arrangement, metrics and CSS of one look. Lengths are CSS pixels. */
export interface Template {
  margin: { top: number; sides: number };
  /** The vertical space between the header's sections, the table and the closing sections. */
  sectionGap: number;
  typography: Typography;
  /** Returns the sections above the table, from top to bottom. */
  createHeader: (content: DocumentContent) => (Layout | null)[];
  /** A column on the left of every page. `inset` is its distance from the paper's edges. */
  sidebar?: {
    width: number;
    inset: number;
    createContent: (content: DocumentContent, isFirstPage: boolean) => Layout | null;
  };
  /** Every second row also has the class `alternate`. */
  table: { header: BoxStyle; headerText: TextStyle; row: BoxStyle };
  /** The top row also has the class `first-total`. */
  totals: { frame?: BoxStyle; row: BoxStyle; primaryRow: BoxStyle; primaryText: TextStyle };
  /** Colours and decoration only: pagination does not see a size that is set here. */
  css: string;
}

export const DEFAULT_TYPOGRAPHY: Typography = {
  body: { size: 13, lineHeight: 18 },
  bold: { size: 13, lineHeight: 18, className: 'bold' },
  small: { size: 12, lineHeight: 17 },
  muted: { size: 12, lineHeight: 17, className: 'muted' },
  heading: { size: 12, lineHeight: 17, className: 'bold accent' },
};

/** The footer, footnotes and captions of every template. */
export const CAPTION_STYLE: TextStyle = { size: 10.5, lineHeight: 14, className: 'muted' };
