// A form edits one record of each of its entities. Its values are `{ [entity]: typed fields }`.
import { formerlyAfter } from '#common/records/booths.js';
import { ENTITIES } from '#common/records/entities.js';
import { mergeSurvivors } from '#common/records/merge.js';
import { fromTyped, toTyped } from '#common/input/typedInput.js';
import { sameContent } from '#common/records/validation.js';
import { newId } from '#services/ids.js';

export const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));
const only = (object, keep) => Object.fromEntries(Object.entries(object).filter(([key]) => keep(key)));

/** Fixes what the form starts from. `original` keeps the values that the user saw when they typed over them, in a draft too. */
export function openPart(entity, { id, defaults = {}, extras }, records, draft) {
  const drafted = draft?.parts[entity];
  // What was typed for a new record is never laid over a stored one.
  const recordId = drafted ? drafted.original?.id : id;
  const record = records[entity].get(recordId) ?? drafted?.original;
  const initial = { ...toTyped(entity, record ?? defaults), ...(typeof extras === 'function' ? extras(record) : extras) };
  const original = record && { ...record, ...(drafted?.original && only(drafted.original, (name) => name in drafted.typed)) };
  // A draft keeps its id, so that it is one record wherever it is saved, and others can point at it meanwhile.
  const draftedId = records[entity].has(drafted?.id) ? undefined : drafted?.id;
  return {
    id: record ? recordId : (draftedId ?? newId()),
    isMissing: Boolean(recordId) && !record,
    original,
    initial,
    typed: { ...initial, ...drafted?.typed },
  };
}

// An empty box in a list is not input.
const withoutBlanks = (value) => (Array.isArray(value) ? value.filter(Boolean) : value);
export const changedValues = (part, typed) => only(typed, (name) => !sameContent(withoutBlanks(typed[name]), part.initial[name]));

export const isTouched = (part, typed) => Object.keys(changedValues(part, typed)).length > 0;

/** What a new record must not lose unnoticed, as `{ field, entity, isRequired }`: its show, and a parent that it needs. */
export const anchorsOf = (subject) =>
  Object.entries(ENTITIES[subject].fields)
    .filter(([, { entity, isParent, isRequired }]) => entity === 'exhibition' || (isParent && isRequired))
    .map(([field, { entity, isRequired }]) => ({ field, entity, isRequired }));

// What points at a merged-away record is handed to its survivor.
const leadsSomewhere = (records, entity, id) => records[entity].has(id) || mergeSurvivors(records).has(id);

export const isLost = ({ entity, isRequired }, id, records) => Boolean(id || isRequired) && !leadsSomewhere(records, entity, id);

/** The edit that saves a part: all of a new record, and of a stored one only what the user changed. */
export function toEdit(entity, part, typed, records) {
  const { fields } = fromTyped(entity, typed, part.original);
  // A draft can outlive a record that it points at, which the form then shows as empty.
  function isShown(name) {
    const { entity: target, isRequired } = ENTITIES[entity].fields[name];
    return fields[name] !== null && (!target || isRequired || leadsSomewhere(records, target, fields[name]));
  }
  const changed = changedValues(part, typed);
  const saved = only(fields, part.original ? (name) => name in changed : isShown);
  const stored = records[entity].get(part.id);
  if (stored && 'formerly' in fields) saved.formerly = formerlyAfter(stored, saved);
  return { entity, id: part.id, original: part.original ?? null, revives: true, fields: saved };
}

const readErrors = (values, parts) =>
  mapValues(values, (typed, entity) => fromTyped(entity, typed, parts[entity].original).errors);

/** react-hook-form's resolver, over the rules in `common/`. A new subject's anchors must also be among the `records`. */
export function resolveForm(values, parts, records) {
  const byEntity = readErrors(values, parts);
  const [[subject, { original }]] = Object.entries(parts);
  for (const anchor of original ? [] : anchorsOf(subject)) {
    if (isLost(anchor, values[subject][anchor.field], records))
      byEntity[subject] = { ...byEntity[subject], [anchor.field]: 'Choose another.' };
  }
  const found = Object.entries(byEntity).filter(([, errors]) => errors);
  if (!found.length) return { values, errors: {} };
  return {
    values: {},
    errors: mapValues(Object.fromEntries(found), (errors) => mapValues(errors, (message) => ({ type: 'invalid', message }))),
  };
}

/** The names, as `entity.field`, of the fields that hold bad input. */
export const badlyTyped = (values, parts) =>
  Object.entries(readErrors(values, parts)).flatMap(([entity, errors]) =>
    Object.keys(errors ?? {})
      .filter((name) => values[entity][name]?.length)
      .map((name) => `${entity}.${name}`),
  );
