// The one road for a read. A record may be older than this release and lack fields, or newer and hold more than it knows.
import { ENTITIES, ENTITY_NAMES } from './entities.js';

const defaultsOf = ({ fields }) => Object.entries(fields).map(([name, { fallback = null }]) => [name, fallback]);
const DEFAULTS = new Map(ENTITY_NAMES.map((entity) => [entity, defaultsOf(ENTITIES[entity])]));

/** A stored payload with every field of its entity. What this release does not know is kept as it is. */
export function readPayload(entity, payload) {
  const fields = { ...payload };
  for (const [name, fallback] of DEFAULTS.get(entity) ?? []) fields[name] ??= fallback;
  return fields;
}

/** A record as screens and exports see it: its fields, `id` and `updatedAt`. */
export const readRecord = (entity, { id, updatedAt, payload }) => Object.assign(readPayload(entity, payload), { id, updatedAt });

export const payloadOf = ({ id, updatedAt, ...payload }) => payload;

/** `sampleOrder` as "Sample order". */
const nameInWords = (name) =>
  name
    .replace(/(?<=[a-z])(?=[A-Z])|_/g, ' ')
    .toLowerCase()
    .replace(/^./, (first) => first.toUpperCase());

/** The description of any entity. One of a later release is known only by its name. */
export const descriptionOf = (entity) => ENTITIES[entity] ?? { label: nameInWords(entity), titleField: 'name', fields: {} };

/** An entity's fields as `[name, field]`, then those that only these records have, whose kind is `unknown`. */
export function fieldsOf(entity, ...records) {
  const { fields } = descriptionOf(entity);
  const names = new Set([...Object.keys(fields), ...records.flatMap((record) => Object.keys(payloadOf(record ?? {})))]);
  return [...names].map((name) => [
    name,
    Object.hasOwn(fields, name) ? fields[name] : { kind: 'unknown', label: nameInWords(name) },
  ]);
}

/** The words for a value of a choice field. */
export const choiceLabel = ({ labels }, value) => (Object.hasOwn(labels, value) ? labels[value] : nameInWords(String(value)));

/** `{ value, label }` for each choice, and for the `present` value if it is one of a later release. */
export const choicesOf = (field, present) =>
  [...new Set([...Object.keys(field.labels), ...(present ? [present] : [])])].map((value) => ({
    value,
    label: choiceLabel(field, value),
  }));
