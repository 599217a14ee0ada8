import {getBookKey} from '../../logic/units';

/**
 * @typedef {object} LessonContent
 * @property {object | null} lesson Null while no recording is published.
 * @property {string | null} audioUri Null offline, unless the file is downloaded.
 * @property {string | null} pdfUri Likewise.
 * @property {boolean} isAudioLocal
 */

/** Resolves a unit to its lesson and its media, preferring downloaded files. */
export function createContentLoader({store, api, catalog, tracks, downloads}) {
  function getRemoteUri(path) {
    return store.getState().device.isOnline ? api.getMediaUrl(path) : null;
  }

  /** @returns {Promise<LessonContent>} */
  async function loadMedia(lesson) {
    const {audioUri, pdfUri} = await downloads.getLocalUris(lesson);
    return {
      lesson,
      audioUri: audioUri ?? getRemoteUri(lesson.audio_path),
      pdfUri: pdfUri ?? getRemoteUri(lesson.pdf_path),
      isAudioLocal: Boolean(audioUri),
    };
  }

  /**
   * Rejects with ApiError if the lesson is neither cached nor reachable.
   *
   * @param {string} [edition] Defaults to the edition chosen for the book.
   * @returns {Promise<LessonContent>}
   */
  async function loadContent(unitKey, edition) {
    const lesson = await catalog.getLesson(
      unitKey,
      edition ?? tracks.getEdition(getBookKey(unitKey)),
    );
    return lesson
      ? loadMedia(lesson)
      : {lesson: null, audioUri: null, pdfUri: null, isAudioLocal: false};
  }

  /** Like loadMedia, with the catalog's current files if an editor replaced them. */
  async function reloadContent(lesson) {
    const currentLesson = await catalog
      .getLesson(lesson.unit_key, lesson.edition)
      .catch(() => null);
    return loadMedia(currentLesson?.id === lesson.id ? currentLesson : lesson);
  }

  return {loadContent, reloadContent, loadMedia};
}
