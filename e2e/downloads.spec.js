import {
  getDownloadItems,
  openBranchDownloadSheet,
  swipeRow,
} from './support/downloads';
import {expect, test} from './support/fixtures';

const UNIT_KEY = 'bavli/berakhot/12';

const getStates = async (app) =>
  (await getDownloadItems(app)).map(({state}) => state);
const getPosition = (app) =>
  app.run(({core}) => core.store.getState().playback.positionSeconds);
const listFiles = (app) =>
  app.run(({services}) => services.fileSystem.listFiles());

async function downloadUnit(app) {
  await app.run(
    ({core}, unitKey) => core.downloads.enqueueUnit(unitKey, 'standard'),
    UNIT_KEY,
  );
}

test('acceptance check 5: a lesson played for 15 s opens its audio and PDF from the device after an offline restart', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openPage('Lesson', {unitKey: UNIT_KEY});
  await page.getByTestId('lesson.play').click();
  await expect
    .poll(() => getPosition(app), {timeout: 60_000})
    .toBeGreaterThan(15);
  await expect.poll(() => getStates(app)).toEqual(['done']);
  await page.getByTestId('lesson.play').click();

  await app.setOffline(true);
  await app.restart();
  const mediaRequests = [];
  page.on(
    'request',
    (request) =>
      request.url().includes('/api/media/') &&
      mediaRequests.push(request.url()),
  );
  await app.openPage('Downloads');
  await page.getByRole('button', {name: /^ברכות י״ב,.*הושמע היום/}).click();

  await expect(page.getByTestId('lesson.pageCount')).toHaveText(/^1 מתוך/);
  const startSeconds = await getPosition(app);
  await page.getByTestId('lesson.play').click();
  await expect.poll(() => getPosition(app)).toBeGreaterThan(startSeconds + 2);
  expect(mediaRequests).toEqual([]);
});

test('a lesson requested offline is downloaded when the network returns', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.run(({core}) => core.catalog.loadBook('bavli'));
  await app.setOffline(true);
  await app.openPage('Lesson', {unitKey: UNIT_KEY});
  await expect(page.getByTestId('lesson.offline')).toContainText(
    'זמין בחיבור לרשת',
  );
  await page.getByTestId('lesson.offline.download').click();
  await expect.poll(() => getStates(app)).toEqual(['queued']);

  await app.setOffline(false);
  await expect.poll(() => getStates(app)).toEqual(['done']);
});

test("D2: a captive portal's page is never saved as the PDF", async ({
  app,
  page,
}) => {
  await page.route('**/api/media/*.pdf', (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: '<h1>Sign in to Wi-Fi</h1>',
    }),
  );
  await app.launch();
  await downloadUnit(app);

  await expect.poll(() => getStates(app)).toEqual(['failed']);
  expect(await listFiles(app)).toEqual([expect.stringMatching(/\.(mp3|m4a)$/)]);
});

test('a whole tractate is downloaded after its size is shown', async ({
  app,
  page,
}) => {
  await app.launch();
  await openBranchDownloadSheet(app, 'bavli/horayot');
  await expect(page.getByTestId('branchDownload')).toContainText(
    /MB.*13 שיעורים/,
  );
  await page.getByTestId('branchDownload.request').click();

  await expect.poll(() => getStates(app)).toEqual(Array(13).fill('done'));
});

test('swiping a row deletes the lesson and its files', async ({app, page}) => {
  await app.launch();
  await downloadUnit(app);
  await expect.poll(() => getStates(app)).toEqual(['done']);
  await app.openPage('Downloads');
  const row = await swipeRow(page, UNIT_KEY);
  await row.getByTestId('downloads.swipeDelete').click();

  await expect(page.getByTestId('downloads.empty')).toBeVisible();
  await expect.poll(() => listFiles(app)).toEqual([]);
});
