import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../styles/tokens';
import Icon from './Icon';
import {Caption} from './text/Text';
import {useThemedStyles} from './theme';
import {useAnnouncement} from './useAnnouncement';

/** An inline message that screen readers announce. `children` is an optional action. */
export default function Notice({
  icon,
  title,
  message,
  isError = false,
  children,
  testID,
}) {
  const styles = useThemedStyles(createStyles);
  useAnnouncement(message);

  return (
    <View testID={testID} style={styles.notice}>
      <Icon
        name={icon ?? 'alert-circle-outline'}
        size={20}
        color={isError ? 'error' : 'primary'}
      />
      <View role={isError ? 'alert' : 'status'} style={styles.texts}>
        {title ? (
          <Caption weight="bold" color="text">
            {title}
          </Caption>
        ) : null}
        <Caption color={isError ? 'error' : 'text'}>{message}</Caption>
      </View>
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceVariant,
    },
    texts: {flex: 1, paddingVertical: spacing.md},
  });
