import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  readdir,
  stat,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';

// iOS moves the documents directory on an update, so callers keep only file names.
const DIRECTORY_PATH = `${DocumentDirectoryPath}/downloads`;
const PROGRESS_INTERVAL_MS = 500;
// iOS limits a whole transfer to this duration; the library's default is one hour.
const MAX_TRANSFER_MS = 24 * 60 * 60 * 1000;

const getPath = (fileName) => `${DIRECTORY_PATH}/${fileName}`;

/**
 * Resolves to `{statusCode}`, also for an HTTP error. Rejects when the
 * connection fails, no byte arrives for `stallTimeoutMs`, or `signal` aborts.
 */
function download({url, fileName, stallTimeoutMs, signal, onProgress}) {
  return new Promise((resolve, reject) => {
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile: getPath(fileName),
      cacheable: false,
      connectionTimeout: stallTimeoutMs,
      readTimeout: stallTimeoutMs,
      backgroundTimeout: MAX_TRANSFER_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten}) => onProgress(bytesWritten),
      // On iOS an interrupted transfer that could be resumed never settles
      // `promise`; this callback is its only report.
      resumable: () => reject(new Error(`Transfer of ${url} was interrupted`)),
    });
    signal.addEventListener('abort', () => {
      stopDownload(jobId);
      reject(new Error(`Transfer of ${url} was aborted`));
    });
    promise.then(({statusCode}) => resolve({statusCode}), reject);
  });
}

/** The files of the downloads directory, by name. */
export default {
  download,

  /** Creates the directory if it does not exist. Call it before any other method. */
  createDirectory: () =>
    mkdir(DIRECTORY_PATH, {NSURLIsExcludedFromBackupKey: true}),

  listFiles: () => readdir(DIRECTORY_PATH),

  /** Resolves to null when the file does not exist. */
  async getUri(fileName) {
    const path = getPath(fileName);
    return (await exists(path)) ? `file://${path}` : null;
  },

  getByteCount: async (fileName) => (await stat(getPath(fileName))).size,

  computeSha256: (fileName) => hash(getPath(fileName), 'sha256'),

  /** `targetName` must not exist. */
  moveFile: (sourceName, targetName) =>
    moveFile(getPath(sourceName), getPath(targetName)),

  /** Does nothing when the file does not exist. */
  async removeFile(fileName) {
    if (await exists(getPath(fileName))) {
      await unlink(getPath(fileName));
    }
  },

  getFreeBytes: async () => (await getFSInfo()).freeSpace,
};
