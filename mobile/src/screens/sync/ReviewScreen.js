import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { CardList } from '#components/CardList.js';
import { EmptyState } from '#components/EmptyState.js';
import { selectAll } from '#store/records/selectors.js';
import { selectOrphans } from '#store/indexes/review.js';
import { OrphanedRecord } from './OrphanedRecord.js';
import { ReplacedEdit } from './ReplacedEdit.js';

// The list recycles its rows, and the key keeps one item's choices from showing on another.
const renderItem = ({ key, version, ...orphan }) =>
  version ? <ReplacedEdit key={key} version={version} /> : <OrphanedRecord key={key} {...orphan} />;

const NOTHING = (
  <EmptyState
    icon="check-all"
    title="Nothing to review"
    hint="When two devices change the same record, the later edit stands and the other one waits here."
  />
);

export function ReviewScreen() {
  const versions = useSelector(selectAll('replacedVersion'));
  const orphans = useSelector(selectOrphans);
  const items = useMemo(
    () => [...[...versions.values()].map((version) => ({ key: version.id, version })), ...orphans],
    [orphans, versions],
  );
  return <CardList items={items} renderItem={renderItem} empty={NOTHING} />;
}
