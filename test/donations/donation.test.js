import fc from 'fast-check';
import {
  createDonationFields,
  filterActiveDedications,
  getAmountError,
  getDedicationNameError,
  getReceiptEmailError,
  getReceiptNameError,
  isValidIsraeliId,
  parseAmount,
} from '../../logic/donation';
import cases from '../fixtures/form-input.json';

describe('isValidIsraeliId', () => {
  test.each(cases.idNumber.valid)('accepts %j', (text) => {
    expect(isValidIsraeliId(text)).toBe(true);
  });

  test.each(cases.idNumber.invalid)('rejects %j', (text) => {
    expect(isValidIsraeliId(text)).toBe(false);
  });

  test('accepts exactly one check digit for any prefix', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 99999999}), (prefix) => {
        const validDigits = Array.from('0123456789').filter((digit) =>
          isValidIsraeliId(`${prefix}${digit}`),
        );
        expect(validDigits).toHaveLength(1);
      }),
      {seed: 1},
    );
  });
});

describe('amount', () => {
  test.each([
    ['36', 36],
    ['1,000', 1000],
    ['1 000', 1000],
    ['₪ 36', 36],
    ['\u200f36\u00a0₪', 36],
    ['36 ש״ח', 36],
    ['36.00', 36],
    ['1,000.00', 1000],
  ])('parses %j as %d', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  test.each([
    ['', 'required'],
    ['1.000', 'invalid'],
    ['18,50', 'invalid'],
    ['18.5', 'invalid'],
    ['-36', 'invalid'],
    ['1e3', 'invalid'],
    ['$36', 'invalid'],
    ['9', 'tooSmall'],
    ['10', null],
    ['50,000', null],
    ['50001', 'tooLarge'],
  ])('reports %j as %s', (text, expected) => {
    expect(getAmountError(text)).toBe(expected);
  });
});

describe('dedication name', () => {
  test.each(cases.dedicationName.valid)('accepts %j', (text) => {
    expect(getDedicationNameError(text)).toBeNull();
  });

  test.each(cases.dedicationName.invalid)('rejects %j', (text) => {
    expect(getDedicationNameError(text)).not.toBeNull();
  });

  test('is limited to 60 characters', () => {
    expect(getDedicationNameError('א'.repeat(60))).toBeNull();
    expect(getDedicationNameError('א'.repeat(61))).toBe('tooLong');
  });
});

describe('receipt fields', () => {
  test.each(cases.receiptEmail.valid)('accepts the address %j', (text) => {
    expect(getReceiptEmailError(text)).toBeNull();
  });

  test.each(cases.receiptEmail.invalid)('rejects the address %j', (text) => {
    expect(getReceiptEmailError(text)).not.toBeNull();
  });

  test('the name is limited to 50 characters', () => {
    expect(getReceiptNameError('א'.repeat(50))).toBeNull();
    expect(getReceiptNameError('א'.repeat(51))).toBe('tooLong');
  });
});

test('createDonationFields normalizes every typed value', () => {
  expect(
    createDonationFields({
      type: 'soul',
      name: '\u200f שרה  בת אברהם ',
      amount: '₪ 1,000',
      receiptName: ' ישראל ישראלי',
      idNumber: '3933742-3',
      receiptEmail: 'donor@example.org ',
    }),
  ).toEqual({
    type: 'soul',
    name_text: 'שרה בת אברהם',
    amount_ils: 1000,
    receipt_name: 'ישראל ישראלי',
    id_number: '039337423',
    receipt_email: 'donor@example.org',
  });
});

test.each([
  ['2027-01-09', 0],
  ['2027-01-10', 1],
  ['2027-01-16', 1],
  ['2027-01-17', 0],
])('display dates are inclusive: on %s, %d is active', (date, expected) => {
  const dedication = {display_from: '2027-01-10', display_to: '2027-01-16'};
  expect(filterActiveDedications([dedication], date)).toHaveLength(expected);
});
