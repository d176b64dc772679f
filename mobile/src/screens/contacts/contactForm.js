// The contact form edits a person and their latest meeting together.
import { ENTITIES } from '../../../../common/entities.js';
import { newestFirst } from '../../../../common/followUps.js';
import { fold } from '../../../../common/text.js';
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
  const [latest] = newestFirst(selectMeetingsByContact(state).get(id) ?? NONE);
  return {
    contact: { id },
    meeting: { id: latest?.id, defaults: meetingDefaults(records, { ...records.contact.get(id), contactId: id }) },
  };
}

/** A new contact gets a meeting if its block says anything. A stored contact's meeting is saved only `withMeeting`. */
export function toContactEdits(contact, meeting, { withMeeting }) {
  if (contact.original) return withMeeting ? [contact, reopenAction(meeting)] : [contact];
  const { place, discussion, nextAction, nextActionDue } = meeting.fields;
  if (!(place || discussion || nextAction || nextActionDue)) return [contact];
  return [
    contact,
    { ...meeting, fields: { ...meeting.fields, contactId: contact.id, exhibitionId: contact.fields.exhibitionId ?? null } },
  ];
}

const CARRIED_FIELDS = ['name', 'company', 'role', 'emails', 'phones', 'handle', 'tags'];

/**
 * The meeting form's values for a person who turned out to be `known` already. What was typed about them that is news goes
 * into the discussion, as does an `earlier` draft of that form.
 */
export function asMeetingWith(known, { contact, meeting }, earlier = {}) {
  const news = CARRIED_FIELDS.flatMap((name) => {
    const had = [known[name] ?? []].flat().map(fold);
    const added = [contact[name]].flat().filter((value) => value.trim() && !had.some((old) => old.includes(fold(value.trim()))));
    return added.length ? `${ENTITIES.contact.fields[name].label}: ${added.join(', ')}` : [];
  });
  const paragraphs = [earlier.discussion, earlier.nextAction, meeting.discussion, contact.notes, news.join('\n')];
  return {
    ...meeting,
    contactId: known.id,
    exhibitionId: contact.exhibitionId,
    discussion: paragraphs.filter(Boolean).join('\n\n'),
  };
}
