// Prices and quantities as people type them. Digits are never passed through a float.
import { currenciesNamed, PRICED_IN_THOUSANDS } from './currencies.js';
import { LIMITS } from '../limits.js';
import { oneLine, plainCharacters } from '../text.js';

// Thousands, or India's lakhs.
const GROUPED = /^[1-9]\d{0,2}((?:_\d{2})*(?:_\d{3})+)$/;

// A point after a word is the word's, as in `Rs.50`.
const FIGURE = /\d{1,3}(?: \d{3}(?!\d))+(?:[.,]\d+)?|(?:(?<!\p{L})[.,])?\d(?:[\d.,'’]*\d)?/u;
const SCALE = /^ ?(k(?!(?!pcs)\p{L})|千(?![克米])|[万萬])/iu;
const ZEROS = { k: 3, 千: 3, 万: 4, 萬: 4 };
const NO_CENTS = /^[.,/]\p{Pd}{1,2}(?!\d)/u;

// What cannot stand beside a figure that is read by itself: a minus, a point after a code, more digits.
const BAD_BEFORE = /(?:^\p{Pd}|\b[a-z]{3}\.|[.,]{2})$/iu;
const BAD_AFTER = /^(?: ?\d|\p{L}\d)/u;
// As in `5-10k`, where the 5 may be 5,000.
const SCALED_LATER = /^(?: ?[/~\p{Pd}] ?[\d.,]+)*? ?[/~\p{Pd}] ?(\d+)[\d.,]* ?(?:k\b|[千万萬])/iu;

const NAME_BEFORE = /((?:\b(?:us|hk|nt|nz|au|ca|usd|rmb) |\p{L}{0,4})\p{Sc}|\p{L}{1,20})\.? ?$/iu;
const NAME_AFTER = /^ ?([a-z]{0,3}\p{Sc}|[a-z\u00c0-\u024f]{1,20}|[美欧日]?元|\p{L}[\p{L}\p{M}]{0,19}|%)\.?/iu;
// These change what the figure means, so it is not the price.
const NOT_A_PRICE = /^(?:%|[cmw角毛分亿]|cents?|cts?|m(?:n|io|il|illions?)|thousand|lakhs?|pcs|pieces|sets|units|days)$/i;

const tidy = (typed) =>
  oneLine(plainCharacters(typed))
    .replace(/[。٫]/g, '.')
    .replace(/[、٬،]/g, ',');

/** The first figure in the text, the `zeros` that a "k" adds to it, and what stands `before` and `after`. Or null. */
function firstFigure(text) {
  const match = text.length <= LIMITS.lineLength && text.match(FIGURE);
  if (!match) return null;
  const [figure] = match;
  const [before, rest] = [text.slice(0, match.index), text.slice(match.index + figure.length)];
  const [scale = '', word = ''] = rest.match(SCALE) ?? [];
  const after = rest.slice(scale.length);
  const mayBeScaled = !scale && Number(after.match(SCALED_LATER)?.[1]) > parseInt(figure);
  if (BAD_BEFORE.test(before) || BAD_AFTER.test(after) || mayBeScaled) return null;
  return { before, figure, zeros: ZEROS[word.toLowerCase()] ?? 0, after };
}

const saysMore = (...texts) => /[\p{L}\d]/u.test(texts.join(''));

/** The digits of a whole number that has one kind of group separator or none, or null. */
function ungroup(text) {
  const [separator] = text.match(/[.,\s'’]/) ?? [];
  if (!separator) return /^\d+$/.test(text) ? text : null;
  return GROUPED.test(text.replaceAll(separator, '_')) ? text.replaceAll(separator, '') : null;
}

/** A figure whose last mark is a decimal one, as decimal text, or null. */
function asDecimalText(figure) {
  const [, before, mark, fraction] = figure.match(/^(.*)([.,])(\d+)$/) ?? [];
  const whole = mark && !before.includes(mark) && ungroup(before || '0');
  return whole ? `${whole}.${fraction}` : null;
}

function scaled(decimal, zeros) {
  if (!decimal || !zeros) return decimal;
  const [whole, fraction = ''] = decimal.split('.');
  const digits = fraction.padEnd(zeros, '0');
  return `${whole}${digits.slice(0, zeros)}.${digits.slice(zeros)}`.replace(/^0+(?=\d)|\.$/g, '');
}

/** The `other` reading, typed in, must read as itself: so a point is a decimal one, unless a last zero can be left off. */
function pickReading({ asWhole, asDecimal, figure, currency }) {
  if (!asWhole || !asDecimal) return { value: asWhole || asDecimal };
  if (PRICED_IN_THOUSANDS.includes(currency) && asDecimal.endsWith('0'))
    return { value: asWhole, other: asDecimal.replace(/\.?0+$/, '') };
  return figure.includes('.') ? { value: asDecimal, other: asWhole } : { value: asWhole, other: asDecimal };
}

/** The text without the name of `currency` that `pattern` finds, as `{ left }`, or the word there that is `refused`. */
function takeCurrency(text, pattern, currency) {
  const word = text.match(pattern)?.[1] ?? '';
  const named = word.toUpperCase() === currency ? [currency] : currenciesNamed(word);
  if (!named) return { left: text, word };
  return named.includes(currency) ? { left: text.replace(pattern, '') } : { refused: word };
}

const CURRENCY_ANYWHERE = /\p{Sc}|\b(?:[A-Z]{3}|rmb)\b|人民币|[美欧日]?元/gu;
// After a bare number, as in `500 @ 4.50` or `E27 $4.50`, this is the price.
const LATER_PRICE = /\p{Sc} ?\d|\d[.,]\d\d?(?!\d)|\b(?:USD|EUR|CNY|RMB) ?\d/u;
const NEXT_TIER = /^ ?[/~-] ?\d/;
const NO_PRICE = { error: 'Enter a price of 0 or more, like 2.35.' };

/**
 * Reads the first price of a quote as decimal text. Gives `{ value }` or `{ error }`, and `hasTerms` if the quote says more.
 * `1,250` and `1.250` can be read two ways, so they also give what to type for the `other` reading.
 */
export function readPrice(typed, currency) {
  const text = tidy(typed);
  const found = firstFigure(text);
  if (!found) return NO_PRICE;
  const { figure, zeros } = found;
  const before = takeCurrency(found.before, NAME_BEFORE, currency);
  const after = takeCurrency(found.after.replace(NO_CENTS, ''), NAME_AFTER, currency);
  const refused = before.refused ?? after.refused;
  if (refused) return { error: `Write it in digits, like 2.35, without “${refused}”, and choose its currency.` };
  if (NOT_A_PRICE.test(after.word ?? '')) return { error: `Begin with the price in digits, like 2.35, without “${after.word}”.` };

  const asDecimal = /^[.,]\p{Pd}/u.test(found.after) ? null : asDecimalText(figure);
  const { value, other } = pickReading({ asWhole: ungroup(figure), asDecimal, figure, currency });
  if (!value) return NO_PRICE;
  const named = (text.match(CURRENCY_ANYWHERE) ?? []).filter(currenciesNamed);
  if (named.length && !named.some((word) => currenciesNamed(word).includes(currency)))
    return { error: `Choose the currency of “${named[0]}”.` };
  const isBare = !/[.,]/.test(figure) && before.left === found.before && (after.left === found.after || /^ ?\d/.test(after.left));
  if (isBare && LATER_PRICE.test(found.after) && !NEXT_TIER.test(found.after))
    return { error: 'Begin with the price, like 4.50 for 500.' };
  const hasTerms = saysMore(before.left, after.left);
  return {
    value: scaled(value, zeros),
    ...(other && { other: hasTerms || zeros ? text.replace(figure, other) : other }),
    ...(hasTerms && { hasTerms }),
  };
}

const MOQ_LABEL = /^(?:moq|min)\W*$/i;
const CONDITION = /^(?:(?:per|each|for|of|at|if|or|to)$|每)/i;

/**
 * Reads the first whole number, with or without group separators, a "k" or its own `unit`. Gives `{ value }` or `{ error }`,
 * and `hasTerms` if the text says more. What is no whole number is left for validation to refuse.
 */
export function readQuantity(typed, unit) {
  const found = firstFigure(tidy(typed));
  if (!found || /\p{Sc}/u.test(found.before) || /^ ?%/.test(found.after)) return { value: typed };
  const ownUnit = tidy(unit ?? '')
    .replace(/\.$/, '')
    .toLowerCase();
  const rest = found.after.trim();
  const isInOwnUnit = rest.toLowerCase().startsWith(ownUnit) && !/^[a-z]/i.test(rest.slice(ownUnit.length));
  const after = isInOwnUnit ? rest.slice(ownUnit.length) : rest;
  const [word] = after.match(/^\p{L}[^\s/.,]{0,19}/u) ?? [];
  if (word && !CONDITION.test(word))
    return { error: `Write it in digits, like 5000, without “${word}”. The unit goes beside it.` };

  const { figure, zeros } = found;
  const digits = scaled(ungroup(figure) ?? (zeros ? asDecimalText(figure) : null), zeros);
  const hasTerms = saysMore(found.before.replace(MOQ_LABEL, ''), after);
  return { value: digits ? Number(digits) : typed, ...(hasTerms && { hasTerms }) };
}
