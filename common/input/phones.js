// Phone numbers are stored as they were typed. This finds where one ends and the next begins.
import { plainCharacters } from '../text.js';

const BETWEEN_PHONES = new RegExp(
  [
    // Not before an extension, such as ", ext. 12".
    /[,;、\n](?!\s{0,3}(?:[\p{L}#]{1,10}[.:= ]{0,3})?\d{1,5}\s{0,3}(?:$|[,;、\n]))/u,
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

// As in 020 5550 0142/0143.
const OTHER_ENDINGS = /\/(?<=(?:\d\D{0,3}){10}\/).*/;

/** The first number in the text as digits and a leading plus, without its "(0)" or extension. Empty if there is none. */
export function dialled(phone) {
  const number =
    splitPhones(phone)[0]
      .replace(OTHER_ENDINGS, '')
      .match(/\(?\+?[ (]{0,4}\d[\d\s().\p{Pd}/]*/u)?.[0] ?? '';
  return number.includes('+') ? `+${number.replace('(0)', '').replace(/\D/g, '')}` : number.replace(/\D/g, '');
}

/** Whether a run of digits is longer than any one number with its exit code and extension. */
export const isRunTogether = (phone) => /^(?:\d[ -]?){20}/.test(phone.replace(/^\D*(00)?/, ''));
