// Every write says what its author saw. What it overwrites beyond that goes to Review.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { moveEdit, tagEdit } from '#common/followUps/rules.js';
import { changing, removingWithDependents } from '#common/records/edits.js';
import { story } from './support/story.js';

const shown = (device, entity, id) => device.records()[entity].get(id);
const inReview = (device, field) => device.review().map(({ payload }) => payload[field]);

it(
  'refuses an edit that does not say what its author saw',
  story(async ({ phone, sharedContact }) => {
    const id = await sharedContact();
    await assert.rejects(phone.account.save([{ entity: 'contact', id, fields: { notes: 'blind' } }]), /what its author saw/);
    assert.deepEqual([phone.get(id).notes, phone.pending()], ['first', []]);
  }),
);

it(
  'keeps a next action that arrived under an open dialog',
  story(async ({ phone, laptop, sharedContact, syncAll }) => {
    const contactId = await sharedContact();
    const id = await phone.add('meeting', { contactId, place: 'Hall 4' });
    await syncAll();
    const opened = shown(phone, 'meeting', id);
    await laptop.edit('meeting', id, { nextAction: 'Send our drawings' });
    await syncAll(laptop, phone);
    await phone.account.save([changing('meeting', opened, { nextAction: 'Chase' })]);
    await syncAll();
    assert.deepEqual([laptop.get(id).nextAction, inReview(laptop, 'nextAction')], ['Chase', ['Send our drawings']]);
  }),
);

it(
  "keeps another device's move when Undo comes after it",
  story(async ({ phone, laptop, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const undo = await phone.account.save([moveEdit(shown(phone, 'contact', id), 'Contacted')]);
    await syncAll();
    await laptop.edit('contact', id, { followUpState: 'Won' });
    await syncAll(laptop, phone);
    await phone.account.save(undo);
    await syncAll();
    assert.deepEqual([laptop.get(id).followUpState, inReview(laptop, 'followUpState')], ['New', ['Won']]);
  }),
);

it(
  'keeps, with no connection, what a stale form overwrites of the same phone’s own later save',
  story(async ({ phone, sharedContact }) => {
    const id = await sharedContact();
    const opened = phone.get(id);
    await phone.edit('contact', id, { notes: 'from another screen' });
    await phone.edit('contact', id, { notes: 'from the form' }, opened);
    assert.deepEqual([phone.get(id).notes, phone.notesInReview()], ['from the form', ['from another screen']]);
  }),
);

it(
  'finds nothing to review in a tag added beside an unseen one, or in undoing two edits of one record',
  story(async ({ phone, laptop, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const opened = shown(phone, 'contact', id);
    await laptop.edit('contact', id, { tags: ['OEM'] });
    await syncAll(laptop, phone);
    const undo = await phone.account.save([tagEdit(opened, ['LED']), moveEdit(opened, 'Won'), moveEdit(opened, 'Dormant')]);
    assert.deepEqual(phone.get(id).tags, ['OEM', 'LED']);
    await phone.account.save(undo);
    assert.deepEqual([phone.get(id).tags, phone.get(id).followUpState, phone.review()], [['OEM'], 'New', []]);
  }),
);

it(
  'spares a meeting that moves to another contact in the save that deletes its first',
  story(async ({ phone, sharedContact }) => {
    const [first, second] = [await sharedContact(), await sharedContact()];
    const [moved, left] = [await phone.add('meeting', { contactId: first }), await phone.add('meeting', { contactId: first })];
    await phone.account.save([
      ...removingWithDependents(phone.records(), 'contact', shown(phone, 'contact', first)),
      changing('meeting', shown(phone, 'meeting', moved), { contactId: second }),
    ]);
    assert.deepEqual([phone.get(first), phone.get(left), phone.get(moved).contactId], [undefined, undefined, second]);
  }),
);

it(
  'loses nothing that arrived while a delete was being confirmed',
  story(async ({ phone, laptop, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const asked = removingWithDependents(phone.records(), 'contact', shown(phone, 'contact', id));
    await laptop.edit('contact', id, { notes: 'never seen' });
    const late = await laptop.add('meeting', { contactId: id, discussion: 'late' });
    await syncAll(laptop, phone);
    await phone.account.save(asked);
    await syncAll();
    const edits = laptop.review().flatMap(({ isHeld, payload }) => (isHeld ? [] : payload.notes));
    assert.deepEqual([laptop.get(id), edits, laptop.get(late).discussion], [undefined, ['never seen'], 'late']);
  }),
);

it(
  'does not bring back, by a move or its Undo, a contact that another device has deleted',
  story(async ({ phone, laptop, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const opened = shown(phone, 'contact', id);
    const undo = await phone.account.save([moveEdit(opened, 'Won')]);
    await syncAll();
    await laptop.remove('contact', id);
    await syncAll(laptop, phone);
    assert.deepEqual(await phone.account.save(undo), []);
    await assert.rejects(phone.account.save([moveEdit(opened, 'Dormant')]), { code: 'gone' });
  }),
);
