// Data that this device holds for the same person under another server address or account id.
import { recordKey } from '#common/records/entities.js';
import { carryingEdits } from '#common/review/copies.js';
import { carryDrafts } from './drafts.js';
import { ITS_CHANGE, parseRow, readRows, ROW_COLUMNS } from './rows.js';
import { writeEdits } from './save.js';

/** What the copy held of records that the account has deleted is dealt with as if this device had just purged it. */
const carryPurged = (sql, account, copy) =>
  sql.run(
    `UPDATE records SET purged_payload = coalesce(c.payload, c.purged_payload) FROM records c
     WHERE records.account = ? AND records.deleted AND records.purged_payload IS NULL
       AND c.account = ? AND c.entity = records.entity AND c.id = records.id`,
    account.id,
    copy.id,
  );

/**
 * Brings the records and drafts of `copy` into the account, all or none, and leaves the copy as it is.
 * What the plan has no room for is kept too, and waits like any change that is over the limit.
 */
export async function bringIn(account, copy) {
  await account.connection.write(async (sql) => {
    const found = await sql.all(
      `SELECT ${ROW_COLUMNS}, r.base_payload AS base, p.seq IS NOT NULL AS isUnsent
       FROM records r LEFT JOIN pending_changes p ON ${ITS_CHANGE} WHERE r.account = ? ORDER BY r.rowid`,
      copy.id,
    );
    const rows = found.map((row) => ({ ...parseRow(row), base: JSON.parse(row.base) }));
    const own = await readRows(sql, account, rows);
    const isSameAccount = copy.user.id === account.user.id;
    const edits = rows.flatMap((row) => carryingEdits(row, own.get(recordKey(row.entity, row.id)), isSameAccount));
    await writeEdits(sql, account, edits);
    await carryPurged(sql, account, copy);
    await carryDrafts(sql, account, copy);
    sql.afterCommit(() => account.emit({ saved: true }));
  });
}
