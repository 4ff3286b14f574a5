import { ageBucketColors, darkColors, lightColors } from './colors';

const TONES = ['primary', 'success', 'warning', 'danger', 'neutral', 'premium'];

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'mutedText', ...TONES].flatMap((color) => [
    [color, 'background'],
    [color, 'card'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['secondaryText', `${tone}Tint`],
    ['inverseText', tone],
  ]),
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme meets WCAG AA', (colorScheme, colors) => {
  it.each(TEXT_PAIRS)('for %s text on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'card'])('for a field border on %s', (background) => {
    expect(calculateContrast(colors.fieldBorder, colors[background])).toBeGreaterThanOrEqual(3);
  });

  it.each(Object.entries(ageBucketColors[colorScheme]))('for the %s bar', (_bucket, color) => {
    expect(calculateContrast(color, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
