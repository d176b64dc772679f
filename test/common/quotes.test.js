import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readPrice } from '#common/input/numbers.js';
import { fromTyped, toTyped } from '#common/input/typedInput.js';
import { readEarlierPrice, readPriceChanges } from '#common/products/prices.js';
import { startSave } from '#common/records/applyEdits.js';
import { recordKey } from '#common/records/entities.js';
import { readRecord } from '#common/records/reading.js';

const ID = '3b241101-e2bb-4255-8caf-4136c566a962';
const LAMP = { exhibitionId: ID, name: 'Lamp', currency: 'USD', moqUnit: 'pcs' };
const typing = (typed) => fromTyped('product', { ...toTyped('product', LAMP), ...typed });

function taken(typed) {
  const { fields, errors } = typing(typed);
  assert.equal(errors, null, JSON.stringify(typed));
  return [fields.price, fields.moq, fields.terms];
}

test('a quote gives its first figures, and is kept whole', () => {
  const tiers = '4.50/4.10/3.80 for 500/1000/3000';
  assert.deepEqual(taken({ price: '4.50/4.10/3.80', moq: '500/1000/3000' }), ['4.50', 500, tiers]);
  assert.deepEqual(taken({ price: tiers }), ['4.50', 500, tiers]);
  assert.deepEqual(taken({ price: '4.50 FOB Ningbo', moq: '500' }), ['4.50', 500, '4.50 FOB Ningbo']);
  assert.deepEqual(taken({ price: '4.50 FOB', terms: '30% deposit' }), ['4.50', null, '4.50 FOB · 30% deposit']);
  assert.deepEqual(taken({ price: '4.50', moq: '500 pcs per colour' }), ['4.50', 500, '4.50 for 500 pcs per colour']);
  assert.deepEqual(taken({ moq: '500/1k/3k' }), [null, 500, 'MOQ 500/1k/3k']);
  assert.deepEqual(taken({ price: '4.50', moq: 'MOQ: 500' }), ['4.50', 500, null]);
  for (const price of [
    'FOB Ningbo 4.50',
    'EXW USD 4.50',
    '4.50FOB',
    '4,50, ab Werk',
    '4.50-4.80',
    '4.50 all in',
    '$4.50/pc',
    '4.50美元含税',
  ])
    assert.deepEqual(taken({ price }), ['4.50', null, price]);
});

test('a quote whose first figure is not its price is refused with the cause', () => {
  const causes = {
    '4.50 EUR FOB': 'EUR',
    'FOB €4.50': '€',
    '30% deposit, 4.50': '%',
    '500 pcs 4.50': 'pcs',
    '2 million': 'million',
  };
  for (const [price, word] of Object.entries(causes))
    assert.match(typing({ price }).errors.price, new RegExp(`without “${word}”`));
  assert.ok(typing({ moq: '5-10k' }).errors.moq);
  assert.ok(typing({ moq: '1万5' }).errors.moq);
  assert.match(typing({ price: `4.50 ${'FOB '.repeat(110)}` }).errors.terms, /at most 400/);
});

test('prices and quantities are read as they are written at a booth', () => {
  const prices = [
    ['$2.35/pc', 'USD', '2.35'],
    ['US $2.35', 'USD', '2.35'],
    ['Rs. 500/-', 'INR', '500'],
    ['¥12', 'CNY', '12'],
    ['¥12', 'JPY', '12'],
    ['12元/个', 'CNY', '12'],
    ['1.2万', 'CNY', '12000'],
    ['25k', 'VND', '25000'],
  ];
  for (const [price, currency, value] of prices) assert.equal(taken({ price, currency })[0], value, price);
  assert.equal(taken({ price: 'Rs. 500/-', currency: 'INR' })[2], null);
  for (const [moq, value] of Object.entries({ '5k': 5000, '1万': 10000, '1.5K': 1500, '2,5k': 2500, '3kpcs': 3000, '2千': 2000 }))
    assert.deepEqual(taken({ moq }), [null, value, null]);
  assert.deepEqual(taken({ moq: '5kg', moqUnit: 'kg' }), [null, 5, null]);
});

