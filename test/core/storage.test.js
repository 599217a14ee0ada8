import {migrateStorage} from '../../data/storage/migrations';
import {createStorage, MAX_VALUE_BYTES} from '../../data/storage/storage';
import createFakeKeyValueStorage from '../fakes/keyValueStorage';

let keyValueStorage;
let storage;

beforeEach(() => {
  keyValueStorage = createFakeKeyValueStorage();
  storage = createStorage(keyValueStorage);
});

describe('storage', () => {
  test('reads a corrupt value as null', async () => {
    keyValueStorage.values.set('cache/catalog', '{"books":[');

    expect(await storage.read('cache/catalog')).toBeNull();
  });

  test('measures the size limit in bytes, not characters', async () => {
    const hebrewText = 'א'.repeat(MAX_VALUE_BYTES / 2);

    await expect(storage.write('large', hebrewText)).rejects.toThrow(
      '"large" exceeds',
    );
  });

  test('writes no value of a batch when one is too large', async () => {
    const batch = {small: 1, large: 'a'.repeat(MAX_VALUE_BYTES)};

    await expect(storage.writeMany(batch)).rejects.toThrow();

    expect(await storage.read('small')).toBeNull();
  });
});

describe('migrateStorage', () => {
  test('runs only the migrations after the stored version, in order', async () => {
    const calls = [];
    const migrations = [2, 3, 4].map(
      (version) => async () => calls.push(version),
    );
    await storage.write('formatVersion', 2);

    await migrateStorage(storage, migrations);

    expect(calls).toEqual([3, 4]);
  });

  test('resumes at the migration that failed', async () => {
    const migrations = [
      jest.fn(),
      jest.fn().mockRejectedValueOnce(new Error('killed')),
    ];
    await expect(migrateStorage(storage, migrations)).rejects.toThrow('killed');

    await migrateStorage(storage, migrations);

    expect(migrations.map((migrate) => migrate.mock.calls.length)).toEqual([
      1, 2,
    ]);
  });

  test('records the format version on a new device', async () => {
    await migrateStorage(storage);

    expect(await storage.read('formatVersion')).toBe(1);
  });
});
