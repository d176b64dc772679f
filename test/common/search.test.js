import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createMatcher } from '#common/search/matching.js';
import { foldForSearch, searchText, writtenIn } from '#common/search/texts.js';
import { fold } from '#common/text.js';

const textOf = (entity, record) => searchText(writtenIn(entity, record));
const finds = (query, contact) => createMatcher(query)(textOf('contact', contact));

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
    const text = textOf('exhibitor', { company: 'Minghui', hall: '4.1', booth });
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

test('a name is found with or without its spaces and hyphens', () => {
  const pairs = [
    ['山田花子', '山田 花子'],
    ['山田 花子', '山田花子'],
    ['田花', '山田\u3000花子'],
    ['陈晓岚', '陈 晓岚'],
    ['김민수', '김 민수'],
    ['عبدالله', 'عبد الله'],
    ['عبد الله', 'عبدالله'],
    ['minsu', 'Kim Min-su'],
    ['min-su', 'Kim Minsu'],
    ['in-su', 'Kim Min-su'],
    ['xiaolan', 'Chen Xiao Lan'],
    ['odowd', 'O’Dowd'],
    ['ジョンスミス', 'ジョン・スミス'],
  ];
  for (const [query, name] of pairs) assert.ok(finds(query, { name }), `${query} finds ${name}`);
  assert.equal(finds('sal', { name: 'Ines Alves' }), false);
  assert.equal(finds('31', { name: 'Lamp 3-1' }), false);
  assert.equal(finds('3-1', { name: 'Lamp 31' }), false);
});

test('kana and Thai marks change the word', () => {
  assert.ok(finds('ぺんち', { name: 'ペンチ' }));
  assert.equal(finds('ベンチ', { name: 'ペンチ' }), false);
  assert.equal(finds('ข้าว', { name: 'ข่าว' }), false);
});

test('a phone is found with a country code that its stored form lacks, also half typed', () => {
  const contact = { name: 'Amy', phones: ['138 5550 0142', '020-5550 7700'] };
  for (const query of ['+86 138 5550 0142', '+8613855500142', '0086 138 5550 0142', '+86 138 55', '+86 20 5550 7700'])
    assert.ok(finds(query, contact), query);
  assert.equal(finds('+86 159 5550 0142', contact), false);
});

test('a hall term matches the hall, and a booth term the booth', () => {
  const at = (hall, booth, query) => createMatcher(query)(textOf('exhibitor', { company: 'Marshall', hall, booth }));
  for (const query of ['Hall C, Booth 1204', 'Hall C', 'hall c booth 12', 'Hall C, Boo', 'Hall C 1204', 'Booth 1204 · marshall'])
    assert.ok(at('C', '1204', query), query);
  assert.ok(at('Hall 3', '3.1C20', 'Hall 3 Booth C20'));
  assert.ok(at('3.1', 'A1', 'Hall 3'));
  assert.ok(at('North Hall', 'A1', 'Hall North'));
  for (const [hall, booth] of [
    ['5', '301'],
    ['12', '3'],
    ['31', 'A'],
    ['13', 'A'],
    ['North Hall', '3'],
  ])
    assert.equal(at(hall, booth, 'Hall 3'), false, `${hall} ${booth}`);
  assert.equal(at('3', 'A1', 'Booth 3'), false);
  assert.equal(at('D', 'C1', 'Hall C'), false);
});

test('a label or a show is found from the start of a word, and a show not from within one', () => {
  const text = searchText('Wu\n', 'In Talks\nChina\nUSD 4.50\n', 'Canton Fair\n');
  for (const query of ['canton', 'can', 'china', 'wu in talks', 'usd 4.50']) assert.ok(createMatcher(query)(text), query);
  for (const query of ['ina', 'anton', 'c', 'ch']) assert.equal(createMatcher(query)(text), false, query);
  assert.equal(createMatcher('canton', { withinShow: true })(text), false);
  assert.ok(createMatcher('china', { withinShow: true })(text));
});

test('what a record was formerly called does not find it', () => {
  assert.equal(createMatcher('sunrise')(textOf('exhibitor', { company: 'Minghui', formerly: 'Sunrise' })), false);
});

test('any text finds the record that holds it', () => {
  const names = fc.string({ minLength: 1, unit: fc.constantFrom(..."aE1 -'·,.()[\\+$/Σß灯ｶﾞ😀") });
  fc.assert(
    fc.property(names, (name) => createMatcher(name)?.(textOf('product', { name })) ?? true),
    { seed: 2027, numRuns: 3000 },
  );
});

test('a record is folded exactly as a query is', () => {
  const names = fc.string({ minLength: 1, unit: fc.constantFrom(...'aE ΣΟİß\u0301ｶﾞ灯·Ⅸ№😀\u200b') });
  fc.assert(
    fc.property(names, (name) => assert.equal(foldForSearch(name).toLowerCase(), fold(name))),
    { seed: 2027 },
  );
});
