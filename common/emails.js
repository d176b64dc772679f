// Email addresses as they are copied from signatures, mail programs and web pages.
import { plainCharacters } from './text.js';

const QUOTED_NAME = /"[^"@]{0,200}" ?(?=<)/g;
const BETWEEN_ENTRIES = /[,;、|\n]|\/(?<=@[^\s/]{1,254}\s{0,3}\/)/;
const BRACKETED = /[<([][^\s<([@]{1,254}@/;
const AFTER_AN_ADDRESS = /(?<=@\S{1,254})\s+/;

/** An address without its label (`E-mail:`, `mailto:`), its brackets or quotes, and a link's `?subject=`. */
const bare = (text) =>
  text
    .replace(/^[^@]*:/, '')
    .replace(/(@[^?]{1,254})\?.*/, '$1')
    .trim()
    .replace(/^["'“‘【「]+|[>)\]"'”’】」.]{1,4}$/g, '');

// A name stands before an address in brackets. Any other words are kept, so that they are refused and not lost.
const splitEntry = (entry) =>
  BRACKETED.test(entry) ? entry.split(/[\s<([]/).filter((word) => word.includes('@')) : entry.split(AFTER_AN_ADDRESS);

/** The addresses in one box. A browser has turned pasted line breaks into spaces. */
export const splitEmails = (text) =>
  plainCharacters(text)
    .replaceAll('。', '.')
    .replace(/ ?@ ?/g, '@')
    .replace(QUOTED_NAME, '')
    .split(BETWEEN_ENTRIES)
    .flatMap(splitEntry)
    .map((word) => (word.includes('@') ? bare(word) : word));
