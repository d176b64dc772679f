// The contact form edits a person and their latest meeting together.
import { ENTITIES } from '#common/records/entities.js';
import { hasAction, newestFirst } from '#common/followUps/rules.js';
import { digitsOf, fold } from '#common/text.js';
import { NONE, selectMeetingsByContact } from '#store/records/selectors.js';
import { followPlace, keepActionOpen, meetingDefaults, placeAt } from './meetings.js';

// Stands in for the contact until the form is saved.
const NO_CONTACT_YET = '00000000-0000-0000-0000-000000000000';

export function contactParts(state, { id, exhibitionId, exhibitorId }) {
  const { records } = state;
  if (!id) {
    return {
      contact: { defaults: { exhibitionId, exhibitorId, company: records.exhibitor.get(exhibitorId)?.company } },
      meeting: { defaults: meetingDefaults(records, { contactId: NO_CONTACT_YET, exhibitionId, exhibitorId }) },
    };
  }
  const [latest] = newestFirst(selectMeetingsByContact(state).get(id) ?? NONE);
  return {
    contact: { id },
    meeting: { id: latest?.id, defaults: meetingDefaults(records, { ...records.contact.get(id), contactId: id }) },
  };
}

/**
 * The form's values that follow when its show or booth becomes `to`, by name: those that were prefilled from the old one, and
 * the show of a meeting that was there. `opened` is the booth that the form started at, and `stored` its meeting then.
 */
export function followBooth(records, { contact, meeting }, to, { opened, stored }) {
  const companyAt = ({ exhibitorId }) => records.exhibitor.get(exhibitorId)?.company;
  const isCompanyPrefilled = ['', companyAt(contact), companyAt(opened)].includes(contact.company);
  const wasThere = !stored || (stored.exhibitionId && stored.exhibitionId === opened.exhibitionId);
  return {
    'contact.exhibitorId': to.exhibitorId,
    'contact.company': (isCompanyPrefilled && companyAt(to)) || contact.company,
    ...(wasThere && {
      'meeting.exhibitionId': to.exhibitionId || (stored?.exhibitionId ?? ''),
      'meeting.place': followPlace(records, meeting.place, { from: contact, to, opened, stored }),
    }),
  };
}

/** Whether the meeting block holds more than its prefill. */
export const isMeetingWritten = (records, { contact, meeting }) =>
  Boolean(meeting.discussion.trim() || hasAction(meeting)) || !['', placeAt(records, contact)].includes(meeting.place.trim());

/** A new contact gets a meeting if its block says anything. A stored contact's meeting is saved only `withMeeting`. */
export function toContactEdits(contact, meeting, { withMeeting }) {
  if (contact.original) return withMeeting ? [contact, keepActionOpen(meeting)] : [contact];
  const { place, discussion } = meeting.fields;
  if (!(place || discussion || hasAction(meeting.fields))) return [contact];
  return [
    contact,
    { ...meeting, fields: { ...meeting.fields, contactId: contact.id, exhibitionId: contact.fields.exhibitionId ?? null } },
  ];
}

const CARRIED_FIELDS = Object.keys(ENTITIES.contact.fields).filter((name) =>
  ['line', 'list'].includes(ENTITIES.contact.fields[name].kind),
);

/**
 * The meeting form's values for a person who turned out to be `known` already. What was typed about them that is news goes
 * into the discussion, as does an `earlier` draft of that form.
 */
export function asMeetingWith(known, { contact, meeting }, earlier = {}) {
  const news = CARRIED_FIELDS.flatMap((name) => {
    const keyOf = name === 'phones' ? digitsOf : (value) => fold(value.trim());
    const had = [known[name] ?? []].flat().map(keyOf);
    const added = [contact[name]].flat().filter((value) => value.trim() && !had.includes(keyOf(value)));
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
