// Dates are `YYYY-MM-DD` and times are `HH:mm`, both on the device's clock.
import {addDays, getDateAtOffset, isShabbatOrYomTov} from './calendar';

export const DEFAULT_REMINDER_TIME = '07:30';
const REMINDER_DAY_COUNT = 21;
const LAST_TIME_BEFORE_HOLY_DAY = '14:00';
const MS_PER_MINUTE = 60 * 1000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/**
 * Returns the instant at which `clock` shows `time` on `date`. A time that DST
 * repeats resolves to its first instant, and one that DST skips to an hour later.
 */
export function getLocalTimestamp(date, time, clock) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const getOffsetMs = (ms) => clock.getUtcOffsetMinutes(ms) * MS_PER_MINUTE;
  const candidates = [-MS_PER_DAY, MS_PER_DAY].map(
    (shiftMs) => wallClockMs - getOffsetMs(wallClockMs + shiftMs),
  );
  return (
    candidates.find((ms) => ms + getOffsetMs(ms) === wallClockMs) ??
    candidates[0]
  );
}

export function isHolyDayTime(date, time, region) {
  return (
    isShabbatOrYomTov(date, region) ||
    (time > LAST_TIME_BEFORE_HOLY_DAY &&
      isShabbatOrYomTov(addDays(date, 1), region))
  );
}

/**
 * Returns `{id, timestampMs, content}` for the next 21 days, without the dates
 * whose content is null. Today's reminder is included even when it is past, so
 * that a notifier can leave a delayed alarm pending.
 */
export async function planReminders(time, clock, getReminderContent) {
  const nowMs = clock.now();
  const today = getDateAtOffset(nowMs, clock.getUtcOffsetMinutes(nowMs));
  const pastDayCount = getLocalTimestamp(today, time, clock) <= nowMs ? 1 : 0;
  const dates = Array.from(
    {length: pastDayCount + REMINDER_DAY_COUNT},
    (_, index) => addDays(today, index),
  );

  const reminders = await Promise.all(
    dates.map(async (date) => ({
      id: `reminder-${date}-${time}`,
      timestampMs: getLocalTimestamp(date, time, clock),
      content: await getReminderContent(date),
    })),
  );
  return reminders.filter((reminder) => reminder.content !== null);
}
