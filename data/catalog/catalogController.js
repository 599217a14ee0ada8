import {getBookKey, getParentKey} from '../../logic/units';
import {createSlice} from '../store/createSlice';
import {createBranchLessons} from './branchLessons';
import {createCache} from './cache';
import {STANDARD_EDITION, createIndexState} from './catalogIndex';
import {getBookTree, selectBook, selectLesson, selectUnit} from './selectors';
import {isIndex} from './shapes';
import {createUnitTrees} from './unitTrees';

const INDEX_KEY = 'index';

const INITIAL_STATE = {
  status: 'loading',
  errorCode: null,
  // Counts successful refreshes, so that subscribers can retry what failed while offline.
  refreshCount: 0,
  collections: [],
  books: [],
  schedules: [],
  achievements: [],
  outlines: {},
  leavesByBranchKey: {},
  lessonsByBranchKey: {},
};

/**
 * Serves the catalog from memory, then storage, then the network. A cached value never waits for a request,
 * and a method rejects with an ApiError only when the value is neither cached nor fetchable. With the option
 * `isCacheOnly`, the methods that take it reject instead of fetching a tree.
 */
export function createCatalogController({store, storage, api}) {
  const slice = createSlice(store, 'catalog', INITIAL_STATE);
  const cache = createCache(storage);
  const trees = createUnitTrees({slice, api, cache, getBookVersions});
  const lessons = createBranchLessons({slice, api, cache, getBookVersions});
  let loadPromise = null;
  let indexJson = null;
  let pendingIndexRequest = null;
  let lastRequestId = 0;
  let appliedRequestId = 0;
  let unsubscribers = [];

  function getBookVersions(bookKey) {
    const book = selectBook(store.getState(), bookKey);
    return {
      units: book?.units_version ?? '',
      lessons: book?.lessons_version ?? '',
    };
  }

  /** Returns whether `index` differs from the current one. An equal index leaves the state untouched. */
  function setIndex(index) {
    const json = JSON.stringify(index);
    if (json === indexJson) {
      return false;
    }
    slice.set({...createIndexState(index), status: 'ready', errorCode: null});
    indexJson = json;
    return true;
  }

  async function readIndex() {
    const index = await cache.read(INDEX_KEY, isIndex);
    if (index) {
      setIndex(index);
    }
  }

  /** Idempotent, so that a later controller's `load` can wait for it. */
  function load() {
    loadPromise ??= readIndex();
    return loadPromise;
  }

  async function requestIndex(requestId) {
    try {
      const [catalog, schedules] = await Promise.all([
        api.GET('/catalog'),
        api.GET('/schedules'),
      ]);
      if (requestId > appliedRequestId) {
        appliedRequestId = requestId;
        if (setIndex({catalog, schedules})) {
          await cache.writeMany([[INDEX_KEY, {catalog, schedules}]]);
        }
      }
    } catch (error) {
      if (slice.get().status !== 'ready' && requestId === lastRequestId) {
        slice.set({status: 'error', errorCode: error.code});
      }
      throw error;
    } finally {
      if (requestId === lastRequestId) {
        pendingIndexRequest = null;
      }
    }
  }

  // Every call makes its own request: one that hangs on a broken connection must not delay the next.
  function fetchIndex() {
    if (slice.get().status === 'error') {
      slice.set({status: 'loading', errorCode: null});
    }
    pendingIndexRequest = requestIndex(++lastRequestId);
    return pendingIndexRequest;
  }

  async function waitForIndex() {
    if (slice.get().status !== 'ready') {
      await (pendingIndexRequest ?? fetchIndex());
    }
  }

  /**
   * Fetches the index, then the loaded trees and lessons whose version changed. Never rejects.
   *
   * @returns {Promise<boolean>} Whether every request succeeded.
   */
  async function refresh() {
    try {
      await fetchIndex();
    } catch {
      return false;
    }
    slice.set({refreshCount: slice.get().refreshCount + 1});
    const results = await Promise.allSettled([
      ...slice
        .get()
        .books.filter(({key}) => slice.get().outlines[key])
        .map(({key}) => trees.revalidate(key)),
      ...Object.keys(slice.get().lessonsByBranchKey).map(lessons.revalidate),
    ]);
    return results.every((result) => result.status === 'fulfilled');
  }

  /** Discards the catalog in memory, then refreshes it. Never rejects. */
  function reload() {
    indexJson = null;
    lessons.clear();
    slice.set({...INITIAL_STATE, refreshCount: slice.get().refreshCount});
    return refresh();
  }

  /** Returns the book's branches without their leaves. */
  async function loadOutline(bookKey, options) {
    await waitForIndex();
    return trees.loadOutline(bookKey, options);
  }

  async function loadBook(bookKey) {
    const outline = await loadOutline(bookKey);
    await trees.loadBranches(
      bookKey,
      outline.map((branch) => branch.key),
    );
  }

  /** Stores every book's current tree, one request at a time. Never rejects: the next refresh retries. */
  async function cacheAllBooks() {
    for (const {key} of slice.get().books) {
      await trees
        .loadOutline(key)
        .then(() => trees.revalidate(key))
        .catch(() => {});
    }
  }

  /** Loads the branches that contain `seqs`, and returns their units without those that do not exist. */
  async function getUnitsBySeqs(bookKey, seqs, options) {
    await loadOutline(bookKey, options);
    const {getBranch} = getBookTree(slice.get(), bookKey);
    const branches = new Set(seqs.map(getBranch).filter(Boolean));
    await trees.loadBranches(
      bookKey,
      [...branches].map((branch) => branch.key),
      options,
    );
    return seqs.map(getBookTree(slice.get(), bookKey).getUnit).filter(Boolean);
  }

  /** Returns null when the catalog has no such unit. */
  async function getUnit(unitKey, options) {
    await waitForIndex();
    const bookKey = getBookKey(unitKey);
    if (!selectBook(store.getState(), bookKey)) {
      return null;
    }
    const outline = await trees.loadOutline(bookKey, options);
    const branch = outline.find(({key}) => key === getParentKey(unitKey));
    if (!branch) {
      return null;
    }
    await trees.loadBranches(bookKey, [branch.key], options);
    return selectUnit(store.getState(), unitKey);
  }

  /** Returns the nearest listed units on both sides; each is null at that end of the book. */
  async function getAdjacentUnits(unitKey) {
    const unit = await getUnit(unitKey);
    if (!unit) {
      return {previous: null, next: null};
    }
    const {findListedSeq} = getBookTree(slice.get(), unit.bookKey);
    const seqs = [findListedSeq(unit.seq - 1, -1), findListedSeq(unit.seq + 1)];
    const units = await getUnitsBySeqs(
      unit.bookKey,
      seqs.filter((seq) => seq !== null),
    );
    return {
      previous: units.find(({seq}) => seq < unit.seq) ?? null,
      next: units.find(({seq}) => seq > unit.seq) ?? null,
    };
  }

  async function getBranchLessons(branchKey) {
    await waitForIndex();
    return lessons.loadLessons(branchKey);
  }

  /** Returns the lesson in `edition`, else in another edition, else null. */
  async function getLesson(unitKey, edition = STANDARD_EDITION) {
    await getBranchLessons(getParentKey(unitKey));
    return selectLesson(store.getState(), unitKey, edition);
  }

  function start() {
    const refreshWhenTrue = (value) => value && refresh();
    unsubscribers = [
      store.subscribe((state) => state.device.isOnline, refreshWhenTrue),
      store.subscribe((state) => state.device.isForeground, refreshWhenTrue),
    ];
    refresh();
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {
    load,
    start,
    stop,
    refresh,
    reload,
    loadOutline,
    loadBook,

    cacheAllBooks,
    getUnit,
    getUnitsBySeqs,
    getAdjacentUnits,
    getBranchLessons,
    getLesson,
  };
}
