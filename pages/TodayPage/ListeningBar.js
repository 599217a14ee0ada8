import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {useThemedStyles} from '../../components/theme';
import {selectLessonPosition} from '../../data/playback/selectors';
import {useCore} from '../../data/store/context';

/** Shows the listening position through a shared value, so a playback tick renders no component. */
export default function ListeningBar({lesson}) {
  const {store} = useCore();
  const styles = useThemedStyles(createStyles);
  const percentage = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({width: `${percentage.get()}%`}));

  useEffect(
    () =>
      store.subscribe(
        (state) =>
          Math.min(
            100,
            Math.round(
              (100 * selectLessonPosition(state, lesson)) /
                lesson.audio_seconds,
            ),
          ),
        (value) => percentage.set(value),
        {fireImmediately: true},
      ),
    [store, lesson, percentage],
  );

  return (
    <View testID="today.card.progress" aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      height: 6,
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: 3,
      backgroundColor: colors.primaryContainerVariant,
    },
    fill: {borderRadius: 3, backgroundColor: colors.accentBright},
  });
