const {expect, test} = require('../support/fixtures');
const {saveStudyHistory} = require('../support/history');
const {captureScreenshots} = require('../support/screenshots');

test('a new learner, and the first celebration', async ({app, page}) => {
  await app.launch();
  await app.openPage('Progress');
  await captureScreenshots(page, 'progress/empty');

  await app.openPage('Book', {bookKey: 'bavli', branchKey: 'bavli/kinnim'});
  await expect(page.getByTestId('book.unit.bavli/kinnim/25')).toBeVisible();
  // Keeps the celebration open until every image is captured.
  await app.run(({core}) => {
    core.achievements.dismissCelebration = () => {};
    core.completions.markBulk(['bavli/kinnim/23', 'bavli/kinnim/24']);
    core.completions.mark('bavli/kinnim/25');
  });
  await expect(page.getByTestId('celebration')).toBeVisible();
  await captureScreenshots(page, 'progress/celebration');
});

test('a year of study', async ({app, page}) => {
  await app.launch();
  await saveStudyHistory(app, {dayCount: 400});
  await app.run(({core}) => {
    core.tracks.followSchedule('daf_yomi');
  });
  await app.openPage('Progress');
  await captureScreenshots(page, 'progress/year');

  await page.getByTestId('progress.heatmap.recent').press('Enter');
  await captureScreenshots(page, 'progress/day-empty');
  await page.getByTestId('progress.day.previousWeek').click();
  await page.getByTestId('progress.day.2027-01-05').click();
  await captureScreenshots(page, 'progress/day');
  await page.getByTestId('sheet.close').click();

  await page
    .getByTestId(/^progress\.achievement\./)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'progress/achievements');
  await page
    .getByTestId(/^progress\.achievement\./)
    .first()
    .click();
  await captureScreenshots(page, 'progress/achievement-earned');
});

test('a large history', async ({app, page}) => {
  await app.launch();
  await saveStudyHistory(app, {dayCount: 3030, lessonsPerDay: 3});
  await app.openPage('Progress');
  await captureScreenshots(page, 'progress/large-history');
});

test('the first launch without a network', async ({app, page}) => {
  await app.setOffline(true);
  await app.launch({waitForCatalog: false});
  await app.openPage('Progress');
  await expect(page.getByTestId('progress.error')).toBeVisible();
  await captureScreenshots(page, 'progress/offline');
});
