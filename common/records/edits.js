// What a writer hands to `save`. Every Edit says what its author was looking at.
import { v5 as nameBasedUuid } from 'uuid';
import { ENTITY_NAMES, PARENTS } from './entities.js';

/**
 * @typedef {object} Edit
 * @property {string} entity
 * @property {string} id
 * @property {object | null} original the record as its author saw it, or null if they saw none
 * @property {object | function} [fields] laid over the record as it is at the commit; a function gets its fields then
 * @property {boolean} [remove] deletes the record
 * @property {string} [goesWith] limits a delete to a record whose field of this name still points at a deleted one
 * @property {boolean} [revives] the author knows that the record may have been deleted, and wants it back with all that went with it
 * @property {boolean} [restores] the fields are those of a stored version, so they pass even if a later release wrote them
 */

export const adding = (entity, id, fields) => ({ entity, id, original: null, fields });

export const changing = (entity, original, fields) => ({ entity, id: original.id, original, fields });

/** Deletes this record alone. `removingWithDependents` takes what belongs to it too. */
export const removing = (entity, original) => ({ entity, id: original.id, original, remove: true });

/**
 * Deletes a record, then its children, theirs, and the Review entries of them all, as far as `records` shows them.
 * `records` holds a Map from id to live record for each entity. What its author could not see survives.
 */
export function removingWithDependents(records, entity, original) {
  const edits = [removing(entity, original)];
  const leaving = new Set([original.id]);
  function collect(child, field) {
    for (const record of records[child].values()) {
      if (!leaving.has(record[field]) || leaving.has(record.id)) continue;
      leaving.add(record.id);
      edits.push({ ...removing(child, record), goesWith: field });
    }
  }
  for (const child of ENTITY_NAMES) for (const { field } of PARENTS[child]) collect(child, field);
  collect('replacedVersion', 'entityId');
  return edits;
}

const ID_NAMESPACE = '6f1d0c52-8a3b-4e7f-9c21-5b7e4d90a3c8';

/** The same id on every device, so that two devices doing the same thing make one record. */
export const derivedId = (...parts) => nameBasedUuid(parts.join('/'), ID_NAMESPACE);

export const linkEdit = (contactId, productId) =>
  adding('contactProduct', derivedId(contactId, productId), { contactId, productId });
