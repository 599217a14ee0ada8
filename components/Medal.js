import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import Icon from './Icon';
import {useTheme} from './theme';

// For each rule, `[minThreshold, icon]` pairs in descending order.
const ICON_TIERS_BY_RULE = {
  streak_n: [
    [365, 'crown'],
    [30, 'calendar-star'],
    [0, 'fire'],
  ],
  total_n: [
    [500, 'bookshelf'],
    [10, 'book-open-page-variant'],
    [0, 'sprout'],
  ],
  book_done: [[0, 'trophy']],
};
const RING_WIDTH = 2.5;

function getEarnedIcon({rule, threshold}) {
  const [, icon] = ICON_TIERS_BY_RULE[rule].find(
    ([minThreshold]) => threshold >= minThreshold,
  );
  return icon;
}

/**
 * An achievement's badge: its icon when earned, otherwise a lock inside a ring
 * that shows progress. Without `achievement` it is the badge of a siyum.
 */
export default function Medal({achievement, size = 56}) {
  const {colors} = useTheme();
  const isEarned = achievement?.isEarned ?? true;
  const earnedIcon = achievement
    ? getEarnedIcon(achievement)
    : 'check-decagram';
  const progress = isEarned ? 1 : achievement.value / achievement.threshold;
  const center = size / 2;
  const radius = center - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: center,
    backgroundColor: isEarned ? colors.accentContainer : colors.surfaceVariant,
  };

  return (
    <View aria-hidden style={[styles.medal, shapeStyle]}>
      {progress > 0 && (
        <Svg width={size} height={size} style={styles.ring}>
          <Circle
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke={isEarned ? colors.accentBright : colors.primary}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[circumference * progress, circumference]}
          />
        </Svg>
      )}
      <Icon
        name={isEarned ? earnedIcon : 'lock-outline'}
        size={size / 2}
        color={isEarned ? 'accent' : 'textSecondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {alignItems: 'center', justifyContent: 'center'},
  // The stroke starts at the top.
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
