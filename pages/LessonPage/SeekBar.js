import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Caption} from '../../components/text/Text';
import {useTheme} from '../../components/theme';
import {selectLessonPosition} from '../../data/playback/selectors';
import {useCore, useStore} from '../../data/store/context';
import {formatClockTime} from '../../logic/format';
import {SKIP_SECONDS} from '../../logic/listening';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

/** The only part of Lesson that renders on each playback tick. */
export default function SeekBar({lesson, chosenSeconds, onSeek}) {
  const {Slider} = useCore().services;
  const {colors} = useTheme();
  const [draggedSeconds, setDraggedSeconds] = useState(null);
  const lessonSeconds = useStore((state) =>
    selectLessonPosition(state, lesson),
  );
  const seconds = draggedSeconds ?? chosenSeconds ?? lessonSeconds;
  const position = formatClockTime(seconds);
  const remaining = formatClockTime(lesson.audio_seconds - Math.floor(seconds));

  const timeProps = {
    isLeftToRight: true,
    maxFontSizeMultiplier: 1.4,
    style: styles.time,
  };

  function finishDrag(positionSeconds) {
    onSeek(positionSeconds);
    setDraggedSeconds(null);
  }

  return (
    <View style={styles.seekBar}>
      <Slider
        testID="lesson.seekBar"
        value={seconds}
        maximumValue={lesson.audio_seconds}
        accessibilityStep={SKIP_SECONDS}
        label={getTranslation('lesson.controls.position')}
        valueText={getTranslation('lesson.controls.positionValue', {
          position,
          duration: formatClockTime(lesson.audio_seconds),
        })}
        color={colors.primary}
        trackColor={colors.surfaceVariant}
        onValueChange={setDraggedSeconds}
        onSlidingComplete={finishDrag}
      />
      <View aria-hidden style={styles.times}>
        <Caption testID="lesson.position" {...timeProps}>
          {position}
        </Caption>
        <Caption {...timeProps}>{`−${remaining}`}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target is much taller than its track.
  seekBar: {marginTop: -spacing.sm},
  times: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
  time: {fontVariant: ['tabular-nums']},
});
