import { z } from 'zod';
import { ENTITIES, ENTITY_NAMES } from './entities.js';
import { LIMITS } from '../limits.js';

// These travel beside a payload, or come from the token.
const ENVELOPE_FIELDS = new Set(['id', 'ownerId', 'updatedAt', 'deleted', '__proto__']);
const MOST_NESTING = 8;

const schemaOf = ({ fields }) =>
  z.object(Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.schema])));
const SCHEMAS = Object.fromEntries(ENTITY_NAMES.map((name) => [name, schemaOf(ENTITIES[name])]));

const isObject = (value) => typeof value === 'object' && value !== null;
const nestsWithin = (value, levels) =>
  !isObject(value) || (levels > 0 && Object.values(value).every((inner) => nestsWithin(inner, levels - 1)));

/** Fields of a newer release, which are carried along untouched. */
function unknownFields(entity, input) {
  const { fields } = ENTITIES[entity];
  const names = Object.keys(input).filter((name) => !Object.hasOwn(fields, name) && !ENVELOPE_FIELDS.has(name));
  return names.length ? Object.fromEntries(names.map((name) => [name, input[name]])) : null;
}

/** The known fields that this release would refuse, though they are as `stored`: a later release wrote them. */
function laterValues(issues, input, stored) {
  const isAsStored = (name) => stored[name] != null && sameContent(stored[name], input[name]);
  return Object.fromEntries(issues.flatMap(({ path: [name] }) => (isAsStored(name) ? [[name, input[name]]] : [])));
}

function parse(entity, input, stored) {
  const schema = SCHEMAS[entity];
  const result = schema.safeParse(input);
  if (result.success || !stored) return result;
  const later = laterValues(result.error.issues, input, stored);
  const { data, error } = schema.omit(Object.fromEntries(Object.keys(later).map((name) => [name, true]))).safeParse(input);
  return { data: data && { ...data, ...later }, error };
}

/**
 * Checks a record's fields and fills in defaults. A value that is as `stored` passes, whoever wrote it.
 * Gives `{ payload }`, or `{ errors }` with a plain message for each bad field.
 */
export function validate(entity, input, stored) {
  if (!isObject(input) || Array.isArray(input)) return { errors: { record: 'The record has no fields.' } };
  if (!ENTITIES[entity]) return { payload: input };
  const { data, error } = parse(entity, input, stored);
  const crossErrors = ENTITIES[entity].crossCheck?.(data ?? input);
  if (error || crossErrors) {
    const fieldErrors = (error?.issues ?? []).map(({ path, message }) => [path[0], message]).reverse();
    return { errors: { ...crossErrors, ...Object.fromEntries(fieldErrors) } };
  }
  const unknown = unknownFields(entity, input);
  if (
    !nestsWithin([data.payload, data.base, unknown], MOST_NESTING) ||
    (unknown && JSON.stringify(unknown).length > LIMITS.unknownFieldsLength)
  ) {
    return { errors: { record: 'The record holds too much unrecognised data.' } };
  }
  return { payload: unknown ? { ...data, ...unknown } : data };
}

/** The first of `validate`'s errors as one sentence that names its field. */
export function describeErrors(entity, errors) {
  const [name, message] = Object.entries(errors)[0];
  const label = ENTITIES[entity]?.fields[name]?.label;
  return label ? `${label}: ${message}` : message;
}

/** Deep equality of JSON values, in which a missing field and null are the same. */
export function sameContent(a, b) {
  if (!isObject(a) || !isObject(b)) return (a ?? null) === (b ?? null);
  if (Array.isArray(a) !== Array.isArray(b)) return false;
  return Object.keys(a).every((key) => sameContent(a[key], b[key])) && Object.keys(b).every((key) => key in a || b[key] == null);
}
