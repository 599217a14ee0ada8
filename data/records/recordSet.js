import {
  arrayOf,
  isCount,
  isString,
  nullable,
  objectOf,
} from '../storage/shapes';
import {createRecordTable} from './recordTable';
import {
  RECORD_TYPE_NAMES,
  formatTimestamp,
  getUpdatedAtMs,
  normalizeRecord,
} from './recordTypes';

const INITIAL_CHECKPOINT = {
  cursor: 0,
  lastSyncedAt: null,
  // Follows adopted at sign-in and not yet compared with the account's own.
  adoptedFollowIds: [],
  unreadableKeys: [],
};

const isCheckpoint = objectOf({
  cursor: isCount,
  lastSyncedAt: nullable((value) => isString(value) && Date.parse(value) > 0),
  adoptedFollowIds: arrayOf(isString),
  unreadableKeys: arrayOf(isString),
});

/**
 * Every record of one owner, with the checkpoint of its sync. The checkpoint
 * shares the records' write queue, so its cursor is never stored ahead of them.
 *
 * @param {object} options
 * @param {() => number} options.getServerTimeMs
 * @param {() => void} options.onChange
 */
export function createRecordSet({
  keyPrefix,
  getServerTimeMs,
  onChange,
  ...tableOptions
}) {
  const {storage, writeQueue} = tableOptions;
  const checkpointKey = `${keyPrefix}checkpoint`;
  const tables = Object.fromEntries(
    RECORD_TYPE_NAMES.map((type) => [
      type,
      createRecordTable({
        ...tableOptions,
        type,
        keyPrefix: `${keyPrefix}${type}/`,
      }),
    ]),
  );
  let checkpoint = INITIAL_CHECKPOINT;
  let firstRenderLoad;
  let fullLoad;

  function updateCheckpoint(changes) {
    checkpoint = {...checkpoint, ...changes};
    writeQueue.enqueue(checkpointKey, () => checkpoint);
    onChange();
  }

  async function loadCheckpoint() {
    const stored = await storage
      .read(checkpointKey, isCheckpoint)
      .catch(() => null);
    checkpoint = stored ?? INITIAL_CHECKPOINT;
  }

  async function loadTables(types, otherLoad) {
    const [, ...keyLists] = await Promise.all([
      otherLoad,
      ...types.map((type) => tables[type].load()),
    ]);
    const newKeys = keyLists
      .flat()
      .filter((key) => !checkpoint.unreadableKeys.includes(key));
    if (newKeys.length > 0) {
      // A pull from cursor 0 restores whatever the server has of those keys.
      updateCheckpoint({
        cursor: 0,
        unreadableKeys: [...checkpoint.unreadableKeys, ...newKeys],
      });
    }
    onChange();
  }

  function loadForFirstRender() {
    firstRenderLoad ??= loadTables(
      ['completions', 'follows'],
      loadCheckpoint(),
    );
    return firstRenderLoad;
  }

  function loadAll() {
    fullLoad ??= loadTables(
      ['progressEntries', 'bookmarks'],
      loadForFirstRender(),
    );
    return fullLoad;
  }

  function putEntries(type, entries) {
    if (entries.length > 0) {
      tables[type].putEntries(entries);
      onChange();
    }
  }

  function stampRecord(record, replacedUpdatedAtMs) {
    const updatedAtMs = Math.max(getServerTimeMs(), replacedUpdatedAtMs + 1);
    return {...record, updated_at: formatTimestamp(updatedAtMs)};
  }

  /** Stores local edits, each later than the record that it replaces. */
  function save(type, records) {
    const entries = records.map((record) => {
      const replaced = tables[type].getEntry(record.id);
      const replacedMs = replaced ? getUpdatedAtMs(replaced.record) : 0;
      return {
        record: stampRecord(record, replacedMs),
        baseUpdatedAtMs: replaced?.baseUpdatedAtMs ?? replacedMs,
      };
    });
    putEntries(type, entries);
  }

  /** Gives unsent records that were stamped in the future the server's time. */
  function restamp(type, ids) {
    const entries = ids
      .map(tables[type].getEntry)
      .map(({record, baseUpdatedAtMs}) => ({
        record: stampRecord(record, baseUpdatedAtMs),
        baseUpdatedAtMs,
      }));
    putEntries(type, entries);
  }

  /** Marks `sentRecords` as sent, except those edited since they were read. */
  function acknowledge(type, sentRecords) {
    const entries = sentRecords.map((sentRecord) => {
      const {record} = tables[type].getEntry(sentRecord.id);
      return {
        record,
        baseUpdatedAtMs:
          record === sentRecord ? null : getUpdatedAtMs(sentRecord),
      };
    });
    putEntries(type, entries);
  }

  // The server keeps the first of two records with one `updated_at`, so its
  // version wins a tie.
  function shouldApplyPulled(type, record) {
    const local = tables[type].getEntry(record.id);
    if (!local) {
      return true;
    }
    const differenceMs = getUpdatedAtMs(record) - getUpdatedAtMs(local.record);
    if (differenceMs === 0 && local.baseUpdatedAtMs === null) {
      return Object.keys(record).some(
        (field) => record[field] !== local.record[field],
      );
    }
    return (
      differenceMs >= 0 ||
      (record.active === true &&
        checkpoint.adoptedFollowIds.includes(record.id))
    );
  }

  /** Stores the server's records where they replace the local ones. */
  function applyPulled(type, pulledRecords) {
    const entries = pulledRecords
      .map((record) => normalizeRecord(type, record))
      .filter((record) => record && shouldApplyPulled(type, record))
      .map((record) => ({record, baseUpdatedAtMs: null}));
    putEntries(type, entries);
  }

  function shouldAdopt(type, record) {
    const own = tables[type].getEntry(record.id)?.record;
    if (type === 'follows' && (own?.active || !record.active)) {
      return false;
    }
    return !own || getUpdatedAtMs(record) > getUpdatedAtMs(own);
  }

  /** Moves the records of `anonymousSet` into this set, in one atomic write. */
  function adopt(anonymousSet) {
    for (const type of RECORD_TYPE_NAMES) {
      const records = Array.from(anonymousSet.getRecords(type).values()).filter(
        (record) => shouldAdopt(type, record),
      );
      putEntries(
        type,
        records.map((record) => ({record, baseUpdatedAtMs: 0})),
      );
      if (type === 'follows') {
        const ids = records.map((follow) => follow.id);
        updateCheckpoint({
          adoptedFollowIds: [...checkpoint.adoptedFollowIds, ...ids],
        });
      }
    }
    anonymousSet.clear();
  }

  return {
    loadForFirstRender,
    loadAll,
    save,
    restamp,
    acknowledge,
    applyPulled,
    adopt,
    updateCheckpoint,
    getCheckpoint: () => checkpoint,
    getRecords: (type) => tables[type].getRecords(),
    getUnsentRecords: (type) => tables[type].getUnsentRecords(),
    getUnsentCount: () =>
      Object.values(tables).reduce(
        (count, table) => count + table.getUnsentCount(),
        0,
      ),
    clear: () => Object.values(tables).forEach((table) => table.clear()),
  };
}
