import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import DedicationCard from '../../components/DedicationCard';
import Icon from '../../components/Icon';
import {createValidator} from '../../components/inputs/createValidator';
import FormTextField from '../../components/inputs/FormTextField';
import Notice from '../../components/Notice';
import {Caption} from '../../components/text/Text';
import {
  formatAmount,
  getAmountError,
  getDedicationNameError,
  MAX_DEDICATION_NAME_LENGTH,
  parseAmount,
} from '../../logic/donation';
import {getTranslation} from '../../logic/localization/localization';
import {normalizeInput} from '../../logic/textInput';
import {spacing} from '../../styles/tokens';
import AmountPicker from './AmountPicker';
import DedicationTypePicker from './DedicationTypePicker';
import ReceiptFields from './ReceiptFields';
import {useDonationForm} from './useDonationForm';

const validateName = createValidator(
  getDedicationNameError,
  'donate.fieldErrors.name',
);

export default function DonationForm() {
  const {control, setFocus, isSubmitting, submitError, submit} =
    useDonationForm();
  const [type, name, amount] = useWatch({
    control,
    name: ['type', 'name', 'amount'],
  });
  const submitLabel = getAmountError(amount)
    ? getTranslation('donate.submit')
    : getTranslation('donate.submitWithAmount', {
        amount: formatAmount(parseAmount(amount)),
      });

  return (
    <>
      <DedicationTypePicker control={control} />
      <FormTextField
        testID="donate.name"
        control={control}
        name="name"
        validate={validateName}
        label={getTranslation('donate.nameLabel')}
        placeholder={getTranslation('donate.namePlaceholder')}
        counterLimit={MAX_DEDICATION_NAME_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
      />
      {getDedicationNameError(name) === null && (
        <View style={styles.preview}>
          <DedicationCard
            testID="donate.preview"
            dedication={{type, name_text: normalizeInput(name)}}
          />
          <Caption>{getTranslation('donate.previewCaption')}</Caption>
        </View>
      )}
      <AmountPicker control={control} />
      <ReceiptFields control={control} setFocus={setFocus} />
      {submitError ? (
        <Notice testID="donate.error" isError message={submitError} />
      ) : null}
      <Button
        testID="donate.submit"
        label={submitLabel}
        isLoading={isSubmitting}
        onPress={submit}
      />
      <View style={styles.cardNote}>
        <Icon name="lock-outline" size={16} color="textSecondary" />
        <Caption style={styles.cardNoteText}>
          {getTranslation('donate.cardNote')}
        </Caption>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {gap: spacing.xs},
  cardNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  cardNoteText: {flexShrink: 1},
});
