import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, radii, spacing} from '../../styles/tokens';
import Icon from '../Icon';
import {Caption} from '../text/Text';
import {useTheme} from '../theme';
import Touchable from './Touchable';
import {BUTTON_VARIANTS} from './variants';

/** A compact pill inside a full-size touch target. */
export default function Chip({
  label,
  icon,
  endIcon,
  variant = 'tonal',
  isLeftToRight,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {background, foreground} = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.target, style]}>
      <View style={[styles.pill, {backgroundColor: colors[background]}]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <Caption
          weight="bold"
          color={foreground}
          isLeftToRight={isLeftToRight}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}>
          {label}
        </Caption>
        {endIcon && <Icon name={endIcon} size={18} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1, fontSize: 15},
});
