/**
 * The sleep timer, in `state.playback.sleepTimer`: null, `{isEndOfLesson: true}`
 * or `{minutes, remainingSeconds}`. JavaScript timers stop in the background, so
 * it counts down on progress events, and therefore waits while audio is paused.
 */
export function createSleepTimer(slice) {
  function clear() {
    slice.set({sleepTimer: null});
  }

  return {
    clear,
    setMinutes(minutes) {
      slice.set({sleepTimer: {minutes, remainingSeconds: minutes * 60}});
    },
    setEndOfLesson() {
      slice.set({sleepTimer: {isEndOfLesson: true}});
    },
    /** Subtracts `elapsedSeconds`, and returns whether that expired the timer. */
    advanceTime(elapsedSeconds) {
      const {sleepTimer} = slice.get();
      if (!sleepTimer?.minutes) {
        return false;
      }
      const remainingSeconds = sleepTimer.remainingSeconds - elapsedSeconds;
      const isExpired = remainingSeconds <= 0;
      slice.set({
        sleepTimer: isExpired ? null : {...sleepTimer, remainingSeconds},
      });
      return isExpired;
    },
    /** Returns whether the end of the lesson expired the timer. */
    endLesson() {
      const isExpired = Boolean(slice.get().sleepTimer?.isEndOfLesson);
      if (isExpired) {
        clear();
      }
      return isExpired;
    },
  };
}
