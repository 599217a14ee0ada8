const {expect, test} = require('./support/fixtures');

const TRACTATES = [
  'berakhot',
  'shabbat',
  'eruvin',
  'pesachim',
  'shekalim',
  'yoma',
  'sukkah',
  'beitzah',
  'rosh-hashanah',
  'taanit',
];

test('a search opens a page in one tap, offline after a restart', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.waitForFunction(
    () =>
      Object.keys(window.keviutPreview.core.store.getState().catalog.outlines)
        .length === 9,
  );
  await page.waitForLoadState('networkidle');
  await app.setOffline(true);
  await app.restart();
  await page.getByRole('tab', {name: 'ספרייה'}).click();

  await page.getByTestId('library.search').pressSequentially('ברכות יב');
  await page.getByTestId('library.result.bavli/berakhot/12').click();

  await expect(page.getByTestId('lesson.title')).toContainText('ברכות י״ב');
});

test('ten bulk-marked tractates change the percentage and not the heatmap', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.run(({core}) => core.completions.mark('bavli/temurah/21'));
  await page.getByTestId('celebration.close').click();
  await app.openPage('Progress');
  const heatmap = page.getByTestId('progress.heatmap');
  const readCells = () =>
    heatmap
      .locator('path')
      .evaluateAll((paths) => paths.map((path) => path.outerHTML));
  await expect(
    page.getByTestId('progress.heatmap.recent.heatmapLevel1'),
  ).toBeVisible();
  const expectedCells = await readCells();

  await page.getByTestId('progress.book.bavli').click();
  await page.getByTestId('book.branch.bavli/berakhot').click();
  for (const tractate of TRACTATES) {
    await page.getByTestId(`book.options.bavli/${tractate}`).click();
    await page.getByTestId('book.action.markAll').click();
    await expect(
      page.getByTestId(`book.branch.bavli/${tractate}`),
    ).toHaveAccessibleName(/הושלם/);
  }
  await expect(page.getByTestId('celebration')).toBeHidden();
  await app.run(({core}) => core.records.flush());
  await app.restart();
  await app.openPage('Progress');

  await expect(page.getByTestId('progress.book.bavli')).toContainText(
    '710 מתוך 2,711',
  );
  await expect(page.getByTestId('progress.book.bavli.percentage')).toHaveText(
    '26%',
  );
  await expect(page.getByTestId('progress.lessons.value')).toHaveText('1');
  expect(await readCells()).toEqual(expectedCells);
});

test('a tap on a heatmap cell shows what was learned that day', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.run(({core}) =>
    core.completions.mark('bavli/temurah/16', {studyDate: '2027-01-05'}),
  );
  await page.getByTestId('celebration.close').click();
  await app.openPage('Progress');
  const cell = page.getByTestId('progress.heatmap.recent.heatmapLevel1');
  await expect(cell).toBeVisible();
  const {x, y, width, height} = await cell.boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(
    page.getByTestId('progress.day.unit.bavli/temurah/16'),
  ).toBeVisible();
});

test('a book opens scrolled to a unit deep in a long tractate', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.run(async ({core}) => {
    const units = await core.catalog.getUnitsBySeqs('bavli', [
      ...Array(201).keys(),
    ]);
    core.completions.markBulk(units.map((unit) => unit.key));
  });

  await app.openPage('Book', {bookKey: 'bavli'});

  await expect(page.getByTestId('book.unit.bavli/shabbat/140')).toBeInViewport({
    ratio: 1,
  });
});

test('a unit can be marked for an earlier day from its menu', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openPage('Book', {bookKey: 'bavli'});
  const cell = page.getByTestId('book.unit.bavli/berakhot/3');

  await cell.click({delay: 700});
  await page.getByTestId('book.action.markDate').click();
  await page.getByRole('button', {name: /אתמול/}).click();

  await expect(cell).toHaveAccessibleName('דף ג (3), נלמד');
});
