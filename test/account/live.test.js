import {MAX_BACKOFF_DELAY_MS} from '../../logic/backoff';
import {flushAsyncWork} from '../support/createTestCore';
import {createAccountBackend} from './accountBackend';
import {getRequests, launchDevice, signIn} from './devices';

let core;
beforeEach(async () => {
  core = await launchDevice(createAccountBackend());
});

function getOpenSockets() {
  return core.services.WebSocket.instances.filter(({isClosed}) => !isClosed);
}

test.each([
  ['catalog', 'catalog', 'refresh'],
  ['dedications', 'dedications', 'refresh'],
  ['community', 'community', 'refresh'],
  ['progress', 'sync', 'syncNow'],
])('the %s topic calls %s.%s', (topic, controllerName, methodName) => {
  const method = jest.spyOn(core[controllerName], methodName);

  getOpenSockets()[0].onmessage({data: JSON.stringify({topic})});

  expect(method).toHaveBeenCalledTimes(1);
});

test('sign-in reconnects and sends the token in a message, not in the URL', async () => {
  await signIn(core);

  getOpenSockets()[0].onopen();

  expect(getOpenSockets()).toMatchObject([
    {url: 'wss://api.example.org/live', sentMessages: ['{"token":"token-0"}']},
  ]);
});

test('there is no connection in the background', async () => {
  core.services.appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(getOpenSockets()).toEqual([]);
});

test('a dropped connection is replaced and the catalog refreshed', async () => {
  const requestCount = getRequests(core, 'GET /catalog').length;
  getOpenSockets()[0].close();

  await jest.advanceTimersByTimeAsync(2000);
  getOpenSockets()[0].onopen();
  await flushAsyncWork();

  expect(getRequests(core, 'GET /catalog')).toHaveLength(requestCount + 1);
});
