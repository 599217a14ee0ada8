import {selectLesson} from '../../data/catalog/selectors';
import {selectTodayTrackDays} from '../../data/tracks/selectors';
import {createLesson} from '../support/catalogFixture';
import {
  createTestCore,
  createTestServices,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';

const UNIT_KEY = 'bavli/temurah/21';
const BRANCH_KEY = 'bavli/temurah';

function getCatalogState(core) {
  return core.store.getState().catalog;
}

function getRequestedRoutes(server) {
  return server.requests.map((request) => request.route);
}

function replaceAudio(server) {
  const lesson = {
    ...createLesson(UNIT_KEY),
    audio_path: `${'a'.repeat(64)}.mp3`,
  };
  server.catalog.setLessons(BRANCH_KEY, [lesson]);
  return lesson;
}

async function createCoreWithDafYomi() {
  const core = await createTestCore();
  core.tracks.followSchedule('daf_yomi');
  await core.catalog.getLesson(UNIT_KEY);
  await flushAsyncWork();
  return core;
}

describe('index', () => {
  test('merges the editions of a work into one book', async () => {
    const {books} = getCatalogState(await createTestCore());

    expect(books).toHaveLength(9);
    expect(books[0]).toMatchObject({
      key: 'bavli',
      editions: ['standard', 'chavruta'],
      collection_kind: 'bavli',
    });
  });

  test('reports an error on a first launch offline, and loads on reconnection', async () => {
    const services = createTestServices();
    services.network.setState({isOnline: false});
    const core = await createTestCore({services});
    expect(getCatalogState(core)).toMatchObject({
      status: 'error',
      errorCode: 'network_error',
    });
    await expect(core.catalog.getUnit(UNIT_KEY)).rejects.toMatchObject({
      code: 'network_error',
    });

    services.network.setState({isOnline: true});
    await flushAsyncWork();

    expect(getCatalogState(core).status).toBe('ready');
  });

  test('a refresh without changes requests no tree or lesson, and keeps the state references', async () => {
    const core = await createCoreWithDafYomi();
    const {books} = getCatalogState(core);
    core.services.server.requests.length = 0;

    expect(await core.catalog.refresh()).toBe(true);
    await flushAsyncWork();

    expect(getRequestedRoutes(core.services.server)).toEqual([
      'GET /catalog',
      'GET /schedules',
    ]);
    expect(getCatalogState(core).books).toBe(books);
  });

  test('a hanging refresh does not delay the next one', async () => {
    const core = await createTestCore();
    core.services.server.isHanging = true;
    core.catalog.refresh();
    await flushAsyncWork();
    core.services.server.isHanging = false;

    expect(await core.catalog.refresh()).toBe(true);
  });
});

describe('units', () => {
  test('getUnit returns the unit with its title', async () => {
    const {catalog} = await createTestCore();

    expect(await catalog.getUnit(UNIT_KEY)).toEqual({
      key: UNIT_KEY,
      bookKey: 'bavli',
      branchKey: BRANCH_KEY,
      seq: 2562,
      label: 'דף כ״א',
      title: 'תמורה כ״א',
      isListed: true,
    });
  });

  test.each([
    'bavli/temurah/999',
    'bavli/unknown/2',
    'unknown/a/2',
    'bavli',
    '',
    'constructor/name',
  ])('getUnit returns null for the key "%s"', async (unitKey) => {
    const {catalog} = await createTestCore();

    expect(await catalog.getUnit(unitKey)).toBeNull();
  });

  test('adjacent units cross branches and skip unlisted ones', async () => {
    const {catalog} = await createTestCore();

    const {previous, next} = await catalog.getAdjacentUnits(
      'yerushalmi/shekalim/1',
    );

    expect([previous.branchKey, next.key]).toEqual([
      'yerushalmi/bikkurim',
      'yerushalmi/shekalim/2',
    ]);
  });

  test('the first unit of a book has no previous unit', async () => {
    const {catalog} = await createTestCore();

    expect(
      (await catalog.getAdjacentUnits('bavli/berakhot/2')).previous,
    ).toBeNull();
  });

  test('a refresh replaces a tree whose version changed', async () => {
    const core = await createTestCore();
    const {catalog: fixture} = core.services.server;
    fixture.branchesByBookKey.bavli.find(
      ({key}) => key === BRANCH_KEY,
    ).is_listed = false;
    fixture.incrementVersion('bavli', 'units_version');

    await core.catalog.refresh();

    expect((await core.catalog.getUnit(UNIT_KEY)).isListed).toBe(false);
  });
});

describe('lessons', () => {
  test('falls back to the other edition, and to null when none is published', async () => {
    const {catalog, services} = await createTestCore();
    services.server.catalog.setLessons(BRANCH_KEY, [createLesson(UNIT_KEY)]);

    expect((await catalog.getLesson(UNIT_KEY, 'chavruta')).edition).toBe(
      'standard',
    );
    expect(await catalog.getLesson('bavli/temurah/22', 'standard')).toBeNull();
  });

  test('a refresh replaces loaded lessons whose version changed', async () => {
    const core = await createCoreWithDafYomi();
    const expectedLesson = replaceAudio(core.services.server);

    await core.catalog.refresh();

    expect(selectLesson(core.store.getState(), UNIT_KEY, 'standard')).toEqual(
      expectedLesson,
    );
  });

  test('serves stale stored lessons at once, then revalidates them', async () => {
    const firstCore = await createTestCore();
    const staleLesson = await firstCore.catalog.getLesson(UNIT_KEY);
    const expectedLesson = replaceAudio(firstCore.services.server);
    const core = await restartTestCore(firstCore);

    expect(await core.catalog.getLesson(UNIT_KEY)).toEqual(staleLesson);
    await flushAsyncWork();
    expect(await core.catalog.getLesson(UNIT_KEY)).toEqual(expectedLesson);
  });
});

describe('cache', () => {
  test('serves the unit and its lesson while every request hangs', async () => {
    const firstCore = await createCoreWithDafYomi();
    firstCore.services.server.isHanging = true;

    const core = await restartTestCore(firstCore);

    expect(
      selectTodayTrackDays(core.store.getState())[0].day.items[0].unit.key,
    ).toBe(UNIT_KEY);
    expect(await core.catalog.getLesson(UNIT_KEY)).toEqual(
      createLesson(UNIT_KEY),
    );
  });

  test('a launch reads the leaves of only the branch that Today shows', async () => {
    const firstCore = await createCoreWithDafYomi();
    firstCore.services.network.setState({isOnline: false});

    const core = await restartTestCore(firstCore);

    expect(Object.keys(getCatalogState(core).leavesByBranchKey)).toEqual([
      BRANCH_KEY,
    ]);
  });

  test('every book is available offline after one launch', async () => {
    const firstCore = await createTestCore();
    firstCore.services.network.setState({isOnline: false});
    const core = await restartTestCore(firstCore);

    await core.search.prepare();

    const {books, leavesByBranchKey} = getCatalogState(core);
    expect(Object.values(leavesByBranchKey).flat()).toHaveLength(
      books.reduce((sum, book) => sum + book.unit_count, 0),
    );
  });

  test.each([
    'index',
    'outline/bavli',
    `leaves/${BRANCH_KEY}`,
    `lessons/${BRANCH_KEY}`,
  ])('fetches a corrupt %s again', async (key) => {
    const firstCore = await createCoreWithDafYomi();
    const {values} = firstCore.services.keyValueStorage;
    expect(values.has(`cache/catalog/${key}`)).toBe(true);
    values.set(`cache/catalog/${key}`, '{"truncated');

    const {catalog} = await restartTestCore(firstCore);

    expect((await catalog.getUnit(UNIT_KEY)).title).toBe('תמורה כ״א');
    expect(await catalog.getLesson(UNIT_KEY)).toEqual(createLesson(UNIT_KEY));
  });

  test('serves fetched data when storage is full', async () => {
    const firstCore = await createTestCore();
    const {keyValueStorage} = firstCore.services;
    await firstCore.storage.remove(await firstCore.storage.listKeys('cache/'));
    keyValueStorage.isFull = true;

    const {catalog} = await restartTestCore(firstCore);

    expect((await catalog.getUnit(UNIT_KEY)).title).toBe('תמורה כ״א');
  });
});
