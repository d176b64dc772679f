// What an export holds, on the server and in the app's ZIP alike.
import { ENTITIES, ENTITY_NAMES } from './entities.js';

const isWhole = (link) => link.contactId && link.productId;

/**
 * Takes live records of one entity, as `{ id, updatedAt, ...payload }`. A reference for which `isLive(entity, id)` is false
 * reads as null, and a link with a missing end is left out.
 */
export function exportRecords(entity, records, isLive) {
  const references = Object.entries(ENTITIES[entity]?.fields ?? {}).filter(([, field]) => field.entity);
  const resolved = records.map((record) => ({
    ...record,
    ...Object.fromEntries(references.map(([name, field]) => [name, isLive(field.entity, record[name]) ? record[name] : null])),
  }));
  return entity === 'contactProduct' ? resolved.filter(isWhole) : resolved;
}

/** Takes arrays of all live records by entity name, and gives one array for every entity, those of a later release included. */
export function exportData(recordsByEntity) {
  const recordsOf = (entity) => recordsByEntity[entity] ?? [];
  const liveIds = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, new Set(recordsOf(entity).map(({ id }) => id))]));
  const isLive = (entity, id) => liveIds[entity].has(id);
  const known = ENTITY_NAMES.map((entity) => [entity, exportRecords(entity, recordsOf(entity), isLive)]);
  return { ...recordsByEntity, ...Object.fromEntries(known) };
}
