// What is known about a contact from the records around them.
import { latestMeeting } from '#common/followUps/rules.js';
import { oncePerRecord } from '#common/records/perRecord.js';
import { compareText } from '#common/text.js';
import {
  derive,
  NONE,
  selectAll,
  selectLinksByContact,
  selectMeetingsByContact,
  selectProductsByExhibitor,
} from '../records/selectors.js';
import { selectBoothsOf, selectCompanyOf } from './booths.js';

const byInterest = (a, b) => b.interest - a.interest || Number(!a.price) - Number(!b.price) || compareText(a.id, b.id);

/** The products linked to a contact, or else those of the last booth that has any. The most interesting first. */
export function selectProductsOf(state, contact) {
  const links = selectLinksByContact(state).get(contact.id) ?? NONE;
  const linked = links.flatMap(({ productId }) => state.records.product.get(productId) ?? []);
  if (linked.length) return [...new Set(linked)].sort(byInterest);
  const byBooth = selectProductsByExhibitor(state);
  const booth = selectBoothsOf(state, contact).find(({ id }) => byBooth.has(id));
  return booth ? [...byBooth.get(booth.id)].sort(byInterest) : NONE;
}

/** `{ booth, show, company, country }` as of the last meeting. Pass `shallowEqual` to `useSelector`. */
export function selectWhereabouts(state, contact) {
  const { exhibition } = state.records;
  const booths = selectBoothsOf(state, contact);
  const [booth] = booths;
  const met = booth ?? latestMeeting(selectMeetingsByContact(state).get(contact.id) ?? NONE);
  const show = exhibition.get(met?.exhibitionId) ?? exhibition.get(contact.exhibitionId);
  // Their numbers were noted where they were first met, and stay of that country at a show abroad.
  const { country } = [...[...booths].reverse(), exhibition.get(contact.exhibitionId), show].find((one) => one?.country) ?? {};
  return { booth, show, company: selectCompanyOf(state, contact) ?? booth?.company, country };
}

// A card is made anew when its contact or meetings change, so only the other records can make a known interest stale.
const selectKnownInterests = derive(['product', 'contactProduct', 'exhibitor'].map(selectAll), () => new WeakMap());

const interestsAt = oncePerRecord((records) => {
  const known = selectKnownInterests({ records });
  return (card) => known.get(card) ?? known.set(card, selectProductsOf({ records }, card.contact)[0]?.interest ?? 0).get(card);
});

/** A function from a card to the interest level of its best product, or 0. */
export const selectInterestOf = (state) => interestsAt(state.records);
