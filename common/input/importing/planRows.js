// What the rows of a table would make of the account's records.
import { pacedLoop } from '../../pace.js';
import { whereMet } from '../../records/booths.js';
import { adding } from '../../records/edits.js';
import { ENTITIES } from '../../records/entities.js';
import { nameKey } from '../../search/duplicates.js';
import { looksLikeEmail, looksLikePhone } from './headings.js';
import { checked, openLedger } from './ledger.js';
import { MEANINGS, MEETING_FIELDS } from './meanings.js';
import { personFinder, standInName } from './samePerson.js';
import { rowReader } from './row.js';
import { createTally, Fault } from './tally.js';

const TOTAL = /^((grand )?total|summe|gesamt|合计|总计)(?:[\s:：]*\d[\d,.]*\s*\p{L}*|[\s:：]*)$/iu;
const SECTION = /^(?:halle? ?\d[\w.]*|\d[\d.]*号[馆館])$/i;
const STAND = ['exhibitor', 'hall', 'booth'];

const pick = (values, names) => Object.fromEntries(names.flatMap((name) => (values[name] == null ? [] : [[name, values[name]]])));
const firstCell = ({ cells }) => cells.find((cell) => cell.trim());

/** The entity's own fields. The values named by `unplaced` join the notes. */
function fieldsOf(entity, { values, notes }, unplaced) {
  const more = Object.entries(pick(values, unplaced)).map(([meaning, value]) => `${MEANINGS[entity][meaning].label}: ${value}`);
  return { ...pick(values, Object.keys(ENTITIES[entity].fields)), notes: [...notes, ...more].join('\n') || null };
}

/** The show of a row, and whether its Exhibition cell says more than that. The export lists a contact's first show first. */
function showOf({ records, exhibitionId }, cell) {
  const shows = [...records.exhibition.values()];
  const named = cell && (shows.find(({ name }) => name === cell) ?? shows.find(({ name }) => cell.startsWith(`${name}, `)));
  const show = records.exhibition.get(exhibitionId) ?? named;
  return { showId: show?.id, unplaced: cell === show?.name ? [] : ['exhibition'] };
}

function placeExhibitor({ exhibitors, newId }, fields) {
  const known = exhibitors.findSure(fields);
  return known ? exhibitors.fill(known, fields) : exhibitors.add(newId(), fields);
}

function exhibitorPlanner(job) {
  function plan(entry) {
    const { values, cells } = entry;
    const { showId, unplaced } = showOf(job, values.exhibition);
    const company = values.company ?? cells.find(looksLikeEmail) ?? values.website ?? cells.find(looksLikePhone);
    if (!company) throw new Fault('No company name, email, website or phone');
    if (!showId) throw new Fault('No exhibition: choose one above');
    return placeExhibitor(job, { ...fieldsOf('exhibitor', entry, unplaced), company, exhibitionId: showId });
  }
  return { plan };
}

/** Adds what a row says was discussed or planned, unless the contact's meetings say so already. */
async function meetingPlanner({ records, meetings, newId, each }) {
  const said = new Set();
  const wordsOf = (meeting) =>
    Object.entries(pick({ ...meeting, place: whereMet(records, meeting) || null }, MEETING_FIELDS)).map(
      (entry) => `${meeting.contactId} ${entry}`,
    );
  const remember = (meeting) => wordsOf(meeting).forEach((words) => said.add(words));
  await each([...records.meeting.values()], remember);

  return (values, contactId, where) => {
    const fields = {
      ...pick(values, [...MEETING_FIELDS, 'createdAt']),
      contactId,
      // Undated, it would say that the booth was visited today.
      ...((values.place || values.discussion) && (values.createdAt ? where : { exhibitionId: where.exhibitionId })),
    };
    const told = Object.entries(pick(values, MEETING_FIELDS)).map((entry) => `${contactId} ${entry}`);
    if (told.every((words) => said.has(words))) return false;
    checked('meeting', fields);
    remember(fields);
    meetings.push(adding('meeting', newId(), fields));
    return true;
  };
}

