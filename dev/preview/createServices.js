import {version} from '../../package.json';
import appState from './services/appState';
import audioPlayer from './services/audioPlayer';
import backgroundFetch from './services/backgroundFetch';
import clock from './services/clock';
import fileSystem from './services/fileSystem';
import inAppBrowser from './services/inAppBrowser';
import keychain from './services/keychain';
import keyValueStorage from './services/keyValueStorage';
import location from './services/location';
import network from './services/network';
import notifierFactory from './services/notifierFactory';
import PdfView from './services/PdfView';
import share from './services/share';
import Slider from './services/Slider';
import timePicker from './services/timePicker';

export default function createServices({apiUrl}) {
  return {
    appState,
    audioPlayer,
    backgroundFetch,
    clock,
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
    config: {apiUrl, appVersion: version},
    createUuid: () => window.crypto.randomUUID(),
    fetch: (request) => window.fetch(request),
    WebSocket: window.WebSocket,
  };
}
