import {createSelector} from 'reselect';

const NO_BOOKMARKS = [];

/**
 * A Map from lesson id to its bookmarks in playing order. The lesson with the
 * most recent edit is first.
 */
export const selectBookmarksByLessonId = createSelector(
  [(state) => state.records.bookmarks],
  (bookmarks) => {
    const newestFirst = [...bookmarks.values()]
      .filter((bookmark) => !bookmark.deleted)
      .sort((a, b) => Date.parse(b.updated_at) - Date.parse(a.updated_at));
    const bookmarksByLessonId = new Map();
    for (const bookmark of newestFirst) {
      const lessonBookmarks = bookmarksByLessonId.get(bookmark.lesson_id) ?? [];
      lessonBookmarks.push(bookmark);
      bookmarksByLessonId.set(bookmark.lesson_id, lessonBookmarks);
    }
    bookmarksByLessonId.forEach((lessonBookmarks) =>
      lessonBookmarks.sort((a, b) => a.position_seconds - b.position_seconds),
    );
    return bookmarksByLessonId;
  },
);

export function selectLessonBookmarks(state, lessonId) {
  return selectBookmarksByLessonId(state).get(lessonId) ?? NO_BOOKMARKS;
}
