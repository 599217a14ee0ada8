/**
 * Adds `value` (progress toward the threshold) and `isEarned` to each
 * definition. A rule that this version does not know is omitted.
 *
 * @param {{code: string, rule: string, threshold: number}[]} definitions
 * @param {{currentDayCount: number, longestDayCount: number, lessonCount: number, completedBookCount: number}} totals
 */
export function evaluateAchievements(definitions, totals) {
  // A streak is earned for good, but progress toward one restarts with the streak.
  const measuresByRule = new Map([
    [
      'streak_n',
      {best: totals.longestDayCount, current: totals.currentDayCount},
    ],
    ['total_n', {best: totals.lessonCount, current: totals.lessonCount}],
    [
      'book_done',
      {best: totals.completedBookCount, current: totals.completedBookCount},
    ],
  ]);
  return [...measuresByRule].flatMap(([rule, {best, current}]) =>
    definitions
      .filter((definition) => definition.rule === rule)
      .sort((first, second) => first.threshold - second.threshold)
      .map((definition) => {
        const isEarned = best >= definition.threshold;
        return {
          ...definition,
          isEarned,
          value: isEarned ? definition.threshold : current,
        };
      }),
  );
}
