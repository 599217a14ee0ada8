import {useState} from 'react';

import Chip from '../../components/buttons/Chip';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import ListRow from '../../components/layout/ListRow';
import {useTheme} from '../../components/theme';
import {useCore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {DEFAULT_REMINDER_TIME} from '../../logic/reminders';
import ReminderNotice from './ReminderNotice';
import ToggleRow from './ToggleRow';

export default function ReminderCard({time, onTimeChange, silenceProps}) {
  const {reminders, services} = useCore();
  const TimePicker = services.timePicker;
  const theme = useTheme();
  const [previousTime, setPreviousTime] = useState(DEFAULT_REMINDER_TIME);
  const timeLabel = getTranslation('settings.reminderTimeLabel', {
    time: time ?? previousTime,
  });

  function setEnabled(isEnabled) {
    if (isEnabled) {
      reminders.enable(previousTime);
    } else {
      setPreviousTime(time);
      onTimeChange(null);
    }
  }

  function renderTimeButton(openPicker) {
    return (
      <Chip
        testID="settings.reminder.time"
        label={time}
        aria-label={timeLabel}
        isLeftToRight
        onPress={openPicker}
      />
    );
  }

  return (
    <Card isList>
      <ToggleRow
        testID="settings.reminder"
        icon="bell-outline"
        title={getTranslation('settings.reminder')}
        value={time !== null}
        onValueChange={setEnabled}
      />
      {time !== null && (
        <>
          <ReminderNotice />
          <Divider />
          <ListRow
            icon="clock-outline"
            title={getTranslation('settings.reminderTime')}
            endElement={
              <TimePicker
                value={time}
                onChange={onTimeChange}
                label={timeLabel}
                theme={theme}
                renderButton={renderTimeButton}
              />
            }
          />
          <Divider />
          <ToggleRow
            icon="candelabra-fire"
            subtitle={getTranslation('settings.silenceHint')}
            {...silenceProps}
          />
        </>
      )}
    </Card>
  );
}
