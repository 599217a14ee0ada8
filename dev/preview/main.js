import './forceRightToLeft';
import './phoneBehavior';
import {createRoot} from 'react-dom/client';
import {StyleSheet, View} from 'react-native';

import App from '../../App';
import {createCore} from '../../data/createCore';
import createServices from './createServices';
import {setFontScale} from './fontScale';

// FlashList renders every row of a detached screen in a browser.
const NAVIGATOR_OPTIONS = {detachInactiveScreens: false};

const services = createServices({apiUrl: `${window.location.origin}/api`});
const core = createCore(services);

window.keviutPreview = {core, services, setFontScale};

// react-native-web resolves start and end from the nearest view's `dir`.
createRoot(document.getElementById('root')).render(
  <View dir="rtl" style={StyleSheet.absoluteFill}>
    <App core={core} navigatorOptions={NAVIGATOR_OPTIONS} />
  </View>,
);
