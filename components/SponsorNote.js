import {StyleSheet, View} from 'react-native';

import {spacing} from '../styles/tokens';
import Icon from './Icon';
import {Caption} from './text/Text';
import {useThemedStyles} from './theme';

/** A book's `sponsor_text`. */
export default function SponsorNote({text, style}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.note, style]}>
      <Icon name="candle" size={18} color="accent" />
      <Caption color="accent" style={styles.text}>
        {text}
      </Caption>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    note: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: spacing.sm,
      backgroundColor: colors.accentContainer,
    },
    text: {flex: 1},
  });
