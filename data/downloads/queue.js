import {
  addSavedFile,
  createItem,
  failItem,
  findNextItem,
  getMissingFiles,
  haveSamePaths,
  resetItem,
  sumFileBytes,
} from '../../logic/downloads';
import {DownloadError} from './mediaFiles';
import {
  selectItems,
  selectPlayingLessonId,
  selectWaitReason,
} from './selectors';

/** Transfers the queued items one at a time, and retries failed ones when they are due. */
export function createQueue({
  store,
  slice,
  clock,
  catalog,
  itemStore,
  mediaFiles,
}) {
  let activeTransfer = null;
  let idlePromise = Promise.resolve();
  let isRunning = false;
  let isStopped = false;
  let retryTimer = null;

  /** Replaces an item that was requested offline with the item of its lesson. */
  async function resolveLesson({id, unitKey, edition, addedAtMs}) {
    const [lesson, unit] = await Promise.all([
      catalog.getLesson(unitKey, edition),
      catalog.getUnit(unitKey),
    ]);
    if (!lesson) {
      throw new DownloadError('not_published', `${unitKey} has no lesson`);
    }
    if (itemStore.getItem(id)) {
      const item =
        itemStore.getItem(lesson.id) ?? createItem({lesson, unit, addedAtMs});
      itemStore.changeItems({
        removedIds: [id],
        savedItems: [{...item, isManual: true}],
      });
    }
  }

  function setProgress(itemId, fraction) {
    const percent = Math.min(100, Math.floor(fraction * 100));
    const {transfer} = slice.get();
    if (transfer?.itemId !== itemId || transfer.percent !== percent) {
      slice.set({transfer: {itemId, percent}});
    }
  }

  async function saveMissingFiles(item, signal) {
    const missingFiles = getMissingFiles(item);
    const totalBytes = sumFileBytes(missingFiles);
    let savedBytes = 0;
    for (const file of missingFiles) {
      await mediaFiles.saveFile(file, {
        signal,
        onProgress: (byteCount) =>
          signal.aborted ||
          setProgress(item.id, (savedBytes + byteCount) / totalBytes),
      });
      savedBytes += file.byteCount;
      itemStore.updateItem(item.id, (current) => addSavedFile(current, file));
    }
  }

  async function processItem(item) {
    const abortController = new AbortController();
    const {signal} = abortController;
    activeTransfer = {item, abortController};
    itemStore.updateItem(item.id, () => ({...item, state: 'downloading'}));
    let finishItem = resetItem;
    try {
      await (item.files.length > 0
        ? saveMissingFiles(item, signal)
        : resolveLesson(item));
    } catch (error) {
      if (!signal.aborted) {
        finishItem = (current) =>
          failItem(current, error.code ?? 'unknown', clock.now());
      }
    }
    activeTransfer = null;
    if (!isStopped) {
      itemStore.updateItem(item.id, finishItem);
      slice.set({transfer: null});
    }
  }

  function canTransfer() {
    return !isStopped && !selectWaitReason(store.getState());
  }

  function getNextItem() {
    const state = store.getState();
    return findNextItem(selectItems(state), {
      nowMs: clock.now(),
      playingLessonId: selectPlayingLessonId(state),
    });
  }

  function scheduleRetry() {
    const retryAtMs = selectItems(store.getState())
      .filter((item) => item.state === 'failed')
      .reduce((earliest, item) => Math.min(earliest, item.retryAtMs), Infinity);
    if (canTransfer() && retryAtMs !== Infinity) {
      retryTimer = setTimeout(run, retryAtMs - clock.now());
    }
  }

  async function processItems() {
    clearTimeout(retryTimer);
    let hasTransferred = false;
    for (let item; canTransfer() && (item = getNextItem());) {
      await processItem(item);
      hasTransferred = true;
    }
    isRunning = false;
    scheduleRetry();
    if (hasTransferred && !isStopped) {
      await mediaFiles.removeUnusedFiles();
    }
  }

  function abortObsoleteTransfer() {
    const {item, abortController} = activeTransfer;
    const currentItem = itemStore.getItem(item.id);
    if (
      !canTransfer() ||
      !currentItem ||
      !haveSamePaths(currentItem.files, item.files)
    ) {
      abortController.abort();
    }
  }

  /** Call after any change of the items or the network. Resolves when the queue is idle. */
  function run() {
    if (activeTransfer) {
      abortObsoleteTransfer();
    }
    if (!isRunning) {
      isRunning = true;
      idlePromise = processItems();
    }
    return idlePromise;
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
    activeTransfer?.abortController.abort();
  }

  return {run, stop};
}
