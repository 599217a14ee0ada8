import {I18nManager} from 'react-native';

// The native projects force right-to-left layout; react-native-web has no such
// setting. Libraries read it while they load, so this is the first import.
I18nManager.isRTL = true;
I18nManager.getConstants = () => ({isRTL: true});
