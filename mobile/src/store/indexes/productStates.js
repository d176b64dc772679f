// How far the talks about a product have come.
import { NONE, selectLinksByProduct } from '../records/selectors.js';
import { selectPeopleByBooth } from './booths.js';

const FURTHEST_FIRST = ['Won', 'InTalks', 'Contacted', 'New', 'Dormant'];

/** The furthest follow-up state of its linked contacts, or else of its supplier's people. */
export function selectProductState(state, { id, supplierExhibitorId }) {
  const links = selectLinksByProduct(state).get(id) ?? NONE;
  const linked = links.map(({ contactId }) => state.records.contact.get(contactId)).filter(Boolean);
  const people = linked.length || !supplierExhibitorId ? linked : (selectPeopleByBooth(state).get(supplierExhibitorId) ?? NONE);
  const isHeld = (name) => people.some(({ followUpState }) => followUpState === name);
  return people.length > 1 ? FURTHEST_FIRST.find(isHeld) : people[0]?.followUpState;
}
