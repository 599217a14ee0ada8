import fc from 'fast-check';

import {createBookTree} from '../../logic/bookTree';
import {
  SATURDAY,
  addDays,
  getIsraelDate,
  getWeekday,
} from '../../logic/calendar';
import {getNextStudyDate, getScheduledSeqs} from '../../logic/schedule';
import schedules from '../../server/keviut/catalog/data/schedules.json';
import {createBookBranches} from '../support/catalogStructure';
import {readFixtureRows} from '../support/readFixtureRows';

const FIRST_DATE = '2027-01-01';
const BAVLI_UNIT_COUNT = 2711;
const dafYomi = schedules.find(({key}) => key === 'daf_yomi');

const dateArbitrary = fc
  .integer({min: 0, max: 400})
  .map((dayCount) => addDays(FIRST_DATE, dayCount));
const scheduleArbitrary = fc.record({
  start_date: dateArbitrary,
  units_per_day: fc.integer({min: 1, max: 4}),
  skips_shabbat: fc.boolean(),
  skip_dates: fc.array(dateArbitrary, {maxLength: 30}),
  seq_overrides: fc.constant({}),
});

describe('worldwide calendars', () => {
  const referenceRows = readFixtureRows('calendar-2027.csv');

  test.each([...new Set(referenceRows.map((row) => row.schedule))])(
    '%s matches the reference on every day of 2027',
    (scheduleKey) => {
      const schedule = schedules.find(({key}) => key === scheduleKey);
      const branches = createBookBranches(schedule.book_key);
      const tree = createBookTree(
        branches,
        Object.fromEntries(branches.map(({key, leaves}) => [key, leaves])),
      );
      const expectedRows = referenceRows.filter(
        (row) => row.schedule === scheduleKey,
      );

      const actualRows = expectedRows.map(({date}) => {
        const seqs = getScheduledSeqs(schedule, tree.unitCount, date);
        const labels = seqs.map(
          (seq) => `${tree.getBranch(seq).label_he} ${tree.getUnit(seq).label}`,
        );
        return {
          date,
          schedule: scheduleKey,
          expected_seqs: seqs.join(' '),
          expected_label_he: labels.join(' | '),
        };
      });

      expect(actualRows).toHaveLength(365);
      expect(actualRows).toEqual(expectedRows);
    },
  );

  test('the next Daf Yomi cycle starts on 2027-06-08', () => {
    expect(getScheduledSeqs(dafYomi, BAVLI_UNIT_COUNT, '2027-06-07')).toEqual([
      2710,
    ]);
    expect(getScheduledSeqs(dafYomi, BAVLI_UNIT_COUNT, '2027-06-08')).toEqual([
      0,
    ]);
  });
});

describe('properties', () => {
  test('a schedule assigns consecutive units on its study dates, across cycles, and none on other dates', () => {
    fc.assert(
      fc.property(
        scheduleArbitrary,
        fc.integer({min: 4, max: 60}),
        (schedule, unitCount) => {
          const dates = Array.from({length: 120}, (_, index) =>
            addDays(schedule.start_date, index - 5),
          );
          let index = 0;
          const expectedSeqs = dates.map((date) => {
            const isSkipped =
              date < schedule.start_date ||
              schedule.skip_dates.includes(date) ||
              (schedule.skips_shabbat && getWeekday(date) === SATURDAY);
            return isSkipped
              ? []
              : Array.from(
                  {length: schedule.units_per_day},
                  () => index++ % unitCount,
                );
          });

          expect(
            dates.map((date) => getScheduledSeqs(schedule, unitCount, date)),
          ).toEqual(expectedSeqs);
        },
      ),
    );
  });

  test('getNextStudyDate returns the first later date that has a unit', () => {
    fc.assert(
      fc.property(scheduleArbitrary, dateArbitrary, (schedule, date) => {
        let expectedDate = addDays(date, 1);
        while (getScheduledSeqs(schedule, 10, expectedDate).length === 0) {
          expectedDate = addDays(expectedDate, 1);
        }

        expect(getNextStudyDate(schedule, date)).toBe(expectedDate);
      }),
    );
  });

  test('hour by hour across a DST change, the unit advances by one at each midnight in Israel and at no other time', () => {
    const hourFormat = new Intl.DateTimeFormat('en-GB', {
      timeZone: 'Asia/Jerusalem',
      hour: 'numeric',
      hourCycle: 'h23',
    });
    const getSeq = (timestampMs) =>
      getScheduledSeqs(
        dafYomi,
        BAVLI_UNIT_COUNT,
        getIsraelDate(timestampMs),
      )[0];

    fc.assert(
      fc.property(
        fc.integer({min: 2021, max: 2036}),
        fc.constantFrom(2, 9),
        (year, monthIndex) => {
          const hours = Array.from({length: 11 * 24}, (_, hour) =>
            Date.UTC(year, monthIndex, 22, hour),
          );

          const steps = hours.map(
            (timestampMs) =>
              (getSeq(timestampMs) -
                getSeq(timestampMs - 1) +
                BAVLI_UNIT_COUNT) %
              BAVLI_UNIT_COUNT,
          );

          expect(steps).toEqual(
            hours.map((timestampMs) =>
              Number(hourFormat.format(timestampMs)) === 0 ? 1 : 0,
            ),
          );
        },
      ),
      {numRuns: 20},
    );
  });
});
