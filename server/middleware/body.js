import { gunzipSync } from 'node:zlib';
import { json, raw } from 'express';
import { decodePush, PUSH_TYPE, TooLargeError } from '../../common/wire.js';
import { Refusal } from '../refusal.js';

// More than the largest single record can hold. Millions of empty arrays fit in a push, and would take hundreds of MB to parse.
const MOST_BRACKETS = 200_000;

function refuseBracketFlood(bytes) {
  let count = 0;
  for (const bracket of Buffer.from('[{')) {
    for (let at = bytes.indexOf(bracket); at !== -1; at = bytes.indexOf(bracket, at + 1)) {
      if (++count > MOST_BRACKETS) throw new TooLargeError();
    }
  }
}

const refusalFor = (error) =>
  new Refusal(
    error.status === 413 || error.code === 'ERR_BUFFER_TOO_LARGE' || error instanceof TooLargeError ? 'too_large' : 'invalid',
  );

const refusing = (parse) => (request, response, next) => parse(request, response, (error) => next(error && refusalFor(error)));

function readCompactPush(gzipped, limit) {
  try {
    const bytes = gunzipSync(gzipped, { maxOutputLength: limit });
    refuseBracketFlood(bytes);
    return decodePush(bytes);
  } catch (error) {
    throw refusalFor(error);
  }
}

/** The middleware that reads a route's body. `bodyBytes` counts bytes after decompression. */
export function bodyReaders({ method, bodyBytes: limit, isCompact }) {
  if (method === 'get') return [];
  const readJson = refusing(json({ limit, verify: (_request, _response, bytes) => refuseBracketFlood(bytes) }));
  if (!isCompact) return [readJson];
  const decode = (request, _response, next) => {
    if (Buffer.isBuffer(request.body)) request.body = readCompactPush(request.body, limit);
    next();
  };
  return [refusing(raw({ type: PUSH_TYPE, limit, inflate: false })), decode, readJson];
}
