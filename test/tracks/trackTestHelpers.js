import {selectBacklog, selectTodayTrackDays} from '../../data/tracks/selectors';
import {createTestCore, flushAsyncWork} from '../support/createTestCore';

/** Moves the clock to `time`, as when the learner returns to the app later. */
export async function setTime(core, time) {
  jest.setSystemTime(new Date(time));
  core.device.refreshDates();
  await flushAsyncWork();
}

/** Moves the clock to the morning of `date` in Israel. */
export function setDate(core, date) {
  return setTime(core, `${date}T07:00:00Z`);
}

/** Returns today's TrackDay of the first track. */
export function getToday(core) {
  return selectTodayTrackDays(core.store.getState())[0].day;
}

export function getTodayKeys(core) {
  return getToday(core).items.map((item) => item.unit.key);
}

export function getBacklogKeys(core) {
  return selectBacklog(core.store.getState()).map((item) => item.unit.key);
}

/** Returns a schedule of the Bavli that starts with Berakhot 2, one page a day. */
export function createSchedule(fields) {
  return {
    key: 'test_schedule',
    book_key: 'bavli',
    name_he: 'סדר הקהילה',
    description_he: '',
    is_worldwide: false,
    units_per_day: 1,
    skips_shabbat: false,
    skip_dates: [],
    seq_overrides: {},
    ...fields,
  };
}

export async function createScheduledCore(
  date = '2027-01-10',
  scheduleKey = 'daf_yomi',
) {
  const core = await createTestCore({now: `${date}T07:00:00Z`});
  core.tracks.followSchedule(scheduleKey);
  await flushAsyncWork();
  return core;
}

export async function createCoreThreeDaysBehind() {
  const core = await createScheduledCore('2027-01-07');
  await setDate(core, '2027-01-10');
  return core;
}
