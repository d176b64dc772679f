// Actions as an iCalendar file.
import ical from 'ical-generator';
import { addDays } from '../days.js';

const ALARM_SECONDS = 9 * 3600;
const FIRST_SEQUENCE_AT = Date.UTC(2025, 0);

// A lone carriage return would end its line in the file.
const plain = (text) => text.replace(/\r\n?/g, '\n');

/**
 * An all-day event with an alarm at nine for each `{ action, summary, description }`. The action's id names the event, and
 * its last edit numbers the version, so that a calendar given it again moves the event that it has.
 */
export function toCalendar(entries) {
  const calendar = ical({ prodId: { company: 'Trade Show Contacts', product: 'Follow-ups' } });
  for (const { action, summary, description } of entries) {
    const stamp = new Date(action.updatedAt);
    const event = calendar.createEvent({
      id: `${action.id}@trade-show-contacts`,
      sequence: Math.max(0, Math.floor((stamp - FIRST_SEQUENCE_AT) / 1000)),
      stamp,
      allDay: true,
      start: new Date(action.nextActionDue),
      end: new Date(addDays(action.nextActionDue, 1)),
      summary: plain(summary),
      description: plain(description),
      transparency: 'TRANSPARENT',
    });
    event.createAlarm({ type: 'display' }).triggerAfter(ALARM_SECONDS).relatesTo('START');
  }
  return calendar.toString();
}
