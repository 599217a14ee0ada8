import {selectDonationResult} from '../../data/donations/selectors';
import {HttpError} from '../fakes/server';
import {
  createTestCore,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';
import {DONATION_FORM, serveDonations} from './donationServer';

const HOUR_MS = 60 * 60_000;

let core;
let backend;

const getResult = () => selectDonationResult(core.store.getState());
const getOpenedUrls = () => core.services.inAppBrowser.openedUrls;
const countPolls = () =>
  core.services.server.requests.filter(({route}) =>
    route.startsWith('GET /donations/'),
  ).length;

async function submitAndReturn(status) {
  await core.donations.submit(DONATION_FORM);
  await flushAsyncWork();
  backend.setLatestState({status});
  core.services.inAppBrowser.close();
  await flushAsyncWork();
}

beforeEach(async () => {
  core = await createTestCore();
  backend = serveDonations(core.services.server);
});

test('a double tap creates one donation and opens one page', async () => {
  await Promise.all([
    core.donations.submit(DONATION_FORM),
    core.donations.submit(DONATION_FORM),
  ]);
  expect(backend.donations).toHaveLength(1);
  expect(getOpenedUrls()).toHaveLength(1);
});

test('submitting again after a failed request repeats the donation id', async () => {
  const {server} = core.services;
  server.on('POST /donations', () => {
    throw new HttpError(503, 'clearing_unavailable');
  });
  await expect(core.donations.submit(DONATION_FORM)).rejects.toThrow();
  await expect(core.donations.submit(DONATION_FORM)).rejects.toThrow();
  const [first, second] = server.requests.filter(
    ({route}) => route === 'POST /donations',
  );
  expect(second.body.id).toBe(first.body.id);
});

test('an unchanged form reopens the same page', async () => {
  await submitAndReturn('failed');
  await core.donations.submit({...DONATION_FORM, amount: '₪ 36'});
  expect(getOpenedUrls()).toEqual([getOpenedUrls()[0], getOpenedUrls()[0]]);
});

test('a changed form creates another donation', async () => {
  await submitAndReturn('failed');
  await core.donations.submit({...DONATION_FORM, amount: '100'});
  expect(backend.donations.map(({body}) => body.amount_ils)).toEqual([36, 100]);
});

test('an unchanged form creates another donation once the page has expired', async () => {
  await submitAndReturn('failed');
  jest.setSystemTime(Date.now() + 24 * HOUR_MS);
  await core.donations.submit(DONATION_FORM);
  expect(backend.donations).toHaveLength(2);
});

test('the same form after a payment is a new donation', async () => {
  await submitAndReturn('paid');
  await core.donations.submit(DONATION_FORM);
  expect(backend.donations).toHaveLength(2);
});

test.each([
  ['a retry', () => core.donations.retry()],
  [
    'a changed form',
    () => core.donations.submit({...DONATION_FORM, amount: '100'}),
  ],
])('%s opens no page when the payment has gone through', async (_, action) => {
  await submitAndReturn('failed');
  backend.setLatestState({status: 'paid'});
  await action();
  expect(getResult()).toBe('paid');
  expect(getOpenedUrls()).toHaveLength(1);
});

test('a failed donation becomes paid when the charge is confirmed later', async () => {
  await submitAndReturn('failed');
  await jest.advanceTimersByTimeAsync(60_000);
  backend.setLatestState({status: 'paid'});
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getResult()).toBe('paid');
});

test('polling continues after a request fails', async () => {
  await submitAndReturn('pending');
  core.services.server.isHanging = true;
  await jest.advanceTimersByTimeAsync(5_000);
  core.services.server.isHanging = false;
  backend.setLatestState({status: 'paid'});
  await jest.advanceTimersByTimeAsync(30_000);
  expect(getResult()).toBe('paid');
});

test.each([
  ['after payment', 'paid', true],
  ['in the background', 'pending', false],
])('polling stops %s', async (_, status, isForeground) => {
  await submitAndReturn(status);
  core.services.appState.setForeground(isForeground);
  const pollCount = countPolls();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(countPolls()).toBe(pollCount);
});

test('the status is checked when the network returns', async () => {
  await submitAndReturn('pending');
  core.services.network.setState({isOnline: false});
  expect(getResult()).toBe('offline');
  backend.setLatestState({status: 'paid'});
  core.services.network.setState({isOnline: true});
  await flushAsyncWork();
  expect(getResult()).toBe('paid');
});

test('a pending donation is picked up and announced after a restart', async () => {
  await submitAndReturn('pending');
  backend.setLatestState({status: 'paid'});
  core = await restartTestCore(core);
  expect(getResult()).toBe('paid');
  expect(JSON.stringify(core.store.getState().snackbar)).toContain('התקבלה');
});

test('an unconfirmed donation is removed after 48 hours', async () => {
  await submitAndReturn('failed');
  jest.setSystemTime(Date.now() + 48 * HOUR_MS);
  core = await restartTestCore(core);
  expect(await core.storage.listKeys('donations/')).toEqual([]);
});

test('device storage holds no ID number or receipt details', async () => {
  await submitAndReturn('pending');
  const values = await core.storage.readMany(await core.storage.listKeys(''));
  const content = JSON.stringify(values);
  expect(content).toContain(backend.donations[0].body.id);
  for (const name of ['idNumber', 'receiptName', 'receiptEmail']) {
    expect(content).not.toContain(DONATION_FORM[name]);
  }
});
