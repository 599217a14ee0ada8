import fs from 'node:fs';

import NativeFileSystem from '../../node_modules/@dr.pogodin/react-native-fs/src/NativeReactNativeFs.ts';

import fileSystem from '../../adapters/fileSystem';

// Only the native module is mocked, so the library's own JavaScript runs.
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../node_modules/@dr.pogodin/react-native-fs/src'),
);
jest.mock(
  '../../node_modules/@dr.pogodin/react-native-fs/src/NativeReactNativeFs',
  () => {
    const createEventEmitter = () => jest.fn(() => ({remove: jest.fn()}));
    return {
      __esModule: true,
      default: {
        getConstants: () => ({DocumentDirectoryPath: '/documents'}),
        onDownloadProgress: createEventEmitter(),
        onDownloadResumable: createEventEmitter(),
        ...Object.fromEntries(
          [
            'downloadFile',
            'exists',
            'getFSInfo',
            'hash',
            'mkdir',
            'moveFile',
            'readDir',
            'stat',
            'stopDownload',
            'unlink',
          ].map((name) => [name, jest.fn()]),
        ),
      },
    };
  },
);

const FILE_PATH = '/documents/downloads/a.mp3';

function startDownload(nativeResult = new Promise(() => {})) {
  NativeFileSystem.downloadFile.mockReturnValue(nativeResult);
  const abortController = new AbortController();
  const onProgress = jest.fn();
  const result = fileSystem.download({
    url: 'https://api.example.org/media/a.mp3',
    fileName: 'a.mp3',
    stallTimeoutMs: 20_000,
    signal: abortController.signal,
    onProgress,
  });
  const [options] = NativeFileSystem.downloadFile.mock.lastCall;
  return {abortController, onProgress, options, result};
}

function emitEvent(emitter, event) {
  emitter.mock.lastCall[0](event);
}

test('the timeouts apply to a stall, not to the whole transfer', () => {
  expect(startDownload().options).toMatchObject({
    toFile: FILE_PATH,
    connectionTimeout: 20_000,
    readTimeout: 20_000,
    backgroundTimeout: 86_400_000,
    background: false,
    cacheable: false,
  });
});

test('an HTTP error resolves with its status', async () => {
  const {result} = startDownload(Promise.resolve({statusCode: 404}));
  expect(await result).toEqual({statusCode: 404});
});

test('a native failure rejects', async () => {
  const {result} = startDownload(Promise.reject(new Error('timeout')));
  await expect(result).rejects.toThrow('timeout');
});

test('progress events report the bytes written', () => {
  const {options, onProgress} = startDownload();
  emitEvent(NativeFileSystem.onDownloadProgress, {
    jobId: options.jobId,
    bytesWritten: 400,
  });
  expect(onProgress).toHaveBeenCalledWith(400);
});

test('an interruption that iOS reports only as resumable rejects', async () => {
  const {options, result} = startDownload();
  expect(options.hasResumableCallback).toBe(true);
  emitEvent(NativeFileSystem.onDownloadResumable, {jobId: options.jobId});
  await expect(result).rejects.toThrow('interrupted');
});

test('the iOS source still reports such an interruption through that callback alone', () => {
  const source = fs.readFileSync(
    'node_modules/@dr.pogodin/react-native-fs/ios/Downloader.mm',
    'utf8',
  );
  expect(source.replace(/\s+/g, '')).toContain(
    'if(_resumeData!=nil){if(_params.resumableCallback){_params.resumableCallback();}}else{_params.errorCallback(error);}',
  );
});

test('an abort stops the job and rejects without waiting for it', async () => {
  const {abortController, options, result} = startDownload();
  abortController.abort();
  expect(NativeFileSystem.stopDownload).toHaveBeenCalledWith(options.jobId);
  await expect(result).rejects.toThrow('aborted');
});

test('the directory is excluded from iCloud backups', async () => {
  await fileSystem.createDirectory();
  expect(NativeFileSystem.mkdir).toHaveBeenCalledWith('/documents/downloads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('listFiles returns names', async () => {
  NativeFileSystem.readDir.mockResolvedValue([
    {name: 'a.mp3', path: FILE_PATH},
  ]);
  expect(await fileSystem.listFiles()).toEqual(['a.mp3']);
});

test.each([
  [true, `file://${FILE_PATH}`],
  [false, null],
])('when the file exists is %s, its URI is %s', async (isPresent, expected) => {
  NativeFileSystem.exists.mockResolvedValue(isPresent);
  expect(await fileSystem.getUri('a.mp3')).toBe(expected);
});

test.each([
  [true, [[FILE_PATH]]],
  [false, []],
])(
  'when the file exists is %s, unlink is called with %j',
  async (isPresent, expected) => {
    NativeFileSystem.exists.mockResolvedValue(isPresent);
    await fileSystem.removeFile('a.mp3');
    expect(NativeFileSystem.unlink.mock.calls).toEqual(expected);
  },
);

test('the size comes from stat', async () => {
  NativeFileSystem.stat.mockResolvedValue({size: 1000});
  expect(await fileSystem.getByteCount('a.mp3')).toBe(1000);
});

test('the hash is computed natively', async () => {
  await fileSystem.computeSha256('a.mp3');
  expect(NativeFileSystem.hash).toHaveBeenCalledWith(FILE_PATH, 'sha256');
});

test('moveFile stays inside the directory', async () => {
  await fileSystem.moveFile('a.part', 'a.mp3');
  expect(NativeFileSystem.moveFile).toHaveBeenCalledWith(
    '/documents/downloads/a.part',
    FILE_PATH,
    {},
  );
});

test('free space is that of the internal storage', async () => {
  NativeFileSystem.getFSInfo.mockResolvedValue({freeSpace: 5, freeSpaceEx: 9});
  expect(await fileSystem.getFreeBytes()).toBe(5);
});
