import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Chip from '../../components/buttons/Chip';
import IconButton from '../../components/buttons/IconButton';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/Icon';
import Divider from '../../components/layout/Divider';
import ProgressBar from '../../components/ProgressBar';
import {Caption, NameText} from '../../components/text/Text';
import {useThemedStyles} from '../../components/theme';
import {useIsLargeText} from '../../components/useIsLargeText';
import {getTranslation} from '../../logic/localization/localization';
import {preventLoneNumeral} from '../../logic/units';
import {radii, spacing} from '../../styles/tokens';
import SwipeToDelete from './SwipeToDelete';
import {useDownloadRow} from './useDownloadRow';

export default memo(function DownloadRow({
  item,
  isFirst,
  isLast,
  isEditing,
  isSwipeable,
}) {
  const styles = useThemedStyles(createStyles);
  const row = useDownloadRow(item);
  const {title, subtitle, status} = row;
  const removeLabel = getTranslation('downloads.removeItem', {title});

  return (
    <View
      testID={`downloads.row.${item.unitKey}`}
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <SwipeToDelete
        // A recycled row must not inherit another item's open state.
        key={item.id}
        isSwipeable={isSwipeable}
        onDelete={row.removeItem}
        style={styles.row}>
        <Touchable
          aria-label={`${title}, ${subtitle}`}
          accessibilityActions={[{name: 'delete', label: removeLabel}]}
          onAccessibilityAction={row.removeItem}
          onPress={row.openLesson}
          style={styles.texts}>
          <NameText>{preventLoneNumeral(title)}</NameText>
          {status.name === 'downloading' ? (
            <ProgressBar progress={status.percent / 100} style={styles.bar} />
          ) : (
            <Caption
              color={status.name === 'failed' ? 'error' : 'textSecondary'}>
              {subtitle}
            </Caption>
          )}
        </Touchable>
        {isEditing ? (
          <IconButton
            icon="trash-can-outline"
            variant="dangerText"
            label={removeLabel}
            onPress={row.removeItem}
          />
        ) : (
          <StatusIndicator row={row} />
        )}
      </SwipeToDelete>
    </View>
  );
});

function StatusIndicator({row: {title, status, retryItem}}) {
  const isLargeText = useIsLargeText();

  if (status.name === 'failed') {
    const label = getTranslation('downloads.retryItem', {title});
    return isLargeText ? (
      <IconButton
        icon="refresh"
        variant="tonal"
        label={label}
        onPress={retryItem}
      />
    ) : (
      <Chip
        icon="refresh"
        label={getTranslation('common.retry')}
        aria-label={label}
        onPress={retryItem}
      />
    );
  }
  return status.name === 'downloading' ? (
    <Caption aria-hidden weight="semiBold" color="primary">
      {`${status.percent}%`}
    </Caption>
  ) : (
    <Icon name={status.icon} color={status.color} />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    segment: {overflow: 'hidden', backgroundColor: colors.surface},
    first: {borderTopStartRadius: radii.card, borderTopEndRadius: radii.card},
    last: {
      borderBottomStartRadius: radii.card,
      borderBottomEndRadius: radii.card,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingEnd: spacing.lg,
      backgroundColor: colors.surface,
    },
    texts: {flex: 1, paddingStart: spacing.lg, paddingVertical: spacing.md},
    // As tall as the caption that it replaces.
    bar: {marginVertical: 7},
  });
