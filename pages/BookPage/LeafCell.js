import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/Icon';
import {NameText} from '../../components/text/Text';
import {useThemedStyles} from '../../components/theme';
import {radii} from '../../styles/tokens';

export const LEAF_STATE_NAMES = [
  'isCompleted',
  'isPartial',
  'isToday',
  'isDownloaded',
  'isSelected',
];

const BADGE_SIZE = 11;
const CELL_RADIUS = 10;
// A long numeral or a range, such as תתרפה or תקלא–תקלב, needs a smaller font.
const LONG_NUMERAL = /^\S{5,}$/;

function getTextColor({isCompleted, isToday, isSelected}) {
  if (isSelected) {
    return 'onInverseSurface';
  }
  if (isCompleted) {
    return 'onPrimary';
  }
  return isToday ? 'accent' : 'text';
}

/**
 * Each state of a leaf has a shape as well as a colour: a badge,
 * a ring or a rounder outline. With `onPress` the cell is a control.
 */
export default function LeafCell({text, leafState, ...containerProps}) {
  const styles = useThemedStyles(createStyles);
  const {isCompleted, isPartial, isToday, isDownloaded, isSelected} = leafState;
  const color = getTextColor(leafState);
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      {...containerProps}
      style={[
        styles.cell,
        isPartial && styles.partial,
        isToday && styles.today,
        isCompleted && styles.completed,
        isSelected && styles.selected,
      ]}>
      <NameText
        color={color}
        isCentered
        style={LONG_NUMERAL.test(text) ? styles.smallText : styles.text}>
        {text}
      </NameText>
      {(isCompleted || isPartial) && (
        <Icon
          name={isCompleted ? 'check-bold' : 'circle-slice-4'}
          size={BADGE_SIZE}
          color={color}
          style={styles.progressBadge}
        />
      )}
      {isDownloaded && (
        <Icon
          name="download"
          size={BADGE_SIZE}
          color={color}
          style={styles.downloadBadge}
        />
      )}
      {isToday && (
        <View
          style={[styles.todayRing, isCompleted && styles.completedTodayRing]}
        />
      )}
    </Container>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    cell: {
      flex: 1,
      minHeight: 46,
      justifyContent: 'center',
      borderRadius: CELL_RADIUS,
      backgroundColor: colors.background,
    },
    partial: {backgroundColor: colors.surfaceVariant},
    today: {backgroundColor: colors.accentContainer},
    completed: {backgroundColor: colors.primary},
    selected: {
      borderRadius: radii.card,
      backgroundColor: colors.inverseSurface,
    },
    text: {fontSize: 16},
    smallText: {fontSize: 14},
    progressBadge: {position: 'absolute', top: 3, start: 4},
    downloadBadge: {position: 'absolute', bottom: 3, end: 4},
    todayRing: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      borderWidth: 2,
      borderRadius: CELL_RADIUS,
      borderColor: colors.accent,
    },
    completedTodayRing: {borderWidth: 3, borderColor: colors.accentBright},
  });
