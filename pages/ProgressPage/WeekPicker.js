import {StyleSheet, View} from 'react-native';

import Chip from '../../components/buttons/Chip';
import Touchable from '../../components/buttons/Touchable';
import {BodyText, Caption} from '../../components/text/Text';
import {useTheme, useThemedStyles} from '../../components/theme';
import {DAYS_PER_WEEK, addDays, getWeekday} from '../../logic/calendar';
import {formatCivilDate, getShortWeekdayName} from '../../logic/dateFormat';
import {getTranslation} from '../../logic/localization/localization';
import {radii, spacing} from '../../styles/tokens';
import {getDayColor} from './heatmapGeometry';

/** One week of the heatmap as full-size buttons, between controls for the adjacent weeks. */
export default function WeekPicker({weeks, date, onSelectDate}) {
  const styles = useThemedStyles(createStyles);
  const weekIndex = Math.max(
    0,
    weeks.findIndex((week) => week.some((day) => day.date === date)),
  );

  function getWeekProps(step) {
    const week = weeks[weekIndex + step];
    return {
      variant: 'text',
      maxFontSizeMultiplier: 1.4,
      isDisabled: !week,
      onPress: () =>
        onSelectDate(week[Math.min(getWeekday(date), week.length - 1)].date),
    };
  }

  return (
    <View>
      <View style={styles.weekControls}>
        <Chip
          testID="progress.day.previousWeek"
          icon="chevron-right"
          label={getTranslation('progress.day.previousWeek')}
          {...getWeekProps(-1)}
        />
        <Chip
          testID="progress.day.nextWeek"
          endIcon="chevron-left"
          label={getTranslation('progress.day.nextWeek')}
          {...getWeekProps(1)}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={getTranslation('progress.day.week')}
        style={styles.days}>
        {Array.from({length: DAYS_PER_WEEK}, (_, weekday) => {
          const dayDate = addDays(weeks[weekIndex][0].date, weekday);
          return (
            <DayButton
              key={weekday}
              date={dayDate}
              day={weeks[weekIndex][weekday]}
              isSelected={dayDate === date}
              onPress={() => onSelectDate(dayDate)}
            />
          );
        })}
      </View>
    </View>
  );
}

function formatDayLabel(date, day) {
  return [
    getShortWeekdayName(getWeekday(date)),
    formatCivilDate(date),
    day?.isHolyDay && getTranslation('progress.heatmap.holyDay'),
    day?.lessonCount > 0
      ? getTranslation('common.lessons', {count: day.lessonCount})
      : getTranslation('progress.day.noStudyShort'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** `day` is undefined for a date after today. */
function DayButton({date, day, isSelected, onPress}) {
  const styles = useThemedStyles(createStyles);
  const {colors} = useTheme();

  return (
    <Touchable
      testID={`progress.day.${date}`}
      role="radio"
      aria-label={formatDayLabel(date, day)}
      aria-checked={isSelected}
      isDisabled={!day}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}>
      <Caption maxFontSizeMultiplier={1.4}>
        {getTranslation(`progress.day.weekdayInitials.${getWeekday(date)}`)}
      </Caption>
      <BodyText weight="bold" maxFontSizeMultiplier={1.4}>
        {Number(date.slice(-2))}
      </BodyText>
      {day && (
        <View
          style={[
            styles.swatch,
            day.isHolyDay && styles.holySwatch,
            {backgroundColor: colors[getDayColor(day)]},
          ]}
        />
      )}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    weekControls: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
    },
    days: {flexDirection: 'row', paddingHorizontal: spacing.xs},
    day: {
      flex: 1,
      alignItems: 'center',
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: radii.control,
    },
    selectedDay: {borderColor: colors.primary},
    swatch: {width: 16, height: 16, marginTop: spacing.xs, borderRadius: 4},
    holySwatch: {
      borderWidth: 1,
      borderColor: colors.accentBright,
      borderRadius: 8,
    },
  });
