import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { Chip } from '#components/Chip.js';
import { selectDescription } from '#components/records/StoredRecordCard.js';
import { useSearch } from '#store/indexes/search.js';
import { derive, NONE, selectAll, selectProductsByExhibition } from '#store/records/selectors.js';
import { countOf, formatMoq, joinParts } from '#words/format.js';
import { pricedOn, productColumns, showNameOf, stateBadgeOf, supplierOf } from './columns.js';
import { NoMatch, NothingYet } from './emptyLists.js';
import { PRODUCT_ORDERS } from './ordering.js';
import { countFilters, filterProducts, NO_FILTERS, ProductFilterDialog } from './productFilters.js';
import { RecordList } from './RecordList.js';

const selectEveryProduct = derive([selectAll('product')], (products) => [...products.values()]);

/** Products in order of price, with a heading before each currency, since no rate compares one with another. */
function underCurrencies(products, areCounted) {
  const groups = new Map();
  for (const product of products) {
    const currency = product.price && product.currency;
    (groups.get(currency) ?? groups.set(currency, []).get(currency)).push(product);
  }
  return [...groups].flatMap(([currency, group]) => {
    const key = currency ? `In ${currency}` : 'No price';
    return [{ key, heading: joinParts(key, areCounted && countOf(group.length, 'product')) }, ...group];
  });
}

const describePrice = (isAcrossShows) => (state, entity, product) => {
  const { badges, ...rest } = selectDescription(state, entity, product);
  return {
    ...rest,
    lines: [supplierOf(state, product), joinParts(formatMoq(product), product.terms)],
    badges: [...badges, stateBadgeOf(state, product)].filter(Boolean),
    note: joinParts(pricedOn(product), isAcrossShows && showNameOf(state, product)),
  };
};

const lookOf = (isAcrossShows, firstOrder) => ({
  orders: [...new Set([firstOrder, ...Object.keys(PRODUCT_ORDERS)])],
  columns: productColumns(isAcrossShows),
  describe: describePrice(isAcrossShows),
});
const [ACROSS_SHOWS, WITHIN_SHOW] = [lookOf(true, 'price'), lookOf(false, 'interest')];

/** The products of the show `id`, or without one of every show. `noMatch` stands in for a list that the `query` has emptied. */
export function ProductList({ id, query, noMatch }) {
  const navigation = useNavigation();
  const products = useSelector((state) => (id ? (selectProductsByExhibition(state).get(id) ?? NONE) : selectEveryProduct(state)));
  const { orders, ...look } = id ? WITHIN_SHOW : ACROSS_SHOWS;
  const [order, setOrder] = useState(orders[0]);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setFiltering] = useState(false);
  const suppliers = useSelector((state) => order === 'supplier' && state.records.exhibitor);
  const records = useSelector((state) => filters.state.length > 0 && state.records);

  const sorted = useMemo(() => PRODUCT_ORDERS[order].sort(products, suppliers), [order, products, suppliers]);
  const { found, isComplete } = useSearch('product', sorted, query, { withinShow: Boolean(id) });
  const shown = useMemo(() => filterProducts(found, filters, records), [filters, found, records]);
  const items = useMemo(() => (order === 'price' ? underCurrencies(shown, isComplete) : shown), [isComplete, order, shown]);

  const isFruitless = Boolean(query.trim()) && !found.length;
  function describeEmpty() {
    if (isFruitless) return noMatch;
    if (!products.length)
      return <NothingYet entity="product" hint="At a booth, note what caught your eye, with its price and MOQ." />;
    return (
      <NoMatch entity="product" hint={`The filters hide ${countOf(found.length, 'product')}.`}>
        <Button mode="contained-tonal" label="Clear filters" onPress={() => setFilters(NO_FILTERS)} />
      </NoMatch>
    );
  }

  const filterCount = countFilters(filters);
  const chips = products.length > 0 && (
    <>
      <Chip
        icon="filter-variant"
        label={filterCount ? `Filters (${filterCount})` : 'Filters'}
        onPress={() => setFiltering(true)}
      />
      {orders.map((name) => (
        <Chip key={name} label={PRODUCT_ORDERS[name].label} selected={name === order} onPress={() => setOrder(name)} />
      ))}
      {id && <Button mode="text" label="Prices across shows" onPress={() => navigation.navigate('Prices')} />}
    </>
  );
  return (
    <>
      <RecordList
        entity="product"
        items={items}
        isComplete={isComplete}
        isFruitless={isFruitless}
        {...look}
        view={JSON.stringify([query, order, filters])}
        empty={items.length ? null : describeEmpty()}
        chips={chips}
      />
      {isFiltering && (
        <ProductFilterDialog
          products={products}
          filters={filters}
          count={shown.length}
          onChange={setFilters}
          onDismiss={() => setFiltering(false)}
        />
      )}
    </>
  );
}
