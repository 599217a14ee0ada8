import {useCallback, useMemo} from 'react';

import {useCore, useStore} from '../../data/store/context';
import {
  getLessonFiles,
  hasEnoughStorage,
  isDownloaded,
  sumFileBytes,
} from '../../logic/downloads';
import {useCatalogLoad} from '../useCatalogLoad';

const sumEntryBytes = (entries) =>
  sumFileBytes(entries.flatMap(({lesson}) => getLessonFiles(lesson)));

function summarizeEntries(entries, items) {
  const unsavedEntries = entries.filter(
    ({lesson}) => !items[lesson.id] || !isDownloaded(items[lesson.id]),
  );
  return {
    lessonCount: entries.length,
    savedCount: entries.length - unsavedEntries.length,
    totalBytes: sumEntryBytes(entries),
    unsavedBytes: sumEntryBytes(unsavedEntries),
    isRequested: unsavedEntries.every(({lesson}) => items[lesson.id]),
  };
}

/** Loads a branch's lessons. `summary` is null until they have loaded. */
export function useBranchDownload(branchKey) {
  const {downloads} = useCore();
  const items = useStore((state) => state.downloads.items);
  const freeBytes = useStore((state) => state.downloads.freeBytes);
  const {
    value: {title, entries} = {},
    error,
    retry,
  } = useCatalogLoad(
    useCallback(() => {
      downloads.refreshFreeBytes();
      return downloads.loadBranchLessons(branchKey);
    }, [branchKey, downloads]),
  );

  const summary = useMemo(
    () => (entries ? summarizeEntries(entries, items) : null),
    [entries, items],
  );

  return {
    title,
    summary,
    error,
    freeBytes,
    isStorageShort:
      Boolean(summary) &&
      freeBytes !== null &&
      !hasEnoughStorage(freeBytes, summary.unsavedBytes),
    retryLoad: retry,
    requestDownload: () => downloads.enqueueMany(entries),
    removeDownloads: () =>
      downloads.removeMany(entries.map(({lesson}) => lesson.id)),
  };
}