async function contactPlanner(job) {
  const { contacts, exhibitors, records, tally, newId, followUpState, meanings } = job;
  const findPeople = await personFinder(job);
  const addMeeting = MEETING_FIELDS.some((name) => meanings.includes(name)) ? await meetingPlanner(job) : () => false;
  const [seenIds, boothless] = [new Set(), []];
  let { room } = job;

  /** A row that names a stand makes its exhibitor. Any other joins the one with its company's name, if there is one. */
  function boothOf({ exhibitor, company, hall, booth }, exhibitionId) {
    const fields = { exhibitionId, company: exhibitor ?? company, hall, booth };
    if (!exhibitionId || !fields.company) return undefined;
    return (exhibitor || hall || booth ? placeExhibitor(job, fields).record : exhibitors.findSure(fields))?.id;
  }

  function plan(entry) {
    // A row that was copied in a spreadsheet still has the id of the first.
    const values = { ...entry.values, id: seenIds.has(entry.values.id) ? undefined : entry.values.id };
    seenIds.add(values.id);
    const name = values.name ?? standInName(values);
    if (!name) throw new Fault('No name, company, email or phone');

    // The other columns of the account's own export were worked out from records that it still has.
    const exported = contacts.get(values.id);
    if (exported)
      return contacts.fill(exported, { ...fieldsOf('contact', entry, []), company: exported.company ?? values.company });

    const known = contacts.fittest(findPeople(values), fieldsOf('contact', entry, []));
    if (!known && room < 1) return { outcome: 'overLimit' };
    const { showId, unplaced } = showOf(job, values.exhibition);
    const isElsewhere = showId && known && known.exhibitionId !== showId && records.exhibition.has(known.exhibitionId);
    if (known && values.name && nameKey(known.name) !== nameKey(name))
      tally.remark(entry.line, {
        reason: 'Has the details of someone known by another name, and joins them',
        example: `${name}: ${known.name}`,
      });
    if (isElsewhere) tally.remark(entry.line, { reason: 'Known from another show, and stays listed there', example: known.name });
    // A row that will be refused must not leave its exhibitor behind.
    if (STAND.some((meaning) => values[meaning]))
      checked('contact', { ...fieldsOf('contact', entry, [...unplaced, ...STAND]), name });
    const where = { exhibitionId: showId, exhibitorId: boothOf(values, showId) };
    const fields = {
      ...fieldsOf('contact', entry, where.exhibitorId ? unplaced : [...unplaced, ...STAND]),
      ...(!isElsewhere && where),
    };

    if (!known) room--;
    const result = known
      ? contacts.fill(known, fields)
      : contacts.add(values.id ?? newId(), { followUpState, source: 'import', ...fields, name });
    const hasMet = addMeeting(values, result.record.id, where);
    if (showId && !isElsewhere && !where.exhibitorId) boothless.push([result.record.id, values, showId]);
    return hasMet && result.outcome === 'same' ? { ...result, outcome: 'filled' } : result;
  }

  // A later row may have added the exhibitor.
  const finish = () =>
    job.each(boothless, ([id, values, showId]) => contacts.fill(contacts.get(id), { exhibitorId: boothOf(values, showId) }));
  return { plan, finish };
}

/**
 * Gives the `edits` that import a table, and the preview's `counts`, `firstRows` and `remarks`.
 * `choices` are `{ entity, meanings, exhibitionId, followUpState }`, and `room` is how many more contacts the plan allows.
 */
export async function planRows(table, choices, { records, room = Infinity, newId, ...pace }) {
  const { entity, meanings } = choices;
  const each = pacedLoop(pace);
  const [tally, readRow, entries, meetings] = [createTally(), rowReader(table, entity, meanings), [], []];
  await each(table.rows, (row) => entries.push({ ...row, ...readRow(row.cells) }));

  const exhibitors = await openLedger('exhibitor', records, each);
  const contacts = entity === 'contact' ? await openLedger('contact', records, each) : null;
  const job = { ...choices, records, room, newId, each, tally, entries, exhibitors, contacts, meetings };
  const { plan, finish } = contacts ? await contactPlanner(job) : exhibitorPlanner(job);
  await each(entries, (entry) =>
    tally.count({ line: entry.line, example: firstCell(entry) }, () => {
      if (entry === entries.at(-1) && TOTAL.test(firstCell(entry))) throw new Fault('This is the list’s total');
      if (SECTION.test(entry.cells.join('').trim())) throw new Fault('This is a heading within the list');
      const result = plan(entry);
      if (result.record) entry.doubts.forEach((doubt) => tally.remark(entry.line, doubt));
      return result;
    }),
  );
  await finish?.();
  return { edits: [...(await exhibitors.edits()), ...((await contacts?.edits()) ?? []), ...meetings], ...tally.summary() };
}
