import { execFileSync } from 'node:child_process';

/**
 * Returns the text of each page of `pdf`, one printed line per line. Every run of spaces, including
 * no-break spaces, becomes one space. Requires `pdftotext` from poppler-utils.
 */
export function readPageTexts(pdf: Buffer): string[] {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  // pdftotext ends every page with a form feed.
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) =>
      pageText
        .replace(/[^\S\n]+/g, ' ')
        .replace(/\s*\n\s*/g, '\n')
        .trim(),
    );
}
