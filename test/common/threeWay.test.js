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
  [null, 'Lamp\nMOQ 500\nUSD 4', 'Fan\nMOQ 500\nUSD 9', 'Lamp\nMOQ 500\nUSD 4\nFan\nMOQ 500\nUSD 9', true],
  ['Met.', 'Met.\nLamp\nMOQ 5\nFan\nMOQ 5', 'Met.\nCall', 'Met.\nLamp\nMOQ 5\nFan\nMOQ 5\nCall', true],
  ['Lamp\nMOQ 500', 'Lamp\nMOQ 500\nFan\nMOQ 500', 'Lamp\nMOQ 800', 'Lamp\nMOQ 800\nFan\nMOQ 500', false],
  ['Lamp\nMOQ 500', 'Lamp\nMOQ 500\nFan\nMOQ 200', 'Lamp\nMOQ 800', 'Lamp\nMOQ 800\nFan\nMOQ 200', true],
  ['MOQ 5\nUSD 4', 'MOQ 5\nUSD 3', 'MOQ 8\nUSD 4', 'MOQ 8\nUSD 3', true],
  ['Hi\nLamp\nMOQ 5', 'Hi\nLamp\nRed\nMOQ 5', 'Hi', 'Hi\nRed', false],
  [null, 'Call Mr. Li on Monday.', 'Call Mr. Wang about price.', 'Call Mr. Li on Monday.\nCall Mr. Wang about price.', true],
  [null, 'Call Eng. Li.', 'Call Eng. Wang.', 'Call Eng. Li. Wang.', false],
  ['Hi', 'Hi\n1. Samples\n2. Quote', 'Hi\n1. Visit\n2. NDA', 'Hi\n1. Samples\n2. Quote\n1. Visit\n2. NDA', true],
  [null, 'Price approx. 4', 'Price approx. 5', 'Price approx. 4\nPrice approx. 5', true],
  ['Old', 'New', 'New', 'New', true],
  ['Old\nKept', 'New\nKept', 'New\nKept\nMore', 'New\nKept\nMore', true],
  ['Gone', null, 'Rewritten', 'Rewritten', false],
];

for (const [base, first, second, text, isClean] of NOTES)
  it(`joins ${JSON.stringify(first)} and ${JSON.stringify(second)}`, () =>
    assert.deepEqual(joinNotes(base, first, second), { text, isClean }));

it('joins what each side added to a list and leaves out what either removed', () => {
  assert.deepEqual(joinLists(['a', 'b'], ['b', 'c'], ['a', 'b', 'd', 'c']), ['b', 'c', 'd']);
  assert.deepEqual(joinLists(null, ['b'], ['a', 'b']), ['b', 'a']);
});
