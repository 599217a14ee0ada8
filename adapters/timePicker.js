import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';

import {getTranslation} from '../logic/localization/localization';

/** The date is fixed and has no DST transition, so every time exists on it. */
function parseTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(2020, 0, 15, hours, minutes);
}

function formatTime(date) {
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/**
 * Edits `value` (`HH:mm`). iOS shows its own compact control; on Android,
 * `renderButton(openDialog)` draws the control that opens the system dialog.
 */
export default function TimePicker({
  value,
  onChange,
  label,
  theme,
  renderButton,
}) {
  const pickerProps = {
    mode: 'time',
    value: parseTime(value),
    onValueChange: (event, date) => onChange(formatTime(date)),
  };

  if (Platform.OS === 'android') {
    return renderButton(() =>
      DateTimePickerAndroid.open({
        ...pickerProps,
        is24Hour: true,
        positiveButton: {label: getTranslation('common.save')},
        negativeButton: {label: getTranslation('common.cancel')},
      }),
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      locale="he-IL"
      accentColor={theme.colors.primary}
      themeVariant={theme.isDark ? 'dark' : 'light'}
    />
  );
}
