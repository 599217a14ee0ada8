import {useCallback, useDeferredValue, useState} from 'react';

import {useBookProgress} from '../../components/useBookProgress';
import {useCatalogLoad} from '../../components/useCatalogLoad';
import {
  selectAchievements,
  selectHeatmapWeeks,
  selectLessonCount,
  selectStreaks,
} from '../../data/achievements/selectors';
import {useCore, useStore} from '../../data/store/context';
import {selectTracks} from '../../data/tracks/selectors';

/** Returns `{track, branchLabel, date}` for each track that has a next siyum. */
function useSiyumim(tracks) {
  const {getNextSiyum} = useCore().tracks;
  const {value = []} = useCatalogLoad(
    useCallback(async () => {
      const results = await Promise.allSettled(
        tracks.map((track) => getNextSiyum(track.follow)),
      );
      return results.flatMap(({value: siyum}, index) =>
        siyum ? [{...siyum, track: tracks[index]}] : [],
      );
    }, [getNextSiyum, tracks]),
  );
  return value;
}

export function useProgressPage() {
  const {catalog} = useCore();
  const status = useStore((state) => state.catalog.status);
  const errorCode = useStore((state) => state.catalog.errorCode);
  const tracks = useStore(selectTracks);
  const {bookProgress, isLoaded, error, retry} = useBookProgress();
  const [selectedDate, selectDate] = useState(null);
  const hasCatalogError = status === 'error';

  return {
    streaks: useStore(selectStreaks),
    lessonCount: useStore(selectLessonCount),
    weeks: useStore(selectHeatmapWeeks),
    // The grid is at the end of the page, so it renders after the first frame.
    achievements: useDeferredValue(useStore(selectAchievements), []),
    books: bookProgress.filter(
      ({book, completedCount}) =>
        completedCount > 0 ||
        tracks.some((track) => track.book.key === book.key),
    ),
    siyumim: useSiyumim(tracks),
    areBooksLoaded: status === 'ready' && isLoaded,
    error: hasCatalogError ? {code: errorCode} : error,
    retry: hasCatalogError ? catalog.refresh : retry,
    selectedDate,
    selectDate,
  };
}
