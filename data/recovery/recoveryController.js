import {CACHE_KEY_PREFIX} from '../storage/storage';

/** Prepares the state for mounting the views again after a render error. */
export function createRecoveryController({
  store,
  storage,
  catalog,
  dedications,
  community,
}) {
  let attemptCount = 0;

  /** Discards every cached value and fetches it again. Keeps all other data. Never rejects. */
  async function recover() {
    attemptCount += 1;
    // Offline, the cache cannot be replaced, so it is discarded only if the error recurs.
    if (attemptCount === 1 && !store.getState().device.isOnline) {
      return;
    }
    try {
      await storage.remove(await storage.listKeys(CACHE_KEY_PREFIX));
    } catch (error) {
      console.warn(error);
    }
    [catalog, dedications, community].forEach((controller) =>
      controller.reload(),
    );
  }

  return {recover};
}
