import { Button } from '#components/Button.js';
import { MissingRecord } from '#components/EmptyState.js';
import { Detail, Page, Section } from '#components/Page.js';
import { RelatedRecords } from '#components/records/RelatedRecords.js';
import { SyncNotice } from '#components/sync/SyncNotice.js';
import { formatStand } from '#words/format.js';
import { countryName } from '#words/isoLists.js';
import { useBoothFlow } from '#components/form/useBoothFlow.js';
import { useRecordHeader } from '#components/records/useRecordHeader.js';
import { selectContactsByExhibitor, selectProductsByExhibitor, useGroup, useRecord } from '#store/records/selectors.js';

export function ExhibitorDetailScreen({
  navigation,
  route: {
    params: { id },
  },
}) {
  const exhibitor = useRecord('exhibitor', id);
  const exhibition = useRecord('exhibition', exhibitor?.exhibitionId);
  const people = useGroup(selectContactsByExhibitor, id);
  const products = useGroup(selectProductsByExhibitor, id);
  const { openNextBooth } = useBoothFlow();
  useRecordHeader('exhibitor', exhibitor);
  if (!exhibitor) return <MissingRecord noun="exhibitor" />;

  const addButton = (label, screen) => (
    <Button
      mode="text"
      icon="plus"
      label={label}
      onPress={() => navigation.push(screen, { exhibitionId: exhibitor.exhibitionId, exhibitorId: id })}
    />
  );
  return (
    <Page>
      <SyncNotice entity="exhibitor" id={id} />
      <Section title={exhibitor.company}>
        <Detail label="Exhibition" value={exhibition?.name} />
        <Detail label="Hall and booth" value={formatStand(exhibitor)} />
        <Detail label="Website" value={exhibitor.website} />
        <Detail label="Country" value={countryName(exhibitor.country)} />
        <Detail label="Notes" value={exhibitor.notes} />
      </Section>
      <RelatedRecords
        title="People"
        entity="contact"
        records={people}
        emptyText="Nobody from this booth yet."
        action={addButton('Add contact', 'ContactEdit')}
      />
      <RelatedRecords
        title="Products"
        entity="product"
        records={products}
        emptyText="No product yet."
        action={addButton('Add product', 'ProductEdit')}
      />
      {exhibition && <Button mode="contained-tonal" label="Next booth" onPress={() => openNextBooth(exhibition.id)} />}
    </Page>
  );
}
