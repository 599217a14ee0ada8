import {
  AUTO_DOWNLOAD_AFTER_SECONDS,
  createCount,
  getCountState,
  getEntryCount,
  hasReachedCompletion,
} from '../../logic/listening';
import {selectUnitCompletions} from './selectors';

const SAVE_INTERVAL_SECONDS = 10;

/**
 * Keeps the count of the lesson in the player: stores its progress entry,
 * records its completion at 90% and requests its download.
 */
export function createProgressTracker({
  store,
  slice,
  clock,
  records,
  completions,
  downloads,
}) {
  let count = null;
  let isRecorded = false;
  let unsavedSeconds = 0;
  let playedSinceOpenSeconds = 0;

  function getEntry() {
    const {lesson} = slice.get();
    return store.getState().records.progressEntries.get(lesson.id);
  }

  function getUnitCompletions() {
    return selectUnitCompletions(store.getState(), slice.get().unit.key);
  }

  function getState() {
    return getCountState(count.startedAt, getUnitCompletions());
  }

  function getValues() {
    return {
      listened_seconds: Math.floor(count.listenedSeconds),
      position_seconds: Math.floor(slice.get().positionSeconds),
      count_started_at: count.startedAt,
    };
  }

  function matchesEntry(entry) {
    return Object.entries(getValues()).every(
      ([field, value]) => entry?.[field] === value,
    );
  }

  // An unchanged entry is not written, since a later `updated_at` would
  // override newer progress from another device.
  function save() {
    unsavedSeconds = 0;
    if (count && !matchesEntry(getEntry())) {
      const {lesson, unit} = slice.get();
      records.save('progressEntries', {
        id: lesson.id,
        unit_key: unit.key,
        ...getValues(),
      });
    }
  }

  function resetCount() {
    count = createCount(getUnitCompletions(), clock.now());
    isRecorded = false;
  }

  /** Continues the stored count, even one that has recorded its completion. */
  function continueCount() {
    count = getEntryCount(getEntry());
    const countState = getState();
    isRecorded = countState === 'recorded';
    if (countState === 'revoked') {
      resetCount();
    }
  }

  /** Continues the stored count if it is open, and otherwise starts a new one. */
  function openCount() {
    const entry = getEntry();
    count = entry && getEntryCount(entry);
    isRecorded = false;
    playedSinceOpenSeconds = 0;
    if (!count || getState() !== 'open') {
      resetCount();
    }
    save();
  }

  function handleCompletionsChange() {
    const countState = count && getState();
    if (countState === 'recorded') {
      isRecorded = true;
    } else if (countState === 'revoked') {
      resetCount();
      save();
    }
  }

  function addPlayedSeconds(playedSeconds) {
    const {lesson, unit} = slice.get();
    count.listenedSeconds += playedSeconds;
    unsavedSeconds += playedSeconds;

    const wasDownloadRequested =
      playedSinceOpenSeconds >= AUTO_DOWNLOAD_AFTER_SECONDS;
    playedSinceOpenSeconds += playedSeconds;
    if (
      !wasDownloadRequested &&
      playedSinceOpenSeconds >= AUTO_DOWNLOAD_AFTER_SECONDS
    ) {
      downloads.enqueue(lesson, {isManual: false});
    }

    if (
      !isRecorded &&
      hasReachedCompletion(count.listenedSeconds, lesson.audio_seconds)
    ) {
      isRecorded = true;
      save();
      completions.mark(unit.key);
    } else if (unsavedSeconds >= SAVE_INTERVAL_SECONDS) {
      save();
    }
  }

  return {
    openCount,
    continueCount,
    addPlayedSeconds,
    handleCompletionsChange,
    matchesEntry,
    save,
    clear() {
      count = null;
    },
  };
}
