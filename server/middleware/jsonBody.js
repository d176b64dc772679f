import { json } from 'express';
import { Refusal } from '../refusal.js';

// More than the largest single record can hold. Millions of empty arrays fit in a push, and would take hundreds of MB to parse.
const MOST_BRACKETS = 200_000;

function refuseBracketFlood(_request, _response, bytes) {
  let count = 0;
  for (const bracket of Buffer.from('[{')) {
    for (let at = bytes.indexOf(bracket); at !== -1; at = bytes.indexOf(bracket, at + 1)) {
      if (++count > MOST_BRACKETS) throw Object.assign(new Error('Too many brackets'), { status: 413 });
    }
  }
}

/** `limit` counts bytes after decompression. */
export function jsonBody(limit) {
  const parse = json({ limit, verify: refuseBracketFlood });
  return (request, response, next) =>
    parse(request, response, (error) => next(error && new Refusal(error.status === 413 ? 'too_large' : 'invalid')));
}
