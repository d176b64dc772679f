// The text that a search runs over. It holds what the user wrote, then the labels that a card adds, then its shows' names.
import { ENTITIES } from '../records/entities.js';
import { fold } from '../text.js';

/** Characters that no keyboard types. The first two stand before a value, and the others open a part of the text. */
export const MARKS = { hall: '\x01', booth: '\x02', labels: '\x03', shows: '\x04' };

const SEARCHED_KINDS = ['line', 'notes', 'list'];

const MOST_RUNS_KEPT = 5000;
const foldedRuns = new Map();

function foldRun(run) {
  if (!foldedRuns.has(run)) {
    if (foldedRuns.size === MOST_RUNS_KEPT) foldedRuns.clear();
    foldedRuns.set(run, fold(run));
  }
  return foldedRuns.get(run);
}

/** As `fold`, but for the case of ASCII letters, which a matcher ignores. Only the rest takes the slow road, and much of that repeats. */
export const foldForSearch = (text) => text.replace(/[^\0-\x7f]+/g, foldRun);

const searchedFields = ({ fields }) =>
  Object.keys(fields).filter((name) => SEARCHED_KINDS.includes(fields[name].kind) && !fields[name].isBookkeeping);
const SEARCHED = Object.fromEntries(Object.keys(ENTITIES).map((entity) => [entity, searchedFields(ENTITIES[entity])]));

/** All that the user wrote in a record, but for the field `leftOut`. Each value ends a line. */
export function writtenIn(entity, record, leftOut) {
  let text = '';
  for (const name of SEARCHED[entity]) {
    const value = record[name];
    if (!value?.length || name === leftOut) continue;
    if (name === 'hall' || name === 'booth') text += MARKS[name];
    text += `${typeof value === 'string' ? value : value.join('\n')}\n`;
  }
  return text;
}

/** The text with one more label, which must be ASCII. */
export const withLabel = (text, label) => text.replace(MARKS.labels, MARKS.labels + label);

/** A text for `createMatcher`. */
export const searchText = (written, labels = '', shows = '') =>
  foldForSearch(`${written}${MARKS.labels}${labels}${MARKS.shows}${shows}`);
