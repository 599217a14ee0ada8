import {API_URL, createDisplayError, getAuthorizationHeaders} from './client';

export const MAX_FILE_BYTES = {audio: 500_000_000, pdf: 200_000_000};
export const FILE_EXTENSIONS = {audio: '.mp3,.m4a', pdf: '.pdf'};

/**
 * Uploads one of a lesson's files and resolves to the lesson. `onProgress`
 * receives 0 to 1; fetch cannot report it, so this uses XMLHttpRequest.
 */
export function uploadLessonFile({
  unitId,
  edition,
  kind,
  file,
  signal,
  onProgress,
}) {
  return new Promise((resolve, reject) => {
    const rejectWith = (code, status) =>
      reject(createDisplayError({code, status}));
    if (file.size > MAX_FILE_BYTES[kind]) {
      rejectWith('body_too_large');
      return;
    }
    const request = new XMLHttpRequest();
    request.open(
      'PUT',
      `${API_URL}/admin/units/${unitId}/files/${kind}?edition=${edition}`,
    );
    request.responseType = 'json';
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    for (const [name, value] of Object.entries(getAuthorizationHeaders())) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = (event) =>
      onProgress(event.loaded / event.total);
    request.onload = () =>
      request.status < 300
        ? resolve(request.response)
        : rejectWith(request.response?.code, request.status);
    request.onerror = () => rejectWith('network_error');
    request.onabort = () => reject(signal.reason);
    // One signal serves thousands of uploads, so it must not retain the finished ones.
    const abortRequest = () => request.abort();
    signal?.addEventListener('abort', abortRequest);
    request.onloadend = () =>
      signal?.removeEventListener('abort', abortRequest);
    request.send(file);
  });
}
