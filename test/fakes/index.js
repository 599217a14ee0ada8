import {randomUUID} from 'node:crypto';

import createFakeAppState from './appState';
import createFakeAudioPlayer from './audioPlayer';
import createFakeBackgroundFetch from './backgroundFetch';
import createFakeClock from './clock';
import createFakeFileSystem from './fileSystem';
import createFakeInAppBrowser from './inAppBrowser';
import createFakeKeychain from './keychain';
import createFakeKeyValueStorage from './keyValueStorage';
import createFakeLocation from './location';
import createFakeNetwork from './network';
import createFakeNotifierFactory from './notifierFactory';
import createFakePdfView from './PdfView';
import createFakeServer from './server';
import createFakeShare from './share';
import createFakeSlider from './Slider';
import createFakeTimePicker from './timePicker';
import createFakeWebSocket from './WebSocket';

/** `server` is the fake behind `fetch`. */
export default function createFakeServices() {
  const clock = createFakeClock();
  const network = createFakeNetwork();
  const server = createFakeServer({network});
  const dependencies = {clock, network, server};

  return {
    ...dependencies,
    config: {apiUrl: 'https://api.example.org', appVersion: '1.0.0'},
    createUuid: randomUUID,
    fetch: server.fetch,
    appState: createFakeAppState(dependencies),
    audioPlayer: createFakeAudioPlayer(dependencies),
    backgroundFetch: createFakeBackgroundFetch(dependencies),
    fileSystem: createFakeFileSystem(dependencies),
    inAppBrowser: createFakeInAppBrowser(dependencies),
    keychain: createFakeKeychain(dependencies),
    keyValueStorage: createFakeKeyValueStorage(dependencies),
    location: createFakeLocation(dependencies),
    notifierFactory: createFakeNotifierFactory(dependencies),
    PdfView: createFakePdfView(dependencies),
    share: createFakeShare(dependencies),
    Slider: createFakeSlider(dependencies),
    timePicker: createFakeTimePicker(dependencies),
    WebSocket: createFakeWebSocket(dependencies),
  };
}
