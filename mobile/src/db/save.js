// The one road for a local write: each record is stored with its PendingChange, in one transaction.
import { allowance, upgradeNote } from '#common/plans.js';
import { applyEdits, SaveError } from '#common/records/applyEdits.js';
import { deleteDraft } from './drafts.js';
import { enqueue } from './pendingChanges.js';
import { rememberReplaced } from './restore/lineage.js';
import { readRows, writeRows } from './rows.js';

async function checkPlan(sql, account, entities) {
  for (const entity of entities) {
    const most = allowance(account.user.plan, entity);
    if (most === Infinity) continue;
    const beyond = await sql.all(
      'SELECT 1 FROM records WHERE account = ? AND entity = ? AND NOT deleted LIMIT 1 OFFSET ?',
      account.id,
      entity,
      most,
    );
    if (beyond.length) throw new SaveError('over_limit', upgradeNote(entity));
  }
}

/**
 * Saves all of the Edits (see `common/records/edits.js`) or none, and resolves after the commit with those that would
 * undo them. The draft named by `draftKey` goes in the same transaction.
 */
export const saveEdits = (account, edits, { draftKey } = {}) =>
  account.connection.write(async (sql) => {
    const stored = await readRows(sql, account, edits);
    const { rows: byKey, undo } = applyEdits(edits, stored, { now: account.now(), newId: account.newId });
    const rows = [...byKey.values()];
    const replaced = [...byKey.keys()].flatMap((key) => stored.get(key) ?? []);
    const added = new Set(
      [...byKey].flatMap(([key, row]) => (!row.deleted && (stored.get(key)?.deleted ?? true) ? row.entity : [])),
    );

    await rememberReplaced(sql, account, replaced);
    await writeRows(sql, account, rows);
    await checkPlan(sql, account, added);
    await enqueue(sql, account, rows);
    if (draftKey) await deleteDraft(sql, account, draftKey);
    if (rows.length) sql.afterCommit(() => account.emit({ saved: true }));
    return undo;
  });
