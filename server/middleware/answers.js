import { Refusal } from '../refusal.js';
import { failureAnswer } from '../routes/index.js';

/** Sends as few headers as will do: on an idle sync they outweigh the body. HTTP/1.1 keeps the connection open unasked. */
export function sendAnswer(response, { status = 200, headers, body }) {
  const text = JSON.stringify(body);
  response.sendDate = false;
  if (response.shouldKeepAlive && response.req.httpVersion === '1.1') response.removeHeader('Connection');
  response.status(status).set({ ...headers, 'Cache-Control': 'no-store' });
  if (text) response.setHeader('Content-Type', 'application/json').setHeader('Content-Length', Buffer.byteLength(text));
  response.end(text);
}

export const answerNotFound = (_request, response) => sendAnswer(response, new Refusal('not_found').answer);

export function answerError(error, request, response, _next) {
  if (response.headersSent) return request.socket.destroy();
  // Express's own refusals, such as of an address that it cannot decode.
  const isBadRequest = error.status >= 400 && error.status < 500;
  sendAnswer(response, failureAnswer(isBadRequest ? new Refusal('invalid') : error, response.locals.route));
}
