import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Icon from '../../components/Icon';
import {Caption} from '../../components/text/Text';
import {useThemedStyles} from '../../components/theme';
import {useCore, useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {radii, spacing} from '../../styles/tokens';

/** Explains why the reminder may not arrive on time, and offers the remedy. */
export default function ReminderNotice() {
  const styles = useThemedStyles(createStyles);
  const {reminders} = useCore();
  const status = useStore((state) => state.reminders.status);
  const action = {
    denied: reminders.openNotificationSettings,
    inexact: reminders.openAlarmSettings,
    failed: reminders.refresh,
  }[status];

  if (!action) {
    return null;
  }
  return (
    <View testID="settings.reminder.notice" style={styles.notice}>
      <View role="alert" style={styles.messageRow}>
        <Icon name="alert-circle-outline" size={20} color="accent" />
        <Caption color="text" style={styles.message}>
          {getTranslation(`reminders.notices.${status}.message`)}
        </Caption>
      </View>
      <Button
        testID="settings.reminder.noticeAction"
        variant="accent"
        label={getTranslation(`reminders.notices.${status}.action`)}
        onPress={() => action()}
        style={styles.action}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    notice: {
      marginHorizontal: spacing.lg,
      marginBottom: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.accentContainer,
    },
    messageRow: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.md,
    },
    message: {flex: 1},
    action: {alignSelf: 'flex-end'},
  });
