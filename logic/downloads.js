import {getExponentialDelayMs} from './backoff';

import {getBookKey, getParentKey} from './units';

/**
 * @typedef {object} MediaFile
 * @property {'audio' | 'pdf'} kind
 * @property {string} path `<sha256>.<extension>`: the media path and the local file name.
 * @property {number} byteCount
 * @property {number} [durationSeconds] Audio only.
 *
 * @typedef {object} DownloadItem
 * @property {string} id The lesson's id, or a provisional one while `files` is empty.
 * @property {string} unitKey
 * @property {string} edition
 * @property {string | null} title
 * @property {number} seq
 * @property {MediaFile[]} files The lesson's current files; empty until the lesson is known.
 * @property {MediaFile[]} savedFiles Verified files on the device, at most one of each
 *   kind. One that an editor replaced stays here until its replacement is saved.
 * @property {boolean} isManual
 * @property {number} addedAtMs
 * @property {'queued' | 'downloading' | 'done' | 'failed'} state
 * @property {string | null} errorCode
 * @property {number} failureCount
 * @property {number | null} retryAtMs
 */

const MIN_FREE_BYTES = 200_000_000;
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 6 * 60 * 60 * 1000;
const FILES_PER_LESSON = 2;

/** @returns {MediaFile[]} */
export function getLessonFiles(lesson) {
  return [
    {
      kind: 'audio',
      path: lesson.audio_path,
      byteCount: lesson.audio_bytes,
      durationSeconds: lesson.audio_seconds,
    },
    {kind: 'pdf', path: lesson.pdf_path, byteCount: lesson.pdf_bytes},
  ];
}

/** Returns the fields of a lesson whose recording is the audio `file`. */
export function getAudioFields(file) {
  return {
    audio_path: file.path,
    audio_bytes: file.byteCount,
    audio_seconds: file.durationSeconds,
  };
}

export function findFile(files, kind) {
  return files.find((file) => file.kind === kind);
}

/** Rebuilds the lesson of an item that has `files`, for use without the catalog. */
export function getItemLesson({id, unitKey, edition, files}) {
  const pdfFile = findFile(files, 'pdf');
  return {
    id,
    unit_key: unitKey,
    edition,
    ...getAudioFields(findFile(files, 'audio')),
    pdf_path: pdfFile.path,
    pdf_bytes: pdfFile.byteCount,
  };
}

/** Rebuilds the item's unit, for use without the catalog. */
export function getItemUnit({unitKey, seq}, title) {
  return {
    key: unitKey,
    bookKey: getBookKey(unitKey),
    branchKey: getParentKey(unitKey),
    seq,
    label: title,
    title,
    isListed: true,
  };
}

/** Pass `lesson`, or only `unitKey` and `edition` when its metadata is unavailable. */
export function createItem({
  lesson,
  unit,
  unitKey = lesson.unit_key,
  edition = lesson.edition,
  isManual,
  addedAtMs,
}) {
  return resetItem({
    id: lesson?.id ?? `${edition}:${unitKey}`,
    unitKey,
    edition,
    title: unit?.title ?? null,
    seq: unit?.seq ?? 0,
    files: lesson ? getLessonFiles(lesson) : [],
    savedFiles: [],
    isManual,
    addedAtMs,
  });
}

export function getMissingFiles({files, savedFiles}) {
  return files.filter(
    ({path}) => !savedFiles.some((savedFile) => savedFile.path === path),
  );
}

/** Clears any failure, and derives `done` or `queued` from the item's files. */
export function resetItem(item) {
  const isDone = item.files.length > 0 && getMissingFiles(item).length === 0;
  return {
    ...item,
    state: isDone ? 'done' : 'queued',
    errorCode: null,
    failureCount: 0,
    retryAtMs: null,
  };
}

/** Marks the item as failed, with a retry delay that doubles on each failure. */
export function failItem(item, errorCode, nowMs) {
  const failureCount = item.failureCount + 1;
  return {
    ...item,
    state: 'failed',
    errorCode,
    failureCount,
    retryAtMs:
      nowMs +
      getExponentialDelayMs(
        failureCount,
        FIRST_RETRY_DELAY_MS,
        MAX_RETRY_DELAY_MS,
      ),
  };
}

export function addSavedFile(item, file) {
  const otherFiles = item.savedFiles.filter(({kind}) => kind !== file.kind);
  return {...item, savedFiles: [...otherFiles, file]};
}

/** Returns the item without the saved files that `isOnDevice(path)` rejects, queued again. */
export function dropLostFiles(item, isOnDevice) {
  const savedFiles = item.savedFiles.filter(({path}) => isOnDevice(path));
  return savedFiles.length === item.savedFiles.length
    ? item
    : resetItem({...item, savedFiles});
}

/** True when the lesson opens offline, even while a replacement is on its way. */
export function isDownloaded(item) {
  return item.savedFiles.length === FILES_PER_LESSON;
}

export function haveSamePaths(files, otherFiles) {
  const joinPaths = (list) => list.map(({path}) => path).join();
  return joinPaths(files) === joinPaths(otherFiles);
}

/** Lessons may share a file, which is counted once. */
export function sumFileBytes(files) {
  const byteCounts = new Map(files.map((file) => [file.path, file.byteCount]));
  return [...byteCounts.values()].reduce((sum, count) => sum + count, 0);
}

/** True when `byteCount` can be stored and the device has its required reserve. */
export function hasEnoughStorage(freeBytes, byteCount) {
  return freeBytes >= Math.max(MIN_FREE_BYTES, byteCount);
}

/**
 * Returns the item to transfer next, or undefined: the playing lesson, then
 * automatic items, so that a whole tractate does not delay today's lesson.
 */
export function findNextItem(items, {nowMs, playingLessonId}) {
  const compareItems = (a, b) =>
    (b.id === playingLessonId) - (a.id === playingLessonId) ||
    a.isManual - b.isManual ||
    a.addedAtMs - b.addedAtMs ||
    a.seq - b.seq;
  return items
    .filter(
      ({state, retryAtMs}) =>
        state === 'queued' || (state === 'failed' && retryAtMs <= nowMs),
    )
    .reduce(
      (first, item) => (first && compareItems(first, item) <= 0 ? first : item),
      undefined,
    );
}

/**
 * Chooses the automatic items to evict so that the files of `items`, saved or
 * not, fit in `limitBytes`: completed lessons first, then the least recently used.
 */
export function planEviction(
  items,
  {limitBytes, isProtected, isCompleted, getLastUsedMs},
) {
  const candidates = items
    .filter((item) => !item.isManual && !isProtected(item))
    .sort(
      (a, b) =>
        isCompleted(b) - isCompleted(a) || getLastUsedMs(a) - getLastUsedMs(b),
    );
  const allFiles = items.flatMap(({files}) => files);
  const referenceCounts = new Map();
  for (const {path} of allFiles) {
    referenceCounts.set(path, (referenceCounts.get(path) ?? 0) + 1);
  }
  let usedBytes = sumFileBytes(allFiles);
  const evictedIds = [];
  for (const item of candidates) {
    if (usedBytes <= limitBytes) {
      break;
    }
    evictedIds.push(item.id);
    for (const {path, byteCount} of item.files) {
      referenceCounts.set(path, referenceCounts.get(path) - 1);
      usedBytes -= referenceCounts.get(path) === 0 ? byteCount : 0;
    }
  }
  return {evictedIds, isWithinLimit: usedBytes <= limitBytes};
}
