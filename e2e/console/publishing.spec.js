const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {
  chooseDirectory,
  chooseOption,
  expect,
  test,
} = require('../support/consoleFixtures');
const {readSignInCode} = require('../support/accounts');
const {createEditor} = require('../support/editors');
const {PHONE_OPTIONS} = require('../support/browser');

const TRACTATE_FILE_NAMES = [
  'Kallah_002.MP3',
  'Kallah_002.pdf',
  'כלה ג.mp3',
  'כלה ג.pdf',
];

function getAudioPath(filePath) {
  return `${createHash('sha256').update(fs.readFileSync(filePath)).digest('hex')}.mp3`;
}

function getFileRow(page, name) {
  return page.getByRole('listitem', {name});
}

async function uploadDirectory(page, book, directory) {
  await page.getByRole('menuitem', {name: 'העלאת קבצים'}).click();
  await chooseOption(page, 'ספר', book.title_he);
  await chooseDirectory(page, directory);
  await page.getByRole('button', {name: /^העלאה \([1-9]/}).click();
  await expect(page.getByRole('link', {name: 'לפרסום הטיוטות'})).toBeVisible();
}

async function playUnit(app, unitKey) {
  await app.run(({core}, key) => core.playback.playUnit(key), unitKey);
  await app.page.waitForFunction(() => {
    const {status, positionSeconds} =
      window.keviutPreview.core.store.getState().playback;
    return status === 'playing' && positionSeconds > 0;
  });
  return app.run(({core}) => core.store.getState().playback.lesson.audio_path);
}

test('an editor publishes a tractate and replaces a recording, and an open app plays both', async ({
  page,
  consoleUrl,
  stack,
  book,
  writeMediaFiles,
  secondApp: app,
}) => {
  const directory = writeMediaFiles('tractate', [
    ...TRACTATE_FILE_NAMES,
    'recording-final.mp3',
  ]);
  fs.writeFileSync(path.join(directory, 'Kallah 4.pdf'), 'not a PDF');
  fs.writeFileSync(path.join(directory, '.DS_Store'), '');
  const corrections = writeMediaFiles(
    'corrections',
    ['page.pdf', 'audio.mp3'],
    1,
  );
  const unitKey = `${book.key}/kallah/2`;
  await app.page.setViewportSize(PHONE_OPTIONS.viewport);
  await app.launch();

  await test.step('sign in with the e-mailed code', async () => {
    const email = createEditor(stack);
    await page.goto(consoleUrl);
    await page.getByLabel('דוא״ל').fill(email);
    await page.getByRole('button', {name: 'שליחת קוד'}).click();
    await page.getByLabel('קוד הכניסה').waitFor();
    await page
      .getByLabel('קוד הכניסה')
      .fill(await readSignInCode(stack, email));
    await page.getByRole('button', {name: 'כניסה', exact: true}).click();
  });

  await test.step('upload, then correct the unmatched and the corrupt file', async () => {
    await uploadDirectory(page, book, directory);
    await expect(getFileRow(page, 'Kallah 4.pdf')).toContainText(
      'זה אינו קובץ PDF תקין',
    );
    await getFileRow(page, 'Kallah 4.pdf')
      .locator('input[type=file]')
      .setInputFiles(path.join(corrections, 'page.pdf'));
    await getFileRow(page, 'recording-final.mp3')
      .getByRole('button', {name: 'בחירת יחידה'})
      .click();
    await page.getByRole('combobox', {name: 'חיפוש יחידה'}).fill('כלה ד');
    await page.getByRole('option', {name: /ד׳/}).click();
    await page.getByRole('button', {name: 'שיוך'}).click();
    await page.getByRole('button', {name: 'העלאה (1)'}).click();
    await expect(page.getByRole('button', {name: 'הגיעו · 6'})).toBeVisible();
  });

  await test.step('publish', async () => {
    await page.getByRole('link', {name: 'לפרסום הטיוטות'}).click();
    await page.getByRole('button', {name: 'פרסום כל הרשימה'}).click();
    await page.getByRole('button', {name: 'פרסום עכשיו'}).click();
    await expect(page.getByText('שיעורים שפורסמו: 3.')).toBeVisible();
  });

  await test.step('the open app plays the lesson', async () => {
    await app.page.waitForFunction(
      (key) =>
        window.keviutPreview.core.store
          .getState()
          .catalog.books.some((other) => other.key === key),
      book.key,
    );
    await app.openPage('Lesson', {unitKey});
    expect(await playUnit(app, unitKey)).toBe(
      getAudioPath(path.join(directory, 'Kallah_002.MP3')),
    );
    await app.run(({core}) => core.playback.close());
  });

  await test.step('replace the recording; the app fetches the new file', async () => {
    const newAudioPath = getAudioPath(path.join(corrections, 'audio.mp3'));
    await chooseOption(page, 'מצב', 'פורסם');
    await page.getByRole('cell', {name: /דף ב׳/}).click();
    await page
      .getByRole('region', {name: 'הקלטה'})
      .locator('input[type=file]')
      .setInputFiles(path.join(corrections, 'audio.mp3'));
    await expect(page.getByText('הקובץ הוחלף')).toBeVisible();
    const mediaResponse = app.page.waitForResponse(`**/media/${newAudioPath}`);
    await expect
      .poll(() =>
        app.run(
          async ({core}, key) =>
            (await core.catalog.getLesson(key, 'standard')).audio_path,
          unitKey,
        ),
      )
      .toBe(newAudioPath);
    expect(await playUnit(app, unitKey)).toBe(newAudioPath);
    expect((await mediaResponse).ok()).toBe(true);
  });
});

test('choosing the same directory again skips the files that have arrived', async ({
  page,
  openConsole,
  book,
  writeMediaFiles,
}) => {
  const directory = writeMediaFiles('tractate', TRACTATE_FILE_NAMES);
  await openConsole('/');
  await uploadDirectory(page, book, directory);
  await page.reload();
  const uploadUrls = [];
  page.on(
    'request',
    (request) => request.method() === 'PUT' && uploadUrls.push(request.url()),
  );

  await uploadDirectory(page, book, directory);

  await expect(page.getByText('כבר קיים בשרת')).toHaveCount(4);
  expect(uploadUrls).toEqual([]);
});

test('an upload that lost its connection succeeds on retry', async ({
  page,
  openConsole,
  book,
  writeMediaFiles,
}) => {
  await page.route('**/files/pdf?*', (route) => route.abort(), {times: 1});
  await openConsole('/');
  await uploadDirectory(
    page,
    book,
    writeMediaFiles('tractate', TRACTATE_FILE_NAMES),
  );

  await page.getByRole('button', {name: 'ניסיון נוסף לכל מה שנכשל'}).click();

  await expect(page.getByRole('button', {name: 'הגיעו · 4'})).toBeVisible();
});

test('a lesson scheduled for a later time stays out of the public API', async ({
  page,
  openConsole,
  book,
  writeMediaFiles,
  callApi,
}) => {
  await openConsole('/');
  await uploadDirectory(
    page,
    book,
    writeMediaFiles('tractate', TRACTATE_FILE_NAMES),
  );
  await page.getByRole('link', {name: 'לפרסום הטיוטות'}).click();

  await page.getByRole('button', {name: 'פרסום כל הרשימה'}).click();
  await page.getByLabel('במועד מסוים').check();
  await page.getByLabel('תאריך ושעה').fill('2027-02-01T05:00');
  await page.getByRole('button', {name: 'תזמון'}).click();

  await expect(page.getByText('שיעורים שתוזמנו: 2.')).toBeVisible();
  expect(
    (await callApi('GET', `/lessons?branch_key=${book.key}/kallah`)).lessons,
  ).toEqual([]);
});
