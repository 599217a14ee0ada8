import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {MIN_TOUCH_SIZE, MOTION_DURATION_MS, radii} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import {useThemedStyles} from '../theme';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
// The layout is right to left, so "on" moves the thumb in the negative direction.
const ON_OFFSET = -(TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING);

export default function Toggle({
  label,
  value,
  onValueChange,
  ...touchableProps
}) {
  const styles = useThemedStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? ON_OFFSET : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      {...touchableProps}
      style={styles.target}>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
    track: {
      width: TRACK_WIDTH,
      padding: TRACK_PADDING,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
    trackOn: {backgroundColor: colors.primary},
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.onPrimaryContainer,
    },
  });
