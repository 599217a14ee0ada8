/** Thrown by a handler to answer with the server's error shape. */
export class HttpError extends Error {
  constructor(status, code, details = null) {
    super(`${status} ${code}`);
    Object.assign(this, {status, code, details});
  }
}

function createJsonResponse(body, status) {
  return new Response(JSON.stringify(body), {status});
}

function waitForAbort(signal) {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/**
 * A fetch function that answers from handlers. `on('GET /lessons/{lesson_id}', handler)`
 * replaces any earlier handler of that route. A handler receives
 * `{params, query, body, headers}` and returns the body (undefined for 204).
 */
export default function createFakeServer({network}) {
  const routes = [];
  const server = {requests: [], isHanging: false, on, fetch};

  function on(route, handler) {
    const pattern = new RegExp(
      `^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
    );
    routes.unshift({pattern, handler});
  }

  async function getResponse(request) {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const text = await request.text();
    const details = {
      route,
      query: Object.fromEntries(url.searchParams),
      body: text ? JSON.parse(text) : undefined,
      headers: Object.fromEntries(request.headers),
    };
    server.requests.push(details);
    const match = routes.find(({pattern}) => pattern.test(route));
    try {
      if (!match) {
        throw new HttpError(404, 'not_found');
      }
      const params = {...route.match(match.pattern).groups};
      const body = await match.handler({...details, params});
      return body === undefined
        ? new Response(null, {status: 204})
        : createJsonResponse(body, 200);
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const {code, message, status} = error;
      return createJsonResponse(
        {code, message, details: error.details},
        status,
      );
    }
  }

  async function fetch(request) {
    const abortion = waitForAbort(request.signal);
    if (!(await network.getState()).isOnline) {
      throw new TypeError('Network request failed');
    }
    return server.isHanging
      ? abortion
      : Promise.race([getResponse(request), abortion]);
  }

  return server;
}
