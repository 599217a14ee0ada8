import {planReminders} from '../../../logic/reminders';
import clock from './clock';

/** Shows reminders as browser notifications, for as long as the tab is open. */
export default function createNotifier(getReminderContent) {
  let timers = [];
  let pressListener = null;

  function showReminder({id, content}) {
    const notification = new window.Notification(content.title, {
      body: content.body,
      tag: id,
      dir: 'rtl',
      lang: 'he',
    });
    notification.onclick = () => {
      window.focus();
      pressListener();
    };
  }

  async function cancel() {
    timers.forEach((timer) => clearTimeout(timer));
  }

  // A page cannot open the browser's settings; asking again is the nearest action.
  async function requestPermission() {
    await window.Notification.requestPermission();
  }

  return {
    async schedule(time) {
      const reminders = await planReminders(time, clock, getReminderContent);
      await cancel();
      timers = reminders
        .filter((reminder) => reminder.timestampMs > clock.now())
        .map((reminder) =>
          setTimeout(
            showReminder,
            reminder.timestampMs - clock.now(),
            reminder,
          ),
        );
    },
    cancel,
    permission: async () => ({
      isGranted: window.Notification.permission === 'granted',
      isExact: true,
    }),
    requestPermission,
    openNotificationSettings: requestPermission,
    openAlarmSettings: requestPermission,
    setPressListener(listener) {
      pressListener = listener;
    },
  };
}
