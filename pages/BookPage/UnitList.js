import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';

import CardSegment from '../../components/layout/CardSegment';
import {Caption} from '../../components/text/Text';
import {hasTractates} from '../../logic/bookRows';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import BranchRow from './BranchRow';
import LeafRow from './LeafRow';
import SectionRow from './SectionRow';
import {useUnitList} from './useUnitList';

// Earlier branches must appear where the control that shows them was.
const NO_POSITION_ANCHOR = {disabled: true};
// One layout pass for the rows below the summary, instead of one for every two.
const FIRST_DRAW_OPTIONS = {initialDrawBatchSize: 7};

export default function UnitList({content, header}) {
  const list = useUnitList(content);
  const earlierLabel = getTranslation(
    hasTractates(content.outline[0].key)
      ? 'book.earlierTractates'
      : 'book.earlierParts',
  );

  function renderCardRow(row) {
    return row.type === 'branch' ? (
      <BranchRow
        branch={row.branch}
        isExpanded={row.isExpanded}
        hasDivider={!row.isCardStart}
        onToggle={content.toggleBranch}
        onShowActions={content.showBranchActions}
      />
    ) : (
      <LeafRow
        row={row}
        columnCount={row.type === 'grid' ? list.columnCount : 1}
        getLeafState={list.getLeafState}
        onPress={content.pressLeaf}
        onShowActions={content.showLeafActions}
      />
    );
  }

  function renderRow({item: row, index}) {
    if (row.type === 'section') {
      return (
        <SectionRow
          section={row.section}
          earlierLabel={
            index === 0 && list.hasEarlierBranches ? earlierLabel : null
          }
          onShowEarlier={list.showWholeBook}
          onShowActions={content.showBranchActions}
        />
      );
    }
    return (
      <CardSegment isStart={row.isCardStart} isEnd={row.isCardEnd}>
        {renderCardRow(row)}
      </CardSegment>
    );
  }

  return (
    <FlashList
      // FlashList throws when a late layout event names a row that fewer, wider rows removed.
      key={list.columnCount}
      ref={list.listRef}
      testID="book.list"
      data={list.rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Caption isCentered style={styles.hint}>
          {getTranslation('book.longPressHint')}
        </Caption>
      }
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      overrideProps={FIRST_DRAW_OPTIONS}
      onLoad={list.revealAnchor}
    />
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
