import {screen} from '@testing-library/react-native';

import {selectCelebration} from '../../data/achievements/selectors';
import {
  createTestCore,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';
import {pressButton, renderApp, runAndFlush} from '../support/renderApp';

const LAST_PAGE = 'bavli/kinnim/25';
const OTHER_PAGES = ['bavli/kinnim/23', 'bavli/kinnim/24'];

async function listMilestoneIds(core) {
  await flushAsyncWork();
  return (
    selectCelebration(core.store.getState())?.milestones.map(({id}) => id) ?? []
  );
}

async function finishTractate() {
  const core = await createTestCore();
  await renderApp(core);
  await runAndFlush(() => core.completions.markBulk(OTHER_PAGES));
  await runAndFlush(() => core.completions.mark(LAST_PAGE));
  return core;
}

test('a finished tractate and an achievement share one card', async () => {
  await finishTractate();

  expect(screen.getByTestId('celebration')).toHaveTextContent(
    /סיימתם את מסכת קינים.*הישג חדש/,
  );
});

test('the card shares the siyum', async () => {
  const core = await finishTractate();

  await pressButton('celebration.share');

  expect(core.services.share.sharedTexts).toEqual([
    expect.objectContaining({message: expect.stringContaining('מסכת קינים')}),
  ]);
});

test('the undo stays available and withdraws the card', async () => {
  await finishTractate();

  await pressButton('snackbar.action');

  expect(screen.queryByTestId('celebration')).toBeNull();
});

test('a card that is earned in the background waits for the foreground, then closes itself', async () => {
  const core = await createTestCore();
  await renderApp(core);
  await runAndFlush(() => core.services.appState.setForeground(false));
  await runAndFlush(() => core.completions.mark(LAST_PAGE));
  await runAndFlush(() => jest.advanceTimersByTime(60_000));

  await runAndFlush(() => core.services.appState.setForeground(true));
  expect(screen.getByTestId('celebration')).toBeOnTheScreen();

  await runAndFlush(() => jest.advanceTimersByTime(10_000));
  expect(screen.queryByTestId('celebration')).toBeNull();
});

test('a milestone is celebrated once, also across a restart', async () => {
  const firstCore = await createTestCore();
  const {undo} = firstCore.completions.mark(LAST_PAGE);
  expect(await listMilestoneIds(firstCore)).toEqual(['achievement:total_1']);
  undo();
  const core = await restartTestCore(firstCore);

  core.completions.mark(LAST_PAGE);

  expect(await listMilestoneIds(core)).toEqual([]);
});

test('a bulk mark of a tractate is not a siyum', async () => {
  const core = await createTestCore();

  core.completions.markBulk([...OTHER_PAGES, LAST_PAGE]);

  expect(await listMilestoneIds(core)).toEqual([]);
});

test('a bulk mark of a book celebrates only its achievement', async () => {
  const core = await createTestCore();
  const branches = core.services.server.catalog.branchesByBookKey.tanya;

  core.completions.markBulk(
    branches.flatMap((branch) => branch.leaves.map((leaf) => leaf.key)),
  );

  expect(await listMilestoneIds(core)).toEqual(['achievement:book_1']);
});

test('synced completions are celebrated neither on arrival nor with the next mark', async () => {
  const core = await createTestCore();
  const timestamp = new Date().toISOString();
  core.records.getRecordSet().applyPulled(
    'completions',
    [...OTHER_PAGES, LAST_PAGE].map((unitKey) => ({
      id: core.services.createUuid(),
      unit_key: unitKey,
      study_date: '2027-01-10',
      completed: true,
      completed_at: timestamp,
      updated_at: timestamp,
    })),
  );
  expect(core.store.getState().records.completions.size).toBe(3);
  expect(await listMilestoneIds(core)).toEqual([]);

  core.completions.mark('bavli/berakhot/2');

  expect(await listMilestoneIds(core)).toEqual([]);
});

test("a milestone is celebrated again after the previous learner's records are removed", async () => {
  const core = await createTestCore();
  await core.records.switchToAccount(core.services.createUuid());
  core.completions.mark(LAST_PAGE);
  await flushAsyncWork();
  await core.records.removeAccountRecords();

  core.completions.mark(LAST_PAGE);

  expect(await listMilestoneIds(core)).toEqual(['achievement:total_1']);
});
