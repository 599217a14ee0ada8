const path = require('node:path');
const {default: AxeBuilder} = require('@axe-core/playwright');
const {expect} = require('@playwright/test');
const {ROOT_DIRECTORY} = require('../../dev/stack/processes');

const PHONE_SCREENS = [
  {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  {width: 320, height: 640, insets: {top: 24, bottom: 0}},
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

async function findAccessibilityViolations(page) {
  const violations = [
    ...(await runAxe(page, {rules: {[LABEL_IN_NAME_RULE]: {enabled: false}}})),
    ...(await findLabelViolations(page)),
  ];
  return violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)} ${failureSummary}`,
      ),
    );
}

/**
 * Writes the current state of `page` to screenshots/<name>-<scheme>-<width>.png
 * for each screen and colour scheme. A serious axe finding on the first screen
 * fails the test after every image is written.
 */
async function captureScreenshots(
  page,
  name,
  {screens = PHONE_SCREENS, colorSchemes = COLOR_SCHEMES} = {},
) {
  const session = await page.context().newCDPSession(page);
  async function applyScreen({width, height, insets = {}}) {
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize({width, height});
  }

  for (const screen of screens) {
    await applyScreen(screen);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({
        path: path.join(
          ROOT_DIRECTORY,
          'screenshots',
          `${name}-${colorScheme}-${screen.width}.png`,
        ),
      });
      if (screen === screens[0]) {
        expect
          .soft(
            await findAccessibilityViolations(page),
            `accessibility of ${name} (${colorScheme})`,
          )
          .toEqual([]);
      }
    }
  }
  await page.emulateMedia({colorScheme: colorSchemes[0]});
  await applyScreen(screens[0]);
}

module.exports = {DESKTOP_SCREENS, captureScreenshots};
