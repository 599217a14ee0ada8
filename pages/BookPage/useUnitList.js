import {useCallback, useMemo, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useShallow} from 'zustand/react/shallow';

import {selectPartialUnitKeys} from '../../data/achievements/selectors';
import {selectCompletionsByUnitKey} from '../../data/completions/selectors';
import {selectDownloadedUnitKeys} from '../../data/downloads/selectors';
import {useStore} from '../../data/store/context';
import {selectEdition} from '../../data/tracks/selectors';
import {
  createBookRows,
  createBookSections,
  omitEarlierBranches,
} from '../../logic/bookRows';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/tokens';

const GRID_INSET = 4 * spacing.lg;
// Fits a merged range, such as "תקעז–תקפ".
const RANGE_CELL_WIDTH = 72;
// Books with fewer merged ranges than this keep the narrow cells.
const MIN_RANGE_COUNT = 10;

function useColumnCount(outline, leavesByBranchKey) {
  const {width, fontScale} = useWindowDimensions();
  const hasRanges = useMemo(
    () =>
      outline.flatMap(({key}) =>
        leavesByBranchKey[key].filter(
          (leaf) => leaf.number !== leaf.last_number,
        ),
      ).length >= MIN_RANGE_COUNT,
    [outline, leavesByBranchKey],
  );
  const cellWidth =
    (hasRanges ? RANGE_CELL_WIDTH : MIN_TOUCH_SIZE) *
    Math.min(Math.max(fontScale, 1), 2);
  return Math.max(
    1,
    Math.floor((width - GRID_INSET + spacing.sm) / (cellWidth + spacing.sm)),
  );
}

/** Returns `getLeafState(leaf)`, whose identity changes with any of its flags. */
function useLeafState({outline, todayUnits, range: {firstSeq, lastSeq}}) {
  const completionsByUnitKey = useStore(selectCompletionsByUnitKey);
  const partialUnitKeys = useStore(
    useShallow((state) => selectPartialUnitKeys(state, outline[0].key)),
  );
  const downloadedUnitKeys = useStore(
    useShallow((state) =>
      selectDownloadedUnitKeys(state, selectEdition(state, outline[0].key)),
    ),
  );

  return useCallback(
    ({key, seq}) => ({
      isCompleted: completionsByUnitKey.has(key),
      isPartial: partialUnitKeys.has(key),
      isToday: todayUnits.some((unit) => unit.key === key),
      isDownloaded: downloadedUnitKeys.has(key),
      isSelected: firstSeq !== null && seq >= firstSeq && seq <= lastSeq,
    }),
    [
      completionsByUnitKey,
      partialUnitKeys,
      todayUnits,
      downloadedUnitKeys,
      firstSeq,
      lastSeq,
    ],
  );
}

export function useUnitList(content) {
  const {outline, leavesByBranchKey, expandedKeys} = content;
  const anchorUnit = content.anchor.unit;
  const listRef = useRef(null);
  const columnCount = useColumnCount(outline, leavesByBranchKey);
  const [isWholeBookShown, setIsWholeBookShown] = useState(false);

  const {rows, hasEarlierBranches} = useMemo(() => {
    const sections = createBookSections(outline, leavesByBranchKey);
    const shownSections = isWholeBookShown
      ? sections
      : omitEarlierBranches(sections, anchorUnit?.branchKey);
    return {
      rows: createBookRows(shownSections, {
        leavesByBranchKey,
        expandedKeys,
        columnCount,
      }),
      hasEarlierBranches: shownSections[0] !== sections[0],
    };
  }, [
    outline,
    leavesByBranchKey,
    isWholeBookShown,
    anchorUnit,
    expandedKeys,
    columnCount,
  ]);

  /** Scrolls to the anchor unless it is visible together with the summary. */
  function revealAnchor() {
    const list = listRef.current;
    const index = rows.findIndex((row) =>
      row.leaves?.some((leaf) => leaf.key === anchorUnit?.key),
    );
    const layout = anchorUnit?.seq > 0 && index >= 0 && list?.getLayout(index);
    if (
      layout &&
      list.getFirstItemOffset() + layout.y + layout.height >
        list.getWindowSize().height
    ) {
      list.scrollToIndex({index, viewPosition: 0.8, animated: false});
    }
  }

  return {
    listRef,
    rows,
    hasEarlierBranches,
    columnCount,
    getLeafState: useLeafState(content),
    showWholeBook: () => setIsWholeBookShown(true),
    revealAnchor,
  };
}
