const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');
const {ROOT_DIRECTORY} = require('./processes');

const VITE_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/vite');
const WEB_APP_DIRECTORIES = {preview: 'dev/preview', console: 'admin'};

/** Returns dev/development.env, overridden by the process's environment. */
function readDevelopmentEnvironment() {
  const filePath = path.join(ROOT_DIRECTORY, 'dev/development.env');
  return {...parseEnv(fs.readFileSync(filePath, 'utf8')), ...process.env};
}

/** Returns DATABASE_URL with `databaseName` in place of its database. */
function getDatabaseUrl(databaseName) {
  const url = new URL(readDevelopmentEnvironment().DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Returns the arguments of `python -m` for each server-side process. */
function getBackendModules({ports, stateDirectory}) {
  return {
    api: ['uvicorn', 'keviut.app:create_app', '--factory', '--port', ports.api],
    worker: [
      ...['celery', '--app', 'keviut.worker', 'worker', '--pool', 'solo'],
      ...['--beat', '--schedule', path.join(stateDirectory, 'celery-beat')],
    ],
    mail: [
      'dev.backend.mail_server',
      ...['--port', ports.smtp, '--http-port', ports.mail],
    ],
    clearing: ['dev.backend.clearing_service', '--port', ports.clearing],
  };
}

module.exports = {
  VITE_PATH,
  WEB_APP_DIRECTORIES,
  getBackendModules,
  getDatabaseUrl,
  readDevelopmentEnvironment,
};
