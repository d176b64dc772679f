import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { Chip } from '#components/Chip.js';
import { selectDescription } from '#components/records/StoredRecordCard.js';
import { selectStateOfProduct } from '#store/indexes/productStates.js';
import { useMatching } from '#store/indexes/search.js';
import { derive, NONE, selectAll, selectProductsByExhibition } from '#store/records/selectors.js';
import { countOf, joinParts } from '#words/format.js';
import { pricedOn, productColumns, showNameOf, stateBadgeOf } from './columns.js';
import { NoMatch, NothingYet } from './emptyLists.js';
import { PRODUCT_ORDERS } from './ordering.js';
import { countFilters, filterProducts, NO_FILTERS, ProductFilterDialog } from './productFilters.js';
import { RecordList } from './RecordList.js';

const selectEveryProduct = derive([selectAll('product')], (products) => [...products.values()]);

/** Products in order of price, with a heading before each currency, since no rate compares one with another. */
function underCurrencies(products) {
  const items = [];
  let group = null;
  for (const product of products) {
    const key = product.price === null ? 'No price' : `In ${product.currency}`;
    if (group?.key !== key) items.push((group = { key, count: 0 }));
    group.count++;
    items.push(product);
  }
  return items.map((item) => (item.key ? { key: item.key, heading: joinParts(item.key, countOf(item.count, 'product')) } : item));
}

const describePrice = (isAcrossShows) => (state, entity, product) => {
  const { lines, badges, ...rest } = selectDescription(state, entity, product);
  return {
    ...rest,
    lines: [...lines, joinParts(pricedOn(product), isAcrossShows && showNameOf(state, product))],
    badges: [...badges, stateBadgeOf(state, product)].filter(Boolean),
  };
};

const lookOf = (isAcrossShows) => ({ columns: productColumns(isAcrossShows), describe: describePrice(isAcrossShows) });
const [ACROSS_SHOWS, WITHIN_SHOW] = [lookOf(true), lookOf(false)];

/** The products of the show `id`, or without one of every show. `noMatch` stands in for a list that the `query` has emptied. */
export function ProductList({ id, query, noMatch }) {
  const navigation = useNavigation();
  const products = useSelector((state) => (id ? (selectProductsByExhibition(state).get(id) ?? NONE) : selectEveryProduct(state)));
  const [order, setOrder] = useState(id ? 'interest' : 'price');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setFiltering] = useState(false);
  const suppliers = useSelector((state) => order === 'supplier' && state.records.exhibitor);
  const stateOf = useSelector(selectStateOfProduct);

  const sorted = useMemo(() => PRODUCT_ORDERS[order].sort(products, suppliers), [order, products, suppliers]);
  const found = useMatching('product', sorted, query, { withinShow: Boolean(id) });
  const shown = useMemo(() => filterProducts(found, filters, stateOf), [filters, found, stateOf]);
  const items = useMemo(() => (order === 'price' ? underCurrencies(shown) : shown), [order, shown]);

  function describeEmpty() {
    if (query.trim() && !found.length) return noMatch;
    if (!products.length)
      return <NothingYet entity="product" hint="At a booth, note what caught your eye, with its price and MOQ." />;
    return (
      <NoMatch entity="product" hint={`The filters hide ${countOf(found.length, 'product')}.`}>
        <Button mode="contained-tonal" label="Clear filters" onPress={() => setFilters(NO_FILTERS)} />
      </NoMatch>
    );
  }

  const filterCount = countFilters(filters);
  const chips = (products.length > 1 || filterCount > 0) && (
    <>
      <Chip
        icon="filter-variant"
        label={filterCount ? `Filters (${filterCount})` : 'Filters'}
        onPress={() => setFiltering(true)}
      />
      {Object.entries(PRODUCT_ORDERS).map(([name, { label }]) => (
        <Chip key={name} label={label} selected={name === order} onPress={() => setOrder(name)} />
      ))}
    </>
  );
  return (
    <>
      <RecordList
        entity="product"
        items={items}
        {...(id ? WITHIN_SHOW : ACROSS_SHOWS)}
        view={JSON.stringify([query, order, filters])}
        empty={items.length ? null : describeEmpty()}
        chips={chips}
        actions={id && <Button mode="text" label="Prices across shows" onPress={() => navigation.navigate('Prices')} />}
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
