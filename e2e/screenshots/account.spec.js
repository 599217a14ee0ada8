const {
  createEmail,
  createWrongCode,
  readSignInCode,
  signIn,
} = require('../support/accounts');
const {expect, test} = require('../support/fixtures');
const {captureScreenshots} = require('../support/screenshots');

function failRequests(page, path, status, code, details = null) {
  return page.route(`**/api${path}`, (route) =>
    route.fulfill({status, json: {code, message: code, details}}),
  );
}

async function captureAfterText(page, text, name) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreenshots(page, `account/${name}`);
}

async function captureSection(page, text, name) {
  await expect(page.getByTestId('settings.account')).toContainText(text);
  // The section is near the end of the page, at every screen size.
  await page.getByTestId('settings.privacy').evaluate((row) => {
    const scrollToRow = () => row.scrollIntoView();
    window.addEventListener('resize', () => setTimeout(scrollToRow, 100));
    scrollToRow();
  });
  await captureScreenshots(page, `account/${name}`);
}

async function submitEmail(page, email) {
  await page.getByTestId('signIn.email').fill(email);
  await page.getByTestId('signIn.submit').click();
}

test.beforeEach(({app}) => app.launch());

test('e-mail page', async ({app, page}) => {
  await app.openPage('SignIn');
  await captureAfterText(page, 'שליחת קוד', 'email');

  await submitEmail(page, 'learner@example');
  await captureAfterText(page, 'אינה תקינה', 'email-invalid');

  await failRequests(page, '/auth/code', 429, 'rate_limited', {
    retry_after_seconds: 1500,
  });
  await submitEmail(page, 'learner@example.org');
  await captureAfterText(page, 'יותר מדי ניסיונות', 'email-rate-limited');

  await page.route('**/api/auth/code', (route) => route.abort());
  await submitEmail(page, 'learner@example.org');
  await captureAfterText(page, 'בדקו את החיבור', 'email-offline');
});

test('code page', async ({app, page, stack}) => {
  const email = createEmail();
  const input = page.getByTestId('signInCode.code');
  await app.openPage('SignIn');
  await submitEmail(page, email);
  await input.fill('481');
  await captureAfterText(page, 'אפשר לבקש קוד חדש', 'code');

  await input.fill(createWrongCode(await readSignInCode(stack, email)));
  await captureAfterText(page, 'הקוד שגוי', 'code-wrong');

  await failRequests(page, '/auth/verify', 429, 'too_many_attempts');
  await input.fill('481516');
  await captureAfterText(page, 'יותר מדי פעמים', 'code-too-many-attempts');

  await app.setOffline(true);
  await page.unroute('**/api/auth/verify');
  await input.fill('481516');
  await captureAfterText(page, 'בדקו את החיבור', 'code-offline');
});

test('account section', async ({app, page, stack}) => {
  await app.openPage('Settings');
  await captureSection(page, 'התחברות לגיבוי', 'anonymous');

  await signIn(app, stack, `a.rather.long.address.of.a.${createEmail()}`);
  await captureSection(page, 'ההתקדמות מגובה', 'signed-in');

  await failRequests(page, '/progress*', 503, 'service_unavailable');
  await page.getByTestId('settings.account.syncNow').click();
  await captureSection(page, 'הגיבוי לא הצליח', 'sync-failed');

  await app.setOffline(true);
  await captureSection(page, 'בחיבור לרשת', 'sync-offline');

  await failRequests(page, '/progress*', 401, 'token_expired');
  await app.setOffline(false);
  await captureSection(page, 'צריך להתחבר מחדש', 'expired');
});

test('account dialogs', async ({app, page, stack}) => {
  await signIn(app, stack, createEmail());
  await failRequests(page, '/progress*', 503, 'service_unavailable');
  await app.run(({core}) => core.tracks.followSchedule('daf_yomi'));
  await app.openPage('Settings');

  await page.getByTestId('settings.account.signOut').click();
  await captureAfterText(page, 'להתנתק מהחשבון?', 'sign-out');

  await page.getByTestId('settings.account.dialog.confirm').click();
  await captureAfterText(page, 'יש התקדמות שלא גובתה', 'sign-out-unsent');

  await page.getByTestId('settings.account.dialog.cancel').click();
  await app.setOffline(true);
  await page.getByTestId('settings.account.delete').click();
  await page.getByTestId('settings.account.dialog.confirm').click();
  await captureAfterText(page, 'בדקו את החיבור', 'delete-offline');
});
