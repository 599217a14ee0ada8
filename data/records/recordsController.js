import {getTranslation} from '../../logic/localization/localization';
import {isBoolean, isNumber, isString, objectOf} from '../storage/shapes';
import {createSlice} from '../store/createSlice';
import {createRecordSet} from './recordSet';
import {RECORD_TYPE_NAMES} from './recordTypes';
import {createWriteQueue} from './writeQueue';

// Stored twice, because an account's records cannot be found without their owner.
const OWNER_KEYS = ['records/owner', 'records/ownerCopy'];
const isOwner = objectOf({userKey: isString, isAnonymous: isBoolean});
const CLOCK_OFFSET_KEY = 'records/clockOffsetMs';

// A smaller change in the measured offset is network latency, not clock error.
const CLOCK_OFFSET_TOLERANCE_MS = 5000;

// The anonymous prefix is constant, so those records survive a corrupt owner.
function getKeyPrefix({userKey, isAnonymous}) {
  return isAnonymous ? 'records/anonymous/' : `records/account/${userKey}/`;
}

/**
 * Holds the learner's completions, follows, progress entries and bookmarks.
 * They belong to one owner: an account, or a device uuid when anonymous.
 */
export function createRecordsController({store, services, storage, snackbar}) {
  const writeQueue = createWriteQueue({
    storage,
    onFailure: () =>
      snackbar.show({message: getTranslation('account.records.writeFailed')}),
  });
  const saveListeners = new Set();
  const leaveListeners = new Set();
  let clockOffsetMs = 0;
  let owner = {userKey: null, isAnonymous: true};
  let recordSet = createOwnerRecordSet(owner);
  let loading;
  const slice = createSlice(store, 'records', getState());

  function getState() {
    return {
      ...owner,
      ...Object.fromEntries(
        RECORD_TYPE_NAMES.map((type) => [type, recordSet.getRecords(type)]),
      ),
      unsentCount: recordSet.getUnsentCount(),
      lastSyncedAt: recordSet.getCheckpoint().lastSyncedAt,
    };
  }

  function createOwnerRecordSet(recordOwner) {
    const createdSet = createRecordSet({
      keyPrefix: getKeyPrefix(recordOwner),
      storage,
      writeQueue,
      createUuid: () => services.createUuid(),
      getServerTimeMs: () => services.clock.now() + clockOffsetMs,
      onChange: () => {
        if (createdSet === recordSet) {
          slice.set(getState());
        }
      },
    });
    return createdSet;
  }

  function createAnonymousOwner() {
    return {userKey: services.createUuid(), isAnonymous: true};
  }

  function saveOwner() {
    OWNER_KEYS.forEach((key) => writeQueue.enqueue(key, () => owner));
    slice.set(getState());
  }

  function setOwner(nextOwner, nextRecordSet) {
    if (!owner.isAnonymous) {
      leaveListeners.forEach((listener) => listener());
    }
    owner = nextOwner;
    recordSet = nextRecordSet;
    saveOwner();
  }

  // A failed read rejects, because a new owner would overwrite the stored one.
  async function loadOwnerRecords() {
    const [ownersByKey, storedOffsetMs] = await Promise.all([
      storage.readMany(OWNER_KEYS, isOwner),
      storage.read(CLOCK_OFFSET_KEY, isNumber),
    ]);
    clockOffsetMs = storedOffsetMs ?? 0;
    const storedOwners = Object.values(ownersByKey).filter(Boolean);
    owner = storedOwners[0] ?? createAnonymousOwner();
    recordSet = createOwnerRecordSet(owner);
    if (storedOwners.length < OWNER_KEYS.length) {
      saveOwner();
    }
    await recordSet.loadForFirstRender();
  }

  function load() {
    loading ??= loadOwnerRecords().catch((error) => {
      loading = null;
      throw error;
    });
    return loading;
  }

  /** Resolves when progress entries and bookmarks are in the store too. */
  async function waitUntilLoaded() {
    await load();
    await recordSet.loadAll();
  }

  /**
   * Stamps `updated_at` and updates the store synchronously.
   *
   * @returns {Promise<boolean>} Whether the write succeeded. A failed write is
   *   shown to the learner and retried.
   */
  function save(type, recordOrRecords) {
    recordSet.save(type, [recordOrRecords].flat());
    saveListeners.forEach((listener) => listener(type));
    return writeQueue.flush();
  }

  /** Calls `listener(type)` after each save. Returns the unsubscribe function. */
  function onSave(listener) {
    saveListeners.add(listener);
    return () => saveListeners.delete(listener);
  }

  /** Calls `listener` just before an account stops being the owner. */
  function onAccountLeave(listener) {
    leaveListeners.add(listener);
  }

  /** Makes later stamps follow the server's clock instead of the device's. */
  function setServerTime(serverTime) {
    const offsetMs = Date.parse(serverTime) - services.clock.now();
    if (Math.abs(offsetMs - clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
      clockOffsetMs = offsetMs;
      writeQueue.enqueue(CLOCK_OFFSET_KEY, () => clockOffsetMs);
    }
  }

  /**
   * Makes `userKey` the owner. Anonymous records move into that account.
   * Another account's records stay in storage until it signs in again.
   */
  async function switchToAccount(userKey) {
    await waitUntilLoaded();
    if (userKey === owner.userKey) {
      return;
    }
    const accountOwner = {userKey, isAnonymous: false};
    const accountSet = createOwnerRecordSet(accountOwner);
    await accountSet.loadAll();
    if (owner.isAnonymous) {
      accountSet.adopt(recordSet);
    }
    setOwner(accountOwner, accountSet);
    await writeQueue.flush();
  }

  /** Removes the account's records from the device and becomes anonymous. */
  async function removeAccountRecords() {
    await waitUntilLoaded();
    if (owner.isAnonymous) {
      return;
    }
    const keyPrefix = getKeyPrefix(owner);
    const anonymousOwner = createAnonymousOwner();
    const anonymousSet = createOwnerRecordSet(anonymousOwner);
    await anonymousSet.loadAll();
    setOwner(anonymousOwner, anonymousSet);
    await writeQueue.removeByPrefix(keyPrefix);
    await writeQueue.flush();
  }

  return {
    load,
    start: waitUntilLoaded,
    stop: writeQueue.stop,
    waitUntilLoaded,
    save,
    onSave,
    onAccountLeave,
    flush: writeQueue.flush,
    setServerTime,
    switchToAccount,
    removeAccountRecords,
    getRecordSet: () => recordSet,
  };
}
