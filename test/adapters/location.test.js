import fs from 'node:fs';
import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import location from '../../adapters/location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ANDROID_OPTIONS_SOURCE = fs.readFileSync(
  'node_modules/react-native-geolocation-service/android/src/main/java/com/agontuk/RNFusedLocation/LocationOptions.java',
  'utf8',
);
const TIMEOUT_ERROR = {code: 3, message: 'Location request timed out.'};

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', true],
  ['denied', false],
  ['disabled', false],
  ['restricted', false],
])('the iOS status %s resolves to %s', async (status, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Geolocation.requestAuthorization.mockResolvedValue(status);
  expect(await location.requestPermission()).toBe(expected);
  expect(Geolocation.requestAuthorization).toHaveBeenCalledWith('whenInUse');
});

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
])('the Android result %s resolves to %s', async (result, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
  expect(await location.requestPermission()).toBe(expected);
  expect(PermissionsAndroid.request).toHaveBeenCalledWith(
    'android.permission.ACCESS_COARSE_LOCATION',
  );
});

test('resolves to the coordinates', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({coords: {latitude: 31.7, longitude: 35.2}}),
  );
  expect(await location.getPosition()).toEqual({lat: 31.7, lng: 35.2});
});

test('resolves to null after a timeout', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError(TIMEOUT_ERROR),
  );
  expect(await location.getPosition()).toBeNull();
});

test('passes a timeout, and only options that the native module reads', () => {
  Geolocation.getCurrentPosition.mockReset();
  location.getPosition();
  const options = Geolocation.getCurrentPosition.mock.calls[0][2];
  expect(options.timeout).toBe(10000);
  for (const name of Object.keys(options)) {
    expect(ANDROID_OPTIONS_SOURCE).toContain(`"${name}"`);
  }
});
