import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../styles/tokens';
import {useThemedStyles} from '../theme';

/** `isList` removes the padding, for ListRow and Divider children. */
export default function Card({isList = false, style, ...viewProps}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      {...viewProps}
      style={[styles.card, isList ? styles.list : styles.padded, style]}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    padded: {padding: spacing.lg},
    list: {overflow: 'hidden'},
  });
