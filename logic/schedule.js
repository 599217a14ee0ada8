// The schedule formula. The editors' console imports this module, so it depends only on the calendar.
import {
  DAYS_PER_WEEK,
  SATURDAY,
  addDays,
  getDayDifference,
  getWeekday,
} from './calendar';

function isSkippedShabbat(schedule, date) {
  return schedule.skips_shabbat && getWeekday(date) === SATURDAY;
}

function isStudyDate(schedule, date) {
  return (
    date >= schedule.start_date &&
    !isSkippedShabbat(schedule, date) &&
    !schedule.skip_dates?.includes(date)
  );
}

/** Counts the study dates from `start_date` up to, and excluding, `date`. */
function countElapsedStudyDays(schedule, date) {
  const dayCount = getDayDifference(schedule.start_date, date);
  const saturdayCount = schedule.skips_shabbat
    ? Math.floor((getWeekday(schedule.start_date) + dayCount) / DAYS_PER_WEEK)
    : 0;
  const elapsedSkipDates = new Set();
  for (const skipDate of schedule.skip_dates ?? []) {
    if (
      skipDate < date &&
      skipDate >= schedule.start_date &&
      !isSkippedShabbat(schedule, skipDate)
    ) {
      elapsedSkipDates.add(skipDate);
    }
  }
  return dayCount - saturdayCount - elapsedSkipDates.size;
}

/** Returns the seqs that `schedule` assigns to `date`; empty on a skipped date or before `start_date`. */
export function getScheduledSeqs(schedule, unitCount, date) {
  if (unitCount < 1 || !isStudyDate(schedule, date)) {
    return [];
  }
  const firstSeq =
    (countElapsedStudyDays(schedule, date) * schedule.units_per_day) %
    unitCount;
  const overrideSeqs = schedule.seq_overrides?.[firstSeq];
  if (overrideSeqs) {
    return [...overrideSeqs];
  }
  const seqs = [];
  for (
    let index = 0;
    index < Math.min(schedule.units_per_day, unitCount);
    index++
  ) {
    seqs.push((firstSeq + index) % unitCount);
  }
  return seqs;
}

/** Returns the first date after `date` on which `schedule` has a unit. */
export function getNextStudyDate(schedule, date) {
  let nextDate =
    date < schedule.start_date ? schedule.start_date : addDays(date, 1);
  while (!isStudyDate(schedule, nextDate)) {
    nextDate = addDays(nextDate, 1);
  }
  return nextDate;
}

/** Returns the number of study days that one pass through the book takes. */
export function getCycleDayCount(schedule, unitCount) {
  return Math.ceil(unitCount / schedule.units_per_day);
}
