const {randomBytes} = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {
  getBackendModules,
  getDatabaseUrl,
  readDevelopmentEnvironment,
} = require('./configuration');
const {
  createPythonCommand,
  findFreePorts,
  runCommand,
  startProcess,
} = require('./processes');

// Every stack and its browsers start at this time, whatever the real date is.
const START_TIME = '2027-01-10T09:00:00+02:00';

function createShiftedCommand(moduleArguments) {
  return createPythonCommand(['dev.backend.shifted_clock', ...moduleArguments]);
}

/** Runs `python -m ...moduleArguments` with the settings and clock of `stack`. */
function runPythonModule({environment}, moduleArguments) {
  return runCommand(createShiftedCommand(moduleArguments), {environment});
}

function createStack({ports, logDirectory}) {
  const name = `keviut_stack_${randomBytes(6).toString('hex')}`;
  const stateDirectory = path.join(os.tmpdir(), name);
  const apiUrl = `http://127.0.0.1:${ports.api}`;
  const clearingUrl = `http://127.0.0.1:${ports.clearing}`;
  const clockOffsetMs = Date.parse(START_TIME) - Date.now();
  return {
    apiUrl,
    clearingUrl,
    mailUrl: `http://127.0.0.1:${ports.mail}`,
    clockOffsetMs,
    logDirectory,
    stateDirectory,
    environment: {
      ...readDevelopmentEnvironment(),
      CLEARING_BASE_URL: clearingUrl,
      CLOCK_OFFSET_MS: String(clockOffsetMs),
      DATABASE_URL: getDatabaseUrl(name),
      MEDIA_DIRECTORY: path.join(stateDirectory, 'media'),
      PUBLIC_URL: apiUrl,
      REDIS_KEY_PREFIX: name,
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(ports.smtp),
    },
  };
}

/**
 * Starts the API, the worker and the fakes on free ports, with a seeded database
 * and a media directory of their own. `stop` removes all of them.
 */
async function startTestStack({logDirectory}) {
  const ports = await findFreePorts(['api', 'clearing', 'mail', 'smtp']);
  const stack = createStack({ports, logDirectory});
  const {environment, stateDirectory} = stack;
  const processes = {};

  async function stop() {
    await Promise.all(Object.values(processes).map((child) => child.stop()));
    fs.rmSync(stateDirectory, {recursive: true, force: true});
    runPythonModule(stack, ['dev.backend.stack_data', 'remove']);
  }

  try {
    fs.mkdirSync(logDirectory, {recursive: true});
    runPythonModule(stack, ['dev.backend.stack_data', 'create']);
    const modules = getBackendModules({ports, stateDirectory});
    for (const [name, moduleArguments] of Object.entries(modules)) {
      processes[name] = startProcess(createShiftedCommand(moduleArguments), {
        environment,
        logPath: path.join(logDirectory, `${name}.log`),
      });
    }
    for (const name of ['api', 'clearing', 'mail']) {
      await processes[name].waitForPort(ports[name]);
    }
  } catch (error) {
    // An error in the clean-up would hide the start-up error that caused it.
    await stop().catch(() => {});
    throw error;
  }
  return {stack, stop};
}

module.exports = {runPythonModule, startTestStack};
