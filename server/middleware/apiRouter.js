// Mounts the routes on Express.
import { Router } from 'express';
import { rateLimit } from 'express-rate-limit';
import { Refusal } from '../refusal.js';
import { ROUTES } from '../routes/index.js';
import { sendAnswer, sendPieces } from './answers.js';
import { bodyReaders, decodeBody } from './body.js';
import { createTurns } from './turns.js';

const limitPerAddress = (limit) =>
  rateLimit({
    limit,
    windowMs: 60_000,
    legacyHeaders: false,
    // Its checks would log callers' addresses.
    validate: false,
    handler: (request, _response, next) =>
      next(new Refusal('rate_limited', { retryAfterMs: request.rateLimit.resetTime - Date.now() })),
  });

export function apiRouter(services) {
  const router = Router();
  const inTurn = createTurns();
  for (const route of ROUTES) {
    // The token comes before the body, so that a stranger cannot make the server read megabytes.
    const admit = async (request, response, next) => {
      response.locals.route = route;
      if (!route.isPublic) response.locals.caller = await services.sessions.authenticate(request.headers.authorization);
      next();
    };
    const answerNow = async (request, response) => {
      const onHangUp = (listener) => (request.socket.destroyed ? listener() : response.once('close', listener));
      const input = {
        ...response.locals.caller,
        body: decodeBody(request, route),
        query: request.query,
        params: request.params,
        onHangUp,
      };
      const answer = await route.handle(services, input);
      return answer.pieces ? sendPieces(response, answer.pieces) : sendAnswer(response, answer);
    };
    const answer = route.takesTurns ? (request, response) => inTurn(request, () => answerNow(request, response)) : answerNow;
    router[route.method](route.path, admit, route.perMinute ? limitPerAddress(route.perMinute) : [], bodyReaders(route), answer);
  }
  return router;
}
