const {expect, test} = require('../support/fixtures');
const {saveStudyHistory} = require('../support/history');
const {captureScreenshots} = require('../support/screenshots');

const UNITS_REQUEST = '**/api/books/*/units';
const longPress = (locator) => locator.click({delay: 700});

test('library and search', async ({app, page}) => {
  await app.launch();
  await saveStudyHistory(app, {dayCount: 400});
  await app.openPage('Library');
  await captureScreenshots(page, 'library/books');

  await page
    .getByTestId('library.book.tanya')
    .evaluate((book) => book.scrollIntoView());
  await captureScreenshots(page, 'library/shelf');

  await page.getByTestId('library.guide').click();
  await captureScreenshots(page, 'library/guide');
  await page.getByTestId('sheet.close').click();

  await page.getByTestId('library.search').fill('ברכות ב');
  await expect(
    page.getByTestId('library.result.bavli/berakhot/2'),
  ).toBeVisible();
  await captureScreenshots(page, 'library/search');

  await page.getByTestId('library.search').fill('אין ספר כזה');
  await captureScreenshots(page, 'library/search-empty');
});

test('library and book without data', async ({app, page}) => {
  await page.route('**/api/catalog', () => {});
  await app.launch({waitForCatalog: false});
  await app.openPage('Library');
  await captureScreenshots(page, 'library/loading');
  await app.openPage('Progress');
  await captureScreenshots(page, 'progress/loading');

  await page.route('**/api/catalog', (route) => route.abort());
  await app.restart();
  await app.openPage('Library');
  await expect(page.getByTestId('library.error')).toBeVisible();
  await captureScreenshots(page, 'library/offline');

  await page.unroute('**/api/catalog');
  await page.route(UNITS_REQUEST, (route) =>
    route.fulfill({status: 500, json: {code: 'server_error'}}),
  );
  await app.launch();
  await app.openPage('Library');
  await page.getByTestId('library.search').fill('ברכות');
  await expect(page.getByTestId('library.searchIncomplete')).toBeVisible();
  await captureScreenshots(page, 'library/search-incomplete');

  await app.openPage('Book', {bookKey: 'mishnah'});
  await expect(page.getByTestId('book.error')).toBeVisible();
  await captureScreenshots(page, 'book/error');

  await page.route(UNITS_REQUEST, () => {});
  await page.getByTestId('book.error').getByRole('button').click();
  await captureScreenshots(page, 'book/loading');
});

test('an empty catalog', async ({app, page}) => {
  await page.route('**/api/catalog', async (route) => {
    const catalog = await (await route.fetch()).json();
    await route.fulfill({json: {...catalog, books: []}});
  });
  await app.launch();
  await app.openPage('Library');
  await captureScreenshots(page, 'library/empty');

  await app.openPage('Book', {bookKey: 'bavli'});
  await expect(page.getByTestId('book.missing')).toBeVisible();
  await captureScreenshots(page, 'book/not-found');
});

test('the follow sheet after a failed load', async ({app, page}) => {
  await app.launch();
  await app.openPage('Book', {bookKey: 'bavli'});
  await expect(page.getByTestId('book.chooseTrack')).toBeVisible();
  await app.run(({core}) => {
    core.catalog.loadBook = () => Promise.reject(new Error('Load failed'));
  });
  await page.getByTestId('book.chooseTrack').click();
  await expect(page.getByRole('button', {name: 'ניסיון נוסף'})).toBeVisible();
  await captureScreenshots(page, 'book/follow-error');
});

test('a followed book and its sheets', async ({app, page}) => {
  await app.launch();
  await saveStudyHistory(app, {dayCount: 400});
  await app.run(async ({core}) => {
    core.tracks.followSchedule('daf_yomi');
    const lesson = await core.catalog.getLesson('bavli/temurah/19');
    await core.records.waitUntilLoaded();
    await core.records.save('progressEntries', {
      id: lesson.id,
      unit_key: lesson.unit_key,
      listened_seconds: 10,
      position_seconds: 10,
      count_started_at: new Date().toISOString(),
    });
  });
  await app.openPage('Book', {bookKey: 'bavli'});
  await expect(page.getByTestId('book.unit.bavli/temurah/21')).toBeVisible();
  await captureScreenshots(page, 'book/bavli');

  await page.getByTestId('book.options').click();
  await captureScreenshots(page, 'book/options');
  await page.getByTestId('sheet.close').click();

  await longPress(page.getByTestId('book.unit.bavli/temurah/18'));
  await captureScreenshots(page, 'book/unit-actions');

  await page.getByTestId('book.action.selectRange').click();
  await page.getByTestId('book.range').waitFor();
  await page.getByTestId('book.unit.bavli/temurah/23').click();
  await captureScreenshots(page, 'book/range');
});

test('the other shapes of book', async ({app, page}) => {
  await app.launch();
  for (const params of [
    {bookKey: 'mishnah_berurah', branchKey: 'mishnah_berurah/part-6'},
    {bookKey: 'mishneh_torah'},
    {
      bookKey: 'yalkut_shimoni',
      branchKey: 'yalkut_shimoni/nach/writings/proverbs',
    },
    {bookKey: 'shemirat_halashon'},
  ]) {
    await app.openPage('Book', params);
    await expect(page.getByTestId('book.list')).toBeVisible();
    await captureScreenshots(page, `book/${params.bookKey}`);
  }
});
