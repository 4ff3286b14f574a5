import { estimateLineStarts, estimateWidth, getFontMetrics } from './textMetrics';

describe('estimateWidth', () => {
  it.each([
    { size: 10, expectedWidth: 60 },
    { size: 11, expectedWidth: 70 },
    { size: 12, expectedWidth: 72 },
  ])('takes the larger of the exact and rounded advance at $size px', ({ size, expectedWidth }) => {
    expect(estimateWidth('0123456789', getFontMetrics(size, 0))).toBe(expectedWidth);
  });

  it('adds the letter spacing to each character', () => {
    expect(estimateWidth('123', getFontMetrics(10, 1))).toBe(21);
  });
});

describe('estimateLineStarts in a line that holds five digits', () => {
  it.each([
    ['keeps text that fits on one line', '12345', [0]],
    ['breaks after a space', '123 456', [0, 4]],
    ['breaks after a hyphen', '123-456', [0, 4]],
    ['breaks at each line feed', '1\n\n2', [0, 2, 3]],
    ['breaks inside a word that is longer than the line', '1 234567890', [0, 2, 7]],
    ['lets spaces hang past the end of the line', '12345    6', [0, 9]],
    ['never breaks inside a surrogate pair', '😀😀😀', [0, 4]],
  ])('%s', (_title, text, expectedStarts) => {
    expect(estimateLineStarts(text, getFontMetrics(10, 0), 30)).toEqual(expectedStarts);
  });
});
