import BackgroundFetch from 'react-native-background-fetch';

const MIN_INTERVAL_MINUTES = 4 * 60;

async function runAndFinish(task, taskId) {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export default {
  /** Runs `task` periodically. Resolves to false if the system forbids background refresh. */
  async schedule(task) {
    try {
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: MIN_INTERVAL_MINUTES,
          // Reminders are refilled without a network too.
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        (taskId) => runAndFinish(task, taskId),
        (taskId) => BackgroundFetch.finish(taskId),
      );
      return true;
    } catch {
      return false;
    }
  },

  /** Android runs `task` in place of the scheduled one after the app is closed. */
  registerHeadlessTask(task) {
    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
      if (timeout) {
        BackgroundFetch.finish(taskId);
      } else {
        await runAndFinish(task, taskId);
      }
    });
  },
};
