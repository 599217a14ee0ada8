const fs = require('node:fs');
const {chooseCsvFile, expect, test} = require('../support/consoleFixtures');

const CLASS_HEADER = 'שם השיעור;עיר;קו רוחב;קו אורך;יום;שעה';

function createDedication(callApi, name) {
  return callApi('POST', '/admin/dedications', {
    type: 'soul',
    name_text: name,
    amount_ils: 36,
    display_from: '2027-03-01',
    display_to: '2027-03-07',
  });
}

test('a dedication added by hand is public for seven days', async ({
  page,
  openConsole,
  callApi,
}) => {
  await openConsole('/dedications/create');

  await page.getByLabel('השם להקדשה').fill('ראובן בן לאה');
  await page.getByRole('button', {name: 'שמירה'}).click();

  await expect(page.getByRole('row', {name: /ראובן בן לאה/})).toBeVisible();
  expect(JSON.stringify(await callApi('GET', '/dedications'))).toMatch(
    /ראובן בן לאה[^}]*2027-01-16/,
  );
});

test('a recorded refund changes the status', async ({
  page,
  openConsole,
  callApi,
}) => {
  const {id} = await createDedication(callApi, 'אלמוני בן אלמונית');
  await openConsole(`/dedications/${id}`);

  await page.getByRole('button', {name: 'רישום החזר'}).click();
  await page.getByRole('button', {name: 'אישור'}).click();

  await expect(page.getByText('הוחזרה')).toBeVisible();
});

test('the exported file keeps its byte-order mark and its Hebrew', async ({
  page,
  openConsole,
  callApi,
}) => {
  await createDedication(callApi, 'פלונית בת פלוני');
  await openConsole('/dedications');
  const download = page.waitForEvent('download');

  await page.getByRole('button', {name: 'ייצוא לאקסל'}).click();

  const text = fs.readFileSync(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\uFEFF[^]*פלונית בת פלוני/);
});

test('a class file as Excel saves it is imported', async ({
  page,
  openConsole,
}) => {
  await openConsole('/classes');
  await page.getByRole('button', {name: 'ייבוא מקובץ'}).click();

  await chooseCsvFile(
    page,
    `\uFEFFשיעורי החורף\r\n${CLASS_HEADER}\r\n\r\nמשניות;אופקים;31.31;34.62;ראשון;7:30\r\n`,
  );

  await expect(page.getByText('נוספו: 1')).toBeVisible();
  await page.getByRole('button', {name: 'סגירה'}).click();
  await expect(page.getByRole('row', {name: /אופקים/})).toContainText('07:30');
});

test('a bad cell is reported in Hebrew with its row and column', async ({
  page,
  openConsole,
}) => {
  await openConsole('/classes');
  await page.getByRole('button', {name: 'ייבוא מקובץ'}).click();

  await chooseCsvFile(
    page,
    `${CLASS_HEADER}\nמשניות;ערד;31.26;35.21;ראשון;ערב\n`,
  );

  await expect(page.getByRole('alert')).toContainText(
    'שורה 2, עמודה ״שעה״: יש לכתוב שעה',
  );
});

test('a group link that is not HTTPS is refused at its field', async ({
  page,
  openConsole,
}) => {
  await openConsole('/group-links/create');

  await page.getByLabel('נושא הקבוצה').fill('הדף היומי');
  await page.getByLabel('קישור הצטרפות').fill('http://example.org/group');
  await page.getByRole('button', {name: 'שמירה'}).click();

  await expect(page.getByText('הקישור צריך להתחיל ב־https')).toBeVisible();
});

test('a join request can be marked as handled', async ({
  page,
  openConsole,
  callApi,
}) => {
  const membership = await callApi('POST', '/admin/memberships', {
    title_he: 'חבורת בוקר',
    description_he: 'לימוד לפני התפילה',
    open: true,
  });
  await callApi('POST', `/memberships/${membership.id}/join-requests`, {
    name: 'פלוני אלמוני',
    contact: 'learner@example.org',
  });
  await openConsole('/join-requests');

  await page
    .getByRole('row', {name: /חבורת בוקר/})
    .getByRole('switch')
    .click();

  await expect
    .poll(
      async () =>
        (
          await callApi(
            'GET',
            `/admin/join-requests?membership_id=${membership.id}`,
          )
        ).items[0].is_handled,
    )
    .toBe(true);
});

test('a refused token leads to the sign-in page', async ({
  page,
  openConsole,
}) => {
  await page.route('**/api/admin/**', (route) =>
    route.fulfill({
      status: 401,
      json: {code: 'token_revoked', message: 'revoked'},
    }),
  );

  await openConsole('/classes');

  await expect(page.getByRole('button', {name: 'שליחת קוד'})).toBeVisible();
});
