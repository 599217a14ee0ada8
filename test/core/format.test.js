import {
  formatBytes,
  formatClockTime,
  formatDuration,
  formatNumber,
  isolateLeftToRight,
} from '../../logic/format';

test.each([
  [0, '0'],
  [999, '999'],
  [2711, '2,711'],
  [1234567, '1,234,567'],
])('formatNumber(%d) is %s', (integer, expected) => {
  expect(formatNumber(integer)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [59.9, '0:59'],
  [1084, '18:04'],
  [3725, '1:02:05'],
])('formatClockTime(%d) is %s', (seconds, expected) => {
  expect(formatClockTime(seconds)).toBe(expected);
});

test.each([
  [5, 'דקה'],
  [2520, '42 דק׳'],
  [3599, 'שעה'],
  [4500, 'שעה ו־15 דק׳'],
  [7260, 'שעתיים ודקה'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [0, '0\u00A0MB'],
  [20_000, '0.1\u00A0MB'],
  [21_400_000, '21\u00A0MB'],
  [12_400_000_000, '12.4\u00A0GB'],
])('formatBytes(%d) is %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(isolateLeftToRight(expected));
});
