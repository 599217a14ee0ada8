import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {selectCelebration} from '../data/achievements/selectors';
import {useCore, useStore} from '../data/store/context';
import {getTranslation} from '../logic/localization/localization';
import {getMilestoneTexts} from '../logic/progressText';
import {MOTION_DURATION_MS, radii, spacing} from '../styles/tokens';
import IconButton from './buttons/IconButton';
import Medal from './Medal';
import {BodyText, Heading} from './text/Text';
import {useThemedStyles} from './theme';
import {useAnnouncement} from './useAnnouncement';
import {useIsLargeText} from './useIsLargeText';
import {useShareText} from './useShareText';

const DISPLAY_DURATION_MS = 8000;
const HEADER_HEIGHT = 80;
const MAX_MESSAGE_COUNT = 2;

/**
 * A card below the page header. It is not modal, so the snackbar's undo stays
 * within reach. One that is earned in the background waits for the foreground.
 */
export default function Celebration() {
  const celebration = useStore(selectCelebration);
  const isForeground = useStore((state) => state.device.isForeground);

  return celebration && isForeground ? (
    <CelebrationCard milestones={celebration.milestones} />
  ) : null;
}

function CelebrationCard({milestones}) {
  const styles = useThemedStyles(createStyles);
  const {achievements} = useCore();
  const shareText = useShareText();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const texts = milestones.slice(0, MAX_MESSAGE_COUNT).map(getMilestoneTexts);
  const [{title, shareContent}] = texts;
  const message = texts.map((text) => text.message).join('\n');

  useAnnouncement(`${title} ${message}`);
  useEffect(() => {
    const timer = setTimeout(
      achievements.dismissCelebration,
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [achievements, milestones]);

  function shareMilestone() {
    achievements.dismissCelebration();
    shareText(shareContent);
  }

  return (
    <View style={[styles.anchor, {top: insets.top + HEADER_HEIGHT}]}>
      <Animated.View
        testID="celebration"
        entering={FadeInUp.duration(MOTION_DURATION_MS)}
        style={styles.card}>
        {!isLargeText && <Medal achievement={milestones[0].achievement} />}
        <View style={styles.texts}>
          <Heading color="accent">{title}</Heading>
          <BodyText>{message}</BodyText>
        </View>
        <View>
          <IconButton
            testID="celebration.close"
            icon="close"
            color="textSecondary"
            label={getTranslation('common.close')}
            onPress={achievements.dismissCelebration}
          />
          <IconButton
            testID="celebration.share"
            icon="share-variant-outline"
            variant="accent"
            label={getTranslation('common.share')}
            onPress={shareMilestone}
          />
        </View>
      </Animated.View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    anchor: {position: 'absolute', start: spacing.sm, end: spacing.sm},
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.sm,
      paddingStart: spacing.lg,
      borderWidth: 1.5,
      borderColor: colors.accentBright,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: `0 8px 28px -6px ${colors.scrim}`,
    },
    texts: {flex: 1, paddingVertical: spacing.xs},
  });
