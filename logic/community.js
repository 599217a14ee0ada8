import {isValidEmail, normalizeEmail} from './email';
import {normalizeHebrew} from './hebrewText';
import {getRequiredTextError, normalizeInput} from './textInput';

const MAX_JOIN_FIELD_LENGTH = 100;

const EARTH_RADIUS_METERS = 6371000;
const PHONE_SEPARATORS = /[ ().־–-]/g;
const PHONE_NUMBER = /^(?:0\d{8,9}|\+\d{8,15})$/;
const PHONE_NUMBER_IN_TEXT = /(?:\+972[ -]?|\b0)\d(?:[ -]?\d){7,8}\b/;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance between two `{lat, lng}` positions. */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns copies of `classes` with `distanceMeters`, nearest first. */
export function sortClassesByDistance(classes, position) {
  return classes
    .map((item) => ({
      ...item,
      distanceMeters: getDistanceMeters(position, item),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Returns `{name, classCount}` for each city, in alphabetical order. */
export function listCities(classes) {
  const classCounts = new Map();
  for (const {city_he: name} of classes) {
    classCounts.set(name, (classCounts.get(name) ?? 0) + 1);
  }
  return Array.from(classCounts.keys())
    .sort()
    .map((name) => ({name, classCount: classCounts.get(name)}));
}

export function filterCities(cities, query) {
  const normalizedQuery = normalizeHebrew(query);
  return cities.filter((city) =>
    normalizeHebrew(city.name).includes(normalizedQuery),
  );
}

/** Returns the first Israeli phone number in `text` for a `tel:` URL, or null. */
export function findPhoneNumber(text) {
  const match = PHONE_NUMBER_IN_TEXT.exec(text);
  return match ? match[0].replace(PHONE_SEPARATORS, '') : null;
}

export function isHttpsUrl(text) {
  return /^https:\/\/[^\s/@\\?#]+(?:[/?#]\S*)?$/i.test(text);
}

/** Returns the host of an HTTPS URL, without `www.`. */
export function getUrlHost(url) {
  return url.split(/[/?#]/)[2].replace(/^www\./, '');
}

export function getJoinNameError(text) {
  return getRequiredTextError(text, MAX_JOIN_FIELD_LENGTH);
}

/** A contact is a phone number or an e-mail address. */
export function normalizeContact(text) {
  return text.includes('@')
    ? normalizeEmail(text)
    : normalizeInput(text).replace(PHONE_SEPARATORS, '');
}

export function getContactError(text) {
  const contact = normalizeContact(text);
  const isValid = isValidEmail(contact) || PHONE_NUMBER.test(contact);
  return (
    getRequiredTextError(text, MAX_JOIN_FIELD_LENGTH) ??
    (isValid ? null : 'invalid')
  );
}
