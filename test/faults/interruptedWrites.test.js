import {WRITE_RETRY_DELAY_MS} from '../../data/records/writeQueue';
import {createTestCore, restartTestCore} from '../support/createTestCore';
import {listRecords} from './storedRecords';
import {createSessionServices, runSession} from './studySession';

/**
 * Runs the session, and returns the storage as a kill would leave it at each
 * write, with the records of the steps that had ended by then. A batch is a
 * transaction, so a kill leaves all of it or none.
 */
async function recordKillPoints() {
  const services = createSessionServices();
  const {keyValueStorage} = services;
  const killPoints = [];
  let storedRecords = [];
  for (const methodName of ['setMany', 'removeMany']) {
    const write = keyValueStorage[methodName];
    keyValueStorage[methodName] = (argument) => {
      killPoints.push({values: new Map(keyValueStorage.values), storedRecords});
      return write(argument);
    };
  }
  const core = await createTestCore({services});
  await runSession(core, () => {
    storedRecords = listRecords(core);
  });
  core.stop();
  return killPoints;
}

async function launchOffline(values, {isFull}) {
  const services = createSessionServices();
  values.forEach((text, key) => services.keyValueStorage.values.set(key, text));
  services.keyValueStorage.isFull = isFull;
  services.network.setState({isOnline: false});
  const core = await createTestCore({services});
  core.stop();
  return core;
}

function listLostRecords(expectedRecords, core) {
  const records = listRecords(core);
  return expectedRecords.filter(
    (expected) =>
      !records.some(
        ({id, updated_at}) =>
          id === expected.id && updated_at >= expected.updated_at,
      ),
  );
}

beforeEach(() => {
  // A full disk is logged.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test.each([
  ['with free space', false],
  ['on a full disk', true],
])(
  'after a kill during any write, a launch %s has every stored record',
  async (_, isFull) => {
    const killPoints = await recordKillPoints();
    expect(killPoints.length).toBeGreaterThan(40);

    for (const {values, storedRecords} of killPoints) {
      const core = await launchOffline(values, {isFull});

      expect(listLostRecords(storedRecords, core)).toEqual([]);
    }
  },
);

test('a whole session on a full disk is stored once there is space', async () => {
  const services = createSessionServices();
  services.keyValueStorage.isFull = true;
  const core = await createTestCore({services});
  await runSession(core);
  const expectedRecords = listRecords(core);

  services.keyValueStorage.isFull = false;
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

  expect(expectedRecords).toHaveLength(8);
  expect(listRecords(await restartTestCore(core))).toEqual(expectedRecords);
});
