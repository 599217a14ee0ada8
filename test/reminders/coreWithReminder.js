import {createTestCore, flushAsyncWork} from '../support/createTestCore';

/** Returns a core that follows Daf Yomi with the reminder on, and the fake notifier. */
export default async function createCoreWithReminder(
  time = '07:30',
  options = {},
) {
  const core = await createTestCore(options);
  await core.tracks.followSchedule('daf_yomi');
  await core.reminders.enable(time);
  await flushAsyncWork();
  return {core, notifier: core.services.notifierFactory};
}
