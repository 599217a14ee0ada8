/** Fills the Donate form, which must be open, with valid values. */
async function fillDonationForm(page, name = 'שרה בת אברהם') {
  await page.getByTestId('donate.name').fill(name);
  await page.getByTestId('donate.receiptName').fill('ישראל ישראלי');
  await page.getByTestId('donate.idNumber').fill('12345678-2');
  await page.getByTestId('donate.receiptEmail').fill('donor@example.org');
}

/** Clicks the control `testId`, and returns the hosted page that it opens. */
async function openHostedPage(page, testId) {
  const popup = page.waitForEvent('popup');
  await page.getByTestId(testId).click();
  return popup;
}

/** Clicks a button of the fake hosted page, and returns to the app. */
async function submitHostedPage(hostedPage, buttonName) {
  await hostedPage.getByRole('button', {name: buttonName}).click();
  await hostedPage.waitForURL('**/donations/return', {waitUntil: 'commit'});
  // The page navigates to keviut://, which can cancel a close requested from outside it.
  await Promise.all([
    hostedPage.waitForEvent('close'),
    hostedPage.evaluate(() => setInterval(() => window.close(), 100)),
  ]);
}

module.exports = {fillDonationForm, openHostedPage, submitHostedPage};
