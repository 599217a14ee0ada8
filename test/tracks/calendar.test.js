import fc from 'fast-check';

import {
  addDays,
  getDayDifference,
  getIsraelDate,
  getWeekday,
  isShabbatOrYomTov,
  isYomTov,
  listDates,
} from '../../logic/calendar';
import {
  formatHebrewDate,
  formatRelativeDate,
  formatWeekdayAndCivilDate,
} from '../../logic/dateFormat';
import {readFixtureRows} from '../support/readFixtureRows';

const israelDateFormat = new Intl.DateTimeFormat('en-CA', {
  timeZone: 'Asia/Jerusalem',
});

describe('getIsraelDate', () => {
  test('equals the time zone database at any instant', () => {
    fc.assert(
      fc.property(
        fc.integer({min: Date.UTC(2014, 0), max: Date.UTC(2037, 0)}),
        (timestampMs) => {
          expect(getIsraelDate(timestampMs)).toBe(
            israelDateFormat.format(timestampMs),
          );
        },
      ),
    );
  });

  test('equals the time zone database around both possible midnights of every day', () => {
    const timestamps = listDates('2026-01-01', '2030-01-01').flatMap((date) =>
      ['20:59:59', '21:00:00', '21:59:59', '22:00:00'].map((time) =>
        Date.parse(`${date}T${time}Z`),
      ),
    );

    expect(timestamps.map(getIsraelDate)).toEqual(
      timestamps.map(israelDateFormat.format),
    );
  });
});

describe('holy days', () => {
  test.each(['israel', 'diaspora'])(
    'Yom Tov in %s matches the reference for 2026 to 2028',
    (region) => {
      const expectedDates = readFixtureRows('yom-tov-2026-2028.csv')
        .filter((row) => row[region] === 'true')
        .map((row) => row.date);

      expect(
        listDates('2026-01-01', '2029-01-01').filter((date) =>
          isYomTov(date, region),
        ),
      ).toEqual(expectedDates);
    },
  );

  test.each([
    ['2027-01-09', 'israel', true],
    ['2027-01-08', 'israel', false],
    ['2027-04-22', 'israel', true],
    ['2027-04-23', 'israel', false],
    ['2027-04-23', 'diaspora', true],
  ])('isShabbatOrYomTov(%s, %s) is %s', (date, region, expected) => {
    expect(isShabbatOrYomTov(date, region)).toBe(expected);
  });
});

test('addDays, getDayDifference and getWeekday agree', () => {
  fc.assert(
    fc.property(fc.integer({min: -30000, max: 30000}), (dayCount) => {
      const date = addDays('2027-01-10', dayCount);

      expect(getDayDifference('2027-01-10', date)).toBe(dayCount);
      expect(getWeekday(date)).toBe(new Date(date).getUTCDay());
    }),
  );
});

describe('date text', () => {
  test.each([
    ['2027-01-10', 'ב׳ בשבט תשפ״ז'],
    ['2027-01-23', 'ט״ו בשבט תשפ״ז'],
    ['2027-03-23', 'י״ד באדר ב׳ תשפ״ז'],
    ['2027-10-02', 'א׳ בתשרי תשפ״ח'],
  ])('%s is %s', (date, expected) => {
    expect(formatHebrewDate(date, {hasYear: true})).toBe(expected);
  });

  test('the civil line names the weekday', () => {
    expect(formatWeekdayAndCivilDate('2027-01-10')).toBe(
      'יום ראשון · 10 בינואר',
    );
  });

  test.each([
    ['2027-01-10', 'היום'],
    ['2027-01-09', 'אתמול'],
    ['2027-01-11', 'מחר'],
    ['2027-01-08', 'יום שישי'],
    ['2027-01-03', '3 בינואר'],
    ['2026-12-30', '30 בדצמבר 2026'],
  ])('%s, relative to 2027-01-10, is %s', (date, expected) => {
    expect(formatRelativeDate(date, '2027-01-10')).toBe(expected);
  });
});
