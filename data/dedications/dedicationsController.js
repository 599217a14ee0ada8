import {shallow} from 'zustand/shallow';

import {createCachedList} from '../api/createCachedList';
import {isDedication} from '../donations/shapes';
import {createSlice} from '../store/createSlice';

function selectRefreshTriggers({settings, device, donations}) {
  return {
    isShown: settings.showDedications,
    isForeground: device.isForeground,
    isOnline: device.isOnline,
    israelDate: device.israelDate,
    isDonationPaid: donations.donation?.status === 'paid',
  };
}

/** Loads dedications only for learners who choose to see them. */
export function createDedicationsController({store, storage, api}) {
  const list = createCachedList({
    api,
    storage,
    slice: createSlice(store, 'dedications', {}),
    name: 'dedications',
    path: '/dedications',
    isItem: isDedication,
  });
  let unsubscribe = null;

  async function refresh() {
    if (store.getState().settings.showDedications) {
      await list.refresh();
    }
  }

  /** Discards the list in memory, then refreshes it. */
  function reload() {
    list.clear();
    return refresh();
  }

  function start() {
    unsubscribe = store.subscribe(
      selectRefreshTriggers,
      ({isForeground}) => isForeground && refresh(),
      {equalityFn: shallow, fireImmediately: true},
    );
  }

  return {start, stop: () => unsubscribe?.(), refresh, reload};
}
