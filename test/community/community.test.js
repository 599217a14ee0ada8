import {
  filterCities,
  findPhoneNumber,
  getContactError,
  getDistanceMeters,
  getUrlHost,
  isHttpsUrl,
  listCities,
  sortClassesByDistance,
} from '../../logic/community';
import cases from '../fixtures/form-input.json';

const JERUSALEM = {city_he: 'ירושלים', lat: 31.7683, lng: 35.2137};
const TEL_AVIV = {city_he: 'תל אביב־יפו', lat: 32.0853, lng: 34.7818};
const HAIFA = {city_he: 'חיפה', lat: 32.794, lng: 34.9896};

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceMeters({lat: 31, lng: 35}, {lat: 32, lng: 35})).toBeCloseTo(
    111195,
    -1,
  );
});

test('Jerusalem is 54 km from Tel Aviv', () => {
  expect(getDistanceMeters(JERUSALEM, TEL_AVIV) / 1000).toBeCloseTo(54, 0);
});

test('classes are sorted nearest first', () => {
  const sorted = sortClassesByDistance([HAIFA, JERUSALEM, TEL_AVIV], TEL_AVIV);
  expect(sorted.map((item) => item.lat)).toEqual(
    [TEL_AVIV, JERUSALEM, HAIFA].map((item) => item.lat),
  );
});

test('cities are distinct, counted and in alphabetical order', () => {
  expect(listCities([JERUSALEM, HAIFA, JERUSALEM])).toEqual([
    {name: 'חיפה', classCount: 1},
    {name: 'ירושלים', classCount: 2},
  ]);
});

test.each(['תל אביב', 'תל-אביב', ' יפו', 'אָבִיב'])(
  'the city query %j finds Tel Aviv',
  (query) => {
    const matches = filterCities(listCities([HAIFA, TEL_AVIV]), query);
    expect(matches.map((city) => city.name)).toEqual([TEL_AVIV.city_he]);
  },
);

test.each([
  ['לפרטים: 050-123-4567, בערב', '0501234567'],
  ['טלפון 02-6234567', '026234567'],
  ['+972 50 1234567', '+972501234567'],
  ['קומה 2, בשעה 07:30', null],
])('the phone number in %j is %s', (text, expected) => {
  expect(findPhoneNumber(text)).toBe(expected);
});

test.each(cases.contact.valid)('accepts the contact %j', (text) => {
  expect(getContactError(text)).toBeNull();
});

test.each(cases.contact.invalid)('rejects the contact %j', (text) => {
  expect(getContactError(text)).not.toBeNull();
});

test.each(cases.groupUrl.valid)('accepts the link %j', (url) => {
  expect(isHttpsUrl(url)).toBe(true);
});

test.each(cases.groupUrl.invalid)('rejects the link %j', (url) => {
  expect(isHttpsUrl(url)).toBe(false);
});

test('getUrlHost omits the scheme, www and the path', () => {
  expect(getUrlHost('https://www.example.org/a?b')).toBe('example.org');
});
