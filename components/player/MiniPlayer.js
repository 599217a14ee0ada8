import {StyleSheet, View} from 'react-native';
import Animated, {FadeInDown, FadeOut} from 'react-native-reanimated';

import {selectIsPlaying} from '../../data/playback/selectors';
import {useCore, useStore} from '../../data/store/context';
import {formatDuration} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import {
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  radii,
  spacing,
} from '../../styles/tokens';
import BookCover from '../BookCover';
import IconButton from '../buttons/IconButton';
import Touchable from '../buttons/Touchable';
import {Caption, NameText} from '../text/Text';
import {useThemedStyles} from '../theme';
import {useOpenPage} from '../useOpenPage';
import PlayButton from './PlayButton';
import SkipButton from './SkipButton';

function selectRemainingMinutes({playback: {lesson, positionSeconds}}) {
  return lesson ? Math.round((lesson.audio_seconds - positionSeconds) / 60) : 0;
}

function selectProgress({playback: {lesson, positionSeconds}}) {
  return lesson ? positionSeconds / lesson.audio_seconds : 0;
}

function getStatusText({status, errorCode, remainingMinutes}) {
  if (status === 'error') {
    return getTranslation(`lesson.errors.${errorCode}`);
  }
  if (status === 'loading' || status === 'ended') {
    return getTranslation(`lesson.miniPlayer.${status}`);
  }
  return getTranslation('lesson.miniPlayer.remaining', {
    // One hour takes the singular verb, like one minute.
    count: remainingMinutes === 60 ? 1 : Math.max(remainingMinutes, 1),
    duration: formatDuration(remainingMinutes * 60),
  });
}

/** The lesson in the player, if there is one. Tapping it opens Lesson. */
export default function MiniPlayer({testID = 'miniPlayer'}) {
  const unit = useStore((state) => state.playback.unit);
  return unit && <PlayerCard unit={unit} testID={testID} />;
}

function PlayerCard({unit, testID}) {
  const styles = useThemedStyles(createStyles);
  const {playback} = useCore();
  const status = useStore((state) => state.playback.status);
  const isPlaying = useStore(selectIsPlaying);

  return (
    <Animated.View
      testID={testID}
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={styles.card}>
      <Summary unit={unit} status={status} testID={`${testID}.open`} />
      {isPlaying ? (
        <SkipButton
          testID={`${testID}.skipBack`}
          color="onPrimaryContainer"
          iconSize={26}
          onSkip={playback.skipBy}
        />
      ) : (
        <IconButton
          testID={`${testID}.close`}
          icon="close"
          color="onPrimaryContainerSecondary"
          label={getTranslation('lesson.miniPlayer.close')}
          onPress={() => playback.close()}
        />
      )}
      <PlayButton
        testID={`${testID}.play`}
        status={status}
        size={MIN_TOUCH_SIZE}
        iconSize={32}
        color="onPrimaryContainer"
        onPress={() => playback.togglePlay()}
      />
      <MiniPlayerProgress />
    </Animated.View>
  );
}

function Summary({unit, status, testID}) {
  const styles = useThemedStyles(createStyles);
  const openPage = useOpenPage();
  const errorCode = useStore((state) => state.playback.errorCode);
  const remainingMinutes = useStore(selectRemainingMinutes);
  const statusText = getStatusText({status, errorCode, remainingMinutes});

  return (
    <Touchable
      testID={testID}
      accessibilityHint={getTranslation('lesson.miniPlayer.open')}
      onPress={() => openPage('Lesson', {unitKey: unit.key})}
      style={styles.summary}>
      <BookCover bookKey={unit.bookKey} width={32} />
      <View style={styles.texts}>
        <NameText
          color="onPrimaryContainer"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {unit.title}
        </NameText>
        <Caption
          color="onPrimaryContainerSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}>
          {statusText}
        </Caption>
      </View>
    </Touchable>
  );
}

function MiniPlayerProgress() {
  const styles = useThemedStyles(createStyles);
  const progress = useStore(selectProgress);
  return <View style={[styles.progress, {width: `${progress * 100}%`}]} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      margin: spacing.sm,
      marginTop: spacing.xs,
      paddingEnd: spacing.sm,
      borderRadius: radii.card,
      overflow: 'hidden',
      backgroundColor: colors.primaryContainer,
      boxShadow: '0 3px 8px rgba(6, 20, 20, 0.25)',
    },
    summary: {
      flex: 1,
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingStart: spacing.md,
      paddingVertical: spacing.xs,
    },
    texts: {flex: 1},
    title: {fontSize: 17, lineHeight: 22},
    // Anchored at the end, so that it grows left to right like the seek bar.
    progress: {
      position: 'absolute',
      bottom: 0,
      end: 0,
      height: 3,
      backgroundColor: colors.accentBright,
    },
  });
