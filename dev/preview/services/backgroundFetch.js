const INTERVAL_MS = 15 * 60 * 1000;

/** A browser runs nothing after its tab is closed, so only a hidden tab refreshes. */
export default {
  async schedule(task) {
    setInterval(() => document.hidden && task(), INTERVAL_MS);
    return true;
  },
  registerHeadlessTask() {},
};
