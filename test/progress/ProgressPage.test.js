import {screen} from '@testing-library/react-native';

import {DISMISSAL_DELAY_MS} from '../../components/popups/runAfterDismissal';
import {createTestCore, createTestServices} from '../support/createTestCore';
import {pressButton, renderApp, runAndFlush} from '../support/renderApp';
import {saveCompletions} from './saveCompletions';

test("acceptance check 6: listening to 540 of 600 seconds fills today's heatmap cell", async () => {
  const core = await createTestCore();
  const {audioPlayer} = core.services;
  await renderApp(core, 'Progress');
  await runAndFlush(() => core.playback.runService());
  await runAndFlush(() => core.playback.playUnit('bavli/temurah/21'));

  await runAndFlush(() => audioPlayer.advancePlayback(539));
  expect(
    screen.queryByTestId('progress.heatmap.recent.heatmapLevel1'),
  ).toBeNull();
  await runAndFlush(() => audioPlayer.advancePlayback(1));
  expect(
    screen.getByTestId('progress.heatmap.recent.heatmapLevel1'),
  ).toBeOnTheScreen();

  await pressButton('progress.heatmap.recent');
  expect(screen.getByTestId('progress.day.2027-01-10')).toHaveAccessibleName(
    /שיעור אחד$/,
  );
  expect(
    screen.getByTestId('progress.day.unit.bavli/temurah/21'),
  ).toBeOnTheScreen();
});

test.each([
  ['Friday breaks', ['2027-01-07', '2027-01-10'], '1'],
  ['Saturday does not break', ['2027-01-07', '2027-01-08', '2027-01-10'], '3'],
])(
  'acceptance check 7: an unstudied %s the streak',
  async (_, dates, expected) => {
    const core = await createTestCore();
    saveCompletions(core, dates);

    await renderApp(core, 'Progress');

    expect(
      screen.getByTestId('progress.currentStreak.value'),
    ).toHaveTextContent(expected);
  },
);

test('acceptance check 8: a book with 3 of 10 lessons completed shows 30%', async () => {
  const services = createTestServices();
  const {books, branchesByBookKey} = services.server.catalog;
  const [root, firstPart] = branchesByBookKey.likutei_moharan;
  const leaves = firstPart.leaves.slice(0, 10);
  branchesByBookKey.likutei_moharan = [
    {...root, leaf_count: 10},
    {...firstPart, leaf_count: 10, leaves},
  ];
  Object.assign(
    books.find(({key}) => key === root.key),
    {unit_count: 10, listed_unit_count: 10},
  );
  const core = await createTestCore({services});
  leaves.slice(0, 3).forEach((leaf) => core.completions.mark(leaf.key));

  await renderApp(core, 'Progress');

  expect(
    screen.getByTestId('progress.book.likutei_moharan.percentage'),
  ).toHaveTextContent('30%');
});

test('a followed track shows its next siyum', async () => {
  const core = await createTestCore();
  core.tracks.followSchedule('daf_yomi');

  await renderApp(core, 'Progress');

  expect(
    screen.getByText('סיום תמורה בעוד 13 ימים · ט״ו בשבט'),
  ).toBeOnTheScreen();
});

test('an earlier day is reachable with buttons alone', async () => {
  const core = await createTestCore();
  saveCompletions(core, ['2027-01-05']);
  await renderApp(core, 'Progress');

  await pressButton('progress.heatmap.recent');
  await pressButton('progress.day.previousWeek');
  await pressButton('progress.day.2027-01-05');

  expect(
    screen.getByTestId('progress.day.unit.bavli/shabbat/2'),
  ).toHaveTextContent(/שבת ב׳/);
});

test('achievements show what is earned and the progress toward the rest', async () => {
  const core = await createTestCore();
  saveCompletions(core, ['2027-01-07', '2027-01-08', '2027-01-10']);

  await renderApp(core, 'Progress');

  expect(
    screen.getByTestId('progress.achievement.streak_3'),
  ).toHaveAccessibleName('חזקה, הושג');
  expect(
    screen.getByTestId('progress.achievement.streak_7'),
  ).toHaveAccessibleName('שבוע ברצף, 3 מתוך 7, טרם הושג');
});

test('an achievement is shared after its sheet is gone', async () => {
  const core = await createTestCore();
  saveCompletions(core, ['2027-01-07', '2027-01-08', '2027-01-10']);
  await renderApp(core, 'Progress');
  await pressButton('progress.achievement.streak_3');

  await pressButton('progress.achievementSheet.share');
  expect(screen.queryByTestId('progress.achievementSheet')).toBeNull();
  expect(core.services.share.sharedTexts).toHaveLength(0);

  await runAndFlush(() => jest.advanceTimersByTime(DISMISSAL_DELAY_MS));
  expect(core.services.share.sharedTexts).toHaveLength(1);
});
