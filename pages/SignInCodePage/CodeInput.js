import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {BodyText} from '../../components/text/Text';
import {useTheme, useThemedStyles} from '../../components/theme';
import {getTranslation} from '../../logic/localization/localization';
import {SIGN_IN_CODE_LENGTH} from '../../logic/signInCode';
import {radii, spacing} from '../../styles/tokens';

const CELL_INDEXES = Array.from({length: SIGN_IN_CODE_LENGTH}, (_, i) => i);

/**
 * One cell per digit, under a single transparent TextInput, so that autofill,
 * paste and screen readers work as in any other field.
 */
export default function CodeInput({value, isInvalid, ...inputProps}) {
  const {isDark} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {CELL_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === activeIndex && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}>
            <BodyText
              weight="bold"
              maxFontSizeMultiplier={1.5}
              style={styles.digit}>
              {value[index]}
            </BodyText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={getTranslation('account.code.label')}
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        selectionColor="transparent"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // Reversed against the right-to-left layout: a code reads left to right.
    cells: {flexDirection: 'row-reverse', gap: spacing.sm},
    cell: {
      flex: 1,
      minHeight: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    activeCell: {borderWidth: 2, borderColor: colors.primary},
    invalidCell: {borderColor: colors.error},
    digit: {fontSize: 26, lineHeight: 34},
    // iOS sends no touches to a view whose opacity is below 0.01.
    input: {opacity: 0.02, color: 'transparent', writingDirection: 'ltr'},
  });
