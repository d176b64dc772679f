import { create as createHttpClient } from 'axios';
import { COMPACT_SYNC } from './compactSync.js';

const CALL_TIMEOUT_MS = 15_000;
const SYNC_TIMEOUT_MS = 30_000;
const NEARLY = 0.95;

/** `code` is the server's own, or `unreachable`, `timeout` or `foreign_answer`. The message is fit to show. */
export class ApiError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

const isText = (value) => typeof value === 'string';
const isPage = (body) => isText(body?.cursor) && isText(body.serverTime) && Array.isArray(body.records);
const isUser = (body) => isText(body?.id) && isText(body.cardToken);
const isSession = (body) => isText(body?.token) && isUser(body.user);
const isCard = (body) => Array.isArray(body?.visibleKeys) && isText(body.updatedAt);
const isEmpty = (_body, status) => status === 204;

// A hall's Wi-Fi login page can answer with any status, so only a body in the server's own shape counts.
function refusal({ status, data }) {
  if (status >= 400 && isText(data?.code) && isText(data.message)) return new ApiError(data.code, data.message, data);
  if (status === 413) return new ApiError('too_large', 'This is too large for the server.');
  if (status >= 500 && status !== 511)
    return new ApiError('server_error', 'The server is having trouble. Try again in a moment.');
  return new ApiError(
    'foreign_answer',
    'Something other than the server answered. The Wi-Fi may need you to log in, or the server address may be wrong.',
  );
}

// Android reports a call that ran out of time as a network error, so the clock has to tell.
const ranOutOfTime = ({ code, config }) =>
  code === 'ETIMEDOUT' || code === 'ECONNABORTED' || Date.now() - config?.startedAt >= config?.timeout * NEARLY;

const noAnswer = (error) =>
  ranOutOfTime(error)
    ? new ApiError('timeout', 'The server took too long to answer. Check your connection and try again.')
    : new ApiError('unreachable', 'The server could not be reached. Check your connection and try again.');

/**
 * `adapter` replaces axios's transport, for tests, and is spoken to in plain JSON.
 * `onUnauthorized` hears the server's own 401 for this token.
 */
export function createApi({ server, token: firstToken, adapter, onUnauthorized = () => {} }) {
  let token = firstToken;
  let renewal = null;
  const inFlight = new AbortController();
  const http = createHttpClient({
    baseURL: server,
    timeout: CALL_TIMEOUT_MS,
    validateStatus: null,
    // The server never redirects, and has no use for axios's name. Phones and browsers decide both for themselves.
    maxRedirects: 0,
    headers: { 'User-Agent': false },
    signal: inFlight.signal,
    ...(adapter && { adapter }),
  });

  http.interceptors.request.use((request) => {
    if (token) request.headers.Authorization = `Bearer ${token}`;
    request.startedAt = Date.now();
    return request;
  });
  http.interceptors.response.use(null, (error) => Promise.reject(noAnswer(error)));

  async function call(isExpected, request) {
    const sentWith = token;
    const response = await http.request(request);
    if (isExpected(response.data, response.status)) return response.data;
    const error = refusal(response);
    if (error.code !== 'unauthorized') throw error;
    await renewal;
    if (sentWith !== token) return call(isExpected, request);
    onUnauthorized(error);
    throw error;
  }

  const post = (isExpected, url, data) => call(isExpected, { method: 'post', url, data });
  const syncOptions = { timeout: SYNC_TIMEOUT_MS, ...(!adapter && COMPACT_SYNC) };

  return {
    setToken: (next) => (token = next),
    /** Until `promise` settles a 401 waits, and its call is sent again if the token was replaced meanwhile. */
    awaitToken: (promise) => (renewal = promise.catch(() => {})),
    abort: () => inFlight.abort(),
    about: () => call((body) => isText(body?.version), { url: '/about' }),
    auth: {
      signIn: (credentials) => post(isSession, '/auth/sign-in', credentials),
      signUp: (credentials) => post(isSession, '/auth/sign-up', credentials),
      signOut: () => post(isEmpty, '/auth/sign-out'),
      changePassword: (passwords) => post(isSession, '/auth/password', passwords),
    },
    account: { me: () => call(isUser, { url: '/me' }), remove: () => call(isEmpty, { method: 'delete', url: '/account' }) },
    cards: {
      get: (cardToken, { timeout }) => call(isCard, { url: `/cards/${cardToken}`, timeout }),
      putMine: (card) => call(isCard, { method: 'put', url: '/cards/me', data: card }),
    },
    sync: {
      pull: (position) => call(isPage, { url: '/sync/pull', params: position, ...syncOptions }),
      wait: (position, signal) =>
        call(isPage, {
          url: '/sync/pull',
          params: position,
          ...syncOptions,
          timeout: position.wait * 1000 + CALL_TIMEOUT_MS,
          signal,
        }),
      push: (batch) =>
        call((body) => isPage(body) && body.results?.length === batch.changes.length, {
          method: 'post',
          url: '/sync/push',
          data: batch,
          ...syncOptions,
        }),
    },
  };
}
