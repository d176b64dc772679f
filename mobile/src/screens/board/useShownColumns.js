import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createMatcher } from '../../../../common/search.js';
import { countFilters, narrow, selectFilteredColumns, selectFilters } from '../../store/board.js';
import { selectTextOf } from '../../store/searchIndex.js';

/** The columns that the filters and the search leave, and `view`, which names the two and is empty when there are none. */
export function useShownColumns(typed) {
  const query = useDeferredValue(typed).trim();
  const filters = useSelector(selectFilters);
  const filtered = useSelector(selectFilteredColumns);
  const matches = useMemo(() => createMatcher(query), [query]);
  const textOf = useSelector((state) => matches && selectTextOf.contact(state));
  const columns = useMemo(() => narrow(filtered, matches && ((card) => matches(textOf(card)))), [filtered, matches, textOf]);
  return { columns, view: matches || countFilters(filters) ? JSON.stringify([query, filters]) : '' };
}
