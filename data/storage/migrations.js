import {isCount} from './shapes';

const FORMAT_VERSION_KEY = 'formatVersion';
const FIRST_FORMAT_VERSION = 1;

const isFormatVersion = (value) =>
  isCount(value) && value >= FIRST_FORMAT_VERSION;

/**
 * Ordered upgrades of the stored data: entry 0 converts format 1 to format 2.
 * Each is `async storage => {}` and must be safe to repeat after a kill.
 */
const STORAGE_MIGRATIONS = [];

export async function migrateStorage(storage, migrations = STORAGE_MIGRATIONS) {
  const storedVersion = await storage.read(FORMAT_VERSION_KEY, isFormatVersion);
  let version = storedVersion ?? FIRST_FORMAT_VERSION;
  for (const migrate of migrations.slice(version - FIRST_FORMAT_VERSION)) {
    await migrate(storage);
    version += 1;
    await storage.write(FORMAT_VERSION_KEY, version);
  }
  if (storedVersion === null) {
    // A full disk must not block the launch; the next launch writes it again.
    await storage.write(FORMAT_VERSION_KEY, version).catch(console.warn);
  }
}
