import {useCallback, useState} from 'react';

import {useCore} from '../../data/store/context';
import {listUnitKeys} from '../../logic/bookRows';

/** Selects a range of units with two taps, in either order and across branches. */
export function useRangeSelection(tree) {
  const {completions} = useCore();
  // Null outside selection; otherwise the first and the latest tapped seq, if any.
  const [tappedSeqs, setTappedSeqs] = useState(null);
  const isEmpty = !tappedSeqs?.length;
  const firstSeq = isEmpty ? null : Math.min(...tappedSeqs);
  const lastSeq = isEmpty ? null : Math.max(...tappedSeqs);

  const select = useCallback(
    (seq) => setTappedSeqs((seqs) => [...seqs.slice(0, 1), seq]),
    [],
  );

  function applyToRange(action) {
    action(listUnitKeys(tree, firstSeq, lastSeq));
    setTappedSeqs(null);
  }

  return {
    isActive: tappedSeqs !== null,
    firstSeq,
    lastSeq,
    start: (seq) => setTappedSeqs(seq === undefined ? [] : [seq]),
    select,
    cancel: () => setTappedSeqs(null),
    mark: () => applyToRange(completions.markBulk),
    unmark: () => applyToRange(completions.unmarkBulk),
  };
}
