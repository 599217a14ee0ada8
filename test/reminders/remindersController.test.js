import {
  createTestCore,
  createTestServices,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';
import createCoreWithReminder from './coreWithReminder';

const getTimes = (reminders) =>
  reminders.map(({timestampMs}) =>
    new Date(timestampMs).toISOString().slice(0, 16),
  );

async function updateSettings(core, changes) {
  await core.settings.update(changes);
  await flushAsyncWork();
}

test('acceptance check 11: one notification appears when the clock passes 07:30', async () => {
  const {notifier} = await createCoreWithReminder('07:30');

  notifier.advanceClockTo('2027-01-11T07:29:59+02:00');
  expect(notifier.delivered).toHaveLength(0);

  notifier.advanceClockTo('2027-01-11T07:30:01+02:00');
  expect(notifier.delivered).toHaveLength(1);
});

test('a refill after the delivery does not repeat it', async () => {
  const {core, notifier} = await createCoreWithReminder('07:30');

  notifier.advanceClockTo('2027-01-11T07:31:00+02:00');
  await core.reminders.refresh();
  notifier.advanceClockTo('2027-01-11T23:59:00+02:00');

  expect(notifier.delivered).toHaveLength(1);
});

test('R1: a reminder set on 2027-03-24 stays at 07:30 in summer time', async () => {
  const {notifier} = await createCoreWithReminder('07:30', {
    now: '2027-03-24T12:00:00+02:00',
  });

  expect(getTimes(notifier.pending.slice(0, 2))).toEqual([
    '2027-03-25T05:30',
    '2027-03-26T04:30',
  ]);
});

test('R2: after the phone was off from 07:00 to 09:00, tomorrow has one reminder at 07:30', async () => {
  const {core, notifier} = await createCoreWithReminder('07:30');

  notifier.advanceClockTo('2027-01-11T09:00:00+02:00', {isPhoneOff: true});
  await restartTestCore(core);
  notifier.advanceClockTo('2027-01-12T23:59:00+02:00');

  expect(getTimes(notifier.delivered)).toEqual(['2027-01-12T05:30']);
});

test("each reminder names its own day's unit", async () => {
  const {notifier} = await createCoreWithReminder();

  expect(notifier.pending.slice(0, 2).map(({content}) => content.body)).toEqual(
    ['הדף היומי: תמורה כ״ב', 'הדף היומי: תמורה כ״ג'],
  );
});

test.each([
  ['israel', 'תמורה כ״ב'],
  ['diaspora', 'תמורה כ״א'],
])(
  "an evening reminder in New York names Today's unit with the region %s",
  async (region, title) => {
    const services = createTestServices({now: '2027-01-10T09:00:00-05:00'});
    services.clock.setTimeZone('America/New_York');
    const {core, notifier} = await createCoreWithReminder('21:00', {services});

    await updateSettings(core, {region});

    expect(notifier.pending[0].content.body).toContain(title);
  },
);

test('unfollowing the last track leaves a generic text', async () => {
  const {core, notifier} = await createCoreWithReminder();

  core.tracks.unfollow('schedule:daf_yomi');
  await flushAsyncWork();

  expect(notifier.pending[0].content.body).toBe('כמה דקות של תורה מחכות לכם.');
});

test('reminders are scheduled on a first launch without a network', async () => {
  const services = createTestServices();
  services.network.setState({isOnline: false});
  services.notifierFactory.permission.isGranted = true;
  const core = await createTestCore({services});

  await updateSettings(core, {reminderTime: '07:30'});

  expect(services.notifierFactory.pending).toHaveLength(21);
});

test('the silence setting removes Shabbat', async () => {
  const {core, notifier} = await createCoreWithReminder();

  await updateSettings(core, {isReminderSilentOnHolyDays: true});

  expect(getTimes(notifier.pending.slice(4, 6))).toEqual([
    '2027-01-15T05:30',
    '2027-01-17T05:30',
  ]);
});

test('returning to the foreground refills 21 days', async () => {
  const {core, notifier} = await createCoreWithReminder();
  core.services.appState.setForeground(false);
  await flushAsyncWork();

  notifier.advanceClockTo('2027-01-25T12:00:00+02:00');
  core.services.appState.setForeground(true);
  await flushAsyncWork();

  expect(notifier.pending).toHaveLength(21);
});

test('turning the reminder off during a refill leaves nothing pending', async () => {
  const {core, notifier} = await createCoreWithReminder();

  core.reminders.refresh();
  await Promise.resolve();
  await updateSettings(core, {reminderTime: null});

  expect(notifier.pending).toEqual([]);
});

test('a burst of changes is scheduled once, with the last value', async () => {
  const {core, notifier} = await createCoreWithReminder();
  notifier.calls.length = 0;

  ['08:00', '08:01', '08:02'].forEach((reminderTime) =>
    core.settings.update({reminderTime}),
  );
  await flushAsyncWork();

  expect(notifier.calls).toEqual([['schedule', '08:02']]);
});

test('a launch never prompts for the permission', async () => {
  const core = await createTestCore();

  expect(core.services.notifierFactory.calls).toEqual([['cancel']]);
});
