import {useCallback} from 'react';

import {useCatalogLoad} from '../../components/useCatalogLoad';
import {useOpenPage} from '../../components/useOpenPage';
import {selectBook} from '../../data/catalog/selectors';
import {useCore, useStore} from '../../data/store/context';

export function useBookPage(bookKey) {
  const {catalog} = useCore();
  const openPage = useOpenPage();
  const book = useStore((state) => selectBook(state, bookKey));
  const isCatalogReady = useStore((state) => state.catalog.status === 'ready');
  const isLoaded = useStore(({catalog: {outlines, leavesByBranchKey}}) =>
    Boolean(
      outlines[bookKey]?.every((branch) => leavesByBranchKey[branch.key]),
    ),
  );
  const {error, retry} = useCatalogLoad(
    useCallback(() => catalog.loadBook(bookKey), [bookKey, catalog]),
  );

  return {
    book,
    isLoaded,
    isMissing: isCatalogReady && !book,
    error,
    retry,
    openLibrary: () => openPage('Library'),
  };
}
