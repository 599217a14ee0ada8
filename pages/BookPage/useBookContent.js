import {useCallback, useMemo, useState} from 'react';

import {useOpenPage} from '../../components/useOpenPage';
import {selectCompletionsByUnitKey} from '../../data/completions/selectors';
import {useStore} from '../../data/store/context';
import {
  selectScheduleUnit,
  selectTodayTrackDays,
} from '../../data/tracks/selectors';
import {createBookTree} from '../../logic/bookTree';
import {useRangeSelection} from './useRangeSelection';

/**
 * Returns the book's followed tracks and today's units: those of the tracks,
 * or of the book's worldwide schedule when none is followed.
 */
function useTodayUnits(bookKey) {
  const trackDays = useStore(selectTodayTrackDays);
  const schedule = useStore((state) =>
    state.catalog.schedules.find(
      ({book_key, is_worldwide}) => book_key === bookKey && is_worldwide,
    ),
  );
  const scheduleUnit = useStore(
    (state) => schedule && selectScheduleUnit(state, schedule),
  );

  return useMemo(() => {
    const tracks = trackDays
      .filter(({track}) => track.book.key === bookKey)
      .map(({track, day}) => ({
        follow: track.follow,
        name: track.name,
        units: day?.items.map((item) => item.unit) ?? [],
      }));
    const suggestedTracks = scheduleUnit
      ? [{name: schedule.name_he, units: [scheduleUnit]}]
      : [];
    const shownTracks = tracks.length > 0 ? tracks : suggestedTracks;
    return {
      follows: tracks.map((track) => track.follow),
      shownTracks,
      todayUnits: shownTracks
        .flatMap((track) => track.units)
        .filter((unit) => unit.isListed),
    };
  }, [bookKey, schedule, scheduleUnit, trackDays]);
}

function findFirstUnfinishedUnit(tree, completionsByUnitKey) {
  let seq = tree.findListedSeq(0);
  while (seq !== null && completionsByUnitKey.has(tree.getUnit(seq).key)) {
    seq = tree.findListedSeq(seq + 1);
  }
  return tree.getUnit(seq);
}

export function useBookContent(bookKey, branchKey) {
  const openPage = useOpenPage();
  const outline = useStore((state) => state.catalog.outlines[bookKey]);
  const leavesByBranchKey = useStore(
    (state) => state.catalog.leavesByBranchKey,
  );
  const completionsByUnitKey = useStore(selectCompletionsByUnitKey);
  const tree = useMemo(
    () => createBookTree(outline, leavesByBranchKey),
    [outline, leavesByBranchKey],
  );
  const {follows, shownTracks, todayUnits} = useTodayUnits(bookKey);
  const nextUnit = useMemo(
    () => findFirstUnfinishedUnit(tree, completionsByUnitKey),
    [tree, completionsByUnitKey],
  );
  const range = useRangeSelection(tree);
  // Null, or `{type, branch?, unit?}` as BookSheets reads it.
  const [sheet, setSheet] = useState(null);
  const [anchor, setAnchor] = useState(() => {
    const branch = outline.find(({key}) => key === branchKey);
    const unit = branch
      ? tree.getUnit(tree.findListedSeq(branch.first_seq))
      : ((follows.length > 0 ? todayUnits[0] : null) ?? nextUnit);
    return {unit, jumpCount: 0};
  });
  const [expandedKeys, setExpandedKeys] = useState(
    () => new Set([anchor.unit?.branchKey]),
  );

  function jumpTo(unit) {
    setAnchor({unit, jumpCount: anchor.jumpCount + 1});
    setExpandedKeys(new Set([unit.branchKey]));
  }

  function startRangeIn(branch) {
    setExpandedKeys(new Set([...expandedKeys, branch.key]));
    range.start();
  }

  const toggleBranch = useCallback((key) => {
    setExpandedKeys((keys) => {
      const nextKeys = new Set(keys);
      if (!nextKeys.delete(key)) {
        nextKeys.add(key);
      }
      return nextKeys;
    });
  }, []);

  const {isActive: isSelecting, select} = range;
  const pressLeaf = useCallback(
    (leaf) =>
      isSelecting ? select(leaf.seq) : openPage('Lesson', {unitKey: leaf.key}),
    [isSelecting, openPage, select],
  );
  const showLeafActions = useCallback(
    (leaf) => setSheet({type: 'unit', unit: tree.getUnit(leaf.seq)}),
    [tree],
  );
  const showBranchActions = useCallback(
    (branch) => setSheet({type: 'branch', branch}),
    [],
  );

  return {
    outline,
    leavesByBranchKey,
    tree,
    follows,
    shownTracks,
    todayUnits,
    nextUnit,
    range,
    sheet,
    setSheet,
    anchor,
    jumpTo,
    expandedKeys,
    toggleBranch,
    startRangeIn,
    pressLeaf,
    showLeafActions,
    showBranchActions,
  };
}
