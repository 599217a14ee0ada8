import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatCellText, formatLeafName} from '../../logic/bookRows';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import LeafCell, {LEAF_STATE_NAMES} from './LeafCell';

function formatLeafLabel(leaf, leafState) {
  const stateTexts = LEAF_STATE_NAMES.filter((name) => leafState[name]).map(
    (name) => getTranslation(`book.states.${name}`),
  );
  return [formatLeafName(leaf), ...stateTexts].join(', ');
}

function LeafRow({row, columnCount, getLeafState, onPress, onShowActions}) {
  const accessibilityActions = [
    {name: 'longpress', label: getTranslation('book.unitActions.label')},
  ];

  function renderColumn(_, index) {
    const leaf = row.leaves[index];
    if (!leaf) {
      return <View key={index} style={styles.column} />;
    }
    const leafState = getLeafState(leaf);
    return (
      <LeafCell
        // Keyed by column, so that the list can recycle the row's views.
        key={index}
        testID={`book.unit.${leaf.key}`}
        aria-label={formatLeafLabel(leaf, leafState)}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={() => onShowActions(leaf)}
        onPress={() => onPress(leaf)}
        onLongPress={() => onShowActions(leaf)}
        text={row.type === 'grid' ? formatCellText(leaf) : leaf.label_he}
        leafState={leafState}
      />
    );
  }

  return (
    <View
      style={[
        styles.row,
        row.isCardStart && styles.first,
        row.isGroupEnd && styles.last,
      ]}>
      {Array.from({length: columnCount}, renderColumn)}
    </View>
  );
}

export default memo(LeafRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  first: {paddingTop: spacing.lg},
  last: {paddingBottom: spacing.lg},
  column: {flex: 1},
});
