// Predicates for stored values. Reading a value of the wrong shape yields null.

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export const isString = (value) => typeof value === 'string';
export const isBoolean = (value) => typeof value === 'boolean';
export const isNumber = Number.isFinite;
export const isCount = (value) => Number.isInteger(value) && value >= 0;
export const isPositive = (value) => isNumber(value) && value > 0;
/** `YYYY-MM-DD` */
export const isDate = (value) => isString(value) && DATE_PATTERN.test(value);
/** `HH:mm` */
export const isTime = (value) => isString(value) && TIME_PATTERN.test(value);
export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export function nullable(isValid) {
  return (value) => value === null || isValid(value);
}

export function oneOf(...allowedValues) {
  return (value) => allowedValues.includes(value);
}

export function arrayOf(isValidItem) {
  return (value) => Array.isArray(value) && value.every(isValidItem);
}

/** An object with any keys. */
export function dictionaryOf(isValidItem) {
  return (value) => isObject(value) && Object.values(value).every(isValidItem);
}

/** An object with at least the fields of `predicatesByField`. */
export function objectOf(predicatesByField) {
  const fields = Object.keys(predicatesByField);
  return (value) =>
    isObject(value) &&
    fields.every((field) => predicatesByField[field](value[field]));
}
