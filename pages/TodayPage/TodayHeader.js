import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Chip from '../../components/buttons/Chip';
import IconButton from '../../components/buttons/IconButton';
import {Caption, PageTitle} from '../../components/text/Text';
import {useOpenPage} from '../../components/useOpenPage';
import {selectStreaks} from '../../data/achievements/selectors';
import {useStore} from '../../data/store/context';
import {
  formatDayCount,
  formatHebrewDate,
  formatWeekdayAndCivilDate,
} from '../../logic/dateFormat';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import DayStrip from './DayStrip';

const MAX_FONT_SCALE = 1.4;

export default function TodayHeader({
  today,
  date,
  dayOffset,
  hasTracks,
  onSelectDayOffset,
}) {
  const openPage = useOpenPage();
  const streakDayCount = useStore(
    (state) => selectStreaks(state).currentDayCount,
  );
  const [isStripOpen, setIsStripOpen] = useState(false);

  function closeStrip() {
    setIsStripOpen(false);
    onSelectDayOffset(0);
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.dates}>
          <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatWeekdayAndCivilDate(date)}
          </Caption>
          <PageTitle testID="today.date">{formatHebrewDate(date)}</PageTitle>
        </View>
        {hasTracks && (
          <IconButton
            testID="today.days.toggle"
            icon="calendar-month-outline"
            variant={isStripOpen ? 'tonal' : 'text'}
            label={getTranslation('today.days.toggle')}
            aria-expanded={isStripOpen}
            onPress={isStripOpen ? closeStrip : () => setIsStripOpen(true)}
          />
        )}
        {streakDayCount > 0 && (
          <Chip
            testID="today.streak"
            variant="accent"
            icon="fire"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            label={formatDayCount(streakDayCount)}
            aria-label={getTranslation('today.streakLabel', {
              days: formatDayCount(streakDayCount),
            })}
            onPress={() => openPage('Progress')}
          />
        )}
      </View>
      {hasTracks && isStripOpen && (
        <DayStrip
          today={today}
          dayOffset={dayOffset}
          onSelect={onSelectDayOffset}
        />
      )}
      {dayOffset !== 0 && (
        <Chip
          testID="today.days.backToToday"
          icon="calendar-today"
          label={getTranslation('today.days.backToToday')}
          onPress={closeStrip}
          style={styles.backToToday}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
  },
  dates: {flex: 1},
  backToToday: {alignSelf: 'center', marginVertical: -spacing.sm},
});
