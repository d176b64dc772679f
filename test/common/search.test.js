import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { findSameContact, findSameStand, marksText } from '#common/search/duplicates.js';
import { createFinder, createMatcher, searchText } from '#common/search/matching.js';
import { fold } from '#common/text.js';

const finds = (query, contact) => createMatcher(query)(searchText('contact', contact));

test('search ignores case, accents, letter variants and width', () => {
  const pairs = [
    ['ines', 'Inês'],
    ['INÊS', 'ines'],
    ['ine\u0302s', 'Inês'],
    ['灯饰', '中山明辉灯饰厂'],
    ['strasse', 'Straße'],
    ['yilmaz', 'Yılmaz'],
    ['istanbul', 'İSTANBUL'],
    ['lodz', 'Łódź'],
    ['soren', 'Søren'],
    ['dang', 'Đặng'],
    ['ＬＥＤ', 'led'],
    ['ｻｸﾗ', 'さくら'],
    ['οδοσ', 'ΟΔΌΣ'],
    ['елка', 'Ёлка'],
    ['احمد', 'أَحْمَد'],
    ["o'dowd", 'O’Dowd'],
    ['민준', '김민준'],
    ['silva ines', 'Inês Silva'],
  ];
  for (const [query, name] of pairs) assert.ok(finds(query, { name }), `${query} finds ${name}`);
  assert.equal(finds('ines costa', { name: 'Inês Silva' }), false);
  assert.equal(finds('.*', { name: 'Inês Silva' }), false);
  assert.equal(createMatcher('  '), null);
});

test('a phone is found however its digits are spaced', () => {
  const contact = { name: 'Amy', phones: ['+86 20 5550 0142'] };
  for (const query of ['55500142', '5550-0142', '(020) 5550 0142', '+8620', '５５５０']) assert.ok(finds(query, contact), query);
  assert.equal(finds('55500143', contact), false);
});

test('a stand is found as a list prints it, and with or without its hyphen', () => {
  for (const booth of ['B12', 'B-12', 'B 12']) {
    const text = searchText('exhibitor', { company: 'Minghui', hall: '4.1', booth });
    for (const query of ['Hall 4.1', 'booth b12', 'Booth B 12', 'Hall 4.1, Booth B12', 'B-12'])
      assert.ok(createMatcher(query)(text), `${query} finds ${booth}`);
    for (const query of ['hall', 'Hall 4.2', 'Hall 1', 'B-13']) assert.equal(createMatcher(query)(text), false, query);
  }
});

test('"hall" and "booth" are still plain words in a name', () => {
  assert.ok(finds('hall a3144', { name: 'Hall sensor A3144' }));
  assert.ok(finds('booth 360', { name: 'Photo booth kit 360' }));
  assert.ok(finds('hall 7700', { name: 'Tom Hall', phones: ['020 5550 7700'] }));
  assert.equal(finds('hall 4.1', { name: 'Amy', notes: 'Hall 14.1, Booth B2' }), false);
});

test('a shared email, phone or handle marks the same person', () => {
  const amy = { id: 'a', emails: ['Amy@x.example'], phones: ['+86 20 5550 0142', '101'], handle: '@Amy_88' };
  const shared = (fields) => findSameContact(fields, createFinder([amy], marksText))?.shared;
  assert.equal(shared({ emails: ['amy@X.example'] }), 'email');
  assert.equal(shared({ phones: ['020-55500142'] }), 'phone');
  assert.equal(shared({ phones: ['020 5550 0142 ext. 12'] }), 'phone');
  assert.equal(shared({ handle: '+862055500142' }), 'phone');
  assert.equal(shared({ handle: 'amy_88 ' }), 'handle');
  assert.equal(shared({ emails: ['leo@x.example', 'my@x.example'], phones: ['101'], handle: '' }), undefined);
  assert.equal(shared(amy), undefined);
});

test('a stand is the same however it was typed', () => {
  const known = [
    { id: 'a', hall: '4.1', booth: 'B02' },
    { id: 'b', hall: '4.1', booth: null },
    { id: 'c', hall: '1-1', booth: 'A1' },
  ];
  for (const [hall, booth] of [
    ['Hall 4.1', 'b-2'],
    ['4,1', 'B2'],
    ['Halle 4.1', 'Stand B02'],
    ['4.1号馆', 'Ｂ０２'],
  ])
    assert.equal(findSameStand({ hall, booth }, known), known[0], hall);
  for (const other of [
    { hall: '4.2', booth: 'B02' },
    { hall: '4.1', booth: '' },
    { hall: '11', booth: 'A1' },
  ])
    assert.equal(findSameStand(other, known), undefined);
});

test('a record is folded exactly as a query is', () => {
  const names = fc.string({ minLength: 1, unit: fc.constantFrom(...'aE ΣΟİß\u0301ｶﾞ灯·Ⅸ№😀\u200b') });
  fc.assert(
    fc.property(names, (name) => assert.equal(searchText('product', { name }), `${fold(name)}\n`)),
    { seed: 2027 },
  );
});
