const {expect, test} = require('../support/fixtures');
const {captureScreenshots} = require('../support/screenshots');

const LIST_URLS = /\/api\/(classes|memberships|group-links)$/;
const LONG_CLASS = {
  id: '1',
  title_he: 'שיעור עיון במסכת בבא מציעא עם פירושי הראשונים והאחרונים',
  city_he: 'מודיעין־מכבים־רעות',
  venue_he: 'בית הכנסת הגדול, אולם הלימוד שבקומה השנייה (דוגמה)',
  lat: 31.9,
  lng: 35.01,
  weekday: 6,
  time: '06:15',
  contact_note: 'שיעור לדוגמה. הכניסה מהחצר האחורית.\nלפרטים: 050-000-0000',
};

async function captureWhenVisible(page, testId, name) {
  await expect(page.getByTestId(testId).first()).toBeVisible();
  await captureScreenshots(page, `community/${name}`);
}

test.beforeEach(async ({app, context}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 31.7785, longitude: 35.2215});
  await app.launch();
});

test('lists', async ({app, page}) => {
  await app.openPage('Community');
  await expect(page.getByText('400 מ׳')).toBeVisible();
  await captureScreenshots(page, 'community/classes');

  await page.getByTestId('community.tab.groupLinks').click();
  await captureWhenVisible(page, 'community.groupLink', 'groups');

  await app.setOffline(true);
  await app.run(({core}) => core.community.refresh());
  await page.getByTestId('community.tab.memberships').click();
  await captureWhenVisible(page, 'community.join', 'memberships-cached');
});

test('long text and details', async ({app, page}) => {
  await page.route('**/api/classes', (route) =>
    route.fulfill({json: [LONG_CLASS]}),
  );
  await app.openPage('Community');
  await captureWhenVisible(page, 'community.class', 'classes-long');
  await page.getByTestId('community.class').click();
  await captureWhenVisible(page, 'community.classSheet', 'class-details');
});

test('permission and the city picker', async ({app, page}) => {
  await app.run(({services}) => {
    services.location.requestPermission = () =>
      new Promise((resolve) => {
        window.resolvePermission = resolve;
      });
  });
  await app.openPage('Community');
  await captureWhenVisible(page, 'community.locationReason', 'permission');

  await page.evaluate(() => window.resolvePermission(false));
  await captureWhenVisible(page, 'community.citySheet', 'city-picker');
  await page.getByTestId('community.citySearch').fill('אילת');
  await captureScreenshots(page, 'community/city-picker-no-match');

  await page.getByTestId('community.citySearch').fill('ירו');
  await page.getByRole('radio', {name: 'ירושלים'}).click();
  await captureScreenshots(page, 'community/classes-city');
  await app.run(({core}) =>
    core.community.setArea({kind: 'city', city: 'אילת'}),
  );
  await captureScreenshots(page, 'community/classes-city-empty');
});

test('join request', async ({app, page}) => {
  await app.openPage('Community');
  await page.getByTestId('community.tab.memberships').click();
  await page.getByTestId('community.join').first().click();
  await page.getByTestId('community.join.name').fill('ישראל ישראלי');
  await page.getByTestId('community.join.contact').fill('1234');
  await page.getByTestId('community.join.submit').click();
  await captureScreenshots(page, 'community/join-error');

  await page.getByTestId('community.join.contact').fill('learner@example.org');
  await page.getByTestId('community.join.submit').click();
  await captureWhenVisible(page, 'community.requestSent', 'join-sent');
});

test('loading, error, offline and empty', async ({app, page}) => {
  const refreshLists = () => app.run(({core}) => core.community.refresh());
  await page.route(LIST_URLS, () => {});
  await app.openPage('Community');
  await captureScreenshots(page, 'community/loading');

  await page.route(LIST_URLS, (route) => route.fulfill({status: 500}));
  await refreshLists();
  await captureWhenVisible(page, 'community.error', 'error');

  await page.route(LIST_URLS, (route) => route.abort());
  await refreshLists();
  await captureWhenVisible(page, 'community.error', 'offline');

  await page.route(LIST_URLS, (route) => route.fulfill({json: []}));
  await refreshLists();
  for (const tabName of ['classes', 'memberships', 'groupLinks']) {
    await page.getByTestId(`community.tab.${tabName}`).click();
    await captureWhenVisible(page, 'community.empty', `empty-${tabName}`);
  }
});
