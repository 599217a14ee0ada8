import {createLesson} from '../support/catalogFixture';
import {
  createTestCore,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';
import {
  LESSON_BYTES,
  advanceTime,
  downloadLesson,
  getFileNames,
  getItems,
  getUnitKeys,
  setNetwork,
} from './downloadsSupport';

const getTemurahKeys = (...pages) =>
  pages.map((page) => `bavli/temurah/${page}`);
const getBerakhotKeys = (...pages) =>
  pages.map((page) => `bavli/berakhot/${page}`);
let core;

beforeEach(async () => {
  core = await createTestCore();
});

async function followDafYomi() {
  await core.tracks.followSchedule('daf_yomi');
  await flushAsyncWork();
}

async function limitLessonCount(lessonCount) {
  await core.settings.update({storageLimitBytes: lessonCount * LESSON_BYTES});
  await flushAsyncWork();
}

/** Downloads the pages one second apart. */
async function downloadBerakhot(pages, {isManual = false} = {}) {
  for (const unitKey of getBerakhotKeys(...pages)) {
    await downloadLesson(core, createLesson(unitKey), isManual);
    await advanceTime(1000);
  }
}

describe('prefetch', () => {
  test('following a track downloads today and the next two days', async () => {
    await followDafYomi();
    expect(getUnitKeys(core)).toEqual(getTemurahKeys(21, 22, 23));
    expect(getFileNames(core)).toHaveLength(6);
  });

  test('the chosen edition is downloaded', async () => {
    core.tracks.setEdition('bavli', 'chavruta');
    await followDafYomi();
    expect(new Set(getItems(core).map(({edition}) => edition))).toEqual(
      new Set(['chavruta']),
    );
  });

  test("a background refresh on the next day resolves with that day's window saved", async () => {
    await followDafYomi();
    jest.setSystemTime(new Date('2027-01-11T04:00:00+02:00'));
    await core.backgroundRefresh.run();
    expect(getFileNames(core)).toContain(
      createLesson('bavli/temurah/24').pdf_path,
    );
  });

  test('nothing is prefetched while auto-download is off', async () => {
    await core.settings.update({autoDownload: false});
    await followDafYomi();
    expect(getItems(core)).toEqual([]);
  });

  test('turning auto-download off cancels the automatic items that are waiting', async () => {
    await setNetwork(core, {isCellular: true});
    await downloadBerakhot([2], {isManual: true});
    await followDafYomi();
    await core.settings.update({autoDownload: false});
    expect(getUnitKeys(core)).toEqual(getBerakhotKeys(2));
  });

  test('a deleted lesson is not prefetched again, even after a restart', async () => {
    await followDafYomi();
    core.downloads.remove(createLesson('bavli/temurah/22').id);
    core = await restartTestCore(core);
    await core.downloads.prefetch();
    expect(getUnitKeys(core)).toEqual(getTemurahKeys(21, 23));
  });

  test('an unlisted unit is not prefetched', async () => {
    const {catalog} = core.services.server;
    catalog.branchesByBookKey.bavli.find(
      ({key}) => key === 'bavli/temurah',
    ).is_listed = false;
    catalog.incrementVersion('bavli', 'units_version');
    await core.catalog.refresh();
    await followDafYomi();
    expect(getItems(core)).toEqual([]);
  });
});

describe('eviction', () => {
  test('completed lessons go first, then the oldest', async () => {
    await downloadBerakhot([2, 3, 4, 5]);
    core.completions.mark('bavli/berakhot/4');
    await limitLessonCount(2);
    expect(getUnitKeys(core)).toEqual(getBerakhotKeys(3, 5));
    expect(getFileNames(core)).toHaveLength(4);
  });

  test('manual downloads, the playing lesson and the prefetch window stay', async () => {
    await followDafYomi();
    await downloadBerakhot([2], {isManual: true});
    await downloadBerakhot([3, 4]);
    await core.playback.playUnit('bavli/berakhot/3');
    await limitLessonCount(1);
    expect(getUnitKeys(core)).toEqual([
      ...getBerakhotKeys(2, 3),
      ...getTemurahKeys(21, 22, 23),
    ]);
  });

  test('a shared file counts until its last lesson is evicted', async () => {
    const {audio_path} = createLesson('bavli/berakhot/2');
    await downloadBerakhot([2]);
    await downloadLesson(
      core,
      {...createLesson('bavli/berakhot/3'), audio_path},
      false,
    );
    await advanceTime(1000);
    await downloadBerakhot([4]);
    await limitLessonCount(1.5);
    expect(getUnitKeys(core)).toEqual(getBerakhotKeys(4));
  });

  test('prefetch evicts older lessons to make room', async () => {
    await downloadBerakhot([2, 3]);
    await limitLessonCount(4);
    await followDafYomi();
    expect(getUnitKeys(core)).toEqual([
      ...getBerakhotKeys(3),
      ...getTemurahKeys(21, 22, 23),
    ]);
  });

  test('prefetch stops when nothing is left to evict', async () => {
    await downloadBerakhot([2], {isManual: true});
    await limitLessonCount(2);
    await followDafYomi();
    expect(getUnitKeys(core)).toEqual([
      ...getBerakhotKeys(2),
      ...getTemurahKeys(21),
    ]);
  });
});
