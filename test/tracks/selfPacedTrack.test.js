import {selectActiveFollows} from '../../data/tracks/selectors';
import {
  createTestCore,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';
import {
  getBacklogKeys,
  getToday,
  getTodayKeys,
  setDate,
  setTime,
} from './trackTestHelpers';

const BERAKHOT_KEY = 'mishnah/seder-zeraim/berakhot';
const getChapterKeys = (...chapters) =>
  chapters.map((chapter) => `${BERAKHOT_KEY}/${chapter}`);

async function createFollowingCore({
  startUnitKey = `${BERAKHOT_KEY}/1`,
  unitsPerDay = 1,
} = {}) {
  const core = await createTestCore();
  core.tracks.followSelfPaced({
    bookKey: startUnitKey.split('/')[0],
    startUnitKey,
    unitsPerDay,
  });
  await flushAsyncWork();
  return core;
}

async function createCoreAtLastChapter() {
  const core = await createTestCore();
  const [lastUnit] = await core.catalog.getUnitsBySeqs('mishnah', [524]);
  core.tracks.followSelfPaced({
    bookKey: 'mishnah',
    startUnitKey: lastUnit.key,
    unitsPerDay: 1,
  });
  core.completions.mark(lastUnit.key);
  return core;
}

test('waits for the learner, with no backlog', async () => {
  const core = await createFollowingCore({unitsPerDay: 2});

  await setDate(core, '2027-01-20');

  expect(getTodayKeys(core)).toEqual(getChapterKeys(1, 2));
  expect(getBacklogKeys(core)).toEqual([]);
});

test('a completed unit stays until the day ends, and the next is offered', async () => {
  const core = await createFollowingCore();

  core.completions.mark(`${BERAKHOT_KEY}/1`);

  expect(getToday(core)).toMatchObject({
    items: [{unit: {key: `${BERAKHOT_KEY}/1`}, isCompleted: true}],
    nextUnit: {key: `${BERAKHOT_KEY}/2`},
  });
});

test('the next day skips every unit completed since the start', async () => {
  const core = await createFollowingCore({unitsPerDay: 2});
  getChapterKeys(1, 3).forEach((unitKey) => core.completions.mark(unitKey));

  await setDate(core, '2027-01-11');

  expect(getTodayKeys(core)).toEqual(getChapterKeys(2, 4));
});

test('bulk marks and study before the start do not advance it', async () => {
  const core = await createFollowingCore({unitsPerDay: 2});
  core.completions.markBulk(getChapterKeys(1));
  core.completions.mark(`${BERAKHOT_KEY}/2`, {studyDate: '2027-01-09'});

  await setDate(core, '2027-01-11');

  expect(getTodayKeys(core)).toEqual(getChapterKeys(1, 2));
});

test('does not advance at midnight in Israel while the local day continues', async () => {
  const core = await createFollowingCore();
  core.services.clock.setTimeZone('America/New_York');
  await setTime(core, '2027-01-10T20:00:00-05:00');

  core.completions.mark(`${BERAKHOT_KEY}/1`);

  expect(getToday(core).items).toMatchObject([
    {unit: {key: `${BERAKHOT_KEY}/1`}, isCompleted: true},
  ]);
});

test('skips unlisted branches', async () => {
  const core = await createFollowingCore({
    startUnitKey: 'yerushalmi/bikkurim/13',
    unitsPerDay: 2,
  });

  expect(getTodayKeys(core)).toEqual([
    'yerushalmi/bikkurim/13',
    'yerushalmi/shekalim/1',
  ]);
});

test('finds its position in a later branch after a restart offline', async () => {
  const firstCore = await createFollowingCore();
  getChapterKeys(1, 2, 3, 4, 5, 6, 7, 8, 9).forEach((unitKey) =>
    firstCore.completions.mark(unitKey),
  );
  firstCore.services.network.setState({isOnline: false});
  await setDate(firstCore, '2027-01-11');

  const core = await restartTestCore(firstCore);

  expect(getTodayKeys(core)).toEqual(['mishnah/seder-zeraim/peah/1']);
});

test('projects coming days at its pace', async () => {
  const core = await createFollowingCore({unitsPerDay: 2});

  const [{units}] = await core.tracks.getUnitsForDate('2027-01-12');

  expect(units.map((unit) => unit.key)).toEqual(getChapterKeys(5, 6));
});

test('the next siyum follows from the pace', async () => {
  const core = await createFollowingCore({unitsPerDay: 2});
  const [follow] = selectActiveFollows(core.store.getState());

  expect(await core.tracks.getNextSiyum(follow)).toEqual({
    branchLabel: 'ברכות',
    date: '2027-01-14',
  });
});

test('changing the pace keeps the position', async () => {
  const core = await createFollowingCore();
  core.completions.mark(`${BERAKHOT_KEY}/1`);
  await setDate(core, '2027-01-11');

  core.tracks.followSelfPaced({
    bookKey: 'mishnah',
    startUnitKey: `${BERAKHOT_KEY}/1`,
    unitsPerDay: 3,
  });

  expect(getTodayKeys(core)).toEqual(getChapterKeys(2, 3, 4));
});

test('a finished book restarts from its first unit', async () => {
  const core = await createCoreAtLastChapter();
  await setDate(core, '2027-01-11');
  expect(getToday(core)).toMatchObject({
    status: 'bookFinished',
    nextUnit: null,
  });

  await core.tracks.restart('book:mishnah');

  expect(getTodayKeys(core)).toEqual(getChapterKeys(1));
});

test('a restart on the finishing day begins tomorrow, so the last unit stays in the new pass', async () => {
  const core = await createCoreAtLastChapter();

  await core.tracks.restart('book:mishnah');

  expect(getToday(core)).toMatchObject({
    status: 'notStarted',
    nextDate: '2027-01-11',
    nextUnit: {key: `${BERAKHOT_KEY}/1`},
  });
});

test.each([
  [{unitsPerDay: 4}, /unitsPerDay/],
  [{startUnitKey: 'bavli/berakhot/2'}, /startUnitKey/],
])('rejects %j', async (fields, expectedMessage) => {
  const {tracks} = await createTestCore();

  expect(() =>
    tracks.followSelfPaced({
      bookKey: 'mishnah',
      startUnitKey: `${BERAKHOT_KEY}/1`,
      unitsPerDay: 1,
      ...fields,
    }),
  ).toThrow(expectedMessage);
});
