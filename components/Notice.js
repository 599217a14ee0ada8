import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../styles/tokens';
import Chip from './buttons/Chip';
import Icon from './Icon';
import {Caption} from './text/Text';
import {useTheme} from './theme';
import {useAnnouncement} from './useAnnouncement';

/**
 * An inline message that screen readers announce. `action` is optional:
 * `{label, onPress, testID}`.
 */
export default function Notice({
  icon = 'alert-circle-outline',
  title,
  message,
  isError = false,
  action,
  style,
  testID,
}) {
  const {colors} = useTheme();
  const backgroundColor = isError
    ? colors.errorContainer
    : colors.surfaceVariant;
  useAnnouncement(message);

  return (
    <View testID={testID} style={[styles.notice, {backgroundColor}, style]}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={isError ? 'error' : 'primary'} />
        <View role={isError ? 'alert' : 'status'} style={styles.texts}>
          {title ? (
            <Caption weight="bold" color="text">
              {title}
            </Caption>
          ) : null}
          <Caption color={isError ? 'error' : 'text'}>{message}</Caption>
        </View>
      </View>
      {action && <Chip variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {borderRadius: radii.control},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  texts: {flex: 1},
  action: {alignSelf: 'flex-end', marginTop: -spacing.lg},
});
