import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';

import {useCore, useStore} from '../../data/store/context';
import {
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  radii,
  spacing,
} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import {BodyText} from '../text/Text';
import {useThemedStyles} from '../theme';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/**
 * Shows the current notice at the bottom of its parent while its screen is
 * focused. The tabs and Lesson each place one, clear of their own controls.
 */
export default function Snackbar() {
  const notice = useStore((state) => state.snackbar.notice);
  const isFocused = useIsFocused();

  return notice && isFocused ? <Notice notice={notice} /> : null;
}

function Notice({notice}) {
  const styles = useThemedStyles(createStyles);
  const {snackbar} = useCore();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(
      snackbar.dismiss,
      notice.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, snackbar]);

  function runAction() {
    snackbar.dismiss();
    notice.onAction();
  }

  return (
    <View style={styles.anchor}>
      <Animated.View
        testID="snackbar"
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={styles.snackbar}>
        <BodyText color="onInverseSurface" style={styles.message}>
          {notice.message}
        </BodyText>
        {notice.onAction && (
          <Touchable
            testID="snackbar.action"
            aria-label={notice.actionLabel}
            onPress={runAction}
            style={styles.action}>
            <BodyText weight="bold" color="inversePrimary">
              {notice.actionLabel}
            </BodyText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    anchor: {
      position: 'absolute',
      bottom: spacing.sm,
      start: spacing.sm,
      end: spacing.sm,
      zIndex: 1,
    },
    snackbar: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.control,
      backgroundColor: colors.inverseSurface,
    },
    message: {
      flex: 1,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    action: {
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
    },
  });
