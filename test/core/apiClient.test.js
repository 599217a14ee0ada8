import {createApi, REQUEST_TIMEOUT_MS} from '../../data/api/client';
import {HttpError} from '../fakes/server';
import {createTestServices} from '../support/createTestCore';

let services;
let api;

beforeEach(() => {
  services = createTestServices();
  api = createApi(services);
  services.server.on('GET /progress', () => {
    throw new HttpError(401, 'token_expired');
  });
});

test('throws the code and status of a server error', async () => {
  await expect(api.GET('/progress')).rejects.toMatchObject({
    code: 'token_expired',
    status: 401,
  });
});

test('throws network_error when offline', async () => {
  services.network.setState({isOnline: false});

  await expect(api.GET('/catalog')).rejects.toMatchObject({
    code: 'network_error',
  });
});

test('throws timeout after 20 seconds without a response', async () => {
  services.server.isHanging = true;
  const outcome = api.GET('/catalog').catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({code: 'timeout'});
});

test("treats a captive portal's HTML as a network error", async () => {
  const fetch = async () => new Response('<html></html>');

  await expect(
    createApi({...services, fetch}).GET('/catalog'),
  ).rejects.toMatchObject({code: 'network_error'});
});

test('sends the token as a bearer header', async () => {
  api.setToken('secret');

  await api.GET('/catalog');

  expect(services.server.requests[0].headers.authorization).toBe(
    'Bearer secret',
  );
});

test('sends no token on an anonymous request', async () => {
  api.setToken('secret');

  await api.anonymous.GET('/catalog');

  expect(services.server.requests[0].headers.authorization).toBeUndefined();
});

test('reports a 401 for the current token', async () => {
  const listener = jest.fn();
  api.onUnauthorized(listener);
  api.setToken('secret');

  await expect(api.GET('/progress')).rejects.toThrow();

  expect(listener.mock.calls[0][0].code).toBe('token_expired');
});

test('does not report a 401 for a token that was replaced meanwhile', async () => {
  const listener = jest.fn();
  api.onUnauthorized(listener);
  api.setToken('previous');
  const request = api.GET('/progress');

  api.setToken('renewed');
  await expect(request).rejects.toThrow();

  expect(listener).not.toHaveBeenCalled();
});
