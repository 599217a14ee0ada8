export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];
export const SKIP_SECONDS = 15;
export const SLEEP_TIMER_MINUTES = [5, 10, 15, 30, 45, 60];
export const AUTO_DOWNLOAD_AFTER_SECONDS = 10;

const COMPLETION_PERCENT = 90;
const END_TOLERANCE_SECONDS = 3;
const TICK_TOLERANCE_SECONDS = 3;
const LONG_PAUSE_MS = 5 * 60 * 1000;
const REWIND_SECONDS = 10;

export function clampPosition(positionSeconds, durationSeconds) {
  return Math.min(Math.max(positionSeconds, 0), durationSeconds);
}

export function isAtEnd(positionSeconds, durationSeconds) {
  return positionSeconds >= durationSeconds - END_TOLERANCE_SECONDS;
}

export function hasReachedCompletion(listenedSeconds, durationSeconds) {
  return listenedSeconds * 100 >= durationSeconds * COMPLETION_PERCENT;
}

/**
 * Returns the media time played between two progress events. A step backwards,
 * or one longer than `elapsedMs` allows at `rate`, is a seek and adds nothing.
 */
export function getPlayedSeconds({fromSeconds, toSeconds, elapsedMs, rate}) {
  const stepSeconds = toSeconds - fromSeconds;
  const maxSeconds = (elapsedMs / 1000) * rate + TICK_TOLERANCE_SECONDS;
  return stepSeconds > 0 && stepSeconds <= maxSeconds ? stepSeconds : 0;
}

/** Returns where to resume after a pause of `pausedMs`. */
export function getResumePosition(positionSeconds, pausedMs) {
  const rewindSeconds = pausedMs >= LONG_PAUSE_MS ? REWIND_SECONDS : 0;
  return Math.max(positionSeconds - rewindSeconds, 0);
}

/**
 * A count is one pass of listening toward a completion. It is `recorded` once
 * the unit has been completed during it, `revoked` if that completion was
 * undone, and otherwise `open`. A bulk mark has no study date and is ignored.
 *
 * @param {string} countStartedAt ISO timestamp.
 * @param {object[]} unitCompletions The unit's completions, revoked ones included.
 * @returns {'open' | 'recorded' | 'revoked'}
 */
export function getCountState(countStartedAt, unitCompletions) {
  const startedAtMs = Date.parse(countStartedAt);
  const countCompletions = unitCompletions.filter(
    (completion) =>
      completion.study_date !== null &&
      Date.parse(completion.completed_at) >= startedAtMs,
  );
  if (countCompletions.length === 0) {
    return 'open';
  }
  return countCompletions.some((completion) => completion.completed)
    ? 'recorded'
    : 'revoked';
}

/** Returns a count that starts after every existing completion of the unit. */
export function createCount(unitCompletions, nowMs) {
  const startedAtMs = Math.max(
    nowMs,
    ...unitCompletions.map(({completed_at}) => Date.parse(completed_at) + 1),
  );
  return {listenedSeconds: 0, startedAt: new Date(startedAtMs).toISOString()};
}

/** Returns the count that a progress entry stores. */
export function getEntryCount(entry) {
  return {
    listenedSeconds: entry.listened_seconds,
    startedAt: entry.count_started_at,
  };
}

/**
 * Returns where a lesson that is not in the player starts: at its stored
 * position, unless it was completed or played to its end.
 */
export function getStartPosition(entry, unitCompletions, durationSeconds) {
  const isFinished =
    !entry ||
    isAtEnd(entry.position_seconds, durationSeconds) ||
    getCountState(entry.count_started_at, unitCompletions) === 'recorded';
  return isFinished ? 0 : entry.position_seconds;
}
