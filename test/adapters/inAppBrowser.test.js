import fs from 'node:fs';
import {Linking} from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';
import inAppBrowser from '../../adapters/inAppBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  isAvailable: jest.fn(),
  openAuth: jest.fn(),
}));

const LIBRARY_DIRECTORY = 'node_modules/react-native-inappbrowser-reborn';
const NATIVE_SOURCE = [
  'android/src/main/java/com/proyecto26/inappbrowser/RNInAppBrowser.java',
  'ios/RNInAppBrowser.m',
]
  .map((path) => fs.readFileSync(`${LIBRARY_DIRECTORY}/${path}`, 'utf8'))
  .join('\n');
const PAGE_URL = 'https://example.org/pay';
const RETURN_URL = 'keviut://donation';

beforeEach(() => {
  jest.clearAllMocks();
  InAppBrowser.isAvailable.mockResolvedValue(true);
  InAppBrowser.openAuth.mockResolvedValue({type: 'cancel'});
});

test('opens a session that survives an app switch and ends at the return URL', async () => {
  await inAppBrowser.open(PAGE_URL, RETURN_URL);
  expect(InAppBrowser.openAuth).toHaveBeenCalledWith(
    PAGE_URL,
    RETURN_URL,
    expect.objectContaining({
      showInRecents: true,
      forceCloseOnRedirection: false,
    }),
  );
});

test('passes only options that the native modules read', async () => {
  await inAppBrowser.open(PAGE_URL, RETURN_URL);
  for (const name of Object.keys(InAppBrowser.openAuth.mock.calls[0][2])) {
    expect(NATIVE_SOURCE).toContain(`"${name}"`);
  }
});

test('does not expose the cancel result of the library', async () => {
  expect(await inAppBrowser.open(PAGE_URL, RETURN_URL)).toBeUndefined();
});

test('uses the default browser when Custom Tabs are unavailable', async () => {
  InAppBrowser.isAvailable.mockResolvedValue(false);
  await inAppBrowser.open(PAGE_URL, RETURN_URL);
  expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
});
