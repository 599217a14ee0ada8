import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/Icon';
import {Caption, Heading} from '../../components/text/Text';
import {getTranslation} from '../../logic/localization/localization';
import {preventLoneNumeral} from '../../logic/units';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/tokens';

const MAX_FONT_SCALE = 1.4;

export default function LessonHeader({
  unit,
  subtitle,
  adjacentUnits,
  onMinimize,
  onShare,
  onShowUnit,
}) {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          testID="lesson.minimize"
          icon="chevron-down"
          iconSize={30}
          label={getTranslation('lesson.minimize')}
          onPress={onMinimize}
        />
        {unit && (
          <>
            <Heading
              testID="lesson.title"
              isCentered
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.title}>
              {preventLoneNumeral(unit.title)}
            </Heading>
            <IconButton
              testID="lesson.share"
              icon="share-variant-outline"
              iconSize={22}
              label={getTranslation('lesson.share')}
              onPress={onShare}
            />
          </>
        )}
      </View>
      {unit && (
        <View style={styles.row}>
          <AdjacentButton
            direction="previous"
            unit={adjacentUnits.previous}
            onPress={onShowUnit}
          />
          <Caption
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.subtitle}>
            {subtitle}
          </Caption>
          <AdjacentButton
            direction="next"
            unit={adjacentUnits.next}
            onPress={onShowUnit}
          />
        </View>
      )}
    </View>
  );
}

function AdjacentButton({direction, unit, onPress}) {
  if (!unit) {
    return <View style={styles.adjacent} />;
  }
  const isNext = direction === 'next';
  return (
    <Touchable
      testID={`lesson.${direction}`}
      aria-label={getTranslation(`lesson.${direction}Label`, {
        title: unit.title,
      })}
      onPress={() => onPress(unit)}
      style={styles.adjacent}>
      <View style={[styles.row, isNext && styles.reversed]}>
        <Icon
          name={isNext ? 'chevron-left' : 'chevron-right'}
          size={20}
          color="primary"
        />
        <Caption
          weight="bold"
          color="primary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {getTranslation(`lesson.${direction}`)}
        </Caption>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.xs, marginBottom: -spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
  subtitle: {flex: 1, alignSelf: 'flex-start', marginTop: spacing.xs},
  adjacent: {
    minWidth: 76,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  reversed: {flexDirection: 'row-reverse'},
});
