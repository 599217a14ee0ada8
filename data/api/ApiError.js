/** `code` is the server's error code, `network_error` or `timeout`. */
export class ApiError extends Error {
  constructor({code, message, status = null, details = null}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** True when the request got no usable response. */
export function isConnectionError(error) {
  return error?.code === 'network_error' || error?.code === 'timeout';
}

/** Returns the body of an openapi-fetch result, or throws its ApiError. */
export function getResponseBody({data, error, response}) {
  if (response.ok) {
    return data;
  }
  throw new ApiError({
    code: error?.code ?? 'server_error',
    message: error?.message ?? `Request failed with status ${response.status}`,
    status: response.status,
    details: error?.details,
  });
}
