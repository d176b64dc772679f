import { formatStand, joinParts } from '../../data/format.js';

/** A new meeting starts at the show and the booth where it is being noted. */
export function meetingDefaults(records, { contactId, exhibitionId, exhibitorId }) {
  const exhibition = records.exhibition.get(exhibitionId);
  return {
    contactId,
    exhibitionId: exhibition?.id,
    place: joinParts(formatStand(records.exhibitor.get(exhibitorId)), exhibition?.name),
  };
}

/** A next action that is written again is open again. */
export const reopenAction = (edit) =>
  edit.fields.nextAction || edit.fields.nextActionDue ? { ...edit, fields: { ...edit.fields, nextActionDoneAt: null } } : edit;
