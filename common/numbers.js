// Prices and quantities as people type them. Digits are never passed through a float.
import { plainCharacters } from './text.js';

// Thousands, or India's lakhs.
const GROUPED = /^[1-9]\d{0,2}((?:_\d{2})*(?:_\d{3})+)$/;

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

const symbolOf = (currency) =>
  plainCharacters(
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }).format(0),
  ).replace(/[\d.,\s]/g, '');

/**
 * Reads a price as decimal text. Gives `{ value }` or `{ error }`.
 * `1,250` and `1.250` can be read two ways, so they also give the `other` reading for the form to show.
 */
export function readPrice(typed, currency) {
  const text = tidy(typed);
  const unit = (text.match(/^[\p{L}\p{Sc}]+(?= ?[\d.,])/u) ??
    (/^[\d.,]/.test(text) ? text.match(/[\p{L}\p{Sc}]{1,20}$/u) : null))?.[0];
  if (unit && !(currency && [currency, symbolOf(currency)].includes(unit.toUpperCase()))) {
    return { error: `Write it in digits, like 2.35, without “${unit.slice(0, 20)}”, and choose its currency.` };
  }
  const number = unit ? text.replace(unit, '').trim() : text;

  const asWhole = ungroup(number);
  const [, before, mark, fraction] = number.match(/^(.*)([.,])(\d*)$/) ?? [];
  const whole = mark && !before.includes(mark) && (before || fraction) && ungroup(before || '0');
  const asDecimal = whole && (fraction ? `${whole}.${fraction}` : whole);

  // A stored price has a point, and must read back as itself.
  if (asWhole && asDecimal) return mark === '.' ? { value: asDecimal, other: asWhole } : { value: asWhole, other: asDecimal };
  return asWhole || asDecimal ? { value: asWhole || asDecimal } : { error: 'Enter one price of 0 or more, like 2.35.' };
}

/** Reads a whole number, with or without group separators or its own `unit`. Anything else is left for validation to refuse. */
export function readQuantity(typed, unit) {
  const [, number, word] = tidy(typed).match(/^(.*\d) ?(\p{L}{1,20})$/u) ?? [null, tidy(typed)];
  if (word && word.toLowerCase() !== unit.trim().toLowerCase())
    return { error: `Write it in digits, like 5000, without “${word}”. The unit goes beside it.` };
  const digits = ungroup(number);
  return { value: digits ? Number(digits) : typed };
}
