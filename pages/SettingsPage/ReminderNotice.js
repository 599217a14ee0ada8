import {StyleSheet} from 'react-native';

import Notice from '../../components/Notice';
import {useCore, useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

/** Explains why the reminder may not arrive on time, and offers the remedy. */
export default function ReminderNotice() {
  const {reminders} = useCore();
  const status = useStore((state) => state.reminders.status);
  const runAction = {
    denied: reminders.openNotificationSettings,
    inexact: reminders.openAlarmSettings,
    failed: reminders.refresh,
  }[status];

  if (!runAction) {
    return null;
  }
  return (
    <Notice
      testID="settings.reminder.notice"
      isError={status !== 'inexact'}
      message={getTranslation(`reminders.notices.${status}.message`)}
      action={{
        testID: 'settings.reminder.noticeAction',
        label: getTranslation(`reminders.notices.${status}.action`),
        onPress: () => runAction(),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
});
