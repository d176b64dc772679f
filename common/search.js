import { ENTITIES } from './entities.js';
import { digitsOf, fold } from './text.js';

const SEARCHED_KINDS = ['line', 'notes', 'list'];
const FEWEST_DIGITS = 4;
const PHONE_LIKE = /^[\d\s+().-]+$/;

const searchedFields = (entity) =>
  Object.keys(ENTITIES[entity].fields).filter((name) => SEARCHED_KINDS.includes(ENTITIES[entity].fields[name].kind));
const SEARCHED_FIELDS = Object.fromEntries(Object.keys(ENTITIES).map((entity) => [entity, searchedFields(entity)]));

// An edit makes a new record object, so each version is folded once.
const folded = new WeakMap();

/** All that a record says, folded for `createMatcher`. Phones are there as bare digits too. */
export function searchText(entity, record) {
  let text = folded.get(record);
  if (text === undefined) {
    const values = SEARCHED_FIELDS[entity].flatMap((name) => record[name] ?? []);
    text = [...values.map(fold), ...(record.phones ?? []).map(digitsOf)].join('\n');
    folded.set(record, text);
  }
  return text;
}

/** Gives a test of whether folded text holds every word of the query, or null for an empty query. */
export function createMatcher(query) {
  const wanted = fold(query).trim();
  if (!wanted) return null;
  const words = wanted.split(/\s+/);
  // A number that is dialled at home starts with a zero that its stored form lacks.
  const digits = PHONE_LIKE.test(wanted) ? digitsOf(wanted).replace(/^0+(?=\d{5})/, '') : '';
  return (text) => words.every((word) => text.includes(word)) || (digits.length >= FEWEST_DIGITS && text.includes(digits));
}
