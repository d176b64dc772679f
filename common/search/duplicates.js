// Spotting a person or a booth that has been captured before.
import { oncePerRecord } from '../records/perRecord.js';
import { dialled } from '../input/phones.js';
import { digitsOf, fold, naturalKey, PHONE_LIKE } from '../text.js';

// The end of a number is the same with or without its country code and leading zero.
const PHONE_ENDING = 8;
const SHORTEST_PHONE = 6;

const marksOf = ({ emails = [], phones = [], handle }) => [
  ...emails.map((email) => `email ${fold(email)}`),
  // A WhatsApp handle is a phone number.
  ...[...phones, ...(PHONE_LIKE.test(handle ?? '') ? [handle] : [])]
    .map((phone) => digitsOf(dialled(phone)))
    .filter((digits) => digits.length >= SHORTEST_PHONE)
    .map((digits) => `phone ${digits.slice(-PHONE_ENDING)}`),
  ...[fold(handle ?? '').replace(/^\s*@|\s/g, '')].filter(Boolean).map((name) => `handle ${name}`),
];

/** A contact's emails, phones and handle as one text, for `createFinder`. */
export const marksText = oncePerRecord((contact) => ['', ...marksOf(contact), ''].join('\n'));

/**
 * The first other contact with one of these emails, phones or handle, as `{ record, shared }`, where `shared` names which.
 * `finder` searches the contacts by `marksText`.
 */
export function findSameContact(fields, finder) {
  const wanted = marksOf(fields).map((mark) => `\n${mark}\n`);
  const markIn = (text) => wanted.find((mark) => text.includes(mark));
  const record = wanted.length ? finder.find(markIn).find(({ id }) => id !== fields.id) : null;
  return record ? { record, shared: markIn(marksText(record)).trim().split(' ')[0] } : null;
}

const HALL_WORDS = /^(halle?|pavil+i?on|pabell[oó]n|padiglione)\.?|号?[馆館]$/gi;
const BOOTH_WORDS = /^(booth|stand|stall)\.?|^展位|展位$/gi;

// A keypad may give a comma where the sign has a point.
const bare = (words, text) => naturalKey(text?.trim().replace(words, '')).replaceAll(',', '.');

/** Sorts exhibitors in the order of a walk through the halls, and is equal for the same stand however it was typed. */
export const standKey = oncePerRecord(({ hall, booth }) => `${bare(HALL_WORDS, hall)}\n${bare(BOOTH_WORDS, booth)}`);

/** Another of a show's exhibitors with this hall and booth. */
export const findSameStand = (fields, exhibitors) =>
  fields.booth?.trim() ? exhibitors.find((other) => other.id !== fields.id && standKey(other) === standKey(fields)) : undefined;
