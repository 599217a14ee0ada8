import {getBackoffDelayMs} from '../../logic/backoff';
import {selectAccountStatus, selectIsSignedIn} from '../account/selectors';
import {serializeCalls} from '../serializeCalls';
import {createSlice} from '../store/createSlice';
import {exchangeRecords} from './exchangeRecords';

// Playback saves its position every few seconds; uploads are less frequent.
export const POSITION_UPLOAD_DELAY_MS = 60 * 1000;

/** Decides when a signed-in learner's records are exchanged with the server. */
export function createSyncController({store, services, api, records}) {
  const slice = createSlice(store, 'sync', {status: 'idle'});
  const invalidRecords = new WeakSet();

  let timer = null;
  let failureCount = 0;
  let isStopped = false;
  let unsubscribers = [];

  function cancelTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function waitUntilSessionIsKnown() {
    return new Promise((resolve) => {
      if (selectAccountStatus(store.getState()) !== 'loading') {
        resolve();
        return;
      }
      const unsubscribe = store.subscribe(selectAccountStatus, () => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function runSync() {
    await records.waitUntilLoaded();
    await waitUntilSessionIsKnown();
    cancelTimer();
    if (isStopped || !selectIsSignedIn(store.getState())) {
      failureCount = 0;
      slice.set({status: 'idle'});
      return false;
    }
    slice.set({status: 'syncing'});
    try {
      const {clock} = services;
      await exchangeRecords({api, records, clock, invalidRecords});
      await records.flush();
      failureCount = 0;
      slice.set({status: 'idle'});
      return true;
    } catch {
      failureCount += 1;
      slice.set({status: 'failed'});
      cancelTimer();
      scheduleSync(getBackoffDelayMs(failureCount));
      return false;
    }
  }

  /**
   * Runs a sync after the current one. Calls made meanwhile share that run.
   *
   * @returns {Promise<boolean>} Whether it succeeded; false when not signed in.
   */
  const syncNow = serializeCalls(runSync);

  function scheduleSync(delayMs) {
    if (!isStopped) {
      timer ??= setTimeout(syncNow, delayMs);
    }
  }

  function handleSave(type) {
    if (!selectIsSignedIn(store.getState())) {
      return;
    }
    if (type === 'progressEntries') {
      scheduleSync(POSITION_UPLOAD_DELAY_MS);
    } else if (failureCount === 0) {
      // Without a timer, because timers do not fire during background playback.
      syncNow();
    }
  }

  function start() {
    unsubscribers = [
      records.onSave(handleSave),
      store.subscribe(selectIsSignedIn, syncNow),
      store.subscribe(
        (state) => state.device.isOnline,
        (isOnline) => isOnline && syncNow(),
      ),
      store.subscribe(
        (state) => state.device.isForeground,
        (isForeground) =>
          (isForeground || store.getState().records.unsentCount > 0) &&
          syncNow(),
      ),
    ];
  }

  function stop() {
    isStopped = true;
    cancelTimer();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {start, stop, syncNow};
}
