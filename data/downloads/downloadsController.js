import {
  createItem,
  dropLostFiles,
  findFile,
  resetItem,
} from '../../logic/downloads';
import {getTranslation} from '../../logic/localization/localization';
import {isConnectionError} from '../api/ApiError';
import {selectScheduleDate} from '../device/selectors';
import {createSlice} from '../store/createSlice';
import {loadBranchLessons} from './branchLessons';
import {createItemStore} from './itemStore';
import {createMediaFiles} from './mediaFiles';
import {createPrefetcher} from './prefetch';
import {createQueue} from './queue';
import {createRemoval} from './removal';
import {createReplacementWatcher} from './replacements';
import {
  selectItems,
  selectPlayingLessonId,
  selectWaitReason,
} from './selectors';

const INITIAL_STATE = {
  /** @type {'loading' | 'ready' | 'error'} */
  status: 'loading',
  /** @type {Object<string, import('../../logic/downloads').DownloadItem>} */
  items: {},
  /** @type {{itemId: string, percent: number} | null} */
  transfer: null,
  freeBytes: null,
};

const PREFETCH_SELECTORS = [
  selectScheduleDate,
  selectPlayingLessonId,
  (state) => state.records.follows,
  (state) => state.catalog.refreshCount,
  (state) => state.settings.autoDownload,
  (state) => state.settings.storageLimitBytes,
];

