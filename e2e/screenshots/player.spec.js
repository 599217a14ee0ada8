import {expect, test} from '../support/fixtures';
import {captureScreenshots} from '../support/screenshots';

const UNIT_KEY = 'bavli/temurah/21';
const LANDSCAPE_SCREENS = [
  {width: 844, height: 390, insets: {left: 47, right: 47, bottom: 21}},
  {width: 640, height: 320},
];

async function openLesson(app, params) {
  await app.openPage('Lesson', {unitKey: UNIT_KEY, ...params});
  await expect(app.page.getByTestId('lesson.pageCount')).toBeVisible();
}

async function playLesson(app) {
  await app.launch();
  await app.run(async ({core}, unitKey) => {
    core.tracks.followSchedule('daf_yomi');
    core.snackbar.dismiss();
    await core.playback.setRate(0.75);
    const {lesson} = await core.playback.loadContent(unitKey);
    await core.playback.playUnit(unitKey, {
      positionSeconds: lesson.audio_seconds / 5,
    });
  }, UNIT_KEY);
  await expect(app.page.getByTestId('miniPlayer')).toContainText('נותרו');
}

async function captureSheet(page, buttonTestId, name) {
  await page.getByTestId(buttonTestId).click();
  await captureScreenshots(page, name);
  await page.getByTestId('sheet.close').click();
}

async function addBookmarks(app) {
  await app.run(async ({core}, unitKey) => {
    const {lesson: other} =
      await core.playback.loadContent('bavli/berakhot/12');
    const {lesson} = await core.playback.loadContent(unitKey);
    core.bookmarks.add(other, 42, 'סדר הברכות במקדש');
    core.bookmarks.add(lesson, 25);
    core.bookmarks.add(
      lesson,
      71,
      'קושיית הגמרא על דברי רבי שמעון, ושני התירוצים. לעיין שוב ברש״י ובתוספות לפני החברותא',
    );
  }, UNIT_KEY);
}

/** Serves the tractate's lessons that `isPublished` accepts. */
function filterLessons(page, isPublished) {
  return page.route('**/api/lessons?*', async (route) => {
    const body = await (await route.fetch()).json();
    await route.fulfill({
      json: {...body, lessons: body.lessons.filter(isPublished)},
    });
  });
}

test('lesson playing', async ({app, page}) => {
  await playLesson(app);
  await captureScreenshots(page, 'player/mini-player');
  await openLesson(app);
  await captureScreenshots(page, 'player/playing');
  await page.getByTestId('lesson.next').click();
  await expect(page.getByTestId('lesson.pageCount')).toBeVisible();
  await captureScreenshots(page, 'player/another-lesson');
});

test('lesson layouts', async ({app, page}) => {
  await playLesson(app);
  await openLesson(app);
  await page.getByTestId('lesson.fullScreen').click();
  await expect(page.getByTestId('lesson.pageCount')).toBeVisible();
  await captureScreenshots(page, 'player/full-screen');
  await page.getByTestId('lesson.fullScreen').click();
  await page.setViewportSize(LANDSCAPE_SCREENS[0]);
  await page.waitForFunction(() => window.innerWidth > window.innerHeight);
  await expect(page.getByTestId('lesson.pageCount')).toBeVisible();
  await captureScreenshots(page, 'player/landscape', {
    screens: LANDSCAPE_SCREENS,
  });
});

test('lesson sheets', async ({app, page}) => {
  await playLesson(app);
  await openLesson(app);
  await captureSheet(page, 'lesson.rate', 'player/rate');
  await app.run(({core}) => core.playback.sleepTimer.setMinutes(15));
  await captureSheet(page, 'lesson.sleepTimer', 'player/sleep-timer');
  await page.getByTestId('lesson.mark').click();
  await app.run(({core}, unitKey) => core.completions.mark(unitKey), UNIT_KEY);
  await captureScreenshots(page, 'player/reviewed');
  await captureSheet(page, 'lesson.mark', 'player/completion');
});

test('bookmarks while the records load', async ({app, page}) => {
  await app.launch();
  await app.run(({core}) => {
    core.records.waitUntilLoaded = () => new Promise(() => {});
  });
  await app.openPage('Bookmarks');
  await expect(
    page.getByTestId('bookmarks').getByRole('progressbar').first(),
  ).toBeVisible();
  await captureScreenshots(page, 'bookmarks/loading');
});

test('bookmarks', async ({app, page}) => {
  await app.launch();
  await app.openPage('Bookmarks');
  await captureScreenshots(page, 'bookmarks/empty');
  await addBookmarks(app);
  await captureScreenshots(page, 'bookmarks/list');
  await page.getByTestId('bookmark.edit').first().click();
  await captureScreenshots(page, 'bookmarks/edit');
  await page.getByTestId('sheet.close').click();
  await openLesson(app);
  await captureSheet(page, 'lesson.bookmarks', 'bookmarks/in-lesson');
});

test('lesson without its media', async ({app, page}) => {
  await app.launch();
  await page.route('**/api/media/**', (route) => route.fulfill({status: 500}));
  await app.openPage('Lesson', {unitKey: UNIT_KEY});
  await page.getByTestId('lesson.play').click();
  await expect(page.getByTestId('lesson.playbackError')).toBeVisible();
  await captureScreenshots(page, 'player/media-error');

  await page.getByTestId('lesson.minimize').click();
  await app.setOffline(true);
  await app.openPage('Lesson', {unitKey: 'bavli/berakhot/12'});
  await expect(page.getByTestId('lesson.offline')).toBeVisible();
  await captureScreenshots(page, 'player/offline');
  await page.getByTestId('lesson.offline.download').click();
  await captureScreenshots(page, 'player/offline-queued');
});

test('lesson without a recording', async ({app, page}) => {
  await filterLessons(
    page,
    (lesson) => lesson.unit_key === UNIT_KEY && lesson.edition === 'standard',
  );
  await app.launch();
  await openLesson(app, {edition: 'chavruta'});
  await captureScreenshots(page, 'player/other-edition');
  await page.getByTestId('lesson.next').click();
  await captureScreenshots(page, 'player/unpublished');
  await app.openPage('Lesson', {unitKey: 'bavli/temurah/999'});
  await captureScreenshots(page, 'player/not-found');
});

test('lesson loading and server error', async ({app, page}) => {
  await app.launch();
  await page.route('**/api/lessons?*', (route) => route.fulfill({status: 500}));
  const longTitleKey = await app.run(async ({core}) => {
    await core.catalog.loadBook('mishneh_torah');
    const {outlines, leavesByBranchKey} = core.store.getState().catalog;
    const [longestBranch] = [...outlines.mishneh_torah].sort(
      (a, b) => b.label_he.length - a.label_he.length,
    );
    return leavesByBranchKey[longestBranch.key][0].key;
  });
  await app.openPage('Lesson', {unitKey: longTitleKey});
  await expect(page.getByTestId('lesson.error')).toBeVisible();
  await captureScreenshots(page, 'player/error');

  await page.route('**/api/lessons?*', () => {});
  await app.openPage('Lesson', {unitKey: 'bavli/berakhot/12'});
  await captureScreenshots(page, 'player/loading');
});
