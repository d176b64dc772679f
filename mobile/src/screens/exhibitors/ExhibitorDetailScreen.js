import { formatStand } from '#common/records/booths.js';
import { Button } from '#components/Button.js';
import { MissingRecord } from '#components/EmptyState.js';
import { Detail, Page, Section } from '#components/Page.js';
import { MergeButton } from '#components/records/MergeButton.js';
import { RelatedRecords } from '#components/records/RelatedRecords.js';
import { VisitTick } from '#components/records/VisitTick.js';
import { WebsiteRow } from '#components/records/WebsiteRow.js';
import { SyncNotice } from '#components/sync/SyncNotice.js';
import { countryName } from '#words/isoLists.js';
import { useBoothFlow } from '#components/form/useBoothFlow.js';
import { useRecordHeader } from '#components/records/useRecordHeader.js';
import { selectPeopleByBooth } from '#store/indexes/booths.js';
import { selectProductsByExhibitor, useGroup, useRecord } from '#store/records/selectors.js';
import { EarlierBooth } from './KnownCompanies.js';

export function ExhibitorDetailScreen({
  navigation,
  route: {
    params: { id },
  },
}) {
  const exhibitor = useRecord('exhibitor', id);
  const exhibition = useRecord('exhibition', exhibitor?.exhibitionId);
  const people = useGroup(selectPeopleByBooth, id);
  const products = useGroup(selectProductsByExhibitor, id);
  const { openNextBooth, personAt } = useBoothFlow();
  useRecordHeader('exhibitor', exhibitor);
  if (!exhibitor) return <MissingRecord noun="exhibitor" />;

  const booth = { exhibitionId: exhibitor.exhibitionId, exhibitorId: id };
  const addButton = (label, onPress) => <Button mode="text" icon="plus" label={label} onPress={onPress} />;
  return (
    <Page>
      <SyncNotice entity="exhibitor" id={id} />
      <Section title={exhibitor.company} action={<VisitTick exhibitor={exhibitor} />}>
        <Detail label="Exhibition" value={exhibition?.name} />
        <Detail label="Hall and booth" value={formatStand(exhibitor)} />
        <WebsiteRow website={exhibitor.website} />
        <Detail label="Country" value={countryName(exhibitor.country)} />
        <Detail label="Notes" value={exhibitor.notes} />
        <EarlierBooth company={exhibitor.company} exhibitionId={exhibitor.exhibitionId} />
      </Section>
      <RelatedRecords
        title="People"
        entity="contact"
        records={people}
        emptyText="Nobody from this booth yet."
        action={addButton('Add contact', () => navigation.push('ContactEdit', booth))}
      />
      <RelatedRecords
        title="Products"
        entity="product"
        records={products}
        emptyText="No product yet."
        action={addButton('Add product', () => navigation.push('ProductEdit', { ...booth, contactId: personAt(id) }))}
      />
      {exhibition && <Button mode="contained-tonal" label="Next booth" onPress={() => openNextBooth(booth)} />}
      <MergeButton entity="exhibitor" record={exhibitor} />
    </Page>
  );
}
