// Putting together two accounts of one contact or exhibitor, without losing a word of either.
import { companyKey, isSamePhone, nameKey } from '../search/duplicates.js';
import { fold, tagKey } from '../text.js';
import { ENTITIES } from './entities.js';

const byKey = (keyOf) => (a, b) => keyOf(a) === keyOf(b);
const looseKey = (text) => fold(text).replace(/\s/g, '');

const IS_SAME = { name: byKey(nameKey), company: byKey(companyKey), phones: isSamePhone, tags: byKey(tagKey) };

/** Whether two values of the field with this name, or two items of that list, say the same. */
export const isSameValue = (name, a, b) => (IS_SAME[name] ?? byKey(looseKey))(a, b);

/** Those of `items` that the list `known` lacks. */
export const newItems = (name, known, items) => items.filter((item) => !known.some((other) => isSameValue(name, item, other)));

/** Both notes, without the lines that `known` has already. */
export function withNotes(known, given) {
  const had = new Set((known ?? '').split('\n').map(looseKey));
  const added = (given ?? '').split('\n').filter((line) => !line.trim() || !had.has(looseKey(line)));
  return [known, added.join('\n').trim()].filter(Boolean).join('\n\n') || null;
}

const givenFields = (entity, given) =>
  Object.entries(ENTITIES[entity].fields).filter(([name, field]) => !field.isBookkeeping && given[name]?.length);

function combined({ kind }, name, known, given) {
  if (kind === 'notes') return withNotes(known, given);
  if (kind !== 'list') return known ?? given;
  const added = newItems(name, known ?? [], given);
  return added.length ? [...(known ?? []), ...added] : known;
}

/** The fields to lay over `known` so that it gains what `given` adds: blanks are filled, lists and notes grow. Empty if nothing is new. */
export const fillIn = (entity, known, given) =>
  Object.fromEntries(
    givenFields(entity, given)
      .map(([name, field]) => [name, combined(field, name, known[name], given[name])])
      .filter(([name, value]) => value !== known[name]),
  );

/** The names of the one-line fields that `fillIn` leaves out, since `known` says something else there. */
export const disagreements = (entity, known, given) =>
  givenFields(entity, given)
    .filter(([name, { kind }]) => ['line', 'code'].includes(kind) && known[name] && !isSameValue(name, known[name], given[name]))
    .map(([name]) => name);

/** As `fillIn`, and each disagreement goes into the notes, such as "Role: Buyer". */
export function fillInAndNote(entity, known, given) {
  const { fields } = ENTITIES[entity];
  const others = disagreements(entity, known, given).map((name) => `${fields[name].label}: ${given[name]}`);
  return fillIn(entity, known, { ...given, notes: withNotes(given.notes, others.join('\n')) });
}
