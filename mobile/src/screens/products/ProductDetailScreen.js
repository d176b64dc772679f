import { pricedAt } from '#common/products/prices.js';
import { MissingRecord } from '#components/EmptyState.js';
import { LinkedRecords } from '#components/records/LinkedRecords.js';
import { Detail, Page, Section } from '#components/Page.js';
import { RelatedRecords } from '#components/records/RelatedRecords.js';
import { SyncNotice } from '#components/sync/SyncNotice.js';
import { formatDayOf, formatPrice, formatQuantity } from '#words/format.js';
import { useRecordHeader } from '#components/records/useRecordHeader.js';
import { useRecord } from '#store/records/selectors.js';
import { EarlierPrices } from './EarlierPrices.js';

export function ProductDetailScreen({
  route: {
    params: { id },
  },
}) {
  const product = useRecord('product', id);
  const exhibition = useRecord('exhibition', product?.exhibitionId);
  const supplier = useRecord('exhibitor', product?.supplierExhibitorId);
  useRecordHeader('product', product);
  if (!product) return <MissingRecord noun="product" />;
  return (
    <Page>
      <SyncNotice entity="product" id={id} />
      <Section title={product.name}>
        <Detail label="Indicative price" value={formatPrice(product)} />
        <Detail label="MOQ" value={formatQuantity(product)} />
        <Detail label="Terms" value={product.terms} />
        <Detail label="Price noted" value={product.price && pricedAt(product) && formatDayOf(pricedAt(product))} />
        <Detail label="Interest level" value={`${product.interest} of 5`} />
        <Detail label="Exhibition" value={exhibition?.name} />
        <Detail label="Notes" value={product.notes} />
      </Section>
      <EarlierPrices product={product} />
      {supplier && <RelatedRecords title="Supplier" entity="exhibitor" records={[supplier]} />}
      <LinkedRecords entity="product" record={product} />
    </Page>
  );
}
