import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { timelineOf } from '#common/followUps/history.js';
import { startSave } from '#common/records/applyEdits.js';
import { boothsOf, companyOf, whereMet } from '#common/records/booths.js';
import { adding, changing, linkEdit, removing } from '#common/records/edits.js';
import { ENTITY_NAMES } from '#common/records/entities.js';
import { followMergeEdits, mergeEdits } from '#common/records/merge.js';
import { keepBoothNames, moveExhibitorEdits } from '#common/records/move.js';
import { payloadOf, readRecord } from '#common/records/reading.js';

/** Two shows, with a booth and a person at each. */
function openFair() {
  const stored = new Map();
  let now = Date.parse('2026-04-15');
  const fair = {
    save(edits) {
      const { apply, undo } = startSave({ now: (now += 1000), newId: randomUUID });
      for (const [key, row] of apply(edits, stored)) stored.set(key, row);
      return undo();
    },
    all: (entity) =>
      [...stored.values()].flatMap((row) => (row.entity === entity && !row.deleted ? readRecord(entity, row) : [])),
    get records() {
      return Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, new Map(fair.all(entity).map((one) => [one.id, one]))]));
    },
    add(entity, fields, id = randomUUID()) {
      fair.save([adding(entity, id, fields)]);
      return fair.records[entity].get(id);
    },
    merge: (entity, survivor, other) => fair.save(mergeEdits(fair.records, entity, survivor, other)),
    follow() {
      fair.save(followMergeEdits(fair.records));
      assert.deepEqual(followMergeEdits(fair.records), []);
    },
  };
  const [old, current] = [2026, 2027].map((year) => {
    const show = fair.add('exhibition', { name: `Canton ${year}`, startDate: `${year}-04-15`, endDate: `${year}-04-19` });
    const booth = fair.add('exhibitor', { exhibitionId: show.id, company: 'Lumina', booth: `B${year}` });
    return { show, booth, at: { exhibitionId: show.id, exhibitorId: booth.id } };
  });
  const amy = fair.add('contact', { ...old.at, name: 'Amy Wu', company: 'Lumina', role: 'Sales', tags: ['LED'], notes: 'First' });
  const twin = fair.add('contact', {
    ...current.at,
    name: 'Wu Amy',
    role: 'Director',
    phones: ['+86 138 5550 0142'],
    tags: ['led', 'solar'],
    notes: 'Second',
    followUpState: 'InTalks',
    lastContactedAt: '2026-01-02T10:00:00.000Z',
    nickname: 'From a later release',
  });
  return Object.assign(fair, { old, current, amy, twin });
}

const contentOf = (fair) =>
  ENTITY_NAMES.map((entity) => fair.all(entity).map((record) => [record.id, { nickname: null, ...payloadOf(record) }]));

test('merging contacts drops nothing, and Undo brings both back as they were', () => {
  const fair = openFair();
  const { amy, twin, old, current } = fair;
  const lamp = fair.add('product', { exhibitionId: current.show.id, name: 'Lamp' });
  fair.add('meeting', { contactId: twin.id, nextAction: 'Ask for a quote' });
  fair.save([linkEdit(twin.id, lamp.id)]);
  const before = contentOf(fair);

  const undo = fair.merge('contact', amy, twin);
  const [merged, ...others] = fair.all('contact');
  const meetings = fair.all('meeting');
  assert.deepEqual([others, fair.all('replacedVersion'), followMergeEdits(fair.records)], [[], [], []]);
  assert.deepEqual(
    [merged.name, merged.phones, merged.tags, merged.notes, merged.followUpState, merged.nickname],
    ['Amy Wu', twin.phones, ['LED', 'solar'], 'First\n\nSecond\n\nRole: Director', 'InTalks', twin.nickname],
  );
  assert.ok(meetings.every(({ contactId }) => contactId === amy.id));
  assert.equal(meetings[0].nextAction, 'Ask for a quote');
  assert.equal(timelineOf(merged, meetings).filter(({ kind }) => kind === 'contact').length, 1);
  assert.deepEqual(boothsOf(fair.records, merged, meetings), [current.booth, old.booth]);
  assert.deepEqual(fair.all('contactProduct').map(payloadOf), [{ contactId: amy.id, productId: lamp.id }]);

  fair.save(undo);
  assert.deepEqual(contentOf(fair), before);
});

