// A list of changes or records as columns, so that like values stand together and field names are spelled once.
import { codeFor, createCellReader, createCellWriter, PLAIN } from './codes.js';
import { packName, unpackName } from './names.js';

// Of the characters that nobody types, the only one that JSON writes as a single byte.
const SEPARATOR = '\x7f';
// These follow from the kind of row, so they are kept in its shape.
const FIXED_FIELDS = new Set(['entity', 'op', 'deleted']);
const NAME_PUNCTUATION = '"":'.length;

export class TooLargeError extends Error {}

const hasFields = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value) && !Object.hasOwn(value, '__proto__');
const namesOf = (object) => Object.keys(object).filter((name) => object[name] !== undefined);
const isJoinable = (cell) => cell === null || (typeof cell === 'string' && cell !== '' && !cell.includes(SEPARATOR));

/** `[fixed fields, the row's other field names, the payload's field names or null]` */
function shapeOf(row) {
  const shape = [{}, [], null];
  for (const name of namesOf(row)) {
    if (name === 'payload' && hasFields(row.payload)) shape[2] = namesOf(row.payload);
    else if (FIXED_FIELDS.has(name)) shape[0][name] = row[name];
    else shape[1].push(name);
  }
  return shape;
}

/** `order` has each row's shape number, or the row itself in a list if it is no object. A column is `[name, code, cells]`. */
export function toTable(rows) {
  const writer = createCellWriter();
  const shapes = new Map();
  const columns = new Map();
  const columnFor = (name) => columns.get(name) ?? columns.set(name, { name, code: codeFor(name), cells: [] }).get(name);
  const put = (object, targets) => targets.forEach((column) => column.cells.push(writer.write(column, object[column.name])));

  const order = rows.map((row) => {
    if (!hasFields(row)) return [row];
    const shape = shapeOf(row);
    const key = JSON.stringify(shape);
    if (!shapes.has(key)) {
      shapes.set(key, { shape, number: shapes.size, outer: shape[1].map(columnFor), inner: (shape[2] ?? []).map(columnFor) });
    }
    const { number, outer, inner } = shapes.get(key);
    put(row, outer);
    put(row.payload, inner);
    return number;
  });

  return {
    shapes: [...shapes.values()].map(({ shape: [fixed, outer, inner] }) => [
      fixed,
      outer.map(packName),
      inner?.map(packName) ?? null,
    ]),
    order,
    columns: [...columns.values()].map(({ name, code, cells }) => [
      packName(name),
      code,
      cells.every(isJoinable) ? cells.join(SEPARATOR) : cells,
    ]),
    idBytes: writer.idBytes(),
  };
}

/** Gives a column's cells one at a time, since splitting text at once could make millions of them. */
function cellsOf(cells) {
  let at = 0;
  return () => {
    const cell = typeof cells === 'string' ? nextText() : cells[at++];
    if (cell === undefined) throw new RangeError('A column is too short.');
    return cell;
  };

  function nextText() {
    if (at > cells.length) return undefined;
    const found = cells.indexOf(SEPARATOR, at);
    const text = cells.slice(at, found === -1 ? undefined : found);
    at += text.length + 1;
    return text || null;
  }
}

/** The reverse of `toTable`. `room` is how much the names, ids and times may add to the message once they are written out. */
export function fromTable({ shapes, order, columns, idBytes }, room) {
  const read = createCellReader(idBytes);
  const byName = new Map(columns.map(([name, code, cells]) => [name, { name: unpackName(name), code, next: cellsOf(cells) }]));
  const layouts = new Map();

  function spend(characters) {
    if ((room -= characters) < 0) throw new TooLargeError();
  }

  function columnFor(name) {
    if (name === '__proto__' || !byName.has(name)) throw new TypeError('There is no such column.');
    return byName.get(name);
  }

  function layoutOf(number) {
    if (!Number.isInteger(number) || !hasFields(shapes[number][0])) throw new TypeError('There is no such shape.');
    const [fixed, outer, inner] = shapes[number];
    const size = [...outer, ...(inner ?? [])].reduce(
      (sum, name) => sum + columnFor(name).name.length + NAME_PUNCTUATION,
      JSON.stringify(fixed).length,
    );
    return { fixed, outer: outer.map(columnFor), inner: inner?.map(columnFor), size };
  }

  function fill(object, sources) {
    for (const column of sources) {
      const value = (object[column.name] = read(column, column.next()));
      if (column.code !== PLAIN && typeof value === 'string') spend(value.length);
    }
    return object;
  }

  return order.map((entry) => {
    if (Array.isArray(entry) && entry.length === 1) return entry[0];
    const { fixed, outer, inner, size } = layouts.get(entry) ?? layouts.set(entry, layoutOf(entry)).get(entry);
    spend(size);
    const row = fill(Object.assign({}, fixed), outer);
    if (inner) row.payload = fill({}, inner);
    return row;
  });
}
