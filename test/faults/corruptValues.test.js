import {screen} from '@testing-library/react-native';
import fc from 'fast-check';

import {selectTodayTrackDays} from '../../data/tracks/selectors';
import {createTestCore, flushAsyncWork} from '../support/createTestCore';
import {renderApp, runAndFlush} from '../support/renderApp';
import {frozenDevice, launchFrozenDevice} from './frozenDevice';
import {listRecords} from './storedRecords';
import {PLAYED_LESSON} from './studySession';

const STORED_KEYS = Object.keys(frozenDevice.values);
const CACHE_KEYS = STORED_KEYS.filter((key) => key.startsWith('cache/'));
const PAGES = [
  ['Library'],
  ['Book', {bookKey: 'bavli'}],
  ['Progress'],
  ['Community'],
  ['Downloads'],
  ['Bookmarks'],
  ['DonationResult'],
  ['Settings'],
  ['Lesson', {unitKey: PLAYED_LESSON.unit_key}],
];
const SAMPLE_VALUES = [
  undefined,
  null,
  true,
  -1,
  7,
  '',
  'text',
  [],
  [null],
  [[]],
  {},
  {length: 1},
];

const isContainer = (value) => typeof value === 'object' && value !== null;
const getTypeName = (value) => Object.prototype.toString.call(value);

/** Generates `value` with one node, at any depth, removed or replaced by another type. */
function createMutationArbitrary(value) {
  const replacement = fc.constantFrom(
    ...SAMPLE_VALUES.filter(
      (sample) => getTypeName(sample) !== getTypeName(value),
    ),
  );
  if (!isContainer(value) || Object.keys(value).length === 0) {
    return replacement;
  }
  const nestedMutation = fc.constantFrom(...Object.keys(value)).chain((key) =>
    createMutationArbitrary(value[key]).map((child) =>
      Object.assign(Array.isArray(value) ? [...value] : {...value}, {
        [key]: child,
      }),
    ),
  );
  return fc.oneof(replacement, {arbitrary: nestedMutation, weight: 6});
}

/** Generates truncated JSON, unrelated JSON, or a mutation of the key's value. */
function createCorruptTextArbitrary(key) {
  const value = frozenDevice.values[key];
  const text = JSON.stringify(value);
  return fc.oneof(
    fc.nat(text.length - 1).map((length) => text.slice(0, length)),
    fc.json({maxDepth: 2}),
    {
      arbitrary: createMutationArbitrary(value).map(
        (mutation) => JSON.stringify(mutation) ?? '',
      ),
      weight: 4,
    },
  );
}

function createCorruptTextsArbitrary(keys, options) {
  return fc
    .subarray(keys, options)
    .chain((corruptKeys) =>
      fc.record(
        Object.fromEntries(
          corruptKeys.map((key) => [key, createCorruptTextArbitrary(key)]),
        ),
      ),
    );
}

/** Returns the ids of the records that `key` itself stores. */
function listStoredIds(key) {
  const value = frozenDevice.values[key];
  return key.startsWith('records/') && Array.isArray(value)
    ? value.map(([id]) => id)
    : [];
}

let intactRecords;

beforeEach(async () => {
  const core = await launchFrozenDevice();
  intactRecords = listRecords(core);
  core.stop();
});

test.each(STORED_KEYS)(
  'a corrupt %s leaves the records of every other key',
  (key) =>
    fc.assert(
      fc.asyncProperty(createCorruptTextArbitrary(key), async (text) => {
        const expectedRecords = intactRecords.filter(
          ({id}) => !listStoredIds(key).includes(id),
        );
        const core = await launchFrozenDevice({textsByKey: {[key]: text}});
        core.stop();

        expect(listRecords(core)).toEqual(
          expect.arrayContaining(expectedRecords),
        );
      }),
      {numRuns: 6},
    ),
);

test('every page renders, whichever values are corrupt', () =>
  fc.assert(
    fc.asyncProperty(
      createCorruptTextsArbitrary(STORED_KEYS, {minLength: 1, maxLength: 6}),
      fc.boolean(),
      async (textsByKey, isOnline) => {
        const core = await launchFrozenDevice({textsByKey, isOnline});
        await renderApp(core);
        for (const page of PAGES) {
          await runAndFlush(() => core.pageRequests.open(...page));
        }
        const recoveryView = screen.queryByTestId('recovery');
        screen.unmount();
        core.stop();

        expect(recoveryView).toBeNull();
      },
    ),
    {numRuns: 8, endOnFailure: true},
  ));

test('corrupt cache values are fetched again', () =>
  fc.assert(
    fc.asyncProperty(
      createCorruptTextsArbitrary(CACHE_KEYS, {minLength: 1}),
      async (textsByKey) => {
        const core = await launchFrozenDevice({textsByKey, isOnline: true});
        core.stop();

        const unitKeys = selectTodayTrackDays(core.store.getState()).map(
          ({day}) => day.items[0].unit.key,
        );
        expect(unitKeys).toEqual(['bavli/berakhot/44', 'bavli/berakhot/2']);
      },
    ),
    {numRuns: 20},
  ));

test('a downloaded lesson plays offline, whichever cache values are corrupt', () =>
  fc.assert(
    fc.asyncProperty(
      createCorruptTextsArbitrary(CACHE_KEYS, {minLength: 1}),
      async (textsByKey) => {
        const core = await launchFrozenDevice({textsByKey});
        await core.playback.close();
        await core.playback.playUnit(PLAYED_LESSON.unit_key);
        await flushAsyncWork();
        core.stop();

        expect(core.services.audioPlayer).toMatchObject({
          isPlaying: true,
          track: {
            url: `file:///documents/downloads/${PLAYED_LESSON.audio_path}`,
            title: 'ברכות י״ב',
          },
        });
      },
    ),
    {numRuns: 20},
  ));

test('a corrupt row leaves the other rows of its partition', async () => {
  const key = STORED_KEYS.find((storedKey) =>
    /account\/.+\/completions\//.test(storedKey),
  );
  const [[corruptId], ...otherRows] = frozenDevice.values[key];
  const text = JSON.stringify([[corruptId, 7], ...otherRows]);

  const core = await launchFrozenDevice({textsByKey: {[key]: text}});

  expect(listRecords(core)).toEqual(
    intactRecords.filter(({id}) => id !== corruptId),
  );
});

test('a corrupt setting leaves the other settings', async () => {
  const settings = JSON.stringify({
    ...frozenDevice.values.settings,
    playbackRate: 'fast',
  });

  const core = await launchFrozenDevice({textsByKey: {settings}});

  expect(core.store.getState().settings).toMatchObject({
    playbackRate: 1,
    theme: 'dark',
  });
});

test('a launch that cannot read the owner fails without replacing it, and the next one succeeds', async () => {
  const {services} = await launchFrozenDevice();
  const {getMany} = services.keyValueStorage;
  services.keyValueStorage.getMany = (keys) =>
    keys.includes('records/owner')
      ? Promise.reject(new Error('disk I/O error'))
      : getMany(keys);
  await expect(createTestCore({services})).rejects.toThrow('disk I/O error');
  services.keyValueStorage.getMany = getMany;

  expect(listRecords(await createTestCore({services}))).toEqual(intactRecords);
});
