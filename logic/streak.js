import {addDays, getDayDifference, isShabbatOrYomTov} from './calendar';

/** Whether every date strictly between the two dates is Shabbat or Yom Tov. */
function isGapNeutral(earlierDate, laterDate, region) {
  const dayCount = getDayDifference(earlierDate, laterDate);
  for (let offset = 1; offset < dayCount; offset += 1) {
    if (!isShabbatOrYomTov(addDays(earlierDate, offset), region)) {
      return false;
    }
  }
  return true;
}

/**
 * Counts consecutive study dates. Shabbat, Yom Tov and `today` add to a streak
 * when studied and are neutral otherwise. A date after `today`, which westward
 * travel can produce, counts once `today` reaches it.
 *
 * @param {Iterable<string>} studyDates In any order; duplicates count once.
 * @param {string} today
 * @param {'israel' | 'diaspora'} region
 */
export function computeStreaks(studyDates, today, region) {
  const dates = [...new Set(studyDates)].filter((date) => date <= today).sort();
  let runDayCount = 0;
  let longestDayCount = 0;
  let previousDate = null;
  for (const date of dates) {
    const isContinued =
      previousDate !== null && isGapNeutral(previousDate, date, region);
    runDayCount = isContinued ? runDayCount + 1 : 1;
    longestDayCount = Math.max(longestDayCount, runDayCount);
    previousDate = date;
  }
  const isRunCurrent =
    previousDate !== null && isGapNeutral(previousDate, today, region);
  return {currentDayCount: isRunCurrent ? runDayCount : 0, longestDayCount};
}
