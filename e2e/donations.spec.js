const {
  fillDonationForm,
  openHostedPage,
  submitHostedPage,
} = require('./support/donations');
const {expect, test} = require('./support/fixtures');

async function startDonation(app, name) {
  await app.launch();
  await app.openPage('Donate');
  await fillDonationForm(app.page, name);
  return openHostedPage(app.page, 'donate.submit');
}

test('a donor pays on the hosted page and sees the banner', async ({
  app,
  page,
}) => {
  await submitHostedPage(await startDonation(app, 'רבקה בת בתואל'), 'תשלום');
  await expect(page.getByTestId('donation.paid')).toContainText('הקבלה בדרך');
  await page.getByTestId('donation.showDedications').click();

  // The banner rotates among the samples too, and a tap shows the next one.
  const banner = page.getByTestId('dedication.banner');
  await expect(async () => {
    await banner.click();
    expect(await banner.innerText()).toContain('לעילוי נשמת רבקה בת בתואל');
  }).toPass();
  await expect(banner).toBeInViewport({ratio: 1});
});

test('a declined payment is retried on the same page', async ({app, page}) => {
  const firstPage = await startDonation(app);
  await firstPage.waitForURL('**/pay/*');
  const paymentUrl = firstPage.url();
  await submitHostedPage(firstPage, 'סירוב');
  await expect(page.getByTestId('donation.failed')).toBeVisible();

  const secondPage = await openHostedPage(page, 'donation.retry');
  await expect(secondPage).toHaveURL(paymentUrl);
  await submitHostedPage(secondPage, 'תשלום');
  await expect(page.getByTestId('donation.paid')).toBeVisible();
});

test('a payment made while the app was closed is confirmed on launch', async ({
  app,
  page,
}) => {
  const hostedPage = await startDonation(app);
  await page.goto('about:blank');
  await submitHostedPage(hostedPage, 'תשלום');
  await app.launch();
  await expect(page.getByText('תרומתכם התקבלה')).toBeVisible();
});
