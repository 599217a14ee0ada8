// Hebrew keyboards and pasted text add these invisible characters.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const SPACE_RUNS = /[ \u00a0]+/g;
const CONTROL_CHARACTERS = /[^ -~\u00a0-\uffff]/;

/** Removes direction marks, collapses repeated spaces and trims `text`. */
export function normalizeInput(text) {
  return text.replace(DIRECTION_MARKS, '').replace(SPACE_RUNS, ' ').trim();
}

/** Counts code points, as the server does. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns the error code of a required single-line value, or null. */
export function getRequiredTextError(text, maxLength) {
  const value = normalizeInput(text);
  if (value === '') {
    return 'required';
  }
  if (countCharacters(value) > maxLength) {
    return 'tooLong';
  }
  return CONTROL_CHARACTERS.test(value) ? 'invalid' : null;
}
