import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

import {getTranslation} from '../logic/localization/localization';
import {planReminders} from '../logic/reminders';
import {lightColors} from '../styles/tokens';
import clock from './clock';

const CHANNEL_ID = 'daily-reminder';
// Notifee throws on a past timestamp, so one about to pass is left as it is.
const MIN_LEAD_MS = 1000;

async function getPermission() {
  const {authorizationStatus, android} =
    await notifee.getNotificationSettings();
  return {
    isGranted:
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL_ID)),
    isExact: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

function createTrigger({id, timestampMs, content}, isExact) {
  return notifee.createTriggerNotification(
    {
      id,
      title: content.title,
      body: content.body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: lightColors.primary,
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

async function cancelTriggersExcept(keptIds) {
  const pendingIds = await notifee.getTriggerNotificationIds();
  for (const id of pendingIds) {
    if (!keptIds.includes(id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
}

/**
 * Returns the Notifier. `getReminderContent(date)` resolves to `{title, body}`,
 * or to null for a date without a reminder.
 */
export default function createNotifier(getReminderContent) {
  return {
    /** Replaces the pending reminders with ones at `time` (`HH:mm`). */
    async schedule(time) {
      const reminders = await planReminders(time, clock, getReminderContent);
      const {isExact} = await getPermission();
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: getTranslation('reminders.channelName'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await cancelTriggersExcept(reminders.map((reminder) => reminder.id));
      for (const reminder of reminders) {
        if (reminder.timestampMs > clock.now() + MIN_LEAD_MS) {
          await createTrigger(reminder, isExact);
        }
      }
    },

    cancel: () => cancelTriggersExcept([]),

    /** Resolves to `{isGranted, isExact}` without prompting. */
    permission: getPermission,

    async requestPermission() {
      await notifee.requestPermission({badge: false, carPlay: false});
    },

    openNotificationSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    /** Call once, at start-up: Android delivers a press to a headless task. */
    setPressListener(listener) {
      async function handleEvent({type}) {
        if (type === EventType.PRESS) {
          listener();
        }
      }
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },
  };
}
