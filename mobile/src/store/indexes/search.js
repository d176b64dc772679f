// Searching lists of records, whose texts are prepared while the app is idle.
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { standKey } from '#common/search/duplicates.js';
import { createFinder, createMatcher } from '#common/search/matching.js';
import { supplierKey } from '#common/shows/suppliers.js';
import { repeatWhenIdle } from '#services/idle.js';
import { selectTextOf } from './searchTexts.js';
import { selectLastVisit } from './visits.js';

/** A finder whose texts are gathered while the app is idle. */
function useFinder(items, textOf) {
  const finder = useMemo(() => createFinder(items, textOf), [items, textOf]);
  useEffect(() => repeatWhenIdle(finder.gatherSome), [finder]);
  return finder;
}

const SLICE_MS = 12;

/** A query that has had its whole answer keeps getting one, so that a save never shortens a list under the user's eyes. */
function createAnswerer(waitMs) {
  let answered = null;
  return (finder, matches) => {
    const isComplete = !finder.gatherFor(matches === answered ? Infinity : waitMs);
    if (isComplete) answered = matches;
    return { found: finder.findSoFar(matches), isComplete };
  };
}

/**
 * Gives `found`: the `items` that hold every word of `query`, or `items` itself while it is empty. Each item is a record of
 * `entity`, or a contact's card. `withinShow` is for `createMatcher`.
 * A key waits only `waitMs` for texts that are not ready: until `isComplete`, `found` is only the start of the answer.
 */
export function useSearch(entity, items, query, { withinShow, waitMs = SLICE_MS } = {}) {
  const finder = useFinder(items, useSelector(selectTextOf[entity]));
  const matches = useMemo(() => createMatcher(query, { withinShow }), [query, withinShow]);
  const [answer] = useState(() => createAnswerer(waitMs));
  const [late, setLate] = useState(null);
  const atOnce = useMemo(
    () => (matches ? answer(finder, matches) : { found: items, isComplete: true }),
    [answer, finder, items, matches],
  );

  useEffect(() => {
    if (atOnce.isComplete) return;
    let timer;
    function goOn() {
      if (finder.gatherFor(SLICE_MS)) timer = setTimeout(goOn);
      else setLate({ ...answer(finder, matches), follows: atOnce });
    }
    // After the paint, which a timer that is already due could hold up.
    const frame = requestAnimationFrame(() => (timer = setTimeout(goOn)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [answer, atOnce, finder, matches]);
  return late?.follows === atOnce ? late : atOnce;
}

/** The whole answer at once, however long it takes. */
export const useMatching = (entity, items, query) => useSearch(entity, items, query, { waitMs: Infinity }).found;

// A few new texts can wait for the search itself; a page of a pull cannot.
const FEW_RECORDS = 50;

/** What is worked out ahead for each record of an entity: first for opening a show, then for searching. */
const WARMED = [
  ['exhibitor', (state, exhibitor) => [standKey(exhibitor), selectLastVisit(state, exhibitor)]],
  ...['contact', 'exhibitor', 'product'].map((entity) => [entity, (state, record) => selectTextOf[entity](state)(record)]),
  ['exhibitor', (_state, exhibitor) => supplierKey(exhibitor)],
];

/** Prepares texts and keys while the app is idle, before any list asks for them. Gives a function that stops it. */
export const warmSearch = () => (_dispatch, getState, runtime) => {
  const finderOf = ([entity, prepare]) =>
    createFinder([...getState().records[entity].values()], (record) => prepare(getState(), record));
  let stop = null;
  function start() {
    stop?.();
    const finders = [];
    stop = repeatWhenIdle(() => WARMED.some((step, index) => (finders[index] ??= finderOf(step)).gatherSome()));
  }

  start();
  const unsubscribe = runtime.account.subscribe(({ records }) => records?.length > FEW_RECORDS && start());
  return () => {
    unsubscribe();
    stop();
  };
};
