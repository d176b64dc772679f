// Putting right the show or the booth that something was saved under. `records` holds a Map for each entity.
import { boothOfMeeting, typedPlace } from './booths.js';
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
