import {
  selectBookProgress,
  selectHeatmapWeeks,
  selectLessonCount,
  selectStreaks,
} from '../../data/achievements/selectors';
import {evaluateAchievements} from '../../logic/achievements';
import {computePercentage} from '../../logic/bookProgress';
import {createHeatmapWeeks} from '../../logic/heatmap';
import {createTestCore} from '../support/createTestCore';
import {saveCompletions} from './saveCompletions';

const getBookProgress = (core, bookKey) =>
  selectBookProgress(core.store.getState()).find(
    ({book}) => book.key === bookKey,
  );

describe('percentages', () => {
  test.each([
    [5, 525, 0],
    [29, 100, 29],
    [2710, 2711, 99],
    [0, 0, 0],
  ])('%i of %i rounds down to %i', (completedCount, unitCount, expected) => {
    expect(computePercentage(completedCount, unitCount)).toBe(expected);
  });

  test('a review counts as a lesson but not as another unit', async () => {
    const core = await createTestCore();

    core.completions.mark('bavli/berakhot/2');
    core.completions.mark('bavli/berakhot/2');

    expect(getBookProgress(core, 'bavli').completedCount).toBe(1);
    expect(selectLessonCount(core.store.getState())).toBe(2);
  });

  test('unlisted units count on neither side of the fraction', async () => {
    const core = await createTestCore();

    core.completions.mark('yerushalmi/berakhot/1');
    core.completions.mark('yerushalmi/sanhedrin/1');

    const {book, completedCount, unitCount} = getBookProgress(
      core,
      'yerushalmi',
    );
    expect([completedCount, unitCount]).toEqual([1, book.listed_unit_count]);
  });
});

test('a bulk mark changes the percentage and no dated figure', async () => {
  const core = await createTestCore();
  saveCompletions(core, ['2027-01-08']);
  const getDatedFigures = () =>
    [selectHeatmapWeeks, selectStreaks, selectLessonCount].map((select) =>
      select(core.store.getState()),
    );
  const expected = getDatedFigures();

  core.completions.markBulk(['bavli/berakhot/2', 'bavli/berakhot/3']);

  expect(getBookProgress(core, 'bavli').completedCount).toBe(3);
  expect(getDatedFigures()).toEqual(expected);
});

describe('the heatmap', () => {
  const listDays = (completionsByDate, region) =>
    createHeatmapWeeks(completionsByDate, '2027-01-12', region).flat();

  test('runs from a Sunday 12 months ago through today', () => {
    const days = listDays(new Map(), 'israel');

    expect([days[0].date, days.at(-1).date, days.length]).toEqual([
      '2026-01-11',
      '2027-01-12',
      367,
    ]);
  });

  test('caps the level at three lessons', () => {
    const days = listDays(
      new Map([
        ['2027-01-11', [{}, {}]],
        ['2027-01-12', Array(5).fill({})],
      ]),
      'israel',
    );

    expect(days.slice(-3).map((day) => day.level)).toEqual([0, 2, 3]);
  });

  test("distinguishes Saturdays and the region's festivals", () => {
    const listHolyDates = (region) =>
      listDays(new Map(), region)
        .filter(
          (day) =>
            day.isHolyDay &&
            day.date >= '2026-04-01' &&
            day.date <= '2026-04-05',
        )
        .map((day) => day.date);

    expect(listHolyDates('israel')).toEqual(['2026-04-02', '2026-04-04']);
    expect(listHolyDates('diaspora')).toEqual([
      '2026-04-02',
      '2026-04-03',
      '2026-04-04',
    ]);
  });
});

describe('achievements', () => {
  const totals = {
    currentDayCount: 2,
    longestDayCount: 8,
    lessonCount: 10,
    completedBookCount: 0,
  };

  test.each([
    ['streak_n', 7, {isEarned: true, value: 7}],
    ['streak_n', 30, {isEarned: false, value: 2}],
    ['total_n', 10, {isEarned: true, value: 10}],
    ['total_n', 11, {isEarned: false, value: 10}],
    ['book_done', 1, {isEarned: false, value: 0}],
  ])('%s at %i is %j', (rule, threshold, expected) => {
    expect(evaluateAchievements([{rule, threshold}], totals)).toMatchObject([
      expected,
    ]);
  });

  test('a rule from a newer server is omitted', () => {
    expect(
      evaluateAchievements([{rule: 'unknown', threshold: 1}], totals),
    ).toEqual([]);
  });
});
