import {StyleSheet, View} from 'react-native';

import {useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {getParentKey} from '../../logic/units';
import {spacing} from '../../styles/tokens';
import Chip from '../buttons/Chip';
import ListRow from '../layout/ListRow';

/** "דף כ״א" → "כ״א". A named leaf keeps its whole label. */
function getShortLabel(leaf) {
  return leaf.number === null
    ? leaf.label_he
    : leaf.label_he.slice(leaf.label_he.indexOf(' ') + 1);
}

/** Browses a loaded book's listed branches, one level at a time. Going back from the root calls `onCancel`. */
export default function UnitPicker({
  bookKey,
  branchKey,
  selectedUnitKey,
  onOpenBranch,
  onSelect,
  onCancel,
}) {
  const outline = useStore((state) => state.catalog.outlines[bookKey]);
  const leaves = useStore(
    (state) => state.catalog.leavesByBranchKey[branchKey],
  );
  const branch = outline.find(({key}) => key === branchKey);
  const children = outline.filter(
    (child) => child.parent_key === branchKey && child.is_listed,
  );

  return (
    <View>
      <ListRow
        testID="follow.picker.back"
        icon="arrow-right"
        title={branch.label_he}
        aria-label={`${getTranslation('common.back')}: ${branch.label_he}`}
        hasChevron={false}
        onPress={() =>
          branchKey === bookKey
            ? onCancel()
            : onOpenBranch(getParentKey(branchKey))
        }
      />
      <View
        role="radiogroup"
        aria-label={branch.label_he}
        style={styles.leaves}>
        {leaves.map((leaf) => (
          <Chip
            key={leaf.key}
            testID={`follow.picker.${leaf.key}`}
            role="radio"
            aria-checked={leaf.key === selectedUnitKey}
            aria-label={leaf.label_he}
            variant={leaf.key === selectedUnitKey ? 'filled' : 'tonal'}
            label={getShortLabel(leaf)}
            onPress={() => onSelect(leaf.key)}
            maxFontSizeMultiplier={1.4}
            style={styles.leaf}
          />
        ))}
      </View>
      {children.map((child) => (
        <ListRow
          key={child.key}
          testID={`follow.picker.${child.key}`}
          isName
          title={child.label_he}
          onPress={() => onOpenBranch(child.key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  leaves: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  leaf: {minWidth: 64},
});
