import { useCallback, useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createMatcher } from '../../../common/search.js';
import { ENTITY_ICONS } from '../data/labels.js';
import { selectTextOf } from '../store/searchIndex.js';
import { CardList } from './CardList.js';
import { EmptyState } from './EmptyState.js';
import { StoredRecordCard } from './StoredRecordCard.js';

/** The `records` that match `query`, each on its usual card. `emptyHint` says how to get a first one. */
export function SearchableList({ entity, records, query: typed, emptyHint, header }) {
  const query = useDeferredValue(typed);
  const matches = useMemo(() => createMatcher(query), [query]);
  const textOf = useSelector((state) => matches && selectTextOf[entity](state));
  const items = useMemo(
    () => (matches ? records.filter((record) => matches(textOf(record))) : records),
    [matches, records, textOf],
  );
  const renderItem = useCallback((record) => <StoredRecordCard entity={entity} record={record} />, [entity]);

  const empty = matches ? (
    <EmptyState icon="magnify" title={`No ${entity} matches`} hint="Try fewer or shorter words." />
  ) : (
    <EmptyState icon={ENTITY_ICONS[entity]} title={`No ${entity}s yet`} hint={emptyHint} />
  );
  return <CardList items={items} renderItem={renderItem} header={header} empty={empty} startsOverOn={query} />;
}
