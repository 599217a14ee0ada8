import {addDays} from '../../logic/calendar';
import {createItem, planEviction} from '../../logic/downloads';
import {selectCompletionsByUnitKey} from '../completions/selectors';
import {selectScheduleDate} from '../device/selectors';
import {serializeCalls} from '../serializeCalls';
import {
  selectItems,
  selectLastPlayedMs,
  selectPlayingLessonId,
} from './selectors';

const PREFETCH_DAY_OFFSETS = [0, 1, 2];

/** Queues the coming days of each track, and evicts what exceeds the storage limit. */
export function createPrefetcher({
  store,
  clock,
  catalog,
  tracks,
  records,
  itemStore,
  mediaFiles,
}) {
  /** The listed units of the prefetch window, earliest day first. */
  async function getWindowUnits() {
    const today = selectScheduleDate(store.getState());
    const days = await Promise.all(
      PREFETCH_DAY_OFFSETS.map((offset) =>
        tracks.getUnitsForDate(addDays(today, offset)),
      ),
    );
    return days
      .flat()
      .flatMap(({units}) => units)
      .filter((unit) => unit.isListed);
  }

  /** Evicts for the current items plus `newItems`. Returns whether they all fit. */
  function evictToFit(newItems, windowUnitKeys) {
    const state = store.getState();
    const {evictedIds, isWithinLimit} = planEviction(
      [...selectItems(state), ...newItems],
      {
        limitBytes: state.settings.storageLimitBytes,
        isProtected: ({id, unitKey}) =>
          windowUnitKeys.has(unitKey) || id === selectPlayingLessonId(state),
        isCompleted: ({unitKey}) =>
          selectCompletionsByUnitKey(state).has(unitKey),
        getLastUsedMs: ({id, addedAtMs}) =>
          Math.max(addedAtMs, selectLastPlayedMs(state, id) ?? 0),
      },
    );
    itemStore.changeItems({removedIds: evictedIds});
    return isWithinLimit;
  }

  async function enqueueUnits(units, windowUnitKeys) {
    const addedAtMs = clock.now();
    for (const unit of units) {
      const lesson = await catalog
        .getLesson(unit.key, tracks.getEdition(unit.bookKey))
        .catch(() => null);
      if (
        lesson &&
        store.getState().settings.autoDownload &&
        !itemStore.getItem(lesson.id) &&
        !itemStore.wasDeleted(lesson.id)
      ) {
        const item = createItem({lesson, unit, isManual: false, addedAtMs});
        if (!evictToFit([item], windowUnitKeys)) {
          return;
        }
        itemStore.changeItems({savedItems: [item]});
      }
    }
  }

  async function updateWindow() {
    await records.waitUntilLoaded();
    const units = await getWindowUnits();
    const windowUnitKeys = new Set(units.map(({key}) => key));
    evictToFit([], windowUnitKeys);
    if (store.getState().settings.autoDownload) {
      await enqueueUnits(units, windowUnitKeys);
    }
    await mediaFiles.removeUnusedFiles();
  }

  // When the window cannot be loaded nothing changes, and the next catalog refresh retries.
  return {run: serializeCalls(() => updateWindow().catch(() => {}))};
}
