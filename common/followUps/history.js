// A contact's story. Each logged contact is a meeting record of its own, and `lastContactedAt` follows the latest of them.
import { adding, changing, derivedId, removing } from '../records/edits.js';
import { compareText } from '../text.js';
import { hasAction, isOpen, planEdit, wasMet } from './rules.js';

/** When the user was last in touch, or null. */
export function lastContacted(contact, meetings) {
  let latest = contact.lastContactedAt ?? '';
  for (const { contactedAt } of meetings) if (contactedAt > latest) latest = contactedAt;
  return latest || null;
}

/** The entry for a `lastContactedAt` that no record accounts for, as release 1.0.1 and the API write it. It is not stored yet. */
function impliedEntry({ id, lastContactedAt: at }, meetings) {
  if (!at || meetings.some(({ contactedAt, createdAt }) => contactedAt && (contactedAt === at || createdAt === at))) return null;
  return { id: derivedId(id, at), contactId: id, contactedAt: at, how: null, discussion: null, createdAt: at };
}

/** Stores the implied entry, if there is one. Whatever overwrites `lastContactedAt` saves these edits first. */
export function keepImpliedEntry(contact, meetings) {
  const { id, ...fields } = impliedEntry(contact, meetings) ?? {};
  return id ? [adding('meeting', id, fields)] : [];
}

// An action closed by a call stands above that call.
const RANKS = { done: 0, contact: 1, meeting: 2 };

/** What has happened, newest first, as `{ kind, at, meeting }`. `kind` is `meeting`, `contact` or `done`. */
export function timelineOf(contact, meetings) {
  const items = [];
  for (const meeting of meetings.concat(impliedEntry(contact, meetings) ?? [])) {
    if (meeting.contactedAt) items.push({ kind: 'contact', at: meeting.contactedAt, meeting });
    if (wasMet(meeting)) items.push({ kind: 'meeting', at: meeting.createdAt ?? '', meeting });
    if (meeting.nextActionDoneAt && hasAction(meeting)) items.push({ kind: 'done', at: meeting.nextActionDoneAt, meeting });
  }
  return items.sort(
    (a, b) => compareText(b.at, a.at) || RANKS[a.kind] - RANKS[b.kind] || compareText(a.meeting.id, b.meeting.id),
  );
}

/** The edits around a change of entry `id`, which is then dated `at`, or gone if that is null. */
function keepingInStep(contact, meetings, id, at, edits) {
  const kept = keepImpliedEntry(contact, meetings).filter((edit) => edit.id !== id);
  const others = [...meetings.filter((meeting) => meeting.id !== id), ...kept.map(({ fields }) => fields)];
  const lastContactedAt = lastContacted({ lastContactedAt: at }, others);
  return [...kept, ...edits, changing('contact', contact, { lastContactedAt })];
}

/** Adds an entry with these `fields`, of which `contactedAt` is needed. It belongs to no show. New becomes Contacted. */
export const logEdits = (contact, meetings, id, fields) => [
  ...keepingInStep(contact, meetings, id, fields.contactedAt, [adding('meeting', id, { ...fields, contactId: contact.id })]),
  changing('contact', contact, ({ followUpState }) => (followUpState === 'New' ? { followUpState: 'Contacted' } : {})),
];

/** Corrects an `entry` of the timeline, as its author saw it. One that is implied, or was deleted meanwhile, is stored. */
export function correctEdits(contact, meetings, entry, fields) {
  const { contactedAt } = { ...entry, ...meetings.find(({ id }) => id === entry.id), ...fields };
  return keepingInStep(contact, meetings, entry.id, contactedAt, [{ ...changing('meeting', entry, fields), revives: true }]);
}

export const eraseEdits = (contact, meetings, entry) =>
  keepingInStep(contact, meetings, entry.id, null, [removing('meeting', entry)]);

export const keptActionId = (meetingId) => derivedId(meetingId, 'action');

/** The edits that keep the open actions of the meetings that `removals` delete, as when their show goes. */
export const keepOpenActions = (removals) =>
  removals
    .filter(({ entity, original }) => entity === 'meeting' && isOpen(original))
    .map(({ original }) => planEdit(keptActionId(original.id), original.contactId, original));
