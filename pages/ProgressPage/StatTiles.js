import {StyleSheet, useWindowDimensions, View} from 'react-native';

import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import {Caption, NameText} from '../../components/text/Text';
import {useThemedStyles} from '../../components/theme';
import {formatDayCount} from '../../logic/dateFormat';
import {formatNumber} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import {fonts, spacing} from '../../styles/tokens';

const TILE_MIN_WIDTH = 84;
// Below this width, large numbers need a smaller font and the icon's room.
const WIDE_SCREEN_WIDTH = 380;

export default function StatTiles({streaks, lessonCount}) {
  const styles = useThemedStyles(createStyles);
  const {currentDayCount, longestDayCount} = streaks;

  return (
    <View style={styles.tiles}>
      <Tile
        name="currentStreak"
        icon="fire"
        value={currentDayCount}
        valueLabel={formatDayCount(currentDayCount)}
        isAccent
      />
      <Tile
        name="longestStreak"
        icon="trophy-outline"
        value={longestDayCount}
        valueLabel={formatDayCount(longestDayCount)}
      />
      <Tile
        name="lessons"
        icon="book-check-outline"
        value={lessonCount}
        valueLabel={lessonCount}
      />
    </View>
  );
}

function Tile({name, icon, value, valueLabel, isAccent = false}) {
  const styles = useThemedStyles(createStyles);
  const {width, fontScale} = useWindowDimensions();
  const title = getTranslation(`progress.${name}`);
  const isNarrow = width < WIDE_SCREEN_WIDTH;
  const hasIcon = value < (isNarrow ? 1000 : 10000);

  return (
    <Card
      testID={`progress.${name}`}
      accessible
      role="group"
      aria-label={`${title}: ${valueLabel}`}
      style={[
        styles.tile,
        isAccent && styles.accent,
        {flexBasis: TILE_MIN_WIDTH * fontScale},
      ]}>
      <View style={styles.valueRow}>
        <NameText
          testID={`progress.${name}.value`}
          color={isAccent ? 'accent' : 'text'}
          style={[styles.value, isNarrow && styles.narrowValue]}>
          {formatNumber(value)}
        </NameText>
        {hasIcon && (
          <Icon name={icon} size={22} color={isAccent ? 'accent' : 'primary'} />
        )}
      </View>
      <Caption color={isAccent ? 'accent' : 'textSecondary'}>{title}</Caption>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    tile: {
      flexGrow: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    accent: {backgroundColor: colors.accentContainer},
    valueRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    value: {fontFamily: fonts.serifBold, fontSize: 26, lineHeight: 34},
    narrowValue: {fontSize: 20},
  });
