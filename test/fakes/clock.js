/** Reads `Date.now()`, so Jest's fake timers advance it. */
export default function createFakeClock() {
  let timeZone = 'Asia/Jerusalem';

  function getUtcOffsetMinutes(timestampMs) {
    const text = new Date(timestampMs).toLocaleString('en-US', {
      timeZone,
      timeZoneName: 'longOffset',
    });
    const [, sign = '+', hours = 0, minutes = 0] = text.match(
      /GMT([+-])?(\d\d)?:?(\d\d)?/,
    );
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }

  return {
    now: () => Date.now(),
    getUtcOffsetMinutes,
    getTimeZone: () => timeZone,

    setTimeZone(name) {
      timeZone = name;
    },
  };
}
