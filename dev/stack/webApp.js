const {randomInt} = require('node:crypto');
const {once} = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const {setTimeout: sleep} = require('node:timers/promises');
const {createProxyServer} = require('http-proxy-3');
const sirv = require('sirv');
const {VITE_PATH, WEB_APP_DIRECTORIES} = require('./configuration');
const {runCommand} = require('./processes');

const API_PREFIX = '/api';
const BUILD_WAIT_TIMEOUT_MS = 240000;

/**
 * Vite allows one build of a project at a time, so simultaneous runs take turns.
 * The workers of one run share `outputDirectory`, which appears only when complete.
 */
async function buildWebApp(name, outputDirectory) {
  const stagingDirectory = `${outputDirectory}-${process.pid}`;
  const deadline = Date.now() + BUILD_WAIT_TIMEOUT_MS;
  while (!fs.existsSync(outputDirectory)) {
    try {
      runCommand([
        ...[VITE_PATH, 'build', WEB_APP_DIRECTORIES[name]],
        ...['--outDir', stagingDirectory, '--logLevel', 'error'],
      ]);
      if (!fs.existsSync(outputDirectory)) {
        fs.renameSync(stagingDirectory, outputDirectory);
      }
    } catch (error) {
      const isLocked = error.message.includes('Found another Vite build');
      if (!isLocked || Date.now() > deadline) {
        throw error;
      }
      await sleep(randomInt(2000, 6000));
    }
  }
}

/** Serves `directory`, and forwards /api, WebSocket included, to `apiUrl`. */
function createWebServer(directory, apiUrl) {
  const serveFile = sirv(directory, {etag: true});
  const proxy = createProxyServer({target: apiUrl});
  proxy.on('error', (error, request, response) => response.destroy(error));

  function removeApiPrefix(request) {
    request.url = request.url.slice(API_PREFIX.length);
    return request;
  }

  return http
    .createServer((request, response) =>
      request.url.startsWith(`${API_PREFIX}/`)
        ? proxy.web(removeApiPrefix(request), response)
        : serveFile(request, response),
    )
    .on('upgrade', (request, socket, head) => {
      // A browser that closes resets its sockets.
      socket.on('error', () => socket.destroy());
      proxy.ws(removeApiPrefix(request), socket, head);
    });
}

/** Builds `name` ('preview' or 'console') once per stack, and serves it. */
async function startWebApp(stack, name) {
  const outputDirectory = path.join(stack.stateDirectory, name);
  await buildWebApp(name, outputDirectory);
  const server = createWebServer(outputDirectory, stack.apiUrl);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

module.exports = {startWebApp};
