function createSvgDataUri(width: number, height: number, content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

const LOGO_MARK = `<rect width="180" height="180" rx="40" fill="#1d3b4f"/>
<path d="M90 30c28 36 44 58 44 80a44 44 0 0 1-88 0c0-22 16-44 44-80z" fill="#fff"/>
<path d="M90 86c13 17 21 27 21 37a21 21 0 0 1-42 0c0-10 8-20 21-37z" fill="#e8833a"/>`;

export const SQUARE_LOGO = createSvgDataUri(180, 180, LOGO_MARK);

export const WIDE_LOGO = createSvgDataUri(
  580,
  180,
  `${LOGO_MARK}<text x="212" y="134" font-family="Liberation Sans, Arial, sans-serif" font-size="128" font-weight="bold" fill="#1d3b4f" textLength="362">Alder</text>`,
);

export const SIGNATURE = createSvgDataUri(
  420,
  130,
  `<path d="M12 108C60 70 104 6 84 12 58 20 52 122 76 112c24-10 34-62 50-56 12 6-10 44 6 44s28-42 42-38c10 4-4 36 12 36 24 0 66-88 48-86-20 4-22 94 4 88 18-4 24-40 40-36 10 4 0 30 16 30 24 0 60-22 114-30" fill="none" stroke="#1b2a6b" stroke-width="4" stroke-linecap="round"/>`,
);
