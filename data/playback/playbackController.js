import {isAtEnd} from '../../logic/listening';
import {getTranslation} from '../../logic/localization/localization';
import {isLesson, isUnit} from '../catalog/shapes';
import {objectOf} from '../storage/shapes';
import {createSlice} from '../store/createSlice';
import {createDocumentViews} from './documentViews';
import {createContentLoader} from './lessonContent';
import {createProgressTracker} from './progressTracker';
import {
  selectIsInPlayer,
  selectIsPlaying,
  selectStartPosition,
} from './selectors';
import {createSleepTimer} from './sleepTimer';
import {createTransport} from './transport';

const CURRENT_LESSON_KEY = 'playback/current';
const isCurrentLesson = objectOf({unit: isUnit, lesson: isLesson});

const EMPTY_STATE = {
  unit: null,
  lesson: null,
  /** @type {'idle' | 'loading' | 'playing' | 'paused' | 'ended' | 'error'} */
  status: 'idle',
  /** @type {'offline' | 'interrupted' | null} */
  errorCode: null,
  positionSeconds: 0,
  sleepTimer: null,
};

function selectCurrentEntry(state) {
  return state.records.progressEntries.get(state.playback.lesson?.id);
}

/** Decides which lesson is in the player. It runs with no screen mounted. */
export function createPlaybackController(dependencies) {
  const {store, services, storage, snackbar, settings} = dependencies;
  const {analytics, records, tracks} = dependencies;
  const slice = createSlice(store, 'playback', EMPTY_STATE);
  const contentLoader = createContentLoader(dependencies);
  const documentViews = createDocumentViews(storage);
  const sleepTimer = createSleepTimer(slice);
  const progressTracker = createProgressTracker({
    ...dependencies,
    slice,
    clock: services.clock,
  });
  const transport = createTransport({
    store,
    slice,
    services,
    contentLoader,
    progressTracker,
    sleepTimer,
    onLessonEnd: playNextUnit,
  });
  let latestRequestId = 0;
  let unsubscribers = [];

  // The position is in the progress entry; a failed write here costs only the
  // mini player after a restart.
  function storeCurrentLesson() {
    const {unit, lesson} = slice.get();
    storage.write(CURRENT_LESSON_KEY, {unit, lesson}).catch(() => {});
  }

  async function restoreCurrentLesson() {
    const [stored] = await Promise.all([
      storage.read(CURRENT_LESSON_KEY, isCurrentLesson).catch(() => null),
      records.waitUntilLoaded(),
    ]);
    const {progressEntries} = store.getState().records;
    const entry = progressEntries.get(stored?.lesson.id);
    if (
      entry &&
      !slice.get().lesson &&
      !isAtEnd(entry.position_seconds, stored.lesson.audio_seconds)
    ) {
      slice.set({unit: stored.unit, lesson: stored.lesson, status: 'paused'});
      adoptEntry(entry);
    }
  }

  function adoptEntry(entry) {
    progressTracker.continueCount();
    transport.restorePosition(
      entry.position_seconds,
      Date.parse(entry.updated_at),
    );
  }

  function openLesson(unit, content, requestedSeconds) {
    const {lesson} = content;
    const state = store.getState();
    const entry = state.records.progressEntries.get(lesson.id);
    progressTracker.save();
    progressTracker.clear();
    slice.set({unit, lesson, status: 'paused', errorCode: null});
    if (requestedSeconds === undefined && entry) {
      transport.setPosition(
        selectStartPosition(state, lesson),
        Date.parse(entry.updated_at),
      );
    } else {
      transport.setPosition(requestedSeconds ?? 0);
    }
    progressTracker.openCount();
    storeCurrentLesson();
    analytics.track('lesson_play');
    return transport.play(content);
  }

  function resumeLesson(requestedSeconds) {
    if (requestedSeconds !== undefined) {
      transport.seekTo(requestedSeconds);
    }
    return transport.play();
  }

  /**
   * Plays a unit's lesson, or resumes it if it is in the player. If it cannot be
   * played, a snackbar says why and the current audio continues. Never rejects.
   */
  async function playUnit(unitKey, {edition, positionSeconds} = {}) {
    const requestId = ++latestRequestId;
    const {lesson} = slice.get();
    if (
      lesson?.unit_key === unitKey &&
      lesson.edition === (edition ?? lesson.edition)
    ) {
      return resumeLesson(positionSeconds);
    }
    const [unit, content] = await Promise.all([
      contentLoader.loadUnit(unitKey),
      contentLoader.loadContent(unitKey, edition),
      records.waitUntilLoaded(),
    ]).catch(() => []);

    if (requestId !== latestRequestId) {
      return;
    }
    if (content && !content.lesson) {
      snackbar.show({message: getTranslation('lesson.unpublished.title')});
    } else if (!unit || !content.audioUri) {
      snackbar.show({message: getTranslation('lesson.offline.title')});
    } else if (selectIsInPlayer(store.getState(), content.lesson.id)) {
      await resumeLesson(positionSeconds);
    } else {
      await openLesson(unit, content, positionSeconds);
    }
  }

  async function playNextUnit() {
    if (!store.getState().settings.autoPlayNext) {
      return;
    }
    const requestId = latestRequestId;
    const nextUnit = await tracks
      .getNextUnitToPlay(slice.get().unit.key)
      .catch(() => null);
    if (nextUnit && requestId === latestRequestId) {
      await playUnit(nextUnit.key);
    }
  }

  function togglePlay() {
    latestRequestId += 1;
    return selectIsPlaying(store.getState())
      ? transport.pause()
      : transport.play();
  }

  function clearPlayer() {
    latestRequestId += 1;
    progressTracker.clear();
    slice.set(EMPTY_STATE);
    storeCurrentLesson();
    return transport.unload();
  }

  /** Stores the position, stops the audio and hides the mini player. */
  function close() {
    progressTracker.save();
    return clearPlayer();
  }

  // Sync may move a stopped lesson, but never a playing one.
  function handleEntryChange(entry, previousEntry) {
    if (
      entry &&
      entry.id === previousEntry?.id &&
      !selectIsPlaying(store.getState()) &&
      !progressTracker.matchesEntry(entry)
    ) {
      slice.set({status: 'paused', errorCode: null});
      adoptEntry(entry);
    }
  }

  function clearLearnerData() {
    clearPlayer();
    documentViews.clear();
  }

  async function start() {
    transport.start();
    unsubscribers = [
      store.subscribe(selectCurrentEntry, handleEntryChange),
      store.subscribe(
        (state) => state.records.completions,
        progressTracker.handleCompletionsChange,
      ),
      store.subscribe(
        (state) => state.settings.playbackRate,
        transport.applyRate,
      ),
      store.subscribe(
        (state) => state.device.isForeground,
        progressTracker.save,
      ),
    ];
    await restoreCurrentLesson();
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    transport.stop();
    documentViews.stop();
  }

  return {
    start,
    stop,
    clearLearnerData,
    /** The playback service: handles progress and lock-screen events. */
    runService: async () => transport.start(),
    playUnit,
    togglePlay,
    pause: transport.pause,
    close,
    seekTo: transport.seekTo,
    skipBy: transport.skipBy,
    setRate: (playbackRate) => settings.update({playbackRate}),
    loadUnit: contentLoader.loadUnit,
    loadContent: contentLoader.loadContent,
    sleepTimer,
    documentViews,
  };
}
