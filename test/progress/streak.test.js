import fc from 'fast-check';

import {
  addDays,
  getDateAtOffset,
  getIsraelDate,
  isShabbatOrYomTov,
} from '../../logic/calendar';
import {computeStreaks} from '../../logic/streak';

const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const MS_PER_HOUR = 60 * 60 * 1000;
const PROPERTY_OPTIONS = {seed: 5787, numRuns: 150};

const getCurrentDayCount = (dates, today, region = 'israel') =>
  computeStreaks(dates, today, region).currentDayCount;

describe('computeStreaks', () => {
  test('is zero without study', () => {
    expect(computeStreaks([], SUNDAY, 'israel')).toEqual({
      currentDayCount: 0,
      longestDayCount: 0,
    });
  });

  test('a missed Friday breaks the streak', () => {
    expect(getCurrentDayCount([THURSDAY, SUNDAY], SUNDAY)).toBe(1);
  });

  test('a missed Saturday does not break it', () => {
    expect(getCurrentDayCount([THURSDAY, FRIDAY, SUNDAY], SUNDAY)).toBe(3);
  });

  test('a studied Saturday adds to it', () => {
    expect(getCurrentDayCount([FRIDAY, SATURDAY, SUNDAY], SUNDAY)).toBe(3);
  });

  test('today is neutral until it ends', () => {
    expect(getCurrentDayCount([THURSDAY, FRIDAY], SUNDAY)).toBe(2);
    expect(computeStreaks([THURSDAY, FRIDAY], MONDAY, 'israel')).toEqual({
      currentDayCount: 0,
      longestDayCount: 2,
    });
  });

  test('the second day of Pesach is neutral only in the diaspora', () => {
    const dates = ['2027-04-21', '2027-04-25'];
    expect(getCurrentDayCount(dates, '2027-04-25', 'diaspora')).toBe(2);
    expect(getCurrentDayCount(dates, '2027-04-25', 'israel')).toBe(1);
  });

  test('a date after today counts once today reaches it', () => {
    expect(getCurrentDayCount([SUNDAY, MONDAY], SUNDAY)).toBe(1);
    expect(getCurrentDayCount([SUNDAY, MONDAY], MONDAY)).toBe(2);
  });
});

describe('streak properties', () => {
  const regionArbitrary = fc.constantFrom('israel', 'diaspora');
  const startDateArbitrary = fc
    .integer({min: 0, max: 1000})
    .map((offset) => addDays('2026-01-01', offset));
  const historyArbitrary = fc
    .tuple(
      startDateArbitrary,
      fc.array(fc.integer({min: 0, max: 5}), {
        minLength: 1,
        maxLength: 60,
        size: 'max',
      }),
    )
    .map(([startDate, lessonCounts]) =>
      lessonCounts.map((lessonCount, index) => ({
        date: addDays(startDate, index),
        lessonCount,
      })),
    );
  const listStudyDates = (days) =>
    days.flatMap(({date, lessonCount}) => Array(lessonCount).fill(date));

  test('equals a day-by-day count, for duplicated dates in reverse order', () => {
    fc.assert(
      fc.property(historyArbitrary, regionArbitrary, (days, region) => {
        const today = days.at(-1).date;
        const expected = {currentDayCount: 0, longestDayCount: 0};
        for (const {date, lessonCount} of days) {
          if (lessonCount > 0) {
            expected.currentDayCount += 1;
          } else if (date !== today && !isShabbatOrYomTov(date, region)) {
            expected.currentDayCount = 0;
          }
          expected.longestDayCount = Math.max(
            expected.longestDayCount,
            expected.currentDayCount,
          );
        }
        const dates = listStudyDates(days).reverse();
        expect(computeStreaks(dates, today, region)).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('one more study date never shortens a streak', () => {
    fc.assert(
      fc.property(
        historyArbitrary,
        fc.nat(),
        regionArbitrary,
        (days, index, region) => {
          const today = days.at(-1).date;
          const dates = listStudyDates(days);
          const addedDate = days[index % days.length].date;
          const before = computeStreaks(dates, today, region);
          const after = computeStreaks([...dates, addedDate], today, region);
          expect(after.currentDayCount).toBeGreaterThanOrEqual(
            before.currentDayCount,
          );
          expect(after.longestDayCount).toBeGreaterThanOrEqual(
            before.longestDayCount,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('study at any time of each Israel day is unbroken across a DST change', () => {
    const israelTime = new Intl.DateTimeFormat('en-CA', {
      timeZone: 'Asia/Jerusalem',
    });
    const listDayHours = (date) =>
      Array.from(
        {length: 30},
        (_, hour) => Date.parse(date) + (hour - 3.5) * MS_PER_HOUR,
      ).filter((timestampMs) => israelTime.format(timestampMs) === date);

    fc.assert(
      fc.property(
        fc.constantFrom('2026-03-24', '2026-10-22', '2027-03-23', '2027-10-28'),
        fc.array(fc.oneof(fc.constantFrom(0, -1), fc.nat(22)), {
          minLength: 7,
          maxLength: 7,
        }),
        (startDate, hourIndexes) => {
          const dates = hourIndexes.map((hourIndex, index) =>
            getIsraelDate(
              listDayHours(addDays(startDate, index)).at(hourIndex),
            ),
          );
          expect(getCurrentDayCount(dates, addDays(startDate, 6))).toBe(7);
        },
      ),
      {...PROPERTY_OPTIONS, numRuns: 40},
    );
  });

  test('study every 12 hours is unbroken through flights of up to 12 time zones', () => {
    fc.assert(
      fc.property(
        startDateArbitrary,
        fc.array(fc.integer({min: -9, max: 3}), {minLength: 2, maxLength: 30}),
        regionArbitrary,
        (startDate, utcOffsetsHours, region) => {
          const dates = utcOffsetsHours.map((offsetHours, index) =>
            getDateAtOffset(
              Date.parse(startDate) + index * 12 * MS_PER_HOUR,
              offsetHours * 60,
            ),
          );
          expect(getCurrentDayCount(dates, dates.at(-1), region)).toBe(
            new Set(dates).size,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
