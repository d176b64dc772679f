// Fingerprints of the versions that each record has had on this device. A change names them in `replaces`, so that the
// server can tell a version that was knowingly overwritten from one that must be kept for Review.
import { recordKey } from '#common/records/entities.js';
import { fingerprint, FINGERPRINTS_KEPT } from '#common/sync/fingerprint.js';
import { keyList } from '../rows.js';

const LISTED = 'json_each(?) k CROSS JOIN lineage l ON l.account = ? AND l.entity = k.value ->> 0 AND l.id = k.value ->> 1';

/** Takes stored rows that are being overwritten. Call it before their new change is queued. */
export async function rememberOverwritten(sql, account, rows) {
  if (!rows.length) return;
  await sql.run(
    `INSERT INTO lineage (account, entity, id, fingerprint, position)
     SELECT ?, k.value ->> 0, k.value ->> 1, k.value ->> 2, p.position FROM json_each(?) k
     LEFT JOIN pending_changes p ON p.account = ? AND p.entity = k.value ->> 0 AND p.entity_id = k.value ->> 1`,
    account.id,
    JSON.stringify(rows.map(({ entity, id, payload, deleted }) => [entity, id, fingerprint(deleted ? null : payload)])),
    account.id,
  );
}

/** Takes stored rows over which a pull writes. One that is in doubt is only being confirmed. */
export const rememberReplaced = (sql, account, rows) =>
  rememberOverwritten(
    sql,
    account,
    rows.filter((row) => !row.lostSince),
  );

/** These changes no longer name their earlier saves, since the same content on the server would be a later version. */
export const forgetUnsentSaves = (sql, account, changes) =>
  sql.run(`UPDATE lineage SET position = NULL WHERE rowid IN (SELECT l.rowid FROM ${LISTED})`, keyList(changes), account.id);

/**
 * Adds `replaces` to waiting changes. The server knows a record's history up to the change's base, so only the saves
 * since then are named, unless a restore has put that history in doubt.
 */
export async function withReplaced(sql, account, changes) {
  const byKey = new Map(changes.map((change) => [recordKey(change.entity, change.id), { ...change, replaces: [] }]));
  const rows = await sql.all(
    `SELECT l.entity, l.id, l.fingerprint, l.position FROM ${LISTED} ORDER BY l.rowid`,
    keyList(changes),
    account.id,
  );
  for (const row of rows) {
    const change = byKey.get(recordKey(row.entity, row.id));
    if (change.lostSince || row.position === change.position) change.replaces.push(row.fingerprint);
  }
  return [...byKey.values()].map((change) => ({ ...change, replaces: change.replaces.slice(-FINGERPRINTS_KEPT) }));
}
