import { ENTITIES } from '../records/entities.js';
import { oncePerRecord } from '../records/perRecord.js';
import { digitsOf, fold, PHONE_LIKE } from '../text.js';

const SEARCHED_KINDS = ['line', 'notes', 'list'];
const FEWEST_DIGITS = 4;

const MOST_RUNS_KEPT = 5000;
const foldedRuns = new Map();

function foldRun(run) {
  if (!foldedRuns.has(run)) {
    if (foldedRuns.size === MOST_RUNS_KEPT) foldedRuns.clear();
    foldedRuns.set(run, fold(run));
  }
  return foldedRuns.get(run);
}

/** The same as `fold`, and quicker over many records: only what is not ASCII takes the slow road, and much of that repeats. */
const foldByRuns = (text) => text.toLowerCase().replace(/[^\0-\x7f]+/g, foldRun);

function createTextReader({ fields }) {
  const searched = Object.keys(fields).filter((name) => SEARCHED_KINDS.includes(fields[name].kind));
  return oncePerRecord((record) => {
    let text = '';
    for (const name of searched) {
      const value = record[name];
      if (value?.length) text += `${typeof value === 'string' ? value : value.join('\n')}\n`;
    }
    text = foldByRuns(text);
    for (const phone of record.phones ?? []) text += `${foldByRuns(phone).replace(/\D/g, '')}\n`;
    if (/[\s-]/.test(record.booth ?? '')) text += `${foldByRuns(record.booth).replace(/[\s-]/g, '')}\n`;
    return text;
  });
}

const TEXT_READERS = Object.fromEntries(Object.keys(ENTITIES).map((entity) => [entity, createTextReader(ENTITIES[entity])]));

/** All that a record says, folded for `createMatcher`. Each value ends a line, and phones and booths are also there without their spacing. */
export const searchText = (entity, record) => TEXT_READERS[entity](record);

// A word, or a stand as a list prints it: "Hall 4.1, Booth B12", of which only "4.1" and "B12" are stored.
const TERMS = /(hall|booth)\s+((?:\p{L}{0,3}-?|\p{L} )\d[^\s,]*),?|(\S+?),?(?=\s|$)/gu;

// The same words in other uses, as in "Hall sensor A3144".
const NOT_A_STAND = { hall: /hall(?! \p{L}?[ -]?\d)/u, booth: /booth(?! \p{L}?[ -]?\d)/u };

/** A test of whether a text holds the term. B-12 is also B12, and a stand matches from its start: hall 4 is not hall 14. */
function createTermTest([, standWord, stand, word]) {
  const typed = word ?? stand;
  const joined = typed.replace(/(?<=\p{L})[ -](?=\d)/gu, '');
  const holds = (before) => (text) => text.includes(before + typed) || (joined !== typed && text.includes(before + joined));
  const [anywhere, asValue, asPrinted] = ['', '\n', `${standWord} `].map(holds);
  return word ? anywhere : (text) => anywhere(text) && (asValue(text) || asPrinted(text) || NOT_A_STAND[standWord].test(text));
}

/** Gives a test of whether folded text holds every word of the query, or null for an empty query. */
export function createMatcher(query) {
  const wanted = fold(query).trim();
  if (!wanted) return null;
  const terms = [...wanted.matchAll(TERMS)].map(createTermTest);
  // A number that is dialled at home starts with a zero that its stored form lacks.
  const digits = PHONE_LIKE.test(wanted) ? digitsOf(wanted).replace(/^0+(?=\d{5})/, '') : '';
  return (text) => terms.every((isIn) => isIn(text)) || (digits.length >= FEWEST_DIGITS && text.includes(digits));
}

const GATHERED_AT_ONCE = 50;

/**
 * Searches one list many times. Its texts are gathered once, since looking them up costs more than matching them.
 * `gatherSome` does a little of that ahead of time, and tells whether more is left.
 */
export function createFinder(items, textOf) {
  const texts = [];
  function gatherSome() {
    for (const item of items.slice(texts.length, texts.length + GATHERED_AT_ONCE)) texts.push(textOf(item));
    return texts.length < items.length;
  }
  function find(matches) {
    while (gatherSome());
    return items.filter((_item, index) => matches(texts[index]));
  }
  return { gatherSome, find };
}
