// Hebrew text for `YYYY-MM-DD` dates.
import {convertNumberToHebrew, toJewishDate} from 'jewish-date';

import {DAYS_PER_WEEK, getDayDifference, getWeekday} from './calendar';
import {getTranslation} from './localization/localization';

const RELATIVE_DAY_KEYS = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

function parseDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return {year, month, day};
}

/** Returns the Hebrew date of the daytime of `date`; `monthName` is display text, such as "שבט". */
export function getHebrewDate(date) {
  const {year, month, day} = parseDate(date);
  // jewish-date reads local date fields; noon exists on every DST transition day.
  const hebrewDate = toJewishDate(new Date(year, month - 1, day, 12));
  return {
    year: hebrewDate.year,
    day: hebrewDate.day,
    monthName: getTranslation(`dates.hebrewMonths.${hebrewDate.monthName}`),
  };
}

/** "ב׳ בשבט", or "ב׳ בשבט תשפ״ז" with `hasYear`. */
export function formatHebrewDate(date, {hasYear = false} = {}) {
  const {year, monthName, day} = getHebrewDate(date);
  return getTranslation(hasYear ? 'dates.dayMonthYear' : 'dates.dayMonth', {
    day: convertNumberToHebrew(day),
    month: monthName,
    year: convertNumberToHebrew(year % 1000),
  });
}

/** "10 בינואר", or "10 בינואר 2027" with `hasYear`. */
export function formatCivilDate(date, {hasYear = false} = {}) {
  const {year, month, day} = parseDate(date);
  return getTranslation(hasYear ? 'dates.dayMonthYear' : 'dates.dayMonth', {
    day,
    month: getTranslation(`dates.civilMonths.${month}`),
    year,
  });
}

/** "יום ראשון" for 0 through "שבת" for 6. */
export function getWeekdayName(weekday) {
  return getTranslation(`dates.weekdays.${weekday}`);
}

/** "יום א׳" for 0 through "שבת" for 6. */
export function getShortWeekdayName(weekday) {
  return getTranslation(`dates.shortWeekdays.${weekday}`);
}

/** "יום ראשון · 10 בינואר". */
export function formatWeekdayAndCivilDate(date) {
  return `${getWeekdayName(getWeekday(date))} · ${formatCivilDate(date)}`;
}

/** "אתמול", "היום" or "מחר"; the weekday when less than a week from `today`; otherwise the civil date. */
export function formatRelativeDate(date, today) {
  const dayDifference = getDayDifference(today, date);
  if (dayDifference in RELATIVE_DAY_KEYS) {
    return getTranslation(`dates.${RELATIVE_DAY_KEYS[dayDifference]}`);
  }
  if (Math.abs(dayDifference) < DAYS_PER_WEEK) {
    return getWeekdayName(getWeekday(date));
  }
  return formatCivilDate(date, {
    hasYear: parseDate(date).year !== parseDate(today).year,
  });
}

/** "יום אחד", "יומיים", "12 ימים". */
export function formatDayCount(dayCount) {
  return getTranslation('common.days', {count: dayCount});
}
