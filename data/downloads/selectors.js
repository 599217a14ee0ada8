import memoizeOne from 'memoize-one';

import {isDownloaded, sumFileBytes} from '../../logic/downloads';
import {getBookKey} from '../../logic/units';
import {findLesson} from '../catalog/selectors';
import {selectCompletionsByUnitKey} from '../completions/selectors';

function createItemsSelector(derive) {
  const deriveOnce = memoizeOne((items) => derive(Object.values(items)));
  return (state) => deriveOnce(state.downloads.items);
}

function getUnitKeys(items) {
  return new Set(items.map(({unitKey}) => unitKey));
}

export const selectItems = createItemsSelector((items) => items);

/** The latest request first, and the lessons of one request in study order. */
export const selectSortedItems = createItemsSelector((items) =>
  items.sort((a, b) => {
    const [bookKeyA, bookKeyB] = [a.unitKey, b.unitKey].map(getBookKey);
    return (
      b.addedAtMs - a.addedAtMs ||
      (bookKeyA > bookKeyB) - (bookKeyA < bookKeyB) ||
      a.seq - b.seq
    );
  }),
);

const listDownloadedUnitKeys = memoizeOne(
  (items, lessonsByBranchKey, edition) =>
    getUnitKeys(
      items.filter(
        (item) =>
          isDownloaded(item) &&
          (item.edition === edition ||
            item.id ===
              findLesson(lessonsByBranchKey, item.unitKey, edition)?.id),
      ),
    ),
);

/** The keys of the units that open offline while `edition` is the chosen one. */
export function selectDownloadedUnitKeys(state, edition) {
  return listDownloadedUnitKeys(
    selectItems(state),
    state.catalog.lessonsByBranchKey,
    edition,
  );
}

/** Whether the lesson opens offline, even while a replaced file is being downloaded. */
export function selectIsLessonDownloaded(state, lessonId) {
  const item = state.downloads.items[lessonId];
  return item !== undefined && isDownloaded(item);
}

const selectPendingUnitKeys = createItemsSelector((items) =>
  getUnitKeys(items.filter((item) => !isDownloaded(item))),
);

export function selectIsUnitPending(state, unitKey) {
  return selectPendingUnitKeys(state).has(unitKey);
}

export const selectSavedBytes = createItemsSelector((items) =>
  sumFileBytes(items.flatMap(({savedFiles}) => savedFiles)),
);

/** The local file names that some item has or is waiting for. */
export const selectReferencedPaths = createItemsSelector(
  (items) =>
    new Set(
      items
        .flatMap(({files, savedFiles}) => [...files, ...savedFiles])
        .map(({path}) => path),
    ),
);

const filterCompletedItems = memoizeOne((items, completionsByUnitKey) =>
  items.filter(({unitKey}) => completionsByUnitKey.has(unitKey)),
);

export function selectCompletedItems(state) {
  return filterCompletedItems(
    selectItems(state),
    selectCompletionsByUnitKey(state),
  );
}

/** Why nothing can be transferred now: 'offline', 'cellular' or null. */
export function selectWaitReason({device, settings}) {
  if (!device.isOnline) {
    return 'offline';
  }
  return device.isCellular && settings.wifiOnly ? 'cellular' : null;
}

/** The item's progress from 0 to 100 while it is being transferred, otherwise 0. */
export function selectTransferPercent({downloads: {transfer}}, itemId) {
  return transfer && transfer.itemId === itemId ? transfer.percent : 0;
}

/** When the lesson was last played, or null. */
export function selectLastPlayedMs(state, lessonId) {
  const entry = state.records.progressEntries.get(lessonId);
  return entry ? Date.parse(entry.updated_at) : null;
}

export function selectPlayingLessonId(state) {
  return state.playback.lesson?.id;
}
