import {CACHE_KEY_PREFIX} from '../storage/storage';

const KEY_PREFIX = `${CACHE_KEY_PREFIX}catalog/`;

/** Storage for refetchable values: a failed read is a cache miss, and a failed write loses nothing. */
export function createCache(storage) {
  /** Returns the values in the order of `keys`, with null for each miss. */
  async function readMany(keys, isValid) {
    const values = await storage
      .readMany(
        keys.map((key) => KEY_PREFIX + key),
        isValid,
      )
      .catch(() => ({}));
    return keys.map((key) => values[KEY_PREFIX + key] ?? null);
  }

  async function read(key, isValid) {
    const [value] = await readMany([key], isValid);
    return value;
  }

  /** Writes `[key, value]` pairs atomically. */
  async function writeMany(entries) {
    const values = Object.fromEntries(
      entries.map(([key, value]) => [KEY_PREFIX + key, value]),
    );
    await storage.writeMany(values).catch(() => {});
  }

  return {read, readMany, writeMany};
}

/** Wraps `load` so that concurrent calls with equal arguments share one promise. */
export function deduplicateCalls(load) {
  const pendingByKey = new Map();
  return (...args) => {
    const key = args.join();
    if (!pendingByKey.has(key)) {
      pendingByKey.set(
        key,
        load(...args).finally(() => pendingByKey.delete(key)),
      );
    }
    return pendingByKey.get(key);
  };
}
