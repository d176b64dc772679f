// The PendingChange table: one row for each record that is waiting, in the order that they were first saved.
import { ITS_CHANGE, keyList, LISTED_RECORDS, parseRow, ROW_COLUMNS } from './rows.js';

/**
 * @typedef {object} Change a waiting Row, with its place in the queue
 * @property {number} position its place, which later saves keep
 * @property {number} seq the number of its latest save
 * @property {string | null} lastError
 * @property {number} bytes the size of its payload
 * @property {number[]} [replaces] in a batch, the fingerprints of the versions that it overwrote
 */

const CHANGES = `pending_changes p CROSS JOIN records r ON ${ITS_CHANGE}`;
// Each write returns these, to spare a second statement. `removed` is JSON for a delete, and null for any other change.
const NOTICE_COLUMNS = `entity, entity_id AS id, status, attempts, last_error AS lastError,
  (SELECT coalesce(payload, 'null') FROM records r WHERE deleted AND r.account = pending_changes.account
   AND r.entity = pending_changes.entity AND r.id = entity_id) AS removed`;

/** What the app is told of a waiting change. A delete carries the fields that it removes, so that it can be named. */
const toNotice = ({ entity, id, removed, status, attempts, lastError }) => ({
  entity,
  id,
  change: { entity, id, op: removed ? 'delete' : 'upsert', removed: JSON.parse(removed), status, attempts, lastError },
});

export const loadChanges = (account) =>
  account.connection.read(async (sql) => {
    const rows = await sql.all(`SELECT ${NOTICE_COLUMNS} FROM pending_changes WHERE account = ? ORDER BY position`, account.id);
    account.emit({ pending: rows.map(toNotice) });
  });

async function writeAndAnnounce(sql, account, statement, ...values) {
  const rows = await sql.all(`${statement} RETURNING ${NOTICE_COLUMNS}`, ...values);
  sql.afterCommit(() => account.emit({ pending: rows.map(toNotice) }));
}

/** Queues these `{ entity, id }` as one save. A record that is already waiting keeps its place and its failed attempts. */
export async function enqueue(sql, account, keys) {
  if (!keys.length) return;
  await writeAndAnnounce(
    sql,
    account,
    `INSERT INTO pending_changes (account, entity, entity_id, seq) SELECT ?, value ->> 0, value ->> 1, ? FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET seq = excluded.seq, status = 'queued', last_error = iif(status = 'queued', last_error, NULL)`,
    account.id,
    account.saveNumbers.next(account.now()),
    keyList(keys),
  );
}

/** Waiting changes of one status with their rows, oldest first. `cards` picks the owner's card in place of the records. */
export async function readChanges(sql, account, { status, limit = -1, cards = false }) {
  const rows = await sql.all(
    `SELECT ${ROW_COLUMNS}, p.position, p.seq, p.last_error AS lastError, coalesce(length(CAST(r.payload AS BLOB)), 0) AS bytes FROM ${CHANGES}
     WHERE p.account = ? AND p.status = ? AND (p.entity = 'publicCard') = ${Number(cards)} ORDER BY p.position LIMIT ${Number(limit)}`,
    account.id,
    status,
  );
  return rows.map(parseRow);
}

// A change that was saved again since it was read has a new seq, and is left alone.
const AS_READ = '(position, seq) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';
const asRead = (changes) => JSON.stringify(changes.map(({ position, seq }) => [position, seq]));

async function update(sql, account, changes, assignments, ...values) {
  if (!changes.length) return;
  await writeAndAnnounce(sql, account, `UPDATE pending_changes SET ${assignments} WHERE ${AS_READ}`, ...values, asRead(changes));
}

export const setStatus = (sql, account, changes, status, message = null) =>
  update(sql, account, changes, 'status = ?, attempts = 0, last_error = ?', status, message);

export const countFailure = (sql, account, changes, message) =>
  update(sql, account, changes, 'attempts = attempts + 1, last_error = ?', message);

/** Drops changes that the server now holds, and purges what they deleted. */
export async function acknowledge(sql, account, changes) {
  if (!changes.length) return;
  await account.saveNumbers.keep(sql);
  const settled = await sql.all(
    `DELETE FROM pending_changes WHERE ${AS_READ} RETURNING entity, entity_id AS id`,
    asRead(changes),
  );
  await sql.run(
    `UPDATE records SET base_updated_at = updated_at, lost_since = NULL, payload = iif(deleted, NULL, payload)
     WHERE rowid IN (SELECT r.rowid FROM ${LISTED_RECORDS})`,
    keyList(settled),
    account.id,
  );
  sql.afterCommit(() => account.emit({ pending: settled.map(({ entity, id }) => ({ entity, id, change: null })) }));
}
