const {spawn, spawnSync} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const {setTimeout: sleep} = require('node:timers/promises');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
const START_TIMEOUT_MS = 120000;
const POLL_INTERVAL_MS = 100;

/** Runs a command from the repository root and returns its standard output. */
function runCommand([command, ...args], {environment, stdio} = {}) {
  const result = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, ...environment},
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio,
  });
  if (result.status !== 0) {
    throw new Error(
      result.error?.message ||
        result.stderr?.trim() ||
        `${command} ${args.join(' ')} exited with status ${result.status}\n${result.stdout ?? ''}`,
    );
  }
  return result.stdout;
}

/** Returns the command that runs `moduleArguments` with the server's Python. */
function createPythonCommand(moduleArguments) {
  if (!fs.existsSync(PYTHON_PATH)) {
    throw new Error(
      'server/.venv does not exist. Run `poetry -C server install` first.',
    );
  }
  return [PYTHON_PATH, '-m', ...moduleArguments.map(String)];
}

/** Returns an object that maps each of `names` to a distinct free port. */
async function findFreePorts(names) {
  const servers = names.map(() => net.createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = Object.fromEntries(
    names.map((name, index) => [name, servers[index].address().port]),
  );
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function isPortOpen(port) {
  const socket = net.connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/**
 * Starts a background process that appends its output to `logPath`.
 * `waitForPort` rejects with that output if the process exits first.
 */
function startProcess([command, ...args], {environment, logPath}) {
  const log = fs.openSync(logPath, 'a');
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, ...environment},
    stdio: ['ignore', log, log],
    // A process group of its own, so that its children are stopped with it.
    detached: true,
  });
  fs.closeSync(log);

  let hasExited = false;
  function killChild() {
    if (!hasExited) {
      process.kill(-child.pid, 'SIGKILL');
    }
  }
  process.once('exit', killChild);
  const exit = once(child, 'exit')
    .catch((error) => fs.appendFileSync(logPath, error.message))
    .then(() => {
      hasExited = true;
      process.off('exit', killChild);
    });

  return {
    async waitForPort(port) {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isPortOpen(port))) {
        if (hasExited || Date.now() > deadline) {
          throw new Error(
            `${command} ${args.join(' ')} did not open port ${port}:\n${fs.readFileSync(logPath, 'utf8')}`,
          );
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      killChild();
      await exit;
    },
  };
}

/** Runs a script's `main`, and prints a failure as one message with no stack. */
async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

module.exports = {
  ROOT_DIRECTORY,
  createPythonCommand,
  findFreePorts,
  isPortOpen,
  runCommand,
  runScript,
  startProcess,
};
