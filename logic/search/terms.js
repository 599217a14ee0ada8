import {
  normalizeHebrew,
  normalizeWord,
  parseHebrewNumeral,
  splitWords,
} from '../hebrewText';

const createWordSet = (text) => new Set(normalizeHebrew(text).split(' '));

// A qualifier names a kind of branch or leaf. It affects ranking, not matching.
const LEAF_QUALIFIERS = createWordSet('דף דפים פרק פרקים סימן סימנים רמז');
const QUALIFIERS = new Set([
  ...LEAF_QUALIFIERS,
  ...createWordSet('מסכת הלכות ספר סדר פרשת פרשה עמוד הלכה סעיף חלקים'),
]);
const QUALIFIER_BY_ABBREVIATION = new Map([
  ['מס', 'מסכת'],
  ['הל', 'הלכות'],
  ['סי', 'סימנ'],
  ['פר', 'פרשת'],
]);
// These are also numerals, so they are abbreviations only with a geresh.
const SINGLE_LETTER_ABBREVIATIONS = new Set(['ד׳', 'ס׳', 'פ׳']);
// Its letters sum to 138, which is never written this way.
const PART_WORD = 'חלק';
const PAGE_SIDES = createWordSet('ע״א ע״ב עמוד');

/** Normalizes `words`. An abbreviation before another word is expanded or dropped. */
function expandAbbreviations(words) {
  return words.flatMap((word, index) => {
    const text = normalizeWord(word);
    const nextWord = words[index + 1];
    if (nextWord === undefined) {
      return [{word, text}];
    }
    if (
      SINGLE_LETTER_ABBREVIATIONS.has(word) &&
      !PAGE_SIDES.has(normalizeWord(nextWord))
    ) {
      return [];
    }
    return [{word, text: QUALIFIER_BY_ABBREVIATION.get(text) ?? text}];
  });
}

function parseNumber(word) {
  if (/^\d/.test(word)) {
    return Number(word);
  }
  return word === PART_WORD ? null : parseHebrewNumeral(word);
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
  const words = expandAbbreviations(splitWords(phrase));
  const terms = [];
  const qualifiers = [];
  words.forEach(({word, text}, index) => {
    if (QUALIFIERS.has(text)) {
      qualifiers.push(text);
      return;
    }
    const stem = text.replace(/^[הו](?=...)/, '');
    const number = parseNumber(word);
    terms.push({
      text,
      stem,
      skeleton: stem.replace(/[וי]/g, '') || stem,
      number,
      isLeafNumber:
        number !== null && LEAF_QUALIFIERS.has(words[index - 1]?.text),
    });
  });
  return {terms, qualifiers};
}
