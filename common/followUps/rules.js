// The rules of following up. Days are `YYYY-MM-DD` text on the device's calendar, so they compare as text.
import { adding, changing, removing } from '../records/edits.js';
import { FOLLOW_UP_STATES } from '../records/entities.js';
import { compareText, uniqueTags } from '../text.js';

const AFTER_EVERY_DAY = '~';

/** The column of a contact. A state of a later release stands in the first, under its own name. */
export const columnOf = ({ followUpState }) => (FOLLOW_UP_STATES.includes(followUpState) ? followUpState : FOLLOW_UP_STATES[0]);

export const hasAction = (meeting) => Boolean(meeting.nextAction || meeting.nextActionDue);
export const isOpen = (meeting) => hasAction(meeting) && !meeting.nextActionDoneAt;

/** An action may have a date and no words. */
export const actionText = (action) => action.nextAction ?? 'Follow up';

/** Earliest first, and no date last. */
export const compareDue = (a, b) => compareText(a ?? AFTER_EVERY_DAY, b ?? AFTER_EVERY_DAY);

// The id settles ties, so that every device picks the same meeting.
const compareAge = (a, b) => compareText(a.createdAt ?? '', b.createdAt ?? '') || compareText(a.id, b.id);
const compareActions = (a, b) => compareDue(a.nextActionDue, b.nextActionDue) || compareAge(a, b);

export const newestFirst = (meetings) => [...meetings].sort((a, b) => compareAge(b, a));

/** The meeting whose open action is due earliest, or null. An action without a date comes after those with one. */
export function nextActionOf(meetings) {
  let next = null;
  for (const meeting of meetings) if (isOpen(meeting) && (!next || compareActions(meeting, next) < 0)) next = meeting;
  return next;
}

/** `action` is what `nextActionOf` gave. Due today is not overdue, and a Won contact never is. */
export const isOverdue = (contact, action, today) =>
  contact.followUpState !== 'Won' && Boolean(action?.nextActionDue) && action.nextActionDue < today;

export const openActions = (meetings) => meetings.filter(isOpen).sort(compareActions);

/** Whether this is a meeting proper, and neither a logged contact nor an action that was planned at a desk. */
export const wasMet = ({ contactedAt, place, discussion, exhibitionId, exhibitorId }) =>
  !contactedAt && Boolean(place || discussion || exhibitionId || exhibitorId);

/** A record that says nothing. Delete it rather than save it. */
export const isBlank = (meeting) => !meeting.contactedAt && !wasMet(meeting) && !hasAction(meeting);

export const latestMeeting = (meetings) => newestFirst(meetings).find(wasMet);

export function lastMetAt(contact, meetings) {
  let latest = contact.createdAt ?? '';
  for (const meeting of meetings) if (wasMet(meeting) && meeting.createdAt > latest) latest = meeting.createdAt;
  return latest;
}

/** What to remind the user of, as `{ dueDate, text }`, or null. */
export function reminderOf(contact, meetings) {
  const action = nextActionOf(meetings);
  if (!action?.nextActionDue || contact.followUpState === 'Won') return null;
  return { dueDate: action.nextActionDue, text: `${contact.name}: ${actionText(action)}` };
}

export const moveEdit = (contact, followUpState) => changing('contact', contact, { followUpState });

export const tagEdit = (contact, added) =>
  changing('contact', contact, ({ tags }) => ({ tags: uniqueTags([...tags, ...added]) }));

/** An action that was closed meanwhile keeps that date. */
export const doneEdit = (action, now) =>
  changing('meeting', action, ({ nextActionDoneAt }) => ({ nextActionDoneAt: nextActionDoneAt ?? now }));

/** A next step is a record of its own, so it overwrites no other. */
export const planEdit = (id, contactId, { nextAction, nextActionDue }) =>
  adding('meeting', id, { contactId, nextAction, nextActionDue });

export const NO_ACTION = { nextAction: null, nextActionDue: null, nextActionDoneAt: null };

/** Corrects an action. A record that would then say nothing is deleted. */
export const actionEdit = (action, fields) =>
  isBlank({ ...action, ...fields }) ? removing('meeting', action) : changing('meeting', action, fields);
