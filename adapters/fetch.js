/* global Response -- installed by React Native */
import {REQUEST_TIMEOUT_MS} from '../data/api/client';

// The client's own timer reports a timeout first, except where timers do not run.
const NATIVE_TIMEOUT_MS = REQUEST_TIMEOUT_MS + 5000;

/**
 * Sends a Request with a text body, and resolves to a Response with the status
 * and the text. React Native's fetch settles in a setTimeout, and Android runs
 * no timers in the background, so its requests would not complete during
 * background playback or refresh. XMLHttpRequest uses no timer.
 */
export default async function sendRequest(request) {
  const body = await request.text();

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    const rejectWith = (cause) => () =>
      reject(new TypeError(`Network request ${cause}`));

    xhr.open(request.method, request.url);
    xhr.timeout = NATIVE_TIMEOUT_MS;
    request.headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    xhr.onload = () =>
      resolve(new Response(xhr.responseText || null, {status: xhr.status}));
    xhr.onerror = rejectWith('failed');
    xhr.ontimeout = rejectWith('timed out');
    xhr.onabort = rejectWith('was aborted');
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body || null);
  });
}
