// Follow-up dates in words.
import { daysBetween, localDay } from '#common/days.js';
import { lastContacted } from '#common/followUps/history.js';
import { isOverdue, latestMeeting } from '#common/followUps/rules.js';
import { MISSING_CONTACT } from './describe.js';
import { countOf, formatDay, joinParts } from './format.js';

const MOST_DAYS_COUNTED = 30;

export const NO_SHOW = 'Without a show';
export const DUE_FILTER_LABELS = { overdue: 'Overdue', today: 'Due today', none: 'No next action', quiet: 'Gone quiet' };

export function describeDue(due, today) {
  if (!due) return 'No due date';
  const days = daysBetween(today, due);
  if (days < 0) return `Was due ${formatDay(due)}`;
  if (days < 2) return days ? 'Due tomorrow' : 'Due today';
  return days > MOST_DAYS_COUNTED ? `Due ${formatDay(due)}` : `Due in ${days} days`;
}

/** When a contact's next action is due, as the props of a `Badge`. */
export function describeUrgency(contact, action, today) {
  if (!action) return { label: DUE_FILTER_LABELS.none, tone: 'neutral', icon: 'calendar-plus' };
  const due = action.nextActionDue;
  if (isOverdue(contact, action, today))
    return { label: `Overdue ${countOf(daysBetween(due, today), 'day')}`, tone: 'error', icon: 'alert-circle' };
  return { label: describeDue(due, today), tone: due === today ? 'warning' : 'neutral', icon: 'calendar-clock' };
}

export const dayOf = (instant) => localDay(new Date(instant));

function describeSince(instant, today) {
  const days = daysBetween(dayOf(instant), today);
  if (days < 2) return days < 1 ? 'today' : 'yesterday';
  return days > MOST_DAYS_COUNTED ? formatDay(dayOf(instant)) : `${days} days ago`;
}

/** The newest exchange in the history. Meeting someone is not yet following them up. */
export function describeLastContact({ contact, meetings }, today) {
  const contactedAt = lastContacted(contact, meetings);
  if (!contactedAt) return 'Not contacted yet';
  const metAt = latestMeeting(meetings)?.createdAt;
  return metAt > contactedAt ? `Met ${describeSince(metAt, today)}` : `Contacted ${describeSince(contactedAt, today)}`;
}

const HIGHEST_INTEREST = 5;
export const describeLeastInterest = (least) => `Interest ${least}${least < HIGHEST_INTEREST ? '+' : ''}`;

/** "Ana", "Ana and Ben", or "Ana and 19 more". */
export function namesOf(records, ids) {
  const [first, second] = ids.slice(0, 2).map((id) => records.contact.get(id)?.name ?? MISSING_CONTACT);
  return second ? `${first} and ${ids.length > 2 ? `${ids.length - 1} more` : second}` : first;
}

export const describeWorkload = (overdue, today) =>
  [overdue && `${overdue} overdue`, today && `${today} due`].filter(Boolean).join(', ');

/** A phone number beside Arabic or Hebrew letters, whose groups of digits would otherwise be shown backwards. */
export const inReadingOrder = (text) => (/[\u0590-\u08ff]/.test(text) ? text.replace(/\+?\d/, '\u200e$&') : text);

/** The board's filters on one line, or empty when none is on. */
export const describeFilters = ({ exhibitionId, tags, due, interest }, records) =>
  joinParts(
    ...due.map((name) => DUE_FILTER_LABELS[name]),
    interest && describeLeastInterest(interest),
    ...tags,
    exhibitionId && (records.exhibition.get(exhibitionId)?.name ?? NO_SHOW),
  );
