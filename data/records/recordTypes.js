import {
  isBoolean,
  isCount,
  isDate,
  isString,
  nullable,
} from '../storage/shapes';

const MAX_DATE_MS = 8.64e15;

// A timestamp is stored as epoch milliseconds, which take half the bytes of ISO text.
const isTimestamp = (value) =>
  Number.isInteger(value) && Math.abs(value) <= MAX_DATE_MS;

/**
 * The record types that hold a learner's history.
 *
 * `columns` has the predicate of each column of a stored row, in order, so changing
 * it needs a storage migration. `partitionSize` is the row count that keeps a partition under
 * 32 KB. `apiName` is the type's name in the /progress endpoints.
 */
export const RECORD_TYPES = {
  completions: {
    apiName: 'completions',
    partitionSize: 100,
    columns: {
      id: isString,
      unit_key: isString,
      study_date: nullable(isDate),
      completed: isBoolean,
      completed_at: isTimestamp,
      updated_at: isTimestamp,
    },
  },
  follows: {
    apiName: 'follows',
    partitionSize: 50,
    columns: {
      id: isString,
      book_key: isString,
      schedule_key: nullable(isString),
      started_at: isDate,
      active: isBoolean,
      start_unit_key: nullable(isString),
      units_per_day: nullable(isCount),
      edition: nullable(isString),
      backlog_dismissed_through: nullable(isDate),
      updated_at: isTimestamp,
    },
  },
  progressEntries: {
    apiName: 'progress_entries',
    partitionSize: 100,
    columns: {
      id: isString,
      unit_key: isString,
      listened_seconds: isCount,
      position_seconds: isCount,
      count_started_at: isTimestamp,
      updated_at: isTimestamp,
    },
  },
  bookmarks: {
    apiName: 'bookmarks',
    partitionSize: 20,
    columns: {
      id: isString,
      lesson_id: isString,
      unit_key: isString,
      position_seconds: isCount,
      note: isString,
      deleted: isBoolean,
      updated_at: isTimestamp,
    },
  },
};

export const RECORD_TYPE_NAMES = Object.keys(RECORD_TYPES);

const COLUMNS_BY_TYPE = Object.fromEntries(
  RECORD_TYPE_NAMES.map((type) => [
    type,
    Object.entries(RECORD_TYPES[type].columns).map(([field, isValid]) => ({
      field,
      isValid,
      isTimestampColumn: isValid === isTimestamp,
    })),
  ]),
);

export function formatTimestamp(timestampMs) {
  return new Date(timestampMs).toISOString();
}

export function getUpdatedAtMs(record) {
  return Date.parse(record.updated_at);
}

export function encodeRow(type, record) {
  return COLUMNS_BY_TYPE[type].map(({field, isTimestampColumn}) =>
    isTimestampColumn ? Date.parse(record[field]) : (record[field] ?? null),
  );
}

/** Returns null if `row` is not a stored row of `type`. Further columns are ignored. */
export function decodeRow(type, row) {
  if (!Array.isArray(row)) {
    return null;
  }
  const columns = COLUMNS_BY_TYPE[type];
  const record = {};
  for (let index = 0; index < columns.length; index += 1) {
    const {field, isValid, isTimestampColumn} = columns[index];
    const value = row[index];
    if (!isValid(value)) {
      return null;
    }
    record[field] = isTimestampColumn ? formatTimestamp(value) : value;
  }
  return record;
}

/** Returns `record` as storage would return it (known fields, UTC timestamps), or null if it is invalid. */
export function normalizeRecord(type, record) {
  return decodeRow(type, encodeRow(type, record));
}
