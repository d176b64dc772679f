import { standKey } from '#common/search/duplicates.js';
import { oncePerRecord } from '#common/records/perRecord.js';
import { compareText, fold } from '#common/text.js';

const by = (keyOf) => (records) =>
  records
    .map((record) => ({ key: keyOf(record), record }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ record }) => record);

const WHOLE_DIGITS = 15;
const FRACTION_DIGITS = 10;
const HIGHEST_INTEREST = 5;

function priceKey({ price, currency }) {
  if (price === null) return '\uffff';
  const [whole, fraction = ''] = price.split('.');
  return `${currency} ${whole.padStart(WHOLE_DIGITS, '0')}${fraction.padEnd(FRACTION_DIGITS, '0')}`;
}

export const byStand = by(standKey);
export const byName = by(oncePerRecord(({ name }) => fold(name)));
export const byInterest = by(oncePerRecord(({ interest, name }) => `${HIGHEST_INTEREST - interest}${fold(name)}`));

/** Cheapest first within each currency, since there are no exchange rates offline. */
export const byPrice = by(oncePerRecord(priceKey));
