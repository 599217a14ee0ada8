import {useCallback} from 'react';
import {useShallow} from 'zustand/react/shallow';

import {
  selectBookProgress,
  selectStartedBookKeys,
} from '../data/achievements/selectors';
import {useCore, useStore} from '../data/store/context';
import {useCatalogLoad} from './useCatalogLoad';

/**
 * Returns each book's progress, and loads the outlines that it depends on.
 * `isLoaded` is false until those of every started book are in the store.
 */
export function useBookProgress() {
  const {catalog} = useCore();
  const startedBookKeys = useStore(useShallow(selectStartedBookKeys));
  const isLoaded = useStore((state) =>
    startedBookKeys.every((bookKey) => state.catalog.outlines[bookKey]),
  );
  const {error, retry} = useCatalogLoad(
    useCallback(async () => {
      await Promise.all(
        startedBookKeys.map((bookKey) => catalog.loadOutline(bookKey)),
      );
    }, [catalog, startedBookKeys]),
  );

  return {bookProgress: useStore(selectBookProgress), isLoaded, error, retry};
}
