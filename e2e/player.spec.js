import {expect, test} from './support/fixtures';

const UNIT_KEY = 'bavli/temurah/21';

function getPlayback(app) {
  return app.run(({core}) => core.store.getState().playback);
}

async function waitUntilPosition(app, positionSeconds) {
  await expect
    .poll(async () => (await getPlayback(app)).positionSeconds)
    .toBeGreaterThan(positionSeconds);
}

async function openLesson(app) {
  await app.launch();
  await app.openPage('Lesson', {unitKey: UNIT_KEY});
  await expect(app.page.getByTestId('lesson.pageCount')).toBeVisible();
}

function countDarkPixels(canvas) {
  const {width, height} = canvas;
  const {data} = canvas.getContext('2d').getImageData(0, 0, width, height);
  return data.filter((value, index) => index % 4 === 0 && value < 100).length;
}

test('follows Daf Yomi, plays its audio beside the PDF, and resumes after a reload', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.getByTestId('today.suggestion.daf_yomi').click();
  await expect(page.getByTestId('today.card.title')).toHaveText('תמורה כ״א');

  const audioResponse = page.waitForResponse(
    (response) => response.request().resourceType() === 'media',
  );
  await page.getByTestId('today.card.play').click();
  expect((await audioResponse).url()).toContain('/api/media/');
  await waitUntilPosition(app, 1);

  await app.openPage('Lesson', {unitKey: UNIT_KEY});
  await expect(page.getByTestId('lesson.pageCount')).toHaveText(/^1 מתוך/);
  const firstPage = page.getByRole('document').locator('canvas').first();
  expect(await firstPage.evaluate(countDarkPixels)).toBeGreaterThan(10_000);

  await page.getByTestId('lesson.skipForward').click();
  await waitUntilPosition(app, 17);
  await page.getByTestId('lesson.play').click();
  const pausedSeconds = Math.floor((await getPlayback(app)).positionSeconds);
  await page.getByTestId('lesson.mark').click();
  await app.run(({core}) => core.records.flush());

  await app.restart();
  await expect(page.getByTestId('miniPlayer')).toContainText('תמורה כ״א');
  expect((await getPlayback(app)).positionSeconds).toBe(pausedSeconds);
  await page.getByTestId('miniPlayer.play').click();
  await waitUntilPosition(app, pausedSeconds);
  await page.getByTestId('miniPlayer.open').click();
  await expect(page.getByTestId('lesson.mark')).toHaveAccessibleName('נלמד');
});

test('P7: a tap 25% from the left edge of the seek bar selects a quarter of the lesson', async ({
  app,
  page,
}) => {
  await openLesson(app);
  await page.getByTestId('lesson.play').click();
  await waitUntilPosition(app, 0);
  await page.getByTestId('lesson.play').click();
  const seekBar = page.getByTestId('lesson.seekBar');
  const {width, height} = await seekBar.boundingBox();

  await seekBar.click({position: {x: width / 4, y: height / 2}});

  const {positionSeconds, lesson} = await getPlayback(app);
  expect(positionSeconds / lesson.audio_seconds).toBeCloseTo(0.25, 1);
});

test('P6: the PDF keeps its page and zoom after Lesson is closed', async ({
  app,
  page,
}) => {
  await openLesson(app);
  const reader = page.getByTestId('lesson.document').getByRole('document');
  await reader.dblclick();
  await reader.locator('canvas').nth(1).scrollIntoViewIfNeeded();
  await expect(page.getByTestId('lesson.pageCount')).toHaveText(/^2 מתוך/);

  await page.getByTestId('lesson.minimize').click();
  await expect(reader).toHaveCount(0);
  await app.openPage('Lesson', {unitKey: UNIT_KEY});

  await expect(reader.locator('canvas').nth(1)).toBeInViewport();
  await expect(reader).toHaveAttribute('data-scale', '2.5');
  await expect(page.getByTestId('lesson.pageCount')).toHaveText(/^2 מתוך/);
});
