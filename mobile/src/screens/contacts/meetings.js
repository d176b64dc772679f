import { hasAction } from '../../../../common/followUps.js';
import { formatStand, joinParts } from '../../data/format.js';

/** "Where met" as it is prefilled. */
export const placeAt = (records, { exhibitionId, exhibitorId }) =>
  joinParts(formatStand(records.exhibitor.get(exhibitorId)), records.exhibition.get(exhibitionId)?.name);

/** A new meeting starts at the show and the booth where it is being noted. */
export const meetingDefaults = (records, { contactId, ...booth }) => ({
  contactId,
  exhibitionId: records.exhibition.get(booth.exhibitionId)?.id,
  place: placeAt(records, booth),
});

/** "Where met" after a move from one booth or show to another. It follows, unless the user wrote it. */
export function followPlace(records, place, from, to) {
  const prefills = ['', placeAt(records, from), placeAt(records, { exhibitionId: from.exhibitionId })];
  return prefills.includes(place) ? placeAt(records, to) : place;
}

export const isDone = (meeting) => Boolean(meeting?.nextActionDoneAt) && hasAction(meeting);

/** An action that the form showed as open is open once written, even if another device has closed it meanwhile. */
export const keepActionOpen = (edit) =>
  hasAction(edit.fields) && !isDone(edit.original) ? { ...edit, fields: { ...edit.fields, nextActionDoneAt: null } } : edit;
