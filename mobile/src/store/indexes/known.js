// The contacts and exhibitors that the user already has, to recognise them as they are typed. Built while the app is idle.
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { companyKey, createDuplicateIndex, wordsOf } from '#common/search/duplicates.js';
import { repeatWhenIdle } from '#services/idle.js';
import { selectAll } from '../records/selectors.js';
import { changedIds } from '../records/versions.js';

const INDEXED_AT_ONCE = 200;
const MOST_FOUND = 30;

// Without spaces between words, any letter may start one.
const UNSPACED = /[\u0e00-\u0e7f\u2e80-\ud7ff]/;

export const startsOf = (text) => ` ${wordsOf(text).join(' ')} ${wordsOf(text).join('')}`;

/** A test of whether each typed word starts a word of a text, or null while there is too little to go by. */
export function createStartTest(typed) {
  const words = wordsOf(typed).map((word) => (UNSPACED.test(word) ? word : ` ${word}`));
  return UNSPACED.test(typed) || words.join('').length > 2 ? (text) => words.every((word) => text.includes(word)) : null;
}

function createIndex(entity) {
  const duplicates = createDuplicateIndex(entity);
  const entries = new Map();
  let [seen, waiting] = [new Map(), []];

  function put(id) {
    if (entries.has(id)) duplicates.remove(entries.get(id).record);
    const record = seen.get(id);
    if (!record) return entries.delete(id);
    duplicates.add(record);
    return entries.set(id, {
      record,
      name: startsOf(record.name),
      company: startsOf(record.company),
      key: companyKey(record.company),
    });
  }

  /** Takes in some of what has changed, the newest first, and tells whether more is left. */
  function catchUp(records) {
    if (records !== seen) [seen, waiting] = [records, waiting.concat([...changedIds(seen, records)])];
    waiting.splice(-INDEXED_AT_ONCE).reverse().forEach(put);
    return waiting.length > 0;
  }

  /** What it can tell of these `records`. An entry that it has yet to catch up with is left out. */
  function viewOf(records) {
    const isCurrent = ({ record }) => records.get(record.id) === record;
    function collect(isWanted) {
      const found = [];
      for (const entry of entries.values())
        if (isWanted(entry) && isCurrent(entry) && found.push(entry.record) === MOST_FOUND) break;
      return found;
    }
    return {
      records,
      isComplete: records === seen && !waiting.length,
      findAll: (fields) => duplicates.findAll(fields).filter(isCurrent),
      startingWith(field, typed) {
        const matches = createStartTest(typed);
        return matches ? collect((entry) => matches(entry[field])) : [];
      },
      atCompany(company) {
        const key = companyKey(company);
        return key ? collect((entry) => entry.key === key) : [];
      },
    };
  }

  return { catchUp, viewOf };
}

const INDEXES = { contact: createIndex('contact'), exhibitor: createIndex('exhibitor') };

/**
 * Looks among the contacts or the exhibitors of every show: `findAll(fields)` for likely duplicates, `startingWith(field, typed)`
 * by name or company, and `atCompany(company)`. It is a new object whenever its answers may differ.
 */
export function useKnown(entity) {
  const { catchUp, viewOf } = INDEXES[entity];
  const records = useSelector(selectAll(entity));
  const [view, setView] = useState(() => viewOf(records));
  const isUpToDate = view.isComplete && view.records === records;
  useEffect(
    () => (isUpToDate ? undefined : repeatWhenIdle(() => catchUp(records) || setView(viewOf(records)))),
    [catchUp, isUpToDate, records, viewOf],
  );
  return view;
}
