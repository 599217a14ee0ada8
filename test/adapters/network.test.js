import NetInfo from '@react-native-community/netinfo';

import network from '../../adapters/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

const [configuration] = NetInfo.configure.mock.calls[0];

test("turns off the library's requests to a third-party address", () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [
    {type: 'wifi', isConnected: true},
    {isOnline: true, isCellular: false},
  ],
  [
    {type: 'cellular', isConnected: true},
    {isOnline: true, isCellular: true},
  ],
  [
    {type: 'none', isConnected: false},
    {isOnline: false, isCellular: false},
  ],
  [
    {type: 'unknown', isConnected: null},
    {isOnline: true, isCellular: false},
  ],
])('maps %j to %j', async (libraryState, expected) => {
  NetInfo.fetch.mockResolvedValue(libraryState);

  expect(await network.getState()).toEqual(expected);
});

test('reports a change to its subscriber', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  NetInfo.addEventListener.mock.calls[0][0]({type: 'none', isConnected: false});

  expect(listener).toHaveBeenCalledWith({isOnline: false, isCellular: false});
});
