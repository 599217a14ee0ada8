// The sync load of server/fault_tests: the app's own controllers, on a real API.
// Usage: node runDevices.js API_URL MAIL_URL ACCOUNT_COUNT
// Prints one JSON event per line. The end of standard input stops the writes.
require('@babel/register');
const {randomUUID} = require('node:crypto');
const {once} = require('node:events');
const {setTimeout: sleep} = require('node:timers/promises');
const NodeWebSocket = require('ws');
const {createCore} = require('../../data/createCore');
const {readSignInCode} = require('../../e2e/support/accounts');

const DEVICES_PER_ACCOUNT = 2;
const WRITE_INTERVAL_MS = 100;
const FAKE_NAMES = [
  ...['clock', 'network', 'appState', 'audioPlayer', 'backgroundFetch'],
  ...['fileSystem', 'inAppBrowser', 'keychain', 'keyValueStorage', 'location'],
  ...['notifierFactory', 'share'],
];

const [apiUrl, mailUrl, accountCount] = process.argv.slice(2);

/** Like a phone's WebSocket, it only closes after an error that has no listener. */
function WebSocket(url) {
  return new NodeWebSocket(url).on('error', () => {});
}

function printEvent(event) {
  console.log(JSON.stringify(event));
}

/** Returns a `fetch` that reports the result of each upload. */
function createReportingFetch(deviceId) {
  return async (request, options) => {
    if (request.method !== 'PUT') {
      return fetch(request, options);
    }
    const {completions} = await request.clone().json();
    const ids = completions.map(({id}) => id);
    let type = 'failed';
    try {
      const response = await fetch(request, options);
      type = response.ok ? 'acknowledged' : 'failed';
      return response;
    } finally {
      printEvent({type, device_id: deviceId, ids});
    }
  };
}

async function startDevice(email) {
  const services = {
    config: {apiUrl, appVersion: '1.0.0'},
    createUuid: randomUUID,
    fetch: createReportingFetch(randomUUID()),
    WebSocket,
  };
  for (const name of FAKE_NAMES) {
    services[name] = require(`../fakes/${name}`).default(services);
  }
  const core = createCore(services);
  await core.start();
  await core.account.requestCode(email);
  await core.account.signIn(email, await readSignInCode({mailUrl}, email));
  return core;
}

async function startAccount() {
  const email = `${randomUUID()}@example.org`;
  const cores = [];
  while (cores.length < DEVICES_PER_ACCOUNT) {
    cores.push(await startDevice(email));
  }
  return {cores, ids: []};
}

function saveCompletions({cores, ids}) {
  for (const core of cores) {
    ids.push(randomUUID());
    core.records.save('completions', {
      id: ids.at(-1),
      unit_key: 'bavli/berakhot/2',
      study_date: null,
      completed: true,
      completed_at: new Date().toISOString(),
    });
  }
}

function isConverged({cores, ids}) {
  return cores.every((core) => {
    const {completions, unsentCount} = core.store.getState().records;
    return unsentCount === 0 && ids.every((id) => completions.has(id));
  });
}

async function main() {
  const accounts = await Promise.all(
    Array.from({length: Number(accountCount)}, startAccount),
  );
  const timer = setInterval(
    () => accounts.forEach(saveCompletions),
    WRITE_INTERVAL_MS,
  );
  await once(process.stdin.resume(), 'end');
  clearInterval(timer);

  // Nothing here starts a sync: only the app's retries and live updates do.
  while (!accounts.every(isConverged)) {
    await sleep(WRITE_INTERVAL_MS);
  }
  printEvent({type: 'converged', ids: accounts.flatMap(({ids}) => ids)});
  process.exit();
}

main();
