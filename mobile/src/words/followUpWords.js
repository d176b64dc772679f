// Follow-up dates in words.
import { daysBetween, localDay } from '#common/days.js';
import { isOverdue } from '#common/followUps/rules.js';
import { countOf, formatDay } from './format.js';

const MOST_DAYS_COUNTED = 30;

export const NO_SHOW = 'Without a show';
export const DUE_FILTER_LABELS = { overdue: 'Overdue', today: 'Due today', none: 'No next action' };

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

export function describeLastContact({ lastContactedAt }, today) {
  if (!lastContactedAt) return 'Not contacted yet';
  const day = localDay(new Date(lastContactedAt));
  const days = daysBetween(day, today);
  if (days < 2) return days < 1 ? 'Contacted today' : 'Contacted yesterday';
  return days > MOST_DAYS_COUNTED ? `Contacted ${formatDay(day)}` : `Contacted ${days} days ago`;
}

export const describeWorkload = (overdue, today) =>
  [overdue && `${overdue} overdue`, today && `${today} due`].filter(Boolean).join(', ');
