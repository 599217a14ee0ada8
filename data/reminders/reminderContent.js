import {getIsraelDate} from '../../logic/calendar';
import {getTranslation} from '../../logic/localization/localization';
import {getLocalTimestamp, isHolyDayTime} from '../../logic/reminders';
import {selectScheduleDate} from '../device/selectors';

function describeTracks(trackDays) {
  const descriptions = trackDays
    .filter(({units}) => units.length > 0)
    .map(({trackName, units}) =>
      getTranslation('reminders.track', {
        trackName,
        unitTitle: units[0].title,
        count: units.length - 1,
      }),
    );
  return descriptions.join(' · ') || getTranslation('reminders.genericBody');
}

/** Returns `getReminderContent(date)`: `{title, body}`, or null on a silenced date. */
export function createReminderContentGetter({store, services, tracks}) {
  return async function getReminderContent(date) {
    const {settings} = store.getState();
    const {reminderTime, isReminderSilentOnHolyDays, region} = settings;
    if (
      reminderTime === null ||
      (isReminderSilentOnHolyDays && isHolyDayTime(date, reminderTime, region))
    ) {
      return null;
    }

    // The date that Today will show at that instant, which abroad can differ from `date`.
    const timestampMs = getLocalTimestamp(date, reminderTime, services.clock);
    const scheduleDate = selectScheduleDate({
      settings,
      device: {localDate: date, israelDate: getIsraelDate(timestampMs)},
    });
    // A day whose units are neither cached nor reachable still gets its reminder.
    const trackDays = await tracks
      .getUnitsForDate(scheduleDate)
      .catch(() => []);
    return {
      title: getTranslation('reminders.title'),
      body: describeTracks(trackDays),
    };
  };
}
