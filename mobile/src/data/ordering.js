import { standKey } from '../../../common/duplicates.js';
import { compareText, fold } from '../../../common/text.js';

/** Sorts by a text key that is worked out once for each record. */
const by = (keyOf) => (records) =>
  records
    .map((record) => [keyOf(record), record])
    .sort(([a], [b]) => compareText(a, b))
    .map(([, record]) => record);

const WHOLE_DIGITS = 15;
const FRACTION_DIGITS = 10;
const HIGHEST_INTEREST = 5;

function priceKey({ price, currency }) {
  if (price === null) return '\uffff';
  const [whole, fraction = ''] = price.split('.');
  return `${currency} ${whole.padStart(WHOLE_DIGITS, '0')}${fraction.padEnd(FRACTION_DIGITS, '0')}`;
}

export const byStand = by(standKey);
export const byName = by(({ name }) => fold(name));
export const byInterest = by(({ interest, name }) => `${HIGHEST_INTEREST - interest}${fold(name)}`);

/** Cheapest first within each currency, since there are no exchange rates offline. */
export const byPrice = by(priceKey);
