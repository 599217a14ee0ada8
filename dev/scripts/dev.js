// Prepares the development database, then runs every development process.
const fs = require('node:fs');
const path = require('node:path');
const concurrently = require('concurrently');
const {
  VITE_PATH,
  WEB_APP_DIRECTORIES,
  getBackendModules,
  readDevelopmentEnvironment,
} = require('../stack/configuration');
const {
  ROOT_DIRECTORY,
  createPythonCommand,
  isPortOpen,
  runCommand,
  runScript,
} = require('../stack/processes');

const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.state');

function getPorts(environment) {
  return {
    api: 8000,
    metro: 8081,
    preview: 5173,
    console: 5174,
    clearing: 8010,
    smtp: Number(environment.SMTP_PORT),
    mail: 8026,
  };
}

async function assertPortsAreFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortOpen(port)) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the process that listens on it.`,
      );
    }
  }
}

function getCommands(ports) {
  const {api, ...otherModules} = getBackendModules({
    ports,
    stateDirectory: STATE_DIRECTORY,
  });
  const modules = {
    api: [...api, '--reload', '--reload-dir', 'server/keviut'],
    ...otherModules,
  };
  return [
    ...Object.entries(modules).map(([name, moduleArguments]) => [
      name,
      createPythonCommand(moduleArguments),
    ]),
    ...Object.entries(WEB_APP_DIRECTORIES).map(([name, directory]) => [
      name,
      [VITE_PATH, directory, '--host', '127.0.0.1', '--port', ports[name]],
    ]),
    [
      'metro',
      ['react-native', 'start', '--no-interactive', '--port', ports.metro],
    ],
  ];
}

function formatShellCommand(command) {
  const quoteArgument = (word) => `'${String(word).replaceAll("'", "'\\''")}'`;
  return `exec ${command.map(quoteArgument).join(' ')}`;
}

async function main() {
  const environment = readDevelopmentEnvironment();
  const ports = getPorts(environment);
  await assertPortsAreFree(ports);
  fs.mkdirSync(STATE_DIRECTORY, {recursive: true});
  console.log('Preparing the development database…');
  runCommand(createPythonCommand(['dev.backend.seed']), {
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  console.log(`
App preview       http://127.0.0.1:${ports.preview}
Editors' console  http://127.0.0.1:${ports.console} (editor@example.org)
API               http://127.0.0.1:${ports.api}
Sign-in codes are printed below, after [mail]. Ctrl-C stops everything.
`);
  const {result} = concurrently(
    getCommands(ports).map(([name, command]) => ({
      name,
      command: formatShellCommand(command),
      env: environment,
    })),
    {
      cwd: ROOT_DIRECTORY,
      killOthersOn: ['failure', 'success'],
      prefixColors: ['auto'],
    },
  );
  await result.catch(() => {
    throw new Error('A development process failed. Its output is above.');
  });
}

runScript(main);
