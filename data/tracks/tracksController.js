import {
  getNextSiyum as computeNextSiyum,
  getTrackDay,
} from '../../logic/tracks';
import {STANDARD_EDITION} from '../catalog/catalogIndex';
import {isEdition} from '../catalog/shapes';
import {selectScheduleDate} from '../device/selectors';
import {dictionaryOf} from '../storage/shapes';
import {createSlice} from '../store/createSlice';
import {createFollowActions} from './followActions';
import {
  selectActiveFollows,
  selectEdition,
  selectNextDueUnit,
  selectTodayTrackDays,
  selectTracks,
} from './selectors';
import {createTrackLoader} from './trackLoader';

const EDITIONS_KEY = 'tracks/editionByBookKey';

/** Follows, editions, and the loading of each track's units. Views derive the units with the selectors. */
export function createTracksController({
  store,
  storage,
  snackbar,
  analytics,
  records,
  catalog,
}) {
  const slice = createSlice(store, 'tracks', {editionByBookKey: {}});
  const loader = createTrackLoader({store, catalog});
  let unsubscribers = [];

  function getEdition(bookKey) {
    return selectEdition(store.getState(), bookKey);
  }

  function storeEdition(bookKey, edition) {
    if (
      edition !== (slice.get().editionByBookKey[bookKey] ?? STANDARD_EDITION)
    ) {
      const editionByBookKey = {
        ...slice.get().editionByBookKey,
        [bookKey]: edition,
      };
      slice.set({editionByBookKey});
      // The choice still applies until the app closes, and a followed book's is also in its follow record.
      storage.write(EDITIONS_KEY, editionByBookKey).catch(() => {});
    }
  }

  function setEdition(bookKey, edition) {
    storeEdition(bookKey, edition);
    const follows = selectActiveFollows(store.getState())
      .filter(
        (follow) => follow.book_key === bookKey && follow.edition !== edition,
      )
      .map((follow) => ({...follow, edition}));
    if (follows.length > 0) {
      records.save('follows', follows);
    }
  }

  /** Applies editions that were chosen on another device. */
  function adoptFollowEditions() {
    selectActiveFollows(store.getState())
      .filter((follow) => follow.edition !== null)
      .forEach((follow) => storeEdition(follow.book_key, follow.edition));
  }

  /** Returns `[{follow, trackName, units}]` with listed and unlisted units; self-paced tracks are projected. */
  async function getUnitsForDate(date) {
    await Promise.all(
      selectTracks(store.getState()).map((track) =>
        loader.loadTrackDay(track, date),
      ),
    );
    return selectTracks(store.getState()).map((track) => {
      const day = track.tree && getTrackDay(track, date, track.today);
      return {
        follow: track.follow,
        trackName: track.name,
        units: day?.items.map((item) => item.unit) ?? [],
      };
    });
  }

  /** After a unit of a track, returns the book's oldest due unit; otherwise the next listed unit, or null. */
  async function getNextUnitToPlay(unitKey) {
    const unit = await catalog.getUnit(unitKey);
    await loadToday();
    const dueUnit = unit && selectNextDueUnit(store.getState(), unit);
    return dueUnit ?? (await catalog.getAdjacentUnits(unitKey)).next;
  }

  /** Returns `{branchLabel, date}` for the tractate or similar branch in progress, or null. */
  async function getNextSiyum(follow) {
    const unloadedTrack = loader.getTrack(follow.id);
    if (unloadedTrack) {
      await loader.loadTrackDay(unloadedTrack, unloadedTrack.today);
    }
    const track = loader.getTrack(follow.id);
    return track?.tree ? computeNextSiyum(track, track.today) : null;
  }

  // Failures are ignored here: Today loads the same data and shows the error with a retry.
  async function loadToday() {
    await loader.loadDay(0).catch(() => {});
    await loader.loadBacklog().catch(() => {});
  }

  /** Loads all that Today shows first, and only then the trees of the other books. */
  async function loadTodayThenCacheBooks() {
    await loadToday();
    const units = selectTodayTrackDays(store.getState()).flatMap(
      ({day}) => day?.items.map((item) => item.unit) ?? [],
    );
    await Promise.allSettled(
      units.map((unit) => catalog.getBranchLessons(unit.branchKey)),
    );
    await catalog.cacheAllBooks();
  }

  /** Reads today's cached units too, so that the first render has its cards. */
  async function load() {
    const [editionByBookKey] = await Promise.all([
      storage.read(EDITIONS_KEY, dictionaryOf(isEdition)).catch(() => null),
      records.load(),
      catalog.load(),
    ]);
    slice.set({editionByBookKey: editionByBookKey ?? {}});
    // After a cache miss, `start` fetches the tree.
    await createTrackLoader({store, catalog}, {isCacheOnly: true})
      .loadDay(0)
      .catch(() => {});
  }

  function start() {
    unsubscribers = [
      store.subscribe(selectActiveFollows, adoptFollowEditions),
      store.subscribe(
        (state) => state.catalog.refreshCount,
        loadTodayThenCacheBooks,
      ),
      ...[
        selectActiveFollows,
        selectScheduleDate,
        (state) => state.device.localDate,
        (state) => state.records.completions,
      ].map((selector) => store.subscribe(selector, loadToday)),
    ];
    adoptFollowEditions();
    loadToday();
  }

  function clearLearnerData() {
    slice.set({editionByBookKey: {}});
    storage.remove([EDITIONS_KEY]).catch(console.warn);
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {
    load,
    start,
    stop,
    clearLearnerData,
    ...createFollowActions({store, snackbar, analytics, records, catalog}),
    loadDay: loader.loadDay,

    loadScheduleUnit: loader.loadScheduleUnit,
    getEdition,
    setEdition,
    getUnitsForDate,
    getNextUnitToPlay,
    getNextSiyum,
  };
}
