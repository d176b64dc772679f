// contacts.csv: one record per contact, for a spreadsheet.
import Papa from 'papaparse';
import { newestFirst, nextActionOf, wasMet } from '#common/followUps/rules.js';
import { ENTITIES } from '#common/records/entities.js';
import { choiceLabel } from '#common/records/reading.js';
import { formatStand } from '#words/format.js';

// Without it Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';

// What a spreadsheet would run as a formula, or round as a number, gets a leading apostrophe. A date stays a date.
const FORMULA = /\s*[=+\-@＝＋－＠]|[\t\r]/;
const NUMBER = /(?!\d{4}-\d\d-\d\d$)[\s($€£¥.]*\d[\d\s.,:/()%eE+-]*$/;
const NOT_READ_AS_TEXT = new RegExp(`^(?:${FORMULA.source}|${NUMBER.source})`);

const listed = (items) => [...new Set(items.filter(Boolean))].join(', ');

function cellOf(field, value) {
  if (field.kind === 'list') return listed(value);
  return field.kind === 'choice' ? choiceLabel(field, value) : value;
}

const OWN_COLUMNS = Object.entries(ENTITIES.contact.fields)
  .filter(([, { kind }]) => kind !== 'reference')
  .map(([name, field]) => [field.label, ({ contact }) => cellOf(field, contact[name])]);

const COLUMNS = {
  ...Object.fromEntries(OWN_COLUMNS),
  Exhibition: ({ exhibitions }) => listed(exhibitions.map((exhibition) => exhibition?.name)),
  Exhibitor: ({ exhibitor }) => exhibitor?.company,
  Booth: ({ exhibitor }) => formatStand(exhibitor),
  'Where met': ({ lastMeeting }) => lastMeeting?.place,
  Discussion: ({ lastMeeting }) => lastMeeting?.discussion,
  'Next action': ({ action }) => action?.nextAction,
  'Due date': ({ action }) => action?.nextActionDue,
  Id: ({ contact }) => contact.id,
};

// People's spreadsheets rely on this order, so a new field's column comes after these.
const FIRST_HEADERS =
  'Name,Company,Role,Emails,Phones,Messaging handle,Tags,Relationship type,Exhibition,Exhibitor,Booth,Where met,Discussion,Follow-up state,Next action,Due date,Last contacted,Notes,Source,Added,Id';
const HEADERS = [...new Set([...FIRST_HEADERS.split(','), ...Object.keys(COLUMNS)])];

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
    return HEADERS.map((header) => COLUMNS[header](facts));
  });
  return BYTE_ORDER_MARK + Papa.unparse([HEADERS, ...rows], { quotes: true, escapeFormulae: NOT_READ_AS_TEXT });
}
