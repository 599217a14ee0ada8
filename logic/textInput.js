// Hebrew keyboards and pasted text add these invisible characters.
const FORMAT_CHARACTERS =
  /[\u00ad\u061c\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SPACE_RUNS = /[\t \u00a0\u2000-\u200a\u202f]+/g;
const CONTROL_CHARACTERS = /[^ -~\u00a0-\uffff]/;

/** Removes invisible characters, collapses repeated spaces and trims `text`. */
export function normalizeInput(text) {
  return text.replace(FORMAT_CHARACTERS, '').replace(SPACE_RUNS, ' ').trim();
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
