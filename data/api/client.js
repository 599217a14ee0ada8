import createClient from 'openapi-fetch';

import {ApiError, getResponseBody} from './ApiError';

export const REQUEST_TIMEOUT_MS = 20_000;
const HTTP_METHODS = ['GET', 'POST', 'PUT', 'DELETE'];

function createMethods(sendRequest) {
  return Object.fromEntries(
    HTTP_METHODS.map((method) => [
      method,
      (path, options) => sendRequest(method, path, options),
    ]),
  );
}

/** Each method takes openapi-fetch options and returns the body or throws ApiError. */
export function createApi({config, fetch}) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({baseUrl: config.apiUrl, fetch});
  const unauthorizedListeners = new Set();
  let currentToken = null;

  async function sendRequest(method, path, options) {
    const abortController = new AbortController();
    const {signal} = abortController;
    const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    const result = await client[method](path, {...options, signal})
      .catch((cause) => {
        throw new ApiError({
          code: signal.aborted ? 'timeout' : 'network_error',
          message: `${method} ${path} failed: ${cause.message}`,
        });
      })
      .finally(() => clearTimeout(timer));
    return getResponseBody(result);
  }

  async function sendRequestWithToken(method, path, options) {
    const token = currentToken;
    if (token === null) {
      return sendRequest(method, path, options);
    }
    const headers = {Authorization: `Bearer ${token}`, ...options?.headers};
    try {
      return await sendRequest(method, path, {...options, headers});
    } catch (error) {
      // A refusal of a token that has since been replaced says nothing about the session.
      if (error.status === 401 && token === currentToken) {
        unauthorizedListeners.forEach((listener) => listener(error));
      }
      throw error;
    }
  }

  return {
    ...createMethods(sendRequestWithToken),
    anonymous: createMethods(sendRequest),
    getMediaUrl: (mediaPath) => `${config.apiUrl}/media/${mediaPath}`,
    getToken: () => currentToken,
    setToken(token) {
      currentToken = token;
    },
    /** `listener` receives the ApiError of each 401 for the current token. */
    onUnauthorized(listener) {
      unauthorizedListeners.add(listener);
      return () => unauthorizedListeners.delete(listener);
    },
  };
}
