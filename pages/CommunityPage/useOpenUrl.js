import {Linking} from 'react-native';

import {useCore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';

/** Returns a function that hands a URL to the app that the system has for it. */
export function useOpenUrl() {
  const {snackbar} = useCore();

  return async function openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch {
      snackbar.show({message: getTranslation('community.linkError')});
    }
  };
}
