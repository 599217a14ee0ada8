import {isCount} from '../storage/shapes';
import {
  RECORD_TYPES,
  decodeRow,
  encodeRow,
  getUpdatedAtMs,
} from './recordTypes';

/**
 * @typedef {object} Entry
 * @property {object} record
 * @property {number | null} baseUpdatedAtMs Null when the server has the
 *   record. Otherwise the record is unsent, and this is the `updated_at` of the
 *   server's version that it replaces, or 0 when there is none.
 */

/**
 * One owner's records of one type, stored in small partitions.
 *
 * A partition is an array of rows, each ending with its `baseUpdatedAtMs`. New
 * partitions get random keys, so one that could not be read is never
 * overwritten.
 */
export function createRecordTable({
  type,
  keyPrefix,
  storage,
  writeQueue,
  createUuid,
}) {
  const {partitionSize} = RECORD_TYPES[type];
  const partitions = [];
  const partitionsById = new Map();
  const unsentIds = new Set();
  let records = new Map();
  let firstOpenIndex = 0;

  /** @returns {Entry | undefined} */
  function getEntry(id) {
    return partitionsById.get(id)?.entries.get(id);
  }

  function setEntry(partition, entry) {
    const {id} = entry.record;
    partition.entries.set(id, entry);
    partitionsById.set(id, partition);
    if (entry.baseUpdatedAtMs === null) {
      unsentIds.delete(id);
    } else {
      unsentIds.add(id);
    }
  }

  function addPartition(key) {
    const partition = {key, entries: new Map()};
    partitions.push(partition);
    return partition;
  }

  function getOpenPartition() {
    while (partitions[firstOpenIndex]?.entries.size >= partitionSize) {
      firstOpenIndex += 1;
    }
    return partitions[firstOpenIndex] ?? addPartition(keyPrefix + createUuid());
  }

  function enqueueWrite(partition) {
    writeQueue.enqueue(partition.key, () =>
      Array.from(partition.entries.values(), (entry) => [
        ...encodeRow(type, entry.record),
        entry.baseUpdatedAtMs,
      ]),
    );
  }

  function updateRecords(entries) {
    const changedEntries = entries.filter(
      ({record}) => records.get(record.id) !== record,
    );
    if (changedEntries.length > 0) {
      records = new Map(records);
      changedEntries.forEach(({record}) => records.set(record.id, record));
    }
  }

  /** Returns null for a corrupt row. */
  function decodeEntry(row) {
    const record = decodeRow(type, row);
    if (!record) {
      return null;
    }
    const baseUpdatedAtMs = row[row.length - 1];
    // A corrupt value makes the record unsent: a repeated upload is harmless.
    const isBaseValid = baseUpdatedAtMs === null || isCount(baseUpdatedAtMs);
    return {record, baseUpdatedAtMs: isBaseValid ? baseUpdatedAtMs : 0};
  }

  // A record is in two partitions if it was saved while one was unreadable.
  function addLoadedEntry(partition, entry) {
    const {id} = entry.record;
    const duplicate = getEntry(id);
    if (duplicate) {
      if (getUpdatedAtMs(duplicate.record) >= getUpdatedAtMs(entry.record)) {
        return;
      }
      partitionsById.get(id).entries.delete(id);
    }
    setEntry(partition, entry);
  }

  /** @returns {Promise<string[]>} The keys that could not be read in full. */
  async function load() {
    let keys;
    let rowsByKey;
    try {
      keys = await storage.listKeys(keyPrefix);
      rowsByKey = await storage.readMany(keys, Array.isArray);
    } catch {
      return [keyPrefix];
    }
    const unreadableKeys = [];
    const knownKeys = new Set(partitions.map((partition) => partition.key));
    for (const key of keys.filter((storedKey) => !knownKeys.has(storedKey))) {
      const rows = rowsByKey[key];
      const entries = rows?.map(decodeEntry).filter(Boolean) ?? [];
      const isIntact = entries.length === rows?.length;
      if (isIntact || entries.length > 0) {
        const partition = addPartition(key);
        entries.forEach((entry) => addLoadedEntry(partition, entry));
      }
      if (!isIntact) {
        unreadableKeys.push(key);
      }
    }
    records = new Map();
    partitionsById.forEach((partition, id) =>
      records.set(id, partition.entries.get(id).record),
    );
    return unreadableKeys;
  }

  /** @param {Entry[]} entries */
  function putEntries(entries) {
    const changedPartitions = new Set();
    for (const entry of entries) {
      const partition =
        partitionsById.get(entry.record.id) ?? getOpenPartition();
      setEntry(partition, entry);
      changedPartitions.add(partition);
    }
    changedPartitions.forEach(enqueueWrite);
    updateRecords(entries);
  }

  /** Empties every readable partition in the write queue's next batch. */
  function clear() {
    for (const partition of partitions) {
      partition.entries.clear();
      enqueueWrite(partition);
    }
    partitionsById.clear();
    unsentIds.clear();
    records = new Map();
  }

  return {
    load,
    getEntry,
    putEntries,
    clear,
    getRecords: () => records,
    getUnsentRecords: () => Array.from(unsentIds, (id) => records.get(id)),
    getUnsentCount: () => unsentIds.size,
  };
}
