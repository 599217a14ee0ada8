import {TOKEN_RENEWAL_INTERVAL_MS} from '../../data/account/accountController';
import createFakeKeyValueStorage from '../fakes/keyValueStorage';
import {HttpError} from '../fakes/server';
import {flushAsyncWork, restartTestCore} from '../support/createTestCore';
import {createAccountBackend} from './accountBackend';
import {
  EMAIL,
  HOUR_MS,
  createCompletion,
  createFollow,
  getRecords,
  getRequests,
  launchDevice,
  launchSignedInDevice,
  saveRecords,
  setOnline,
  signIn,
} from './devices';

const OTHER_EMAIL = 'other@example.org';

let backend;
beforeEach(() => {
  backend = createAccountBackend();
});

const getStatus = (core) => core.store.getState().account.status;

async function returnToForeground(core) {
  core.services.appState.setForeground(false);
  core.services.appState.setForeground(true);
  await flushAsyncWork();
}

async function expectClearedDevice(core) {
  await flushAsyncWork();
  const storedText = JSON.stringify([...core.services.keyValueStorage.values]);
  expect(getStatus(core)).toBe('anonymous');
  expect(getRecords(core, 'completions')).toEqual([]);
  expect(await core.services.keychain.readSession()).toBeNull();
  expect(storedText).not.toMatch(/records\/account|learner@/);
}

describe('sign-in', () => {
  test('merges anonymous records into the account', async () => {
    const first = await launchSignedInDevice(backend);
    await saveRecords(first, 'completions', createCompletion());
    const second = await launchDevice(backend);
    await saveRecords(second, 'completions', createCompletion());

    await signIn(second);

    expect(getRecords(second, 'completions')).toHaveLength(2);
    expect(backend.getRecords(EMAIL, 'completions')).toHaveLength(2);
  });

  test("keeps the account's follow over a later anonymous one", async () => {
    const first = await launchSignedInDevice(backend);
    await saveRecords(first, 'follows', createFollow({units_per_day: 3}));
    jest.setSystemTime(Date.now() + HOUR_MS);
    const second = await launchDevice(backend);
    await saveRecords(second, 'follows', createFollow({units_per_day: 1}));
    second.services.server.on('GET /progress', () => {
      throw new HttpError(503, 'service_unavailable');
    });

    await signIn(second);
    backend.serve(second.services.server);
    const restarted = await restartTestCore(second);

    const expected = [{units_per_day: 3}];
    expect(getRecords(restarted, 'follows')).toMatchObject(expected);
    expect(backend.getRecords(EMAIL, 'follows')).toMatchObject(expected);
  });

  test('with a wrong code leaves the learner anonymous', async () => {
    const core = await launchDevice(backend);

    await expect(core.account.signIn(EMAIL, '000000')).rejects.toMatchObject({
      code: 'invalid_code',
    });
    expect(getStatus(core)).toBe('anonymous');
  });

  test('that a full disk and a kill interrupt keeps the anonymous records', async () => {
    const core = await launchDevice(backend);
    await saveRecords(core, 'completions', createCompletion());
    core.services.keyValueStorage.isFull = true;
    await signIn(core);

    core.stop();
    core.services.keyValueStorage.isFull = false;
    const restarted = await restartTestCore(core);

    expect(getRecords(restarted, 'completions')).toHaveLength(1);
  });

  test('survives a restart, with the token only in the keychain', async () => {
    const core = await restartTestCore(await launchSignedInDevice(backend));

    expect(core.store.getState().account).toEqual({
      status: 'signedIn',
      email: EMAIL,
    });
    expect(
      JSON.stringify([...core.services.keyValueStorage.values]),
    ).not.toContain(core.api.getToken());
  });
});

describe('the token', () => {
  test('S4: is removed when storage is empty after a reinstall', async () => {
    const core = await restartTestCore(await launchSignedInDevice(backend), {
      keyValueStorage: createFakeKeyValueStorage(),
    });

    expect(getStatus(core)).toBe('anonymous');
    expect(await core.services.keychain.readSession()).toBeNull();
  });

  test('is renewed once after a week of use', async () => {
    const core = await launchSignedInDevice(backend);
    jest.setSystemTime(Date.now() + TOKEN_RENEWAL_INTERVAL_MS);

    await returnToForeground(core);
    await returnToForeground(core);

    expect(getRequests(core, 'POST /auth/renew')).toHaveLength(1);
    expect((await core.services.keychain.readSession()).token).toBe('token-1');
  });

  test('is read again in the foreground if the keychain was locked', async () => {
    const core = await launchSignedInDevice(backend);
    jest
      .spyOn(core.services.keychain, 'readSession')
      .mockRejectedValueOnce(new Error('User interaction is not allowed'));
    const restarted = await restartTestCore(core);

    await returnToForeground(restarted);

    expect(getStatus(restarted)).toBe('signedIn');
  });
});

