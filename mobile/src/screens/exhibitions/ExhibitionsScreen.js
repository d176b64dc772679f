import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { upgradeNote } from '#common/plans.js';
import { CardList } from '#components/CardList.js';
import { Dialog } from '#components/Dialog.js';
import { EmptyState } from '#components/EmptyState.js';
import { FloatingButton } from './FloatingButton.js';
import { useIsFull } from '#components/records/PlanUsage.js';
import { RecordCard } from '#components/records/RecordCard.js';
import { Skeleton } from '#components/Skeleton.js';
import { StoredRecordCard } from '#components/records/StoredRecordCard.js';
import { Text } from '#components/Text.js';
import { countOf } from '#words/format.js';
import { ENTITY_ICONS } from '#words/labels.js';
import { NO_EXHIBITION, selectContactIdsByExhibition, selectExhibitionList, selectIsLoaded } from '#store/records/selectors.js';
import { selectSyncSummary } from '#store/session/sync.js';
import { UnfinishedForms } from './UnfinishedForms.js';

const useContactCount = (exhibitionId) =>
  useSelector((state) => (selectIsLoaded(state) ? selectContactIdsByExhibition(state).get(exhibitionId)?.size : undefined));

const countBadge = (count) => (count === undefined ? undefined : { tone: 'primary', label: countOf(count, 'contact') });

function ExhibitionCard({ exhibition }) {
  return <StoredRecordCard entity="exhibition" record={exhibition} badge={countBadge(useContactCount(exhibition.id))} />;
}

// A device that has yet to finish its first pull does not know that the account is empty.
const selectIsWaiting = (state) => state.loaded === 'none' || selectSyncSummary(state).kind === 'syncing';

export function ExhibitionsScreen({ navigation }) {
  const exhibitions = useSelector(selectExhibitionList);
  const isWaiting = useSelector(selectIsWaiting);
  const hasDrafts = useSelector((state) => state.drafts.size > 0);
  const unplaced = useContactCount(NO_EXHIBITION);
  const isFull = useIsFull('exhibition');
  const [isRefused, setRefused] = useState(false);
  const renderItem = useCallback((exhibition) => <ExhibitionCard exhibition={exhibition} />, []);

  const empty = (
    <EmptyState
      icon={ENTITY_ICONS.exhibition}
      title="Add your first show"
      hint="Then capture its exhibitors, people and products, with or without a signal."
    />
  );
  return (
    <>
      <CardList
        items={exhibitions}
        renderItem={renderItem}
        header={hasDrafts && <UnfinishedForms />}
        footer={
          unplaced > 0 && (
            <RecordCard
              title="Contacts without a show"
              badge={countBadge(unplaced)}
              onPress={() => navigation.navigate('UnplacedContacts')}
            />
          )
        }
        empty={isWaiting ? <Skeleton /> : empty}
      />
      <FloatingButton label="Add" onPress={() => (isFull ? setRefused(true) : navigation.navigate('ExhibitionEdit'))} />
      {isRefused && (
        <Dialog title="Your plan is full" dismissLabel="OK" onDismiss={() => setRefused(false)}>
          <Text>{upgradeNote('exhibition')}</Text>
        </Dialog>
      )}
    </>
  );
}
