// Only the native module is mocked; the library's JavaScript runs.
import {AppRegistry, DeviceEventEmitter} from 'react-native';
import nativeModule from 'react-native-background-fetch/src/NativeBackgroundFetch';

import backgroundFetch from '../../adapters/backgroundFetch';

jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
}));

const flushPromises = () => new Promise(setImmediate);

function registerAndGetHeadlessTask(task) {
  const register = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation(() => {});
  backgroundFetch.registerHeadlessTask(task);
  const [, getTask] = register.mock.lastCall;
  return getTask();
}

test('the task outlives the app and a reboot, and needs no network', async () => {
  await backgroundFetch.schedule(jest.fn());

  expect(nativeModule.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
      requiredNetworkType: 0,
    }),
  );
});

test('a fetch event is finished only after the task ends', async () => {
  let endTask;
  await backgroundFetch.schedule(
    () => new Promise((resolve) => (endTask = resolve)),
  );

  DeviceEventEmitter.emit('fetch', {taskId: 'id', timeout: false});
  await flushPromises();
  expect(nativeModule.finish).not.toHaveBeenCalled();

  endTask();
  await flushPromises();
  expect(nativeModule.finish).toHaveBeenCalledWith('id');
});

test('a timeout event is finished without running the task', async () => {
  const task = jest.fn();
  await backgroundFetch.schedule(task);

  DeviceEventEmitter.emit('fetch', {taskId: 'id', timeout: true});

  expect(task).not.toHaveBeenCalled();
  expect(nativeModule.finish).toHaveBeenCalledWith('id');
});

test('scheduling resolves to false when iOS forbids background refresh', async () => {
  nativeModule.configure.mockRejectedValueOnce(new Error('1'));

  expect(await backgroundFetch.schedule(jest.fn())).toBe(false);
});

test('a headless task is finished even when it fails', async () => {
  const runTask = registerAndGetHeadlessTask(() =>
    Promise.reject(new Error('failed')),
  );

  await expect(runTask({taskId: 'id', timeout: false})).rejects.toThrow(
    'failed',
  );
  expect(nativeModule.finish).toHaveBeenCalledWith('id');
});

test('a headless timeout is finished without running the task', async () => {
  const task = jest.fn();

  await registerAndGetHeadlessTask(task)({taskId: 'id', timeout: true});

  expect(task).not.toHaveBeenCalled();
  expect(nativeModule.finish).toHaveBeenCalledWith('id');
});
