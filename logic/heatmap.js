import {
  DAYS_PER_WEEK,
  addDays,
  getWeekday,
  isShabbatOrYomTov,
} from './calendar';

// The current week and the 52 before it cover 12 months on every weekday.
export const HEATMAP_WEEK_COUNT = 53;
const MAX_HEATMAP_LEVEL = 3;

/** Returns the Sunday on or before `date`. */
function getWeekStart(date) {
  return addDays(date, -getWeekday(date));
}

/**
 * Returns the heatmap's weeks, oldest first. Each is an array of days from
 * Sunday; the last one ends at `today`.
 *
 * @param {Map<string, object[]>} completionsByDate
 * @returns {{date: string, lessonCount: number, level: number, isHolyDay: boolean}[][]}
 */
export function createHeatmapWeeks(completionsByDate, today, region) {
  const firstDate = addDays(
    getWeekStart(today),
    -(HEATMAP_WEEK_COUNT - 1) * DAYS_PER_WEEK,
  );
  return Array.from({length: HEATMAP_WEEK_COUNT}, (_, weekIndex) => {
    const isCurrentWeek = weekIndex === HEATMAP_WEEK_COUNT - 1;
    const dayCount = isCurrentWeek ? getWeekday(today) + 1 : DAYS_PER_WEEK;
    return Array.from({length: dayCount}, (__, weekday) => {
      const date = addDays(firstDate, weekIndex * DAYS_PER_WEEK + weekday);
      const lessonCount = completionsByDate.get(date)?.length ?? 0;
      return {
        date,
        lessonCount,
        level: Math.min(lessonCount, MAX_HEATMAP_LEVEL),
        isHolyDay: isShabbatOrYomTov(date, region),
      };
    });
  });
}
