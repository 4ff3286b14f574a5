// Renders assets/*.png from assets/mark.svg: `npm run render:icons -w dev -- <Chromium path>`.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('playwright-core');

const { primaryColor } = require('../app.json').expo;

const MARK_PATH = require.resolve('../assets/mark.svg');

// Android's safe circle is 66 of the adaptive icon's 108 dp, and 192 of the splash's 200 dp.
const IMAGES = [
  { fileName: 'mark.png', sidePixels: 256, markPercent: 100, background: 'none' },
  { fileName: 'icon.png', sidePixels: 1024, markPercent: 74, background: primaryColor },
  { fileName: 'adaptive-icon.png', sidePixels: 1024, markPercent: 46, background: 'none' },
  { fileName: 'splash.png', sidePixels: 1024, markPercent: 70, background: 'none' },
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