describe('an expired token', () => {
  let core;
  beforeEach(async () => {
    core = await launchSignedInDevice(backend);
    backend.invalidateTokens(EMAIL, 'token_expired');
    await saveRecords(core, 'completions', createCompletion());
    core = await restartTestCore(core);
  });

  test('keeps the records on the device', () => {
    expect(getStatus(core)).toBe('expired');
    expect(getRecords(core, 'completions')).toHaveLength(1);
  });

  test('keeps unsent writes until the next sign-in', async () => {
    await signIn(core);

    expect(backend.getRecords(EMAIL, 'completions')).toHaveLength(1);
  });

  test("never gives its account's records to another account", async () => {
    await signIn(core, OTHER_EMAIL);

    expect(getRecords(core, 'completions')).toEqual([]);
    expect(backend.getRecords(OTHER_EMAIL, 'completions')).toEqual([]);
  });

  test('keeps unsent writes while another account uses the device', async () => {
    await signIn(core, OTHER_EMAIL);
    await core.account.signOut();

    await signIn(core);

    expect(backend.getRecords(EMAIL, 'completions')).toHaveLength(1);
  });
});

describe('sign-out', () => {
  let core;
  beforeEach(async () => {
    core = await launchDevice(backend);
    await saveRecords(core, 'completions', createCompletion());
    await signIn(core);
  });

  test('uploads unsent writes, revokes the token and clears the device', async () => {
    core.records.save('completions', createCompletion());

    expect(await core.account.signOut()).toBe(true);

    await expectClearedDevice(await restartTestCore(core));
    expect(backend.getRecords(EMAIL, 'completions')).toHaveLength(2);
    expect(getRequests(core, 'POST /auth/sign-out')).toMatchObject([
      {headers: {authorization: 'Bearer token-0'}},
    ]);
  });

  test('stops when the upload fails, unless the writes are discarded', async () => {
    await setOnline(core, false);
    await saveRecords(core, 'completions', createCompletion());

    expect(await core.account.signOut()).toBe(false);
    expect(getRecords(core, 'completions')).toHaveLength(2);

    await core.account.signOut({shouldDiscardUnsent: true});
    await expectClearedDevice(core);
  });

  test('ignores a pull that finishes afterwards', async () => {
    let finishPull;
    core.services.server.on('GET /progress', ({headers}) => {
      const request = {headers, query: {cursor: 0}};
      const page = backend.handlers['GET /progress'](request);
      return new Promise((resolve) => {
        finishPull = () => resolve(page);
      });
    });
    core.sync.syncNow();
    await flushAsyncWork();

    await core.account.signOut();
    finishPull();

    await expectClearedDevice(core);
  });
});

describe('deletion', () => {
  let core;
  beforeEach(async () => {
    core = await launchSignedInDevice(backend);
    await saveRecords(core, 'completions', createCompletion());
  });

  test('clears this device, including its downloads', async () => {
    const removeDownloads = jest.spyOn(core.downloads, 'removeAll');

    await core.account.deleteAccount();

    await expectClearedDevice(core);
    expect(removeDownloads).toHaveBeenCalledTimes(1);
  });

  test('clears another device on its next sync', async () => {
    const otherDevice = await launchSignedInDevice(backend);
    await core.account.deleteAccount();

    await returnToForeground(otherDevice);

    await expectClearedDevice(otherDevice);
  });

  test('keeps everything when the server is unreachable', async () => {
    await setOnline(core, false);

    await expect(core.account.deleteAccount()).rejects.toThrow();
    expect(getRecords(core, 'completions')).toHaveLength(1);
  });
});

test('an anonymous learner exports a history without undone marks', async () => {
  const core = await launchDevice(backend);
  const completion = createCompletion();
  await saveRecords(core, 'completions', [
    completion,
    createCompletion({completed: false}),
  ]);

  await core.account.exportHistory();

  const [file] = core.services.share.sharedFiles;
  expect(file.fileName).toBe('keviut-history-2027-01-10.json');
  expect(JSON.parse(file.text).completions).toMatchObject([completion]);
});
