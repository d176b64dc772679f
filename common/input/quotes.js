// A quote as it was given: its first figures are the price and the MOQ, and the whole of it is one line of terms.
import { readPrice, readQuantity } from './numbers.js';
import { oneLine } from '../text.js';

// Leaves room for the day, the price and the MOQ, once it is a line among the earlier prices.
const LONGEST_TERMS = 400;

const QUANTITY_IN_QUOTE = /(?:\bfor |\bmoq\W{0,2}|@ ?)(\d.*)/i;

/** Whether a product's terms are the quote of its price, and so go out of date with it. */
export const quotesOwnPrice = ({ terms, price, currency }) =>
  Boolean(terms && price) && readPrice(terms, currency).value === price;

function quantityIn(quote, unit) {
  const { value } = readQuantity(quote.match(QUANTITY_IN_QUOTE)?.[1] ?? '', unit);
  return Number.isSafeInteger(value) && value > 0 ? value : null;
}

/** What the price and MOQ boxes say beyond their figures, as `{ quote, moq }`. The `moq` is one that the price box names. */
export function readQuote({ price, currency, moq, moqUnit }) {
  const [priceText, moqText] = [oneLine(price), oneLine(moq)];
  const priceSaysMore = Boolean(readPrice(priceText, currency).hasTerms);
  const named = priceSaysMore ? quantityIn(priceText, moqUnit) : null;
  if (!readQuantity(moqText, moqUnit).hasTerms) return { quote: priceSaysMore ? priceText : null, moq: named };
  return { quote: priceText ? `${priceText} for ${moqText}` : `MOQ ${moqText.replace(/^moq\W*/i, '')}`, moq: named };
}

/** The `{ fields, errors }` that a quote adds to a product's `fields`, which were read from what was `typed`. */
export function withQuote(fields, typed, stored) {
  const { quote, moq } = readQuote(typed);
  const isAsStored = (name) => fields[name] === (stored?.[name] ?? null);
  const isRequoted = Boolean(quote) || !isAsStored('price') || !isAsStored('currency');
  const isOutdated = isRequoted && isAsStored('terms') && quotesOwnPrice(stored ?? {});
  const terms = [quote, !isOutdated && fields.terms].filter(Boolean).join(' · ') || null;
  const isTooLong = terms !== stored?.terms && terms?.length > LONGEST_TERMS;
  return {
    fields: { terms, ...(moq && isAsStored('moq') && { moq }) },
    errors: isTooLong ? { terms: `Use at most ${LONGEST_TERMS} characters, the quote included. Notes can hold more.` } : {},
  };
}
