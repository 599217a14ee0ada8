import {WRITE_RETRY_DELAY_MS} from '../../data/records/writeQueue';
import {createTestCore, restartTestCore} from '../support/createTestCore';
import {
  HOUR_MS,
  createCompletion,
  createFollow,
  createProgressEntry,
  getRecords,
} from './devices';

function createCompletions(count) {
  return Array.from({length: count}, () => createCompletion());
}

function findPartitionKey(core) {
  return Array.from(core.services.keyValueStorage.values.keys()).find((key) =>
    key.includes('/completions/'),
  );
}

test('a save updates the store before the write finishes', async () => {
  const core = await createTestCore();
  const completion = createCompletion();

  core.records.save('completions', completion);

  expect(getRecords(core, 'completions')).toEqual([
    {...completion, updated_at: '2027-01-10T06:00:00.000Z'},
  ]);
});

test('records, their unsent flags and the device key survive a restart', async () => {
  const core = await createTestCore();
  core.records.save('completions', createCompletions(250));
  core.records.save('follows', createFollow());
  core.records.save('progressEntries', createProgressEntry(120));

  const restarted = await restartTestCore(core);

  expect(restarted.store.getState().records).toEqual({
    ...core.store.getState().records,
    unsentCount: 252,
  });
});

test('an edit is later than the record it replaces when the clock goes back', async () => {
  const core = await createTestCore();
  core.records.save('progressEntries', createProgressEntry(10));
  jest.setSystemTime(Date.now() - HOUR_MS);

  core.records.save('progressEntries', createProgressEntry(20));

  expect(getRecords(core, 'progressEntries')[0].updated_at).toBe(
    '2027-01-10T06:00:00.001Z',
  );
});

describe('with 10,000 completions', () => {
  let core;
  beforeEach(async () => {
    core = await createTestCore();
    await core.records.save('completions', createCompletions(10_000));
  });

  test('an edit writes less than 16 KB', async () => {
    const {keyValueStorage} = core.services;
    keyValueStorage.writtenByteCount = 0;

    await core.records.save('completions', {
      ...getRecords(core, 'completions')[5000],
      completed: false,
    });

    expect(keyValueStorage.writtenByteCount).toBeLessThan(16_000);
  });

  test('a launch reads less than 1.5 MB', async () => {
    core.services.keyValueStorage.readByteCount = 0;

    const restarted = await restartTestCore(core);

    expect(getRecords(restarted, 'completions')).toHaveLength(10_000);
    expect(core.services.keyValueStorage.readByteCount).toBeLessThan(1_500_000);
  });
});

test('a write that fails on a full disk is shown and retried', async () => {
  const core = await createTestCore();
  const showSnackbar = jest.spyOn(core.snackbar, 'show');
  core.services.keyValueStorage.isFull = true;

  expect(await core.records.save('completions', createCompletion())).toBe(
    false,
  );
  await core.records.save('follows', createFollow());
  expect(showSnackbar).toHaveBeenCalledTimes(1);
  core.services.keyValueStorage.isFull = false;
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

  const restarted = await restartTestCore(core);
  expect(restarted.store.getState().records.unsentCount).toBe(2);
});

test.each(['[["a","bavli/ber', '{"rows":1}', '[["a"]]', '[null]'])(
  'the corrupt partition %s is kept, and the other records load',
  async (corruptText) => {
    const core = await createTestCore();
    await core.records.save('completions', createCompletions(150));
    const {values} = core.services.keyValueStorage;
    const corruptKey = findPartitionKey(core);
    values.set(corruptKey, corruptText);

    const restarted = await restartTestCore(core);
    await restarted.records.save('completions', createCompletions(200));

    expect(getRecords(restarted, 'completions')).toHaveLength(250);
    expect(values.get(corruptKey)).toBe(corruptText);
  },
);

test('records saved during a read failure merge with the stored ones later', async () => {
  const core = await createTestCore();
  const [edited, untouched] = createCompletions(2);
  await core.records.save('completions', [edited, untouched]);
  const {keyValueStorage} = core.services;
  const partitionKey = findPartitionKey(core);
  const getMany = (keys) =>
    keys.includes(partitionKey)
      ? Promise.reject(new Error('disk I/O error'))
      : keyValueStorage.getMany(keys);
  const failing = await restartTestCore(core, {
    keyValueStorage: {...keyValueStorage, getMany},
  });
  jest.setSystemTime(Date.now() + HOUR_MS);
  await failing.records.save('completions', {...edited, completed: false});

  const recovered = await restartTestCore(failing, {keyValueStorage});

  expect(getRecords(recovered, 'completions')).toMatchObject([
    {id: edited.id, completed: false},
    untouched,
  ]);
});

test('anonymous records survive a corrupt owner value', async () => {
  const core = await createTestCore();
  await core.records.save('completions', createCompletion());
  core.services.keyValueStorage.values.set('records/owner', '{"userK');

  expect(getRecords(await restartTestCore(core), 'completions')).toHaveLength(
    1,
  );
});
