// Putting together two accounts of one contact or exhibitor, without losing a word of either.
import { companyKey, isSameName, isSamePhone } from '../search/duplicates.js';
import { fold, tagKey } from '../text.js';
import { ENTITIES } from './entities.js';

const byKey = (keyOf) => (a, b) => keyOf(a) === keyOf(b);
const looseKey = (text) => fold(text).replace(/\s/g, '');

const IS_SAME = { name: isSameName, company: byKey(companyKey), phones: isSamePhone, tags: byKey(tagKey) };

/** Whether two values of the field with this name, or two items of that list, say the same. */
const isSameValue = (name, a, b) => (IS_SAME[name] ?? byKey(looseKey))(a, b);

/** Those of `items` that the list `known` lacks. */
export const newItems = (name, known, items) => items.filter((item) => !known.some((other) => isSameValue(name, item, other)));

/** Both notes, without the lines that `known` has already. One that follows a new line of its paragraph belongs to that, and stays. */
export function withNotes(known, given) {
  const had = new Set((known ?? '').split('\n').map(looseKey));
  const added = (given ?? '').split(/\n\s*\n/).flatMap((paragraph) => {
    const lines = paragraph.split('\n');
    const firstNew = lines.findIndex((line) => line.trim() && !had.has(looseKey(line)));
    return firstNew < 0 ? [] : lines.slice(firstNew).join('\n');
  });
  return [known, added.join('\n\n').trim()].filter(Boolean).join('\n\n') || null;
}

// These say where a record stands, and each caller has its own rule for them.
const NOT_COMBINED = ['source', 'followUpState', 'relationshipType'];

const isBlank = ({ fallback }, value) => value == null || value.length === 0 || value === fallback;

const givenFields = (entity, given) =>
  Object.entries(ENTITIES[entity].fields).filter(
    ([name, field]) => !field.isBookkeeping && !NOT_COMBINED.includes(name) && !isBlank(field, given[name]),
  );

function combined(field, name, known, given) {
  if (field.kind === 'notes') return withNotes(known, given);
  if (field.kind !== 'list') return isBlank(field, known) ? given : known;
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

const GROWING_OR_UNSPOKEN = ['notes', 'list', 'reference', 'instant'];

/** The names of the one-value fields that `fillIn` leaves out, since `known` says something else there. */
export const disagreements = (entity, known, given) =>
  givenFields(entity, given)
    .filter(([name, field]) => !GROWING_OR_UNSPOKEN.includes(field.kind) && !isBlank(field, known[name]))
    .filter(([name]) => !isSameValue(name, String(known[name]), String(given[name])))
    .map(([name]) => name);

const STAND = ['hall', 'booth'];

/** As `fillIn`, and each disagreement goes into the notes, such as "Role: Buyer". */
export function fillInAndNote(entity, known, given) {
  const { fields } = ENTITIES[entity];
  const differing = disagreements(entity, known, given);
  // Half of another stand would make one that does not exist.
  const otherStand = differing.some((name) => STAND.includes(name)) ? STAND.filter((name) => given[name] && !known[name]) : [];
  const others = [...otherStand, ...differing].map((name) => `${fields[name].label}: ${given[name]}`);
  return fillIn(entity, known, {
    ...given,
    ...Object.fromEntries(otherStand.map((name) => [name, null])),
    notes: withNotes(given.notes, others.join('\n')),
  });
}
