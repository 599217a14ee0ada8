import {getTranslation} from '../../logic/localization/localization';

/**
 * Adapts a rule from logic/, which returns an error code or null, to
 * FormTextField's `validate`. The error text is at `<translationKey>.<code>`.
 */
export function createValidator(getErrorCode, translationKey, values) {
  return (text) => {
    const code = getErrorCode(text);
    return code === null || getTranslation(`${translationKey}.${code}`, values);
  };
}
