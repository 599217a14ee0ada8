import {useCallback, useEffect, useMemo, useRef, useState} from 'react';

import {useBookProgress} from '../../components/useBookProgress';
import {useOpenPage} from '../../components/useOpenPage';
import {useCore, useStore} from '../../data/store/context';
import {selectActiveFollows} from '../../data/tracks/selectors';

const isSingleBook = ({book}) => book.collection_kind === 'single';

function createRows(bookProgress) {
  const collectionBooks = bookProgress.filter(
    (progress) => !isSingleBook(progress),
  );
  const singleBooks = bookProgress.filter(isSingleBook);
  return [
    ...collectionBooks.map((progress, index) => ({
      type: 'book',
      key: progress.book.key,
      progress,
      isStart: index === 0,
      isEnd: index === collectionBooks.length - 1,
    })),
    ...(singleBooks.length > 0
      ? [{type: 'shelf', key: 'shelf', singleBooks}]
      : []),
  ];
}

/** Loads the followed books, so that the likeliest next page opens without a skeleton. */
function usePreloadedBooks() {
  const {catalog} = useCore();
  const follows = useStore(selectActiveFollows);

  useEffect(() => {
    // Book reports a failure when it is opened.
    Promise.allSettled(
      follows.map((follow) => catalog.loadBook(follow.book_key)),
    );
  }, [catalog, follows]);
}

export function useLibraryPage() {
  const {analytics, catalog, search} = useCore();
  const openPage = useOpenPage();
  const status = useStore((state) => state.catalog.status);
  const errorCode = useStore((state) => state.catalog.errorCode);
  const {bookProgress} = useBookProgress();
  const [query, setQuery] = useState('');
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  const isSearchTracked = useRef(false);
  usePreloadedBooks();

  function changeQuery(text) {
    if (text !== '' && !isSearchTracked.current) {
      analytics.track('search');
    }
    isSearchTracked.current = text !== '';
    setQuery(text);
  }

  const openBook = useCallback(
    (bookKey) => {
      setIsGuideVisible(false);
      openPage('Book', {bookKey});
    },
    [openPage],
  );

  return {
    status,
    error: {code: errorCode},
    retry: catalog.refresh,
    bookProgress,
    rows: useMemo(() => createRows(bookProgress), [bookProgress]),
    query,
    changeQuery,
    prepareSearch: search.prepare,
    openBook,
    isGuideVisible,
    setIsGuideVisible,
  };
}
