import {screen} from '@testing-library/react-native';

import {createTestCore} from '../support/createTestCore';
import {pressButton, renderApp, runAndFlush} from '../support/renderApp';

async function renderSettings() {
  const core = await createTestCore();
  await renderApp(core, 'Settings');
  return {core, notifier: core.services.notifierFactory};
}

test.each([
  ['showDedications', {showDedications: true}],
  ['autoDownload', {autoDownload: false}],
  ['wifiOnly', {wifiOnly: false}],
  ['autoPlayNext', {autoPlayNext: true}],
  ['theme.dark', {theme: 'dark'}],
  ['region.diaspora', {region: 'diaspora'}],
  ['reminder', {reminderTime: '07:30'}],
])('the %s control changes its setting', async (control, expectedSettings) => {
  const {core} = await renderSettings();

  await pressButton(`settings.${control}`);

  expect(core.store.getState().settings).toMatchObject(expectedSettings);
});

test('a storage limit is chosen from a sheet', async () => {
  const {core} = await renderSettings();

  await pressButton('settings.storageLimit');
  await pressButton('settings.storageLimitSheet.5000000000');

  expect(core.store.getState().settings.storageLimitBytes).toBe(5e9);
});

test('a picked time is scheduled', async () => {
  const {core, notifier} = await renderSettings();
  core.services.timePicker.nextTime = '21:15';

  await pressButton('settings.reminder');
  await pressButton('settings.reminder.time');

  expect(notifier.calls.at(-1)).toEqual(['schedule', '21:15']);
});

test('turning the reminder off and on keeps the picked time', async () => {
  const {core} = await renderSettings();
  core.services.timePicker.nextTime = '21:15';
  await pressButton('settings.reminder');
  await pressButton('settings.reminder.time');

  await pressButton('settings.reminder');
  await pressButton('settings.reminder');

  expect(screen.getByTestId('settings.reminder.time')).toHaveTextContent(
    '21:15',
  );
});

test('a refused permission shows a link to the system settings', async () => {
  const {notifier} = await renderSettings();
  notifier.isPromptAccepted = false;

  await pressButton('settings.reminder');
  await pressButton('settings.reminder.noticeAction');

  expect(screen.getByTestId('settings.reminder.notice')).toHaveTextContent(
    /חסומות/,
  );
  expect(notifier.calls.at(-1)).toEqual(['openNotificationSettings']);
});

test('a permission granted in the system settings takes effect on return', async () => {
  const {core, notifier} = await renderSettings();
  notifier.isPromptAccepted = false;
  await pressButton('settings.reminder');

  await runAndFlush(() => core.services.appState.setForeground(false));
  notifier.permission.isGranted = true;
  await runAndFlush(() => core.services.appState.setForeground(true));

  expect(screen.queryByTestId('settings.reminder.notice')).toBeNull();
  expect(notifier.pending).toHaveLength(21);
});

test('R3: with exact alarms denied, reminders exist and Settings says they may be late', async () => {
  const {notifier} = await renderSettings();
  notifier.permission.isExact = false;

  await pressButton('settings.reminder');
  await pressButton('settings.reminder.noticeAction');

  expect(notifier.pending).toHaveLength(21);
  expect(screen.getByTestId('settings.reminder.notice')).toHaveTextContent(
    /באיחור/,
  );
  expect(notifier.calls.at(-1)).toEqual(['openAlarmSettings']);
});

test('a scheduling failure is shown and can be retried', async () => {
  const {notifier} = await renderSettings();
  notifier.scheduleError = new Error('failed');
  await pressButton('settings.reminder');

  notifier.scheduleError = null;
  await pressButton('settings.reminder.noticeAction');

  expect(notifier.pending).toHaveLength(21);
});

test('pressing a reminder opens Today', async () => {
  const {notifier} = await renderSettings();

  await runAndFlush(notifier.pressReminder);

  expect(screen.getByRole('tab', {name: 'היום'})).toBeSelected();
});

test('the privacy row opens the privacy note', async () => {
  await renderSettings();

  await pressButton('settings.privacy');

  expect(screen.getByTestId('privacy')).toHaveTextContent(/איננו מוכרים מידע/);
});
