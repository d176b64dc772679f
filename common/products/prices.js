// Changing a price, which adds to its past.
import { localDay } from '../days.js';
import { quotesOwnPrice } from '../input/quotes.js';
import { fromTyped, toTyped } from '../input/typedInput.js';
import { changing } from '../records/edits.js';

/** Equal for 4.5 and 4.50. */
const priceKey = ({ price, currency }) => price && `${currency} ${price.replace(/\.0+$|(\.\d*[1-9])0+$/, '$1')}`;

/** When the present price was noted, if that is known. */
export const pricedAt = (product) => product.pricedAt ?? product.createdAt;

function asEarlierPrice(product) {
  const { price, currency, moq, moqUnit, terms } = product;
  const day = pricedAt(product) && localDay(new Date(pricedAt(product)));
  const words = (...parts) => parts.filter(Boolean).join(' ');
  return [words(day, currency, price), moq && words('MOQ', moq, moqUnit), terms].filter(Boolean).join(' · ');
}

/** A line of `earlierPrices` as `{ day, quote }`. The day may be unknown. */
export function readEarlierPrice(line) {
  const [, day, quote] = line.match(/^(?:(\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])) )?(.*)$/s);
  return { day, quote };
}

/** Whether going from one to the other replaces a price, or the quote that it came from. */
export const isRepriced = (before, after) =>
  priceKey(before) !== priceKey(after) || (quotesOwnPrice(before) && !after.terms?.includes(before.terms));

/** The fields of a product's Edit, which also keep whatever price they replace at the commit. */
export const keepingEarlierPrice = (fields, now) => (current) => {
  if (!isRepriced(current, { ...current, ...fields })) return fields;
  const replaced = current.price === null ? [] : [asEarlierPrice(current)];
  return { ...fields, pricedAt: now, earlierPrices: [...new Set([...current.earlierPrices, ...replaced])] };
};

/** Those of a quote's `fields` that differ from the `original`. Typing in one box can change the others. */
export const changedQuote = (fields, original) =>
  Object.fromEntries(
    ['price', 'currency', 'moq', 'terms'].flatMap((name) => (fields[name] === original[name] ? [] : [[name, fields[name]]])),
  );

export const forgetEarlierPriceEdit = (product, line) =>
  changing('product', product, ({ earlierPrices }) => ({ earlierPrices: earlierPrices.filter((other) => other !== line) }));

export const USUAL_CURRENCY = 'USD';

/** A product's form values with a new quote in the price box. */
export const typedWithPrice = (product, price) => ({
  ...toTyped('product', product),
  price,
  currency: product.currency ?? USUAL_CURRENCY,
});

/** Reads new quotes, `{ [product id]: text }`. Gives the `edits` to save, and `errors` by product id or null. */
export function readPriceChanges(products, typed, now) {
  const [edits, errors] = [[], {}];
  for (const product of products.filter(({ id }) => typed[id]?.trim())) {
    const read = fromTyped('product', typedWithPrice(product, typed[product.id]), product);
    if (read.errors) errors[product.id] = Object.values(read.errors)[0];
    else edits.push(changing('product', product, keepingEarlierPrice(changedQuote(read.fields, product), now)));
  }
  return { edits, errors: Object.keys(errors).length ? errors : null };
}
