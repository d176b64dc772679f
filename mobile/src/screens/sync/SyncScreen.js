import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { recordKey } from '#common/records/entities.js';
import { descriptionOf } from '#common/records/reading.js';
import { Button } from '#components/Button.js';
import { CardList } from '#components/CardList.js';
import { Notice } from '#components/Notice.js';
import { Section } from '#components/Page.js';
import { RecordCard } from '#components/records/RecordCard.js';
import { explainChange } from '#components/sync/SyncNotice.js';
import { Text } from '#components/Text.js';
import { describeRecord } from '#words/describe.js';
import { countOf, joinParts } from '#words/format.js';
import { RECORD_SCREENS } from '#components/records/recordScreens.js';
import { selectReviewCount } from '#store/indexes/review.js';
import { SyncStatus } from './SyncStatus.js';

// What needs the user comes first.
const STATUS_ORDER = ['rejected', 'over_limit', 'queued'];

function WaitingChange({ change, onOpen }) {
  const { entity, id, op, removed, attempts } = change;
  const title = useSelector(({ records }) => {
    const record = removed ?? records[entity]?.get(id);
    return record ? describeRecord(entity, record, records).title : 'A deleted record';
  });
  const summary = joinParts(
    descriptionOf(entity).label,
    op === 'delete' ? 'Deleted' : 'Saved',
    attempts > 0 && `tried ${countOf(attempts, 'time')}`,
  );
  const screen = op === 'upsert' && RECORD_SCREENS[entity]?.edit;
  return (
    <RecordCard
      entity={entity}
      id={id}
      title={title}
      lines={[summary, explainChange(change)]}
      onPress={screen ? () => onOpen(screen, { id }) : undefined}
    />
  );
}

export function SyncScreen({ navigation }) {
  const queue = useSelector((state) => state.queue);
  const toReview = useSelector(selectReviewCount);
  const items = useMemo(
    () =>
      STATUS_ORDER.flatMap((status) =>
        [...queue.values()]
          .filter((change) => change.status === status)
          .map((change) => ({ key: recordKey(change.entity, change.id), change })),
      ),
    [queue],
  );
  const renderItem = useCallback(({ change }) => <WaitingChange change={change} onOpen={navigation.push} />, [navigation]);

  const header = (
    <>
      <Section>
        <SyncStatus />
      </Section>
      {toReview > 0 && (
        <Notice tone="warning" icon="history" message={`${countOf(toReview, 'item')} to review, after changes on two devices.`}>
          <Button mode="text" label="Review" onPress={() => navigation.navigate('Review')} />
        </Notice>
      )}
      {items.length > 0 && (
        <Text variant="title" role="heading" aria-level={2}>
          Waiting
        </Text>
      )}
    </>
  );
  return <CardList items={items} renderItem={renderItem} header={header} />;
}
