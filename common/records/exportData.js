// What an export holds, on the server and in the app's ZIP alike.
import { ENTITIES, ENTITY_NAMES } from './entities.js';

const isWhole = (link) => link.contactId && link.productId;

/**
 * Takes arrays of live records, as `{ id, updatedAt, ...payload }`, by entity name, and gives one array for every entity,
 * those of a later release included.
 * A reference to a record that is not among them reads as null, and a link with a missing end is left out.
 */
export function exportData(recordsByEntity) {
  const recordsOf = (entity) => recordsByEntity[entity] ?? [];
  const liveIds = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, new Set(recordsOf(entity).map(({ id }) => id))]));

  function resolved(entity) {
    const references = Object.entries(ENTITIES[entity].fields).filter(([, field]) => field.entity);
    return recordsOf(entity).map((record) => ({
      ...record,
      ...Object.fromEntries(
        references.map(([name, field]) => [name, liveIds[field.entity].has(record[name]) ? record[name] : null]),
      ),
    }));
  }

  const data = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, resolved(entity)]));
  return { ...recordsByEntity, ...data, contactProduct: data.contactProduct.filter(isWhole) };
}
