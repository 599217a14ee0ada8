const {expect, test} = require('./support/fixtures');
const {installNotifications} = require('./support/notifications');

test('settings survive a restart', async ({app, page}) => {
  await app.launch();
  await page.getByRole('tab', {name: 'עוד'}).click();
  await page.getByTestId('more.settings').click();
  await page.getByTestId('settings.theme.dark').click();
  await page.getByTestId('settings.wifiOnly').click();
  await page.getByTestId('settings.storageLimit').click();
  await page.getByTestId('settings.storageLimitSheet.5000000000').click();
  await expect
    .poll(() => app.run(({core}) => core.storage.read('settings')))
    .toMatchObject({storageLimitBytes: 5e9});

  await app.restart();
  await app.openPage('Settings');

  await expect(page.getByTestId('settings.theme.dark')).toBeChecked();
  await expect(page.getByTestId('settings.wifiOnly')).not.toBeChecked();
  await expect(page.getByTestId('settings.storageLimit')).toContainText('5 GB');
});

test("a reminder names the day's page, and a press opens Today", async ({
  app,
  page,
}) => {
  await installNotifications(page, 'granted');
  await page.clock.install({time: new Date('2027-01-10T09:00:00+02:00')});
  await app.launch();
  await app.run(({core}) => core.tracks.followSchedule('daf_yomi'));
  await app.openPage('Settings');
  await page.getByTestId('settings.reminder').click();
  await page.locator('input[type=time]').fill('23:00');
  await app.run(({core}) => core.reminders.refresh());

  await page.clock.fastForward('14:30:00');

  await expect
    .poll(() =>
      page.evaluate(() => window.shownNotifications.map(({body}) => body)),
    )
    .toEqual(['הדף היומי: תמורה כ״א']);
  await page.evaluate(() => window.shownNotifications[0].onclick());
  await expect(page.getByRole('tab', {name: 'היום'})).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
