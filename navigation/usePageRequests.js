import {useEffect} from 'react';
import {Linking} from 'react-native';

import {useCore} from '../data/store/context';
import {getNavigateArguments, parseDeepLink} from '../logic/routes';

/** Opens the pages that views, controllers and deep links request, once `isReady`. */
export function usePageRequests(navigationRef, isReady) {
  const {store, pageRequests} = useCore();

  useEffect(() => {
    function openLink(url) {
      const link = url && parseDeepLink(url);
      if (link) {
        pageRequests.open(link.pageName, link.params);
      }
    }
    Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({url}) =>
      openLink(url),
    );
    return () => subscription.remove();
  }, [pageRequests]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    function openRequestedPage(request) {
      if (request) {
        pageRequests.clear();
        navigationRef.navigate(
          ...getNavigateArguments(request.pageName, request.params),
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
