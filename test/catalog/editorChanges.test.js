import {screen} from '@testing-library/react-native';

import {selectUnit} from '../../data/catalog/selectors';
import {selectDownloadedUnitKeys} from '../../data/downloads/selectors';
import {downloadLesson, setNetwork} from '../downloads/downloadsSupport';
import {
  LESSON,
  UNIT_KEY,
  getPlayback,
  publishLessons,
} from '../playback/playbackSupport';
import {renderLesson} from '../playback/viewSupport';
import {createLesson} from '../support/catalogFixture';
import {
  createTestCore,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';
import {pressButton, renderApp, runAndFlush} from '../support/renderApp';
import {getTodayKeys} from '../tracks/trackTestHelpers';

const CHAVRUTA_LESSON = createLesson(UNIT_KEY, 'chavruta');

let core;
let fixture;
beforeEach(async () => {
  core = await createTestCore();
  fixture = core.services.server.catalog;
});

async function refreshCatalog() {
  const isRefreshed = await core.catalog.refresh();
  await flushAsyncWork();
  return isRefreshed;
}

function deleteBavli() {
  fixture.books = fixture.books.filter(({key}) => key !== 'bavli');
  fixture.schedules = fixture.schedules.filter(
    ({book_key}) => book_key !== 'bavli',
  );
  delete fixture.branchesByBookKey.bavli;
}

/** Deletes the last `leafCount` leaves of the Bavli, and its last tractate if that is all of them. */
function deleteLastLeaves(leafCount) {
  const branches = fixture.branchesByBookKey.bavli;
  const niddah = branches.at(-1);
  niddah.leaves.splice(-leafCount);
  [branches[0], niddah].forEach((branch) => (branch.leaf_count -= leafCount));
  if (niddah.leaf_count === 0) {
    branches.pop();
  }
  fixture.incrementVersion('bavli', 'units_version');
}

describe('a deleted book', () => {
  beforeEach(async () => {
    core.tracks.followSchedule('daf_yomi');
    core.bookmarks.add(LESSON, 30);
    await flushAsyncWork();
    deleteBavli();
  });

  test('does not make the refresh fail', async () => {
    expect(await refreshCatalog()).toBe(true);
  });

  test('leaves Today', async () => {
    await refreshCatalog();

    await renderApp(core);

    expect(screen.getByText('בחרו מסלול לימוד')).toBeOnTheScreen();
  });

  test('is named as removed in Bookmarks', async () => {
    await refreshCatalog();

    await renderApp(await restartTestCore(core), 'Bookmarks');

    expect(screen.getByText(/שהוסר/)).toBeOnTheScreen();
  });
});

test.each([
  ['unit', 1, 'bavli/niddah/2'],
  ['tractate', 72, 'bavli/berakhot/2'],
])(
  'a self-paced track whose start %s is deleted starts at the nearest remaining branch',
  async (_, leafCount, expectedKey) => {
    core.tracks.followSelfPaced({
      bookKey: 'bavli',
      startUnitKey: 'bavli/niddah/73',
      unitsPerDay: 1,
    });
    deleteLastLeaves(leafCount);

    await refreshCatalog();

    expect(getTodayKeys(core)).toEqual([expectedKey]);
  },
);

test('a unit of a deleted branch does not resolve to the unit that took its seq', async () => {
  const branches = fixture.branchesByBookKey.bavli;
  const [berakhot] = branches.splice(1, 1);
  branches[0].leaf_count -= berakhot.leaf_count;
  for (const branch of branches.slice(1)) {
    branch.first_seq -= berakhot.leaf_count;
    branch.leaves.forEach((leaf) => (leaf.seq -= berakhot.leaf_count));
  }
  fixture.incrementVersion('bavli', 'units_version');

  await refreshCatalog();

  expect(selectUnit(core.store.getState(), 'bavli/berakhot/2')).toBeNull();
});

test('a link to a unit that the cached catalog lacks opens once the catalog is refreshed', async () => {
  const branches = JSON.parse(JSON.stringify(fixture.branchesByBookKey.bavli));
  deleteLastLeaves(1);
  await refreshCatalog();
  await renderLesson(core, {unitKey: 'bavli/niddah/73'});
  expect(screen.getByTestId('lesson.notFound')).toBeOnTheScreen();

  fixture.branchesByBookKey.bavli = branches;
  fixture.incrementVersion('bavli', 'units_version');
  await runAndFlush(refreshCatalog);

  expect(screen.getByTestId('lesson.title')).toHaveTextContent('נידה ע״ג');
});

test('a chosen edition that is removed gives way to the remaining one', async () => {
  core.tracks.setEdition('bavli', 'chavruta');
  fixture.books = fixture.books.filter(({edition}) => edition !== 'chavruta');

  await refreshCatalog();

  expect(core.tracks.getEdition('bavli')).toBe('standard');
});

test("a bookmark of an unpublished recording does not seek the other edition's", async () => {
  core.bookmarks.add(CHAVRUTA_LESSON, 300);
  await publishLessons(core, [LESSON]);
  await renderApp(core, 'Bookmarks');

  await pressButton('bookmark.play');

  expect(getPlayback(core)).toMatchObject({lesson: LESSON, positionSeconds: 0});
});

test('Today offers the downloaded lesson offline while its replaced file is queued', async () => {
  core.tracks.followSchedule('daf_yomi');
  await flushAsyncWork();
  await setNetwork(core, {isCellular: true});
  await publishLessons(core, [
    {...LESSON, audio_path: `${'a'.repeat(64)}.mp3`},
  ]);
  await setNetwork(core, {isOnline: false});
  await renderApp(core);

  await pressButton('today.card.play');

  expect(core.services.audioPlayer.isPlaying).toBe(true);
  expect(screen.queryByTestId('lesson')).toBeNull();
});

test.each([
  ['has a recording of its own', [LESSON, CHAVRUTA_LESSON], []],
  ['has no recording', [LESSON], [UNIT_KEY]],
])(
  'the downloaded units of the chavruta edition, when it %s',
  async (_, lessons, expectedKeys) => {
    await publishLessons(core, lessons);
    await core.catalog.getLesson(UNIT_KEY);

    await downloadLesson(core, LESSON);

    expect([
      ...selectDownloadedUnitKeys(core.store.getState(), 'chavruta'),
    ]).toEqual(expectedKeys);
  },
);
