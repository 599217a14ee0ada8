import {createSelector} from 'reselect';

import {createSearchIndex} from '../../logic/search/searchIndex';

const EMPTY_INDEX = [];

const selectLoadedIndex = createSelector(
  [
    (state) => state.catalog.books,
    (state) => state.catalog.outlines,
    (state) => state.catalog.leavesByBranchKey,
  ],
  (books, outlines, leavesByBranchKey) =>
    createSearchIndex(
      books.flatMap((book) => outlines[book.key] ?? []),
      leavesByBranchKey,
    ),
);

/** Returns an empty index during the first load, which would rebuild it for each book. */
export function selectSearchIndex(state) {
  return state.search.status === 'loading'
    ? EMPTY_INDEX
    : selectLoadedIndex(state);
}
