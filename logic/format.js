import {getTranslation} from './localization/localization';

export {formatNumber} from './localization/formatNumber';

const MEGABYTE = 1_000_000;
const GIGABYTE = 1_000_000_000;

/** Keeps Latin text or digits in left-to-right order inside a Hebrew sentence. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}

/** 1084 → "18:04"; 3725 → "1:02:05" */
export function formatClockTime(totalSeconds) {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** 2520 → "42 דק׳"; 4500 → "שעה ו־15 דק׳". Never less than one minute. */
export function formatDuration(totalSeconds) {
  const totalMinutes = Math.max(1, Math.round(totalSeconds / 60));
  if (totalMinutes < 60) {
    return getTranslation('common.minutes', {count: totalMinutes});
  }
  const hours = getTranslation('common.hours', {
    count: Math.floor(totalMinutes / 60),
  });
  const count = totalMinutes % 60;
  return count === 0
    ? hours
    : getTranslation('common.hoursAndMinutes', {hours, count});
}

/** 21_000_000 → "21 MB", in decimal units as in the phone's own settings. */
export function formatBytes(byteCount) {
  if (byteCount >= GIGABYTE) {
    return isolateLeftToRight(
      `${Number((byteCount / GIGABYTE).toFixed(1))}\u00A0GB`,
    );
  }
  const megabytes = byteCount / MEGABYTE;
  const rounded =
    megabytes < 10 ? Math.ceil(megabytes * 10) / 10 : Math.round(megabytes);
  return isolateLeftToRight(`${rounded}\u00A0MB`);
}
