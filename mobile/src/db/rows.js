// Bulk reads and writes of one account's rows. Lists travel as one JSON value, which in a browser is 20 times faster than a call per row.
import { recordKey } from '#common/records/entities.js';
import { readRecord } from '#common/records/reading.js';

/**
 * @typedef {object} Row a record as this device stores it
 * @property {string} entity
 * @property {string} id
 * @property {object | null} payload its fields; null once its delete is acknowledged
 * @property {boolean} deleted
 * @property {string} updatedAt the stamp of this version
 * @property {string | null} baseUpdatedAt the server's last stamp that this device took; null if it never had one
 * @property {string | null} lostSince set while the server may have lost this version: see `restore/doubt.js`
 */

export const keyList = (rows) => JSON.stringify(rows.map(({ entity, id }) => [entity, id]));

/** Joins `keyList` in the first parameter to the account's `records r`. CROSS keeps the short list on the outside. */
export const LISTED_RECORDS =
  'json_each(?) k CROSS JOIN records r ON r.account = ? AND r.entity = k.value ->> 0 AND r.id = k.value ->> 1';
export const ITS_CHANGE = 'p.account = r.account AND p.entity = r.entity AND p.entity_id = r.id';
export const ROW_COLUMNS =
  'r.entity, r.id, r.payload, r.deleted, r.updated_at AS updatedAt, r.base_updated_at AS baseUpdatedAt, r.lost_since AS lostSince';

export const parseRow = (row) => ({ ...row, payload: JSON.parse(row.payload) });

/** The stored rows for these `{ entity, id }`, by record key. `seq` is null unless a change is waiting. */
export async function readRows(sql, account, keys) {
  if (!keys.length) return new Map();
  const rows = await sql.all(
    `SELECT ${ROW_COLUMNS}, p.seq FROM ${LISTED_RECORDS} LEFT JOIN pending_changes p ON ${ITS_CHANGE}`,
    keyList(keys),
    account.id,
  );
  return new Map(rows.map((row) => [recordKey(row.entity, row.id), parseRow(row)]));
}

export async function writeRows(sql, account, rows) {
  if (!rows.length) return;
  const values = rows.map((row) => [
    row.entity,
    row.id,
    row.payload,
    Number(row.deleted),
    row.updatedAt,
    row.baseUpdatedAt,
    row.lostSince,
  ]);
  await sql.run(
    `INSERT INTO records (account, entity, id, payload, deleted, updated_at, base_updated_at, lost_since)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET payload = excluded.payload, deleted = excluded.deleted, updated_at = excluded.updated_at,
       base_updated_at = excluded.base_updated_at, lost_since = excluded.lost_since`,
    account.id,
    JSON.stringify(values),
  );
  sql.afterCommit(() =>
    account.emit({
      records: rows.map((row) => ({ entity: row.entity, id: row.id, record: row.deleted ? null : readRecord(row.entity, row) })),
    }),
  );
}

/** The names of the entities that have rows, a later release's included. Each costs one step in the index. */
export const storedEntities = (account) =>
  account.connection.read(async (sql) => {
    const rows = await sql.all(
      `WITH RECURSIVE names (entity) AS (
         SELECT '' UNION ALL
         SELECT (SELECT min(entity) FROM records WHERE account = ? AND entity > names.entity) FROM names WHERE entity IS NOT NULL
       ) SELECT entity FROM names WHERE entity > ''`,
      account.id,
    );
    return rows.map(({ entity }) => entity);
  });

const PAGE_ROWS = 2000;

/** Emits an entity's live records, a page to a turn, so that saves can slip in between. */
export async function loadRecords(account, entity) {
  for (let after = 0; after !== null;) {
    after = await account.connection.read(async (sql) => {
      const [{ page, last, count }] = await sql.all(
        `SELECT '[' || group_concat('["' || id || '","' || updated_at || '",' || payload || ']') || ']' AS page, max(rowid) AS last, count(*) AS count
         FROM (SELECT rowid, id, updated_at, payload FROM records INDEXED BY records_by_age
               WHERE account = ? AND entity = ? AND rowid > ? AND NOT deleted ORDER BY rowid LIMIT ${PAGE_ROWS})`,
        account.id,
        entity,
        after,
      );
      if (count)
        account.emit({
          records: JSON.parse(page).map(([id, updatedAt, payload]) => ({
            entity,
            id,
            record: readRecord(entity, { id, updatedAt, payload }),
          })),
        });
      return count === PAGE_ROWS ? last : null;
    });
  }
}
