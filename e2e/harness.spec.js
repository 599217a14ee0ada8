const {expect, test} = require('./support/fixtures');

test('the browser and the server share the fixed date', async ({
  app,
  request,
  stack,
}) => {
  await app.launch({waitForCatalog: false});
  const response = await request.get(`${stack.apiUrl}/health`);
  const browserTime = await app.run(() => Date.now());

  expect(new Date(browserTime).toISOString()).toMatch(/^2027-01-10T/);
  expect(
    Math.abs(browserTime - Date.parse(response.headers().date)),
  ).toBeLessThan(60000);
});

test('the app restarts offline and cannot reach the API', async ({app}) => {
  await app.launch({waitForCatalog: false});
  await app.setOffline(true);
  await app.restart();

  expect(
    await app.run(async ({core}) => ({
      isOnline: core.store.getState().device.isOnline,
      errorCode: await core.api.GET('/health').catch(({code}) => code),
    })),
  ).toEqual({isOnline: false, errorCode: 'network_error'});
});
