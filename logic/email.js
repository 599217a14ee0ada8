const MAX_EMAIL_LENGTH = 254;

// Whitespace, zero-width characters and the direction marks that right-to-left
// apps wrap around copied Latin text.
const INVISIBLE_CHARACTERS =
  /[\s\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z][a-z\d-]+$/;

export function normalizeEmail(text) {
  return text.replace(INVISIBLE_CHARACTERS, '').toLowerCase();
}

/** Returns whether `text` is an ASCII e-mail address once it is normalized. */
export function isValidEmail(text) {
  const email = normalizeEmail(text);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}
