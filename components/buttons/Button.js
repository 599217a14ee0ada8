import {ActivityIndicator, StyleSheet} from 'react-native';

import {getTranslation} from '../../logic/localization/localization';
import {radii, spacing} from '../../styles/tokens';
import Icon from '../Icon';
import {BodyText} from '../text/Text';
import {useTheme} from '../theme';
import Touchable from './Touchable';
import {BUTTON_VARIANTS} from './variants';

export default function Button({
  label,
  icon,
  variant = 'filled',
  isLoading = false,
  isDisabled = false,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {background, foreground} = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      {...touchableProps}
      style={[styles.button, {backgroundColor: colors[background]}, style]}>
      {isLoading && (
        <ActivityIndicator
          aria-label={getTranslation('common.loading')}
          color={colors[foreground]}
        />
      )}
      {icon && !isLoading && <Icon name={icon} size={22} color={foreground} />}
      <BodyText
        weight="bold"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </BodyText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: {flexShrink: 1},
});
