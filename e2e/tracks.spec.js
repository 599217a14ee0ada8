import {expect, test} from './support/fixtures';
import {advanceDays, followSchedule} from './support/tracks';

test('a learner who is five days behind catches up', async ({app, page}) => {
  await app.launch();
  await page.getByTestId('today.suggestion.daf_yomi').click();
  await expect(page.getByTestId('today.card.title')).toHaveText('תמורה כ״א');

  await advanceDays(app, 5);
  const backlogTitles = page.getByTestId('today.backlog.row.title');
  await expect(page.getByTestId('today.card.title')).toHaveText('תמורה כ״ו');
  await expect(backlogTitles).toHaveText(
    ['כ״א', 'כ״ב', 'כ״ג', 'כ״ד', 'כ״ה'].map((number) => `תמורה ${number}`),
  );

  await page.getByTestId('today.backlog.playOldest').click();
  await expect(page.getByTestId('today.backlog.row').first()).toContainText(
    'מושמע עכשיו',
  );
  await expect
    .poll(() =>
      app.run(({core}) => core.store.getState().playback.positionSeconds),
    )
    .toBeGreaterThan(0);

  for (let remainingCount = 4; remainingCount >= 0; remainingCount--) {
    await page.getByTestId('today.backlog.row.mark').first().click();
    await expect(backlogTitles).toHaveCount(remainingCount);
  }
  await page.getByTestId('today.card.mark').click();
  await expect(page.getByTestId('today.completed')).toBeVisible();
});

test('a learner studies the Mishnah from chapter 1 at their own pace', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.getByTestId('today.empty.library').click();
  await page.getByTestId('library.book.mishnah').click();
  await page.getByTestId('book.follow').click();
  await expect(page.getByTestId('follow.selfPaced.startUnit')).toContainText(
    'ברכות פרק א׳',
  );
  await page.getByTestId('follow.selfPaced.save').click();
  await app.openPage('Today');
  const title = page.getByTestId('today.card.title');
  await expect(title).toHaveText('ברכות פרק א׳');

  await page.getByTestId('today.card.mark').click();
  await app.run(({core}) => core.records.flush());
  await app.restart();
  await expect(page.getByTestId('today.completed')).toBeVisible();
  await expect(page.getByTestId('today.next.title')).toHaveText('ברכות פרק ב׳');

  await advanceDays(app, 4);
  await expect(title).toHaveText('ברכות פרק ב׳');
  await expect(page.getByTestId('today.backlog')).toBeHidden();
});

test('a self-paced track starts from a chosen unit at a chosen pace', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openPage('Book', {bookKey: 'bavli'});
  await page.getByTestId('book.follow').click();
  await page.getByTestId('follow.selfPaced.startUnit').click();
  await page.getByTestId('follow.picker.bavli/megillah').click();
  await page.getByTestId('follow.picker.bavli/megillah/10').click();
  await page.getByTestId('follow.selfPaced.pace.2').click();
  await page.getByTestId('follow.selfPaced.save').click();

  await app.openPage('Today');

  await expect(page.getByTestId('today.card.title')).toHaveText('מגילה י׳');
  await expect(page.getByTestId('today.row.title')).toHaveText('מגילה י״א');
});

test('Today and its backlog render after a restart offline', async ({
  app,
  page,
}) => {
  await app.launch();
  await followSchedule(app, 'daf_yomi', {started_at: '2027-01-08'});
  await expect(page.getByTestId('today.track.schedule:daf_yomi')).toContainText(
    'דק',
  );
  await app.setOffline(true);

  await app.restart();

  await expect(page.getByTestId('today.card.title')).toHaveText('תמורה כ״א');
  await expect(page.getByTestId('today.backlog.row.title')).toHaveText([
    'תמורה י״ט',
    'תמורה כ׳',
  ]);
});
