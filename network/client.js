import axios from 'axios';
import { CodedError } from '../libs/errors.js';

const TIMEOUT_MS = 10 * 1000;

// For answers that carry no code of ours: a proxy's, or a failed download's, which is bytes.
const CODES_BY_STATUS = {
  401: 'signedOut',
  404: 'notFound',
  408: 'timeout',
  413: 'tooLarge',
  429: 'rateLimited'
};

// An axios error holds the request, with its token and body, so none leaves this file.
function toCodedError({ response, code }) {
  if (!response) {
    return code === 'ETIMEDOUT'
      ? new CodedError('timeout', 'The server took too long to answer.')
      : new CodedError('offline', 'The server could not be reached.');
  }
  const { status, data, headers } = response;
  return new CodedError(
    data?.code ?? CODES_BY_STATUS[status] ?? 'serverError',
    `The server responded with status ${status}.`,
    {
      ...data?.details,
      status,
      accountDeleted: headers['account-deleted'] === 'true',
      retryAfterMs: 1000 * (Number(headers['retry-after']) || 0)
    }
  );
}

/** The axios instance under every call. A request may pass `token` to use another one, or none. */
export function createClient({ baseUrl, adapter, getToken, onUnauthorized }) {
  const client = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true }
  });

  return async function send({ token = getToken(), headers, ...request }) {
    if (!baseUrl) throw new CodedError('unavailable', 'This build has no server address.');
    try {
      const authorization = token ? { Authorization: `Bearer ${token}` } : {};
      return (await client.request({ ...request, headers: { ...headers, ...authorization } })).data;
    } catch (error) {
      const failure = toCodedError(error);
      if (token && failure.details.status === 401) await onUnauthorized(token, failure.details);
      throw failure;
    }
  };
}

/** A Wi-Fi sign-in page answers 200 too. What is not the server's answer confirms nothing. */
export function expectAnswer(data, isOurs) {
  if (!data || !isOurs(data)) throw new CodedError('offline', 'Something else answered.');
  return data;
}
