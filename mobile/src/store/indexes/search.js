// The folded text that finds each record: its own, and that of the records that people remember it by.
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createFinder, createMatcher, searchText } from '#common/search/matching.js';
import { repeatWhenIdle } from '#services/idle.js';
import { addChangedValues, changedContactIds, changedIds } from '../records/versions.js';
import { derive, NONE, selectAll, selectLinksByContact, selectMeetingsByContact } from '../records/selectors.js';
import { following } from './following.js';

const textOf = (entity, record) => (record ? searchText(entity, record) : '');

const exhibitionText = (exhibition) => textOf('exhibition', exhibition);
const exhibitorText = (exhibitor) => textOf('exhibitor', exhibitor);

/** Drops only the texts that the records changed since the last call could be part of. */
function forgetChanged(contactTexts, indexed, records) {
  const stale = addChangedValues(
    changedContactIds(indexed, records),
    indexed.contactProduct,
    records.contactProduct,
    'contactId',
  );
  const [booths, products] = [changedIds(indexed.exhibitor, records.exhibitor), changedIds(indexed.product, records.product)];
  if (booths.size) for (const { id, exhibitorId } of records.contact.values()) if (booths.has(exhibitorId)) stale.add(id);
  if (products.size)
    for (const link of records.contactProduct.values()) if (products.has(link.productId)) stale.add(link.contactId);
  for (const id of stale) contactTexts.delete(id);
}

const textsOf = following({ contactTexts: new Map() }, (index, before, records) => {
  if (index.contactTexts.size) forgetChanged(index.contactTexts, before, records);
  return Object.assign(index, { records });
});

const selectContactText = derive(
  [(state) => state.records, selectMeetingsByContact, selectLinksByContact],
  (records, meetings, links) => {
    const index = textsOf(records);
    const { contactTexts } = index;
    function joinTexts(id) {
      const contact = records.contact.get(id);
      const texts = [textOf('contact', contact), exhibitorText(records.exhibitor.get(contact?.exhibitorId))];
      for (const meeting of meetings.get(id) ?? NONE) texts.push(textOf('meeting', meeting));
      for (const { productId } of links.get(id) ?? NONE) texts.push(textOf('product', records.product.get(productId)));
      return texts.join('');
    }
    return ({ id }) => {
      let text = contactTexts.get(id);
      if (text !== undefined) return text;
      text = joinTexts(id);
      // A render that began before the last commit must not leave its older text behind.
      if (records === index.records) contactTexts.set(id, text);
      return text;
    };
  },
);

/** By entity, a selector of a function from a record to its text. */
export const selectTextOf = {
  exhibition: () => exhibitionText,
  exhibitor: () => exhibitorText,
  product: derive(
    [selectAll('exhibitor')],
    (exhibitors) => (product) =>
      [textOf('product', product), exhibitorText(exhibitors.get(product.supplierExhibitorId))].join(''),
  ),
  contact: selectContactText,
};

/** A finder whose texts are gathered while the app is idle. */
export function useFinder(items, textOf) {
  const finder = useMemo(() => createFinder(items, textOf), [items, textOf]);
  useEffect(() => repeatWhenIdle(finder.gatherSome), [finder]);
  return finder;
}

/**
 * The `items` that hold every word of `query`, or `items` itself while it is empty. Each item is a record of `entity`, or a
 * contact's card.
 */
export function useMatching(entity, items, query) {
  const finder = useFinder(items, useSelector(selectTextOf[entity]));
  return useMemo(() => {
    const matches = createMatcher(query);
    return matches ? finder.find(matches) : items;
  }, [finder, items, query]);
}

// A few new texts can wait for the search itself; a page of a pull cannot.
const FEW_RECORDS = 50;

/** Folds every contact's text while the app is idle, before any list asks for it. Gives a function that stops it. */
export const warmSearch = () => (_dispatch, getState, runtime) => {
  const textOf = (contact) => selectContactText(getState())(contact);
  let stop = null;
  function start() {
    stop?.();
    let finder;
    stop = repeatWhenIdle(() => (finder ??= createFinder([...getState().records.contact.values()], textOf)).gatherSome());
  }

  start();
  const unsubscribe = runtime.account.subscribe(({ records }) => records?.length > FEW_RECORDS && start());
  return () => {
    unsubscribe();
    stop();
  };
};
