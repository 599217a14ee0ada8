import {getLessonFiles, haveSamePaths, resetItem} from '../../logic/downloads';
import {getParentKey} from '../../logic/units';
import {selectItems} from './selectors';

/** Queues the new file when an editor replaces one of a downloaded lesson's files. */
export function createReplacementWatcher({store, catalog, itemStore}) {
  function applyLessons(lessonsByBranchKey, previousLessonsByBranchKey = {}) {
    const savedItems = Object.entries(lessonsByBranchKey)
      .filter(([key, lessons]) => lessons !== previousLessonsByBranchKey[key])
      .flatMap(([, lessons]) => lessons)
      .flatMap((lesson) => {
        const item = itemStore.getItem(lesson.id);
        const files = getLessonFiles(lesson);
        return item && !haveSamePaths(item.files, files)
          ? [resetItem({...item, files})]
          : [];
      });
    itemStore.changeItems({savedItems});
  }

  /** Has the catalog load, and so revalidate, the lessons of every item's branch. */
  async function loadItemLessons() {
    const branchKeys = new Set(
      selectItems(store.getState()).map(({unitKey}) => getParentKey(unitKey)),
    );
    for (const branchKey of branchKeys) {
      // The next catalog refresh retries a failure.
      await catalog.getBranchLessons(branchKey).catch(() => {});
    }
  }

  /** Returns the functions that unsubscribe. */
  function start() {
    applyLessons(store.getState().catalog.lessonsByBranchKey);
    if (store.getState().catalog.refreshCount > 0) {
      loadItemLessons();
    }
    return [
      store.subscribe(
        (state) => state.catalog.lessonsByBranchKey,
        applyLessons,
      ),
      store.subscribe((state) => state.catalog.refreshCount, loadItemLessons),
    ];
  }

  return {start};
}
