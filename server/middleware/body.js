import { gunzipSync } from 'node:zlib';
import { raw } from 'express';
import { decodePush, PUSH_TYPE, TooLargeError } from '#common/wire/index.js';
import { Refusal } from '../refusal.js';

// More than the largest single record can hold. Millions of tiny values fit in a push, and would take hundreds of MB to parse.
const MOST_VALUES = 200_000;

function refuseValueFlood(bytes) {
  let count = 0;
  for (const mark of Buffer.from('[{,')) {
    for (let at = bytes.indexOf(mark); at !== -1; at = bytes.indexOf(mark, at + 1)) {
      if (++count > MOST_VALUES) throw new TooLargeError();
    }
  }
}

const refusalFor = (error) =>
  new Refusal(
    error.status === 413 || error.code === 'ERR_BUFFER_TOO_LARGE' || error instanceof TooLargeError ? 'too_large' : 'invalid',
  );

const refusing = (parse) => (request, response, next) => parse(request, response, (error) => next(error && refusalFor(error)));

/** Left to itself, the parser would inflate every body as it arrives, however many are waiting. */
function keepGzipped(request, _response, next) {
  request.isGzippedJson = request.headers['content-encoding']?.toLowerCase() === 'gzip' && Boolean(request.is('json'));
  if (request.isGzippedJson) delete request.headers['content-encoding'];
  next();
}

/** The middleware that receives a route's body, as bytes. */
export function bodyReaders({ method, bodyBytes: limit, isCompact }) {
  if (method === 'get') return [];
  return [keepGzipped, refusing(raw({ type: isCompact ? ['json', PUSH_TYPE] : 'json', limit, inflate: false }))];
}

/** What those bytes say. `bodyBytes` counts them after decompression too. */
export function decodeBody(request, { bodyBytes }) {
  if (!request.body?.length) return undefined;
  const isCompact = request.is(PUSH_TYPE);
  try {
    const bytes = isCompact || request.isGzippedJson ? gunzipSync(request.body, { maxOutputLength: bodyBytes }) : request.body;
    refuseValueFlood(bytes);
    return isCompact ? decodePush(bytes) : JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw refusalFor(error);
  }
}
