// Between a form's text and a record's fields.
import { ENTITIES } from './entities.js';
import { readPrice, readQuantity } from './numbers.js';
import { plainCharacters, uniqueTags } from './text.js';
import { validate } from './validation.js';

const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

// An address copied from a mail program comes as `Name <address>` or `mailto:address`.
const splitEmails = (text) =>
  plainCharacters(text)
    .replaceAll('。', '.')
    .split(/[,;、\n]/)
    .flatMap((part) => (part.match(/<([^<>]*)>\s*$/)?.[1] ?? part).replace(/ ?@ ?/, '@').split(/(?<=@\S{1,254})\s+/))
    .map((address) => address.trim().replace(/^mailto:/i, ''));

// A slash parts two whole numbers, but not an area code from the rest.
const BETWEEN_PHONES = /[,;、\n]|\/(?<=(?:\d\D{0,3}){7}\/)(?=(?:\D{0,3}\d){7})/;

const SPLITTERS = {
  email: splitEmails,
  phone: (text) =>
    plainCharacters(text)
      .split(BETWEEN_PHONES)
      .map((phone) => phone.trim().replace(/^tel:/i, '')),
  tag: (text) => text.split(/[,，、\n]/),
};

/** The items of a list field, each once. One box may hold several, as pasting leaves them. */
export function readList(of, typedItems) {
  const items = typedItems.flatMap(SPLITTERS[of]).map(oneLine).filter(Boolean);
  return of === 'tag' ? uniqueTags(items) : [...new Set(items)];
}

function readField(field, typed, allTyped) {
  if (field.kind === 'list') return { value: readList(field.of, typed) };
  if (typeof typed !== 'string') return { value: typed };
  if (!typed.trim()) return { value: null };
  if (field.kind === 'decimal') return readPrice(typed, allTyped.currency);
  if (field.kind === 'quantity') return readQuantity(typed, allTyped.moqUnit);
  return { value: field.kind === 'notes' ? typed.replace(/\r\n?/g, '\n').trim() : oneLine(typed) };
}

/** A record's fields as a form shows them. */
export const toTyped = (entity, record) =>
  Object.fromEntries(
    Object.entries(ENTITIES[entity].fields).map(([name, { kind }]) => {
      if (kind === 'list') return [name, record[name] ?? []];
      return [name, kind === 'quantity' ? String(record[name] ?? '') : (record[name] ?? '')];
    }),
  );

/** Reads a form's values. Gives the `fields` as far as they can be read, and `errors` by field if any is bad. */
export function fromTyped(entity, typed) {
  const readings = Object.entries(ENTITIES[entity].fields).map(([name, field]) => [name, readField(field, typed[name], typed)]);
  const fields = Object.fromEntries(readings.map(([name, { value = null }]) => [name, value]));
  const unreadable = readings.filter(([, { error }]) => error).map(([name, { error }]) => [name, error]);
  const errors = { ...validate(entity, fields).errors, ...Object.fromEntries(unreadable) };
  return { fields, errors: Object.keys(errors).length ? errors : null };
}
