import {arrayOf, isString} from '../storage/shapes';
import {createSlice} from '../store/createSlice';
import {listReachedMilestones} from './milestones';
import {selectStartedBookKeys} from './selectors';

const CELEBRATED_IDS_KEY = 'achievements/celebratedIds';

/**
 * Sets `state.achievements.celebration` when a completion saved on this device
 * earns an achievement or finishes a branch. Synced completions never do.
 */
export function createAchievementsController({
  store,
  storage,
  records,
  catalog,
}) {
  const slice = createSlice(store, 'achievements', {celebration: null});
  let unsubscribeFunctions = [];
  let previousCompletions = null;
  let pendingCheck = Promise.resolve();

  async function celebrateChange(completionsBefore, completionsAfter) {
    const addedCompletions = [...completionsAfter.values()].filter(
      ({id, completed}) => completed && !completionsBefore.get(id)?.completed,
    );
    if (addedCompletions.length === 0) {
      return;
    }
    // Without an outline, streak and lesson achievements can still be earned.
    await Promise.allSettled(
      selectStartedBookKeys(store.getState()).map((bookKey) =>
        catalog.loadOutline(bookKey),
      ),
    );
    const state = store.getState();
    const withCompletions = (completions) => ({
      ...state,
      records: {...state.records, completions},
    });
    const reachedMilestones = listReachedMilestones(
      withCompletions(completionsBefore),
      withCompletions(completionsAfter),
      addedCompletions,
    );
    if (reachedMilestones.length === 0) {
      return;
    }
    const celebratedIds =
      (await storage.read(CELEBRATED_IDS_KEY, arrayOf(isString))) ?? [];
    const milestones = reachedMilestones.filter(
      ({id}) => !celebratedIds.includes(id),
    );
    if (milestones.length > 0) {
      slice.set({
        celebration: {milestones, completionId: addedCompletions[0].id},
      });
      await storage.write(CELEBRATED_IDS_KEY, [
        ...celebratedIds,
        ...milestones.map(({id}) => id),
      ]);
    }
  }

  function handleSave(type) {
    if (type !== 'completions' || previousCompletions === null) {
      return;
    }
    const completionsBefore = previousCompletions;
    const completionsAfter = store.getState().records.completions;
    pendingCheck = pendingCheck
      .then(() => celebrateChange(completionsBefore, completionsAfter))
      // A storage failure can only omit or repeat a celebration.
      .catch(() => {});
  }

  function clearLearnerData() {
    previousCompletions = null;
    storage.remove([CELEBRATED_IDS_KEY]).catch(console.warn);
  }

  function start() {
    unsubscribeFunctions = [
      store.subscribe(
        (state) => state.records.completions,
        (_, completionsBefore) => {
          previousCompletions = completionsBefore;
        },
      ),
      records.onSave(handleSave),
    ];
  }

  return {
    start,
    stop: () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
    clearLearnerData,
    dismissCelebration: () => slice.set({celebration: null}),
  };
}
