import {shallow} from 'zustand/shallow';

import {serializeCalls} from '../serializeCalls';
import {createSlice} from '../store/createSlice';
import {createReminderContentGetter} from './reminderContent';

/** Everything that a pending reminder's time or text depends on. */
function selectReminderInputs({settings, device, records, catalog}) {
  if (settings.reminderTime === null) {
    return [];
  }
  return [
    settings.reminderTime,
    settings.isReminderSilentOnHolyDays,
    settings.region,
    device.isForeground,
    device.localDate,
    records.follows,
    records.completions,
    catalog.schedules,
  ];
}

/** `state.reminders.status` is `off`, `exact`, `inexact`, `denied` or `failed`. */
export function createRemindersController({
  store,
  services,
  pageRequests,
  settings,
  analytics,
  tracks,
}) {
  const slice = createSlice(store, 'reminders', {status: 'off'});
  const notifier = services.notifierFactory(
    createReminderContentGetter({store, services, tracks}),
  );
  notifier.setPressListener(() => pageRequests.open('Today'));

  let unsubscribe = null;

  async function applySettings() {
    const {reminderTime} = store.getState().settings;
    if (reminderTime === null) {
      await notifier.cancel();
      return 'off';
    }
    const {isGranted, isExact} = await notifier.permission();
    if (!isGranted) {
      await notifier.cancel();
      return 'denied';
    }
    await notifier.schedule(reminderTime);
    return isExact ? 'exact' : 'inexact';
  }

  /** Refills the pending reminders. Never rejects. */
  const refresh = serializeCalls(async () => {
    slice.set({status: await applySettings().catch(() => 'failed')});
  });

  async function enable(reminderTime) {
    // A failed prompt leaves the permission refused, which the refresh reports.
    await notifier.requestPermission().catch(() => {});
    analytics.track('reminder_on');
    await settings.update({reminderTime});
  }

  function start() {
    unsubscribe = store.subscribe(selectReminderInputs, refresh, {
      equalityFn: shallow,
      fireImmediately: true,
    });
  }

  return {
    start,
    stop: () => unsubscribe?.(),
    refresh,
    enable,
    openNotificationSettings: () => notifier.openNotificationSettings(),
    openAlarmSettings: () => notifier.openAlarmSettings(),
  };
}
