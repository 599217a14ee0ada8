const {
  fillDonationForm,
  openHostedPage,
  submitHostedPage,
} = require('../support/donations');
const {expect, test} = require('../support/fixtures');
const {captureScreenshots} = require('../support/screenshots');

const LONG_NAME = 'מרת חיה שרה רבקה לאה בת הרב אברהם יצחק יעקב הכהן זכרה לברכה';

async function captureResult(page, result, name = result) {
  await expect(page.getByTestId(`donation.${result}`)).toBeVisible({
    timeout: 20000,
  });
  await captureScreenshots(page, `donate/result-${name}`);
}

test.beforeEach(({app}) => app.launch());

test('form', async ({app, page}) => {
  await app.openPage('Donate');
  await captureScreenshots(page, 'donate/form-empty');

  await page.getByTestId('donate.amount.other').click();
  await page.getByTestId('donate.amount').fill('5');
  await page.getByTestId('donate.idNumber').fill('12345');
  await page.getByTestId('donate.submit').click();
  await captureScreenshots(page, 'donate/form-errors');

  await page.getByTestId('donate.amount.36').click();
  await fillDonationForm(page, LONG_NAME);
  await page.getByTestId('donate.type.healing').click();
  await captureScreenshots(page, 'donate/form-filled');

  await app.setOffline(true);
  await page.getByTestId('donate.submit').click();
  await page.getByText('פרטי הכרטיס').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'donate/form-offline');
});

test('disabled and empty', async ({app, page}) => {
  await page.route('**/api/donations/availability', (route) =>
    route.fulfill({json: {is_enabled: false}}),
  );
  await app.openPage('Donate');
  await expect(page.getByTestId('donate.disabled')).toBeVisible();
  await captureScreenshots(page, 'donate/disabled');
  await app.openPage('DonationResult');
  await captureResult(page, 'empty');
});

test('unconfirmed results', async ({app, page}) => {
  await app.openPage('Donate');
  await fillDonationForm(page);
  await submitHostedPage(await openHostedPage(page, 'donate.submit'), 'ביטול');
  await captureResult(page, 'waiting');
  await captureResult(page, 'delayed');
  await app.setOffline(true);
  await captureResult(page, 'offline');
  await app.openPage('Donate');
  await page.getByTestId('donate.pending').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'donate/form-pending');
});

test('failure, success and the banner', async ({app, page}) => {
  await app.openPage('Donate');
  await fillDonationForm(page, LONG_NAME);
  await submitHostedPage(await openHostedPage(page, 'donate.submit'), 'סירוב');
  await captureResult(page, 'failed');
  await submitHostedPage(await openHostedPage(page, 'donation.retry'), 'תשלום');
  await captureResult(page, 'paid');
  await page.getByTestId('donation.showDedications').click();
  await expect(page.getByTestId('dedication.banner')).toBeVisible();
  await captureScreenshots(page, 'donate/banner');
});

for (const [name, state] of Object.entries({
  'receipt-failed': {status: 'paid', is_receipt_failed: true},
  refunded: {status: 'refunded'},
})) {
  test(name, async ({app, page}) => {
    await page.route(/\/api\/donations\/[\da-f-]{36}$/, (route) =>
      route.fulfill({json: state}),
    );
    await app.openPage('Donate');
    await fillDonationForm(page);
    await (await openHostedPage(page, 'donate.submit')).close();
    await captureResult(page, state.status, name);
  });
}
