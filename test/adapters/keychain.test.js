import fs from 'node:fs';

import NativeKeychain from 'react-native-keychain/lib/commonjs/NativeKeychainManager';

import keychain from '../../adapters/keychain';

// The library's JavaScript runs; only its native module is replaced.
jest.mock('react-native-keychain/lib/commonjs/NativeKeychainManager', () => ({
  __esModule: true,
  default: {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
  },
}));

const IOS_SOURCE = fs.readFileSync(
  'node_modules/react-native-keychain/ios/RNKeychainManager/RNKeychainManager.mm',
  'utf8',
);
const SESSION = {userKey: 'user-1', token: 'token-1'};
const SERVICE_OPTIONS = expect.objectContaining({
  service: 'org.keviut.app.session',
});

test('the token is readable after the first unlock, on this device only', async () => {
  NativeKeychain.setGenericPasswordForOptions.mockResolvedValue({});

  await keychain.writeSession(SESSION);

  const [call] = NativeKeychain.setGenericPasswordForOptions.mock.calls;
  expect(call).toEqual([SERVICE_OPTIONS, 'user-1', 'token-1']);
  expect(IOS_SOURCE).toContain(
    `@"${call[0].accessible}": (__bridge NSString *)kSecAttrAccessibleAfterFirstUnlockThisDeviceOnly`,
  );
});

test('a write that the library reports as false rejects', async () => {
  NativeKeychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(keychain.writeSession(SESSION)).rejects.toThrow('failed');
});

test.each([
  [{username: 'user-1', password: 'token-1'}, SESSION],
  [false, null],
])('the credentials %j read as %j', async (credentials, expected) => {
  NativeKeychain.getGenericPasswordForOptions.mockResolvedValue(credentials);

  expect(await keychain.readSession()).toEqual(expected);
  expect(NativeKeychain.getGenericPasswordForOptions).toHaveBeenCalledWith(
    SERVICE_OPTIONS,
  );
});

test('removal resets the same service', async () => {
  await keychain.removeSession();

  expect(NativeKeychain.resetGenericPasswordForOptions).toHaveBeenCalledWith(
    SERVICE_OPTIONS,
  );
});
