// Messages for the encoding's tests: arbitrary ones, and ones written by hand to do harm.
import { gunzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { ENTITIES, ENTITY_NAMES } from '#common/records/entities.js';
import { decodePush, encodePush } from '#common/wire/index.js';

export const asJson = (value) => JSON.parse(JSON.stringify(value));
export const inflatedPush = (push) => gunzipSync(encodePush(push));
export const throughWire = (push) => decodePush(inflatedPush(push));

/** A message's bytes, from its parts as docs/api.md lays them out. */
export const forged = (parts, idBytes = []) => Buffer.concat([Buffer.from(`${JSON.stringify(parts)}\0`), Buffer.from(idBytes)]);

const KNOWN_ID = '0b8f6a52-3c1d-4e7f-9a21-5b7e4d90a3c8';
const id = fc.oneof(fc.uuid(), fc.constantFrom(KNOWN_ID, KNOWN_ID.toUpperCase(), '12345678-1234-0234-0234-123456789012'));
const instant = fc.oneof(
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.integer({ min: 0, max: 4e12 }).map((ms) => new Date(ms).toISOString()),
  fc.constantFrom('1970-01-01T00:00:00.000Z', '0000-01-01T00:00:00.000Z', '2027-02-30T00:00:00.000Z', '2027-04-15T24:00:00.000Z'),
);
const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '\x7f', 'a\x7fb', '\0', '\ufeffa', '\ud83d', '"\\', '李伟'),
);
const number = fc.oneof(fc.maxSafeInteger(), fc.nat(), fc.double({ noNaN: true, noDefaultInfinity: true }));
const anything = fc.oneof(id, instant, text, number, fc.constantFrom(null, undefined), fc.jsonValue({ maxDepth: 2 }));
const mostly = (usual) => fc.oneof({ weight: 5, arbitrary: usual }, { weight: 1, arbitrary: anything });

const FIELD_NAMES = Object.values(ENTITIES).flatMap(({ fields }) => Object.keys(fields));
const fieldName = mostly(fc.constantFrom(...FIELD_NAMES, 'updatedAt', 'seq', '__proto__', 'constructor', '0')).map((name) =>
  JSON.stringify([name]).slice(2, -2),
);
const fields = (value) => fc.array(fc.tuple(fieldName, value), { maxLength: 8 }).map(Object.fromEntries);
const withUnknown = (known) =>
  fc.tuple(fc.oneof(fc.constant({}), fields(anything)), known).map(([more, object]) => ({ ...more, ...object }));
const someOf = (model) => withUnknown(fc.record(model, { requiredKeys: [] }));

const row = mostly(
  someOf({
    entity: mostly(fc.constantFrom(...ENTITY_NAMES)),
    entityId: mostly(id),
    op: mostly(fc.constantFrom('upsert', 'delete')),
    deleted: fc.boolean(),
    updatedAt: mostly(instant),
    payload: mostly(fields(mostly(text))),
    seq: mostly(number),
    baseUpdatedAt: mostly(instant),
  }),
);
const rows = fc.array(row, { maxLength: 60, size: 'max' });
const result = fc.oneof(fc.constant({ status: 'applied' }), someOf({ status: text, record: row }));

export const pushes = withUnknown(
  fc.record({ deviceId: id, since: fc.option(text), changes: rows }, { requiredKeys: ['changes'] }),
);
export const answers = someOf({
  serverTime: mostly(instant),
  cursor: text,
  hasMore: fc.boolean(),
  results: fc.array(result),
  records: rows,
});
