import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {radii, spacing, typography} from '../../styles/tokens';
import {useTheme, useThemedStyles} from '../theme';

/** The bordered TextInput that TextField and SearchField share. */
export default function InputBox({
  startElement,
  endElement,
  isInvalid = false,
  isLeftToRight = false,
  isBorderSubtle = false,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const {colors, isDark} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        isBorderSubtle && styles.subtle,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {startElement}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.heatmapLevel2}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isLeftToRight && styles.leftToRight,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {endElement}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    box: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    subtle: {borderColor: colors.border},
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    invalid: {
      borderColor: colors.error,
      boxShadow: `0 0 0 1px ${colors.error}`,
    },
    input: {
      flex: 1,
      minWidth: 0,
      paddingVertical: spacing.md,
      paddingHorizontal: 0,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      // Unlike Text, TextInput does not swap left and right under RTL.
      textAlign: 'right',
      writingDirection: 'rtl',
    },
    leftToRight: {writingDirection: 'ltr'},
    multiline: {minHeight: 88, textAlignVertical: 'top'},
  });
