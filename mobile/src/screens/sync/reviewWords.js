// Records and their fields, as Review words them. `records` is `state.records`.
import { formatStand } from '#common/records/booths.js';
import { choiceLabel, descriptionOf, fieldsOf } from '#common/records/reading.js';
import { describeRecord } from '#words/describe.js';
import { countOf, formatDay, formatInstant, formatPrice, formatQuantity, joinParts } from '#words/format.js';
import { countryName } from '#words/isoLists.js';

export const nounOf = (entity) => (entity === 'exhibition' ? 'show' : descriptionOf(entity).label.toLowerCase());

export const ofWhen = ({ editedAt }) => (editedAt ? ` of ${formatInstant(editedAt)}` : '');

/** "2 exhibitors, 1 meeting", for a list of `{ entity }`. */
export function countKinds(items) {
  const entities = items.map(({ entity }) => entity);
  return [...new Set(entities)]
    .map((entity) => countOf(entities.filter((one) => one === entity).length, nounOf(entity)))
    .join(', ');
}

const fieldOf = (entity, fields, name) => new Map(fieldsOf(entity, fields)).get(name);

function valueInWords(entity, fields, name, records) {
  const [field, value] = [fieldOf(entity, fields, name), fields[name]];
  if (value == null) return '';
  if (name === 'country') return countryName(value);
  if (field.kind === 'list') return value.join(', ');
  if (field.kind === 'date') return formatDay(value);
  if (field.kind === 'instant') return formatInstant(value);
  if (field.kind === 'choice') return choiceLabel(field, value);
  if (field.kind !== 'reference') return typeof value === 'object' ? JSON.stringify(value) : String(value);
  const target = records[field.entity]?.get(value);
  return target ? describeRecord(field.entity, target, records).title : `a deleted ${nounOf(field.entity ?? 'record')}`;
}

const labelledValue = (entity, fields, name, records) =>
  fields[name] != null && `${fieldOf(entity, fields, name).label}: ${valueInWords(entity, fields, name, records)}`;

// Groups of fields, by the first of each.
const GROUPS = {
  startDate: { label: 'Dates' },
  hall: { label: 'Hall and booth', format: formatStand },
  exhibitionId: { label: 'Show and exhibitor' },
  price: { label: 'Indicative price', format: formatPrice },
  moq: { label: 'MOQ', format: formatQuantity },
  nextAction: {
    label: 'Next action',
    format: ({ nextAction, nextActionDue: due, nextActionDoneAt: doneAt }) =>
      joinParts(nextAction, due && `due ${formatDay(due)}`, doneAt && `done ${formatInstant(doneAt)}`),
  },
};

/** The heading of one field, or of a group, which `fields` holds and no others. */
export function labelOf(entity, fields) {
  const [name, ...others] = Object.keys(fields);
  return others.length ? GROUPS[name].label : fieldOf(entity, fields, name).label;
}

export function inWords(entity, fields, records) {
  const names = Object.keys(fields);
  if (names.length === 1) return valueInWords(entity, fields, names[0], records) || '(empty)';
  const { format = () => joinParts(...names.map((name) => labelledValue(entity, fields, name, records))) } = GROUPS[names[0]];
  return format(fields) || '(empty)';
}
