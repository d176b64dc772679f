// What a query finds. It becomes regular expressions, so that a text needs little preparing.
import { phoneDigits } from '../input/phones.js';
import { digitsOf, fold, PHONE_LIKE } from '../text.js';
import { MARKS } from './texts.js';

const FEWEST_DIGITS = 4;
const SHORT_WORD = /^[a-z]{1,2}$/;

// What one person writes within a name and another leaves out. A hyphen between digits counts: 3-1 is not 31.
const GAP = "[ '·・-]?";
const TYPED_GAP = /(?<=\D)[ '·・-](?=.)|(?<=.)[ '·・-](?=\D)/;
// Scripts in which a space always ends a word.
const IN_WORD = '[a-z\\d\\u0370-\\u052f]';

const escaped = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** A pattern for the word anywhere as it was typed, and from the start of a word also with gaps: `minsu` is "Min-su". */
function patternOf(word) {
  const pieces = word.split(TYPED_GAP);
  const [first, ...others] = [...pieces.join('')];
  if (!others.length) return escaped(first ?? word);
  const asTyped = pieces.map(escaped).join(GAP).slice(escaped(first).length);
  const spread = others.map((char, index) => (/\d\d/.test((others[index - 1] ?? first) + char) ? '' : GAP) + escaped(char));
  return `${escaped(first)}(?:${asTyped}|(?<!${IN_WORD}${escaped(first)})${spread.join('')})`;
}

/** Labels and shows are shared by many records, so only the start of one of their words counts, and a short one only whole. */
function createWordTest(word, withinShow) {
  const pattern = patternOf(word);
  const anywhere = new RegExp(pattern, 'i');
  const inLabels = new RegExp(`${/^\w/.test(word) ? '\\b' : ''}${pattern}${SHORT_WORD.test(word) ? '\\b' : ''}`, 'gi');
  return (text) => {
    const at = text.search(anywhere);
    if (at < 0 || text.lastIndexOf(MARKS.labels, at) < 0) return at >= 0;
    inLabels.lastIndex = at;
    return inLabels.test(text) && !(withinShow && text.lastIndexOf(MARKS.shows, inLabels.lastIndex - 1) >= 0);
  };
}

// Each is its value from the start: hall 4 is 4.1, but neither 14 nor 41. A booth's number may open with its hall's.
const STANDS = {
  hall: (value) => `(?:${MARKS.hall}(?:halle? ?)?|\\bhall )${value}(?!(?<=\\d)\\d)`,
  booth: (value) => `(?:${MARKS.booth}(?:booth ?|stand ?)?|\\bbooth )(?:[\\d.]+[ -]?(?=[a-z]))?${value}`,
};

function createStandTest(name, value, withinShow) {
  const asStand = new RegExp(STANDS[name](patternOf(value)), 'i');
  // The same word in another use, as in "Hall sensor A3144" or "Tom Hall".
  const asWord = new RegExp(`\\b${name}\\b(?<!${MARKS[name]}.*)(?! [a-z]?[ -]?\\d| [a-z]\\b)`, 'i');
  const holdsValue = createWordTest(value, withinShow);
  return (text) => asStand.test(text) || (asWord.test(text) && holdsValue(text));
}

// A stand as a list prints it, "Hall 4.1, Booth B 12", or a word.
const TERMS = /(hall|booth)\s+((?<=booth\s+)\p{L} \d[^\s,]*|[^\s,]+),?|([^\s·]\S*?),?(?=\s|$)/gu;
const BOOTH_BEGUN = /(?<=hall \S+) b(?:o(?:o(?:th?)?)?)?$/;

/** A test for the digits of a phone number, with or without its country code or trunk zero, however they are spaced. */
function createDigitsTest(typed) {
  const forms = [
    digitsOf(typed),
    digitsOf(typed.replace(/^\(?(?:\+|00)\d{1,3}\b/, '')),
    phoneDigits(typed),
    ...(digitsOf(typed).length > 11 ? [phoneDigits(`+${digitsOf(typed)}`)] : []),
  ]
    .map((digits) => digits.replace(/^0+(?=\d{5})/, ''))
    .filter((digits) => digits.length >= FEWEST_DIGITS);
  const pattern = new RegExp([...new Set(forms)].map((digits) => [...digits].join('[ ().,/ー-]{0,3}')).join('|'));
  return forms.length ? (text) => pattern.test(text) : null;
}

/**
 * Gives a test of whether a `searchText` holds every word of the query, or null for an empty query.
 * `withinShow` leaves out the shows' names, which would find everything there.
 */
export function createMatcher(query, { withinShow = false } = {}) {
  const wanted = fold(query).trim().replace(BOOTH_BEGUN, '');
  if (!wanted) return null;
  const tests = [...wanted.matchAll(TERMS)].map(([, name, value, word]) =>
    word ? createWordTest(word, withinShow) : createStandTest(name, value, withinShow),
  );
  const holdsWords = tests.length === 1 ? tests[0] : (text) => tests.every((test) => test(text));
  const holdsDigits = PHONE_LIKE.test(wanted) && createDigitsTest(wanted);
  return holdsDigits ? (text) => holdsWords(text) || holdsDigits(text) : holdsWords;
}

const GATHERED_AT_ONCE = 50;
// A short list is searched whole, however slow the device.
const SHORT_LIST = 200;

/**
 * Searches one list many times. Its texts are gathered once, since looking them up costs more than matching them.
 * `gatherSome` does a little of that ahead of time, and tells whether more is left. So does `gatherFor`, for a number of
 * milliseconds. `findSoFar` searches only what has been gathered.
 */
export function createFinder(items, textOf) {
  const texts = [];
  function gatherSome() {
    for (const item of items.slice(texts.length, texts.length + GATHERED_AT_ONCE)) texts.push(textOf(item));
    return texts.length < items.length;
  }
  function gatherFor(ms) {
    const deadline = performance.now() + ms;
    while (gatherSome()) if (performance.now() > deadline && items.length > SHORT_LIST) return true;
    return false;
  }
  const findSoFar = (matches) => items.slice(0, texts.length).filter((_item, index) => matches(texts[index]));
  return { gatherSome, gatherFor, findSoFar };
}
