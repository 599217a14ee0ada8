import {getTranslation} from '../../logic/localization/localization';
import {PLAYBACK_RATES} from '../../logic/listening';
import {
  isBoolean,
  isObject,
  isPositive,
  isTime,
  nullable,
  oneOf,
} from '../storage/shapes';
import {createSlice} from '../store/createSlice';

const STORAGE_KEY = 'settings';

export const THEMES = ['automatic', 'light', 'dark'];
export const REGIONS = ['israel', 'diaspora'];

const DEFAULT_SETTINGS = {
  theme: 'automatic',
  region: 'israel',
  isRegionOfferAnswered: false,
  reminderTime: null,
  isReminderSilentOnHolyDays: false,
  showDedications: false,
  autoDownload: true,
  wifiOnly: true,
  storageLimitBytes: 2_000_000_000,
  autoPlayNext: false,
  playbackRate: 1,
};

const PREDICATES_BY_NAME = {
  theme: oneOf(...THEMES),
  region: oneOf(...REGIONS),
  isRegionOfferAnswered: isBoolean,
  reminderTime: nullable(isTime),
  isReminderSilentOnHolyDays: isBoolean,
  showDedications: isBoolean,
  autoDownload: isBoolean,
  wifiOnly: isBoolean,
  storageLimitBytes: isPositive,
  autoPlayNext: isBoolean,
  playbackRate: oneOf(...PLAYBACK_RATES),
};

export function createSettingsController({store, storage, snackbar}) {
  const slice = createSlice(store, 'settings', DEFAULT_SETTINGS);

  /** A setting that is missing or corrupt keeps its default. */
  async function load() {
    const stored = await storage.read(STORAGE_KEY, isObject);
    const validEntries = Object.entries(stored ?? {}).filter(([name, value]) =>
      PREDICATES_BY_NAME[name]?.(value),
    );
    slice.set(Object.fromEntries(validEntries));
  }

  async function update(changes) {
    slice.set(changes);
    try {
      await storage.write(STORAGE_KEY, slice.get());
    } catch {
      snackbar.show({message: getTranslation('common.settingsNotSaved')});
    }
  }

  return {load, update};
}
