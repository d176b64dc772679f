// Searching lists of records, whose texts are prepared while the app is idle.
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createFinder, createMatcher } from '#common/search/matching.js';
import { repeatWhenIdle } from '#services/idle.js';
import { selectTextOf } from './searchTexts.js';

/** A finder whose texts are gathered while the app is idle. */
export function useFinder(items, textOf) {
  const finder = useMemo(() => createFinder(items, textOf), [items, textOf]);
  useEffect(() => repeatWhenIdle(finder.gatherSome), [finder]);
  return finder;
}

/**
 * The `items` that hold every word of `query`, or `items` itself while it is empty. Each item is a record of `entity`, or a
 * contact's card. `withinShow` is for `createMatcher`.
 */
export function useMatching(entity, items, query, { withinShow } = {}) {
  const finder = useFinder(items, useSelector(selectTextOf[entity]));
  return useMemo(() => {
    const matches = createMatcher(query, { withinShow });
    return matches ? finder.find(matches) : items;
  }, [finder, items, query, withinShow]);
}

// A few new texts can wait for the search itself; a page of a pull cannot.
const FEW_RECORDS = 50;

const WARMED = ['contact', 'exhibitor', 'product'];

/** Prepares every text while the app is idle, before any list asks for it. Gives a function that stops it. */
export const warmSearch = () => (_dispatch, getState, runtime) => {
  const finderOf = (entity) =>
    createFinder([...getState().records[entity].values()], (record) => selectTextOf[entity](getState())(record));
  let stop = null;
  function start() {
    stop?.();
    const finders = {};
    stop = repeatWhenIdle(() => WARMED.some((entity) => (finders[entity] ??= finderOf(entity)).gatherSome()));
  }

  start();
  const unsubscribe = runtime.account.subscribe(({ records }) => records?.length > FEW_RECORDS && start());
  return () => {
    unsubscribe();
    stop();
  };
};
