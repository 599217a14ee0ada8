import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, radii, spacing} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import {BodyText} from '../text/Text';
import {useThemedStyles} from '../theme';

/** `options` is `[{value, label}]`. Each segment's test id is `<testID>.<value>`. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  testID,
  style,
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            testID={testID && `${testID}.${option.value}`}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <BodyText
              isCentered
              maxFontSizeMultiplier={1.5}
              weight={isSelected ? 'bold' : 'semiBold'}
              color={isSelected ? 'primary' : 'textSecondary'}>
              {option.label}
            </BodyText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.control,
      backgroundColor: colors.surfaceVariant,
    },
    segment: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.control,
      borderWidth: 3,
      borderColor: colors.surfaceVariant,
    },
    selected: {backgroundColor: colors.surface},
  });
