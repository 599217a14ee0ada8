const fs = require('node:fs');
const path = require('node:path');
const {
  chooseCsvFile,
  chooseDirectory,
  chooseOption,
  expect,
  test,
} = require('../support/consoleFixtures');
const {captureScreenshots, DESKTOP_SCREENS} = require('../support/screenshots');

// A page starts its requests, and shows their skeletons, only after its first render.
const RENDER_DELAY_MS = 500;

test.use({deviceScaleFactor: 1});

async function capturePage(page, name) {
  await page
    .getByRole('heading', {level: 1, includeHidden: true})
    .first()
    .waitFor();
  await page.waitForTimeout(RENDER_DELAY_MS);
  await expect(
    page.locator('.MuiSkeleton-root, .MuiCircularProgress-root'),
  ).toHaveCount(0);
  await captureScreenshots(page, `console/${name}`, {
    screens: DESKTOP_SCREENS,
    colorSchemes: ['light'],
  });
}

test('sign-in', async ({page, consoleUrl}) => {
  await page.goto(consoleUrl);
  await page.getByLabel('דוא״ל').fill('visitor@example.org');
  await capturePage(page, 'sign-in');
  await page.getByRole('button', {name: 'שליחת קוד'}).click();
  await page.getByLabel('קוד הכניסה').fill('123');
  await page.getByRole('button', {name: 'כניסה', exact: true}).click();
  await page.getByRole('alert').waitFor();
  await capturePage(page, 'sign-in-error');
});

for (const resource of [
  'books',
  'lessons',
  'schedules',
  'achievements',
  'dedications',
  'classes',
  'memberships',
  'group-links',
]) {
  test(resource, async ({page, openConsole}) => {
    await openConsole(`/${resource}`);
    const firstCell = page.locator('tbody tr').first().getByRole('cell').nth(1);
    await firstCell.waitFor();
    await capturePage(page, resource);
    await firstCell.click();
    await page.waitForURL(`**/${resource}/**`);
    await capturePage(page, `${resource}-item`);
  });
}

test('home, join requests and the audit log', async ({
  page,
  openConsole,
  book,
  callApi,
}) => {
  await callApi('POST', '/admin/schedules', {
    book_id: book.id,
    name_he: 'כלה יומית',
    start_date: '2027-02-06',
    units_per_day: 1,
  });
  await callApi('PATCH', `/admin/books/${book.id}`, {
    sponsor_text: 'לזכות כל הלומדים',
  });
  const {
    items: [membership],
  } = await callApi('GET', '/admin/memberships?open=true');
  await callApi('POST', `/memberships/${membership.id}/join-requests`, {
    name: 'פלוני אלמוני',
    contact: 'learner@example.org',
  });
  for (const route of ['', 'join-requests', 'audit-entries']) {
    await openConsole(`/${route}`);
    await page.locator('tbody tr').first().waitFor();
    await capturePage(page, route || 'home');
  }
});

test('imports', async ({page, openConsole, book, callApi}) => {
  await callApi('POST', '/admin/schedules', {
    book_id: book.id,
    name_he: 'כלה יומית',
    start_date: '2027-01-01',
    units_per_day: 1,
  });
  await openConsole(`/books/${book.id}`);
  await page.getByRole('button', {name: 'ייבוא מקובץ'}).click();
  await chooseCsvFile(page, 'שם,ממספר,עד מספר\nשמחות,1,4\n');
  await page.getByRole('button', {name: 'אישור הייבוא'}).waitFor();
  await capturePage(page, 'tree-import');
  await chooseCsvFile(
    page,
    'שם,בתוך,ממספר,עד מספר\nשמחות,,9,4\nסופרים,נזיקין,,\n',
  );
  await page.getByText('הקובץ לא יובא').waitFor();
  await capturePage(page, 'import-error');
});

test('upload', async ({page, openConsole, book, writeMediaFiles}) => {
  const directory = writeMediaFiles('Kallah', [
    '2.mp3',
    '2.pdf',
    '3.mp3',
    '3.pdf',
    'הקלטה חדשה.mp3',
  ]);
  fs.writeFileSync(path.join(directory, '4.pdf'), 'not a PDF');
  fs.writeFileSync(path.join(directory, 'notes.docx'), 'notes');
  await openConsole('/upload');
  await chooseOption(page, 'ספר', book.title_he);
  await capturePage(page, 'upload-empty');
  await chooseDirectory(page, directory);
  await page.getByRole('button', {name: 'העלאה (5)'}).waitFor();
  await capturePage(page, 'upload-matched');
  await page.getByRole('button', {name: 'העלאה (5)'}).click();
  await page.getByRole('link', {name: 'לפרסום הטיוטות'}).waitFor();
  await capturePage(page, 'upload-finished');
  await page.getByRole('link', {name: 'לפרסום הטיוטות'}).click();
  await page.getByRole('button', {name: 'פרסום כל הרשימה'}).click();
  await page.getByLabel('במועד מסוים').check();
  await capturePage(page, 'publish');
});
