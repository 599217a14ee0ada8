import {arrayOf, isString} from '../storage/shapes';
import {isItem} from './shapes';

const ITEM_KEY_PREFIX = 'downloads/items/';
const DELETED_IDS_KEY = 'downloads/deletedIds';
const MAX_DELETED_ID_COUNT = 5000;

/** Keeps `items` in the slice and in storage, under one key per item. */
export function createItemStore({slice, storage}) {
  const unsavedIds = new Set();
  let deletedIds = new Set();
  let lastWrite = Promise.resolve();

  const getItem = (id) => slice.get().items[id];

  async function writeUnsavedItems() {
    const ids = [...unsavedIds];
    unsavedIds.clear();
    const entries = ids.map((id) => [ITEM_KEY_PREFIX + id, getItem(id)]);
    try {
      await storage.remove(
        entries.filter(([, item]) => !item).map(([key]) => key),
      );
      await storage.writeMany(
        Object.fromEntries(entries.filter(([, item]) => item)),
      );
    } catch {
      // The disk is full, which the transfer reports. The next change retries.
      ids.forEach((id) => unsavedIds.add(id));
    }
  }

  /** Applies the change at once, and resolves after writing it. Never rejects. */
  function changeItems({savedItems = [], removedIds = []}) {
    if (savedItems.length > 0 || removedIds.length > 0) {
      const items = {...slice.get().items};
      for (const id of removedIds) {
        delete items[id];
        unsavedIds.add(id);
      }
      for (const item of savedItems) {
        items[item.id] = item;
        unsavedIds.add(item.id);
      }
      lastWrite = lastWrite.then(writeUnsavedItems);
      slice.set({items});
    }
    return lastWrite;
  }

  /** Replaces the item with `update(item)`, unless it has been removed. */
  function updateItem(id, update) {
    if (getItem(id)) {
      changeItems({savedItems: [update(getItem(id))]});
    }
  }

  /** Loads every readable item into the slice, as `restoreItem` returns it. */
  async function load(restoreItem) {
    const keys = await storage.listKeys(ITEM_KEY_PREFIX);
    const [itemsByKey, storedDeletedIds] = await Promise.all([
      storage.readMany(keys, isItem),
      storage.read(DELETED_IDS_KEY, arrayOf(isString)),
    ]);
    deletedIds = new Set(storedDeletedIds);
    const items = Object.values(itemsByKey).filter(Boolean).map(restoreItem);
    slice.set({
      items: Object.fromEntries(items.map((item) => [item.id, item])),
    });
  }

  // Losing this write costs at most one repeated prefetch.
  function writeDeletedIds(ids) {
    deletedIds = new Set(ids.slice(-MAX_DELETED_ID_COUNT));
    return storage.write(DELETED_IDS_KEY, [...deletedIds]).catch(() => {});
  }

  return {
    load,
    getItem,
    changeItems,
    updateItem,
    /** True when the learner deleted the lesson, which excludes it from prefetch. */
    wasDeleted: (id) => deletedIds.has(id),
    addDeletedIds: (ids) => writeDeletedIds([...deletedIds, ...ids]),
    clearDeletedIds: () => writeDeletedIds([]),
  };
}
