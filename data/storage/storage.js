/* global TextEncoder -- built into Hermes */

// Android cannot read back a value above 2 MB.
export const MAX_VALUE_BYTES = 512 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** The prefix of every value that can be fetched again. */
export const CACHE_KEY_PREFIX = 'cache/';

function isOverSizeLimit(text) {
  return (
    text.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    new TextEncoder().encode(text).length > MAX_VALUE_BYTES
  );
}

function serializeValue(key, value) {
  const text = JSON.stringify(value);
  if (isOverSizeLimit(text)) {
    throw new Error(`Value of key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  return text;
}

function parseValue(text, isValid) {
  try {
    const value = JSON.parse(text);
    return isValid(value) ? value : null;
  } catch {
    return null;
  }
}

/**
 * JSON values on the key-value service. A value reads as null when it is missing,
 * is not JSON, or fails the reader's `isValid` predicate (see shapes.js).
 */
export function createStorage(keyValueStorage) {
  async function readTexts(keys) {
    return keys.length > 0 ? keyValueStorage.getMany(keys) : {};
  }

  async function readMany(keys, isValid = () => true) {
    const texts = await readTexts(keys);
    return Object.fromEntries(
      keys.map((key) => [key, parseValue(texts[key], isValid)]),
    );
  }

  /** Writes all values in one transaction. */
  async function writeMany(valuesByKey) {
    const entries = Object.entries(valuesByKey).map(([key, value]) => [
      key,
      serializeValue(key, value),
    ]);
    if (entries.length > 0) {
      await keyValueStorage.setMany(Object.fromEntries(entries));
    }
  }

  async function remove(keys) {
    if (keys.length > 0) {
      await keyValueStorage.removeMany(keys);
    }
  }

  async function listKeys(prefix) {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  return {
    read: async (key, isValid) => (await readMany([key], isValid))[key],
    readMany,

    write: (key, value) => writeMany({[key]: value}),
    writeMany,
    remove,
    listKeys,
  };
}
