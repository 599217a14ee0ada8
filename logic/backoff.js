const FIRST_DELAY_MS = 2000;
export const MAX_BACKOFF_DELAY_MS = 5 * 60 * 1000;

/** Returns `firstDelayMs` after one failure, doubled after each further one up to `maxDelayMs`. */
export function getExponentialDelayMs(failureCount, firstDelayMs, maxDelayMs) {
  return Math.min(firstDelayMs * 2 ** (failureCount - 1), maxDelayMs);
}

/**
 * Returns the delay after `failureCount` consecutive failures: exponential,
 * with jitter so that devices do not return together after an outage.
 */
export function getBackoffDelayMs(failureCount) {
  const ceilingMs = getExponentialDelayMs(
    failureCount,
    FIRST_DELAY_MS,
    MAX_BACKOFF_DELAY_MS,
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}
