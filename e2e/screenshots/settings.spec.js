const {expect, test} = require('../support/fixtures');
const {installNotifications} = require('../support/notifications');
const {captureScreenshots} = require('../support/screenshots');

function scrollTo(page, testId) {
  return page
    .getByTestId(testId)
    .evaluate((element) => element.scrollIntoView({block: 'center'}));
}

test('More, About and Privacy', async ({app, page}) => {
  await app.launch();
  await app.openPage('More');
  await captureScreenshots(page, 'more/menu');

  await page.getByTestId('more.about').click();
  await captureScreenshots(page, 'more/about');

  await page.getByTestId('about.license.OFL-1.1').click();
  await captureScreenshots(page, 'more/about-license');

  await page.getByTestId('sheet.close').click();
  await app.openPage('Privacy');
  await captureScreenshots(page, 'more/privacy');
});

test('Settings', async ({app, page}) => {
  await installNotifications(page, 'granted');
  await app.launch();
  await app.openPage('Settings');
  await captureScreenshots(page, 'settings/top');

  await page.getByTestId('settings.reminder').click();
  await captureScreenshots(page, 'settings/reminder');

  await scrollTo(page, 'settings.storageLimit');
  await captureScreenshots(page, 'settings/downloads');

  await page.getByTestId('settings.storageLimit').click();
  await captureScreenshots(page, 'settings/storage-limit');
});

test('reminder notices', async ({app, page}) => {
  await installNotifications(page, 'denied');
  await app.launch();
  await app.openPage('Settings');
  await page.getByTestId('settings.reminder').click();
  await expect(page.getByTestId('settings.reminder.notice')).toBeVisible();
  await captureScreenshots(page, 'settings/reminder-denied');

  // A browser has no exact-alarm grant and its scheduling cannot fail.
  for (const status of ['inexact', 'failed']) {
    await app.run(({core}, reminders) => core.store.setState({reminders}), {
      status,
    });
    await captureScreenshots(page, `settings/reminder-${status}`);
  }
});
