import {Linking} from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';

const BROWSER_OPTIONS = {
  // iOS: without shared cookies the system shows no sign-in consent dialog.
  ephemeralWebSession: true,
  // Android: the tab must survive a switch to the SMS or bank app (3-D Secure).
  showInRecents: true,
  forceCloseOnRedirection: false,
  showTitle: true,
  enableDefaultShare: false,
};

export default {
  /**
   * Resolves when the browser closes or reaches `returnUrl`. The library's
   * result is discarded, since it reports `cancel` after some successful
   * payments. A device without Custom Tabs opens its default browser, and the
   * promise resolves immediately.
   */
  async open(url, returnUrl) {
    if (await InAppBrowser.isAvailable()) {
      await InAppBrowser.openAuth(url, returnUrl, BROWSER_OPTIONS);
    } else {
      await Linking.openURL(url);
    }
  },
};
