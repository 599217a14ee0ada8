import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import {Caption} from '../../components/text/Text';
import {useCore} from '../../data/store/context';
import {formatRelativeDate} from '../../logic/dateFormat';
import {
  getErrorText,
  getTranslation,
} from '../../logic/localization/localization';
import {isDayCompleted} from '../../logic/tracks';
import {spacing} from '../../styles/tokens';
import UnitRow from './UnitRow';

/** What follows a day with nothing left to study: the next unit, or a restart at the end of the book. */
export default function TrackFooter({track, date, day, colors, divider}) {
  const {tracks, snackbar} = useCore();
  const isToday = date === track.today;
  const isFinishedToday = isToday && isDayCompleted(day.items);

  function restartTrack() {
    tracks
      .restart(track.follow.id)
      .catch((error) => snackbar.show({message: getErrorText(error)}));
  }

  if (day.status === 'active' && !isFinishedToday) {
    return null;
  }
  if (!day.nextUnit) {
    return isToday ? (
      <>
        {day.status === 'active' && (
          <>
            {divider}
            <Caption color={colors.secondary} style={styles.note}>
              {getTranslation('today.track.bookFinished')}
            </Caption>
          </>
        )}
        <Button
          testID="today.card.restart"
          variant={colors.tonalVariant}
          icon="restart"
          label={getTranslation('today.track.restart')}
          onPress={restartTrack}
          style={styles.restart}
        />
      </>
    ) : null;
  }
  return (
    <>
      {divider}
      {isFinishedToday && !track.schedule ? (
        <UnitRow
          testID="today.next"
          unit={day.nextUnit}
          overline={getTranslation('today.track.continue')}
          colors={colors}
        />
      ) : (
        <Caption
          testID="today.card.next"
          color={colors.secondary}
          style={styles.note}>
          {getTranslation('today.track.next', {
            day: formatRelativeDate(day.nextDate, track.today),
            unit: day.nextUnit.title,
          })}
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  restart: {marginHorizontal: spacing.lg, marginBottom: spacing.lg},
});
