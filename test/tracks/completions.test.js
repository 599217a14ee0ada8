import {
  selectCompletionsByDate,
  selectCompletionsByUnitKey,
} from '../../data/completions/selectors';
import {createTestCore, restartTestCore} from '../support/createTestCore';
import {setDate} from './trackTestHelpers';

const UNIT_KEY = 'bavli/temurah/21';
const OTHER_UNIT_KEY = 'bavli/temurah/22';

function getStudyDates(core, unitKey = UNIT_KEY) {
  const completions =
    selectCompletionsByUnitKey(core.store.getState()).get(unitKey) ?? [];
  return completions.map((completion) => completion.study_date);
}

test('a mark survives a restart', async () => {
  const core = await createTestCore();

  core.completions.mark(UNIT_KEY);

  expect(getStudyDates(await restartTestCore(core))).toEqual(['2027-01-10']);
});

test('the study date is the local date, also when no timer has run since midnight', async () => {
  const core = await createTestCore();
  core.services.clock.setTimeZone('America/New_York');
  jest.setSystemTime(new Date('2027-01-11T22:00:00-05:00'));

  core.completions.mark(UNIT_KEY);

  expect(getStudyDates(core)).toEqual(['2027-01-11']);
});

test('a mark can be dated seven days back', async () => {
  const core = await createTestCore();

  core.completions.mark(UNIT_KEY, {studyDate: '2027-01-03'});

  expect(getStudyDates(core)).toEqual(['2027-01-03']);
});

test.each(['2027-01-02', '2027-01-11', 'yesterday', null])(
  'rejects the study date %s',
  async (studyDate) => {
    const core = await createTestCore();

    expect(() => core.completions.mark(UNIT_KEY, {studyDate})).toThrow(
      RangeError,
    );
    expect(getStudyDates(core)).toEqual([]);
  },
);

test('undoing a review keeps the earlier completion', async () => {
  const core = await createTestCore();
  core.completions.mark(UNIT_KEY);
  await setDate(core, '2027-01-11');

  core.completions.mark(UNIT_KEY).undo();

  expect(getStudyDates(core)).toEqual(['2027-01-10']);
});

test('unmark revokes the latest completion, and its undo restores it', async () => {
  const core = await createTestCore();
  core.completions.mark(UNIT_KEY);
  await setDate(core, '2027-01-11');
  core.completions.mark(UNIT_KEY);

  const {undo} = core.completions.unmark(UNIT_KEY);
  expect(getStudyDates(core)).toEqual(['2027-01-10']);

  undo();
  expect(getStudyDates(core)).toEqual(['2027-01-10', '2027-01-11']);
});

test('a bulk mark adds no study date', async () => {
  const core = await createTestCore();

  core.completions.markBulk([UNIT_KEY, UNIT_KEY]);

  expect(getStudyDates(core)).toEqual([null]);
  expect(selectCompletionsByDate(core.store.getState()).size).toBe(0);
});

test('undoing a bulk mark revokes only the completions that it created', async () => {
  const core = await createTestCore();
  core.completions.markBulk([UNIT_KEY]);

  core.completions.markBulk([UNIT_KEY, OTHER_UNIT_KEY]).undo();

  expect([getStudyDates(core), getStudyDates(core, OTHER_UNIT_KEY)]).toEqual([
    [null],
    [],
  ]);
});

test('bulk unmarking keeps dated completions', async () => {
  const core = await createTestCore();
  core.completions.markBulk([UNIT_KEY, OTHER_UNIT_KEY]);
  core.completions.mark(UNIT_KEY);

  core.completions.unmarkBulk([UNIT_KEY, OTHER_UNIT_KEY]);

  expect([getStudyDates(core), getStudyDates(core, OTHER_UNIT_KEY)]).toEqual([
    ['2027-01-10'],
    [],
  ]);
});

test('an undo after a sign-out writes nothing', async () => {
  const core = await createTestCore();
  await core.records.switchToAccount('learner');
  core.completions.mark(UNIT_KEY);
  const {undo} = core.completions.unmark(UNIT_KEY);
  await core.records.removeAccountRecords();

  undo();

  expect(core.store.getState().records.completions.size).toBe(0);
});
