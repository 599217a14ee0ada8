const {test: base, expect} = require('@playwright/test');
const {startWebApp} = require('../../dev/stack/webApp');
const {shiftClock} = require('./browser');
const {createDevice} = require('./device');
const {randomInt} = require('node:crypto');

const BUILD_TIMEOUT_MS = 300000;

/** Declares a fixture that builds and serves a web app when a test first needs it. */
function createWebAppFixture(name) {
  return [
    async ({stack}, use) => {
      const webApp = await startWebApp(stack, name);
      await use(webApp.url);
      await webApp.stop();
    },
    {scope: 'worker', timeout: BUILD_TIMEOUT_MS},
  ];
}

async function prepareContext(context, {stack, pageErrors}) {
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
  await shiftClock(context, stack.clockOffsetMs);
  // Each client has an address of its own, as it would behind the production
  // proxy, so that tests do not share rate limits.
  await context.setExtraHTTPHeaders({
    'X-Forwarded-For': `198.18.${randomInt(256)}.${randomInt(1, 255)}`,
  });
}

const test = base.extend({
  stack: [
    ({}, use) => use(JSON.parse(process.env.E2E_STACK)),
    {scope: 'worker'},
  ],
  safeAreaInsets: [null, {option: true}],
  previewUrl: createWebAppFixture('preview'),
  consoleUrl: createWebAppFixture('console'),

  pageErrors: async ({}, use) => {
    const pageErrors = [];
    await use(pageErrors);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  context: async ({context, stack, pageErrors}, use) => {
    await prepareContext(context, {stack, pageErrors});
    await use(context);
    await context.unrouteAll({behavior: 'ignoreErrors'});
  },

  /** The phone that `page` shows. Call `app.launch()` first. */
  app: ({page, previewUrl, safeAreaInsets}, use) =>
    use(createDevice(page, previewUrl, {safeAreaInsets})),

  /** A second phone, with separate storage. */
  secondApp: async ({browser, previewUrl, stack, pageErrors}, use) => {
    const context = await browser.newContext();
    await prepareContext(context, {stack, pageErrors});
    await use(createDevice(await context.newPage(), previewUrl));
    await context.unrouteAll({behavior: 'ignoreErrors'});
    await context.close();
  },
});

module.exports = {expect, test};
