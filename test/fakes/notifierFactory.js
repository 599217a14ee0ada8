import {planReminders} from '../../logic/reminders';

/**
 * The returned factory also carries the state of the device's notification
 * centre, which outlives the app: `calls`, `pending`, `delivered`, `permission`.
 */
export default function createFakeNotifierFactory({clock}) {
  let pressListener = null;

  function createNotifier(getReminderContent) {
    return {
      async schedule(time) {
        fake.calls.push(['schedule', time]);
        const reminders = await planReminders(time, clock, getReminderContent);
        if (fake.scheduleError) {
          throw fake.scheduleError;
        }
        fake.pending = reminders.filter(isUpcoming);
      },
      async cancel() {
        fake.calls.push(['cancel']);
        fake.pending = [];
      },
      permission: async () => ({...fake.permission}),
      async requestPermission() {
        fake.calls.push(['requestPermission']);
        fake.permission.isGranted = fake.isPromptAccepted;
      },
      async openNotificationSettings() {
        fake.calls.push(['openNotificationSettings']);
      },
      async openAlarmSettings() {
        fake.calls.push(['openAlarmSettings']);
      },
      setPressListener(listener) {
        pressListener = listener;
      },
    };
  }

  function isUpcoming(reminder) {
    return reminder.timestampMs > clock.now();
  }

  const fake = Object.assign(createNotifier, {
    calls: [],
    pending: [],
    delivered: [],
    permission: {isGranted: false, isExact: true},
    isPromptAccepted: true,
    scheduleError: null,

    /** Moves the clock to `isoTime` and delivers what is due, unless the phone is off. */
    advanceClockTo(isoTime, {isPhoneOff = false} = {}) {
      jest.setSystemTime(new Date(isoTime));
      if (!isPhoneOff) {
        fake.delivered.push(
          ...fake.pending.filter((item) => !isUpcoming(item)),
        );
      }
      fake.pending = fake.pending.filter(isUpcoming);
    },

    pressReminder: () => pressListener(),
  });
  return fake;
}
