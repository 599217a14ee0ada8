// The fixture is the storage that `runSession` left in format 1. Never edit it:
// a later format must migrate it, and gets a fixture of its own.
import {selectUnit} from '../../data/catalog/selectors';
import {selectItems} from '../../data/downloads/selectors';
import {createTestCore} from '../support/createTestCore';
import {frozenDevice, launchFrozenDevice} from './frozenDevice';
import {listRecords} from './storedRecords';
import {PLAYED_LESSON, createSessionServices, runSession} from './studySession';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;
const SAVED_AT = '2027-01-10T06:00:00.000Z';

let core;

const getState = () => core.store.getState();
const getRecords = (type) => [...getState().records[type].values()];
const listKeyPatterns = (keys) =>
  new Set(keys.map((key) => key.replace(UUID_PATTERN, '<uuid>')));

beforeEach(async () => {
  core = await launchFrozenDevice();
});

test('the fixture has every kind of key that the session writes today', async () => {
  const sessionCore = await createTestCore({services: createSessionServices()});
  await runSession(sessionCore);

  expect(listKeyPatterns(await sessionCore.storage.listKeys(''))).toEqual(
    listKeyPatterns(Object.keys(frozenDevice.values)),
  );
});

test('opens the completions', () => {
  expect(getRecords('completions')).toMatchObject([
    {
      unit_key: 'bavli/berakhot/2',
      study_date: '2027-01-10',
      completed: true,
      completed_at: SAVED_AT,
      updated_at: SAVED_AT,
    },
    {unit_key: 'bavli/berakhot/20', study_date: null, completed: true},
    {unit_key: 'bavli/berakhot/21', study_date: null, completed: false},
    {unit_key: 'bavli/berakhot/3', study_date: '2027-01-09', completed: true},
  ]);
});

test('opens the follows', () => {
  const common = {
    book_key: 'bavli',
    started_at: '2027-01-10',
    active: true,
    edition: 'chavruta',
    backlog_dismissed_through: null,
  };

  expect(getRecords('follows')).toMatchObject([
    {...common, id: 'schedule:daf_yomi', schedule_key: 'daf_yomi'},
    {
      ...common,
      id: 'book:bavli',
      start_unit_key: 'bavli/berakhot/2',
      units_per_day: 1,
    },
  ]);
});

test('opens the progress entry and the bookmark', () => {
  const {id, unit_key} = PLAYED_LESSON;

  expect(getRecords('progressEntries')).toMatchObject([
    {
      id,
      unit_key,
      listened_seconds: 30,
      position_seconds: 30,
      count_started_at: SAVED_AT,
    },
  ]);
  expect(getRecords('bookmarks')).toMatchObject([
    {
      lesson_id: id,
      unit_key,
      position_seconds: 25,
      note: 'לחזור על הסוגיה',
      deleted: false,
    },
  ]);
});

test('opens an anonymous learner’s records', async () => {
  core = await launchFrozenDevice({values: frozenDevice.valuesBeforeSignIn});

  expect(listRecords(core)).toHaveLength(7);
  expect(getState().records).toMatchObject({isAnonymous: true, unsentCount: 7});
});

test('opens the account and its sync state', () => {
  expect(getState().account).toEqual({
    status: 'signedIn',
    email: 'learner@example.org',
  });
  expect(getState().records).toMatchObject({
    unsentCount: 2,
    lastSyncedAt: '2027-01-10T06:00:01.000Z',
  });
  expect(core.records.getRecordSet().getCheckpoint().cursor).toBe(7);
});

test('opens the clock offset', () => {
  const id = core.bookmarks.add(PLAYED_LESSON, 0);

  expect(getState().records.bookmarks.get(id).updated_at).toBe(
    '2027-01-10T06:01:00.000Z',
  );
});

test('opens the settings and preferences', () => {
  expect(getState()).toMatchObject({
    settings: {
      theme: 'dark',
      reminderTime: '07:30',
      showDedications: true,
      playbackRate: 1.25,
    },
    tracks: {editionByBookKey: {bavli: 'chavruta'}},
    community: {
      area: {kind: 'city', city: 'חיפה'},
      requestedMembershipIds: ['membership'],
    },
  });
});

test('opens the lesson in the player and its page', async () => {
  await core.playback.documentViews.load();

  expect(getState().playback).toMatchObject({
    lesson: PLAYED_LESSON,
    status: 'paused',
    positionSeconds: 30,
  });
  expect(core.playback.documentViews.getView(PLAYED_LESSON.id)).toEqual({
    page: 2,
    scale: 2.5,
  });
});

test('opens the downloads and keeps their files', () => {
  expect(
    selectItems(getState()).filter(({state}) => state === 'done'),
  ).toHaveLength(7);
  expect(getState().downloads.items['standard:bavli/berakhot/30'].state).toBe(
    'queued',
  );
  expect(core.services.fileSystem.files.size).toBe(14);
});

test('opens the unconfirmed donation', () => {
  expect(getState().donations.donation).toMatchObject({
    status: 'pending',
    name_text: 'שרה בת אברהם',
    amount_ils: 36,
  });
});

test('opens the cached catalog', async () => {
  expect(selectUnit(getState(), 'bavli/berakhot/44').title).toBe('ברכות מ״ד');
  expect(await core.catalog.getBranchLessons('bavli/berakhot')).toHaveLength(
    126,
  );
});

test('opens the cached lists', async () => {
  await core.community.openLists();

  expect(getState()).toMatchObject({
    community: {
      classes: {items: [{id: 'class'}]},
      memberships: {items: [{id: 'membership'}]},
      groupLinks: {items: [{id: 'link'}]},
    },
    dedications: {dedications: {items: [{type: 'soul'}]}},
  });
});
