import {flushAsyncWork} from '../support/createTestCore';
import createCoreWithReminder from './coreWithReminder';

const LATER = '2027-01-20T12:00:00+02:00';

async function createBackgroundCore() {
  const {core, notifier} = await createCoreWithReminder();
  core.services.appState.setForeground(false);
  await flushAsyncWork();
  notifier.advanceClockTo(LATER);
  return {core, notifier};
}

async function runScheduledTask(core) {
  core.services.backgroundFetch.runTask();
  await flushAsyncWork();
}

test('reminders are refilled while every request hangs', async () => {
  const {core, notifier} = await createBackgroundCore();
  core.services.server.isHanging = true;

  await runScheduledTask(core);

  expect(notifier.pending).toHaveLength(21);
});

test("an editor's schedule change reaches the reminders", async () => {
  const {core, notifier} = await createBackgroundCore();
  const {catalog} = core.services.server;
  catalog.schedules.find(({key}) => key === 'daf_yomi').name_he = 'דף ביום';
  catalog.version += 1;

  await runScheduledTask(core);

  expect(notifier.pending[0].content.body).toMatch(/^דף ביום: /);
});

test('lessons are prefetched for the current date, not the one at launch', async () => {
  const {core} = await createBackgroundCore();
  const prefetchDates = [];
  jest.spyOn(core.downloads, 'prefetch').mockImplementation(async () => {
    prefetchDates.push(core.store.getState().device.israelDate);
  });

  await runScheduledTask(core);

  expect(prefetchDates).toEqual(['2027-01-20']);
});

test('a failed catalog refresh stops neither sync nor prefetch', async () => {
  const {core} = await createBackgroundCore();
  jest.spyOn(core.catalog, 'refresh').mockRejectedValue(new Error('failed'));
  const syncNow = jest.spyOn(core.sync, 'syncNow');
  const prefetch = jest.spyOn(core.downloads, 'prefetch');

  await runScheduledTask(core);

  expect(syncNow).toHaveBeenCalledTimes(1);
  expect(prefetch).toHaveBeenCalledTimes(1);
});
