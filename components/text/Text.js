import {StyleSheet, Text} from 'react-native';

import {fonts, typography} from '../../styles/tokens';
import {useThemedStyles} from '../theme';

/** `color` is a token name. `weight` is `semiBold` or `bold`, for the sans-serif styles. */
function BaseText({
  variant,
  color = 'text',
  weight,
  isCentered,
  isLeftToRight,
  maxFontSizeMultiplier = 2,
  style,
  ...textProps
}) {
  const colorStyles = useThemedStyles(createColorStyles);

  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[
        variantStyles[variant],
        isLeftToRight ? styles.leftToRight : styles.rightToLeft,
        colorStyles[color],
        weight && styles[weight],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

// Larger styles scale less, as the platforms' own do, and stay larger than body text.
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
  return (
    <BaseText
      variant="heading"
      role="heading"
      maxFontSizeMultiplier={1.7}
      {...props}
    />
  );
}

export function NameText(props) {
  return <BaseText variant="name" maxFontSizeMultiplier={1.8} {...props} />;
}

export function BodyText(props) {
  return <BaseText variant="body" {...props} />;
}

export function Caption(props) {
  return <BaseText variant="caption" color="textSecondary" {...props} />;
}

const variantStyles = StyleSheet.create(typography);

const createColorStyles = (colors) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, {color}]),
    ),
  );

const styles = StyleSheet.create({
  semiBold: {fontFamily: fonts.semiBold},
  bold: {fontFamily: fonts.bold},
  rightToLeft: {writingDirection: 'rtl'},
  leftToRight: {writingDirection: 'ltr'},
  centered: {textAlign: 'center'},
});
