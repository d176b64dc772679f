// The kinds of value that a record can hold. `schema` checks the stored form; typedInput.js reads what people type.
import { z } from 'zod';
import { LIMITS } from '../limits.js';

const REQUIRED = 'This is required.';
const figure = (number) => number.toLocaleString('en');

// SQLite cuts text at a NUL, and half a surrogate pair has no UTF-8 form.
const storable = (text) =>
  /[\0\ud800-\udfff]/.test(text) ? text.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\ufffd') : text;

const string = (message) => z.string({ error: ({ input }) => (input == null ? REQUIRED : message) });
const text = (length) =>
  string('This must be text.')
    .overwrite(storable)
    .max(length, `Use at most ${figure(length)} characters.`);
const filled = (schema) => schema.regex(/\S/, REQUIRED);
const pattern = (regex, message) => string(message).regex(regex, message);

const optional = (kind, schema) => ({ kind, schema: schema.nullable().default(null), strict: schema });
const withDefault = (kind, schema, fallback) => ({
  kind,
  fallback,
  schema: schema.nullish().transform((value) => value ?? fallback),
  strict: schema,
});

export const required = (field) => ({
  ...field,
  isRequired: true,
  schema: field.kind === 'line' ? filled(field.strict) : field.strict,
});

/** Kept by the app and never typed, so a difference in it is nothing to review. */
export const bookkeeping = (field) => ({ ...field, isBookkeeping: true });

/** An entity's fields from `{ name: [label, kind] }`. The label also heads the field's CSV column. */
export const labelled = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, [label, field]]) => [name, { ...field, label }]));

export const lineSchema = text(LIMITS.lineLength);
export const idSchema = pattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, 'This must be a UUID.').toLowerCase();
export const emailSchema = lineSchema.regex(/^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/, {
  error: ({ input }) => `“${input.slice(0, 60)}” is not an email address like name@example.com.`,
});
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'This must be a time like 2027-04-15T02:10:00.000Z.', abort: true })
  .overwrite((value) => (value.length === 24 && value.endsWith('Z') ? value : new Date(value).toISOString()))
  .length(24, 'This time is out of range.');

export const line = () => optional('line', lineSchema);
export const notes = () => optional('notes', text(LIMITS.notesLength));
export const instant = () => optional('instant', instantSchema);
export const date = () =>
  optional('date', z.iso.date({ error: ({ input }) => (input == null ? REQUIRED : 'Enter a real date.') }));

// Codes are checked by shape, so that a record outlives the retirement of its country or currency.
export const country = () => optional('code', pattern(/^[A-Z]{2}$/, 'Use a two-letter country code.'));
export const currency = () => optional('code', pattern(/^[A-Z]{3}$/, 'Use a three-letter currency code.'));

export const decimal = () => optional('decimal', pattern(/^\d{1,15}(\.\d{1,10})?$/, 'Enter a price of 0 or more, like 2.35.'));

const WHOLE = 'Enter a whole number of 1 or more.';
export const quantity = () => optional('quantity', z.int(WHOLE).min(1, WHOLE));

export function rating(most, fallback) {
  const message = `Choose a level from 1 to ${most}.`;
  return withDefault('rating', z.int(message).min(1, message).max(most, message), fallback);
}

/** `labels` gives the words for each value. */
export function choice(labels, fallback = null) {
  const values = Object.keys(labels);
  return { ...withDefault('choice', z.enum(values, `Choose one of ${values.join(', ')}.`), fallback), labels };
}

const NO_ITEMS = Object.freeze([]);

// The length is checked first, so that a huge list is refused without reading its items.
function listOf(item) {
  const bounded = z
    .custom(Array.isArray, 'This must be a list.')
    .refine((items) => items.length <= LIMITS.listItems, `Use at most ${LIMITS.listItems}.`);
  return bounded
    .pipe(z.array(item))
    .nullish()
    .transform((items) => items ?? []);
}
export const list = (of) => ({
  kind: 'list',
  of,
  fallback: NO_ITEMS,
  schema: listOf(of === 'email' ? emailSchema : filled(lineSchema)),
});

/** Points at another record, and reads as empty once that record is gone. */
export const reference = (entity) => ({ ...optional('reference', idSchema), entity });

/** A reference to a record that this one is deleted with, and waits with when the plan is full. */
export const parent = (entity) => ({ ...reference(entity), isParent: true });

/** A whole payload of another entity. */
export const snapshot = () => optional('snapshot', z.record(z.string(), z.unknown()));
export const flag = () => withDefault('flag', z.boolean(), false);
