import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { byState } from '#common/followUps/board.js';
import { isAnyDue, narrow, sortByInterest } from '#common/followUps/filters.js';
import { countFilters, selectColumnsInScope, selectFilters } from '#store/indexes/boardFilters.js';
import { selectInterestOf } from '#store/indexes/contactFacts.js';
import { useSearch } from '#store/indexes/search.js';
import { selectToday } from '#store/session/calendar.js';

/** So that a search which is cut short has reached the top of every column. */
function rowByRow(columns) {
  const cards = [];
  const rows = Math.max(...columns.map(({ length }) => length));
  for (let row = 0; row < rows; row++) for (const column of columns) if (row < column.length) cards.push(column[row]);
  return cards;
}

function toColumns(cards) {
  const columns = byState(() => []);
  for (const card of cards) columns[card.column].push(card);
  return columns;
}

/**
 * The board's columns at three stages: `found` by the search within the show, tags and interest; `counted` once the due
 * filters have narrowed those; and `ordered` as the user chose. `view` names all of that, and `isNarrowed` is whether it hides any.
 */
export function useShownColumns(typed) {
  const query = useDeferredValue(typed).trim();
  const [filters, today, inScope] = [useSelector(selectFilters), useSelector(selectToday), useSelector(selectColumnsInScope)];
  const interestOf = useSelector((state) => filters.order === 'interest' && selectInterestOf(state));
  const cards = useMemo(() => rowByRow(Object.values(inScope)), [inScope]);
  const { found: matching, isComplete } = useSearch('contact', cards, query);
  const found = useMemo(() => (matching === cards ? inScope : toColumns(matching)), [cards, inScope, matching]);
  const counted = useMemo(
    () => narrow(found, filters.due.length > 0 && isAnyDue(filters.due, today)),
    [filters.due, found, today],
  );
  const ordered = useMemo(
    () => (interestOf ? byState((state) => sortByInterest(counted[state], interestOf)) : counted),
    [counted, interestOf],
  );
  return {
    found,
    counted,
    ordered,
    view: JSON.stringify([query, filters]),
    isPartial: !isComplete,
    isNarrowed: matching !== cards || countFilters(filters) > 0,
  };
}
