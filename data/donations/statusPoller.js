const WAIT_DURATION_MS = 15_000;
const WAITING_INTERVAL_MS = 2_000;
const DELAYED_INTERVAL_MS = 10_000;
// The server fails a donation that is unconfirmed for this long.
const POLLING_DURATION_MS = 30 * 60_000;

/**
 * Calls `checkStatus`, which must not reject, until `stop()`. The phase is
 * `checking` until its first result, then `waiting`, and `delayed` after 15 s.
 */
export function createStatusPoller({clock, checkStatus, onPhaseChange}) {
  let currentRun = null;

  function stop() {
    clearTimeout(currentRun?.pollTimer);
    clearTimeout(currentRun?.delayTimer);
    currentRun = null;
  }

  async function pollStatus(run) {
    await checkStatus();
    if (run !== currentRun) {
      return;
    }
    const elapsedMs = clock.now() - run.startedAtMs;
    const isWaiting = elapsedMs < WAIT_DURATION_MS;
    if (isWaiting) {
      onPhaseChange('waiting');
    }
    if (elapsedMs < POLLING_DURATION_MS) {
      run.pollTimer = setTimeout(
        () => pollStatus(run),
        isWaiting ? WAITING_INTERVAL_MS : DELAYED_INTERVAL_MS,
      );
    }
  }

  function restart() {
    stop();
    currentRun = {
      startedAtMs: clock.now(),
      delayTimer: setTimeout(() => onPhaseChange('delayed'), WAIT_DURATION_MS),
    };
    onPhaseChange('checking');
    pollStatus(currentRun);
  }

  return {restart, stop};
}
