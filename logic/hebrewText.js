// Niqqud, cantillation, combining accents, and invisible direction and joiner marks.
const DIACRITICS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const SINGLE_QUOTES = /['`´‘’‚‛′ʼʹ]/g;
const DOUBLE_QUOTES = /["“”„‟″«»ʺ]|׳׳/g;
const WORD = /[א-ת][א-ת׳״]*|\d+|[a-z][a-z׳״]*/g;
const REGULAR_BY_FINAL_LETTER = {ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ'};

const LETTERS_BY_MAGNITUDE = ['אבגדהוזחט', 'יכלמנסעפצ', 'קרשת'];
const VALUE_BY_LETTER = new Map(
  LETTERS_BY_MAGNITUDE.flatMap((letters, exponent) =>
    [...letters].map((letter, index) => [letter, (index + 1) * 10 ** exponent]),
  ),
);
const VALUE_BY_LETTER_NAME = new Map([
  ['יוד', 10],
  ['למד', 30],
  ['נונ', 50],
]);
// Matches the letters of a numeral in descending order of value.
const SORTED_NUMERAL = /^ת{0,4}[קרש]?(?:ט[וז]|[יכלמנסעפצ]?[א-ט]?)$/;
const THOUSANDS_PREFIX = /^([א-ה])׳(?=[א-ת])/;

/**
 * Splits `text` into words without niqqud. Every quote character becomes a
 * geresh or gershayim, and a run of digits is a word of its own.
 */
export function splitWords(text) {
  return (
    text
      .replace(SINGLE_QUOTES, '׳')
      .replace(DOUBLE_QUOTES, '״')
      .normalize('NFKD')
      .replace(DIACRITICS, '')
      .toLowerCase()
      .match(WORD) ?? []
  );
}

/** Removes the quotes and folds the final letters of a `splitWords` word. */
export function normalizeWord(word) {
  return word
    .replace(/[׳״]/g, '')
    .replace(/[ךםןףץ]/g, (letter) => REGULAR_BY_FINAL_LETTER[letter]);
}

/** Returns the comparison form of `text`: normalized words and single spaces. */
export function normalizeHebrew(text) {
  return splitWords(text).map(normalizeWord).join(' ');
}

function sumLetterValues(letters) {
  if (!/^[א-ת]+$/.test(letters)) {
    return null;
  }
  const sortedLetters = [...letters].sort().reverse();
  return SORTED_NUMERAL.test(sortedLetters.join(''))
    ? sortedLetters.reduce(
        (sum, letter) => sum + VALUE_BY_LETTER.get(letter),
        0,
      )
    : null;
}

/**
 * Returns the value of a Hebrew numeral in any letter order (ער״ה is 275), or
 * null. A word with two letters of one magnitude, such as ברכות, is not one.
 */
export function parseHebrewNumeral(text) {
  const words = splitWords(text);
  if (words.length !== 1) {
    return null;
  }
  const thousandsLetter = THOUSANDS_PREFIX.exec(words[0])?.[1];
  const letters = normalizeWord(words[0].replace(THOUSANDS_PREFIX, ''));
  const value = VALUE_BY_LETTER_NAME.get(letters) ?? sumLetterValues(letters);
  if (value === null) {
    return null;
  }
  return value + 1000 * (VALUE_BY_LETTER.get(thousandsLetter) ?? 0);
}
