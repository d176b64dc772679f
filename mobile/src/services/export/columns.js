// The columns of contacts, exhibitors and products in a spreadsheet: each entity's own fields, and names in place of ids.
import { lastContacted } from '#common/followUps/history.js';
import { latestMeeting, newestFirst, nextActionOf } from '#common/followUps/rules.js';
import { guarded } from '#common/formulaGuard.js';
import { boothsOf, companyOf, formatStand, whereMet } from '#common/records/booths.js';
import { ENTITIES } from '#common/records/entities.js';
import { choiceLabel } from '#common/records/reading.js';
import { formatMoq, formatPrice, joinParts } from '#words/format.js';
import { countryName } from '#words/isoLists.js';

const listed = (items) => [...new Set(items.filter(Boolean))].join(', ');
const NUMBER_KINDS = ['decimal', 'quantity', 'rating'];

function groupBy(records, field) {
  const groups = new Map();
  for (const record of records.values()) {
    if (!groups.has(record[field])) groups.set(record[field], []);
    groups.get(record[field]).push(record);
  }
  return groups;
}

/** Finds related records in `records`, which holds a Map by id for each entity. */
function relationsIn(records) {
  const groups = {};
  const having = (entity, field, { id }) => (groups[`${entity}.${field}`] ??= groupBy(records[entity], field)).get(id) ?? [];
  const linked = (from, record, to) =>
    having('contactProduct', `${from}Id`, record).flatMap((link) => records[to].get(link[`${to}Id`]) ?? []);
  return { records, having, linked };
}

function ownColumn(name, field) {
  if (field.kind === 'reference') {
    const { titleField } = ENTITIES[field.entity];
    return (record, { records }) => records[field.entity].get(record[name])?.[titleField];
  }
  if (field.kind === 'list') return (record) => (!field.isBookkeeping ? listed(record[name]) : record[name]?.join('\n'));
  if (field.kind === 'choice') return (record) => record[name] && choiceLabel(field, record[name]);
  if (name === 'country') return (record) => countryName(record[name]);
  return (record) => record[name];
}

const meetingsOf = (contact, { having }) => newestFirst(having('meeting', 'contactId', contact));
const lastMeeting = (contact, related) => latestMeeting(meetingsOf(contact, related));
const boothsVisited = (contact, related) => boothsOf(related.records, contact, meetingsOf(contact, related));
const nextAction = (contact, related) => nextActionOf(meetingsOf(contact, related));
const supplierOf = (product, { records }) => records.exhibitor.get(product.supplierExhibitorId);

const WORKED_OUT = {
  contact: {
    Exhibition: (contact, related) =>
      listed([contact, ...meetingsOf(contact, related)].map((one) => related.records.exhibition.get(one.exhibitionId)?.name)),
    Company: (contact, related) => companyOf(related.records, contact, meetingsOf(contact, related)),
    Exhibitor: (contact, related) => boothsVisited(contact, related)[0]?.company,
    Booth: (contact, related) => formatStand(boothsVisited(contact, related)[0]),
    'Last contacted': (contact, related) => lastContacted(contact, meetingsOf(contact, related)),
    'Where met': (contact, related) => {
      const meeting = lastMeeting(contact, related);
      return meeting && whereMet(related.records, meeting);
    },
    Discussion: (contact, related) => lastMeeting(contact, related)?.discussion,
    'Next action': (contact, related) => nextAction(contact, related)?.nextAction,
    'Due date': (contact, related) => nextAction(contact, related)?.nextActionDue,
  },
  exhibitor: {},
  product: {
    Booth: (product, related) => formatStand(supplierOf(product, related)),
    Contacts: (product, { linked }) => listed(linked('product', product, 'contact').map(({ name }) => name)),
  },
};

// People's spreadsheets rely on this order, so a new field's column comes after these.
const FIRST_HEADERS = {
  contact:
    'Name,Company,Role,Emails,Phones,Messaging handle,Tags,Relationship type,Exhibition,Exhibitor,Booth,Where met,Discussion,Follow-up state,Next action,Due date,Last contacted,Notes,Source,Added,Id',
  exhibitor: 'Company name,Hall,Booth,Country,Website,Exhibition',
  product: 'Name,Supplier,Indicative price,Currency,MOQ,Unit,Terms,Interest level,Booth,Contacts',
};

function columnsOf(entity, more) {
  const fields = Object.entries(ENTITIES[entity].fields).filter(([name]) => name !== 'formerly');
  const cells = {
    ...Object.fromEntries(fields.map(([name, field]) => [field.label, ownColumn(name, field)])),
    ...WORKED_OUT[entity],
    ...more,
  };
  return [...new Set([...FIRST_HEADERS[entity].split(','), ...Object.keys(cells)])].flatMap((header) => {
    const field = fields.find(([, { label }]) => label === header)?.[1];
    return cells[header] ? { header, cellOf: cells[header], field } : [];
  });
}

function tableOf(columns, rows, records) {
  const related = relationsIn(records);
  function cell({ cellOf, field }, record) {
    const text = String(cellOf(record, related) ?? '');
    return NUMBER_KINDS.includes(field?.kind) && /^[\d.]+$/.test(text) ? text : guarded(text);
  }
  return [columns.map(({ header }) => header), ...rows.map((record) => columns.map((column) => cell(column, record)))];
}

/** A header, then a row of cells for each of the entity's records. */
export const wholeTable = (entity, records) =>
  tableOf(columnsOf(entity, entity === 'contact' && { Id: ({ id }) => id }), [...records[entity].values()], records);

const describeProducts = (products) =>
  [...new Set(products)]
    .map((product) => joinParts(product.name, formatPrice(product), formatMoq(product), product.terms))
    .join('\n');

const FOR_A_READER = {
  contact: {
    Products: (contact, related) =>
      describeProducts([
        ...related.linked('contact', contact, 'product'),
        ...boothsVisited(contact, related).flatMap((booth) => related.having('product', 'supplierExhibitorId', booth)),
      ]),
  },
  exhibitor: {
    Contacts: (exhibitor, { having }) =>
      having('contact', 'exhibitorId', exhibitor)
        .map(({ name, emails, phones }) => joinParts(name, emails[0], phones[0]))
        .join('\n'),
    Products: (exhibitor, { having }) => describeProducts(having('product', 'supplierExhibitorId', exhibitor)),
  },
};

/** The same for these records alone, with their products and prices and any `more` columns, and without empty ones. */
export function shortlistTable(entity, ids, records, more) {
  const rows = ids.flatMap((id) => records[entity].get(id) ?? []);
  const columns = columnsOf(entity, { ...FOR_A_READER[entity], ...more }).filter(({ header }) => header !== 'Source');
  const table = tableOf(columns, rows, records);
  const isUsed = columns.map((_column, index) => table.some((cells, line) => line > 0 && cells[index]));
  return table.map((cells) => cells.filter((_cell, index) => isUsed[index]));
}
