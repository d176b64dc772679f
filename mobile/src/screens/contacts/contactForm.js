// The contact form edits a person and their latest meeting together.
import { compareText } from '../../../../common/text.js';
import { NONE, selectMeetingsByContact } from '../../store/records.js';
import { meetingDefaults, reopenAction } from './meetings.js';

// Stands in for the contact until the form is saved.
const NO_CONTACT_YET = '00000000-0000-0000-0000-000000000000';

export function contactParts(state, { id, exhibitionId, exhibitorId }) {
  const { records } = state;
  if (!id) {
    return {
      contact: {
        defaults: {
          exhibitionId,
          exhibitorId,
          company: records.exhibitor.get(exhibitorId)?.company,
          relationshipType: 'supplier',
        },
      },
      meeting: { defaults: meetingDefaults(records, { contactId: NO_CONTACT_YET, exhibitionId, exhibitorId }) },
    };
  }
  const latest = [...(selectMeetingsByContact(state).get(id) ?? NONE)]
    .sort((a, b) => compareText(a.createdAt, b.createdAt))
    .at(-1);
  return {
    contact: { id },
    meeting: { id: latest?.id, defaults: meetingDefaults(records, { ...records.contact.get(id), contactId: id }) },
  };
}

/** A new contact gets a meeting if its block says anything. A stored contact's meeting is saved only if the user touched it. */
export function toContactEdits(contact, meeting, { isMeetingTouched }) {
  if (contact.original) return isMeetingTouched ? [contact, reopenAction(meeting)] : [contact];
  const { place, discussion, nextAction, nextActionDue } = meeting.fields;
  if (!(place || discussion || nextAction || nextActionDue)) return [contact];
  return [
    contact,
    { ...meeting, fields: { ...meeting.fields, contactId: contact.id, exhibitionId: contact.fields.exhibitionId ?? null } },
  ];
}
