import * as fetchPolyfill from 'whatwg-fetch';

import fetch from '../../adapters/fetch';
import {createApi, REQUEST_TIMEOUT_MS} from '../../data/api/client';

const createTestApi = () =>
  createApi({config: {apiUrl: 'https://api.test'}, fetch});
let xhr;

class FakeXMLHttpRequest {
  headers = {};
  open = jest.fn();
  send = jest.fn();

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  abort() {
    this.onabort();
  }

  respond(status, responseText) {
    Object.assign(this, {status, responseText}).onload();
  }
}

// Runs promise callbacks and no timer, like Android in the background.
const flushMicrotasks = () => new Promise(process.nextTick);

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick']});
  // The classes that React Native installs, in place of Node's.
  const {Headers, Request, Response} = fetchPolyfill;
  Object.assign(global, {Headers, Request, Response});
  xhr = new FakeXMLHttpRequest();
  global.XMLHttpRequest = jest.fn(() => xhr);
});

test('the method, address, token and JSON body reach XMLHttpRequest', async () => {
  const client = createTestApi();
  client.setToken('secret');

  client.PUT('/progress', {body: {note: 'שלום'}});
  await flushMicrotasks();

  expect(xhr.open).toHaveBeenCalledWith('PUT', 'https://api.test/progress');
  expect(xhr.headers).toEqual({
    authorization: 'Bearer secret',
    'content-type': 'application/json',
  });
  expect(xhr.send).toHaveBeenCalledWith('{"note":"שלום"}');
});

test('a GET has no body', async () => {
  createTestApi().GET('/catalog');
  await flushMicrotasks();

  expect(xhr.send).toHaveBeenCalledWith(null);
});

test.each([
  [200, '{"version":"7"}', {version: '7'}],
  [204, '', undefined],
])('a %d response resolves while no timer runs', async (status, text, body) => {
  const result = createTestApi().GET('/catalog');
  await flushMicrotasks();

  xhr.respond(status, text);

  await expect(result).resolves.toEqual(body);
});

test("an error response keeps its status and the server's code", async () => {
  const result = createTestApi().GET('/catalog');
  await flushMicrotasks();

  xhr.respond(404, '{"code":"not_found"}');

  await expect(result).rejects.toMatchObject({code: 'not_found', status: 404});
});

test.each(['onerror', 'ontimeout'])(
  '%s rejects while no timer runs',
  async (handlerName) => {
    const result = createTestApi().GET('/catalog');
    await flushMicrotasks();

    xhr[handlerName]();

    await expect(result).rejects.toMatchObject({code: 'network_error'});
  },
);

test("the client's timeout aborts the request before the native one", async () => {
  const result = createTestApi().GET('/catalog');
  await flushMicrotasks();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({code: 'timeout'});
  expect(xhr.timeout).toBeGreaterThan(REQUEST_TIMEOUT_MS);
});
