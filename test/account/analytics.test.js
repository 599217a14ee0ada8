import {ANALYTICS_FLUSH_DELAY_MS} from '../../data/analytics/analyticsController';
import {createAccountBackend} from './accountBackend';
import {getRequests, launchSignedInDevice, setOnline} from './devices';

let core;
beforeEach(async () => {
  core = await launchSignedInDevice(createAccountBackend());
  core.services.server.on('POST /analytics', () => undefined);
});

test('a signed-in device sends only counts, with no token', async () => {
  core.analytics.track('search');
  core.analytics.track('search');

  await jest.advanceTimersByTimeAsync(ANALYTICS_FLUSH_DELAY_MS);

  expect(getRequests(core, 'POST /analytics')).toEqual([
    {
      route: 'POST /analytics',
      query: {},
      headers: {'content-type': 'application/json'},
      body: {counts: {app_open: 1, search: 2}},
    },
  ]);
});

test('counts from offline time are sent later, within the limit', async () => {
  await setOnline(core, false);
  for (let count = 0; count < 150; count += 1) {
    core.analytics.track('search');
  }
  await core.analytics.flush();

  await setOnline(core, true);
  await core.analytics.flush();

  expect(getRequests(core, 'POST /analytics')).toMatchObject([
    {body: {counts: {app_open: 1, search: 100}}},
  ]);
});
