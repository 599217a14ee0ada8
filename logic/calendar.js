// Calendar arithmetic on `YYYY-MM-DD` dates. Nothing here depends on the device's time zone or on Intl.
import {JewishMonth, toGregorianDate} from 'jewish-date';

export const SATURDAY = 6;
export const DAYS_PER_WEEK = 7;

const MS_PER_MINUTE = 60 * 1000;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const MS_PER_DAY = 24 * MS_PER_HOUR;
const EPOCH_WEEKDAY = 4;
const ISRAEL_TIME_ZONES = [
  'Asia/Jerusalem',
  'Asia/Tel_Aviv',
  'Israel',
  'Asia/Hebron',
  'Asia/Gaza',
];
const HEBREW_YEAR_OFFSET_IN_NISAN = 3760;

// The months from Nisan to Tishri have fixed lengths, so every Yom Tov is a fixed number of days after 15 Nisan:
// Pesach I and VII, Shavuot, both days of Rosh Hashana, Yom Kippur, Sukkot and Shemini Atzeret.
const YOM_TOV_OFFSETS = [0, 6, 50, 163, 164, 172, 177, 184];
const SECOND_FESTIVAL_DAY_OFFSETS = [1, 7, 51, 178, 185];

const pesachDayNumberByYear = new Map();

/** Returns the number of days from 1970-01-01 to `date`. */
function toDayNumber(date) {
  return Date.parse(date) / MS_PER_DAY;
}

/** The inverse of `toDayNumber`. */
function fromDayNumber(dayNumber) {
  return getDateAtOffset(dayNumber * MS_PER_DAY, 0);
}

export function addDays(date, dayCount) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns the number of calendar days from `fromDate` to `toDate`; negative when `toDate` is earlier. */
export function getDayDifference(fromDate, toDate) {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

/** Returns the dates from `firstDate` up to, and excluding, `endDate`. */
export function listDates(firstDate, endDate) {
  const firstDayNumber = toDayNumber(firstDate);
  return Array.from(
    {length: toDayNumber(endDate) - firstDayNumber},
    (_, index) => fromDayNumber(firstDayNumber + index),
  );
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  const remainder = (toDayNumber(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns the date at `timestampMs` on a clock that is `offsetMinutes` ahead of UTC. */
export function getDateAtOffset(timestampMs, offsetMinutes) {
  return new Date(timestampMs + offsetMinutes * MS_PER_MINUTE)
    .toISOString()
    .slice(0, 10);
}

/** Returns midnight UTC of the last Sunday of a 31-day month. */
function getLastSundayMs(year, monthIndex) {
  const lastDayMs = Date.UTC(year, monthIndex, 31);
  return lastDayMs - new Date(lastDayMs).getUTCDay() * MS_PER_DAY;
}

/**
 * Applies the rule in force since 2013: UTC+3 from 02:00 on the Friday before the last Sunday of March
 * (00:00 UTC) until 02:00 on the last Sunday of October (23:00 UTC on Saturday), and UTC+2 otherwise.
 */
function getIsraelUtcOffsetMinutes(timestampMs) {
  const year = new Date(timestampMs).getUTCFullYear();
  const dstStartMs = getLastSundayMs(year, 2) - 2 * MS_PER_DAY;
  const dstEndMs = getLastSundayMs(year, 9) - MS_PER_HOUR;
  return timestampMs >= dstStartMs && timestampMs < dstEndMs ? 180 : 120;
}

/** Compares names, because Athens and Johannesburg can have Israel's UTC offset. */
export function isIsraelTimeZone(timeZone) {
  return ISRAEL_TIME_ZONES.includes(timeZone);
}

export function getIsraelDate(timestampMs) {
  return getDateAtOffset(timestampMs, getIsraelUtcOffsetMinutes(timestampMs));
}

function getPesachDayNumber(year) {
  if (!pesachDayNumberByYear.has(year)) {
    const pesach = toGregorianDate({
      year: year + HEBREW_YEAR_OFFSET_IN_NISAN,
      monthName: JewishMonth.Nisan,
      day: 15,
    });
    pesachDayNumberByYear.set(
      year,
      Date.UTC(year, pesach.getMonth(), pesach.getDate()) / MS_PER_DAY,
    );
  }
  return pesachDayNumberByYear.get(year);
}

/** @param {'israel'|'diaspora'} region The diaspora adds the second festival days. */
export function isYomTov(date, region) {
  const offset =
    toDayNumber(date) - getPesachDayNumber(Number(date.slice(0, 4)));
  return (
    YOM_TOV_OFFSETS.includes(offset) ||
    (region === 'diaspora' && SECOND_FESTIVAL_DAY_OFFSETS.includes(offset))
  );
}

export function isShabbatOrYomTov(date, region) {
  return getWeekday(date) === SATURDAY || isYomTov(date, region);
}
