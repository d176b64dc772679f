import { constants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import { ANSWER_TYPE } from '#common/wire/index.js';

// Below this, the headers of compression cost more than it saves.
const SMALLEST_COMPRESSED = 400;

// Any origin may call: a token is sent on purpose, never by the browser as a cookie is.
const allowAnyOrigin = cors({ maxAge: 86_400, exposedHeaders: ['Retry-After'] });

export const crossOrigin = (request, response, next) =>
  request.headers.origin ? allowAnyOrigin(request, response, next) : next();

export const compressLargeAnswers = compression({
  // Its own threshold would still add a Vary header.
  threshold: 0,
  filter: (request, response) =>
    (response.getHeader('Content-Length') ?? Infinity) >= SMALLEST_COMPRESSED &&
    (response.getHeader('Content-Type') === ANSWER_TYPE || compression.filter(request, response)),
  // The next step that saves much, 10, takes twenty times as long. The window spans the largest page of a pull.
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 20 } },
});
