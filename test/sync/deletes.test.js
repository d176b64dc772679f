import assert from 'node:assert/strict';
import { it } from 'node:test';
import { FAIR, story } from './support/story.js';

async function captureShow(device) {
  const exhibitionId = await device.add('exhibition', FAIR);
  await device.add('exhibitor', { exhibitionId, company: 'Lamps' });
  await device.add('product', { exhibitionId, name: 'Lamp' });
  const contactId = await device.add('contact', { exhibitionId, name: 'Inês' });
  await device.add('meeting', { exhibitionId, contactId });
  return { exhibitionId, contactId };
}
const countsOn = (device) => ['exhibition', 'exhibitor', 'product', 'meeting', 'contact'].map(device.count);

async function contactWithReviewEntry({ phone, laptop, time, sharedContact, syncAll }) {
  const id = await sharedContact();
  await phone.edit('contact', id, { notes: 'loser' });
  await time.advance(1000);
  await laptop.edit('contact', id, { notes: 'winner' });
  await syncAll();
  return id;
}

it(
  'purges a deleted record only once the server has acknowledged it',
  story(async ({ phone, laptop, backend, sharedContact, syncAll }) => {
    const id = await sharedContact();
    await phone.remove('contact', id);
    backend.failNext('lost_answer');
    await phone.engine.syncNow();
    assert.deepEqual([phone.rows()[0].deleted, phone.rows()[0].payload.notes], [true, 'first']);
    await syncAll();
    for (const device of [phone, laptop])
      assert.deepEqual(
        device.rows().map((row) => [row.id, row.deleted, row.payload]),
        [[id, true, null]],
      );
  }),
);

it(
  "deletes a show's children, and leaves its contacts and what was captured meanwhile",
  story(async ({ phone, laptop, syncAll }) => {
    const { exhibitionId, contactId } = await captureShow(phone);
    await syncAll();
    await laptop.edit('contact', contactId, { notes: 'meanwhile' });
    const late = await laptop.add('exhibitor', { exhibitionId, company: 'Late' });
    await phone.remove('exhibition', exhibitionId);
    await syncAll();
    assert.deepEqual(countsOn(phone), [0, 1, 0, 0, 1]);
    assert.deepEqual([phone.get(late).company, phone.get(contactId).notes], ['Late', 'meanwhile']);
    assert.ok(phone.review().every(({ isHeld }) => isHeld));
  }),
);

it(
  'undoes a delete that has already synced, with its children',
  story(async ({ phone, laptop, syncAll }) => {
    const { exhibitionId } = await captureShow(phone);
    const undo = await phone.remove('exhibition', exhibitionId);
    await syncAll();
    assert.deepEqual(countsOn(laptop), [0, 0, 0, 0, 1]);
    await phone.account.save(undo);
    await syncAll();
    assert.deepEqual([countsOn(laptop), laptop.review()], [[1, 1, 1, 1, 1], []]);
  }),
);

it(
  "erases a deleted record's Review entries, and brings them back on Undo",
  story(async (scene) => {
    const { phone, laptop, syncAll } = scene;
    const undo = await phone.remove('contact', await contactWithReviewEntry(scene));
    await syncAll();
    assert.doesNotMatch(JSON.stringify([laptop.rows(), await scene.onServer()]), /loser|winner/);
    await phone.account.save(undo);
    await syncAll();
    assert.deepEqual([phone.pending(), laptop.notesInReview()], [[], ['loser']]);
  }),
);
