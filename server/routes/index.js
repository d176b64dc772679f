import { isOutage, isOutOfRoom } from '../db/outage.js';
import { logFailure } from '../log.js';
import { Refusal } from '../refusal.js';
import { accountRoutes } from './account.js';
import { authRoutes } from './auth.js';
import { cardRoutes } from './cards.js';
import { serverRoutes } from './server.js';
import { syncRoutes } from './sync.js';

const SMALL_BODY_BYTES = 64 * 1024;
const NO_ROOM = 'The server cannot store anything just now: its disk may be full. Tell whoever runs it.';

/**
 * The API, free of Express, so that the in-memory fake runs the same code. A route has a `method`, a `path` and
 * `handle(services, { account, sessionId, body, query, params, onHangUp })`, which gives `{ status = 200, body }` or
 * throws a Refusal. In place of a `body` it may give `pieces`, an async generator of JSON text.
 * `isPublic` needs no token, `perMinute` limits calls from one address, and `bodyBytes` bounds the body.
 * `isCompact` also speaks the encoding of common/wire/index.js, and `takesTurns` lets only a few calls work at once.
 */
export const ROUTES = [...syncRoutes, ...authRoutes, ...accountRoutes, ...cardRoutes, ...serverRoutes].map((route) => ({
  bodyBytes: SMALL_BODY_BYTES,
  ...route,
}));

/** The answer to an error. `route` names the call in the log, since its real address may hold a card token. */
export function failureAnswer(error, route) {
  if (error instanceof Refusal) return error.answer;
  logFailure(route ? `${route.method.toUpperCase()} ${route.path}` : 'A request', error);
  if (isOutOfRoom(error)) return new Refusal('unavailable', { message: NO_ROOM }).answer;
  return new Refusal(isOutage(error) ? 'unavailable' : 'server_error').answer;
}
