import {AppRegistry} from 'react-native';

import appState from './adapters/appState';
import audioPlayer from './adapters/audioPlayer';
import backgroundFetch from './adapters/backgroundFetch';
import clock from './adapters/clock';
import config from './adapters/config';
import createUuid from './adapters/createUuid';
import fetch from './adapters/fetch';
import fileSystem from './adapters/fileSystem';
import inAppBrowser from './adapters/inAppBrowser';
import keychain from './adapters/keychain';
import keyValueStorage from './adapters/keyValueStorage';
import location from './adapters/location';
import network from './adapters/network';
import notifierFactory from './adapters/notifierFactory';
import PdfView from './adapters/PdfView';
import share from './adapters/share';
import Slider from './adapters/Slider';
import timePicker from './adapters/timePicker';
import App from './App';
import {name as appName} from './app.json';
import {createCore} from './data/createCore';

const core = createCore({
  appState,
  audioPlayer,
  backgroundFetch,
  clock,
  config,
  createUuid,
  fetch,
  fileSystem,
  inAppBrowser,
  keychain,
  keyValueStorage,
  location,
  network,
  notifierFactory,
  PdfView,
  share,
  Slider,
  timePicker,
  WebSocket,
});

// On iOS the scene delegate passes the link that launched the app as `initialUrl`.
function Root({initialUrl}) {
  return <App core={core} initialUrl={initialUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
audioPlayer.registerService(async () => {
  await core.start();
  await core.playback.runService();
});
backgroundFetch.registerHeadlessTask(async () => {
  await core.start();
  await core.backgroundRefresh.run();
});
