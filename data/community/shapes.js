import {
  arrayOf,
  isNumber,
  isString,
  isTime,
  nullable,
  objectOf,
  oneOf,
} from '../storage/shapes';

export const isClass = objectOf({
  id: isString,
  title_he: isString,
  city_he: isString,
  venue_he: isString,
  lat: isNumber,
  lng: isNumber,
  weekday: oneOf(0, 1, 2, 3, 4, 5, 6),
  time: isTime,
  contact_note: isString,
});

export const isMembership = objectOf({
  id: isString,
  title_he: isString,
  description_he: isString,
});

export const isGroupLink = objectOf({
  id: isString,
  theme_he: isString,
  url: isString,
});

const isCityArea = objectOf({kind: oneOf('city'), city: isString});
const isOtherArea = objectOf({kind: oneOf('nearby', 'all')});

export const isPreferences = objectOf({
  area: nullable((area) => isCityArea(area) || isOtherArea(area)),
  requestedMembershipIds: arrayOf(isString),
});
