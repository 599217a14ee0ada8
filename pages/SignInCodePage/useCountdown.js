import {useEffect, useState} from 'react';

import {useCore} from '../../data/store/context';

const SECOND_MS = 1000;

/**
 * Counts down from `durationSeconds`, starting at mount. It reads the clock,
 * because timers stop while the learner is in the mail app.
 */
export function useCountdown(durationSeconds) {
  const {clock} = useCore().services;
  const [startedAtMs, setStartedAtMs] = useState(() => clock.now());
  const [nowMs, setNowMs] = useState(startedAtMs);
  const elapsedSeconds = Math.floor((nowMs - startedAtMs) / SECOND_MS);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(clock.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  function restartCountdown() {
    const restartedAtMs = clock.now();
    setStartedAtMs(restartedAtMs);
    setNowMs(restartedAtMs);
  }

  return {remainingSeconds, restartCountdown};
}
