import packageJson from '../../package.json';

function loadConfig(scriptURL) {
  jest.resetModules();
  const {TurboModuleRegistry} = require('react-native');
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({getConstants: () => ({scriptURL})});
  return require('../../adapters/config').default;
}

test.each([
  [
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:8000',
  ],
  ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:8000'],
  ['file:///Keviut.app/main.jsbundle', 'http://localhost:8000'],
])('a debug build loaded from %s calls %s', (scriptURL, expectedUrl) => {
  expect(loadConfig(scriptURL).apiUrl).toBe(expectedUrl);
});

test('the version is that of package.json', () => {
  expect(loadConfig('').appVersion).toBe(packageJson.version);
});
