// The system's pause can be reported just before the interruption that caused it.
const PAUSE_LEAD_MS = 2000;

/**
 * Decides whether audio resumes after a phone call. iOS resumes the player
 * whenever an interruption ends, even if it was paused when the call began.
 */
export function createInterruptionPolicy(clock) {
  let systemPausedAtMs = -Infinity;
  let isInterrupted = false;
  let shouldResume = false;

  return {
    recordSystemPause() {
      systemPausedAtMs = clock.now();
    },
    /** The learner's own play or pause overrides what the call interrupted. */
    recordCommand(isPlay) {
      systemPausedAtMs = -Infinity;
      shouldResume = isPlay;
    },
    startInterruption(isPlaying) {
      if (!isInterrupted) {
        isInterrupted = true;
        shouldResume =
          isPlaying || clock.now() - systemPausedAtMs <= PAUSE_LEAD_MS;
      }
    },
    /** Returns whether audio should play now. */
    endInterruption(isPlaying) {
      const wasInterrupted = isInterrupted;
      isInterrupted = false;
      return wasInterrupted ? shouldResume : isPlaying;
    },
  };
}
