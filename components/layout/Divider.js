import {StyleSheet, View} from 'react-native';

import {spacing} from '../../styles/tokens';
import {useThemedStyles} from '../theme';

export default function Divider({style}) {
  const styles = useThemedStyles(createStyles);

  return <View style={[styles.divider, style]} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    divider: {
      height: 1,
      marginHorizontal: spacing.lg,
      backgroundColor: colors.border,
    },
  });
