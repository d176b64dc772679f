// How the compact encoding writes ids and times as small numbers. Both ends go through the cells in the same order.
import { parse as idToBytes, stringify as bytesToId, validate as isUuid } from 'uuid';
import { ENTITIES } from '../records/entities.js';

const ID_BYTES = 16;
const INSTANT_LENGTH = 24;
// Keeps every sum of a count and a stamp exact.
const LARGEST_COUNT = 2 ** 50;

// Messages carry these numbers: never change one.
export const [PLAIN, ID, STAMP, INSTANT, COUNT] = [0, 1, 2, 3, 4];

const KINDS = new Map(
  Object.values(ENTITIES).flatMap(({ fields }) => Object.entries(fields).map(([name, { kind, of }]) => [name, of ?? kind])),
);
const BY_KIND = new Map(Object.entries({ reference: ID, instant: INSTANT }));
const BY_NAME = new Map(Object.entries({ entityId: ID, updatedAt: STAMP, baseUpdatedAt: INSTANT, seq: COUNT }));

/** Only the writer's choice: each column names its code, so the reader needs no knowledge of the field. */
export const codeFor = (name) => BY_NAME.get(name) ?? BY_KIND.get(KINDS.get(name)) ?? PLAIN;

const FIGURE_KINDS = ['date', 'decimal', 'quantity', 'rating', 'phone'];

/** Where a column stands in the message: 0 with the figures, 1 with short text, 2 with prose. */
export function partFor(name) {
  if (codeFor(name) !== PLAIN || FIGURE_KINDS.includes(KINDS.get(name))) return 0;
  return KINDS.get(name) === 'notes' ? 2 : 1;
}

/** The milliseconds of an instant that would be written back letter for letter, and NaN for anything else. */
function millisecondsOf(value) {
  const ms = typeof value === 'string' && value.length === INSTANT_LENGTH ? Date.parse(value) : NaN;
  return !Number.isNaN(ms) && new Date(ms).toISOString() === value ? ms : NaN;
}

/** `write(column, value)` gives a cell. In a coded column, a value that the code does not fit is wrapped in a list. */
export function createCellWriter() {
  const ids = new Map();
  let stamp = 0;
  let stampText;

  function toNumber(column, value) {
    if (column.code === COUNT) return Number.isInteger(value) && Math.abs(value) < LARGEST_COUNT ? value - stamp : NaN;
    if (column.code === ID) {
      if (!ids.has(value)) {
        if (!isUuid(value) || value !== value.toLowerCase()) return NaN;
        ids.set(value, ids.size);
      }
      const step = ids.get(value) - (column.lastId ?? 0);
      column.lastId = ids.get(value);
      return step;
    }
    const step = value === stampText ? 0 : millisecondsOf(value) - stamp;
    if (column.code === STAMP && !Number.isNaN(step)) [stamp, stampText] = [stamp + step, value];
    return step;
  }

  return {
    write(column, value) {
      if (column.code === PLAIN || value === null) return value;
      const number = toNumber(column, value);
      return Number.isNaN(number) ? [value] : number;
    },
    idBytes() {
      const bytes = new Uint8Array(ids.size * ID_BYTES);
      for (const [id, index] of ids) bytes.set(idToBytes(id), index * ID_BYTES);
      return bytes;
    },
  };
}

/** Gives `read(column, cell)`, the reverse of `write`. */
export function createCellReader(idBytes) {
  const ids = new Map();
  let stamp = 0;
  let stampText = new Date(stamp).toISOString();

  function idAt(index) {
    if (index < 0 || (index + 1) * ID_BYTES > idBytes.length) throw new RangeError('There is no such id.');
    if (!ids.has(index)) ids.set(index, bytesToId(idBytes, index * ID_BYTES));
    return ids.get(index);
  }

  return (column, cell) => {
    if (column.code === PLAIN || cell === null) return cell;
    if (Array.isArray(cell) && cell.length === 1) return cell[0];
    if (!Number.isSafeInteger(cell)) throw new TypeError('A coded cell must be a whole number.');
    switch (column.code) {
      case ID:
        return idAt((column.lastId = (column.lastId ?? 0) + cell));
      case STAMP:
        return (stampText = new Date((stamp += cell)).toISOString());
      case INSTANT:
        return cell === 0 ? stampText : new Date(stamp + cell).toISOString();
      case COUNT:
        return stamp + cell;
      default:
        throw new TypeError('This code is not known.');
    }
  };
}
