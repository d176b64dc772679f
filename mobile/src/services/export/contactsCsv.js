// contacts.csv: one record per contact, for a spreadsheet.
import Papa from 'papaparse';
import { newestFirst, nextActionOf, wasMet } from '#common/followUps/rules.js';
import { formatStand } from '#words/format.js';
import { STATES } from '#words/labels.js';

// Without it Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';

// What a spreadsheet would run as a formula, or round as a number, gets a leading apostrophe. A date stays a date.
const FORMULA = /\s*[=+\-@＝＋－＠]|[\t\r]/;
const NUMBER = /(?!\d{4}-\d\d-\d\d$)[\s($€£¥.]*\d[\d\s.,:/()%eE+-]*$/;
const NOT_READ_AS_TEXT = new RegExp(`^(?:${FORMULA.source}|${NUMBER.source})`);

const listed = (items) => [...new Set(items.filter(Boolean))].join(', ');

const COLUMNS = {
  Name: ({ contact }) => contact.name,
  Company: ({ contact }) => contact.company,
  Role: ({ contact }) => contact.role,
  Emails: ({ contact }) => listed(contact.emails),
  Phones: ({ contact }) => listed(contact.phones),
  'Messaging handle': ({ contact }) => contact.handle,
  Tags: ({ contact }) => listed(contact.tags),
  'Relationship type': ({ contact }) => contact.relationshipType,
  Exhibition: ({ exhibitions }) => listed(exhibitions.map((exhibition) => exhibition?.name)),
  Exhibitor: ({ exhibitor }) => exhibitor?.company,
  Booth: ({ exhibitor }) => formatStand(exhibitor),
  'Where met': ({ lastMeeting }) => lastMeeting?.place,
  Discussion: ({ lastMeeting }) => lastMeeting?.discussion,
  'Follow-up state': ({ contact }) => STATES[contact.followUpState].label,
  'Next action': ({ action }) => action?.nextAction,
  'Due date': ({ action }) => action?.nextActionDue,
  'Last contacted': ({ contact }) => contact.lastContactedAt,
  Notes: ({ contact }) => contact.notes,
  Source: ({ contact }) => contact.source,
  Added: ({ contact }) => contact.createdAt,
  Id: ({ contact }) => contact.id,
};

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** `data` is what `exportData` gives. */
export function contactsCsv(data) {
  const [exhibitions, exhibitors] = [byId(data.exhibition), byId(data.exhibitor)];
  const meetingsOf = new Map(data.contact.map(({ id }) => [id, []]));
  for (const meeting of data.meeting) meetingsOf.get(meeting.contactId)?.push(meeting);

  const rows = data.contact.map((contact) => {
    const meetings = newestFirst(meetingsOf.get(contact.id));
    const facts = {
      contact,
      exhibitions: [contact, ...meetings].map(({ exhibitionId }) => exhibitions.get(exhibitionId)),
      exhibitor: exhibitors.get(contact.exhibitorId),
      lastMeeting: meetings.find(wasMet),
      action: nextActionOf(meetings),
    };
    return Object.values(COLUMNS).map((cellOf) => cellOf(facts));
  });
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS), ...rows], { quotes: true, escapeFormulae: NOT_READ_AS_TEXT });
}
