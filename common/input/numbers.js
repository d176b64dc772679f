// Prices and quantities as people type them. Digits are never passed through a float.
import { namesCurrency, PRICED_IN_THOUSANDS } from './currencies.js';
import { plainCharacters } from '../text.js';

// Thousands, or India's lakhs.
const GROUPED = /^[1-9]\d{0,2}((?:_\d{2})*(?:_\d{3})+)$/;

// A point after a word is the word's, as in `Rs.50`. After a code it could be either's, and is refused.
const UNIT_BEFORE = /^(?![a-z]{3}\.\d)([\p{L}\p{Sc}]+)(?:(?<=\p{L})\.)?(?= ?[\d.,])/iu;
const UNIT_AFTER = /([\p{L}\p{Sc}]{1,20})\.?$/u;

const tidy = (typed) =>
  plainCharacters(typed)
    .replace(/[。٫]/g, '.')
    .replace(/[、٬،]/g, ',')
    .trim();

/** The digits of a whole number that has one kind of group separator or none, or null. */
function ungroup(text) {
  const [separator] = text.match(/[.,\s'’]/) ?? [];
  if (!separator) return /^\d+$/.test(text) ? text : null;
  return GROUPED.test(text.replaceAll(separator, '_')) ? text.replaceAll(separator, '') : null;
}

/** The `other` reading, typed in, must read as itself: so a point is a decimal one, unless a last zero can be left off. */
function pickReading({ asWhole, asDecimal, mark, currency }) {
  if (PRICED_IN_THOUSANDS.includes(currency) && asDecimal.endsWith('0'))
    return { value: asWhole, other: asDecimal.replace(/\.?0+$/, '') };
  return mark === '.' ? { value: asDecimal, other: asWhole } : { value: asWhole, other: asDecimal };
}

/**
 * Reads a price as decimal text. Gives `{ value }` or `{ error }`.
 * `1,250` and `1.250` can be read two ways, so they also give the `other` reading for the form to show.
 */
export function readPrice(typed, currency) {
  const text = tidy(typed);
  const [written = '', unit] = text.match(/^[\d.,]/.test(text) ? UNIT_AFTER : UNIT_BEFORE) ?? [];
  if (unit && !(currency && namesCurrency(unit, currency))) {
    return { error: `Write it in digits, like 2.35, without “${unit.slice(0, 20)}”, and choose its currency.` };
  }
  const [number, noCents] = text
    .replace(written, '')
    .trim()
    .split(/([.,]\p{Pd}{1,2})$/u);

  const asWhole = ungroup(number);
  const [, before, mark, fraction] = number.match(/^(.*)([.,])(\d*)$/) ?? [];
  const whole = mark && !noCents && !before.includes(mark) && (before || fraction) && ungroup(before || '0');
  const asDecimal = whole && (fraction ? `${whole}.${fraction}` : whole);

  if (asWhole && asDecimal) return pickReading({ asWhole, asDecimal, mark, currency });
  return asWhole || asDecimal ? { value: asWhole || asDecimal } : { error: 'Enter one price of 0 or more, like 2.35.' };
}

/** Reads a whole number, with or without group separators or its own `unit`. Anything else is left for validation to refuse. */
export function readQuantity(typed, unit) {
  const [, number, word] = tidy(typed).match(/^([^\p{L}]*\d) ?(\p{L}.{0,19}?)\.?$/u) ?? [null, tidy(typed)];
  if (word && word.toLowerCase() !== tidy(unit).replace(/\.$/, '').toLowerCase())
    return { error: `Write it in digits, like 5000, without “${word}”. The unit goes beside it.` };
  const digits = ungroup(number);
  return { value: digits ? Number(digits) : typed };
}
