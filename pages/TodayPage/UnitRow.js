import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import Touchable from '../../components/buttons/Touchable';
import {Caption, NameText} from '../../components/text/Text';
import {getTranslation} from '../../logic/localization/localization';
import {preventLoneNumeral} from '../../logic/units';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/tokens';
import {SURFACE_COLORS} from './cardColors';
import {formatLessonLength, getLessonState, joinDetails} from './unitDetails';
import {useMarkProps} from './useMarkProps';
import {useUnitLesson} from './useUnitLesson';

function getStateText(unitLesson, isCompleted) {
  if (unitLesson.isPlaying) {
    return getTranslation('today.unit.playing');
  }
  if (
    unitLesson.isStarted &&
    !isCompleted &&
    !unitLesson.isUnavailableOffline
  ) {
    return getTranslation('today.unit.started');
  }
  return getLessonState(unitLesson, isCompleted)?.text;
}

/**
 * A unit with its mark and play buttons; its text opens the lesson. `isProminent` is the form for a track's
 * only unit: filled buttons, a PDF button, and the mark among them, which leaves the start for `cover`.
 */
export default function UnitRow({
  unit,
  isCompleted = false,
  overline,
  detail,
  cover,
  isProminent = false,
  colors = SURFACE_COLORS,
  testID,
}) {
  const unitLesson = useUnitLesson(unit);
  const markProps = useMarkProps(unit, isCompleted);
  const details = joinDetails([
    detail,
    formatLessonLength(unit, unitLesson.lesson),
    getStateText(unitLesson, isCompleted),
  ]);
  const markButton = (
    <IconButton
      testID={`${testID}.mark`}
      icon={isCompleted ? 'check-circle' : 'circle-outline'}
      iconSize={26}
      color={isCompleted ? colors.icon : colors.secondary}
      {...markProps}
    />
  );
  const texts = (
    <>
      {overline ? <Caption color={colors.secondary}>{overline}</Caption> : null}
      <NameText testID={`${testID}.title`} color={colors.text}>
        {preventLoneNumeral(unit.title)}
      </NameText>
      {details ? <Caption color={colors.secondary}>{details}</Caption> : null}
    </>
  );

  return (
    <View
      testID={testID}
      style={[styles.row, isProminent && styles.prominentRow]}>
      {cover ? <View style={styles.cover}>{cover}</View> : null}
      {!isProminent && markButton}
      {unit.isListed ? (
        <Touchable
          testID={`${testID}.open`}
          aria-label={joinDetails([overline, unit.title, details])}
          onPress={unitLesson.openLesson}
          style={styles.texts}>
          {texts}
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
      {isProminent && markButton}
      {isProminent && unitLesson.hasMedia && (
        <IconButton
          testID={`${testID}.pdf`}
          icon="file-document-outline"
          iconSize={22}
          variant={colors.tonalVariant}
          label={unitLesson.pdfLabel}
          onPress={unitLesson.openLesson}
        />
      )}
      {unitLesson.hasMedia && (
        <IconButton
          testID={`${testID}.play`}
          icon={unitLesson.playIcon}
          iconSize={26}
          variant={isProminent ? colors.filledVariant : 'plain'}
          color={isProminent ? undefined : colors.icon}
          label={unitLesson.playLabel}
          onPress={unitLesson.togglePlay}
          style={isProminent && styles.prominentPlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  prominentRow: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: spacing.md,
  },
  cover: {marginEnd: spacing.md},
  texts: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  prominentPlay: {marginStart: spacing.sm},
});
