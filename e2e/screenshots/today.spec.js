import {expect, test} from '../support/fixtures';
import {saveStudyHistory} from '../support/history';
import {captureScreenshots} from '../support/screenshots';
import {advanceDays, followSchedule} from '../support/tracks';

const MISHNAH_UNIT_KEY = 'mishnah/seder-zeraim/peah/3';

function followSelfPaced(app, startUnitKey) {
  return app.run(
    ({core}, key) =>
      core.tracks.followSelfPaced({
        bookKey: key.split('/')[0],
        startUnitKey: key,
        unitsPerDay: 1,
      }),
    startUnitKey,
  );
}

/** Stores completions without the snackbar and the celebration of a mark. */
async function storeCompletions(app, studyDateByUnitKey) {
  await app.run(async ({core, services}, studyDates) => {
    core.achievements.stop();
    const completions = Object.entries(studyDates).map(
      ([unitKey, studyDate]) => ({
        id: services.createUuid(),
        unit_key: unitKey,
        study_date: studyDate,
        completed: true,
        completed_at: `${studyDate}T06:00:00.000Z`,
      }),
    );
    await core.records.save('completions', completions);
  }, studyDateByUnitKey);
}

function pauseTodayLesson(app) {
  return app.run(async ({core}) => {
    const lesson = await core.catalog.getLesson('bavli/temurah/21');
    await core.playback.playUnit(lesson.unit_key, {
      positionSeconds: Math.round(lesson.audio_seconds * 0.4),
    });
    await core.playback.togglePlay();
  });
}

async function capture(page, name, readyTestId) {
  await expect(page.getByTestId(readyTestId).first()).toBeVisible();
  await captureScreenshots(page, `today/${name}`);
}

test('first launch', async ({app, page}) => {
  await app.setOffline(true);
  await app.launch({waitForCatalog: false});
  await capture(page, 'first-launch-offline', 'today.offline');

  await page.route('**/api/catalog', () => {});
  await app.setOffline(false);
  await expect(page.getByTestId('today.offline')).toBeHidden();
  await capture(page, 'loading', 'today.skeleton');

  await page.route('**/api/catalog', (route) =>
    route.fulfill({status: 503, json: {code: 'service_unavailable'}}),
  );
  await app.run(({core}) => core.catalog.refresh());
  await capture(page, 'error', 'today.error');

  await page.unroute('**/api/catalog');
  await app.run(({core}) => core.catalog.refresh());
  await capture(page, 'no-tracks', 'today.empty');
});

test('a study day', async ({app, page}) => {
  await app.launch();
  await followSchedule(app, 'daf_yomi', {started_at: '2027-01-08'});
  await followSelfPaced(app, MISHNAH_UNIT_KEY);
  await storeCompletions(app, {
    'bavli/temurah/17': '2027-01-07',
    'bavli/temurah/18': '2027-01-08',
  });
  await app.run(({core}) => core.settings.update({showDedications: true}));
  await pauseTodayLesson(app);
  await capture(page, 'tracks', 'today.card.progress');

  await page.getByTestId('today.addTrack').scrollIntoViewIfNeeded();
  await capture(page, 'backlog', 'today.backlog');

  await page.getByTestId('today.days.toggle').click();
  await page.getByTestId('today.days.2027-01-09').click();
  await capture(page, 'previous-day', 'today.days.backToToday');

  await page.getByTestId('today.card.mark').click();
  await capture(page, 'mark-date', 'markDate.sheet');
});

test('a long streak and a long backlog', async ({app, page}) => {
  await app.launch();
  await saveStudyHistory(app, {dayCount: 400});
  await followSchedule(app, 'daf_yomi', {started_at: '2027-01-01'});
  await followSelfPaced(app, MISHNAH_UNIT_KEY);
  await pauseTodayLesson(app);
  await capture(page, 'streak', 'today.backlog');

  await followSchedule(app, 'rambam_three_chapters', {
    started_at: '2026-01-01',
  });
  await expect(page.getByTestId('today.backlog.showMore')).toBeVisible();
  await page
    .getByTestId('today.backlog')
    .evaluate((section) => section.scrollIntoView());
  await capture(page, 'backlog-long', 'today.backlog');
});

test('recovery from a failed start', async ({app, page}) => {
  await app.launch();
  await app.run(({core}) => core.store.setState({app: {status: 'error'}}));
  await capture(page, 'recovery', 'recovery');
});

test('a finished day and a finished book', async ({app, page}) => {
  await app.launch();
  await followSchedule(app, 'daf_yomi');
  await followSelfPaced(app, MISHNAH_UNIT_KEY);
  await storeCompletions(app, {
    'bavli/temurah/21': '2027-01-10',
    [MISHNAH_UNIT_KEY]: '2027-01-10',
  });
  await capture(page, 'finished', 'today.completed');

  await followSelfPaced(app, 'likutei_moharan/part-ii/125');
  await storeCompletions(app, {'likutei_moharan/part-ii/125': '2027-01-10'});
  await advanceDays(app, 1);
  await capture(page, 'book-finished', 'today.card.restart');
});

test('several units a day, and offline', async ({app, page}) => {
  await app.launch();
  await app.run(({core}) => core.settings.update({autoDownload: false}));
  await followSchedule(app, 'rambam_three_chapters', {
    started_at: '2027-01-12',
  });
  await advanceDays(app, 2);
  await app.run(({core}) =>
    core.tracks.followSelfPaced({
      bookKey: 'tanya',
      startUnitKey: 'tanya/likutei-amarim/1',
      unitsPerDay: 2,
    }),
  );
  await capture(page, 'several-units', 'today.row');

  await app.setOffline(true);
  await capture(page, 'offline', 'today.row');
});

test('days without a lesson', async ({app, page}) => {
  await page.route('**/api/lessons?*', (route) =>
    route.fulfill({json: {lessons: []}}),
  );
  await app.launch();
  await followSchedule(app, 'daf_yomi');
  await followSchedule(app, 'yerushalmi_yomi');
  await capture(page, 'in-preparation-and-unlisted', 'today.row');

  const yomKippur = {started_at: '2027-10-11'};
  await followSchedule(app, 'daf_yomi', {active: false});
  await followSchedule(app, 'yerushalmi_yomi', yomKippur);
  await advanceDays(app, 274);
  await capture(page, 'skipped-day', 'today.card.next');
});

test('a track that failed to load', async ({app, page}) => {
  await page.route('**/api/books/*/units', (route) => route.abort());
  await app.launch();
  await followSchedule(app, 'daf_yomi');
  await capture(page, 'track-error', 'today.card.retry');
});

test('the follow sheet', async ({app, page}) => {
  await app.launch();
  await followSchedule(app, 'rambam_one_chapter');
  await app.openPage('Book', {bookKey: 'mishneh_torah'});
  await page.getByTestId('book.chooseTrack').click();
  await capture(page, 'follow-sheet', 'follow.selfPaced.save');

  await page.getByTestId('follow.selfPaced.startUnit').click();
  await page.getByTestId('follow.picker.mishneh_torah/sefer-zemanim').click();
  await capture(page, 'follow-picker-branches', 'follow.picker.back');

  await page.getByTestId('follow.sheet').getByText('הלכות שבת').click();
  await capture(page, 'follow-picker-units', 'follow.picker.back');
});

test.describe('abroad', () => {
  test.use({timezoneId: 'America/New_York'});

  test('the region offer', async ({app, page}) => {
    await app.launch();
    await followSchedule(app, 'daf_yomi');
    await capture(page, 'region-offer', 'today.region');
  });
});
