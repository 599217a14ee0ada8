const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** `values` is the stored text by key. Set `isFull` to make every write fail. */
export default function createFakeKeyValueStorage() {
  const values = new Map();
  const storage = {
    values,
    isFull: false,
    readByteCount: 0,
    writtenByteCount: 0,
    async getMany(keys) {
      const entries = keys.map((key) => [key, values.get(key) ?? null]);
      for (const [, text] of entries) {
        storage.readByteCount += Buffer.byteLength(text ?? '');
      }
      return Object.fromEntries(entries);
    },
    async setMany(textsByKey) {
      const entries = Object.entries(textsByKey);
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      if (
        entries.some(
          ([, text]) => Buffer.byteLength(text) > ANDROID_MAX_VALUE_BYTES,
        )
      ) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      for (const [key, text] of entries) {
        storage.writtenByteCount += Buffer.byteLength(text);
        values.set(key, text);
      }
    },
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
