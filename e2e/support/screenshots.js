const path = require('node:path');
const {default: AxeBuilder} = require('@axe-core/playwright');
const {expect} = require('@playwright/test');
const {ROOT_DIRECTORY} = require('../../dev/stack/processes');
const {PHONE_INSETS, PHONE_OPTIONS, setSafeAreaInsets} = require('./browser');
const {findLayoutProblems} = require('./layoutProblems');

const PHONE_SCREEN = {...PHONE_OPTIONS.viewport, insets: PHONE_INSETS};
const PHONE_SCREENS = [
  PHONE_SCREEN,
  {width: 320, height: 640, insets: {top: 24, bottom: 0}},
  {...PHONE_SCREEN, fontScale: 2},
];
const DESKTOP_SCREENS = [{width: 1280, height: 800}];
const COLOR_SCHEMES = ['light', 'dark'];
const SERIOUS_IMPACTS = ['serious', 'critical'];
// The app's longest transition, with a margin.
const TRANSITION_MS = 400;
const LABEL_IN_NAME_RULE = 'label-content-name-mismatch';

async function runAxe(page, options) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations'], ...options})
    .setLegacyMode()
    .analyze();
  return violations;
}

// This rule would count the glyphs of icons and book covers as a control's
// text, so it runs while decoration is hidden.
async function findLabelViolations(page) {
  const style = await page.addStyleTag({
    content: '[aria-hidden="true"] {visibility: hidden}',
  });
  const violations = await runAxe(page, {runOnly: [LABEL_IN_NAME_RULE]});
  await style.evaluate((element) => element.remove());
  return violations;
}

async function findAllViolations(page) {
  return [
    ...(await runAxe(page, {rules: {[LABEL_IN_NAME_RULE]: {enabled: false}}})),
    ...(await findLabelViolations(page)),
  ];
}

// Only contrast differs between colour schemes.
async function findAccessibilityViolations(page, isFirstScheme) {
  const violations = isFirstScheme
    ? await findAllViolations(page)
    : await runAxe(page, {runOnly: ['color-contrast']});
  return violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)} ${failureSummary}`,
      ),
    );
}

function waitForPaint(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );
}

/** Resolves once the page has not changed for several frames. A sheet's spring can outlast a transition. */
function waitForStableLayout(page) {
  return page.evaluate(
    async ({stableFrameCount, timeoutMs}) => {
      const deadline = performance.now() + timeoutMs;
      let frameCount = 0;
      const observer = new MutationObserver(() => {
        frameCount = 0;
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      while (frameCount < stableFrameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        frameCount += 1;
      }
      observer.disconnect();
    },
    {stableFrameCount: 10, timeoutMs: 2000},
  );
}

function getImagePath(name, colorScheme, {width, fontScale}) {
  const variant = fontScale ? 'large-text' : colorScheme;
  return path.join(
    ROOT_DIRECTORY,
    'screenshots',
    `${name}-${variant}-${width}.png`,
  );
}

/**
 * Writes the current state of `page` to screenshots/<name>-<scheme>-<width>.png
 * for each screen and colour scheme, and once for a screen with a `fontScale`.
 * A serious axe finding on the first screen, or a layout problem of the app on
 * any screen, fails the test after every image is written.
 */
async function captureScreenshots(
  page,
  name,
  {screens = PHONE_SCREENS, colorSchemes = COLOR_SCHEMES} = {},
) {
  const isApp = await page.evaluate(() => Boolean(window.keviutPreview));

  async function applyScreen({width, height, insets = {}, fontScale = 1}) {
    await page.emulateMedia({colorScheme: colorSchemes[0]});
    await setSafeAreaInsets(page, insets);
    await page.evaluate(
      (scale) => window.keviutPreview?.setFontScale(scale),
      fontScale,
    );
    await page.setViewportSize({width, height});
  }

  await page.waitForTimeout(TRANSITION_MS);
  for (const screen of screens) {
    await applyScreen(screen);
    await waitForStableLayout(page);
    const schemeCount = screen.fontScale ? 1 : colorSchemes.length;
    for (const colorScheme of colorSchemes.slice(0, schemeCount)) {
      await page.emulateMedia({colorScheme});
      await waitForPaint(page);
      await page.screenshot({path: getImagePath(name, colorScheme, screen)});
      if (screen === screens[0]) {
        expect
          .soft(
            await findAccessibilityViolations(
              page,
              colorScheme === colorSchemes[0],
            ),
            `accessibility of ${name} (${colorScheme})`,
          )
          .toEqual([]);
      }
    }
    if (isApp) {
      expect
        .soft(
          await findLayoutProblems(page),
          `layout of ${name} (${screen.width}, text ×${screen.fontScale ?? 1})`,
        )
        .toEqual([]);
    }
  }
  await applyScreen(screens[0]);
}

module.exports = {DESKTOP_SCREENS, captureScreenshots};
