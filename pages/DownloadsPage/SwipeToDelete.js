import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/Icon';
import {Caption} from '../../components/text/Text';
import {useThemedStyles} from '../../components/theme';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

/** A row that a swipe moves aside to reveal its delete button. */
export default function SwipeToDelete({
  isSwipeable,
  onDelete,
  style,
  children,
}) {
  if (!isSwipeable) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Swipeable
      overshootLeft={false}
      // Swipeable's sides are physical: left is the end of the row.
      renderLeftActions={(progress) => (
        <SwipeAction progress={progress} onPress={onDelete} />
      )}
      childrenContainerStyle={style}>
      {children}
    </Swipeable>
  );
}

// Screen readers and keyboards use the row's own action or the edit mode instead.
function SwipeAction({progress, onPress}) {
  const styles = useThemedStyles(createStyles);
  // A closed row's rounded corner would otherwise show an edge of the action.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.value > 0 ? 1 : 0,
  }));

  return (
    <Animated.View style={visibilityStyle}>
      <Touchable
        testID="downloads.swipeDelete"
        aria-hidden
        tabIndex={-1}
        onPress={onPress}
        style={styles.swipeAction}>
        <Icon name="trash-can-outline" color="onError" />
        <Caption weight="bold" color="onError">
          {getTranslation('common.delete')}
        </Caption>
      </Touchable>
    </Animated.View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    swipeAction: {
      flex: 1,
      minWidth: 88,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      backgroundColor: colors.error,
    },
  });
