import { useSelector } from 'react-redux';
import { ENTITIES } from '#common/records/entities.js';
import { choiceLabel } from '#common/records/reading.js';
import { MissingRecord } from '#components/EmptyState.js';
import { ReachRows } from '#components/followUp/ReachRows.js';
import { LinkedRecords } from '#components/records/LinkedRecords.js';
import { Detail, Page, Section } from '#components/Page.js';
import { StoredRecordCard } from '#components/records/StoredRecordCard.js';
import { SyncNotice } from '#components/sync/SyncNotice.js';
import { Text } from '#components/Text.js';
import { formatInstant } from '#words/format.js';
import { useRecordHeader } from '#components/records/useRecordHeader.js';
import { selectCard } from '#store/indexes/board.js';
import { waysToReach } from '#store/commands/reach.js';
import { useRecord } from '#store/records/selectors.js';
import { ContactSummary } from './ContactSummary.js';
import { MeetingHistory } from './MeetingHistory.js';

const { relationshipType, source } = ENTITIES.contact.fields;

export function ContactDetailScreen({ route: { params } }) {
  const card = useSelector((state) => selectCard(state, params.id));
  const contact = card?.contact;
  const exhibition = useRecord('exhibition', contact?.exhibitionId);
  const exhibitor = useRecord('exhibitor', contact?.exhibitorId);
  useRecordHeader('contact', contact);
  if (!contact) return <MissingRecord noun="contact" />;

  return (
    <Page>
      <SyncNotice entity="contact" id={contact.id} />
      <ContactSummary card={card} />
      <Section title="Get in touch">
        {waysToReach(contact).length ? (
          <ReachRows contact={contact} />
        ) : (
          <Text tone="subtle">No phone, email or messaging handle yet. Edit the contact to add one.</Text>
        )}
      </Section>
      <MeetingHistory contact={contact} />
      <LinkedRecords entity="contact" record={contact} />
      <Section title="Details">
        <Detail label="Notes" value={contact.notes} />
        <Detail label="Relationship type" value={choiceLabel(relationshipType, contact.relationshipType)} />
        <Detail label="Exhibition" value={exhibition?.name} />
        <Detail label="Last contacted" value={contact.lastContactedAt && formatInstant(contact.lastContactedAt)} />
        <Detail label="Added" value={contact.createdAt && formatInstant(contact.createdAt)} />
        <Detail label="Source" value={choiceLabel(source, contact.source)} />
      </Section>
      {exhibitor && (
        <Section title="Exhibitor">
          <StoredRecordCard isPlain entity="exhibitor" record={exhibitor} />
        </Section>
      )}
    </Page>
  );
}
