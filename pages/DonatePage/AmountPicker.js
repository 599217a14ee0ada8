import {memo, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import {BUTTON_VARIANTS} from '../../components/buttons/variants';
import {createValidator} from '../../components/inputs/createValidator';
import TextField from '../../components/inputs/TextField';
import {BodyText, Caption} from '../../components/text/Text';
import {useTheme} from '../../components/theme';
import {
  formatAmount,
  getAmountError,
  MAX_AMOUNT_ILS,
  MIN_AMOUNT_ILS,
  PRESET_AMOUNTS_ILS,
} from '../../logic/donation';
import {formatNumber} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../styles/tokens';

const LIMITS = {min: MIN_AMOUNT_ILS, max: formatNumber(MAX_AMOUNT_ILS)};
const validate = createValidator(
  getAmountError,
  'donate.fieldErrors.amount',
  LIMITS,
);

function AmountPicker({control}) {
  const {field, fieldState} = useController({
    control,
    name: 'amount',
    rules: {validate},
  });
  const [isCustom, setIsCustom] = useState(
    !PRESET_AMOUNTS_ILS.map(String).includes(field.value),
  );
  const label = getTranslation('donate.amountLabel');

  function selectPreset(amountIls) {
    setIsCustom(false);
    field.onChange(String(amountIls));
  }

  function selectCustom() {
    if (!isCustom) {
      setIsCustom(true);
      field.onChange('');
    }
  }

  return (
    <>
      <View style={styles.presets}>
        <Caption weight="bold" aria-hidden>
          {label}
        </Caption>
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {PRESET_AMOUNTS_ILS.map((amountIls) => (
            <AmountOption
              key={amountIls}
              testID={`donate.amount.${amountIls}`}
              label={formatAmount(amountIls)}
              isSelected={!isCustom && field.value === String(amountIls)}
              onPress={() => selectPreset(amountIls)}
            />
          ))}
          <AmountOption
            testID="donate.amount.other"
            label={getTranslation('donate.otherAmount')}
            isSelected={isCustom}
            onPress={selectCustom}
          />
        </View>
      </View>
      {isCustom && (
        <TextField
          testID="donate.amount"
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          label={getTranslation('donate.otherAmountLabel')}
          hint={getTranslation('donate.otherAmountHint', LIMITS)}
          autoFocus={field.value === ''}
          inputMode="numeric"
          isLeftToRight
        />
      )}
    </>
  );
}

export default memo(AmountPicker);

function AmountOption({label, isSelected, ...touchableProps}) {
  const {colors} = useTheme();
  const {background, foreground} =
    BUTTON_VARIANTS[isSelected ? 'filled' : 'tonal'];

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      {...touchableProps}
      style={[styles.option, {backgroundColor: colors[background]}]}>
      <BodyText
        weight="bold"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={1.5}>
        {label}
      </BodyText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  presets: {gap: spacing.xs},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  option: {
    flexGrow: 1,
    minWidth: 50,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});
