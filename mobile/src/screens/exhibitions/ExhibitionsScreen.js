import { useState } from 'react';
import { useSelector } from 'react-redux';
import { upgradeNote } from '#common/plans.js';
import { Button } from '#components/Button.js';
import { CardList } from '#components/CardList.js';
import { Dialog } from '#components/Dialog.js';
import { EmptyState } from '#components/EmptyState.js';
import { DueNotice } from '#components/followUp/DueNotice.js';
import { useIsFull } from '#components/records/PlanUsage.js';
import { RecordCard } from '#components/records/RecordCard.js';
import { StoredRecordCard } from '#components/records/StoredRecordCard.js';
import { SearchPane } from '#components/SearchPane.js';
import { ErasureNotice } from '#components/session/ErasureNotice.js';
import { PlanHelp } from '#components/session/operator.js';
import { Skeleton } from '#components/Skeleton.js';
import { DownloadNotice } from '#components/sync/DownloadNotice.js';
import { OtherCopies } from '#components/sync/OtherCopies.js';
import { Text } from '#components/Text.js';
import { NO_EXHIBITION, selectContactIdsByExhibition, selectExhibitionList, selectIsLoaded } from '#store/records/selectors.js';
import { selectToday } from '#store/session/calendar.js';
import { selectIsDownloaded, selectIsDownloadStalled } from '#store/session/sync.js';
import { countOf } from '#words/format.js';
import { ENTITY_ICONS } from '#words/labels.js';
import { FloatingButton } from '../lists/FloatingButton.js';
import { EverythingFound } from './EverythingFound.js';
import { UnfinishedForms } from './UnfinishedForms.js';

const ON_NOW = [{ label: 'On now', tone: 'success', icon: 'map-marker-radius' }];

const useContactCount = (exhibitionId) =>
  useSelector((state) => (selectIsLoaded(state) ? selectContactIdsByExhibition(state).get(exhibitionId)?.size : undefined));

const countBadge = (count) => (count === undefined ? undefined : { tone: 'primary', label: countOf(count, 'contact') });

function ExhibitionCard({ exhibition }) {
  const today = useSelector(selectToday);
  return (
    <StoredRecordCard
      entity="exhibition"
      record={exhibition}
      badge={countBadge(useContactCount(exhibition.id))}
      badges={exhibition.startDate <= today && today <= exhibition.endDate ? ON_NOW : undefined}
    />
  );
}

const renderExhibition = (exhibition) => <ExhibitionCard exhibition={exhibition} />;

/** A device that has yet to finish its first download does not know that the account is empty. */
function NoShows() {
  const isKnown = useSelector((state) => state.loaded !== 'none' && selectIsDownloaded(state));
  const isStalled = useSelector(selectIsDownloadStalled);
  if (!isKnown) return !isStalled && <Skeleton />;
  return (
    <EmptyState
      icon={ENTITY_ICONS.exhibition}
      title="Add your first show"
      hint="Then capture its exhibitors, people and products, with or without a signal."
    />
  );
}

function Shows({ navigation }) {
  const exhibitions = useSelector(selectExhibitionList);
  const unplaced = useContactCount(NO_EXHIBITION);
  // Until then their show may only be on its way.
  const isDownloaded = useSelector(selectIsDownloaded);
  const isFull = useIsFull('exhibition');
  const [isRefused, setRefused] = useState(false);
  return (
    <>
      <CardList
        items={exhibitions}
        renderItem={renderExhibition}
        header={
          <>
            <DownloadNotice />
            <ErasureNotice only="safariTab" />
            <OtherCopies canDecline />
            <UnfinishedForms />
            <DueNotice />
          </>
        }
        footer={
          isDownloaded &&
          unplaced > 0 && (
            <RecordCard
              title="Contacts without a show"
              badge={countBadge(unplaced)}
              onPress={() => navigation.navigate('UnplacedContacts')}
            />
          )
        }
        empty={<NoShows />}
      />
      <FloatingButton label="Add" onPress={() => (isFull ? setRefused(true) : navigation.navigate('ExhibitionEdit'))} />
      {isRefused && (
        <Dialog title="Your plan is full" dismissLabel="OK" onDismiss={() => setRefused(false)}>
          <Text>{upgradeNote('exhibition')}</Text>
          <PlanHelp />
        </Dialog>
      )}
    </>
  );
}

export function ExhibitionsScreen({ navigation }) {
  const isLoaded = useSelector(selectIsLoaded);

  function renderList(query) {
    if (!query.trim()) return <Shows navigation={navigation} />;
    return isLoaded ? <EverythingFound query={query} /> : <Skeleton />;
  }

  return (
    <SearchPane
      label="Search everything"
      beside={<Button mode="contained-tonal" label="Prices" onPress={() => navigation.navigate('Prices')} />}
      renderList={renderList}
    />
  );
}
