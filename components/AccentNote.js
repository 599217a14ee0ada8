import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, radii, spacing} from '../styles/tokens';
import Icon from './Icon';
import {Caption} from './text/Text';
import {useThemedStyles} from './theme';

/** The gold strip of a dedication or of a book's `sponsor_text`. `children` is text. */
export default function AccentNote({
  icon = 'hand-heart-outline',
  children,
  style,
  ...viewProps
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View {...viewProps} style={[styles.note, style]}>
      <Icon name={icon} size={20} color="accent" />
      <Caption color="accent" style={styles.text}>
        {children}
      </Caption>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    note: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.accentContainer,
    },
    text: {flex: 1},
  });
