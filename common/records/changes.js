// What differs between two versions of one record.
import { fieldsOf } from './reading.js';
import { sameContent } from './validation.js';

const differing = (entity, a, b, isBookkeeping) =>
  fieldsOf(entity, a, b).flatMap(([name, field]) =>
    Boolean(field.isBookkeeping) === isBookkeeping && !sameContent(a[name], b[name]) ? name : [],
  );

/** The names of the fields that differ, but for those that the app keeps by itself. */
export const changedFields = (entity, a, b) => differing(entity, a, b, false);

export const changedBookkeeping = (entity, a, b) => differing(entity, a, b, true);

export const pick = (fields, names) => Object.fromEntries(names.map((name) => [name, fields[name] ?? null]));
