import {
  findFile,
  getAudioFields,
  getItemLesson,
  getItemUnit,
} from '../../logic/downloads';
import {getTranslation} from '../../logic/localization/localization';
import {getBookKey} from '../../logic/units';
import {selectLesson, selectUnit} from '../catalog/selectors';
import {selectItems} from '../downloads/selectors';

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

  /** Returns the unit's download items, in any edition, whose audio is saved. */
  async function listPlayableItems(unitKey) {
    await downloads.waitUntilLoaded();
    return selectItems(store.getState()).filter(
      (item) =>
        item.unitKey === unitKey &&
        item.files.length > 0 &&
        findFile(item.savedFiles, 'audio'),
    );
  }

  /** Like `catalog.getUnit`, but a downloaded unit needs neither the cache nor the network. */
  async function loadUnit(unitKey) {
    const [item] = await listPlayableItems(unitKey);
    if (!item) {
      return catalog.getUnit(unitKey);
    }
    return (
      selectUnit(store.getState(), unitKey) ??
      getItemUnit(item, item.title ?? getTranslation('downloads.untitled'))
    );
  }

  /** Like `catalog.getLesson`, but a downloaded lesson needs neither the cache nor the network. */
  async function loadLesson(unitKey, edition) {
    const items = await listPlayableItems(unitKey);
    const editionItem = items.find((item) => item.edition === edition);
    const isInCatalog =
      selectLesson(store.getState(), unitKey, edition) !== undefined;
    if (editionItem && !isInCatalog) {
      return getItemLesson(editionItem);
    }
    try {
      return await catalog.getLesson(unitKey, edition);
    } catch (error) {
      if (items.length === 0) {
        throw error;
      }
      return getItemLesson(items[0]);
    }
  }

  /** @returns {Promise<LessonContent>} */
  async function loadMedia(lesson) {
    const {audioUri, pdfUri, audioFile} = await downloads.getLocalUris(lesson);
    // The saved recording plays until its replacement arrives, so `audio_seconds` is its duration.
    const isReplaced =
      audioUri && audioFile && audioFile.path !== lesson.audio_path;
    return {
      lesson: isReplaced ? {...lesson, ...getAudioFields(audioFile)} : lesson,
      audioUri: audioUri ?? getRemoteUri(lesson.audio_path),
      pdfUri: pdfUri ?? getRemoteUri(lesson.pdf_path),
      isAudioLocal: Boolean(audioUri),
    };
  }

  /**
   * Rejects with ApiError if the lesson is not cached, downloaded or reachable.
   *
   * @param {string} [edition] Defaults to the edition chosen for the book.
   * @returns {Promise<LessonContent>}
   */
  async function loadContent(unitKey, edition) {
    const lesson = await loadLesson(
      unitKey,
      edition ?? tracks.getEdition(getBookKey(unitKey)),
    );
    return lesson
      ? loadMedia(lesson)
      : {lesson: null, audioUri: null, pdfUri: null, isAudioLocal: false};
  }

  /** Like loadMedia, with the catalog's current files if an editor replaced them. */
  async function reloadContent(lesson) {
    const currentLesson = await loadLesson(
      lesson.unit_key,
      lesson.edition,
    ).catch(() => null);
    return loadMedia(currentLesson?.id === lesson.id ? currentLesson : lesson);
  }

  return {loadUnit, loadContent, reloadContent, loadMedia};
}
