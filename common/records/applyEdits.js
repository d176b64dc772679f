// What Edits make of stored Rows. Whatever one overwrites that its author had not seen is kept for Review.
import { OWN_CARD, validateOwnCard } from '../cards/publicCard.js';
import { changedFields, pick } from './changes.js';
import { adding, derivedId } from './edits.js';
import { recordKey } from './entities.js';
import { descriptionOf, payloadOf, readPayload } from './reading.js';
import { describeErrors, sameContent, validate } from './validation.js';

/** A save that was refused. `code` is `invalid`, `over_limit`, `gone` or `cancelled`, and the message is fit to show. */
export class SaveError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

const NEVER_REVIEWED = ['replacedVersion', OWN_CARD.entity];

const liveFields = (row) => (row && !row.deleted ? readPayload(row.entity, row.payload) : null);

function keeps(after, value, kind) {
  if (Array.isArray(value)) return value.every((item) => after?.includes?.(item));
  return (kind === 'notes' && value && after?.includes(value)) || sameContent(after, value);
}

/**
 * The fields in which going from `before` to `after`, which is null for a delete, erases a value that was not in the `original`.
 * Only what the save `found` counts, since its own earlier edits are no surprise to their author.
 */
function erasedUnseen(entity, { original, found, before, after }) {
  const { fields } = descriptionOf(entity);
  const isErased = (name) => (after ? !keeps(after[name], found[name], fields[name]?.kind) : found[name] != null);
  return changedFields(entity, found, original ?? {}).filter(
    (name) => sameContent(found[name], before?.[name]) && isErased(name),
  );
}

/**
 * The base to keep with an erased version. The `original` may have lost a conflict since, so it is no sure ancestor of what
 * was `found`: only the erased fields count as changed, and no words or items as removed.
 */
function baseFor(entity, original, found, erased) {
  const { fields } = descriptionOf(entity);
  function isAncestor(name) {
    const { kind, fallback } = fields[name] ?? {};
    if (['list', 'notes'].includes(kind)) return keeps(found[name], original[name], kind);
    // An empty base would hide a value that was cleared, or that is its field's default.
    return found[name] == null || fallback != null;
  }
  return { ...found, ...Object.fromEntries(erased.map((name) => [name, isAncestor(name) ? original[name] : null])) };
}

function checked({ entity, restores }, start, patch, stamp) {
  const input = { ...(start ?? (descriptionOf(entity).fields.createdAt && { createdAt: stamp })), ...patch };
  const { payload, errors } =
    entity === OWN_CARD.entity ? validateOwnCard(input) : validate(entity, input, restores ? input : start);
  if (errors) throw new SaveError('invalid', describeErrors(entity, errors));
  return payload;
}

/** The record's fields `after` one edit, null once deleted, and the edit that takes it back. Null if it changes nothing. */
function outcomeOf(edit, before, original, stamp) {
  const { entity, id } = edit;
  const undoing = (after, change) => ({ after, undo: { entity, id, original: after, restores: true, ...change } });
  if (edit.remove) return before && undoing(null, { fields: before });

  if (!before && original && !edit.revives) {
    if (edit.restores) return null;
    throw new SaveError('gone', `This ${descriptionOf(entity).label.toLowerCase()} has been deleted.`);
  }
  const start = before ?? original;
  const after = checked(edit, start, typeof edit.fields === 'function' ? edit.fields(start ?? {}) : edit.fields, stamp);
  if (!before) return undoing(after, { remove: true });
  const changed = Object.keys(after).filter((name) => !sameContent(after[name], before[name]));
  return changed.length ? undoing(after, { fields: pick(before, changed) }) : null;
}

/** Tells every device that the delete in this Row was taken back. */
const notingReturn = ({ entity, id: entityId, updatedAt: editedAt }) =>
  adding('replacedVersion', derivedId(entityId, 'back', editedAt), { entity, entityId, editedAt, deleted: true, isHeld: true });

/** Dependents come last, so that one which this very save gives another parent stays. */
export const inApplyingOrder = (edits) => [
  ...edits.filter(({ goesWith }) => !goesWith),
  ...edits.filter(({ goesWith }) => goesWith),
];

/**
 * One save, which may come in slices. `apply(edits, stored)` takes their stored Rows and gives those to write, both by
 * record key, or throws a SaveError. `undo()` gives the edits that take the whole save back.
 */
export function startSave({ now, newId }) {
  // For each record that was touched, its fields and stamp as the save found them.
  const asFound = new Map();
  // When each record was deleted. Its dependents get the same stamp, which tells later what went with it.
  const removedAt = new Map();
  const undo = [];

  function applyOne(edit, stored, rows) {
    const { entity, id, goesWith } = edit;
    if (edit.original === undefined) throw new TypeError(`An edit of a ${entity} must say what its author saw.`);
    const key = recordKey(entity, id);
    const row = rows.get(key) ?? stored.get(key);
    const before = liveFields(row);
    if (goesWith && !removedAt.has(before?.[goesWith])) return;
    const stamp = Math.max(goesWith ? removedAt.get(before[goesWith]) : now, row ? Date.parse(row.updatedAt) + 1 : 0);
    if (edit.remove) removedAt.set(id, stamp);

    const original = edit.original && readPayload(entity, payloadOf(edit.original));
    const updatedAt = new Date(stamp).toISOString();
    const outcome = outcomeOf(edit, before, original, updatedAt);
    if (!outcome) return;
    const { after } = outcome;
    if (!asFound.has(key)) asFound.set(key, { found: !NEVER_REVIEWED.includes(entity) && before, editedAt: row?.updatedAt });
    const { found, editedAt } = asFound.get(key);
    const erased = found ? erasedUnseen(entity, { original, found, before, after }) : [];
    if (erased.length) {
      const base = original && baseFor(entity, original, found, erased);
      applyOne(adding('replacedVersion', newId(), { entity, entityId: id, payload: found, base, editedAt }), stored, rows);
    }
    if (edit.revives && row?.deleted && !NEVER_REVIEWED.includes(entity)) applyOne(notingReturn(row), stored, rows);
    const { baseUpdatedAt = null, lostSince = null } = row ?? {};
    rows.set(key, { entity, id, payload: after ?? row.payload, deleted: !after, updatedAt, baseUpdatedAt, lostSince });
    undo.push(outcome.undo);
  }

  return {
    apply(edits, stored) {
      const rows = new Map();
      for (const edit of edits) applyOne(edit, stored, rows);
      return rows;
    },
    undo: () => [...undo].reverse(),
  };
}
