import assert from 'node:assert/strict';
import { it } from 'node:test';
import { joinLists, joinNotes } from '#common/review/threeWay.js';

// The base, the two edits, the result, and whether it needs no look.
const NOTES = [
  ['Good prices.', 'Good prices. Wants samples.', 'Good prices. MOQ 500.', 'Good prices. Wants samples. MOQ 500.', true],
  ['Good prices', 'Good prices, wants samples', 'Good prices and MOQ 500', 'Good prices, wants samples\nand MOQ 500', true],
  ['Good prices', 'Good prices. Wants samples', 'Good prices. MOQ 500', 'Good prices. Wants samples\nMOQ 500', true],
  ['One\nTwo', 'One!\nTwo', 'One\nTwo\n\nThree', 'One!\nTwo\n\nThree', true],
  ['One.\nTwo.', 'First.\nTwo.', 'One.\nSecond.', 'First.\nSecond.', true],
  ['Old. Kept.', 'Kept.', 'New first. Old. Kept.', 'New first. Kept.', true],
  ['价格好。', '价格好。要样品。', '价格好。起订量五百。', '价格好。要样品。起订量五百。', true],
  ['价格好', '价格好，要样品', '价格好，起订量五百', '价格好，要样品\n起订量五百', true],
  [null, 'From the laptop', 'From the phone', 'From the laptop\nFrom the phone', true],
  [null, 'Met at B12.\nCall him', 'Met at B12.\nMail him', 'Met at B12.\nCall him\nMail him', true],
  ['Price 2.35', 'Price 2.10', 'Price 2.50', 'Price 2.10\nPrice 2.50', false],
  ['Price 2', 'Price 2.5', 'Price 27', 'Price 2.5\nPrice 27', false],
  ['Gone', null, 'Rewritten', 'Rewritten', false],
];

for (const [base, first, second, text, isClean] of NOTES)
  it(`joins ${JSON.stringify(first)} and ${JSON.stringify(second)}`, () =>
    assert.deepEqual(joinNotes(base, first, second), { text, isClean }));

it('joins what each side added to a list and leaves out what either removed', () => {
  assert.deepEqual(joinLists(['a', 'b'], ['b', 'c'], ['a', 'b', 'd', 'c']), ['b', 'c', 'd']);
  assert.deepEqual(joinLists(null, ['b'], ['a', 'b']), ['b', 'a']);
});
