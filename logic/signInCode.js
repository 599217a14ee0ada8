export const SIGN_IN_CODE_LENGTH = 6;

/** Returns the first six digits of typed or pasted `text`. */
export function normalizeSignInCode(text) {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
