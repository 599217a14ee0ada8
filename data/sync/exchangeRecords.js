import {
  RECORD_TYPES,
  RECORD_TYPE_NAMES,
  formatTimestamp,
} from '../records/recordTypes';

const PARTITIONS_PER_REQUEST = 5;

function getListsByType(getList) {
  return Object.fromEntries(
    RECORD_TYPE_NAMES.map((type) => [type, getList(type)]),
  );
}

function splitIntoBatches(recordsByType) {
  const batches = [];
  for (;;) {
    const batch = getListsByType((type) => {
      const size = RECORD_TYPES[type].partitionSize * PARTITIONS_PER_REQUEST;
      const start = batches.length * size;
      return recordsByType[type].slice(start, start + size);
    });
    if (Object.values(batch).every((list) => list.length === 0)) {
      return batches;
    }
    batches.push(batch);
  }
}

/**
 * Uploads the owner's unsent records and pulls the server's changes. Rejects
 * when a request fails or the owner changes; the next exchange continues.
 *
 * @param {object} options
 * @param {WeakSet<object>} options.invalidRecords Records that the server
 *   refused. They stay unsent on the device and are not uploaded again.
 */
export async function exchangeRecords({api, records, clock, invalidRecords}) {
  const recordSet = records.getRecordSet();

  // A new owner has another token, which must never carry these records.
  function assertSameOwner() {
    if (records.getRecordSet() !== recordSet) {
      throw new Error('The owner of the records changed during the sync');
    }
  }

  /** Sends the cursor, and stores the next one once `applyResponse` has run. */
  async function sendRequest(method, body, applyResponse) {
    assertSameOwner();
    const {cursor} = recordSet.getCheckpoint();
    const params = {query: {cursor}};
    const response = await api[method]('/progress', {params, body});
    assertSameOwner();
    records.setServerTime(response.server_time);
    const result = applyResponse(response);
    if (response.cursor !== cursor) {
      recordSet.updateCheckpoint({cursor: response.cursor});
    }
    return result;
  }

  /**
   * @param {import('../api/schema').components['schemas']['PushResult']} result
   * @returns {number} The number of records that were restamped.
   */
  function applyPushResult(batch, {rejections}) {
    let restampedCount = 0;
    for (const type of RECORD_TYPE_NAMES) {
      const codesByIndex = new Map(
        rejections
          .filter(({record_type}) => record_type === RECORD_TYPES[type].apiName)
          .map(({index, code}) => [index, code]),
      );
      const filterByCode = (code) =>
        batch[type].filter((_, index) => codesByIndex.get(index) === code);
      const futureIds = filterByCode('updated_at_in_future').map(({id}) => id);
      recordSet.acknowledge(type, filterByCode(undefined));
      recordSet.restamp(type, futureIds);
      filterByCode('invalid_record').forEach((record) =>
        invalidRecords.add(record),
      );
      restampedCount += futureIds.length;
    }
    return restampedCount;
  }

  async function pushUnsent() {
    const unsentRecords = getListsByType((type) =>
      recordSet
        .getUnsentRecords(type)
        .filter((record) => !invalidRecords.has(record)),
    );
    let restampedCount = 0;
    for (const batch of splitIntoBatches(unsentRecords)) {
      const body = Object.fromEntries(
        RECORD_TYPE_NAMES.map((type) => [
          RECORD_TYPES[type].apiName,
          batch[type],
        ]),
      );
      restampedCount += await sendRequest('PUT', body, (result) =>
        applyPushResult(batch, result),
      );
    }
    return restampedCount;
  }

  /**
   * @param {import('../api/schema').components['schemas']['ChangePage']} page
   * @returns {boolean} Whether there is another page.
   */
  function applyPage(page) {
    for (const type of RECORD_TYPE_NAMES) {
      recordSet.applyPulled(type, page[RECORD_TYPES[type].apiName]);
    }
    return page.has_more;
  }

  async function pullChanges() {
    let hasMore = true;
    while (hasMore) {
      hasMore = await sendRequest('GET', undefined, applyPage);
    }
  }

  // The account's follows replace adopted ones, so they must arrive first.
  if (recordSet.getCheckpoint().adoptedFollowIds.length > 0) {
    await pullChanges();
    recordSet.updateCheckpoint({adoptedFollowIds: []});
  }
  const restampedCount = await pushUnsent();
  if (restampedCount > 0) {
    await pushUnsent();
  }
  await pullChanges();
  recordSet.updateCheckpoint({lastSyncedAt: formatTimestamp(clock.now())});
}
