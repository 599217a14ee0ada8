import {convertNumberToHebrew} from 'jewish-date';

import {normalizeHebrew, parseHebrewNumeral} from '../../logic/hebrewText';
import numerals from '../fixtures/hebrew-numerals.json';

describe('normalizeHebrew', () => {
  test.each(['רמב"ם', 'רמב״ם', 'רמבם', "רמב''ם", 'רמב”ם', 'רמב’’ם', 'רמבמ'])(
    'removes the quotes and folds the final letter of %s',
    (text) => {
      expect(normalizeHebrew(text)).toBe('רמבמ');
    },
  );

  test.each([
    ['niqqud', 'בְּרָכוֹת', 'ברכות'],
    ['cantillation', 'בְּרֵאשִׁ֖ית', 'בראשית'],
    ['presentation forms', '\uFB2A\uFB31ת', 'שבת'],
    ['direction marks', '\u200Fשב\u200Eת\u202C', 'שבת'],
    ['a maqaf', 'בבא־קמא', 'בבא קמא'],
    ['extra spaces and punctuation', '  בבא\u00A0 קמא, ב: ', 'בבא קמא ב'],
    ['digits attached to a word', 'ברכות12', 'ברכות 12'],
    ['quotes alone', '"״׳', ''],
  ])('handles %s', (_, text, expected) => {
    expect(normalizeHebrew(text)).toBe(expected);
  });
});

describe('parseHebrewNumeral', () => {
  test.each(numerals)('reads every spelling of $number', (numeral) => {
    for (const text of [numeral.standard, ...numeral.alternatives]) {
      const asciiText = text.replace('״', '"').replace('׳', "'");
      expect(parseHebrewNumeral(text)).toBe(numeral.number);
      expect(parseHebrewNumeral(asciiText)).toBe(numeral.number);
    }
  });

  test('inverts the standard spelling of 1 to 999, with and without quotes', () => {
    for (let number = 1; number < 1000; number += 1) {
      const text = convertNumberToHebrew(number);
      expect(parseHebrewNumeral(text)).toBe(number);
      expect(parseHebrewNumeral(normalizeHebrew(text))).toBe(number);
    }
  });

  test.each(['', '׳', 'ברכות', 'אב', 'יב יג', '12', 'abc'])(
    'returns null for "%s"',
    (text) => {
      expect(parseHebrewNumeral(text)).toBeNull();
    },
  );
});
