// Email addresses as they are copied from signatures, mail programs and web pages.
import { plainCharacters } from '../text.js';

const QUOTED_NAME = /"[^"@]{0,200}" ?(?=<)/g;
const BETWEEN_ENTRIES = /[,;、\n]|[/|](?<=@[^\s/|]{1,254}\s{0,3}[/|])/;
const BRACKETED = /[<([] ?[^\s<>()[\]@]{1,254}@/;
const AFTER_AN_ADDRESS = /(?<=@\S{1,254})\s+/;
const CURLY_APOSTROPHE = /(?<=[\p{L}\d])[‘’ʼ](?=[\p{L}\d])/gu;
// As in wu@lamps.example (sales).
const REMARK = /(?<=@[^\s(]{1,254}) ?[(【](?![^)】]*\d{5})[^()【】@]{0,60}[)】]/g;
const PHONE = /(?:\d[ .-]?){7}/;

// `Li@Acme` in a name is no address, but in brackets it is a bad one.
const isAddressLike = (word) => /@[^.]{0,254}[.>)\]]/.test(word);

/** An address without its label (`E-mail:`, `mailto:`), its brackets or quotes, and a link's `?subject=`. */
const bare = (text) =>
  text
    .replace(/^[^@]*:/, (label) => (PHONE.test(label) ? label : ''))
    .replace(/(@[^?]{1,254})\?.*/, '$1')
    .trim()
    .replace(/^["'“‘【「]+|[>)\]"'”’】」.]{1,4}$/g, '');

/** The name beside an address in brackets is dropped. A phone number there is kept, so that it is refused and not lost. */
function splitEntry(entry) {
  if (!BRACKETED.test(entry)) return entry.split(AFTER_AN_ADDRESS);
  const words = entry.split(/[\s<([]/);
  const rest = words.filter((word) => !isAddressLike(word)).join(' ');
  const addresses = words.filter(isAddressLike);
  return addresses.length && !PHONE.test(rest) ? addresses : [...addresses, rest];
}

/** The addresses in one box. A browser has turned pasted line breaks into spaces. */
export const splitEmails = (text) =>
  plainCharacters(text)
    .replaceAll('。', '.')
    .replace(CURLY_APOSTROPHE, "'")
    .replace(REMARK, '')
    .replace(/ ?@ ?/g, '@')
    .replace(QUOTED_NAME, '')
    .split(BETWEEN_ENTRIES)
    .flatMap(splitEntry)
    .map((word) => (word.includes('@') ? bare(word) : word));
