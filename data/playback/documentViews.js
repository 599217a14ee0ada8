import {arrayOf, isPositive, objectOf} from '../storage/shapes';

const STORAGE_KEY = 'playback/documentViews';
const MAX_VIEW_COUNT = 200;
const WRITE_DELAY_MS = 1000;
const DEFAULT_VIEW = {page: 1, scale: 1};

const isView = objectOf({page: isPositive, scale: isPositive});
const isViewEntries = arrayOf(
  (entry) => Array.isArray(entry) && isView(entry[1]),
);

/**
 * Remembers the page and zoom of the most recently read PDFs. They stay out of
 * the store, because nothing may render while the learner scrolls or zooms.
 */
export function createDocumentViews(storage) {
  let viewByLessonId = new Map();
  let loading = null;
  let writeTimer = null;

  async function readViews() {
    const storedViews = await storage
      .read(STORAGE_KEY, isViewEntries)
      .catch(() => null);
    viewByLessonId = new Map(storedViews);
  }

  function writeViews() {
    // Losing a reading position is not worth an error message.
    storage
      .write(STORAGE_KEY, [...viewByLessonId].slice(-MAX_VIEW_COUNT))
      .catch(() => {});
  }

  function getView(lessonId) {
    return viewByLessonId.get(lessonId) ?? DEFAULT_VIEW;
  }

  function updateView(lessonId, changes) {
    const view = {...getView(lessonId), ...changes};
    // A Map keeps insertion order, so this moves the lesson to the end.
    viewByLessonId.delete(lessonId);
    viewByLessonId.set(lessonId, view);
    clearTimeout(writeTimer);
    writeTimer = setTimeout(writeViews, WRITE_DELAY_MS);
  }

  function clear() {
    clearTimeout(writeTimer);
    viewByLessonId = new Map();
    writeViews();
  }

  return {
    load: () => (loading ??= readViews()),
    getView,
    updateView,
    clear,
    stop: () => clearTimeout(writeTimer),
  };
}