/** Saves lessons on the device. Its items load after the first render. */
export function createDownloadsController(core) {
  const {store, services, snackbar, analytics, catalog} = core;
  const {clock, fileSystem} = services;
  const slice = createSlice(store, 'downloads', INITIAL_STATE);
  const itemStore = createItemStore({...core, slice});
  const mediaFiles = createMediaFiles({...core, slice});
  const dependencies = {...core, slice, clock, itemStore, mediaFiles};
  const queue = createQueue(dependencies);
  const prefetcher = createPrefetcher(dependencies);
  const removal = createRemoval(dependencies);
  const replacementWatcher = createReplacementWatcher(dependencies);
  let loadPromise = null;
  let unsubscribers = [];

  function resetItems(predicate) {
    itemStore.changeItems({
      savedItems: selectItems(store.getState())
        .filter((item) => item.state === 'failed' && predicate(item))
        .map(resetItem),
    });
  }

  function handleWaitReasonChange(waitReason) {
    if (!waitReason) {
      resetItems(({errorCode}) => isConnectionError({code: errorCode}));
    }
    queue.run();
  }

  function handleAutoDownloadChange(isEnabled) {
    if (!isEnabled) {
      itemStore.changeItems({
        removedIds: selectItems(store.getState())
          .filter((item) => !item.isManual && item.savedFiles.length === 0)
          .map(({id}) => id),
      });
    }
  }

  function subscribe() {
    unsubscribers = [
      store.subscribe((state) => state.downloads.items, queue.run),
      store.subscribe((state) => state.device.isForeground, queue.run),
      store.subscribe(selectWaitReason, handleWaitReasonChange),
      store.subscribe(
        (state) => state.settings.autoDownload,
        handleAutoDownloadChange,
      ),
      ...PREFETCH_SELECTORS.map((selector) =>
        store.subscribe(selector, prefetcher.run),
      ),
      ...replacementWatcher.start(),
    ];
  }

  async function loadItems() {
    try {
      await fileSystem.createDirectory();
      const fileNames = new Set(await fileSystem.listFiles());
      await itemStore.load((item) =>
        dropLostFiles(
          item.state === 'downloading' ? resetItem(item) : item,
          (path) => fileNames.has(path),
        ),
      );
    } catch {
      // With the items unknown, no file may be removed. The next call retries.
      loadPromise = null;
      slice.set({status: 'error'});
      return false;
    }
    slice.set({status: 'ready'});
    subscribe();
    mediaFiles.removeUnusedFiles();
    queue.run();
    prefetcher.run();
    return true;
  }

  /** Resolves to whether the stored items could be read. */
  function waitUntilLoaded() {
    loadPromise ??= loadItems();
    return loadPromise;
  }

  /** Adds each request's item, or retries it and raises it to manual if it exists. */
  async function addItems(requests, isManual) {
    if (!(await waitUntilLoaded())) {
      if (isManual) {
        snackbar.show({message: getTranslation('common.errors.unknown')});
      }
      return;
    }
    const addedAtMs = clock.now();
    const savedItems = requests.flatMap((request) => {
      const item = createItem({...request, isManual, addedAtMs});
      const existingItem = itemStore.getItem(item.id);
      if (!existingItem) {
        return [item];
      }
      const isFailed = existingItem.state === 'failed';
      return isManual
        ? [{...(isFailed ? resetItem(existingItem) : existingItem), isManual}]
        : [];
    });
    if (isManual) {
      const waitReason = selectWaitReason(store.getState()) ?? 'none';
      snackbar.show({message: getTranslation(`downloads.added.${waitReason}`)});
      analytics.track('download');
    }
    await itemStore.changeItems({savedItems});
    prefetcher.run();
  }

  // The unit supplies only the title and the order of the Downloads page.
  const findUnit = (unitKey) => catalog.getUnit(unitKey).catch(() => null);

  /** An automatic request is ignored while the `autoDownload` setting is off. */
  async function enqueue(lesson, {isManual}) {
    if (isManual || store.getState().settings.autoDownload) {
      const unit = await findUnit(lesson.unit_key);
      await addItems([{lesson, unit}], isManual);
    }
  }

  /** A manual request that needs no lesson metadata, so it works offline. */
  async function enqueueUnit(unitKey, edition) {
    await addItems([{unitKey, edition, unit: await findUnit(unitKey)}], true);
  }

  async function retryMany(ids) {
    await removal.expireUndo();
    const idSet = new Set(ids);
    resetItems(({id}) => idSet.has(id));
  }

  /**
   * Never rejects and never waits for the network. A lost file is queued again.
   * `audioFile` describes the file at `audioUri`, which may predate a replacement.
   */
  async function getLocalUris(lesson) {
    const item = (await waitUntilLoaded()) && itemStore.getItem(lesson.id);
    const uriByPath =
      item && (await mediaFiles.openFiles(item).catch(() => null));
    if (!uriByPath) {
      return {audioUri: null, pdfUri: null};
    }
    if ([...uriByPath.values()].includes(null)) {
      itemStore.updateItem(item.id, (current) =>
        dropLostFiles(current, (path) => uriByPath.get(path) !== null),
      );
    }
    const audioFile = findFile(item.savedFiles, 'audio');
    const getUri = (file) => uriByPath.get(file?.path) ?? null;
    return {
      audioUri: getUri(audioFile),
      pdfUri: getUri(findFile(item.savedFiles, 'pdf')),
      audioFile,
    };
  }

  /** Resolves when the queue is idle. Never rejects. */
  async function prefetch() {
    if (await waitUntilLoaded()) {
      await prefetcher.run();
      await queue.run();
    }
  }

  async function removeAll() {
    if (await waitUntilLoaded()) {
      await removal.removeAll();
    }
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    queue.stop();
    removal.stop();
  }

  return {
    start: waitUntilLoaded,
    stop,
    waitUntilLoaded,
    enqueue,
    enqueueUnit,
    /** `entries` are `{unit, lesson}` objects, as `loadBranchLessons` returns them. */
    enqueueMany: (entries) => addItems(entries, true),
    loadBranchLessons: (branchKey) => loadBranchLessons(core, branchKey),
    retryMany,
    remove: (lessonId) => removal.removeMany([lessonId]),
    removeMany: removal.removeMany,
    removeAll,
    getLocalUris,
    prefetch,
    // The figure is informative, so a failure leaves the previous one.
    refreshFreeBytes: () => mediaFiles.refreshFreeBytes().catch(() => {}),
  };
}
