import {StyleSheet, View} from 'react-native';

import {spacing} from '../../styles/tokens';
import ErrorText from '../text/ErrorText';
import {Caption} from '../text/Text';
import InputBox from './InputBox';

/**
 * A labelled input with its `error` or `hint` beneath it. `counterLimit` shows
 * "13/60" without truncating the text. Other props, and `ref`, go to the TextInput.
 */
export default function TextField({
  label,
  error,
  hint,
  counterLimit,
  style,
  ...inputProps
}) {
  const counter = counterLimit && (
    <Caption isLeftToRight aria-hidden>
      {`${inputProps.value?.length ?? 0}/${counterLimit}`}
    </Caption>
  );

  return (
    <View style={[styles.field, style]}>
      <Caption weight="bold" aria-hidden>
        {label}
      </Caption>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        endElement={counter}
        {...inputProps}
      />
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
});
