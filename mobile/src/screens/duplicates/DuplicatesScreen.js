import { useState } from 'react';
import { Button } from '#components/Button.js';
import { CardList } from '#components/CardList.js';
import { EmptyState } from '#components/EmptyState.js';
import { Section } from '#components/Page.js';
import { MergeDialog } from '#components/records/MergeDialog.js';
import { StoredRecordCard } from '#components/records/StoredRecordCard.js';
import { useLikelyPairs } from './useLikelyPairs.js';

export function DuplicatesScreen() {
  const [contacts, exhibitors] = [useLikelyPairs('contact'), useLikelyPairs('exhibitor')];
  const [merging, setMerging] = useState(null);
  if (!contacts || !exhibitors) return <EmptyState icon="magnify" title="Looking for duplicates…" />;

  const renderPair = ({ entity, pair, shared, isSure }) => (
    <Section
      title={`Same ${shared}${isSure ? '' : ', but may be another'}`}
      action={<Button mode="text" icon="call-merge" label="Merge" onPress={() => setMerging({ entity, pair })} />}
    >
      {pair.map((record, index) => (
        <StoredRecordCard key={index} isPlain entity={entity} record={record} />
      ))}
    </Section>
  );
  return (
    <>
      <CardList
        items={[...contacts, ...exhibitors].sort((a, b) => b.isSure - a.isSure)}
        renderItem={renderPair}
        empty={
          <EmptyState
            icon="check-circle-outline"
            title="No likely duplicates"
            hint="To merge any two contacts or exhibitors, open one of them."
          />
        }
      />
      {merging && <MergeDialog {...merging} onDismiss={() => setMerging(null)} />}
    </>
  );
}
