import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boothOfMeeting, boothsOf, companyOf, formerlyAfter, whereMet } from '#common/records/booths.js';

const mapOf = (...list) => new Map(list.map((record) => [record.id, record]));
const corrected = (record, fields) => ({ ...record, ...fields, formerly: formerlyAfter(record, fields) });

const fair = { id: 'fair', name: 'Canton Fair', startDate: '2026-04-15' };
const nextFair = { id: 'next', name: 'Canton Fair 2027', startDate: '2027-04-15' };
const lumina = { id: 'lumina', exhibitionId: 'fair', company: 'Lumina', hall: '4.1', booth: 'B2' };
const other = { id: 'other', exhibitionId: 'fair', company: 'Brightway', hall: '9', booth: 'A1' };
const again = { id: 'again', exhibitionId: 'next', company: 'Lumina', hall: '2', booth: 'D4' };
const amy = { id: 'amy', company: 'Lumina', exhibitionId: 'fair', exhibitorId: 'lumina', createdAt: '2026-04-15T02:00:00.000Z' };
// As release 1.0.1 stored it.
const copied = { contactId: 'amy', exhibitionId: 'fair', place: 'Hall 4.1, Booth B2 · Canton Fair', createdAt: amy.createdAt };
const later = { ...copied, createdAt: '2026-04-16T02:00:00.000Z' };

const recordsWith = ({ shows = [], booths = [], contact = amy } = {}) => ({
  exhibition: mapOf(fair, nextFair, ...shows),
  exhibitor: mapOf(lumina, other, again, ...booths),
  contact: mapOf(contact),
});
const afterCorrections = recordsWith({
  shows: [corrected(fair, { name: 'Canton Spring' })],
  booths: [corrected(lumina, { company: 'Lumina Lighting', hall: '5.2', booth: 'C33' }), corrected(other, { booth: 'A7' })],
});

test('"Where met" follows a corrected booth and a renamed show, also where 1.0.1 copied it', () => {
  for (const meeting of [copied, later, { ...later, place: null, exhibitorId: 'lumina' }])
    assert.equal(whereMet(afterCorrections, meeting), 'Hall 5.2, Booth C33 · Canton Spring');
  assert.equal(whereMet(afterCorrections, { ...later, place: 'Canton Fair' }), 'Canton Spring');
  assert.equal(
    whereMet(afterCorrections, { ...later, place: 'Hall 9, Booth A1 · Canton Fair' }),
    'Hall 9, Booth A7 · Canton Spring',
  );
});

test('"Where met" follows a move to another exhibitor, and a correction made in 1.0.1', () => {
  assert.equal(whereMet(recordsWith({ contact: { ...amy, exhibitorId: 'other' } }), copied), 'Hall 9, Booth A1 · Canton Fair');
  assert.equal(whereMet(recordsWith({ booths: [{ ...lumina, booth: 'B3' }] }), copied), 'Hall 4.1, Booth B3 · Canton Fair');
});

test('what the user typed as "Where met" stays', () => {
  for (const place of ['Hotel lobby', 'Hall 3 café', 'Hall 7, Booth Z9 · with Leo'])
    assert.equal(whereMet(afterCorrections, { ...later, exhibitorId: 'lumina', place }), place);
  assert.equal(whereMet(afterCorrections, { ...copied, place: 'Hall 3 café' }), 'Hall 3 café');
  assert.equal(
    whereMet(afterCorrections, { ...copied, place: `${copied.place}, by the door` }),
    'Hall 5.2, Booth C33 · Canton Fair, by the door',
  );
  assert.equal(whereMet(afterCorrections, { contactId: 'amy' }), '');
});

test('a company taken from a booth follows its name, and a typed one does not', () => {
  assert.equal(companyOf(afterCorrections, amy, [copied]), 'Lumina Lighting');
  assert.equal(companyOf(afterCorrections, { ...amy, company: 'Wu Trading' }, [copied]), 'Wu Trading');
  assert.equal(companyOf({ ...afterCorrections, exhibitor: new Map() }, amy, []), 'Lumina');
});

test('a person is at every booth where they were met, the latest first', () => {
  const metAgain = { contactId: 'amy', exhibitionId: 'next', exhibitorId: 'again', createdAt: '2027-04-15T02:00:00.000Z' };
  assert.deepEqual(boothsOf(recordsWith(), amy, [metAgain, copied]), [again, lumina]);
  assert.equal(boothOfMeeting(recordsWith(), { ...later, place: 'Hall 9, Booth A1 · Canton Fair' }), other);
});
