import {useCallback, useMemo, useRef, useState} from 'react';

import {useBookProgress} from '../../components/useBookProgress';
import {useOpenPage} from '../../components/useOpenPage';
import {useCore, useStore} from '../../data/store/context';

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

export function useLibraryPage() {
  const {analytics, catalog, search} = useCore();
  const openPage = useOpenPage();
  const status = useStore((state) => state.catalog.status);
  const errorCode = useStore((state) => state.catalog.errorCode);
  const {bookProgress} = useBookProgress();
  const [query, setQuery] = useState('');
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  const isSearchTracked = useRef(false);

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
