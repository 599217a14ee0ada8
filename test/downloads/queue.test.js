import {createLesson} from '../support/catalogFixture';
import {
  createTestCore,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';
import {
  LESSON,
  advanceTime,
  downloadLesson,
  getFileNames,
  getItem,
  getItems,
  publishLesson,
  setNetwork,
} from './downloadsSupport';

const {audio_path: AUDIO_PATH, pdf_path: PDF_PATH} = LESSON;
let core;
let fileSystem;

beforeEach(async () => {
  core = await createTestCore();
  fileSystem = core.services.fileSystem;
});

async function retryLesson() {
  await core.downloads.retryMany([LESSON.id]);
  await flushAsyncWork();
}

describe('verification', () => {
  test('D1: a truncated transfer that reports success fails and leaves no file; a retry succeeds', async () => {
    fileSystem.responses.set(AUDIO_PATH, {byteCount: 400});
    await downloadLesson(core);
    expect(getItem(core)).toMatchObject({
      state: 'failed',
      errorCode: 'verification_failed',
    });
    expect(getFileNames(core)).toEqual([]);

    fileSystem.responses.clear();
    await retryLesson();
    expect(getItem(core).state).toBe('done');
    expect(getFileNames(core)).toEqual([AUDIO_PATH, PDF_PATH]);
  });

  test('a file of the right size with the wrong hash fails', async () => {
    fileSystem.responses.set(AUDIO_PATH, {sha256: 'f'.repeat(64)});
    await downloadLesson(core);
    expect(getItem(core).errorCode).toBe('verification_failed');
  });

  test('D2: after a 404 and a captive portal for the PDF, the audio plays and only the PDF is retried', async () => {
    fileSystem.responses.set(PDF_PATH, {statusCode: 404});
    await downloadLesson(core);
    expect(getItem(core).errorCode).toBe('file_unavailable');

    fileSystem.responses.set(PDF_PATH, {byteCount: 512, sha256: 'html'});
    await retryLesson();
    await core.playback.playUnit(LESSON.unit_key);

    expect(getItem(core).state).toBe('failed');
    expect(core.services.audioPlayer.track.url).toMatch(/^file:/);
    expect(fileSystem.requestedPaths).toEqual([AUDIO_PATH, PDF_PATH, PDF_PATH]);
  });
});

describe('network', () => {
  test('with Wi-Fi only, an item stays queued on cellular data until Wi-Fi returns', async () => {
    await setNetwork(core, {isCellular: true});
    await downloadLesson(core);
    expect(getItem(core).state).toBe('queued');
    expect(fileSystem.requestedPaths).toEqual([]);

    await setNetwork(core, {isCellular: false});
    expect(getItem(core).state).toBe('done');
  });

  test('turning Wi-Fi only off starts the transfer on cellular data', async () => {
    await setNetwork(core, {isCellular: true});
    await downloadLesson(core);
    await core.settings.update({wifiOnly: false});
    await flushAsyncWork();
    expect(getItem(core).state).toBe('done');
  });

  test('losing Wi-Fi stops the transfer and queues it without a failure', async () => {
    fileSystem.isHanging = true;
    await downloadLesson(core);
    await setNetwork(core, {isCellular: true});
    expect(getItem(core)).toMatchObject({state: 'queued', failureCount: 0});
    expect(getFileNames(core)).toEqual([]);
  });

  test('a transfer fails after it stalls for 20 s', async () => {
    fileSystem.isHanging = true;
    await downloadLesson(core);
    await advanceTime(19_999);
    expect(getItem(core).state).toBe('downloading');
    await advanceTime(1);
    expect(getItem(core).errorCode).toBe('network_error');
  });

  test('a connection failure is retried as soon as the network returns', async () => {
    fileSystem.isHanging = true;
    await downloadLesson(core);
    await advanceTime(20_000);
    fileSystem.isHanging = false;
    await setNetwork(core, {isOnline: false});
    await setNetwork(core, {isOnline: true});
    expect(getItem(core).state).toBe('done');
  });

  test('failures are retried after 30 s, 60 s and 120 s', async () => {
    fileSystem.responses.set(AUDIO_PATH, {statusCode: 503});
    await downloadLesson(core);
    const requestCounts = [];
    for (const delayMs of [29_999, 1, 59_999, 1, 119_999, 1]) {
      await advanceTime(delayMs);
      requestCounts.push(fileSystem.requestedPaths.length);
    }
    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });
});

describe('storage', () => {
  test.each([
    [199_999_999, {state: 'failed', errorCode: 'not_enough_storage'}],
    [200_000_000, {state: 'done', errorCode: null}],
  ])('with %d free bytes the item is %o', async (freeBytes, expected) => {
    fileSystem.freeBytes = freeBytes;
    await downloadLesson(core);
    expect(getItem(core)).toMatchObject(expected);
  });

  test('a disk that fills during the transfer is reported as such', async () => {
    fileSystem.isHanging = true;
    await downloadLesson(core);
    fileSystem.freeBytes = 0;
    await advanceTime(20_000);
    expect(getItem(core).errorCode).toBe('not_enough_storage');
  });

  test('a file that two lessons share is transferred once', async () => {
    await downloadLesson(core);
    await downloadLesson(core, {
      ...createLesson(LESSON.unit_key, 'chavruta'),
      pdf_path: PDF_PATH,
    });
    expect(getItems(core).map(({state}) => state)).toEqual(['done', 'done']);
    expect(fileSystem.requestedPaths).toHaveLength(3);
  });
});

describe('requests', () => {
  test('an automatic request is ignored while auto-download is off', async () => {
    await core.settings.update({autoDownload: false});
    await downloadLesson(core, LESSON, false);
    expect(getItems(core)).toEqual([]);
  });

  test('playing a manual download does not make it automatic', async () => {
    await downloadLesson(core);
    await downloadLesson(core, LESSON, false);
    expect(getItem(core).isManual).toBe(true);
  });

  test('an automatic item is transferred before a waiting tractate', async () => {
    await setNetwork(core, {isCellular: true});
    const {entries} = await core.downloads.loadBranchLessons('bavli/horayot');
    await core.downloads.enqueueMany(entries);
    await downloadLesson(core, LESSON, false);
    await setNetwork(core, {isCellular: false});
    expect(fileSystem.requestedPaths.slice(0, 3)).toEqual([
      AUDIO_PATH,
      PDF_PATH,
      entries[0].lesson.audio_path,
    ]);
  });

  test('a unit requested offline is downloaded after a restart and a reconnection', async () => {
    await setNetwork(core, {isOnline: false});
    await core.downloads.enqueueUnit(LESSON.unit_key, 'standard');
    core = await restartTestCore(core);
    await setNetwork(core, {isOnline: true});
    expect(getItems(core)).toMatchObject([
      {id: LESSON.id, title: 'ברכות י״ב', isManual: true, state: 'done'},
    ]);
  });

  test('a requested unit with no recording is downloaded once it is published', async () => {
    core.services.server.catalog.setLessons('bavli/berakhot', []);
    await core.downloads.enqueueUnit(LESSON.unit_key, 'standard');
    await flushAsyncWork();
    expect(getItems(core)).toMatchObject([{errorCode: 'not_published'}]);

    await publishLesson(core, LESSON);
    await advanceTime(30_000);
    expect(getItem(core).state).toBe('done');
  });
});
