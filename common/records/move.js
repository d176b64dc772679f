// Keeping records true when their booth or show is changed or deleted. `records` holds a Map for each entity.
import { boothOfMeeting, boothsOf, companyOf, typedPlace, whereMet } from './booths.js';
import { changing } from './edits.js';

/** Says outright where a meeting was, which one from 1.0.1 only implies. `changes` are laid over that. */
export const placingEdit = (records, meeting, changes) =>
  changing('meeting', meeting, {
    exhibitorId: boothOfMeeting(records, meeting)?.id ?? meeting.exhibitorId,
    place: typedPlace(records, meeting),
    ...changes,
  });

/** Moves an exhibitor to another show, with its people, its products and the meetings at its booth. */
export function moveExhibitorEdits(records, exhibitor, exhibitionId) {
  const all = (entity) => [...records[entity].values()];
  const takeAlong = (entity, field) =>
    all(entity).flatMap((record) => (record[field] === exhibitor.id ? changing(entity, record, { exhibitionId }) : []));
  return [
    changing('exhibitor', exhibitor, { exhibitionId }),
    ...takeAlong('contact', 'exhibitorId'),
    ...takeAlong('product', 'supplierExhibitorId'),
    ...all('meeting')
      .filter((meeting) => boothOfMeeting(records, meeting)?.id === exhibitor.id)
      .map((meeting) => placingEdit(records, meeting, { exhibitionId })),
  ];
}

/**
 * To save with `removals` that take exhibitors away: what was derived from those is written down, so that their people keep
 * their company as it was last called, and their meetings their place.
 */
export function keepBoothNames(records, removals) {
  if (!removals.some(({ entity }) => entity === 'exhibitor')) return [];
  const leaving = new Set(removals.filter(({ remove }) => remove).map(({ id }) => id));
  const edits = [];
  const meetingsByContact = new Map();
  for (const meeting of records.meeting.values()) {
    const { id, contactId } = meeting;
    meetingsByContact.get(contactId)?.push(meeting) ?? meetingsByContact.set(contactId, [meeting]);
    if (!leaving.has(id) && leaving.has(boothOfMeeting(records, meeting)?.id))
      edits.push(changing('meeting', meeting, { place: whereMet(records, meeting) || null }));
  }
  for (const contact of records.contact.values()) {
    const meetings = meetingsByContact.get(contact.id) ?? [];
    const company = companyOf(records, contact, meetings);
    if (company !== contact.company && boothsOf(records, contact, meetings).some(({ id }) => leaving.has(id)))
      edits.push(changing('contact', contact, { company }));
  }
  return edits;
}
