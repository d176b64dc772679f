// Who was met at which booth. The rules are in `common/records/booths.js`.
import { boothsOf, companyOf } from '#common/records/booths.js';
import { NONE, selectMeetingsByContact } from '../records/selectors.js';
import { changedContactIds, changedIds } from '../records/versions.js';
import { following } from './following.js';

const meetingsOf = (state, contact) => selectMeetingsByContact(state).get(contact.id) ?? NONE;

/** The exhibitors at whose booths a contact was met, the latest first. */
export const selectBoothsOf = (state, contact) => boothsOf(state.records, contact, meetingsOf(state, contact));

export const selectCompanyOf = (state, contact) => companyOf(state.records, contact, meetingsOf(state, contact));

function advance(index, before, records) {
  // An exhibitor that arrives after its people, as in a pull, may be the booth of any of them.
  const arrived = [...changedIds(before.exhibitor, records.exhibitor)].filter((id) => index.awaited.delete(id));
  const ids = arrived.length
    ? new Set([...index.boothIds.keys(), ...records.contact.keys()])
    : changedContactIds(before, records);
  if (!ids.size) return index;
  const next = { ...index, people: new Map(index.people) };
  const touched = new Map();
  const membersOf = (boothId) =>
    touched.get(boothId) ?? touched.set(boothId, new Set(next.people.get(boothId)?.map(({ id }) => id))).get(boothId);
  for (const id of ids) {
    const contact = records.contact.get(id);
    const meetings = contact ? meetingsOf({ records }, contact) : NONE;
    const now = contact ? boothsOf(records, contact, meetings).map((booth) => booth.id) : NONE;
    for (const { exhibitorId } of contact ? [contact, ...meetings] : NONE)
      if (exhibitorId && !now.includes(exhibitorId)) next.awaited.add(exhibitorId);
    for (const boothId of next.boothIds.get(id) ?? NONE) if (!now.includes(boothId)) membersOf(boothId).delete(id);
    for (const boothId of now) membersOf(boothId).add(id);
    next.boothIds.set(id, now);
  }
  for (const [boothId, members] of touched) {
    const people = [...members].map((id) => records.contact.get(id));
    if (people.length) next.people.set(boothId, people);
    else next.people.delete(boothId);
  }
  return next;
}

const indexOf = following({ people: new Map(), boothIds: new Map(), awaited: new Set() }, advance);

/** A Map from exhibitor id to the contacts who were met at that booth, for `useGroup`. */
export const selectPeopleByBooth = (state) => indexOf(state.records).people;

/** The contacts whose company, booth or "Where met" may differ between two values of `state.records`, though their own records do not. */
export function contactIdsFollowing(before, records) {
  const wasCorrected = (entity) => [...changedIds(before[entity], records[entity])].filter((id) => before[entity].has(id));
  if (wasCorrected('exhibition').length) return [...records.contact.keys()];
  return wasCorrected('exhibitor').flatMap(
    (id) =>
      indexOf(records)
        .people.get(id)
        ?.map((contact) => contact.id) ?? NONE,
  );
}
