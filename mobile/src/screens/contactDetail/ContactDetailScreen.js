import { useEffect } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { lastContacted } from '#common/followUps/history.js';
import { ENTITIES } from '#common/records/entities.js';
import { choiceLabel } from '#common/records/reading.js';
import { MissingRecord } from '#components/EmptyState.js';
import { FollowUpDialog } from '#components/followUp/FollowUpDialog.js';
import { ReachRows } from '#components/followUp/ReachRows.js';
import { useFollowUp } from '#components/followUp/useFollowUp.js';
import { ShareVCardRow } from '#components/records/HandOver.js';
import { LinkedRecords } from '#components/records/LinkedRecords.js';
import { MergeButton } from '#components/records/MergeButton.js';
import { WebsiteRow } from '#components/records/WebsiteRow.js';
import { Detail, Page, Section } from '#components/Page.js';
import { StoredRecordCard } from '#components/records/StoredRecordCard.js';
import { SyncNotice } from '#components/sync/SyncNotice.js';
import { TapShield } from '#components/TapShield.js';
import { Text } from '#components/Text.js';
import { formatDayOf, formatInstant } from '#words/format.js';
import { useRecordHeader } from '#components/records/useRecordHeader.js';
import { selectCard } from '#store/indexes/board.js';
import { selectBoothsOf, selectCompanyOf } from '#store/indexes/booths.js';
import { waysToReach } from '#store/commands/reach.js';
import { useRecord } from '#store/records/selectors.js';
import { ContactSummary } from './ContactSummary.js';
import { History } from './History.js';
import { OpenActions } from './OpenActions.js';

const { relationshipType, source } = ENTITIES.contact.fields;

function ContactPage({ card, followUp }) {
  const { contact, meetings } = card;
  const exhibition = useRecord('exhibition', contact.exhibitionId);
  const booths = useSelector((state) => selectBoothsOf(state, contact), shallowEqual);
  const company = useSelector((state) => selectCompanyOf(state, contact));
  const contactedAt = lastContacted(contact, meetings);
  return (
    <Page>
      <SyncNotice entity="contact" id={contact.id} />
      <ContactSummary card={card} followUp={followUp} />
      <OpenActions card={card} followUp={followUp} />
      <Section title="Get in touch">
        {waysToReach(contact).length ? (
          <ReachRows contact={contact} />
        ) : (
          <Text tone="subtle">No phone, email or messaging handle yet. Edit the contact to add one.</Text>
        )}
        <WebsiteRow website={contact.website} />
      </Section>
      <History card={card} followUp={followUp} />
      <LinkedRecords entity="contact" record={contact} />
      <Section title="Details">
        <Detail label="Notes" value={contact.notes} />
        <Detail label="Relationship type" value={choiceLabel(relationshipType, contact.relationshipType)} />
        <Detail label="Exhibition" value={exhibition?.name} />
        <Detail label="Last contacted" value={contactedAt && formatDayOf(contactedAt)} />
        <Detail label="Added" value={contact.createdAt && formatInstant(contact.createdAt)} />
        <Detail label="Source" value={choiceLabel(source, contact.source)} />
        <ShareVCardRow contact={{ ...contact, company }} />
      </Section>
      {booths.length > 0 && (
        <Section title={booths.length > 1 ? 'Exhibitors' : 'Exhibitor'}>
          {booths.map((booth) => (
            <StoredRecordCard key={booth.id} isPlain entity="exhibitor" record={booth} />
          ))}
        </Section>
      )}
      <MergeButton entity="contact" record={contact} />
    </Page>
  );
}

/** Takes `{ id }`, and in `resume` the key of a dialog's draft to open again. */
export function ContactDetailScreen({ route: { params } }) {
  const store = useStore();
  const card = useSelector((state) => selectCard(state, params.id));
  const [dialog, followUp] = useFollowUp();
  useRecordHeader('contact', card?.contact);
  useEffect(() => followUp.open(store.getState().drafts.get(params.resume)?.dialog), [followUp, params, store]);
  return (
    <>
      {card ? <ContactPage card={card} followUp={followUp} /> : <MissingRecord noun="contact" />}
      <FollowUpDialog dialog={dialog} onOpen={followUp.open} />
      <TapShield />
    </>
  );
}
