import { pricedAt } from '#common/products/prices.js';
import { oncePerRecord } from '#common/records/perRecord.js';
import { standKey } from '#common/search/duplicates.js';
import { compareText, fold } from '#common/text.js';

const LAST = '\uffff';

/** Gives a function that sorts records by a key. `keyOf` also gets what the function gets after them. */
const by =
  (keyOf, direction = 1) =>
  (records, ...rest) =>
    records
      .map((record) => ({ key: keyOf(record, ...rest), record }))
      .sort((a, b) => direction * compareText(a.key, b.key))
      .map(({ record }) => record);

const titleKey = oncePerRecord(({ name, company }) => fold(name ?? company));

function supplierKey({ supplierExhibitorId }, exhibitors) {
  const supplier = exhibitors.get(supplierExhibitorId);
  return supplier ? titleKey(supplier) : LAST;
}

export const byStand = by(standKey);
export const byName = by(titleKey);

const byAmount = by(({ price }) => Number(price));

/** Cheapest first within each currency, since there are no exchange rates offline. */
function byPrice(products) {
  const groups = {};
  for (const product of products) (groups[product.price === null ? LAST : product.currency] ??= []).push(product);
  return [].concat(
    ...Object.keys(groups)
      .sort()
      .map((currency) => byAmount(groups[currency])),
  );
}

/** Each takes the products and the Map of exhibitors. */
export const PRODUCT_ORDERS = {
  price: { label: 'By price', sort: byPrice },
  interest: { label: 'By interest', sort: by(({ interest }) => interest, -1) },
  moq: { label: 'By MOQ', sort: by(({ moq }) => moq ?? Infinity) },
  supplier: { label: 'By supplier', sort: by(supplierKey) },
  date: { label: 'Newest', sort: by((product) => pricedAt(product) ?? '', -1) },
};
