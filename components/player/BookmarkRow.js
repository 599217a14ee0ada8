import {StyleSheet, View} from 'react-native';

import {formatClockTime} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import {radii, spacing} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import Icon from '../Icon';
import {BodyText, Caption} from '../text/Text';
import {useThemedStyles} from '../theme';

/** A bookmark that plays when pressed. `action` is its trailing button. */
export default function BookmarkRow({bookmark, onPlay, action}) {
  const styles = useThemedStyles(createStyles);
  const time = formatClockTime(bookmark.position_seconds);
  const note = bookmark.note || getTranslation('bookmarks.noNote');

  return (
    <View style={styles.row}>
      <Touchable
        testID="bookmark.play"
        aria-label={getTranslation('bookmarks.play', {time, note})}
        onPress={() => onPlay(bookmark)}
        style={styles.content}>
        <View style={styles.time}>
          <Caption weight="bold" color="primary" isLeftToRight>
            {time}
          </Caption>
          <Icon name="play" size={18} color="primary" />
        </View>
        <BodyText
          color={bookmark.note ? 'text' : 'textSecondary'}
          numberOfLines={3}
          style={styles.note}>
          {note}
        </BodyText>
      </Touchable>
      {action}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    content: {
      flex: 1,
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
    },
    time: {
      minWidth: 76,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceVariant,
    },
    note: {flex: 1},
  });
