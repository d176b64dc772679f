// The three lists of a show. Each takes the show's `id` and the search `query`.
import { memo, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Chip, ChipStrip } from '#components/Chip.js';
import { SearchableList } from '#components/records/SearchableList.js';
import { byInterest, byName, byPrice, byStand } from './ordering.js';
import {
  selectAll,
  selectContactIdsByExhibition,
  selectExhibitorsByExhibition,
  selectProductsByExhibition,
  useGroup,
} from '#store/records/selectors.js';

export function ExhibitorList({ id, query }) {
  const exhibitors = useGroup(selectExhibitorsByExhibition, id);
  const sorted = useMemo(() => byStand(exhibitors), [exhibitors]);
  return (
    <SearchableList
      entity="exhibitor"
      records={sorted}
      query={query}
      emptyHint="Add the booth that you are at, then its people and products."
    />
  );
}

export function ContactList({ id, query }) {
  const contacts = useSelector(selectAll('contact'));
  const ids = useSelector((state) => selectContactIdsByExhibition(state).get(id));
  const sorted = useMemo(() => byName([...(ids ?? [])].map((contactId) => contacts.get(contactId))), [contacts, ids]);
  return (
    <SearchableList
      entity="contact"
      records={sorted}
      query={query}
      emptyHint="Add a person here or from their booth, or scan their card."
    />
  );
}

const PRODUCT_ORDERS = { 'By interest': byInterest, 'By price': byPrice };

const OrderChips = memo(function OrderChips({ order, onChange }) {
  return (
    <ChipStrip>
      {Object.keys(PRODUCT_ORDERS).map((label) => (
        <Chip key={label} label={label} selected={label === order} onPress={() => onChange(label)} />
      ))}
    </ChipStrip>
  );
});

export function ProductList({ id, query }) {
  const products = useGroup(selectProductsByExhibition, id);
  const [order, setOrder] = useState('By interest');
  const sorted = useMemo(() => PRODUCT_ORDERS[order](products), [order, products]);
  return (
    <SearchableList
      entity="product"
      records={sorted}
      query={query}
      header={products.length > 1 && <OrderChips order={order} onChange={setOrder} />}
      emptyHint="Note what caught your eye, with its price and MOQ."
    />
  );
}
