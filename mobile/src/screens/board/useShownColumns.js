import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { byState } from '#common/followUps/board.js';
import { countFilters, selectFilteredColumns, selectFilters } from '#store/indexes/board.js';
import { useMatching } from '#store/indexes/search.js';

function toColumns(cards) {
  const columns = byState(() => []);
  for (const card of cards) columns[card.column].push(card);
  return columns;
}

/** The columns that the filters and the search leave, and `view`, which names the two and is empty when there are none. */
export function useShownColumns(typed) {
  const query = useDeferredValue(typed).trim();
  const filters = useSelector(selectFilters);
  const filtered = useSelector(selectFilteredColumns);
  const cards = useMemo(() => [].concat(...Object.values(filtered)), [filtered]);
  const found = useMatching('contact', cards, query);
  const columns = useMemo(() => (found === cards ? filtered : toColumns(found)), [cards, filtered, found]);
  return { columns, view: found !== cards || countFilters(filters) ? JSON.stringify([query, filters]) : '' };
}
