import {hasEnoughStorage} from '../../logic/downloads';
import {REQUEST_TIMEOUT_MS} from '../api/client';
import {selectPlayingLessonId, selectReferencedPaths} from './selectors';

const HTTP_OK = 200;

export class DownloadError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'DownloadError';
    this.code = code;
  }
}

/**
 * Owns the downloads directory. A file gets its final name, the media path, only
 * after verification, so a file with that name is always complete.
 */
export function createMediaFiles({store, slice, services, api}) {
  const {fileSystem, createUuid} = services;
  const retainedFileLists = new Set();
  // The player reopens its file on a seek, so that file outlives its item.
  const openedPathsByLessonId = new Map();

  async function refreshFreeBytes() {
    const freeBytes = await fileSystem.getFreeBytes();
    if (freeBytes !== slice.get().freeBytes) {
      slice.set({freeBytes});
    }
    return freeBytes;
  }

  async function assertEnoughStorage(file) {
    const freeBytes = await refreshFreeBytes();
    if (!hasEnoughStorage(freeBytes, file.byteCount)) {
      throw new DownloadError(
        'not_enough_storage',
        `${freeBytes} free bytes are too few to download ${file.path}`,
      );
    }
  }

  async function transferFile(file, fileName, {signal, onProgress}) {
    const {statusCode} = await fileSystem
      .download({
        url: api.getMediaUrl(file.path),
        fileName,
        stallTimeoutMs: REQUEST_TIMEOUT_MS,
        signal,
        onProgress,
      })
      .catch(async (error) => {
        await assertEnoughStorage(file);
        throw new DownloadError('network_error', error.message);
      });
    if (statusCode !== HTTP_OK) {
      throw new DownloadError(
        'file_unavailable',
        `Download of ${file.path} returned status ${statusCode}`,
      );
    }
  }

  async function verifyFile(file, fileName) {
    const [expectedSha256] = file.path.split('.');
    if (
      (await fileSystem.getByteCount(fileName)) !== file.byteCount ||
      (await fileSystem.computeSha256(fileName)) !== expectedSha256
    ) {
      throw new DownloadError(
        'verification_failed',
        `Download of ${file.path} has the wrong size or hash`,
      );
    }
  }

  /** Resolves when `file` is on the device under its final name. */
  async function saveFile(file, transferOptions) {
    if (await fileSystem.getUri(file.path)) {
      return;
    }
    await assertEnoughStorage(file);
    if (transferOptions.signal.aborted) {
      throw new DownloadError(
        'aborted',
        `Download of ${file.path} was aborted`,
      );
    }
    // Unique, because an aborted transfer may still have its own file open.
    const temporaryName = `${createUuid()}.part`;
    const release = retainFiles([{path: temporaryName}]);
    try {
      await transferFile(file, temporaryName, transferOptions);
      await verifyFile(file, temporaryName);
      await fileSystem.moveFile(temporaryName, file.path);
    } finally {
      release();
      await fileSystem.removeFile(temporaryName);
    }
  }

  /** Protects `files` from removal until the returned function is called. */
  function retainFiles(files) {
    const paths = new Set(files.map(({path}) => path));
    retainedFileLists.add(paths);
    return () => retainedFileLists.delete(paths);
  }

  /** Returns the URI of each of the item's saved files by path; null for a lost file. */
  async function openFiles({id, savedFiles}) {
    const paths = savedFiles.map(({path}) => path);
    openedPathsByLessonId.set(
      id,
      new Set([...(openedPathsByLessonId.get(id) ?? []), ...paths]),
    );
    const uris = await Promise.all(paths.map(fileSystem.getUri));
    return new Map(paths.map((path, index) => [path, uris[index]]));
  }

  function isInUse(fileName) {
    const state = store.getState();
    return [
      selectReferencedPaths(state),
      openedPathsByLessonId.get(selectPlayingLessonId(state)),
      ...retainedFileLists,
    ].some((paths) => paths?.has(fileName));
  }

  /** Never rejects: the next call removes what this one could not. */
  async function removeUnusedFiles() {
    try {
      for (const fileName of await fileSystem.listFiles()) {
        if (!isInUse(fileName)) {
          await fileSystem.removeFile(fileName);
        }
      }
      await refreshFreeBytes();
    } catch (error) {
      console.warn(error);
    }
  }

  return {
    saveFile,
    retainFiles,
    openFiles,
    closeFiles: () => openedPathsByLessonId.clear(),
    removeUnusedFiles,
    refreshFreeBytes,
  };
}
