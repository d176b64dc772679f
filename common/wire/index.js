// The compact encoding of a push and of a sync's answer. It reads back as the same JSON would. docs/api.md has the layout.
import { Gzip, strFromU8, strToU8 } from 'fflate';
import { LIMITS } from '../limits.js';
import { createCellReader, createCellWriter, INSTANT, partFor, PLAIN } from './codes.js';
import { packName, unpackName } from './names.js';
import { fromTable, TooLargeError, toTable } from './table.js';

export { TooLargeError };

export const ANSWER_TYPE = 'application/x-cols';
// Not a Content-Encoding: React Native on Android drops that header from a binary body.
export const PUSH_TYPE = `${ANSWER_TYPE}+gzip`;

// Far above any page of the server's, with the records that 1,000 results may carry.
const ANSWER_LIMITS = { rows: 100_000, bytes: 32 * LIMITS.requestBytes };
const PUSH_LIMITS = { rows: LIMITS.changesPerPush, bytes: LIMITS.requestBytes };
// A shorter part does not repay a code table of its own.
const SMALLEST_BLOCK = 1000;

const fieldColumn = (name) => ({ code: name === 'serverTime' ? INSTANT : PLAIN });

function packFields(message) {
  const { write } = createCellWriter();
  return Object.entries(message).flatMap(([name, value]) =>
    value === undefined ? [] : [packName(name), write(fieldColumn(name), value)],
  );
}

function unpackFields(list) {
  if (!Array.isArray(list) || list.length % 2) throw new TypeError('Fields come as names and values.');
  const read = createCellReader();
  const entries = [];
  for (let at = 0; at < list.length; at += 2) {
    const name = unpackName(list[at]);
    entries.push([name, read(fieldColumn(name), list[at + 1])]);
  }
  return Object.fromEntries(entries);
}

/** Figures, short text, prose and ids, apart, because each compresses best on its own. */
function toParts(message, listName) {
  const rows = message[listName];
  if (!rows?.length) return [strToU8(JSON.stringify([packFields(message)]))];
  const { shapes, order, columns, idBytes } = toTable(rows);
  const texts = [JSON.stringify([packFields({ ...message, [listName]: undefined }), shapes, order]).slice(0, -1), '', ''];
  for (const column of columns) {
    texts[partFor(unpackName(column[0]))] += `,${JSON.stringify(column)}`;
  }
  texts[2] += ']\0';
  return [...texts.map((text) => strToU8(text)), idBytes];
}

function fromBytes(bytes, listName, limits) {
  const textEnd = bytes.includes(0) ? bytes.indexOf(0) : bytes.length;
  const [fields, shapes, order, ...columns] = JSON.parse(strFromU8(bytes.subarray(0, textEnd)));
  if (fields?.length > limits.rows || order?.length > limits.rows) throw new TooLargeError();
  const message = unpackFields(fields);
  const idBytes = bytes.subarray(textEnd + 1);
  return shapes
    ? { ...message, [listName]: fromTable({ shapes, order, columns, idBytes }, limits.bytes - bytes.length) }
    : message;
}

function concatenate(parts) {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((at, part) => (bytes.set(part, at), at + part.length), 0);
  return bytes;
}

/** `[count, result]` for each run of equal results. */
function toRuns(results) {
  const runs = [];
  let last;
  for (const result of results) {
    const text = JSON.stringify(result);
    if (text === last) runs[runs.length - 1][0]++;
    else runs.push([1, result]);
    last = text;
  }
  return runs;
}

function fromRuns(runs) {
  let total = 0;
  return runs.flatMap(([count, result]) => {
    if (!Number.isInteger(count) || count < 1) throw new TypeError('A run has no length.');
    if ((total += count) > LIMITS.changesPerPush) throw new TooLargeError();
    return Array(count).fill(result);
  });
}

const withResults = (answer, convert) => (answer.results ? { ...answer, results: convert(answer.results) } : answer);

/** A push's body, gzipped. */
export function encodePush(push) {
  const chunks = [];
  const gzip = new Gzip({ mem: 4, mtime: 0 }, (chunk) => chunks.push(chunk));
  const parts = toParts(push, 'changes');
  for (const [index, part] of parts.entries()) {
    const isLast = index === parts.length - 1;
    gzip.push(part, isLast);
    if (!isLast && part.length >= SMALLEST_BLOCK) gzip.flush();
  }
  return concatenate(chunks);
}

/** Takes the body once it is gunzipped. Throws a TooLargeError past the limits of a push, and another error if it is malformed. */
export const decodePush = (bytes) => fromBytes(bytes, 'changes', PUSH_LIMITS);

/** Not compressed: HTTP does that, in native code at both ends. */
export const encodeAnswer = (answer) => concatenate(toParts(withResults(answer, toRuns), 'records'));

export const decodeAnswer = (bytes) => withResults(fromBytes(bytes, 'records', ANSWER_LIMITS), fromRuns);
