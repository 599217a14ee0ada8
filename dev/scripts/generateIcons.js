/** Writes the app icons, launch logos and lock-screen artwork from dev/branding/. */
const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {getLaunchOptions} = require('../../e2e/support/browser');
const bitmaps = require('../branding/bitmaps');
const vectorDrawables = require('../branding/vectorDrawables');

const ROOT_DIRECTORY = path.join(__dirname, '../..');

async function generateIcons() {
  for (const [file, xml] of Object.entries(vectorDrawables)) {
    fs.writeFileSync(path.join(ROOT_DIRECTORY, file), xml);
  }

  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const {file, size, svg, isTransparent = false} of bitmaps) {
      await page.setViewportSize({width: size, height: size});
      await page.setContent(`<body style="margin: 0">${svg}</body>`);
      await page.evaluate('document.fonts.ready');
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, file),
        omitBackground: isTransparent,
      });
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
