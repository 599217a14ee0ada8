import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/Icon';
import Divider from '../../components/layout/Divider';
import {Caption, NameText} from '../../components/text/Text';
import {useIsLargeText} from '../../components/useIsLargeText';
import {selectProgressByBranchKey} from '../../data/achievements/selectors';
import {useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {formatFraction} from '../../logic/progressText';
import {spacing} from '../../styles/tokens';

function BranchRow({branch, isExpanded, hasDivider, onToggle, onShowActions}) {
  const progress = useStore(selectProgressByBranchKey).get(branch.key);
  const fraction = formatFraction(
    progress?.completedCount ?? 0,
    branch.leaf_count,
  );
  const isCompleted = progress?.isCompleted;
  const isLargeText = useIsLargeText();

  return (
    <>
      {hasDivider && <Divider />}
      <View style={styles.row}>
        <Touchable
          testID={`book.branch.${branch.key}`}
          aria-label={`${branch.label_he}, ${isCompleted ? getTranslation('book.branchCompleted') : fraction}`}
          aria-expanded={isExpanded}
          onPress={() => onToggle(branch.key)}
          onLongPress={() => onShowActions(branch)}
          style={styles.toggle}>
          <View style={styles.name}>
            <NameText>{branch.label_he}</NameText>
            {!isCompleted && isLargeText && <Caption>{fraction}</Caption>}
          </View>
          {isCompleted && <Icon name="check-decagram" color="accent" />}
          {!isCompleted && !isLargeText && <Caption>{fraction}</Caption>}
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="textSecondary"
          />
        </Touchable>
        <IconButton
          testID={`book.options.${branch.key}`}
          icon="dots-vertical"
          iconSize={20}
          color="textSecondary"
          label={getTranslation('book.options', {name: branch.label_he})}
          onPress={() => onShowActions(branch)}
        />
      </View>
    </>
  );
}

export default memo(BranchRow);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  toggle: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm,
  },
  name: {flex: 1},
});
