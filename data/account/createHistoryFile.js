import {
  RECORD_TYPES,
  RECORD_TYPE_NAMES,
  formatTimestamp,
} from '../records/recordTypes';

const FORMAT_VERSION = 1;

function isCurrent(record) {
  return record.completed !== false && record.deleted !== true;
}

/** Returns the learner's history, without revoked records, as a JSON file. */
export function createHistoryFile(state, nowMs) {
  const history = {
    format_version: FORMAT_VERSION,
    exported_at: formatTimestamp(nowMs),
    email: state.account.email,
  };
  for (const type of RECORD_TYPE_NAMES) {
    history[RECORD_TYPES[type].apiName] = Array.from(
      state.records[type].values(),
    ).filter(isCurrent);
  }
  return {
    fileName: `keviut-history-${state.device.localDate}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(history, null, 2),
  };
}
