import {
  normalizeHebrew,
  normalizeWord,
  parseHebrewNumeral,
  splitWords,
} from '../hebrewText';

const createWordSet = (text) => new Set(normalizeHebrew(text).split(' '));

// A qualifier names a kind of branch or leaf. It affects ranking, not matching.
const LEAF_QUALIFIERS = createWordSet('דף פרק סימן רמז');
const QUALIFIERS = new Set([
  ...LEAF_QUALIFIERS,
  ...createWordSet('מסכת הלכות ספר סדר פרשת פרשה עמוד הלכה סעיף'),
]);
const ABBREVIATIONS = createWordSet('מס הל סי פר');
// These are also numerals, so they are abbreviations only with a geresh.
const SINGLE_LETTER_ABBREVIATIONS = new Set(['ד׳', 'ס׳', 'פ׳']);
const PAGE_SIDES = createWordSet('ע״א ע״ב עמוד');

function isAbbreviation(word, nextWord) {
  if (nextWord === undefined) {
    return false;
  }
  return SINGLE_LETTER_ABBREVIATIONS.has(word)
    ? !PAGE_SIDES.has(normalizeWord(nextWord))
    : ABBREVIATIONS.has(normalizeWord(word));
}

/** Whether `text` could be a partly typed qualifier. */
export function isQualifierPrefix(text) {
  return [...QUALIFIERS].some((qualifier) => qualifier.startsWith(text));
}

/**
 * Parses a title or a query. Each term has:
 * - `text`: the normalized word.
 * - `stem`: `text` without a leading ה or ו.
 * - `skeleton`: `stem` without ו and י, which spelling variants share.
 * - `number`: its value as digits or as a Hebrew numeral, or null.
 * - `isLeafNumber`: true after a word such as דף, where it cannot be a title.
 */
export function parseTerms(phrase) {
  const words = splitWords(phrase);
  const texts = words.map(normalizeWord);
  const terms = [];
  const qualifiers = [];
  texts.forEach((text, index) => {
    if (QUALIFIERS.has(text)) {
      qualifiers.push(text);
    } else if (!isAbbreviation(words[index], words[index + 1])) {
      const stem = text.replace(/^[הו](?=...)/, '');
      const number = /^\d/.test(text)
        ? Number(text)
        : parseHebrewNumeral(words[index]);
      terms.push({
        text,
        stem,
        skeleton: stem.replace(/[וי]/g, '') || stem,
        number,
        isLeafNumber: number !== null && LEAF_QUALIFIERS.has(texts[index - 1]),
      });
    }
  });
  return {terms, qualifiers};
}
