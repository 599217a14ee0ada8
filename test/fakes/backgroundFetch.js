export default function createFakeBackgroundFetch() {
  let scheduledTask = null;

  return {
    async schedule(task) {
      scheduledTask = task;
      return true;
    },
    registerHeadlessTask() {},
    /** Runs the scheduled task, as the operating system would. */
    runTask: () => scheduledTask(),
  };
}
