import { useCallback } from 'react';
import { ENTITY_ICONS } from '#words/labels.js';
import { useMatching } from '#store/indexes/search.js';
import { CardList } from '../CardList.js';
import { EmptyState } from '../EmptyState.js';
import { StoredRecordCard } from './StoredRecordCard.js';

/** The `records` that match `query`, each on its usual card. `emptyHint` says how to get a first one. */
export function SearchableList({ entity, records, query, emptyHint, header }) {
  const items = useMatching(entity, records, query);
  const renderItem = useCallback((record) => <StoredRecordCard entity={entity} record={record} />, [entity]);

  const empty = records.length ? (
    <EmptyState icon="magnify" title={`No ${entity} matches`} hint="Try fewer or shorter words." />
  ) : (
    <EmptyState icon={ENTITY_ICONS[entity]} title={`No ${entity}s yet`} hint={emptyHint} />
  );
  return <CardList items={items} renderItem={renderItem} header={header} empty={empty} startsOverOn={query} />;
}
