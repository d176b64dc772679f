import { readPrice } from '#common/input/numbers.js';
import { readQuote } from '#common/input/quotes.js';
import { fromTyped } from '#common/input/typedInput.js';
import { isRepriced } from '#common/products/prices.js';
import { formatMoq, formatPrice } from '#words/format.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { Text } from '../Text.js';

const inWords = (price) => {
  const [whole, fraction] = price.split('.');
  return fraction ? `${price} (between ${whole} and ${Number(whole) + 1})` : `${price} (no decimals)`;
};

/**
 * Says what becomes of a product's `typed` values: how a price such as 1,250 is read, which figures of a quote are taken,
 * and that the `stored` price is kept. `onRetype` gets another text for the price box.
 */
export function QuoteReading({ typed, stored, onRetype }) {
  const { fields, errors } = fromTyped('product', typed, stored);
  if (errors?.price || errors?.currency) return null;
  const other = typed.price !== stored?.price && readPrice(typed.price, typed.currency).other;
  const taken = [formatPrice(fields), !errors?.moq && formatMoq(fields)].filter(Boolean).join(', ');
  return (
    <>
      {other ? (
        <Notice tone="warning" message={`This price is read as ${inWords(fields.price)}.`}>
          <Button mode="text" label={`I mean ${other}`} onPress={() => onRetype(other)} />
        </Notice>
      ) : null}
      {readQuote(typed).quote && <Notice message={`Taken as ${taken}. The whole quote is kept as the terms: ${fields.terms}`} />}
      {stored?.price && isRepriced(stored, fields) && (
        <Text variant="caption" tone="subtle">
          {`${formatPrice(stored)} is kept as an earlier price${stored.terms ? ', with its terms' : ''}.`}
        </Text>
      )}
    </>
  );
}
