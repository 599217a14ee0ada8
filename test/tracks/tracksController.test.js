import {selectActiveFollows} from '../../data/tracks/selectors';
import {restartTestCore} from '../support/createTestCore';
import {
  createCoreThreeDaysBehind,
  createScheduledCore,
} from './trackTestHelpers';

function getFirstFollow(core) {
  return selectActiveFollows(core.store.getState())[0];
}

test('getUnitsForDate names the track and all units of the date', async () => {
  const core = await createScheduledCore('2027-01-10', 'rambam_three_chapters');

  const [{trackName, units}] = await core.tracks.getUnitsForDate('2027-03-04');

  expect(trackName).toBe('רמב״ם יומי – שלושה פרקים');
  expect(units.map((unit) => unit.seq)).toEqual([164, 165, 166, 167]);
});

test.each([
  [18, 19],
  [21, 18],
])(
  'after Temurah %i, the next unit to play is the oldest due one, %i',
  async (page, expectedPage) => {
    const core = await createCoreThreeDaysBehind();

    expect(
      (await core.tracks.getNextUnitToPlay(`bavli/temurah/${page}`)).key,
    ).toBe(`bavli/temurah/${expectedPage}`);
  },
);

test('outside the due units, the next unit to play is the next in the book', async () => {
  const core = await createCoreThreeDaysBehind();

  expect((await core.tracks.getNextUnitToPlay('bavli/berakhot/2')).key).toBe(
    'bavli/berakhot/3',
  );
});

test('the next siyum is the date of the last page of the tractate', async () => {
  const core = await createScheduledCore();

  expect(await core.tracks.getNextSiyum(getFirstFollow(core))).toEqual({
    branchLabel: 'תמורה',
    date: '2027-01-23',
  });
});

test('an edition is stored in the follow and survives a restart', async () => {
  const firstCore = await createScheduledCore();
  firstCore.tracks.setEdition('bavli', 'chavruta');

  const core = await restartTestCore(firstCore);

  expect([
    core.tracks.getEdition('bavli'),
    getFirstFollow(core).edition,
  ]).toEqual(['chavruta', 'chavruta']);
});

test('an edition that arrives in a follow record is adopted', async () => {
  const core = await createScheduledCore();

  core.records.save('follows', {
    ...getFirstFollow(core),
    edition: 'chavruta',
  });

  expect(core.tracks.getEdition('bavli')).toBe('chavruta');
});

test('a follow whose schedule was deleted is not shown', async () => {
  const core = await createScheduledCore();
  core.services.server.catalog.schedules = [];

  await core.catalog.refresh();

  expect(selectActiveFollows(core.store.getState())).toEqual([]);
});
