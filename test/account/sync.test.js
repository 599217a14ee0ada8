import {selectCompletionsByDate} from '../../data/completions/selectors';
import {createCore} from '../../data/createCore';
import {POSITION_UPLOAD_DELAY_MS} from '../../data/sync/syncController';
import {HttpError} from '../fakes/server';
import {flushAsyncWork, restartTestCore} from '../support/createTestCore';
import {createAccountBackend} from './accountBackend';
import {
  EMAIL,
  HOUR_MS,
  MINUTE_MS,
  createCompletion,
  createProgressEntry,
  getRecords,
  getRequests,
  launchDevice,
  launchSignedInDevice,
  saveRecords,
  setOnline,
} from './devices';

let backend;
beforeEach(() => {
  backend = createAccountBackend();
});

const getUnsentCount = (core) => core.store.getState().records.unsentCount;

function setClockError(core, errorMs) {
  core.services.clock.now = () => Date.now() + errorMs;
}

test('S1: a pull that finishes before the push keeps the offline listening', async () => {
  const core = await launchSignedInDevice(backend);
  await saveRecords(core, 'progressEntries', createProgressEntry(120));
  await core.sync.syncNow();
  const serverEntries = backend.getRecords(EMAIL, 'progress_entries');
  await setOnline(core, false);
  jest.setSystemTime(Date.now() + HOUR_MS);
  await saveRecords(core, 'progressEntries', createProgressEntry(480));
  const restarted = await restartTestCore(core);

  restarted.records
    .getRecordSet()
    .applyPulled('progressEntries', serverEntries);
  await setOnline(restarted, true);

  const expected = [createProgressEntry(480)];
  expect(getRecords(restarted, 'progressEntries')).toMatchObject(expected);
  expect(backend.getRecords(EMAIL, 'progress_entries')).toMatchObject(expected);
});

test.each([
  ['A then B', [0, 1, 0]],
  ['B then A', [1, 0, 1]],
])('S2: later playback does not erase a completion (%s)', async (_, order) => {
  const devices = [
    await launchSignedInDevice(backend),
    await launchSignedInDevice(backend),
  ];
  for (const core of devices) {
    await setOnline(core, false);
  }
  await saveRecords(devices[0], 'progressEntries', createProgressEntry(540));
  await saveRecords(devices[0], 'completions', createCompletion());
  jest.setSystemTime(Date.now() + HOUR_MS);
  await saveRecords(devices[1], 'progressEntries', createProgressEntry(5));

  for (const index of order) {
    await setOnline(devices[index], true);
    await devices[index].sync.syncNow();
  }

  for (const core of devices) {
    expect(getRecords(core, 'completions')).toMatchObject([{completed: true}]);
  }
});

test('S3: a completion synced on Wednesday keeps its Monday study date', async () => {
  const core = await launchSignedInDevice(backend);
  await setOnline(core, false);
  jest.setSystemTime(new Date('2027-01-11T08:00:00+02:00'));
  core.device.refreshDates();
  core.completions.mark('bavli/temurah/22');
  jest.setSystemTime(new Date('2027-01-13T08:00:00+02:00'));
  await setOnline(core, true);

  const newDevice = await launchSignedInDevice(backend);

  const byDate = selectCompletionsByDate(newDevice.store.getState());
  expect(Array.from(byDate.keys())).toEqual(['2027-01-11']);
});

test('anonymous progress stays on the device', async () => {
  const core = await launchDevice(backend);

  await saveRecords(core, 'completions', createCompletion());

  expect(await core.sync.syncNow()).toBe(false);
  expect(getRequests(core, 'PUT /progress')).toEqual([]);
});

test('a long history goes up in bounded batches and comes down in pages', async () => {
  const core = await launchSignedInDevice(backend);
  const completions = Array.from({length: 1200}, () => createCompletion());

  await saveRecords(core, 'completions', completions);
  const newDevice = await launchSignedInDevice(backend);

  expect(
    getRequests(core, 'PUT /progress').map(({body}) => body.completions.length),
  ).toEqual([500, 500, 200]);
  expect(getRecords(newDevice, 'completions')).toHaveLength(1200);
});

test('playback positions upload once a minute', async () => {
  const core = await launchSignedInDevice(backend);
  for (const seconds of [10, 20, 30]) {
    await saveRecords(core, 'progressEntries', createProgressEntry(seconds));
  }

  await jest.advanceTimersByTimeAsync(POSITION_UPLOAD_DELAY_MS);

  expect(getRequests(core, 'PUT /progress')).toMatchObject([
    {body: {progress_entries: [{position_seconds: 30}]}},
  ]);
});

test('leaving the app uploads the position at once', async () => {
  const core = await launchSignedInDevice(backend);
  await saveRecords(core, 'progressEntries', createProgressEntry(10));

  core.services.appState.setForeground(false);
  await flushAsyncWork();

  expect(getUnsentCount(core)).toBe(0);
});