test('what reaches a merged-away contact later ends up on the survivor, through a second merge too', () => {
  const fair = openFair();
  const { amy, twin } = fair;
  fair.merge('contact', amy, twin);
  const last = fair.add('contact', { name: 'Amy Wu' });
  fair.merge('contact', last, fair.records.contact.get(amy.id));

  const late = fair.add('meeting', { contactId: twin.id, discussion: 'Late' });
  fair.add('contact', { ...payloadOf(twin), notes: 'Second\nWon over the delete' }, twin.id);
  fair.add('replacedVersion', { entity: 'contact', entityId: twin.id, payload: { ...payloadOf(twin), emails: ['a@x.example'] } });
  fair.follow();
  const [survivor, ...others] = fair.all('contact');
  assert.deepEqual([survivor.id, survivor.emails, others, fair.all('replacedVersion')], [last.id, ['a@x.example'], [], []]);
  assert.equal(survivor.notes, 'First\n\nSecond\n\nRole: Director\n\nWon over the delete');
  assert.equal(fair.records.meeting.get(late.id).contactId, last.id);
});

test('two devices that merged a pair in opposite directions are left with one contact', () => {
  const fair = openFair();
  const { amy, twin } = fair;
  fair.add('merge', { entity: 'contact', fromId: amy.id, intoId: twin.id });
  fair.add('merge', { entity: 'contact', fromId: twin.id, intoId: amy.id });
  fair.follow();
  assert.deepEqual(
    fair.all('contact').map(({ id }) => id),
    [[amy.id, twin.id].sort()[0]],
  );
});

test('a record whose survivor was deleted is left alone', () => {
  const fair = openFair();
  fair.merge('contact', fair.amy, fair.twin);
  fair.save([removing('contact', fair.records.contact.get(fair.amy.id))]);
  fair.add('contact', payloadOf(fair.twin), fair.twin.id);
  assert.deepEqual(followMergeEdits(fair.records), []);
});

test('a merged exhibitor hands over its people, products and meetings, which take the survivor’s name', () => {
  const fair = openFair();
  const { amy, old } = fair;
  const kept = fair.add('exhibitor', { exhibitionId: old.show.id, company: 'Lumina Lighting', booth: 'C3', notes: 'Corner' });
  fair.add('product', { exhibitionId: old.show.id, supplierExhibitorId: old.booth.id, name: 'Lamp' });
  fair.add('meeting', { contactId: amy.id, exhibitionId: old.show.id, place: 'Booth B2026 · Canton 2026' });
  fair.merge('exhibitor', kept, old.booth);
  const { records } = fair;
  assert.equal(records.exhibitor.get(kept.id).notes, 'Corner\n\nCompany name: Lumina\nBooth: B2026');
  assert.equal(fair.all('product')[0].supplierExhibitorId, kept.id);
  assert.equal(companyOf(records, records.contact.get(amy.id), []), 'Lumina Lighting');
  assert.equal(whereMet(records, fair.all('meeting')[0]), 'Booth C3 · Canton 2026');
});

test('an exhibitor moves to another show with its people, products and meetings', () => {
  const fair = openFair();
  const { amy, old, current } = fair;
  fair.add('product', { exhibitionId: old.show.id, supplierExhibitorId: old.booth.id, name: 'Lamp' });
  fair.add('meeting', { contactId: amy.id, exhibitionId: old.show.id, place: 'Booth B2026 · Canton 2026' });
  fair.save(moveExhibitorEdits(fair.records, old.booth, current.show.id));
  const shows = ['exhibitor', 'contact', 'product', 'meeting'].flatMap(fair.all).map(({ exhibitionId }) => exhibitionId);
  assert.deepEqual([...new Set(shows)], [current.show.id]);
  assert.equal(whereMet(fair.records, fair.all('meeting')[0]), 'Booth B2026 · Canton 2027');
});

test('deleting a renamed exhibitor leaves its people with the corrected company, and their meetings with its booth', () => {
  const fair = openFair();
  const { amy, old } = fair;
  fair.add('meeting', { contactId: amy.id, ...old.at });
  fair.save([changing('exhibitor', old.booth, { company: 'Lumina Lighting', formerly: 'Lumina' })]);
  const removals = [removing('exhibitor', fair.records.exhibitor.get(old.booth.id))];
  fair.save([...removals, ...keepBoothNames(fair.records, removals)]);
  assert.equal(fair.records.contact.get(amy.id).company, 'Lumina Lighting');
  assert.equal(whereMet(fair.records, fair.all('meeting')[0]), 'Booth B2026 · Canton 2026');
});
