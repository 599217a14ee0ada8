import {isValidEmail, normalizeEmail} from './email';
import {formatNumber} from './format';
import {getTranslation} from './localization/localization';
import {getRequiredTextError, normalizeInput} from './textInput';

export const DEDICATION_TYPES = ['soul', 'healing', 'success'];
export const PRESET_AMOUNTS_ILS = [18, 36, 100, 180];
export const MIN_AMOUNT_ILS = 10;
export const MAX_AMOUNT_ILS = 50000;
export const MAX_DEDICATION_NAME_LENGTH = 60;
// The clearing service's limit for both the name and the e-mail address.
const MAX_RECEIPT_FIELD_LENGTH = 50;

// A page stays payable for 24 hours. The last hour is left for completing it.
const PAGE_REUSE_DURATION_MS = 23 * 60 * 60_000;
const ID_NUMBER_LENGTH = 9;
const NAME_CHARACTERS = /^[\p{L}\p{M} '"׳״‘’“”־–.,()-]+$/u;
const LETTER = /\p{L}/u;
const DOMAIN_NAME = /[a-z]\.[a-z]{2}/i;
const CURRENCY_SIGNS = /₪|ש["״”]?ח|nis|ils/gi;
const WHOLE_AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:[.,]0{1,2})?$/;

/** Returns the ID number padded to nine digits, or null if it is invalid. */
function parseIsraeliId(text) {
  const digits = normalizeInput(text).replace(/[ ־–-]/g, '');
  if (!/^\d{1,9}$/.test(digits) || Number(digits) === 0) {
    return null;
  }
  const idNumber = digits.padStart(ID_NUMBER_LENGTH, '0');
  const luhnSum = Array.from(idNumber).reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (product > 9 ? product - 9 : product);
  }, 0);
  return luhnSum % 10 === 0 ? idNumber : null;
}

export function isValidIsraeliId(text) {
  return parseIsraeliId(text) !== null;
}

/**
 * Returns whole shekels, or null. `1.000` and `18,50` are rejected, because
 * either reading of the separator could charge an unintended amount.
 */
export function parseAmount(text) {
  const numberText = normalizeInput(text).replace(CURRENCY_SIGNS, '').trim();
  const match = WHOLE_AMOUNT.exec(numberText);
  return match ? Number(match[1].replace(/[, ]/g, '')) : null;
}

export function formatAmount(amountIls) {
  return getTranslation('donate.amount', {amount: formatNumber(amountIls)});
}

// Each validator returns an error code, or null for a valid value.

export function getDedicationNameError(text) {
  const error = getRequiredTextError(text, MAX_DEDICATION_NAME_LENGTH);
  if (error) {
    return error;
  }
  const name = normalizeInput(text);
  if (DOMAIN_NAME.test(name)) {
    return 'link';
  }
  return NAME_CHARACTERS.test(name) && LETTER.test(name) ? null : 'invalid';
}

export function getAmountError(text) {
  if (normalizeInput(text) === '') {
    return 'required';
  }
  const amountIls = parseAmount(text);
  if (amountIls === null) {
    return 'invalid';
  }
  if (amountIls < MIN_AMOUNT_ILS) {
    return 'tooSmall';
  }
  return amountIls > MAX_AMOUNT_ILS ? 'tooLarge' : null;
}

export function getReceiptNameError(text) {
  return getRequiredTextError(text, MAX_RECEIPT_FIELD_LENGTH);
}

export function getIdNumberError(text) {
  if (normalizeInput(text) === '') {
    return 'required';
  }
  return isValidIsraeliId(text) ? null : 'invalid';
}

export function getReceiptEmailError(text) {
  return (
    getRequiredTextError(text, MAX_RECEIPT_FIELD_LENGTH) ??
    (isValidEmail(text) ? null : 'invalid')
  );
}

/** Converts valid form values to the fields of `POST /donations`. */
export function createDonationFields(form) {
  return {
    type: form.type,
    name_text: normalizeInput(form.name),
    amount_ils: parseAmount(form.amount),
    receipt_name: normalizeInput(form.receiptName),
    id_number: parseIsraeliId(form.idNumber),
    receipt_email: normalizeEmail(form.receiptEmail),
  };
}

/** A failed donation can still become paid. `donation` may be null. */
export function isUnconfirmed(donation) {
  return donation?.status === 'pending' || donation?.status === 'failed';
}

export function isPaymentPageUsable(donation, nowMs) {
  return nowMs - donation.createdAtMs < PAGE_REUSE_DURATION_MS;
}

/** Both display dates are inclusive dates in Israel. */
export function filterActiveDedications(dedications, israelDate) {
  return dedications.filter(
    (dedication) =>
      dedication.display_from <= israelDate &&
      israelDate <= dedication.display_to,
  );
}
