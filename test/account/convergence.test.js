import {randomUUID} from 'node:crypto';

import fc from 'fast-check';

import {RECORD_TYPES} from '../../data/records/recordTypes';
import {createRecordsController} from '../../data/records/recordsController';
import {createStorage} from '../../data/storage/storage';
import {createAppStore} from '../../data/store/store';
import {exchangeRecords} from '../../data/sync/exchangeRecords';
import createFakeKeyValueStorage from '../fakes/keyValueStorage';
import {SIGN_IN_CODE, createAccountBackend} from './accountBackend';
import {
  EMAIL,
  HOUR_MS,
  MINUTE_MS,
  createCompletion,
  createFollow,
  createProgressEntry,
} from './devices';

const DEVICE_COUNT = 3;
const NETWORK_ERROR = new Error('Network request failed');

const clockErrors = fc.constantFrom(
  ...[0, -MINUTE_MS, 4 * MINUTE_MS, 6 * MINUTE_MS, -48 * HOUR_MS, 48 * HOUR_MS],
);
const faults = fc.constantFrom(
  ...['none', 'dropRequest', 'dropResponse', 'repeatLater', 'editInFlight'],
);
const steps = fc.record({
  action: fc.constantFrom(
    ...['complete', 'undo', 'listen', 'follow', 'setClock', 'restart'],
    ...['sync', 'sync', 'sync', 'repeatRequests'],
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  value: fc.nat(99),
  clockErrorMs: clockErrors,
  faults: fc.array(faults, {maxLength: 4}),
  // Zero gives ties between devices.
  elapsedMs: fc.constantFrom(0, 0, 1000, 10 * MINUTE_MS),
});

/** A device's real records and sync code, on a faulty network and clock. */
async function createDevice(backend, initialClockErrorMs) {
  const session = backend.handlers['POST /auth/verify']({
    body: {email: EMAIL, code: SIGN_IN_CODE},
  });
  const headers = {authorization: `Bearer ${session.token}`};
  const storage = createStorage(createFakeKeyValueStorage());
  const device = {clockErrorMs: initialClockErrorMs, repeatedRequests: []};
  const clock = {now: () => Date.now() + device.clockErrorMs};

  device.restart = async () => {
    const services = {clock, createUuid: randomUUID};
    const store = createAppStore();
    device.records = createRecordsController({store, services, storage});
    await device.records.switchToAccount(session.user_key);
  };
  device.getRecords = (type) => device.records.getRecordSet().getRecords(type);

  device.sync = async (remainingFaults = []) => {
    const createMethod = (method) => async (path, options) => {
      const request = {headers, body: options.body, ...options.params};
      const sendRequest = () => backend.handlers[`${method} ${path}`](request);
      const fault = remainingFaults.shift();
      if (fault === 'dropRequest') {
        throw NETWORK_ERROR;
      }
      const response = sendRequest();
      if (fault === 'dropResponse') {
        throw NETWORK_ERROR;
      } else if (fault === 'repeatLater') {
        device.repeatedRequests.push(sendRequest);
      } else if (fault === 'editInFlight') {
        device.records.save('progressEntries', createProgressEntry(100));
      }
      return response;
    };
    await exchangeRecords({
      api: {GET: createMethod('GET'), PUT: createMethod('PUT')},
      records: device.records,
      clock,
      invalidRecords: new WeakSet(),
    }).catch((error) => expect(error).toBe(NETWORK_ERROR));
  };

  await device.restart();
  return device;
}

function createActions(activeCompletionIds) {
  return {
    complete(device) {
      const completion = createCompletion();
      activeCompletionIds.add(completion.id);
      device.records.save('completions', completion);
    },
    undo(device, {value}) {
      const completions = Array.from(device.getRecords('completions').values());
      const completion = completions[value % completions.length];
      if (completion) {
        activeCompletionIds.delete(completion.id);
        device.records.save('completions', {...completion, completed: false});
      }
    },
    listen: (device, {value}) =>
      device.records.save('progressEntries', createProgressEntry(value)),
    follow: (device, {value}) =>
      device.records.save('follows', createFollow({active: value % 2 === 0})),
    setClock: (device, {clockErrorMs}) => Object.assign(device, {clockErrorMs}),
    restart: (device) => device.restart(),
    sync: (device, step) => device.sync([...step.faults]),
    repeatRequests: (device) =>
      device.repeatedRequests.splice(0).forEach((sendRequest) => sendRequest()),
  };
}

async function checkScenario(initialClockErrors, scenario) {
  jest.useFakeTimers({now: new Date('2027-01-10T06:00:00Z')});
  const backend = createAccountBackend({pageSize: 2});
  const activeCompletionIds = new Set();
  const actions = createActions(activeCompletionIds);
  const devices = [];
  for (const clockErrorMs of initialClockErrors) {
    devices.push(await createDevice(backend, clockErrorMs));
  }

  for (const step of scenario) {
    jest.advanceTimersByTime(step.elapsedMs);
    await actions[step.action](devices[step.deviceIndex], step);
    await devices[step.deviceIndex].records.flush();
  }
  for (const device of [...devices, ...devices]) {
    jest.advanceTimersByTime(1000);
    await device.sync();
  }

  for (const device of devices) {
    expect(device.records.getRecordSet().getUnsentCount()).toBe(0);
    for (const [type, {apiName}] of Object.entries(RECORD_TYPES)) {
      const serverRecords = backend.getRecords(EMAIL, apiName);
      expect(device.getRecords(type)).toEqual(
        new Map(serverRecords.map((record) => [record.id, record])),
      );
    }
    for (const id of activeCompletionIds) {
      expect(device.getRecords('completions').get(id).completed).toBe(true);
    }
  }
}

test('three devices converge, and only an undo removes a completion', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(clockErrors, {minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT}),
      fc.array(steps, {maxLength: 60, size: 'max'}),
      checkScenario,
    ),
    {numRuns: 300},
  );
});
