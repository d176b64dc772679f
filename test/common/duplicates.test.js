import assert from 'node:assert/strict';
import { test } from 'node:test';
import { disagreements, fillIn, fillInAndNote } from '#common/records/combine.js';
import { createDuplicateIndex, findSameStand } from '#common/search/duplicates.js';

const amy = {
  id: 'a',
  name: 'Amy Wu',
  company: 'Lumina Lighting Co., Ltd.',
  role: 'Sales',
  emails: ['Amy@x.example'],
  phones: ['+86 138 5550 0142', '101'],
  handle: '@Amy_88',
  tags: ['LED'],
  notes: 'Speaks German',
};
const likeness = (fields, known = amy) => createDuplicateIndex('contact', [known]).findAll(fields)[0];
const shared = (...contacts) => likeness(...contacts)?.shared;

test('a shared email, phone or handle marks the same person', () => {
  assert.equal(shared({ emails: ['amy@X.example'] }), 'email');
  for (const phone of ['138-55500142', '0086 13855500142', '86 138 5550 0142'])
    assert.equal(shared({ phones: [phone] }), 'phone');
  assert.equal(shared({ handle: '+8613855500142' }), 'phone');
  assert.equal(shared({ handle: 'WeChat: amy_88 ' }), 'handle');
  assert.equal(shared({ emails: ['leo@x.example', 'my@x.example'], phones: ['101'], handle: '' }), undefined);
  assert.equal(shared(amy), undefined);
});

test('a similar phone, another extension and a handle that names nobody mark no one', () => {
  assert.equal(shared({ phones: ['159 5550 0142'] }), undefined);
  const desk = { phones: ['+86 20 5550 0142 ext. 801'] };
  assert.equal(shared({ phones: ['+86 20 5550 0142 ext. 802'] }, desk), undefined);
  assert.equal(shared({ phones: ['+86-20-55500142-801'] }, desk), 'phone');
  for (const handle of ['WeChat', 'N/A', 'n.a.', '-', 'WhatsApp / WeChat', '微信同号', 'same as phone'])
    assert.equal(shared({ name: 'Leo', handle }, { name: 'Mia', handle }), undefined, handle);
});

test('the same name at the same company is the same person, however it is written', () => {
  for (const [name, company] of [
    ['WU, Amy', 'lumina lighting'],
    ['Ms. Amy Wu', 'Lumina Lighting Co.,Ltd'],
    ['amy wu', 'LUMINA LIGHTING LIMITED'],
  ])
    assert.deepEqual(likeness({ name, company }), { record: amy, shared: 'name', isSure: true });
  assert.equal(shared({ name: 'Xiao Ming Wang', company: '明辉有限公司' }, { name: 'Wang Xiaoming', company: '明辉' }), 'name');
  assert.equal(shared({ name: 'May Wu', company: amy.company }), undefined);
  assert.equal(shared({ name: 'Amy Wu', company: 'Lumina Tools' }), undefined);
});

test('colleagues who share an address, and strangers who share a name, are only a maybe', () => {
  assert.equal(likeness({ name: 'Leo Wu', emails: amy.emails }).isSure, false);
  assert.equal(likeness({ name: 'Amy', emails: amy.emails }).isSure, true);
  assert.equal(likeness({ name: 'Li', emails: ['a@x.example'] }, { name: 'Li', emails: ['b@x.example'] }).isSure, false);
});

test('an exhibitor is known by its company or its booth, within its show', () => {
  const known = { id: 'a', exhibitionId: 's', company: 'Lumina Ltd', hall: '4.1', booth: 'B2' };
  const find = (fields) => createDuplicateIndex('exhibitor', [known]).findAll({ exhibitionId: 's', ...fields })[0];
  assert.equal(find({ company: 'lumina' }).isSure, true);
  assert.equal(find({ company: 'lumina', booth: 'B2' }).isSure, true);
  assert.equal(find({ company: 'lumina', hall: '5', booth: 'C1' }).isSure, false);
  assert.equal(find({ company: 'Other', hall: '4.1', booth: 'b02' }).shared, 'booth');
  assert.equal(find({ company: 'lumina', exhibitionId: 't' }), undefined);
});

test('filling in adds what is new, overwrites nothing, and does nothing the second time', () => {
  const given = {
    name: 'WU Amy',
    role: 'Director',
    phones: ['13855500142', '159 5550 0199'],
    tags: ['led'],
    notes: 'Has a showroom',
  };
  assert.deepEqual(fillIn('contact', amy, given), {
    phones: [...amy.phones, '159 5550 0199'],
    notes: 'Speaks German\n\nHas a showroom',
  });
  assert.deepEqual(disagreements('contact', amy, given), ['role']);
  const noted = { ...amy, ...fillInAndNote('contact', amy, given) };
  assert.equal(noted.notes, 'Speaks German\n\nHas a showroom\n\nRole: Director');
  assert.deepEqual(fillInAndNote('contact', noted, given), {});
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
