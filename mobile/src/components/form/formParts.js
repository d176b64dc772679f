// A form edits one record of each of its entities. Its values are `{ [entity]: typed fields }`.
import { fromTyped, toTyped } from '../../../../common/typedInput.js';
import { sameContent } from '../../../../common/validation.js';
import { newId } from '../../services/ids.js';

export const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));
const only = (object, keep) => Object.fromEntries(Object.entries(object).filter(([key]) => keep(key)));

/** Fixes what the form starts from. `original` keeps the values that the user saw when they typed over them, in a draft too. */
export function openPart(entity, { id, defaults = {}, extras }, records, draft) {
  const drafted = draft?.parts[entity];
  // What was typed for a new record is never laid over a stored one.
  const recordId = drafted ? drafted.original?.id : id;
  const record = records[entity].get(recordId) ?? drafted?.original;
  const initial = { ...toTyped(entity, record ?? defaults), ...extras };
  const original = record && { ...record, ...(drafted?.original && only(drafted.original, (name) => name in drafted.typed)) };
  return {
    id: record ? recordId : newId(),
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

/** The edit that saves a part: all of a new record, and of a stored one only what the user changed. */
export function toEdit(entity, part, typed) {
  const { fields } = fromTyped(entity, typed);
  const changed = changedValues(part, typed);
  return {
    entity,
    id: part.id,
    original: part.original,
    fields: only(fields, (name) => (part.original ? name in changed : fields[name] !== null)),
  };
}

/** react-hook-form's resolver, over the rules in `common/`. */
export function resolveForm(values) {
  const found = Object.entries(values)
    .map(([entity, typed]) => [entity, fromTyped(entity, typed).errors])
    .filter(([, errors]) => errors);
  if (!found.length) return { values, errors: {} };
  return {
    values: {},
    errors: mapValues(Object.fromEntries(found), (errors) => mapValues(errors, (message) => ({ type: 'invalid', message }))),
  };
}
