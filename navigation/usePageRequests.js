import {useEffect} from 'react';

import {useCore} from '../data/store/context';
import {getNavigateArguments} from '../logic/routes';

/** Opens the pages that views, controllers and deep links request, once `isReady`. */
export function usePageRequests(navigationRef, isReady) {
  const {store, pageRequests} = useCore();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    function openRequestedPage(request) {
      if (request) {
        pageRequests.clear();
        navigationRef.navigate(
          ...getNavigateArguments(
            request.pageName,
            request.params,
            navigationRef.getCurrentRoute()?.name,
          ),
        );
      }
    }
    return store.subscribe(
      (state) => state.pageRequests.request,
      openRequestedPage,
      {fireImmediately: true},
    );
  }, [isReady, navigationRef, pageRequests, store]);
}
