import {RECORD_TYPE_NAMES} from '../../data/records/recordTypes';

/** Returns every record in the store, of all types, sorted by id. */
export function listRecords(core) {
  const {records} = core.store.getState();
  return RECORD_TYPE_NAMES.flatMap((type) => [...records[type].values()]).sort(
    (a, b) => a.id.localeCompare(b.id),
  );
}
