// Between a form's text and a record's fields.
import { splitEmails } from './emails.js';
import { ENTITIES } from '../records/entities.js';
import { LIMITS } from '../limits.js';
import { readPrice, readQuantity } from './numbers.js';
import { isRunTogether, splitPhones } from './phones.js';
import { withQuote } from './quotes.js';
import { oneLine, uniqueTags } from '../text.js';
import { validate } from '../records/validation.js';

const SPLITTERS = { email: splitEmails, phone: splitPhones, tag: (text) => text.split(/[,，、\n]/), line: (text) => [text] };

// A box that no list could hold is left whole, for validation to refuse.
const LONGEST_BOX = LIMITS.lineLength * LIMITS.listItems;

/** The items of a list field, each once. One box may hold several, as pasting leaves them. */
export function readList(of, typedItems, stored = []) {
  const readBox = (text) => (text.length > LONGEST_BOX ? [text] : SPLITTERS[of](text)).map(oneLine);
  const items = typedItems.flatMap((text) => (stored.includes(text) ? text : readBox(text))).filter(Boolean);
  return of === 'tag' ? uniqueTags(items) : [...new Set(items)];
}

function readListField(of, typed, stored) {
  const value = readList(of, typed, stored);
  const joined = of === 'phone' && value.find((phone) => !stored?.includes(phone) && isRunTogether(phone));
  return { value, error: joined && `“${joined.slice(0, 60)}” is too long for one number. Put a comma between two.` };
}

/** A browser's date box takes `27` as the year 0027. */
function readDate(typed) {
  const value = typed.trim().replace(/^00(?=\d\d-)/, '20');
  return { value, error: /^(0\d|1[0-8])\d\d-/.test(value) && 'Enter the year in four digits, like 2027.' };
}

function readField(field, typed, allTyped, stored) {
  if (field.kind === 'list') return readListField(field.of, typed, stored);
  if (typed === stored) return { value: stored };
  if (typeof typed !== 'string') return { value: typed };
  if (!typed.trim()) return { value: null };
  if (field.kind === 'date') return readDate(typed);
  if (field.kind === 'decimal') return readPrice(typed, allTyped.currency);
  if (field.kind === 'quantity') return readQuantity(typed, allTyped.moqUnit);
  return { value: field.kind === 'notes' ? typed.replace(/\r\n?/g, '\n').trim() : oneLine(typed) };
}

/** A record's fields as a form shows them. */
export const toTyped = (entity, record) =>
  Object.fromEntries(
    Object.entries(ENTITIES[entity].fields).map(([name, { kind, fallback }]) => {
      if (kind === 'list') return [name, record[name] ?? []];
      return [name, kind === 'quantity' ? String(record[name] ?? '') : (record[name] ?? fallback ?? '')];
    }),
  );

/**
 * Reads a form's values. Gives the `fields` as far as they can be read, and `errors` by field if any is bad.
 * What is unchanged from the `stored` record is not read again, since it may have come by other rules.
 */
export function fromTyped(entity, typed, stored) {
  const readings = Object.entries(ENTITIES[entity].fields).map(([name, field]) => [
    name,
    readField(field, typed[name], typed, stored?.[name]),
  ]);
  const read = Object.fromEntries(readings.map(([name, { value = null }]) => [name, value]));
  const quoted = entity === 'product' ? withQuote(read, typed, stored) : {};
  const fields = { ...read, ...quoted.fields };
  const unreadable = readings.filter(([, { error }]) => error).map(([name, { error }]) => [name, error]);
  const errors = { ...validate(entity, fields, stored).errors, ...quoted.errors, ...Object.fromEntries(unreadable) };
  return { fields, errors: Object.keys(errors).length ? errors : null };
}
