import {StyleSheet, Text} from 'react-native';

import {fonts, typography} from '../../styles/tokens';
import {useTheme} from '../theme';

/** `color` is a token name. `weight` is `semiBold` or `bold`, for the sans-serif styles. */
function BaseText({
  variant,
  color = 'text',
  weight,
  isCentered,
  isLeftToRight,
  style,
  ...textProps
}) {
  const {colors} = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        isLeftToRight ? styles.leftToRight : styles.rightToLeft,
        {color: colors[color]},
        weight && {fontFamily: fonts[weight]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

export function PageTitle(props) {
  return (
    <BaseText
      variant="pageTitle"
      role="heading"
      maxFontSizeMultiplier={1.5}
      {...props}
    />
  );
}

export function Heading(props) {
  return <BaseText variant="heading" role="heading" {...props} />;
}

export function NameText(props) {
  return <BaseText variant="name" {...props} />;
}

export function BodyText(props) {
  return <BaseText variant="body" {...props} />;
}

export function Caption(props) {
  return <BaseText variant="caption" color="textSecondary" {...props} />;
}

const styles = StyleSheet.create({
  rightToLeft: {writingDirection: 'rtl'},
  leftToRight: {writingDirection: 'ltr'},
  centered: {textAlign: 'center'},
});
