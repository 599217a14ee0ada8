import {DEDICATION_TYPES} from '../../logic/donation';
import {isDate, isNumber, isString, objectOf, oneOf} from '../storage/shapes';

const DEDICATION_FIELDS = {
  type: oneOf(...DEDICATION_TYPES),
  name_text: isString,
};

export const isDedication = objectOf({
  ...DEDICATION_FIELDS,
  display_from: isDate,
  display_to: isDate,
});

export const isUnconfirmedDonation = objectOf({
  ...DEDICATION_FIELDS,
  id: isString,
  status: oneOf('pending', 'failed'),
  payment_url: isString,
  amount_ils: isNumber,
  createdAtMs: isNumber,
});
