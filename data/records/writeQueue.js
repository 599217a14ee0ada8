export const WRITE_RETRY_DELAY_MS = 5000;

/**
 * Writes the values queued in one tick as one atomic batch, one batch at a
 * time. A failed batch stays queued and is retried.
 *
 * @param {object} options
 * @param {() => void} options.onFailure Called once per run of failed writes.
 */
export function createWriteQueue({storage, onFailure}) {
  let pendingGetters = new Map();
  let lastWrite = Promise.resolve(true);
  let isFailing = false;
  let retryTimer;

  async function writePending() {
    clearTimeout(retryTimer);
    const batch = pendingGetters;
    if (batch.size === 0) {
      return true;
    }
    pendingGetters = new Map();
    try {
      await storage.writeMany(
        Object.fromEntries(
          Array.from(batch, ([key, getValue]) => [key, getValue()]),
        ),
      );
      isFailing = false;
    } catch {
      pendingGetters = new Map([...batch, ...pendingGetters]);
      retryTimer = setTimeout(flush, WRITE_RETRY_DELAY_MS);
      if (!isFailing) {
        onFailure();
      }
      isFailing = true;
    }
    return !isFailing;
  }

  /** Resolves to whether everything queued so far is stored. Never rejects. */
  function flush() {
    lastWrite = lastWrite.then(writePending);
    return lastWrite;
  }

  /** Queues `key`. `getValue` is called when the batch is written. */
  function enqueue(key, getValue) {
    pendingGetters.set(key, getValue);
    flush();
  }

  /** Removes every stored and queued key under `prefix`. Rejects on failure. */
  async function removeByPrefix(prefix) {
    await lastWrite;
    await storage.remove(await storage.listKeys(prefix));
    pendingGetters = new Map(
      Array.from(pendingGetters).filter(([key]) => !key.startsWith(prefix)),
    );
  }

  return {enqueue, flush, removeByPrefix, stop: () => clearTimeout(retryTimer)};
}
