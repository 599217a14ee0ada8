import {getLocalTimestamp, isHolyDayTime} from '../../logic/reminders';
import createFakeClock from '../fakes/clock';

function getUtcTime(timeZone, date, time) {
  const clock = createFakeClock();
  clock.setTimeZone(timeZone);
  return new Date(getLocalTimestamp(date, time, clock))
    .toISOString()
    .slice(0, 16);
}

test.each([
  ['2027-03-25', '2027-03-25T05:30'],
  ['2027-03-26', '2027-03-26T04:30'],
  ['2027-10-30', '2027-10-30T04:30'],
  ['2027-10-31', '2027-10-31T05:30'],
])('R1: 07:30 in Jerusalem on %s is %sZ', (date, expectedTime) => {
  expect(getUtcTime('Asia/Jerusalem', date, '07:30')).toBe(expectedTime);
});

test('a time that summer time skips moves an hour later', () => {
  expect(getUtcTime('Asia/Jerusalem', '2027-03-26', '02:30')).toBe(
    '2027-03-26T00:30',
  );
});

test('a time that winter time repeats is its first instant', () => {
  expect(getUtcTime('Asia/Jerusalem', '2027-10-31', '01:30')).toBe(
    '2027-10-30T22:30',
  );
});

test.each([
  ['America/New_York', '2027-01-11T02:00'],
  ['Australia/Adelaide', '2027-01-10T10:30'],
])('21:00 on 2027-01-10 in %s is %sZ', (timeZone, expectedTime) => {
  expect(getUtcTime(timeZone, '2027-01-10', '21:00')).toBe(expectedTime);
});

test.each([
  ['Thursday night', '2027-01-14', '22:00', 'israel', false],
  ['Friday at 14:00', '2027-01-15', '14:00', 'israel', false],
  ['Friday at 14:01', '2027-01-15', '14:01', 'israel', true],
  ['Shabbat', '2027-01-16', '07:30', 'israel', true],
  ['the eve of Pesach', '2027-04-21', '18:00', 'israel', true],
  ['Pesach II in Israel', '2027-04-23', '07:30', 'israel', false],
  ['Pesach II in the diaspora', '2027-04-23', '07:30', 'diaspora', true],
])('holy-day silence on %s', (_, date, time, region, isExpected) => {
  expect(isHolyDayTime(date, time, region)).toBe(isExpected);
});
