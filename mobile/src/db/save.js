// The one road for a local write: validate, then store each record with its PendingChange in one transaction.
import { OWN_CARD, validateOwnCard } from '#common/cards/publicCard.js';
import { ENTITIES, recordKey } from '#common/records/entities.js';
import { allowance, upgradeNote } from '#common/plans.js';
import { describeErrors, sameContent, validate } from '#common/records/validation.js';
import { forgetReplaced, rememberReplaced } from './restore/lineage.js';
import { findDependents } from './dependents.js';
import { deleteDraft } from './drafts.js';
import { enqueue } from './pendingChanges.js';
import { readRows, writeRows } from './rows.js';

/** A save that was refused. `code` is `invalid`, `over_limit` or `gone`, and the message is fit to show. */
export class SaveError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

const livePayload = (row) => (row && !row.deleted ? row.payload : null);
const pick = (record, names) => Object.fromEntries(names.map((name) => [name, record[name] ?? null]));

function editedPayload({ entity, original }, row, patch, stamp) {
  const start = livePayload(row) ?? original ?? (ENTITIES[entity]?.fields.createdAt && { createdAt: stamp });
  const input = { ...start, ...patch };
  const { payload, errors } = entity === OWN_CARD.entity ? validateOwnCard(input) : validate(entity, input);
  if (errors && row?.deleted) throw new SaveError('gone', `This ${ENTITIES[entity].label.toLowerCase()} has been deleted.`);
  if (errors) throw new SaveError('invalid', describeErrors(entity, errors));
  return payload;
}

/** The row after one edit and the edit that takes it back, or null if it changes nothing. */
function applyEdit(edit, row, now) {
  const { entity, id, original } = edit;
  const before = livePayload(row);
  const updatedAt = new Date(Math.max(now, row ? Date.parse(row.updatedAt) + 1 : 0)).toISOString();
  const next = { entity, id, updatedAt, baseUpdatedAt: row?.baseUpdatedAt ?? null, lostSince: row?.lostSince ?? null };
  if (edit.remove) return before && { row: { ...next, payload: before, deleted: true }, undo: { entity, id, fields: before } };

  const patch = typeof edit.fields === 'function' ? edit.fields(before ?? {}) : edit.fields;
  const payload = editedPayload(edit, row, patch, updatedAt);
  if (sameContent(payload, before)) return null;
  const touched = Object.keys(patch);
  // A pull changed the same field while the form was open. The user never saw that version, so the server must keep it for Review.
  if (before && original && !sameContent(pick(before, touched), pick(original, touched)))
    Object.assign(next, { baseUpdatedAt: null, overwritesUnseen: true });
  return {
    row: { ...next, payload, deleted: false },
    undo: before ? { entity, id, fields: pick(before, touched) } : { entity, id, remove: true },
  };
}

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

async function withDependents(sql, account, edits) {
  const all = [];
  for (const edit of edits) {
    all.push([edit]);
    if (edit.remove) all.push((await findDependents(sql, account, edit)).map((dependent) => ({ ...dependent, remove: true })));
  }
  return all.flat();
}

/**
 * Saves all of the edits or none, and resolves after the commit with the edits that would undo them.
 *
 * `{ entity, id, fields }` creates the record or lays `fields` over it as it is now. `fields` may be a function of
 * its present fields. A form adds `original`, the record as it opened, which stands in if that was deleted meanwhile.
 * `{ entity, id, remove: true }` deletes the record and its dependents.
 * The draft named by `draftKey` goes in the same transaction.
 */
export const saveEdits = (account, edits, { draftKey } = {}) =>
  account.connection.write(async (sql) => {
    const all = await withDependents(sql, account, edits);
    const stored = await readRows(sql, account, all);
    const now = account.now();
    const written = new Map();
    const added = new Set();
    const undo = [];

    for (const edit of all) {
      const key = recordKey(edit.entity, edit.id);
      const row = written.get(key) ?? stored.get(key);
      const outcome = applyEdit(edit, row, now);
      if (!outcome) continue;
      if (!livePayload(row)) added.add(edit.entity);
      written.set(key, outcome.row);
      undo.push(outcome.undo);
    }

    const rows = [...written.values()];
    await rememberReplaced(
      sql,
      account,
      [...written.keys()].flatMap((key) => stored.get(key) ?? []),
    );
    await forgetReplaced(
      sql,
      account,
      rows.filter((row) => row.overwritesUnseen),
    );
    await writeRows(sql, account, rows);
    await checkPlan(sql, account, added);
    await enqueue(sql, account, rows);
    if (draftKey) await deleteDraft(sql, account, draftKey);
    if (rows.length) sql.afterCommit(() => account.emit({ saved: true }));
    return undo.reverse();
  });