test('no sign depends on Intl, which differs on a phone', (t) => {
  t.mock.method(Intl, 'NumberFormat', () => assert.fail('Intl was asked'));
  assert.deepEqual(readPrice('¥12', 'CNY'), { value: '12' });
});

test('the other reading of a quote keeps the rest of it', () => {
  assert.deepEqual(readPrice('1,250 FOB', 'USD'), { value: '1250', other: '1.250 FOB', hasTerms: true });
});

test('whatever is typed as a quote gives fields or errors', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0145., /-k万$€%@', 'FOB', 'for ', 'usd', 'pcs') });
  fc.assert(
    fc.property(typed, typed, (price, moq) => {
      const { fields, errors } = typing({ price, moq });
      assert.ok(errors || fields.price === null || /^\d+(\.\d+)?$/.test(fields.price));
    }),
    { seed: 2027, numRuns: 2000 },
  );
});

/** A stored product that can be given new prices. */
function storedLamp(fields) {
  const key = recordKey('product', ID);
  const createdAt = '2027-04-15T12:00:00.000Z';
  let row = { entity: 'product', id: ID, updatedAt: createdAt, payload: { ...LAMP, createdAt, ...fields } };
  const lamp = {
    read: () => readRecord('product', row),
    apply(edits) {
      const save = startSave({ now: 0, newId: () => ID });
      row = save.apply(edits, new Map([[key, row]])).get(key) ?? row;
      return save.undo();
    },
    reprice: (typed, day, seen = lamp.read()) =>
      lamp.apply(readPriceChanges([seen], { [ID]: typed }, `${day}T12:00:00.000Z`).edits),
  };
  return lamp;
}

test('a changed price keeps each earlier one with its day and its terms, and Undo takes that back', () => {
  const lamp = storedLamp({ price: '4.50', moq: 500, terms: '4.50 FOB Ningbo' });
  lamp.reprice('4.20', '2027-05-01');
  const second = lamp.read();
  assert.deepEqual([second.price, second.terms], ['4.20', null]);
  const undo = lamp.reprice('3.90 CIF for 2000', '2027-05-20');
  const { price, moq, earlierPrices, pricedAt } = lamp.read();
  assert.deepEqual([price, moq, pricedAt], ['3.90', 2000, '2027-05-20T12:00:00.000Z']);
  assert.deepEqual(earlierPrices.map(readEarlierPrice), [
    { day: '2027-04-15', quote: 'USD 4.50 · MOQ 500 pcs · 4.50 FOB Ningbo' },
    { day: '2027-05-01', quote: 'USD 4.20 · MOQ 500 pcs' },
  ]);
  lamp.apply(undo);
  assert.deepEqual({ ...lamp.read(), updatedAt: null }, { ...second, updatedAt: null });
});

test('terms that name no price outlast it, and the same price or a first one adds no past', () => {
  const lamp = storedLamp({ terms: 'FOB Ningbo, 30% deposit' });
  lamp.reprice('4.5', '2027-05-01');
  lamp.reprice('4.50', '2027-05-02');
  const { terms, earlierPrices, pricedAt } = lamp.read();
  assert.deepEqual([terms, earlierPrices, pricedAt], ['FOB Ningbo, 30% deposit', [], '2027-05-01T12:00:00.000Z']);
});

test('a price that arrived while another was being typed is kept too', () => {
  const lamp = storedLamp({ price: '4.50' });
  const seen = lamp.read();
  lamp.reprice('4.40', '2027-05-01');
  lamp.reprice('4.30', '2027-05-02', seen);
  assert.deepEqual(lamp.read().earlierPrices, ['2027-04-15 USD 4.50', '2027-05-01 USD 4.40']);
});

test('a new price that cannot be read names its product', () => {
  assert.match(readPriceChanges([storedLamp().read()], { [ID]: 'cheap' }, null).errors[ID], /Enter a price/);
});
