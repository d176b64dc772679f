import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ANSWER_TYPE, encodeAnswer } from '#common/wire/index.js';
import { Refusal } from '../refusal.js';
import { failureAnswer } from '../routes/index.js';

const JSON_TYPE = 'application/json';
const STALLED_READER_MS = 60_000;

/** Only a caller that names the compact encoding gets it, and never for an error. */
function represent(body, status, { locals, req: request }) {
  const isCompact = status === 200 && locals.route?.isCompact && request.accepts(JSON_TYPE, ANSWER_TYPE) === ANSWER_TYPE;
  return isCompact ? [ANSWER_TYPE, encodeAnswer(body)] : [JSON_TYPE, JSON.stringify(body)];
}

/** Sends as few headers as will do: on an idle sync they outweigh the body. HTTP/1.1 keeps the connection open unasked. */
export function sendAnswer(response, { status = 200, headers, body }) {
  const [type, content] = represent(body, status, response);
  response.sendDate = false;
  if (response.shouldKeepAlive && response.req.httpVersion === '1.1') response.removeHeader('Connection');
  response.status(status).set({ ...headers, 'Cache-Control': 'no-store' });
  if (content) response.setHeader('Content-Type', type).setHeader('Content-Length', Buffer.byteLength(content));
  response.end(content);
}

/** Sends JSON text as fast as the caller reads it. A failure before the first piece still gets its own status. */
export async function sendPieces(response, pieces) {
  try {
    const { value } = await pieces.next();
    response.setTimeout(STALLED_READER_MS).set('Cache-Control', 'no-store').setHeader('Content-Type', JSON_TYPE).write(value);
    const rest = Readable.from(pieces, { objectMode: false });
    const sent = pipeline(rest, response);
    // The compressor would hold a short piece back.
    rest.on('data', () => response.flush());
    await sent;
  } catch (error) {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  } finally {
    await pieces.return();
  }
}

export const answerNotFound = (_request, response) => sendAnswer(response, new Refusal('not_found').answer);

export function answerError(error, request, response, _next) {
  // Express's own refusals, such as of an address that it cannot decode.
  const isBadRequest = error.status >= 400 && error.status < 500;
  const answer = failureAnswer(isBadRequest ? new Refusal('invalid') : error, response.locals.route);
  if (response.headersSent) request.socket.destroy();
  else sendAnswer(response, answer);
}
