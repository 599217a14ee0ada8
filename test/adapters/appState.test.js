import {AppState} from 'react-native';

import appState from '../../adapters/appState';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the state %s reports isForeground %s', (state, expected) => {
  const listener = jest.fn();
  appState.subscribe(listener);

  AppState.addEventListener.mock.calls[0][1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
