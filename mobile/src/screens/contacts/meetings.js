// The meeting block, which the contact form and the meeting form share.
import { hasAction, isBlank } from '#common/followUps/rules.js';
import { boothOfMeeting, typedPlace } from '#common/records/booths.js';
import { adding, removing } from '#common/records/edits.js';
import { placingEdit } from '#common/records/move.js';
import { newId } from '#services/ids.js';

export const isDone = (meeting) => Boolean(meeting?.nextActionDoneAt) && hasAction(meeting);

/** "Where met" holds only what the user wrote. A finished action leaves its boxes free for the next one. */
export const meetingExtras = (records) => (meeting) =>
  meeting && {
    place: typedPlace(records, meeting) ?? '',
    exhibitorId: boothOfMeeting(records, meeting)?.id ?? '',
    ...(isDone(meeting) && { nextAction: '', nextActionDue: '' }),
  };

/** A form's booth once its show is this one: the booth that it `opened` at, or none. */
export const boothAt = (opened, exhibitionId) => ({
  exhibitionId,
  exhibitorId: (exhibitionId === opened.exhibitionId && opened.exhibitorId) || '',
});

function storedMeetingEdits(edit) {
  const { original } = edit;
  const { nextAction, nextActionDue, ...others } = edit.fields;
  if (isDone(original)) {
    const action = { contactId: original.contactId, nextAction, nextActionDue };
    return [{ ...edit, fields: others }, ...(hasAction(action) ? [adding('meeting', newId(), action)] : [])];
  }
  if (isBlank({ ...original, ...edit.fields })) return [removing('meeting', original)];
  // An action that the form showed as open is open once written, even if another device has closed it meanwhile.
  return [hasAction(edit.fields) ? { ...edit, fields: { ...edit.fields, nextActionDoneAt: null } } : edit];
}

/** The edits that save a meeting block, with `fields` laid over it. A meeting that says nothing is not kept. */
export function meetingEdits(records, edit, fields) {
  const typed = { ...edit.fields, ...fields };
  if (!edit.original) return isBlank(typed) ? [] : [{ ...edit, fields: { ...typed, place: typedPlace(records, typed) } }];
  const isMoved = ['exhibitionId', 'exhibitorId', 'createdAt'].some((name) => name in typed);
  return storedMeetingEdits({ ...edit, fields: isMoved ? placingEdit(records, edit.original, typed).fields : typed });
}
