import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {createValidator} from '../../components/inputs/createValidator';
import FormTextField from '../../components/inputs/FormTextField';
import {NameText} from '../../components/text/Text';
import {
  getIdNumberError,
  getReceiptEmailError,
  getReceiptNameError,
} from '../../logic/donation';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

function ReceiptFields({control, setFocus}) {
  function getFieldProps(name, getErrorCode) {
    return {
      control,
      name,
      testID: `donate.${name}`,
      label: getTranslation(`donate.${name}Label`),
      validate: createValidator(getErrorCode, `donate.fieldErrors.${name}`),
      autoCorrect: false,
    };
  }

  return (
    <>
      <NameText role="heading" style={styles.title}>
        {getTranslation('donate.receiptTitle')}
      </NameText>
      <FormTextField
        {...getFieldProps('receiptName', getReceiptNameError)}
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('idNumber')}
      />
      <FormTextField
        {...getFieldProps('idNumber', getIdNumberError)}
        placeholder={getTranslation('donate.idNumberHint')}
        autoComplete="off"
        inputMode="numeric"
        isLeftToRight
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('receiptEmail')}
      />
      <FormTextField
        {...getFieldProps('receiptEmail', getReceiptEmailError)}
        autoComplete="email"
        autoCapitalize="none"
        inputMode="email"
        isLeftToRight
        enterKeyHint="done"
      />
    </>
  );
}

export default memo(ReceiptFields);

const styles = StyleSheet.create({
  title: {marginTop: spacing.md, marginBottom: -spacing.xs},
});
