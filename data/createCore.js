import {createAccountController} from './account/accountController';
import {createAchievementsController} from './achievements/achievementsController';
import {createAnalyticsController} from './analytics/analyticsController';
import {createApi} from './api/client';
import {createBackgroundRefreshController} from './backgroundRefresh/backgroundRefreshController';
import {createBookmarksController} from './bookmarks/bookmarksController';
import {createCatalogController} from './catalog/catalogController';
import {createCommunityController} from './community/communityController';
import {createCompletionsController} from './completions/completionsController';
import {createDedicationsController} from './dedications/dedicationsController';
import {createDeviceController} from './device/deviceController';
import {createDonationsController} from './donations/donationsController';
import {createDownloadsController} from './downloads/downloadsController';
import {createLiveController} from './live/liveController';
import {createPageRequestsController} from './pageRequests/pageRequestsController';
import {createPlaybackController} from './playback/playbackController';
import {createRecordsController} from './records/recordsController';
import {createRecoveryController} from './recovery/recoveryController';
import {createRemindersController} from './reminders/remindersController';
import {createSearchController} from './search/searchController';
import {createSettingsController} from './settings/settingsController';
import {createSnackbarController} from './snackbar/snackbarController';
import {migrateStorage} from './storage/migrations';
import {createStorage} from './storage/storage';
import {createSlice} from './store/createSlice';
import {createAppStore} from './store/store';
import {createSyncController} from './sync/syncController';
import {createTracksController} from './tracks/tracksController';

// In dependency order: each factory receives the controllers above it.
const CONTROLLER_FACTORIES = {
  snackbar: createSnackbarController,
  pageRequests: createPageRequestsController,
  settings: createSettingsController,
  device: createDeviceController,
  analytics: createAnalyticsController,
  records: createRecordsController,
  catalog: createCatalogController,
  completions: createCompletionsController,
  tracks: createTracksController,
  search: createSearchController,
  achievements: createAchievementsController,
  downloads: createDownloadsController,
  playback: createPlaybackController,
  bookmarks: createBookmarksController,
  reminders: createRemindersController,
  sync: createSyncController,
  account: createAccountController,
  donations: createDonationsController,
  dedications: createDedicationsController,
  community: createCommunityController,
  recovery: createRecoveryController,
  live: createLiveController,
  backgroundRefresh: createBackgroundRefreshController,
};

/**
 * Builds everything that lives outside React. A controller may have `load()`,
 * which reads what the first render needs from the device, `start()`, `stop()`, and
 * `clearLearnerData()`, which discards what the device's next learner must not inherit.
 */
export function createCore(services) {
  const store = createAppStore();
  const slice = createSlice(store, 'app', {status: 'loading'});
  const storage = createStorage(services.keyValueStorage);
  const core = {store, services, storage, api: createApi(services)};
  const controllers = [];
  for (const [name, createController] of Object.entries(CONTROLLER_FACTORIES)) {
    core[name] = createController(core);
    controllers.push(core[name]);
  }
  core.records.onAccountLeave(() =>
    controllers.forEach((controller) => controller.clearLearnerData?.()),
  );
  let startPromise = null;

  async function loadAndStart() {
    slice.set({status: 'loading'});
    try {
      await migrateStorage(storage);
      await Promise.all(controllers.map((controller) => controller.load?.()));
    } catch (error) {
      startPromise = null;
      slice.set({status: 'error'});
      throw error;
    }
    controllers.forEach((controller) => controller.start?.());
    slice.set({status: 'ready'});
  }

  /** Idempotent. After a rejection, the next call tries again. */
  function start() {
    startPromise ??= loadAndStart();
    return startPromise;
  }

  function stop() {
    controllers.forEach((controller) => controller.stop?.());
  }

  return {...core, start, stop};
}
