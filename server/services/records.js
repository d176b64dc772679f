// The records table, in the shape that common/sync/pushRules.js works on.
import { recordKey } from '#common/records/entities.js';
import { oncePerRecord } from '#common/records/perRecord.js';

// What a pulled record takes beside its payload, so that a page of deletes is bounded too.
const ENVELOPE_BYTES = 130;
const CHANGING_COLUMNS = ['version', 'bytes', 'stamp', 'writer', 'settled', 'edits', 'forked_at', 'payload'];

const rowKey = (account, key) => `${account.id}/${key}`;

function contentOf({ key, stamp, payload }) {
  const [, entity, entityId] = key.split('/');
  return { entity, entityId, stamp, payload: JSON.parse(payload) };
}

const textOf = oncePerRecord(JSON.stringify);

export const textBytes = (record) => (record?.payload ? Buffer.byteLength(textOf(record.payload)) : 0);

/** What a record counts towards its account's quota: all that a sender can make grow. */
export const storedBytes = (record) =>
  record ? ENVELOPE_BYTES + textBytes(record) + JSON.stringify(record.settled).length + JSON.stringify(record.lineage).length : 0;

function toRow(account, record) {
  const { entity, entityId, version, stamp, writer, settled, lineage, forkedAt = null, payload } = record;
  return {
    key: rowKey(account, recordKey(entity, entityId)),
    account_id: account.id,
    version,
    bytes: ENVELOPE_BYTES + textBytes(record),
    stamp,
    writer,
    settled: JSON.stringify(settled),
    edits: JSON.stringify(lineage),
    forked_at: forkedAt,
    payload: payload && textOf(payload),
  };
}

/** A map from each of `keys` that is stored to its record. */
export async function readRecords(query, account, keys) {
  if (!keys.length) return new Map();
  const rows = await query
    .selectFrom('records')
    .selectAll()
    .where(
      'key',
      'in',
      keys.map((key) => rowKey(account, key)),
    )
    .execute();
  return new Map(
    rows.map((row) => {
      const record = {
        ...contentOf(row),
        version: row.version,
        writer: row.writer,
        settled: JSON.parse(row.settled),
        lineage: JSON.parse(row.edits),
        forkedAt: row.forked_at,
      };
      return [recordKey(record.entity, record.entityId), record];
    }),
  );
}

export async function writeRecords(transaction, account, records) {
  if (!records.length) return;
  await transaction
    .insertInto('records')
    .values(records.map((record) => toRow(account, record)))
    .onConflict((stored) =>
      stored
        .column('key')
        .doUpdateSet(({ ref }) => Object.fromEntries(CHANGING_COLUMNS.map((name) => [name, ref(`excluded.${name}`)]))),
    )
    .execute();
}

const inOrder = (query, account, after, upTo) =>
  query
    .selectFrom('records')
    .where('account_id', '=', account.id)
    .where('version', '>', after)
    .where('version', '<=', upTo)
    .orderBy('version');

/** The rows with a version after `after`, up to and with `upTo`. Their payloads are still text. */
export const readRows = (query, account, after, upTo) =>
  inOrder(query, account, after, upTo).select(['key', 'version', 'stamp', 'payload']).execute();

export const readRange = async (...range) => (await readRows(...range)).map(contentOf);

/** The version at which a page from `after` must end to fit in `maxBytes`: `upTo` if all fits. It holds at least one record. */
export async function endOfPage(query, account, after, upTo, maxBytes) {
  const moreThanFit = Math.floor(maxBytes / ENVELOPE_BYTES) + 2;
  const sizes = await inOrder(query, account, after, upTo).select(['version', 'bytes']).limit(moreThanFit).execute();
  let total = 0;
  const firstLeftOut = sizes.findIndex(({ bytes }, index) => (total += bytes) > maxBytes && index > 0);
  return firstLeftOut === -1 ? upTo : sizes[firstLeftOut - 1].version;
}
