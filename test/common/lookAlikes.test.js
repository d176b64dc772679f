import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillInAndNote } from '#common/records/combine.js';
import { offersFor } from '#common/records/metAgain.js';
import { isSameName, isSamePhone } from '#common/search/duplicates.js';

test('names are the same in any order of their words, and not of their letters or under another title', () => {
  assert.ok(isSameName('Amy Wu', 'WU Amy') && isSameName('Wang Li Na', 'Lina Wang') && isSameName('Mr Wang', 'Wang'));
  for (const pair of ['Amy/Mya', 'Li Na/Alin', '王林/林王', 'Mr Wang/Ms Wang', '王先生/王小姐'])
    assert.ok(!isSameName(...pair.split('/')), pair);
});

test('the same digits in two countries are two phones', () => {
  assert.ok(!isSamePhone('+852 9555 0142', '+65 9555 0142'));
  assert.ok(isSamePhone('+86 138 5550 0142', '138 5550 0142'));
});

test('half of another stand is noted, and not filled in', () => {
  assert.deepEqual(fillInAndNote('exhibitor', { booth: 'B2' }, { hall: '5.2', booth: 'C33' }), {
    notes: 'Hall: 5.2\nBooth: C33',
  });
});

test('no change is taken unasked from details that carry another person’s name', () => {
  const taken = (name) =>
    offersFor({ name: 'Amy Wu', role: 'Sales' }, { name, role: 'Engineer' }, { answers: {} }).filter(({ isTaken }) => isTaken);
  assert.deepEqual([taken('Leo Chen').length, taken('Amy').length], [0, 1]);
});
