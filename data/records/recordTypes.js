/**
 * The record types that hold a learner's history.
 *
 * `fields` is the column order of a stored row, so changing it needs a storage
 * migration. `partitionSize` is the row count that keeps a partition under
 * 32 KB. `apiName` is the type's name in the /progress endpoints.
 */
export const RECORD_TYPES = {
  completions: {
    apiName: 'completions',
    partitionSize: 100,
    fields: [
      'id',
      'unit_key',
      'study_date',
      'completed',
      'completed_at',
      'updated_at',
    ],
  },
  follows: {
    apiName: 'follows',
    partitionSize: 50,
    fields: [
      'id',
      'book_key',
      'schedule_key',
      'started_at',
      'active',
      'start_unit_key',
      'units_per_day',
      'edition',
      'backlog_dismissed_through',
      'updated_at',
    ],
  },
  progressEntries: {
    apiName: 'progress_entries',
    partitionSize: 100,
    fields: [
      'id',
      'unit_key',
      'listened_seconds',
      'position_seconds',
      'count_started_at',
      'updated_at',
    ],
  },
  bookmarks: {
    apiName: 'bookmarks',
    partitionSize: 20,
    fields: [
      'id',
      'lesson_id',
      'unit_key',
      'position_seconds',
      'note',
      'deleted',
      'updated_at',
    ],
  },
};

export const RECORD_TYPE_NAMES = Object.keys(RECORD_TYPES);

// Stored as epoch milliseconds, which take half the bytes of ISO text.
const TIMESTAMP_FIELDS = new Set([
  'completed_at',
  'count_started_at',
  'updated_at',
]);

export function formatTimestamp(timestampMs) {
  return new Date(timestampMs).toISOString();
}

export function getUpdatedAtMs(record) {
  return Date.parse(record.updated_at);
}

export function encodeRow(type, record) {
  return RECORD_TYPES[type].fields.map((field) => {
    const value = record[field] ?? null;
    return value !== null && TIMESTAMP_FIELDS.has(field)
      ? Date.parse(value)
      : value;
  });
}

/** Throws if `row` is not a stored row of `type`. */
export function decodeRow(type, row) {
  const {fields} = RECORD_TYPES[type];
  if (!Array.isArray(row) || row.length < fields.length) {
    throw new TypeError(`A ${type} row needs ${fields.length} columns`);
  }
  const record = {};
  fields.forEach((field, index) => {
    const value = row[index];
    record[field] =
      value !== null && TIMESTAMP_FIELDS.has(field)
        ? formatTimestamp(value)
        : value;
  });
  return record;
}

/** Returns `record` as storage would return it: known fields, UTC timestamps. */
export function normalizeRecord(type, record) {
  return decodeRow(type, encodeRow(type, record));
}
