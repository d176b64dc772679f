// The one road for a local write: each record is stored with its PendingChange, in one transaction.
import { allowance, upgradeNote } from '#common/plans.js';
import { inApplyingOrder, SaveError, startSave } from '#common/records/applyEdits.js';
import { deleteDraft } from './drafts.js';
import { enqueue } from './pendingChanges.js';
import { rememberOverwritten } from './restore/lineage.js';
import { readRows, writeRows } from './rows.js';

// Few enough that the screen can answer between two slices of a large save.
const SLICE = 1000;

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

/** `saveEdits` within a transaction that is already open, whatever the plan. Gives the `undo` and the entities `added` to. */
export async function writeEdits(sql, account, edits, { signal, onProgress } = {}) {
  const save = startSave({ now: account.now(), newId: account.newId });
  const ordered = inApplyingOrder(edits);
  const added = new Set();
  for (let done = 0; done < ordered.length; done += SLICE) {
    const slice = ordered.slice(done, done + SLICE);
    const stored = await readRows(sql, account, slice);
    const byKey = save.apply(slice, stored);
    const rows = [...byKey.values()];
    const replaced = [...byKey.keys()].flatMap((key) => stored.get(key) ?? []);
    for (const [key, row] of byKey) if (!row.deleted && (stored.get(key)?.deleted ?? true)) added.add(row.entity);

    await rememberOverwritten(sql, account, replaced);
    await writeRows(sql, account, rows);
    await enqueue(sql, account, rows);
    onProgress?.((done + slice.length) / ordered.length);
    if (signal?.aborted) throw new SaveError('cancelled', 'Cancelled. Nothing was saved.');
  }
  return { undo: save.undo(), added };
}

/**
 * Saves all of the Edits (see `common/records/edits.js`) or none, and resolves after the commit with those that would
 * undo them. The draft named by `draftKey` goes in the same transaction. A large save tells `onProgress` the share that
 * is done, and an aborted `signal` takes it all back.
 */
export const saveEdits = (account, edits, { draftKey, ...watchers } = {}) =>
  account.connection.write(async (sql) => {
    const { undo, added } = await writeEdits(sql, account, edits, watchers);
    await checkPlan(sql, account, added);
    if (draftKey) await deleteDraft(sql, account, draftKey);
    if (undo.length) sql.afterCommit(() => account.emit({ saved: true }));
    return undo;
  });
