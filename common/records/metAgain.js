// What meeting a known person again does to their contact. `given` holds the fields that were typed or scanned this time.
import { isNameWithin } from '../search/duplicates.js';
import { disagreements, fillIn, newItems, withNotes } from './combine.js';
import { ENTITIES } from './entities.js';

const { fields: FIELDS } = ENTITIES.contact;

/**
 * The changes to offer, as `{ name, label, from, to, isTaken }`. `answers` holds the user's, by name. Unanswered, a change is
 * taken, except with another's name, or to the `boothCompany`: an agent may be met at anyone's booth.
 */
export function offersFor(known, given, { answers, boothCompany }) {
  const names = disagreements('contact', known, given);
  const mayBeAnother = names.includes('name') && !answers.name && !isNameWithin(known, given);
  return names.map((name) => {
    const isPrefill = name === 'company' && given.company === boothCompany;
    const isTaken = answers[name] ?? (name !== 'name' && !isPrefill && !mayBeAnother);
    return { name, label: FIELDS[name].label, from: known[name], to: given[name], isTaken, isPrefill };
  });
}

/** The `fields` to lay over `known`. A replaced value goes into the notes, and one that was `declined` is text for the meeting. */
export function updateAfterMeeting(known, given, offers) {
  const taken = offers.filter(({ isTaken }) => isTaken);
  const earlier = taken.map(({ label, from }) => `Earlier ${label.toLowerCase()}: ${from}`).join('\n');
  const newFirst = (name) => [...newItems(name, known[name], given[name] ?? []), ...known[name]];
  const { relationshipType = FIELDS.relationshipType.fallback } = given;
  return {
    fields: {
      // The meeting says where it was.
      ...fillIn('contact', known, { ...given, exhibitionId: null, exhibitorId: null, notes: withNotes(given.notes, earlier) }),
      ...Object.fromEntries(taken.map(({ name, to }) => [name, to])),
      ...(relationshipType !== FIELDS.relationshipType.fallback && { relationshipType }),
      emails: newFirst('emails'),
      phones: newFirst('phones'),
    },
    declined: offers.flatMap(({ label, to, isTaken, isPrefill }) => (isTaken || isPrefill ? [] : `${label}: ${to}`)).join('\n'),
  };
}
