const {expect, test} = require('./support/fixtures');

test('classes are sorted by distance from the device', async ({
  app,
  context,
  page,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 32.8, longitude: 34.99});
  await app.launch();
  await app.openPage('Community');
  await expect(page.getByTestId('community.class').first()).toContainText(
    /חיפה.*מ׳/,
  );
});

test('a join request is sent, and shown as sent offline after a restart', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.run(({core}) => core.community.setArea({kind: 'all'}));
  await app.openPage('Community');
  await page.getByTestId('community.tab.memberships').click();
  await page.getByTestId('community.join').first().click();
  await page.getByTestId('community.join.name').fill('ישראל ישראלי');
  await page.getByTestId('community.join.contact').fill('050-123-4567');
  await page.getByTestId('community.join.submit').click();
  await expect(page.getByTestId('community.requestSent')).toBeVisible();

  await app.setOffline(true);
  await app.restart();
  await app.openPage('Community');
  await page.getByTestId('community.tab.memberships').click();
  await expect(page.getByTestId('community.requestSent')).toBeVisible();
});