test('a refused upload is retried with backoff until it succeeds', async () => {
  const core = await launchSignedInDevice(backend);
  core.services.server.on('PUT /progress', () => {
    throw new HttpError(503, 'service_unavailable');
  });
  await saveRecords(core, 'completions', createCompletion());

  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect([5, 6]).toContain(getRequests(core, 'PUT /progress').length);
  expect(core.store.getState().sync.status).toBe('failed');

  backend.serve(core.services.server);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(getUnsentCount(core)).toBe(0);
});

test('an edit made during its upload stays unsent', async () => {
  const core = await launchSignedInDevice(backend);
  await saveRecords(core, 'progressEntries', createProgressEntry(10));
  core.services.server.on('PUT /progress', (request) => {
    core.records.save('progressEntries', createProgressEntry(20));
    return backend.handlers['PUT /progress'](request);
  });

  await core.sync.syncNow();

  expect(
    core.records.getRecordSet().getUnsentRecords('progressEntries'),
  ).toMatchObject([createProgressEntry(20)]);
});

test('an invalid record is kept, is sent once, and blocks no other', async () => {
  const core = await launchSignedInDevice(backend);
  const validCompletion = createCompletion();

  await saveRecords(core, 'completions', [
    createCompletion({unit_key: ''}),
    validCompletion,
  ]);
  await core.sync.syncNow();

  expect(backend.getRecords(EMAIL, 'completions')).toMatchObject([
    validCompletion,
  ]);
  expect(getRequests(core, 'PUT /progress')).toHaveLength(1);
  expect(getUnsentCount(core)).toBe(1);
});

test('a fast clock restamps once and keeps the offset across a restart', async () => {
  const core = await launchSignedInDevice(backend);
  setClockError(core, HOUR_MS);
  await saveRecords(core, 'completions', createCompletion());
  await setOnline(core, false);

  const restarted = await restartTestCore(core);
  await saveRecords(restarted, 'completions', createCompletion());
  await setOnline(restarted, true);

  const expected = {updated_at: new Date().toISOString()};
  expect(backend.getRecords(EMAIL, 'completions')).toMatchObject([
    expected,
    expected,
  ]);
  expect(getRequests(core, 'PUT /progress')).toHaveLength(3);
});

test('a restamped undo is later than the completion that it revokes', async () => {
  const first = await launchSignedInDevice(backend);
  setClockError(first, 4 * MINUTE_MS);
  await saveRecords(first, 'completions', createCompletion());
  const second = await launchSignedInDevice(backend);
  setClockError(second, HOUR_MS);

  await saveRecords(second, 'completions', {
    ...getRecords(second, 'completions')[0],
    completed: false,
  });

  expect(backend.getRecords(EMAIL, 'completions')[0].completed).toBe(false);
});

test('the server restores the records of a corrupt partition', async () => {
  const core = await launchSignedInDevice(backend);
  await saveRecords(core, 'completions', createCompletion());
  const {values} = core.services.keyValueStorage;
  const key = Array.from(values.keys()).find((name) =>
    /completions/.test(name),
  );
  values.set(key, '[[');

  expect(getRecords(await restartTestCore(core), 'completions')).toHaveLength(
    1,
  );
});

test('the stored cursor does not pass records that a full disk lost', async () => {
  const first = await launchSignedInDevice(backend);
  const second = await launchSignedInDevice(backend);
  await saveRecords(first, 'completions', createCompletion());
  second.services.keyValueStorage.isFull = true;
  await second.sync.syncNow();

  second.stop();
  second.services.keyValueStorage.isFull = false;

  expect(getRecords(await restartTestCore(second), 'completions')).toHaveLength(
    1,
  );
});

test('a sync does not move the playing lesson', async () => {
  const first = await launchSignedInDevice(backend);
  const second = await launchSignedInDevice(backend);
  await first.playback.playUnit('bavli/temurah/21');
  await flushAsyncWork();
  first.services.audioPlayer.advancePlayback(30);
  const {lesson, positionSeconds} = first.store.getState().playback;
  jest.setSystemTime(Date.now() + MINUTE_MS);
  await saveRecords(second, 'progressEntries', {
    ...createProgressEntry(400),
    id: lesson.id,
  });

  await second.sync.syncNow();
  await first.sync.syncNow();

  expect(getRecords(first, 'progressEntries')[0].position_seconds).toBe(400);
  expect(first.store.getState().playback).toMatchObject({
    status: 'playing',
    positionSeconds,
  });
});

test('a background refresh that launches the app uploads the unsent records', async () => {
  const core = await launchSignedInDevice(backend);
  await setOnline(core, false);
  await saveRecords(core, 'completions', createCompletion());
  core.stop();
  core.services.appState.setForeground(false);
  core.services.network.setState({isOnline: true});
  const headlessCore = createCore(core.services);

  await headlessCore.start();
  await headlessCore.backgroundRefresh.run();
  headlessCore.stop();

  expect(backend.getRecords(EMAIL, 'completions')).toHaveLength(1);
});
