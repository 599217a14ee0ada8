export default {
  now: () => Date.now(),
  getUtcOffsetMinutes: (timestampMs) =>
    -new Date(timestampMs).getTimezoneOffset(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
