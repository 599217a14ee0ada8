/**
 * Wraps the async `task`, which must not reject, so that its runs never overlap.
 * Calls made while a run is waiting to start share that run and its result.
 */
export function serializeCalls(task) {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.then(() => {
        isRunWaiting = false;
        return task();
      });
    }
    return lastRun;
  };
}
