import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Chip from '../../components/buttons/Chip';
import DownloadButton from '../../components/downloads/DownloadButton';
import Icon from '../../components/Icon';
import PlayButton from '../../components/player/PlayButton';
import SkipButton from '../../components/player/SkipButton';
import ErrorText from '../../components/text/ErrorText';
import {Caption} from '../../components/text/Text';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import BookmarkButton from './BookmarkButton';
import CompletionButton from './CompletionButton';
import RateButton from './RateButton';
import SeekBar from './SeekBar';
import SleepTimerButton from './SleepTimerButton';
import {useLessonTransport} from './useLessonTransport';

const SKIP_BUTTON_PROPS = {size: 48, iconSize: 36};

function PlayerControls({unit, lesson, isOtherEdition}) {
  const transport = useLessonTransport(lesson);

  return (
    <View>
      {isOtherEdition && (
        <View testID="lesson.otherEdition" style={styles.notice}>
          <Icon name="information-outline" size={20} color="accent" />
          <Caption
            color="accent"
            maxFontSizeMultiplier={1.4}
            style={styles.fill}>
            {getTranslation(`lesson.otherEdition.${lesson.edition}`)}
          </Caption>
        </View>
      )}
      {transport.errorCode && (
        <View testID="lesson.playbackError" style={styles.notice}>
          <Icon name="alert-circle-outline" size={20} color="error" />
          <ErrorText
            weight="bold"
            maxFontSizeMultiplier={1.4}
            style={styles.fill}>
            {getTranslation(`lesson.errors.${transport.errorCode}`)}
          </ErrorText>
          <Chip
            testID="lesson.retry"
            icon="refresh"
            maxFontSizeMultiplier={1.4}
            label={getTranslation('common.retry')}
            onPress={transport.togglePlay}
          />
        </View>
      )}
      <SeekBar
        lesson={lesson}
        chosenSeconds={transport.chosenSeconds}
        onSeek={transport.seekTo}
      />
      <View style={styles.transport}>
        <View style={styles.sideSlot}>
          <RateButton />
        </View>
        <SkipButton
          testID="lesson.skipBack"
          {...SKIP_BUTTON_PROPS}
          onSkip={transport.skipBy}
        />
        <PlayButton
          testID="lesson.play"
          status={transport.status}
          size={68}
          iconSize={40}
          color="onPrimary"
          backgroundColor="primary"
          onPress={transport.togglePlay}
        />
        <SkipButton
          testID="lesson.skipForward"
          isForward
          {...SKIP_BUTTON_PROPS}
          onSkip={transport.skipBy}
        />
        <View style={styles.sideSlot}>
          <SleepTimerButton />
        </View>
      </View>
      <View style={styles.actions}>
        <CompletionButton unit={unit} style={styles.fill} />
        <BookmarkButton
          lesson={lesson}
          title={unit.title}
          getPosition={transport.getPosition}
          onPlayFrom={transport.playFrom}
        />
        <DownloadButton lesson={lesson} />
      </View>
    </View>
  );
}

export default memo(PlayerControls);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  fill: {flex: 1},
  // Reversed in the right-to-left layout, so that time runs left to right.
  transport: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  sideSlot: {minWidth: 60, alignItems: 'center'},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.lg,
  },
});
