export const ANALYTICS_FLUSH_DELAY_MS = 60 * 1000;

// The server's limit for one event name in one request.
const MAX_EVENT_COUNT = 100;

/** Sends counts of named events, with no token, device id or free text. */
export function createAnalyticsController({store, api}) {
  let counts = {};
  let timer = null;
  let unsubscribe;

  function addCount(name, count) {
    counts[name] = Math.min((counts[name] ?? 0) + count, MAX_EVENT_COUNT);
  }

  function cancelTimer() {
    clearTimeout(timer);
    timer = null;
  }

  async function flush() {
    cancelTimer();
    const sentCounts = counts;
    if (Object.keys(sentCounts).length === 0) {
      return;
    }
    counts = {};
    try {
      await api.anonymous.POST('/analytics', {body: {counts: sentCounts}});
    } catch (error) {
      // Only counts that never reached the server go out with the next flush.
      if (error.code === 'network_error') {
        Object.entries(sentCounts).forEach((entry) => addCount(...entry));
      }
    }
  }

  /** @param {import('../api/schema').components['schemas']['EventName']} name */
  function track(name) {
    addCount(name, 1);
    timer ??= setTimeout(flush, ANALYTICS_FLUSH_DELAY_MS);
  }

  function start() {
    unsubscribe = store.subscribe(
      (state) => state.device.isForeground,
      (isForeground) => (isForeground ? track('app_open') : flush()),
      {fireImmediately: true},
    );
  }

  function stop() {
    cancelTimer();
    unsubscribe?.();
  }

  return {start, stop, track, flush};
}
