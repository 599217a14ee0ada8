import {createSelector} from 'reselect';

import {evaluateAchievements} from '../../logic/achievements';
import {
  computeBranchProgress,
  computePercentage,
  countByParentKey,
} from '../../logic/bookProgress';
import {createHeatmapWeeks} from '../../logic/heatmap';
import {computeStreaks} from '../../logic/streak';
import {getBookKey} from '../../logic/units';
import {
  selectCompletionsByDate,
  selectCompletionsByUnitKey,
} from '../completions/selectors';

const selectLocalDate = (state) => state.device.localDate;
const selectRegion = (state) => state.settings.region;

/** Returns `{currentDayCount, longestDayCount}`. */
export const selectStreaks = createSelector(
  [selectCompletionsByDate, selectLocalDate, selectRegion],
  (completionsByDate, today, region) =>
    computeStreaks(completionsByDate.keys(), today, region),
);

export const selectHeatmapWeeks = createSelector(
  [selectCompletionsByDate, selectLocalDate, selectRegion],
  createHeatmapWeeks,
);

/** Counts dated completions, which includes reviews and excludes bulk marks. */
export const selectLessonCount = createSelector(
  [selectCompletionsByDate],
  (completionsByDate) =>
    [...completionsByDate.values()].reduce(
      (lessonCount, completions) => lessonCount + completions.length,
      0,
    ),
);

const selectCountsByParentKey = createSelector(
  [selectCompletionsByUnitKey],
  (completionsByUnitKey) => countByParentKey(completionsByUnitKey.keys()),
);

/** Returns `computeBranchProgress` entries for every loaded outline, in one Map. */
export const selectProgressByBranchKey = createSelector(
  [(state) => state.catalog.outlines, selectCountsByParentKey],
  (outlines, countsByParentKey) =>
    computeBranchProgress(Object.values(outlines).flat(), countsByParentKey),
);

/**
 * Returns `{book, completedCount, unitCount, percentage, isCompleted}` for each
 * book. A book's `completedCount` is 0 until its outline is loaded.
 */
export const selectBookProgress = createSelector(
  [(state) => state.catalog.books, selectProgressByBranchKey],
  (books, progressByBranchKey) =>
    books.map((book) => {
      const progress = progressByBranchKey.get(book.key) ?? {
        completedCount: 0,
        unitCount: book.listed_unit_count,
        isCompleted: false,
      };
      return {
        ...progress,
        book,
        percentage: computePercentage(
          progress.completedCount,
          progress.unitCount,
        ),
      };
    }),
);

/** Returns the keys of the catalog's books that have a completion. */
export const selectStartedBookKeys = createSelector(
  [(state) => state.catalog.books, selectCountsByParentKey],
  (books, countsByParentKey) => {
    const bookKeys = new Set([...countsByParentKey.keys()].map(getBookKey));
    return books.map((book) => book.key).filter((key) => bookKeys.has(key));
  },
);

export const selectAchievements = createSelector(
  [
    (state) => state.catalog.achievements,
    selectStreaks,
    selectLessonCount,
    selectBookProgress,
  ],
  (definitions, streaks, lessonCount, bookProgress) =>
    evaluateAchievements(definitions, {
      ...streaks,
      lessonCount,
      completedBookCount: bookProgress.filter((book) => book.isCompleted)
        .length,
    }),
);

/** Returns the celebration to show, or null once its completion is undone. */
export function selectCelebration(state) {
  const {celebration} = state.achievements;
  const completion = state.records.completions.get(celebration?.completionId);
  return completion?.completed ? celebration : null;
}

/** Returns the keys of the book's units that were listened to and have no completion. */
export const selectPartialUnitKeys = createSelector(
  [
    (state) => state.records.progressEntries,
    selectCompletionsByUnitKey,
    (_, bookKey) => `${bookKey}/`,
  ],
  (progressEntries, completionsByUnitKey, keyPrefix) => {
    const unitKeys = new Set();
    progressEntries.forEach(({unit_key, listened_seconds}) => {
      if (
        listened_seconds > 0 &&
        unit_key.startsWith(keyPrefix) &&
        !completionsByUnitKey.has(unit_key)
      ) {
        unitKeys.add(unit_key);
      }
    });
    return unitKeys;
  },
);
