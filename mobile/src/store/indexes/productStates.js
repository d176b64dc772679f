// How far the talks about each product have come.
import { derive, NONE, selectAllFor, selectContactsByExhibitor, selectLinksByProduct } from '../records/selectors.js';

const FURTHEST_FIRST = ['Won', 'InTalks', 'Contacted', 'New', 'Dormant'];

/** A function from a product to the furthest follow-up state of its linked contacts, or else of its supplier's people. */
export const selectStateOfProduct = derive(
  [selectAllFor('contact', ['followUpState']), selectLinksByProduct, selectContactsByExhibitor],
  (contacts, links, staff) =>
    ({ id, supplierExhibitorId }) => {
      const linked = (links.get(id) ?? NONE).map(({ contactId }) => contacts.get(contactId)).filter(Boolean);
      const people = linked.length || !supplierExhibitorId ? linked : (staff.get(supplierExhibitorId) ?? NONE);
      const isHeld = (state) => people.some(({ followUpState }) => followUpState === state);
      return people.length > 1 ? FURTHEST_FIRST.find(isHeld) : people[0]?.followUpState;
    },
);
