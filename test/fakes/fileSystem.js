import {createLesson} from '../support/catalogFixture';

const FIXTURE_LESSON = createLesson('bavli/berakhot/2');

/** The correct response for a media path of the catalog fixture. */
function createResponse(mediaPath) {
  const [sha256, extension] = mediaPath.split('.');
  return {
    statusCode: 200,
    sha256,
    byteCount:
      extension === 'pdf'
        ? FIXTURE_LESSON.pdf_bytes
        : FIXTURE_LESSON.audio_bytes,
  };
}

/** A downloads directory in memory. A file is its `{byteCount, sha256}`. */
export default function createFakeFileSystem({network}) {
  const files = new Map();

  function readFile(fileName) {
    if (!files.has(fileName)) {
      throw new Error(`ENOENT: ${fileName}`);
    }
    return files.get(fileName);
  }

  function waitForStall(signal, stallTimeoutMs) {
    return new Promise((_, reject) => {
      setTimeout(() => reject(new Error('Timed out')), stallTimeoutMs);
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  }

  const fileSystem = {
    files,
    directoryPath: '/documents/downloads',
    freeBytes: 12_400_000_000,
    /** While true, a transfer stalls after half of its bytes. */
    isHanging: false,
    /** Overrides of `{statusCode, byteCount, sha256}`, by media path. */
    responses: new Map(),
    requestedPaths: [],

    async download({url, fileName, stallTimeoutMs, signal, onProgress}) {
      const mediaPath = url.split('/').pop();
      fileSystem.requestedPaths.push(mediaPath);
      if (!(await network.getState()).isOnline) {
        throw new Error('Network request failed');
      }
      const {statusCode, ...file} = {
        ...createResponse(mediaPath),
        ...fileSystem.responses.get(mediaPath),
      };
      if (fileSystem.isHanging) {
        files.set(fileName, {byteCount: file.byteCount / 2, sha256: 'partial'});
        onProgress(file.byteCount / 2);
        await waitForStall(signal, stallTimeoutMs);
      }
      if (statusCode === 200) {
        files.set(fileName, file);
        onProgress(file.byteCount);
      }
      return {statusCode};
    },
    createDirectory: async () => {},
    listFiles: async () => [...files.keys()],
    getUri: async (fileName) =>
      files.has(fileName)
        ? `file://${fileSystem.directoryPath}/${fileName}`
        : null,
    getByteCount: async (fileName) => readFile(fileName).byteCount,
    computeSha256: async (fileName) => readFile(fileName).sha256,
    async moveFile(sourceName, targetName) {
      if (files.has(targetName)) {
        throw new Error(`EEXIST: ${targetName}`);
      }
      files.set(targetName, readFile(sourceName));
      files.delete(sourceName);
    },
    async removeFile(fileName) {
      files.delete(fileName);
    },
    getFreeBytes: async () => fileSystem.freeBytes,
  };
  return fileSystem;
}
