import {arrayOf, isCount} from './shapes';
import {CACHE_KEY_PREFIX} from './storage';

// The largest list item is 2.3 KB, so a chunk stays below the storage's value limit.
const CHUNK_LENGTH = 200;
// Bounds the read that a corrupt count can cause.
const MAX_CHUNK_COUNT = 1000;

/** A refetchable list whose items satisfy `isItem`. Neither method rejects. */
export function createListCache(storage, name, isItem) {
  const countKey = CACHE_KEY_PREFIX + name;
  const getChunkKeys = (chunkCount) =>
    Array.from({length: chunkCount}, (_, index) => `${countKey}/${index}`);

  /** Resolves to null when the list is missing or unreadable. */
  async function read() {
    try {
      const chunkCount = await storage.read(countKey, isCount);
      if (chunkCount === null || chunkCount > MAX_CHUNK_COUNT) {
        return null;
      }
      const chunks = Object.values(
        await storage.readMany(getChunkKeys(chunkCount), arrayOf(isItem)),
      );
      return chunks.includes(null) ? null : chunks.flat();
    } catch {
      return null;
    }
  }

  async function write(items) {
    const chunkCount = Math.ceil(items.length / CHUNK_LENGTH);
    const chunks = getChunkKeys(chunkCount).map((key, index) => [
      key,
      items.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
    ]);
    try {
      await storage.writeMany({
        [countKey]: chunkCount,
        ...Object.fromEntries(chunks),
      });
    } catch {
      // The list is in the store, and the next refresh writes it again.
    }
  }

  return {read, write};
}
