import {useCallback, useMemo} from 'react';
import {Keyboard} from 'react-native';

import {useCatalogLoad} from '../../components/useCatalogLoad';
import {useOpenPage} from '../../components/useOpenPage';
import {selectSearchIndex} from '../../data/search/selectors';
import {useCore, useStore} from '../../data/store/context';
import {searchCatalog} from '../../logic/search/searchCatalog';

export function useSearchResults(query) {
  const {search} = useCore();
  const openPage = useOpenPage();
  const {retry} = useCatalogLoad(search.prepare);
  const status = useStore((state) => state.search.status);
  const index = useStore(selectSearchIndex);
  const results = useMemo(() => searchCatalog(index, query), [index, query]);

  const openResult = useCallback(
    ({key, bookKey, isUnit}) => {
      Keyboard.dismiss();
      if (isUnit) {
        openPage('Lesson', {unitKey: key});
      } else {
        openPage(
          'Book',
          key === bookKey ? {bookKey} : {bookKey, branchKey: key},
        );
      }
    },
    [openPage],
  );

  return {status, results, retry, openResult};
}
