import createClient from 'openapi-fetch';

import {ApiError, getResponseBody} from '../../../data/api/ApiError';
import {getErrorMessage} from '../localization/errorMessages';
import {getSession} from './session';

export const API_URL = '/api';
/** The server's limit for `per_page`. */
export const MAX_PAGE_SIZE = 1000;

/** @type {import('openapi-fetch').Client<import('../../../data/api/schema').paths>} */
const client = createClient({baseUrl: API_URL});

export function getAuthorizationHeaders() {
  const session = getSession();
  return session ? {Authorization: `Bearer ${session.token}`} : {};
}

/** react-admin shows an error's `message`, so it carries the Hebrew text of the code. */
export function createDisplayError({code, status, details}) {
  return new ApiError({code, status, details, message: getErrorMessage(code)});
}

/** Takes openapi-fetch options and returns the body, or throws an ApiError. */
export async function sendRequest(method, path, options) {
  const headers = {...getAuthorizationHeaders(), ...options?.headers};
  try {
    return getResponseBody(await client[method](path, {...options, headers}));
  } catch (error) {
    throw createDisplayError(
      error instanceof ApiError ? error : {code: 'network_error'},
    );
  }
}

export function sendCsvFile(path, file, params) {
  return sendRequest('POST', path, {
    params,
    body: file,
    bodySerializer: (body) => body,
    headers: {'Content-Type': 'text/csv'},
  });
}

export function getMediaUrl(mediaPath) {
  return `${API_URL}/media/${mediaPath}`;
}
