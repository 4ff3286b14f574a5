export type PaperSize = 'a4' | 'letter';

export const PAPER_DIMENSIONS_IN_POINTS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function suggestPaperSize(regionCode: string): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
