import clock from '../../adapters/clock';

jest.mock('react-native-localize', () => ({
  getTimeZone: () => 'Asia/Jerusalem',
}));

test('the UTC offset is positive east of Greenwich', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-120);

  expect(clock.getUtcOffsetMinutes(0)).toBe(120);
});

test("the time zone is the system's", () => {
  expect(clock.getTimeZone()).toBe('Asia/Jerusalem');
});
