import {getTranslation} from '../../logic/localization/localization';
import {createSlice} from '../store/createSlice';

const STORAGE_KEY = 'settings';

export const DEFAULT_SETTINGS = {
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

export function createSettingsController({store, storage, snackbar}) {
  const slice = createSlice(store, 'settings', DEFAULT_SETTINGS);

  async function load() {
    slice.set(await storage.read(STORAGE_KEY));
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
