import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { repeatWhenIdle } from '#services/idle.js';
import { useKnown } from '#store/indexes/known.js';
import { selectAll } from '#store/records/selectors.js';

const COMPARED_AT_ONCE = 50;

/** Pairs each record with the likeliest one that came before it, as `{ key, entity, pair, shared, isSure }`. Null while it looks. */
export function useLikelyPairs(entity) {
  const known = useKnown(entity);
  const live = useSelector(selectAll(entity));
  const [pairs, setPairs] = useState(null);

  useEffect(() => {
    if (!known.isComplete || known.records !== live) return undefined;
    const [left, earlier, found] = [[...known.records.values()], new Set(), []];
    return repeatWhenIdle(() => {
      for (const record of left.splice(0, COMPARED_AT_ONCE)) {
        const { record: first, ...likeness } = known.findAll(record).find((match) => earlier.has(match.record)) ?? {};
        if (first) found.push({ key: record.id, entity, pair: [first, record], ...likeness });
        earlier.add(record);
      }
      return left.length > 0 || setPairs(found);
    });
  }, [entity, known, live]);

  return pairs && pairs.filter(({ pair }) => pair.every(({ id }) => live.has(id)));
}
