import {createStore, delMany, getMany, keys, setMany} from 'idb-keyval';

const database = createStore('keviut-storage', 'values');

export default {
  async getMany(requestedKeys) {
    const values = await getMany(requestedKeys, database);
    return Object.fromEntries(
      requestedKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: (valuesByKey) => setMany(Object.entries(valuesByKey), database),
  removeMany: (removedKeys) => delMany(removedKeys, database),
  getAllKeys: () => keys(database),
};
