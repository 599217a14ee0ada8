import {resetItem} from '../../logic/downloads';
import {getTranslation} from '../../logic/localization/localization';
import {selectItems} from './selectors';

// Longer than the snackbar that offers the undo.
const UNDO_PERIOD_MS = 10_000;

/** Deletes items for the learner. Their files stay until the undo has expired. */
export function createRemoval({store, snackbar, itemStore, mediaFiles}) {
  let undoTimer = null;
  let releaseFiles = null;

  function stop() {
    clearTimeout(undoTimer);
    releaseFiles?.();
    releaseFiles = null;
  }

  /** Frees the files of the last deletion now. A later undo downloads them again. */
  function expireUndo() {
    stop();
    return mediaFiles.removeUnusedFiles();
  }

  function restoreItems(items, hasFiles) {
    itemStore.changeItems({
      savedItems: items
        .filter(({id}) => !itemStore.getItem(id))
        .map((item) => resetItem(hasFiles ? item : {...item, savedFiles: []})),
    });
  }

  function removeMany(ids) {
    const items = ids.map(itemStore.getItem).filter(Boolean);
    if (items.length === 0) {
      return;
    }
    expireUndo();
    const release = mediaFiles.retainFiles(
      items.flatMap(({savedFiles}) => savedFiles),
    );
    releaseFiles = release;
    undoTimer = setTimeout(expireUndo, UNDO_PERIOD_MS);
    itemStore.addDeletedIds(ids);
    itemStore.changeItems({removedIds: ids});
    snackbar.show({
      message: getTranslation('downloads.removed', {count: items.length}),
      actionLabel: getTranslation('common.undo'),
      onAction: () => restoreItems(items, releaseFiles === release),
    });
  }

  /** Deletes every item and file, with no undo. */
  async function removeAll() {
    mediaFiles.closeFiles();
    await Promise.all([
      itemStore.changeItems({
        removedIds: selectItems(store.getState()).map(({id}) => id),
      }),
      itemStore.clearDeletedIds(),
    ]);
    await expireUndo();
  }

  return {removeMany, removeAll, expireUndo, stop};
}
