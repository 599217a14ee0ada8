const fs = require('node:fs');
const {createEmail, readSignInCode, signIn} = require('./support/accounts');
const {expect, test} = require('./support/fixtures');
const {saveStudyHistory} = require('./support/history');

const UNIT_KEY = 'bavli/temurah/21';

async function signInThroughPages(app, stack, email) {
  const {page} = app;
  await app.openPage('Settings');
  await page.getByTestId('settings.account.signIn').click();
  await page.getByTestId('signIn.email').fill(email);
  await page.getByTestId('signIn.submit').click();
  await expect(page.getByTestId('signInCode.code')).toBeFocused();
  await page.keyboard.type(await readSignInCode(stack, email));
  await expect(page.getByTestId('settings.account.sync')).toContainText(
    'ההתקדמות מגובה',
  );
}

/** Returns the drawn outline of each heatmap level. */
async function readHeatmap(app) {
  await app.openPage('Progress');
  const levels = app.page.getByTestId(/^progress\.heatmap\..*heatmapLevel/);
  await expect(levels.first()).toBeAttached();
  return levels.evaluateAll((paths) =>
    paths.map((path) => [path.dataset.testid, path.getAttribute('d')]),
  );
}

function getCompletionCount(app) {
  return app.run(({core}) => core.store.getState().records.completions.size);
}

function markUnit(app) {
  return app.run(({core}, key) => {
    core.completions.markBulk([key]);
  }, UNIT_KEY);
}

test('anonymous study appears on a second device after sign-in', async ({
  app,
  secondApp,
  page,
  stack,
}) => {
  const email = createEmail();
  await app.launch();
  await saveStudyHistory(app, {dayCount: 40});
  await app.openPage('Lesson', {unitKey: UNIT_KEY});
  await page.getByTestId('lesson.mark').click();
  const expectedHeatmap = await readHeatmap(app);

  await signInThroughPages(app, stack, email);
  await secondApp.launch();
  await signInThroughPages(secondApp, stack, email);

  expect(await readHeatmap(secondApp)).toEqual(expectedHeatmap);
});

test('an offline mark reaches an open second device after a restart', async ({
  app,
  secondApp,
  stack,
}) => {
  const email = createEmail();
  for (const device of [app, secondApp]) {
    await device.launch();
    await signIn(device, stack, email);
  }
  await app.setOffline(true);
  await markUnit(app);
  await app.run(({core}) => core.records.flush());
  await app.restart();
  await app.page.waitForLoadState('networkidle');

  await app.setOffline(false);

  await expect.poll(() => getCompletionCount(secondApp)).toBe(1);
});

test('deleting the account clears both devices', async ({
  app,
  secondApp,
  page,
  stack,
}) => {
  const email = createEmail();
  await app.launch();
  await markUnit(app);
  await signIn(app, stack, email);
  await secondApp.launch();
  await signIn(secondApp, stack, email);
  expect(await getCompletionCount(secondApp)).toBe(1);

  await app.restart();
  await app.openPage('Settings');
  await page.getByTestId('settings.account.delete').click();
  await page.getByTestId('settings.account.dialog.confirm').click();

  await expect(page.getByTestId('settings.account.signIn')).toBeVisible();
  expect(await getCompletionCount(app)).toBe(0);
  await expect.poll(() => getCompletionCount(secondApp)).toBe(0);
});

test('an anonymous learner exports the history', async ({app, page}) => {
  await app.launch();
  await markUnit(app);
  await app.run(({core}) => core.records.flush());
  await app.restart();
  await app.openPage('Settings');

  const download = page.waitForEvent('download');
  await page.getByTestId('settings.account.export').click();

  const text = fs.readFileSync(await (await download).path(), 'utf8');
  expect(JSON.parse(text).completions).toMatchObject([{unit_key: UNIT_KEY}]);
});
