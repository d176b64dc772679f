// The contact form edits a person and their latest meeting together. A new person may turn out to be known already.
import { latestMeeting, wasMet } from '#common/followUps/rules.js';
import { boothOfMeeting } from '#common/records/booths.js';
import { withNotes } from '#common/records/combine.js';
import { changing, linkEdit, removing } from '#common/records/edits.js';
import { mergeSurvivors } from '#common/records/merge.js';
import { offersFor, updateAfterMeeting } from '#common/records/metAgain.js';
import { placingEdit } from '#common/records/move.js';
import { selectCompanyOf } from '#store/indexes/booths.js';
import { selectTags, spellAsKnown } from '#store/indexes/tags.js';
import { NONE, selectLinksByContact, selectMeetingsByContact } from '#store/records/selectors.js';
import { meetingEdits, meetingExtras } from './meetings.js';

// Stands in for the contact until the form is saved.
const NO_CONTACT_YET = '00000000-0000-0000-0000-000000000000';

/**
 * The form's own values: the `knownId` of the person who is being met again, the `answers` to the changes offered for them,
 * what was `typedBefore` they were taken, text that is `pasted` and not yet placed, and whether a contact that is given another show `wasMisfiled`.
 */
const EXTRAS = { knownId: '', answers: {}, typedBefore: {}, pasted: '', wasMisfiled: false };

const meetingsOf = (state, id) => selectMeetingsByContact(state).get(id) ?? NONE;

const companyAt = (records, { exhibitorId }) => records.exhibitor.get(exhibitorId)?.company;

export function contactParts(state, { id, exhibitionId, exhibitorId }) {
  const { records } = state;
  return {
    contact: {
      id,
      defaults: { exhibitionId, exhibitorId, company: companyAt(records, { exhibitorId }) },
      extras: (contact) => ({ ...EXTRAS, ...(contact && { company: selectCompanyOf(state, contact) ?? '' }) }),
    },
    meeting: {
      id: id && latestMeeting(meetingsOf(state, id))?.id,
      defaults: { contactId: id ?? NO_CONTACT_YET },
      extras: meetingExtras(records),
    },
  };
}

/** The company once the form's booth becomes `to`. It follows, unless the user wrote it. `opened` is the form's first booth. */
export function companyAfterMove(records, typed, to, opened) {
  const isPrefilled = ['', companyAt(records, typed), companyAt(records, opened)].includes(typed.company);
  return (isPrefilled && companyAt(records, to)) || typed.company;
}

/** Whether a meeting was at the show and booth that the `stored` contact is filed under. */
export function wasWhereFiled(records, stored, meeting) {
  const booth = boothOfMeeting(records, meeting);
  return (
    Boolean(meeting.exhibitionId) && meeting.exhibitionId === stored.exhibitionId && (!booth || booth.id === stored.exhibitorId)
  );
}

/** Another booth of the same show is a correction. Another show is one only if the user says so: else they met again there. */
export const isCorrection = (stored, typed) =>
  typed.exhibitionId === stored.exhibitionId
    ? typed.exhibitorId !== (stored.exhibitorId ?? '')
    : Boolean(typed.exhibitionId) && typed.wasMisfiled;

/** The person with this id, or the one whom they have since been merged into. */
export const selectKnown = ({ records }, id) =>
  id ? (records.contact.get(id) ?? mergeSurvivors(records).get(id)?.survivor) : undefined;

/** The known person as the form shows them, and the changes to them that are on offer. Null if it is a new person. */
export function selectMetAgain(state, typed, given) {
  const stored = selectKnown(state, typed.knownId);
  if (!stored) return null;
  const known = { ...stored, company: selectCompanyOf(state, stored) };
  const offers = offersFor(known, given, { answers: typed.answers, boothCompany: companyAt(state.records, typed) });
  return { stored, known, offers };
}

function newContactEdits(state, typed, contact, meeting) {
  const { exhibitionId, exhibitorId } = contact.fields;
  const metAgain = selectMetAgain(state, typed, contact.fields);
  if (!metAgain) return [contact, ...meetingEdits(state.records, meeting, { exhibitionId, exhibitorId, contactId: contact.id })];

  const { stored, known, offers } = metAgain;
  const { fields, declined } = updateAfterMeeting(known, contact.fields, offers);
  const discussion = withNotes(meeting.fields.discussion, declined);
  const waitingLinks = selectLinksByContact(state).get(contact.id) ?? NONE;
  return [
    changing('contact', stored, fields),
    ...meetingEdits(state.records, meeting, { exhibitionId, exhibitorId, contactId: stored.id, discussion }),
    ...waitingLinks.flatMap((link) => [removing('contactProduct', link), linkEdit(stored.id, link.productId)]),
  ];
}

function storedContactEdits(state, typed, contact, meeting) {
  const { records } = state;
  const stored = records.contact.get(contact.id) ?? contact.original;
  const liveId = (entity) => records[entity].get(typed[`${entity}Id`])?.id ?? null;
  const booth = { exhibitionId: liveId('exhibition'), exhibitorId: liveId('exhibitor') };
  const isMoved = 'exhibitionId' in contact.fields || 'exhibitorId' in contact.fields;
  const moves = (isMoved ? meetingsOf(state, contact.id) : NONE)
    .filter((one) => wasWhereFiled(records, stored, one))
    .map((one) => placingEdit(records, one, isCorrection(stored, typed) ? booth : {}));
  // Away from its booth, the copy of a company's name would no longer be known for an old one.
  const company = isMoved && typed.company !== (stored.company ?? '') && { company: typed.company || null };
  // This form has no field for the meeting's show, though a draft from 1.0.1 may hold one.
  const { exhibitionId: drafted, place, ...said } = meeting?.fields ?? {};
  const written = meeting?.original && drafted ? { ...meeting, fields: said } : meeting;
  // A meeting that is written up later took place when they were captured. An action alone is no meeting.
  const firstMeeting = { ...booth, ...(!isMoved && { createdAt: stored.createdAt }) };
  return [
    { ...contact, fields: { ...company, ...contact.fields } },
    ...moves,
    ...(written ? meetingEdits(records, written, written.original || !wasMet(written.fields) ? {} : firstMeeting) : []),
  ];
}

/** The edits that save the form, from its `typed` contact and each part's edit. `meeting` is null if it is to stay as it is. */
export function toContactEdits(state, typed, contact, meeting) {
  const { tags } = contact.fields;
  const fields = {
    ...contact.fields,
    ...(tags && { tags: spellAsKnown(tags, selectTags(state)) }),
    ...(typed.pasted && { notes: withNotes(contact.fields.notes, typed.pasted) }),
  };
  return (contact.original ? storedContactEdits : newContactEdits)(state, typed, { ...contact, fields }, meeting);
}
