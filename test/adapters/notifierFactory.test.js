// Only the native module is mocked, so Notifee's own validation checks every call.
import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';

import createFakeClock from '../fakes/clock';

const mockClock = createFakeClock();
jest.mock('../../adapters/clock', () => mockClock);

const pendingById = new Map();
const nativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  isChannelBlocked: jest.fn(),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(async () => ({})),
  openAlarmPermissionSettings: jest.fn(),
  openNotificationSettings: jest.fn(),
  getTriggerNotificationIds: async () => [...pendingById.keys()],
  createTriggerNotification: async (notification, trigger) =>
    pendingById.set(notification.id, {notification, trigger}),
  cancelAllNotificationsWithIds: async (ids) =>
    ids.forEach((id) => pendingById.delete(id)),
};

Platform.OS = 'android';
NativeModules.NotifeeApiModule = nativeModule;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const {AlarmType, EventType} = require('@notifee/react-native');
const createNotifier = require('../../adapters/notifierFactory').default;
const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const [, getHeadlessTask] = registerHeadlessTask.mock.calls.find(
  ([name]) => name === NOTIFICATION_EVENT,
);

const notifier = createNotifier(async (date) => ({title: 'title', body: date}));

function setSettings({
  authorizationStatus = 1,
  alarm = 1,
  isChannelBlocked = false,
}) {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: {alarm},
  });
  nativeModule.isChannelBlocked.mockResolvedValue(isChannelBlocked);
}

const getPending = () => [...pendingById.values()];
const getPendingTimes = () =>
  getPending().map(({trigger}) => new Date(trigger.timestamp).toISOString());

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-03-24T12:00:00+02:00')});
  pendingById.clear();
  setSettings({});
});

afterEach(() => jest.useRealTimers());

test('creates 21 exact one-shot triggers', async () => {
  await notifier.schedule('07:30');

  expect(getPending().map(({trigger}) => trigger)).toMatchObject(
    Array(21).fill({
      repeatFrequency: -1,
      alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
    }),
  );
});

test('posts to the created channel, with the icon and a press that opens the app', async () => {
  await notifier.schedule('07:30');

  const [{id: channelId}] = nativeModule.createChannel.mock.lastCall;
  expect(getPending()[0].notification).toMatchObject({
    body: '2027-03-25',
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: {launchActivity: 'default'},
    },
  });
});

test('R1: the triggers follow the change to summer time', async () => {
  await notifier.schedule('07:30');

  expect(getPendingTimes().slice(0, 2)).toEqual([
    '2027-03-25T05:30:00.000Z',
    '2027-03-26T04:30:00.000Z',
  ]);
});

test('R2: a refill after a missed reminder leaves one trigger for tomorrow', async () => {
  await notifier.schedule('07:30');
  jest.setSystemTime(new Date('2027-03-25T09:00:00+02:00'));
  await notifier.schedule('07:30');

  expect(
    getPendingTimes().filter((time) => time.startsWith('2027-03-26')),
  ).toEqual(['2027-03-26T04:30:00.000Z']);
});

test('R3: without the exact-alarm grant the triggers are inexact', async () => {
  setSettings({alarm: 0});
  await notifier.schedule('07:30');

  expect(getPending()[0].trigger.alarmManager.type).toBe(
    AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  );
  expect(await notifier.permission()).toEqual({
    isGranted: true,
    isExact: false,
  });
});

test("a refill keeps today's delayed alarm and cancels older ones", async () => {
  await notifier.schedule('07:30');
  jest.setSystemTime(new Date('2027-03-26T07:40:00+03:00'));
  await notifier.schedule('07:30');

  expect(getPendingTimes()[0]).toBe('2027-03-26T04:30:00.000Z');
});

test('a new time replaces every trigger', async () => {
  await notifier.schedule('07:30');
  await notifier.schedule('21:15');

  expect(getPendingTimes()).toEqual(
    Array(21).fill(expect.stringContaining(':15:00')),
  );
});

test('cancel removes every trigger', async () => {
  await notifier.schedule('07:30');
  await notifier.cancel();

  expect(getPending()).toEqual([]);
});

test.each([
  {authorizationStatus: -1},
  {authorizationStatus: 0},
  {isChannelBlocked: true},
])('permission is not granted with %p', async (settings) => {
  setSettings(settings);

  expect((await notifier.permission()).isGranted).toBe(false);
});

test.each([
  ['requestPermission', 'requestPermission'],
  ['openNotificationSettings', 'openNotificationSettings'],
  ['openAlarmSettings', 'openAlarmPermissionSettings'],
])('%s calls the native %s', async (method, nativeMethod) => {
  await notifier[method]();

  expect(nativeModule[nativeMethod]).toHaveBeenCalledTimes(1);
});

test.each([
  ['foreground', (event) => DeviceEventEmitter.emit(NOTIFICATION_EVENT, event)],
  ['background', (event) => getHeadlessTask()(event)],
])('only a press in the %s reaches the listener', async (_, emitEvent) => {
  const listener = jest.fn();
  notifier.setPressListener(listener);

  await emitEvent({type: EventType.DELIVERED, detail: {}});
  await emitEvent({type: EventType.PRESS, detail: {}});

  expect(listener).toHaveBeenCalledTimes(1);
});
