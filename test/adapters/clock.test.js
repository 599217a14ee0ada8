import clock from '../../adapters/clock';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'he-IL'}, {languageTag: 'en-US'}],
  getTimeZone: () => 'Asia/Jerusalem',
}));

test('the UTC offset is positive east of Greenwich', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-120);

  expect(clock.getUtcOffsetMinutes(0)).toBe(120);
});

test('the locale is the first preferred one', () => {
  expect(clock.getLocale()).toBe('he-IL');
});
