// What Edits make of stored Rows. Whatever one overwrites that its author had not seen is kept for Review.
import { OWN_CARD, validateOwnCard } from '../cards/publicCard.js';
import { adding } from './edits.js';
import { recordKey } from './entities.js';
import { descriptionOf, payloadOf, readPayload } from './reading.js';
import { describeErrors, sameContent, validate } from './validation.js';

/** A save that was refused. `code` is `invalid`, `over_limit` or `gone`, and the message is fit to show. */
export class SaveError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

const NEVER_REVIEWED = ['replacedVersion', OWN_CARD.entity];

const liveFields = (row) => (row && !row.deleted ? readPayload(row.entity, row.payload) : null);
const pick = (fields, names) => Object.fromEntries(names.map((name) => [name, fields[name] ?? null]));
const keeps = (after, value) =>
  Array.isArray(value) ? value.every((item) => after?.includes?.(item)) : sameContent(after, value);

/**
 * Whether going from `before` to `after`, which is null for a delete, erases a value that was not in the `original`.
 * Only what the save `found` counts, since its own earlier edits are no surprise to their author.
 */
function erasesUnseen(entity, { original, found, before, after }) {
  const { fields } = descriptionOf(entity);
  const isUnseen = (name) => !sameContent(found[name], original?.[name]) && sameContent(found[name], before?.[name]);
  const isErased = (name) => (after ? !keeps(after[name], found[name]) : found[name] !== null);
  return Object.keys(found).some((name) => !fields[name]?.isBookkeeping && isUnseen(name) && isErased(name));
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

/**
 * Applies `edits` to the `stored` Rows, a Map by record key, or throws a SaveError.
 * Gives the `rows` to write, by record key, and the edits that `undo` them.
 */
export function applyEdits(edits, stored, { now, newId }) {
  const rows = new Map();
  const removedIds = new Set();
  const keptForReview = new Set();
  const undo = [];

  function apply(edit) {
    const { entity, id, goesWith } = edit;
    if (edit.original === undefined) throw new TypeError(`An edit of a ${entity} must say what its author saw.`);
    const key = recordKey(entity, id);
    const row = rows.get(key) ?? stored.get(key);
    const before = liveFields(row);
    if (goesWith && !removedIds.has(before?.[goesWith])) return;
    if (edit.remove) removedIds.add(id);

    const original = edit.original && readPayload(entity, payloadOf(edit.original));
    const updatedAt = new Date(Math.max(now, row ? Date.parse(row.updatedAt) + 1 : 0)).toISOString();
    const outcome = outcomeOf(edit, before, original, updatedAt);
    if (!outcome) return;
    const { after } = outcome;
    const found = !NEVER_REVIEWED.includes(entity) && !keptForReview.has(key) && liveFields(stored.get(key));
    if (found && erasesUnseen(entity, { original, found, before, after })) {
      keptForReview.add(key);
      const editedAt = stored.get(key).updatedAt;
      apply(adding('replacedVersion', newId(), { entity, entityId: id, payload: found, base: original, editedAt }));
    }
    const { baseUpdatedAt = null, lostSince = null } = row ?? {};
    rows.set(key, { entity, id, payload: after ?? row.payload, deleted: !after, updatedAt, baseUpdatedAt, lostSince });
    undo.push(outcome.undo);
  }

  // Dependents come last, so that one which this very save gives another parent stays.
  for (const edit of edits) if (!edit.goesWith) apply(edit);
  for (const edit of edits) if (edit.goesWith) apply(edit);
  return { rows, undo: undo.reverse() };
}
