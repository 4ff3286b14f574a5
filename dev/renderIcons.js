// Renders the PNG files in assets/ from assets/mark.svg: `node dev/renderIcons.js <chromium path>`.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('playwright-core');

const { primaryColor } = require('../app.json').expo;

const MARK_PATH = require.resolve('../assets/mark.svg');

// Android can crop an adaptive icon to a circle of 61% of its side, and a splash image to 67%.
const IMAGES = [
  { fileName: 'mark.png', sidePixels: 256, markPercent: 100, background: 'none' },
  { fileName: 'icon.png', sidePixels: 1024, markPercent: 68, background: primaryColor },
  { fileName: 'adaptive-icon.png', sidePixels: 1024, markPercent: 46, background: 'none' },
  { fileName: 'splash.png', sidePixels: 1024, markPercent: 56, background: 'none' },
];

async function renderIcons(executablePath) {
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const { fileName, sidePixels, markPercent, background } of IMAGES) {
    await page.setViewportSize({ width: sidePixels, height: sidePixels });
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
        svg { width: ${markPercent}vw }
      </style>
      ${readFileSync(MARK_PATH, 'utf8')}
    `);
    const outputPath = path.join(path.dirname(MARK_PATH), fileName);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

renderIcons(process.argv[2]);
