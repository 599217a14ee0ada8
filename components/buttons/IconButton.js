import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE, radii} from '../../styles/tokens';
import Icon from '../Icon';
import {useTheme} from '../theme';
import Touchable from './Touchable';
import {BUTTON_VARIANTS} from './variants';

/** `label` is read by screen readers. `color` (a token name) overrides the variant's. */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = MIN_TOUCH_SIZE,
  iconSize = 24,
  isSquare = false,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {background, foreground} = BUTTON_VARIANTS[variant];
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: isSquare ? radii.control : size / 2,
    backgroundColor: colors[background],
  };

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, shapeStyle, style]}>
      <Icon name={icon} size={iconSize} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
