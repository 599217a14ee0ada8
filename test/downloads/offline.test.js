import {selectCompletionsByUnitKey} from '../../data/completions/selectors';
import {selectDownloadedUnitKeys} from '../../data/downloads/selectors';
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
  await core.catalog.getLesson(LESSON.unit_key);
});

function getExpectedUris(directoryPath = '/documents/downloads') {
  return {
    audioUri: `file://${directoryPath}/${AUDIO_PATH}`,
    pdfUri: `file://${directoryPath}/${PDF_PATH}`,
  };
}

describe('local files', () => {
  test('acceptance check 5: a lesson played for 15 s on Wi-Fi opens its audio and PDF in airplane mode', async () => {
    await core.playback.playUnit(LESSON.unit_key);
    core.services.audioPlayer.advancePlayback(15);
    await flushAsyncWork();
    await setNetwork(core, {isOnline: false});
    core = await restartTestCore(core);

    expect(await core.playback.loadContent(LESSON.unit_key)).toMatchObject(
      getExpectedUris(),
    );
  });

  test('D3: the files open offline after the documents directory has moved', async () => {
    await downloadLesson(core);
    await setNetwork(core, {isOnline: false});
    fileSystem.directoryPath = '/updated/downloads';
    core = await restartTestCore(core);

    expect(await core.playback.loadContent(LESSON.unit_key)).toMatchObject(
      getExpectedUris('/updated/downloads'),
    );
  });

  test('D4: a saved lesson plays with no delay while every request hangs', async () => {
    await downloadLesson(core);
    core.services.server.isHanging = true;
    core.services.audioPlayer.isNetworkStalled = true;
    core = await restartTestCore(core);
    await core.playback.playUnit(LESSON.unit_key);

    expect(core.services.audioPlayer).toMatchObject({
      isPlaying: true,
      track: {url: getExpectedUris().audioUri},
    });
  });

  test('a file that disappeared is not offered, and is downloaded again', async () => {
    await downloadLesson(core);
    fileSystem.files.delete(AUDIO_PATH);
    expect((await core.downloads.getLocalUris(LESSON)).audioUri).toBeNull();
    await flushAsyncWork();
    expect(await core.downloads.getLocalUris(LESSON)).toMatchObject(
      getExpectedUris(),
    );
  });
});

describe('launch', () => {
  test('D7: a download that the app was killed in is queued again, with no orphan file', async () => {
    fileSystem.isHanging = true;
    await downloadLesson(core);
    const filesAtKill = new Map(fileSystem.files);
    expect(getFileNames(core)).toEqual([expect.stringMatching(/\.part$/)]);
    // Stopping runs the clean-up that a kill skips, so its files are put back.
    core.stop();
    await setNetwork(core, {isOnline: false});
    filesAtKill.forEach((file, name) => fileSystem.files.set(name, file));
    core = await restartTestCore(core);

    expect(getItem(core).state).toBe('queued');
    expect(getFileNames(core)).toEqual([]);
  });

  test('a corrupt item does not affect the others', async () => {
    await downloadLesson(core);
    await core.services.keyValueStorage.setMany({'downloads/items/x': '{"id'});
    core = await restartTestCore(core);
    expect(getItems(core)).toMatchObject([{id: LESSON.id, state: 'done'}]);
  });

  test('no file is removed while the items cannot be read', async () => {
    await downloadLesson(core);
    const createDirectory = jest.spyOn(fileSystem, 'createDirectory');
    createDirectory.mockRejectedValue(new Error('EIO'));
    core = await restartTestCore(core);
    await core.downloads.prefetch();
    expect(core.store.getState().downloads.status).toBe('error');

    createDirectory.mockRestore();
    expect(await core.downloads.getLocalUris(LESSON)).toMatchObject(
      getExpectedUris(),
    );
  });
});

describe('replacement', () => {
  const REPLACED_LESSON = {...LESSON, audio_path: `${'a'.repeat(64)}.mp3`};

  test('D5: audio of equal size is downloaded, the old file is kept until then, and the completion is kept', async () => {
    await downloadLesson(core);
    core.completions.mark(LESSON.unit_key);
    await setNetwork(core, {isCellular: true});
    await publishLesson(core, REPLACED_LESSON);
    expect(await core.downloads.getLocalUris(REPLACED_LESSON)).toMatchObject(
      getExpectedUris(),
    );
    expect(
      selectDownloadedUnitKeys(core.store.getState(), 'standard'),
    ).toContain(LESSON.unit_key);

    await setNetwork(core, {isCellular: false});
    expect(getFileNames(core)).toEqual([PDF_PATH, REPLACED_LESSON.audio_path]);
    expect(
      selectCompletionsByUnitKey(core.store.getState()).has(LESSON.unit_key),
    ).toBe(true);
  });

  test('a replacement made while the app was closed is found on launch', async () => {
    await downloadLesson(core);
    core.services.server.catalog.setLessons('bavli/berakhot', [
      REPLACED_LESSON,
    ]);
    core = await restartTestCore(core);
    expect(getFileNames(core)).toEqual([PDF_PATH, REPLACED_LESSON.audio_path]);
  });

  test('the old file stays for as long as the player has it', async () => {
    await downloadLesson(core);
    await core.playback.playUnit(LESSON.unit_key);
    await publishLesson(core, REPLACED_LESSON);
    expect(getFileNames(core)).toContain(AUDIO_PATH);

    await core.playback.close();
    await flushAsyncWork();
    expect(getFileNames(core)).not.toContain(AUDIO_PATH);
  });
});

describe('removal', () => {
  test('the files are removed when the undo expires', async () => {
    await downloadLesson(core);
    core.downloads.remove(LESSON.id);
    await advanceTime(10_000);
    expect(getFileNames(core)).toEqual([]);
    expect(getItems(await restartTestCore(core))).toEqual([]);
  });

  test('undo restores the lesson without a network', async () => {
    await downloadLesson(core);
    await setNetwork(core, {isOnline: false});
    core.downloads.remove(LESSON.id);
    await advanceTime(7000);
    core.store.getState().snackbar.notice.onAction();
    await advanceTime(10_000);
    expect(await core.downloads.getLocalUris(LESSON)).toMatchObject(
      getExpectedUris(),
    );
  });

  test('removing an item stops its transfer', async () => {
    fileSystem.isHanging = true;
    await downloadLesson(core);
    core.downloads.remove(LESSON.id);
    await flushAsyncWork();
    expect(core.store.getState().downloads).toMatchObject({transfer: null});
    expect(getFileNames(core)).toEqual([]);
  });

  test('removeAll leaves no item and no file, even of the playing lesson', async () => {
    await downloadLesson(core);
    await core.playback.playUnit(LESSON.unit_key);
    await core.downloads.removeAll();
    expect(getFileNames(core)).toEqual([]);
    expect(await core.storage.listKeys('downloads/items/')).toEqual([]);
  });
});
