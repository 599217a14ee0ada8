export const SIGN_IN_CODE_LENGTH = 6;

/**
 * Returns up to six digits of typed or pasted `text`. A whole code that was
 * pasted after the digits of `previousCode` replaces them.
 */
export function normalizeSignInCode(text, previousCode = '') {
  const digits = text.replace(/\D/g, '');
  const isPastedAfterPrevious =
    digits.startsWith(previousCode) &&
    digits.length >= previousCode.length + SIGN_IN_CODE_LENGTH;
  const startIndex = isPastedAfterPrevious ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}
