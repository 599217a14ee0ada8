import {getDateAtOffset} from './calendar';
import {formatRelativeDate} from './dateFormat';
import {formatDuration} from './format';
import {getErrorText, getTranslation} from './localization/localization';

const MINUTE_MS = 60_000;

/** The text for an ApiError of sign-in, with the waiting time of a rate limit. */
export function getAccountErrorText(error) {
  const retryAfterSeconds = error.details?.retry_after_seconds;
  return retryAfterSeconds
    ? getTranslation('account.rateLimitedFor', {
        duration: formatDuration(retryAfterSeconds),
      })
    : getErrorText(error, 'account');
}

/** "גיבוי אחרון: היום בשעה 08:05", in the time of `utcOffsetMinutes`. */
export function formatLastSync(timestampMs, utcOffsetMinutes, today) {
  const localTime = new Date(timestampMs + utcOffsetMinutes * MINUTE_MS);
  return getTranslation('account.sync.lastSuccess', {
    date: formatRelativeDate(
      getDateAtOffset(timestampMs, utcOffsetMinutes),
      today,
    ),
    time: localTime.toISOString().slice(11, 16),
  });
}
