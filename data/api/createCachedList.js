import {createListCache} from '../storage/listCache';

/**
 * Keeps `slice[name] = {items, error}` equal to the list at `path`. `items` is
 * null until the cache or the server provides it, and `error` is the ApiError of
 * the last refresh. `isItem` validates each cached item.
 */
export function createCachedList({api, storage, slice, name, path, isItem}) {
  const cache = createListCache(storage, name, isItem);
  const getList = () => slice.get()[name];
  const updateList = (changes) =>
    slice.set({[name]: {...getList(), ...changes}});
  let latestRefreshNumber = 0;

  /** Sets `items` from the cache if it is still null. Never rejects. */
  async function restore() {
    const items = await cache.read();
    if (items !== null && getList().items === null) {
      updateList({items});
    }
  }

  // An unchanged list keeps its identity, so that its rows do not render again.
  function reuseEqualItems(items) {
    const currentItems = getList().items;
    return JSON.stringify(items) === JSON.stringify(currentItems)
      ? currentItems
      : items;
  }

  /** Never rejects. An older response does not replace a newer one. */
  async function refresh() {
    latestRefreshNumber += 1;
    const refreshNumber = latestRefreshNumber;
    if (getList().items === null) {
      updateList({error: null});
      await restore();
    }
    const changes = await api.anonymous.GET(path).then(
      (items) => ({items: reuseEqualItems(items), error: null}),
      (error) => ({error}),
    );
    if (refreshNumber === latestRefreshNumber) {
      updateList(changes);
      if (changes.items) {
        await cache.write(changes.items);
      }
    }
  }

  function clear() {
    slice.set({[name]: {items: null, error: null}});
  }

  clear();
  return {restore, refresh, clear};
}
