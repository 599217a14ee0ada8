import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import IconButton from '../../components/buttons/IconButton';
import Icon from '../../components/Icon';
import {Caption, Heading, PageTitle} from '../../components/text/Text';
import {getTranslation} from '../../logic/localization/localization';
import {preventLoneNumeral} from '../../logic/units';
import {spacing} from '../../styles/tokens';
import {FEATURED_COLORS} from './cardColors';
import CoverButton from './CoverButton';
import ListeningBar from './ListeningBar';
import {formatLessonLength, getLessonState, joinDetails} from './unitDetails';
import {useIsNarrow} from './useIsNarrow';
import {useMarkProps} from './useMarkProps';
import {useUnitLesson} from './useUnitLesson';

// A longer title would take three lines at the page-title size.
const MAX_LARGE_TITLE_LENGTH = 18;

function getPlayTextKey({isPlaying, isStarted}, isCompleted) {
  if (isPlaying) {
    return 'pause';
  }
  if (isCompleted) {
    return 'replay';
  }
  return isStarted ? 'resume' : 'play';
}

/** The main unit of the first card. */
export default function FeaturedUnit({
  book,
  unit,
  isCompleted,
  overline,
  detail,
}) {
  const unitLesson = useUnitLesson(unit);
  const markProps = useMarkProps(unit, isCompleted);
  const lessonState = getLessonState(unitLesson, isCompleted);
  const details = joinDetails([
    detail,
    formatLessonLength(unit, unitLesson.lesson),
  ]);
  const Title =
    unit.title.length > MAX_LARGE_TITLE_LENGTH ? Heading : PageTitle;
  const playText = getTranslation(
    `today.unit.${getPlayTextKey(unitLesson, isCompleted)}`,
  );
  const isNarrow = useIsNarrow();
  const {text, secondary} = FEATURED_COLORS;

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Caption weight="semiBold" color={secondary}>
            {overline}
          </Caption>
          <Title testID="today.card.title" color={text}>
            {preventLoneNumeral(unit.title)}
          </Title>
          <View style={styles.details}>
            {details ? <Caption color={secondary}>{details}</Caption> : null}
            {lessonState && (
              <View style={styles.state}>
                <Icon
                  name={lessonState.icon}
                  size={15}
                  color={isCompleted ? 'accentBright' : secondary}
                />
                <Caption color={secondary}>{lessonState.text}</Caption>
              </View>
            )}
          </View>
        </View>
        <CoverButton
          book={book}
          branchKey={unit.isListed ? unit.branchKey : undefined}
          width={58}
        />
      </View>
      {unitLesson.isStarted && !isCompleted && unitLesson.lesson && (
        <ListeningBar lesson={unitLesson.lesson} />
      )}
      {unitLesson.hasMedia ? (
        <View style={styles.actions}>
          <Button
            testID="today.card.play"
            variant="inverse"
            icon={unitLesson.playIcon}
            label={playText}
            aria-label={`${playText}: ${unit.title}`}
            onPress={unitLesson.togglePlay}
            style={styles.play}
          />
          {isNarrow ? (
            <IconButton
              testID="today.card.pdf"
              variant="inverseTonal"
              isSquare
              size={48}
              icon="file-document-outline"
              label={unitLesson.pdfLabel}
              onPress={unitLesson.openLesson}
            />
          ) : (
            <Button
              testID="today.card.pdf"
              variant="inverseTonal"
              icon="file-document-outline"
              label={getTranslation('today.unit.pdf')}
              aria-label={unitLesson.pdfLabel}
              onPress={unitLesson.openLesson}
              style={styles.pdf}
            />
          )}
          <IconButton
            testID="today.card.mark"
            variant="inverseTonal"
            isSquare
            size={48}
            icon={isCompleted ? 'check-circle' : 'check'}
            color={isCompleted ? 'accentBright' : undefined}
            {...markProps}
          />
        </View>
      ) : (
        <Button
          testID="today.card.mark"
          variant={isCompleted ? 'inverseTonal' : 'inverse'}
          icon={isCompleted ? 'check-circle' : 'check'}
          label={getTranslation(
            isCompleted ? 'today.unit.completed' : 'today.unit.mark',
          )}
          {...markProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.lg, padding: spacing.lg},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: 2},
  details: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  state: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  play: {flexGrow: 3, flexShrink: 1, paddingHorizontal: spacing.sm},
  pdf: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
