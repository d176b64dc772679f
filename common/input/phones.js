// Phone numbers are stored as they were typed. This finds where one ends, and what it dials.
import { parsePhoneNumberFromString as parsePhone } from 'libphonenumber-js/min';
import { plainCharacters } from '../text.js';

const BETWEEN_PHONES = new RegExp(
  [
    // Not before an extension, such as ", ext. 12", or a pause, such as ",,,001#".
    /[,;、\n](?![,\s]{0,5}(?:[\p{L}#]{1,10}[.:= ]{0,3})?(?:\d{1,5}#?|\d{6,12}#)\s{0,3}(?:$|[,;、\n]))/u,
    // A slash parts two whole numbers, but not an area code or other endings from the rest.
    /[/|](?<=(?:\d\D{0,3}){7}[/|])(?=(?:\D{0,3}\d){7})(?!(?:\d{1,4}\/){1,5}\d{1,4}$)/u,
    // A browser turns a pasted line break into a space, which shows only before a plus or a label.
    /\s(?<=(?:\D{0,3}\d){7}\s)(?=\s{0,3}(?:\(?\+|\p{L}{1,12}[.:]{1,2})(?:\D{0,3}\d){7})/u,
  ]
    .map(({ source }) => source)
    .join('|'),
  'u',
);

export const splitPhones = (text) =>
  plainCharacters(text)
    .split(BETWEEN_PHONES)
    .map((phone) => phone.trim().replace(/^tel:/i, ''));

const LABEL = /^[^\d+(]{0,40}(?:\d ?:|(?<=\p{L})\d\.|\d (?=\+))?/u;
// As in 020 5550 0142/0143.
const OTHER_ENDINGS = /\/(?<=(?:\d\D{0,3}){10}\/).*/;
const NUMBER = /^ ?\(?\+?[ (]{0,4}\d[\d\s().\p{Pd}ー−/]*/u;
const EXTENSION = /^[,;\s]{0,5}(?:[\p{L}#]{1,10}[.:= ]{0,3})?(\d{1,12})#?\)?\s*$/u;
const UNMARKED_EXTENSION = /^(.*\d)[\s(\p{Pd}]+(\d{1,5})\)?\s*$/u;
const SHORTEST_WHOLE = 7;

/** A valid number as libphonenumber reads it. `00` opens a country code nearly everywhere. */
const parseValid = (text, country) =>
  [text, text.replace(/^\W*00/, '+')].map((form) => parsePhone(form, country ?? undefined)).find((phone) => phone?.isValid());

/** The first number in the text, as `{ dialled, national, extension }`. One that no country's plan knows stays as typed. */
function readPhone(typed, country) {
  const text = splitPhones(typed)[0].replace(LABEL, '').replace(OTHER_ENDINGS, '');
  const [written = ''] = text.match(NUMBER) ?? [];
  const rest = text.slice(written.length);
  const digits = written.replace(/\D/g, '');
  // Letters or dial codes go on where the digits stop, as in 1-800-FLOWERS: a part would reach someone else.
  const goesOnInLetters =
    /\p{Pd}$/u.test(written) && /^[a-z]{2}/i.test(rest) && !EXTENSION.test(rest) && !parseValid(written, country);
  if ((digits.length < SHORTEST_WHOLE && rest.trim()) || goesOnInLetters) return { dialled: '', national: '', extension: '' };

  const [, extension = ''] = rest.match(EXTENSION) ?? [];
  const known = (phone, ending) => phone && { dialled: phone.number, national: phone.nationalNumber, extension: ending };
  const [, switchboard, ending] = written.match(UNMARKED_EXTENSION) ?? [];
  const asTyped = written.includes('+') ? `+${written.replace('(0)', '').replace(/\D/g, '')}` : digits;
  return (
    known(parseValid(written, country), extension) ??
    known(switchboard && parseValid(switchboard, country), ending) ?? { dialled: asTyped, national: digits, extension }
  );
}

/** What to dial, without any extension, or empty if the text holds no whole number. `country` is where it was noted. */
export const dialled = (phone, country) => readPhone(phone, country).dialled;

const bare = ({ national }) => national.replace(/^0+/, '');

/** The digits that a number has both at home and from abroad. */
export const phoneDigits = (phone, country) => bare(readPhone(phone, country));

/** The same for one line however it is written, and different for each extension. Empty if the text holds no number. */
export function phoneKey(phone, country) {
  const read = readPhone(phone, country);
  return read.extension ? `${bare(read)}x${read.extension}` : bare(read);
}

/** Whether a run of digits is longer than any one number with its exit code and extension. */
export const isRunTogether = (phone) => /^(?:\d[ -]?){20}/.test(phone.replace(/^\D*(00)?/, ''));
