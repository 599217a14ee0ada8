import fc from 'fast-check';

import {addDays} from '../../logic/calendar';
import {getScheduledSeqs} from '../../logic/schedule';
import {getEarliestStudyDate} from '../../logic/scheduledTrack';
import {createTestCore, restartTestCore} from '../support/createTestCore';
import {
  createCoreThreeDaysBehind,
  createScheduledCore,
  getBacklogKeys,
  getToday,
  getTodayKeys,
  setDate,
  setTime,
} from './trackTestHelpers';

const FOLLOW_ID = 'schedule:daf_yomi';
const getTemurahKeys = (...pages) =>
  pages.map((page) => `bavli/temurah/${page}`);

describe('the date', () => {
  test('the unit changes at midnight while the app is open', async () => {
    const core = await createTestCore({now: '2027-01-10T23:59:00+02:00'});
    core.tracks.followSchedule('daf_yomi');
    expect(getTodayKeys(core)).toEqual(getTemurahKeys(21));

    await jest.advanceTimersByTimeAsync(60_000);

    expect(getTodayKeys(core)).toEqual(getTemurahKeys(22));
  });

  test('after any travel, the region Israel follows the date in Israel and the diaspora follows the device', async () => {
    const core = await createScheduledCore();
    const schedule = core.store
      .getState()
      .catalog.schedules.find(({key}) => key === 'daf_yomi');
    const timeZones = [
      'Pacific/Honolulu',
      'America/New_York',
      'Europe/London',
      'Asia/Jerusalem',
      'Asia/Kolkata',
      'Pacific/Auckland',
    ];

    await fc.assert(
      fc.asyncProperty(
        fc.integer({min: Date.UTC(2027, 0, 12), max: Date.UTC(2027, 11, 31)}),
        fc.constantFrom(...timeZones),
        fc.constantFrom('israel', 'diaspora'),
        async (timestampMs, deviceTimeZone, region) => {
          core.services.clock.setTimeZone(deviceTimeZone);
          core.settings.update({region});
          await setTime(core, timestampMs);
          const timeZone =
            region === 'israel' ? 'Asia/Jerusalem' : deviceTimeZone;
          const expectedDate = new Date(timestampMs).toLocaleDateString(
            'en-CA',
            {timeZone},
          );

          expect(getToday(core).items.map((item) => item.unit.seq)).toEqual(
            getScheduledSeqs(schedule, 2711, expectedDate),
          );
        },
      ),
      {numRuns: 25},
    );
  });

  test('a skipped day has no unit, and names the next one', async () => {
    const core = await createScheduledCore('2027-10-11', 'yerushalmi_yomi');

    expect(getToday(core)).toMatchObject({
      status: 'skipped',
      items: [],
      nextDate: '2027-10-12',
      nextUnit: {bookKey: 'yerushalmi'},
    });
  });
});

describe('completion', () => {
  test.each([
    ['2026-12-11', true],
    ['2026-12-10', false],
  ])(
    'study on %s completes the unit of 2027-01-10: %s',
    async (studyDate, expected) => {
      const core = await createScheduledCore(studyDate);
      core.completions.mark('bavli/temurah/21');

      await setDate(core, '2027-01-10');

      expect(getToday(core).items[0].isCompleted).toBe(expected);
    },
  );

  test('study on the same unit of the previous cycle never counts, however short the cycle', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 3000}),
        fc.integer({min: 1, max: 5}),
        (unitCount, unitsPerDay) => {
          const previousCycleDate = addDays(
            '2027-06-08',
            -Math.ceil(unitCount / unitsPerDay),
          );

          expect(
            getEarliestStudyDate(
              {units_per_day: unitsPerDay},
              unitCount,
              '2027-06-08',
            ) > previousCycleDate,
          ).toBe(true);
        },
      ),
    );
  });

  test('a new cycle starts incomplete', async () => {
    const core = await createTestCore({now: '2020-01-05T07:00:00Z'});
    core.completions.mark('bavli/berakhot/2');
    await setDate(core, '2027-06-08');

    core.tracks.followSchedule('daf_yomi');

    expect(getToday(core).items).toMatchObject([
      {unit: {key: 'bavli/berakhot/2'}, isCompleted: false},
    ]);
  });

  test('a bulk mark does not complete the unit', async () => {
    const core = await createScheduledCore();

    core.completions.markBulk(getTemurahKeys(21));

    expect(getToday(core).items[0].isCompleted).toBe(false);
  });
});

describe('backlog', () => {
  test('lists the incomplete units since the follow started, oldest first', async () => {
    const core = await createCoreThreeDaysBehind();

    core.completions.mark('bavli/temurah/19');

    expect(getBacklogKeys(core)).toEqual(getTemurahKeys(18, 20));
  });

  test('spans branches after a restart offline', async () => {
    const firstCore = await createScheduledCore('2026-12-20');
    firstCore.services.network.setState({isOnline: false});
    jest.setSystemTime(new Date('2026-12-24T07:00:00Z'));

    const core = await restartTestCore(firstCore);

    expect(getBacklogKeys(core)).toEqual([
      'bavli/arakhin/33',
      'bavli/arakhin/34',
      ...getTemurahKeys(2, 3),
    ]);
  });

  test('leaves out unlisted units, which Today still names', async () => {
    const core = await createScheduledCore('2027-01-07', 'yerushalmi_yomi');

    await setDate(core, '2027-01-10');

    expect(getBacklogKeys(core)).toEqual([]);
    expect(getToday(core).items[0].unit).toMatchObject({
      title: 'עבודה זרה כ״ו',
      isListed: false,
    });
  });

  test('a dismissal covers only the days up to yesterday', async () => {
    const core = await createCoreThreeDaysBehind();

    core.tracks.dismissBacklog();
    await setDate(core, '2027-01-11');

    expect(getBacklogKeys(core)).toEqual(getTemurahKeys(21));
  });

  test('a dismissal can be undone', async () => {
    const core = await createCoreThreeDaysBehind();

    core.tracks.dismissBacklog().undo();

    expect(getBacklogKeys(core)).toEqual(getTemurahKeys(18, 19, 20));
  });

  test('undoing an unfollow keeps the backlog', async () => {
    const core = await createCoreThreeDaysBehind();

    core.tracks.unfollow(FOLLOW_ID).undo();

    expect(getBacklogKeys(core)).toHaveLength(3);
  });

  test('following again starts without a backlog', async () => {
    const core = await createCoreThreeDaysBehind();

    core.tracks.unfollow(FOLLOW_ID);
    core.tracks.followSchedule('daf_yomi');

    expect(getBacklogKeys(core)).toEqual([]);
  });
});
