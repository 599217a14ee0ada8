import {createBookTree} from '../../logic/bookTree';
import {getBookKey, getParentKey} from '../../logic/units';

export function selectBook(state, bookKey) {
  return state.catalog.books.find((book) => book.key === bookKey) ?? null;
}

export function selectSchedule(state, scheduleKey) {
  return (
    state.catalog.schedules.find((schedule) => schedule.key === scheduleKey) ??
    null
  );
}

/** Returns a new view on each call (see logic/bookTree), or null until the book's outline is loaded. */
export function getBookTree({outlines, leavesByBranchKey}, bookKey) {
  return outlines[bookKey]
    ? createBookTree(outlines[bookKey], leavesByBranchKey)
    : null;
}

/** Returns the unit, or null until its branch is loaded. The result is referentially stable. */
export function selectUnit(state, unitKey) {
  return (
    getBookTree(state.catalog, getBookKey(unitKey))?.findUnit(unitKey) ?? null
  );
}

/**
 * Returns the unit's lesson in `edition`, else in another edition; null when none is published;
 * undefined until the branch's lessons are loaded.
 */
export function findLesson(lessonsByBranchKey, unitKey, edition) {
  const branchLessons = lessonsByBranchKey[getParentKey(unitKey)];
  if (!branchLessons) {
    return undefined;
  }
  const unitLessons = branchLessons.filter(
    (lesson) => lesson.unit_key === unitKey,
  );
  return (
    unitLessons.find((lesson) => lesson.edition === edition) ??
    unitLessons[0] ??
    null
  );
}

/** `findLesson` in the store's catalog. */
export function selectLesson(state, unitKey, edition) {
  return findLesson(state.catalog.lessonsByBranchKey, unitKey, edition);
}
