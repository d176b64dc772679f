// Spotting a person or a booth that has been captured before.
import { oncePerRecord } from './perRecord.js';
import { digitsOf, fold, naturalKey } from './text.js';

// The end of a number is the same with or without its country code and leading zero.
const PHONE_ENDING = 8;
const SHORTEST_PHONE = 6;

const marksOf = ({ emails = [], phones = [], handle }) => [
  ...emails.map((email) => `email ${fold(email)}`),
  ...phones
    .map(digitsOf)
    .filter((digits) => digits.length >= SHORTEST_PHONE)
    .map((digits) => `phone ${digits.slice(-PHONE_ENDING)}`),
  ...[fold(handle ?? '').replace(/^\s*@|\s/g, '')].filter(Boolean).map((name) => `handle ${name}`),
];

const storedMarksOf = oncePerRecord(marksOf);

/** The first other contact with one of these emails, phones or handle, as `{ record, shared }`, where `shared` names which. */
export function findSameContact(fields, contacts) {
  const wanted = marksOf(fields);
  if (!wanted.length) return null;
  for (const record of contacts) {
    const mark = record.id !== fields.id && storedMarksOf(record).find((one) => wanted.includes(one));
    if (mark) return { record, shared: mark.split(' ')[0] };
  }
  return null;
}

const bare = (word, text) => naturalKey(text?.trim().replace(word, ''));

/** Sorts exhibitors in the order of a walk through the halls, and is equal for the same stand however it was typed. */
export const standKey = oncePerRecord(({ hall, booth }) => `${bare(/^hall/i, hall)}\n${bare(/^booth/i, booth)}`);

/** Another of a show's exhibitors with this hall and booth. */
export const findSameStand = (fields, exhibitors) =>
  fields.booth?.trim() ? exhibitors.find((other) => other.id !== fields.id && standKey(other) === standKey(fields)) : undefined;
