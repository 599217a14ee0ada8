import {useEffect} from 'react';
import {Linking} from 'react-native';

import {useOpenPage} from '../components/useOpenPage';
import {parseDeepLink} from '../logic/routes';

/** Opens the page of the link that launched the app, and of each later link. */
export function useDeepLinks(initialUrl) {
  const openPage = useOpenPage();

  useEffect(() => {
    function openLink(url) {
      const link = url && parseDeepLink(url);
      if (link) {
        openPage(link.pageName, link.params);
      }
    }
    Linking.getInitialURL().then((url) => openLink(initialUrl ?? url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      openLink(url),
    );
    return () => subscription.remove();
  }, [initialUrl, openPage]);
}
