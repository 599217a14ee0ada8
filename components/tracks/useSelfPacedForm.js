import {useCallback, useState} from 'react';

import {getBookTree, selectUnit} from '../../data/catalog/selectors';
import {useCore, useStore} from '../../data/store/context';
import {getSelfPacedFollowId} from '../../logic/tracks';
import {useCatalogLoad} from '../useCatalogLoad';

function selectFirstUnit(state, bookKey) {
  const tree = getBookTree(state.catalog, bookKey);
  return tree && tree.getUnit(tree.findListedSeq(0));
}

/** The draft of a book's self-paced track. It starts from `initialUnitKey`, the active follow, or the first unit. */
export function useSelfPacedForm(bookKey, initialUnitKey) {
  const {catalog, tracks} = useCore();
  const record = useStore((state) =>
    state.records.follows.get(getSelfPacedFollowId(bookKey)),
  );
  const follow = record?.active ? record : null;
  const [startUnitKey, setStartUnitKey] = useState(
    initialUnitKey ?? follow?.start_unit_key,
  );
  const [unitsPerDay, setUnitsPerDay] = useState(follow?.units_per_day ?? 1);

  const startUnit = useStore(
    (state) =>
      (startUnitKey && selectUnit(state, startUnitKey)) ??
      selectFirstUnit(state, bookKey),
  );

  const {
    value: isLoaded,
    error,
    retry,
  } = useCatalogLoad(
    useCallback(
      () => catalog.loadBook(bookKey).then(() => true),
      [catalog, bookKey],
    ),
  );

  return {
    follow,
    isLoaded,
    error,
    retryLoad: retry,
    startUnit,
    setStartUnitKey,
    unitsPerDay,
    setUnitsPerDay,
    save: () =>
      tracks.followSelfPaced({
        bookKey,
        startUnitKey: startUnit.key,
        unitsPerDay,
      }),
    unfollow: () => tracks.unfollow(follow.id),
  };
}
