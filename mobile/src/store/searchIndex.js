// The folded text that finds each record: its own, and that of the records that people remember it by.
import { searchText } from '../../../common/search.js';
import { whenIdle } from '../services/idle.js';
import { addChangedValues, changedContactIds, changedIds } from './changes.js';
import { NO_RECORDS } from './mirror.js';
import { derive, NONE, selectAll, selectLinksByContact, selectMeetingsByContact } from './records.js';

const textOf = (entity, record) => (record ? searchText(entity, record) : '');

const exhibitorText = (exhibitor) => textOf('exhibitor', exhibitor);

const productTexts = new WeakMap();

function productText(product, supplier) {
  const known = productTexts.get(product);
  if (known && known.supplier === supplier) return known.text;
  const text = `${textOf('product', product)}\n${exhibitorText(supplier)}`;
  productTexts.set(product, { supplier, text });
  return text;
}

const contactTexts = new Map();
let indexed = NO_RECORDS;

/** Drops only the texts that the records changed since the last call could be part of. */
function forgetChanged(records) {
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

const selectContactText = derive(
  [(state) => state.records, selectMeetingsByContact, selectLinksByContact],
  (records, meetings, links) => {
    if (contactTexts.size) forgetChanged(records);
    indexed = records;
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
      if (records === indexed) contactTexts.set(id, text);
      return text;
    };
  },
);

/** By entity, a selector of a function from a record to its text. */
export const selectTextOf = {
  exhibitor: () => exhibitorText,
  product: derive(
    [selectAll('exhibitor')],
    (exhibitors) => (product) => productText(product, exhibitors.get(product.supplierExhibitorId)),
  ),
  contact: selectContactText,
};

const WARMED_AT_ONCE = 50;

/** Folds every contact's text while the app is idle, so that the first search need not. Gives a function that stops it. */
export const warmSearch = () => (_dispatch, getState, runtime) => {
  let cancel = null;
  let waiting = null;

  function warmSome(hasTime) {
    const textOf = selectContactText(getState());
    waiting ??= [...getState().records.contact.values()];
    do waiting.splice(-WARMED_AT_ONCE).forEach(textOf);
    while (waiting.length && hasTime());
    cancel = waiting.length ? whenIdle(warmSome) : null;
  }

  function start() {
    waiting = null;
    cancel ??= whenIdle(warmSome);
  }

  start();
  // A few new texts can wait for the search itself; a page of a pull cannot.
  const unsubscribe = runtime.account.subscribe(({ records }) => records?.length > WARMED_AT_ONCE && start());
  return () => {
    unsubscribe();
    cancel?.();
  };
};
