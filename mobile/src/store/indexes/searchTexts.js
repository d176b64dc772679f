// The text that finds each record: its own, what its card prints, and that of the records that people remember it by.
import { boothsOf, companyOf, placeAt, typedPlace } from '#common/records/booths.js';
import { oncePerRecord } from '#common/records/perRecord.js';
import { searchText, withLabel, writtenIn } from '#common/search/texts.js';
import { formatDayRange, formatMoq, formatPrice } from '#words/format.js';
import { countryName } from '#words/isoLists.js';
import { describeState, STATES } from '#words/labels.js';
import { derive, NONE, selectAll, selectLinksByContact, selectMeetingsByContact } from '../records/selectors.js';
import { addChangedValues, changedContactIds, changedIds } from '../records/versions.js';
import { contactIdsFollowing } from './booths.js';
import { following } from './following.js';
import { selectProductState } from './productStates.js';

const line = (text) => (text ? `${text}\n` : '');
const stateLine = (state) => line(state && (STATES[state] ?? describeState(state)).label);
const showLine = (exhibitions, { exhibitionId }) => line(exhibitions.get(exhibitionId)?.name);
const countryLine = (record) => line(countryName(record?.country));

const exhibitionText = oncePerRecord((show) =>
  searchText(writtenIn('exhibition', show), countryLine(show) + formatDayRange(show.startDate, show.endDate)),
);

const selectExhibitorText = derive([selectAll('exhibition')], (exhibitions) =>
  oncePerRecord((booth) => searchText(writtenIn('exhibitor', booth), countryLine(booth), showLine(exhibitions, booth))),
);

const selectLastingProductText = derive([selectAll('exhibition'), selectAll('exhibitor')], (exhibitions, exhibitors) =>
  oncePerRecord((product) => {
    const supplier = exhibitors.get(product.supplierExhibitorId);
    return searchText(
      writtenIn('product', product) + (supplier ? writtenIn('exhibitor', supplier) : ''),
      line(formatPrice(product)) + line(formatMoq(product)) + countryLine(supplier),
      showLine(exhibitions, product),
    );
  }),
);

// A product's state changes with every move on the board, so it is added last.
const selectProductText = derive(
  [selectLastingProductText, (state) => state.records],
  (textOf, records) => (product) => withLabel(textOf(product), stateLine(selectProductState({ records }, product))),
);

/** A company or a place that was copied from a booth counts as that booth is called now. */
function contactText(records, contact, meetings, links) {
  const booths = boothsOf(records, contact, meetings);
  const isRenamed = booths.some(({ formerly }) => formerly);
  let written = writtenIn('contact', isRenamed ? { ...contact, company: companyOf(records, contact, meetings) } : contact);
  let labels = stateLine(contact.followUpState);
  let shows = showLine(records.exhibition, contact);
  for (const booth of booths) {
    written += writtenIn('exhibitor', booth);
    labels += countryLine(booth);
  }
  for (const meeting of meetings) {
    // Most places are the app's own present words, which is quicker to see.
    const mayBeTyped = meeting.place && meeting.place !== placeAt(records, contact);
    written += writtenIn('meeting', meeting, 'place') + line(mayBeTyped && typedPlace(records, meeting));
    if (meeting.exhibitionId !== contact.exhibitionId) shows += showLine(records.exhibition, meeting);
  }
  for (const { productId } of links) {
    const product = records.product.get(productId);
    if (product) written += writtenIn('product', product);
    if (product?.price) labels += line(formatPrice(product));
  }
  return searchText(written, labels, shows);
}

/** Drops only the texts that the records changed since the last call could be part of. */
function forgetChanged(contactTexts, indexed, records) {
  const stale = addChangedValues(
    changedContactIds(indexed, records),
    indexed.contactProduct,
    records.contactProduct,
    'contactId',
  );
  const products = changedIds(indexed.product, records.product);
  if (products.size)
    for (const link of records.contactProduct.values()) if (products.has(link.productId)) stale.add(link.contactId);
  // A booth or a show may also arrive after its people, as in a pull.
  const places = new Set([
    ...changedIds(indexed.exhibitor, records.exhibitor),
    ...changedIds(indexed.exhibition, records.exhibition),
  ]);
  const isThere = ({ exhibitorId, exhibitionId }) => places.has(exhibitorId) || places.has(exhibitionId);
  if (places.size) {
    for (const contact of records.contact.values()) if (isThere(contact)) stale.add(contact.id);
    for (const meeting of records.meeting.values()) if (isThere(meeting)) stale.add(meeting.contactId);
    for (const id of contactIdsFollowing(indexed, records)) stale.add(id);
  }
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
    return ({ id }) => {
      let text = contactTexts.get(id);
      if (text !== undefined) return text;
      const contact = records.contact.get(id);
      text = contact ? contactText(records, contact, meetings.get(id) ?? NONE, links.get(id) ?? NONE) : '';
      // A render that began before the last commit must not leave its older text behind.
      if (records === index.records) contactTexts.set(id, text);
      return text;
    };
  },
);

/** By entity, a selector of a function from a record to its text. */
export const selectTextOf = {
  exhibition: () => exhibitionText,
  exhibitor: selectExhibitorText,
  product: selectProductText,
  contact: selectContactText,
};
