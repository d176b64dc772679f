// What a column can mean, and the first guess at what each does.
import { unguarded } from '../../formulaGuard.js';
import { ENTITIES } from '../../records/entities.js';
import { headingKey, looksLikeEmail, looksLikePhone, looksLikeWebsite, usualMeaning } from './headings.js';

const fieldsOf = (entity, names) => Object.fromEntries(names.map((name) => [name, ENTITIES[entity].fields[name]]));
const ownFields = (entity) =>
  Object.fromEntries(Object.entries(ENTITIES[entity].fields).filter(([name, field]) => !field.entity && name !== 'formerly'));
const text = (label) => ({ ...ENTITIES.contact.fields.role, label });

export const MEETING_FIELDS = ['place', 'discussion', 'nextAction', 'nextActionDue'];

const REST = { exhibition: text('Exhibition'), extra: { label: 'Notes, with its heading' }, skip: { label: 'Leave out' } };

/** For each entity that rows can become, the field behind each meaning. A new field of the entity is one by itself. */
export const MEANINGS = {
  exhibitor: { ...ownFields('exhibitor'), ...REST },
  contact: {
    ...fieldsOf('contact', ['name']),
    firstName: text('First name'),
    middleName: text('Middle name'),
    lastName: text('Last name'),
    ...ownFields('contact'),
    exhibitor: text('Exhibitor'),
    ...fieldsOf('exhibitor', ['hall', 'booth']),
    ...fieldsOf('meeting', MEETING_FIELDS),
    id: { ...ENTITIES.contact.fields.exhibitorId, label: 'Id' },
    ...REST,
  },
};

const SAMPLE_ROWS = 50;
// Outlook writes these for everyone, in a file of some 90 columns.
const OUTLOOK_DEFAULTS = /^(priority|private|sensitivity|prioritat|privat|vertraulichkeit|优先级|私有|敏感度)$/;
const OUTLOOK_COLUMNS = 50;
const HONORIFIC = /^(mrs?|ms|miss|dr|prof|herr|frau)\.?$/i;
const HALL_OR_BOOTH = /^(halle? |booth |stand )?[a-z]{0,3}[ -]?\d[\da-z.-]{0,8}$/i;
const BY_LOOK = { emails: looksLikeEmail, website: looksLikeWebsite, phones: looksLikePhone };

const valuesIn = (rows, index) => rows.slice(0, SAMPLE_ROWS).flatMap(({ cells }) => cells[index]?.trim() || []);
const lookOf = (values) => values.length && Object.keys(BY_LOOK).find((meaning) => values.every(BY_LOOK[meaning]));

/** Whether the rows are more likely booths or people. */
export function guessEntity({ headers }) {
  const has = (meaning) => headers.some((header) => usualMeaning(header) === meaning);
  if (headers.includes('Follow-up state') || has('firstName') || has('role')) return 'contact';
  return has('booth') || has('hall') || (has('company') && !has('name')) ? 'exhibitor' : 'contact';
}

/** A key of `MEANINGS[entity]` for each column. */
export function guessMeanings({ headers, rows, isHeaderKnown }, entity) {
  const known = MEANINGS[entity];
  const byLabel = new Map(Object.entries(known).map(([meaning, { label }]) => [headingKey(label), meaning]));
  const guesses = headers.map((header, index) => {
    const [key, values] = [headingKey(header), valuesIn(rows, index)];
    if (headers.length > OUTLOOK_COLUMNS && OUTLOOK_DEFAULTS.test(key)) return 'skip';
    const meaning = byLabel.get(key) ?? usualMeaning(header);
    if (meaning === 'id' && !values.every((value) => known.id.schema.safeParse(unguarded(value)).success)) return 'extra';
    if (meaning === 'role' && values.length && values.every((value) => HONORIFIC.test(value))) return 'extra';
    // Under an unknown heading, a number may as well be a fax or a tax id.
    const look = !meaning && lookOf(values);
    return meaning ?? (look && (!isHeaderKnown || look === 'emails') ? look : 'extra');
  });

  const has = (meaning) => guesses.includes(meaning);
  const replace = (from, to) => has(from) && guesses.splice(guesses.indexOf(from), 1, to);
  // Beside a job title, Outlook's "Title" is Mr or Ms.
  const title = headers.findIndex((header) => /^tit(le|el)$/i.test(header));
  if (title >= 0 && guesses.some((meaning, index) => meaning === 'role' && index !== title)) guesses[title] = 'extra';
  if (entity === 'exhibitor' && !has('company')) replace('name', 'company');
  if (entity === 'contact' && !has('company')) replace('exhibitor', 'company');
  for (const [index, meaning] of guesses.entries()) if (!known[meaning]) guesses[index] = 'extra';
  if (!['name', 'firstName', 'lastName', 'company'].some(has)) {
    const firstText = guesses.findIndex(
      (meaning, index) => meaning === 'extra' && /\p{L}{2}/u.test(valuesIn(rows, index).join()),
    );
    if (firstText >= 0) guesses[firstText] = ENTITIES[entity].titleField;
  }
  if (!isHeaderKnown && entity === 'exhibitor') {
    const areStands = (values) => values.length && values.every((value) => HALL_OR_BOOTH.test(value));
    const stands = guesses.flatMap((meaning, index) => (meaning === 'extra' && areStands(valuesIn(rows, index)) ? index : []));
    // A column before the name only numbers the rows.
    const [first, second] = stands.filter((index) => index > guesses.indexOf('company'));
    if (first) Object.assign(guesses, second ? { [first]: 'hall', [second]: 'booth' } : { [first]: 'booth' });
  }
  return guesses;
}
