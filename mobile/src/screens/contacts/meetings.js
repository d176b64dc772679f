import { hasAction } from '#common/followUps/rules.js';
import { formatStand, joinParts } from '#words/format.js';

/** "Where met" as it is prefilled. */
export const placeAt = (records, { exhibitionId, exhibitorId }) =>
  joinParts(formatStand(records.exhibitor.get(exhibitorId)), records.exhibition.get(exhibitionId)?.name);

/** A new meeting starts at the show and the booth where it is being noted. */
export const meetingDefaults = (records, { contactId, ...booth }) => ({
  contactId,
  exhibitionId: records.exhibition.get(booth.exhibitionId)?.id,
  place: placeAt(records, booth),
});

/** A form's booth once its show is this one: the booth that it `opened` at, or none. */
export const boothAt = (opened, exhibitionId) => ({
  exhibitionId,
  exhibitorId: (exhibitionId === opened.exhibitionId && opened.exhibitorId) || '',
});

/**
 * "Where met" after a form's move `from` one booth `to` another. It follows, unless the user wrote it. That of a `stored` meeting
 * is never blanked, and comes back when the form returns to where it `opened`.
 */
export function followPlace(records, place, { from, to, opened, stored }) {
  function placeFor(booth) {
    if (!stored) return placeAt(records, booth);
    const isPrefill = [opened, { exhibitionId: opened.exhibitionId }].some((start) => placeAt(records, start) === stored.place);
    const hasMoved = ['exhibitionId', 'exhibitorId'].some((name) => booth[name] && booth[name] !== opened[name]);
    return isPrefill && hasMoved ? placeAt(records, booth) : (stored.place ?? '');
  }
  return place === placeFor(from) ? placeFor(to) : place;
}

export const isDone = (meeting) => Boolean(meeting?.nextActionDoneAt) && hasAction(meeting);

/** An action that the form showed as open is open once written, even if another device has closed it meanwhile. */
export const keepActionOpen = (edit) =>
  hasAction(edit.fields) && !isDone(edit.original) ? { ...edit, fields: { ...edit.fields, nextActionDoneAt: null } } : edit;
