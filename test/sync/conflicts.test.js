import assert from 'node:assert/strict';
import { it } from 'node:test';
import { linkEdit } from '#common/records/edits.js';
import { FAIR, HOUR, story, timeOut } from './support/story.js';

for (const first of ['phone', 'laptop']) {
  it(
    `lets the later edit win and keeps the loser, when the ${first} syncs first`,
    story(async (scene) => {
      const { phone, laptop, time } = scene;
      const id = await scene.sharedContact();
      await phone.edit('contact', id, { notes: 'earlier' });
      await time.advance(1000);
      await laptop.edit('contact', id, { notes: 'later' });
      await scene.syncAll(scene[first], phone, laptop);
      for (const device of [phone, laptop])
        assert.deepEqual([device.get(id).notes, device.notesInReview()], ['later', ['earlier']]);
      await phone.remove('replacedVersion', phone.review()[0].id);
      await scene.syncAll();
      assert.deepEqual(laptop.review(), []);
    }),
  );
}

it(
  'keeps an edit that lost to a delete, and lets a later edit undo one',
  story(async ({ phone, laptop, time, sharedContact, syncAll }) => {
    const [gone, back] = [await sharedContact(), await sharedContact()];
    await phone.edit('contact', gone, { notes: 'too early' });
    await laptop.remove('contact', back);
    await time.advance(1000);
    await laptop.remove('contact', gone);
    await phone.edit('contact', back, { notes: 'in time' });
    await syncAll();
    assert.deepEqual([laptop.get(gone), laptop.get(back).notes], [undefined, 'in time']);
    const replaced = laptop.review().filter(({ isHeld }) => !isHeld);
    assert.deepEqual(replaced.map(({ payload }) => payload?.notes).sort(), ['too early', undefined]);
  }),
);

for (const error of [-9000 * HOUR, 9000 * HOUR]) {
  it(
    `takes no lasting harm from a clock that is a year ${error < 0 ? 'behind' : 'ahead'}`,
    story(async (scene) => {
      const { phone, laptop, time, syncAll } = scene;
      const id = await scene.sharedContact();
      phone.clockError = error;
      await phone.edit('contact', id, { notes: 'wrong clock' });
      await syncAll();
      assert.deepEqual([laptop.get(id).notes, laptop.review()], ['wrong clock', []]);
      for (const [earlier, later] of [
        [phone, laptop],
        [laptop, phone],
      ]) {
        await earlier.edit('contact', id, { notes: `earlier ${time.now()}` });
        await time.advance(1000);
        await later.edit('contact', id, { notes: 'later', role: String(time.now()) });
        await syncAll(later, earlier);
        assert.equal(earlier.get(id).notes, 'later');
      }
    }),
  );
}

it(
  'changes nothing when a request arrives twice, or late',
  story(async ({ phone, laptop, backend, sharedContact, syncAll }) => {
    const id = await sharedContact();
    await phone.edit('contact', id, { notes: 'sent twice' });
    let late;
    phone.link = (config, send) => send((late = config)).then(timeOut);
    await phone.engine.syncNow();
    phone.link = null;
    await laptop.sync();
    await laptop.edit('contact', id, { notes: 'on top' });
    await syncAll(laptop, phone);
    await backend.adapter(late);
    await syncAll();
    assert.deepEqual([phone.get(id).notes, phone.review(), phone.pending()], ['on top', [], []]);
  }),
);

it(
  'finds no conflict between edits on either side of a lost answer',
  story(async ({ phone, laptop, backend, sharedContact, syncAll }) => {
    const id = await sharedContact();
    await phone.edit('contact', id, { notes: 'unanswered' });
    backend.failNext('lost_answer');
    await phone.engine.syncNow();
    for (const notes of ['again', 'and again']) await phone.edit('contact', id, { notes });
    await syncAll();
    assert.deepEqual([laptop.get(id).notes, laptop.review()], ['and again', []]);
  }),
);

it(
  'keeps an edit made while the request was in flight',
  story(async ({ phone, laptop, sharedContact }) => {
    const id = await sharedContact();
    await phone.edit('contact', id, { notes: 'sent' });
    const finish = await phone.syncUpToAnswer();
    await phone.edit('contact', id, { notes: 'meanwhile' });
    await finish();
    await laptop.sync();
    assert.deepEqual([laptop.get(id).notes, laptop.review()], ['meanwhile', []]);
  }),
);

it(
  'does not let a pull overwrite a queued edit',
  story(async ({ phone, laptop, sharedContact }) => {
    const id = await sharedContact();
    await laptop.edit('contact', id, { notes: 'laptop' });
    await laptop.sync();
    const finish = await phone.syncUpToAnswer();
    await phone.edit('contact', id, { notes: 'phone' });
    await finish();
    assert.deepEqual([phone.get(id).notes, ...phone.notesInReview()].sort(), ['laptop', 'phone']);
  }),
);

it(
  'saves only the fields that a form changed, onto the record as it is now',
  story(async ({ phone, laptop, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const opened = phone.get(id);
    await laptop.edit('contact', id, { role: 'Buyer' });
    await syncAll(laptop, phone);
    await phone.edit('contact', id, { notes: 'from the form' }, opened);
    await syncAll();
    assert.deepEqual([laptop.get(id).role, laptop.get(id).notes, laptop.review()], ['Buyer', 'from the form', []]);
  }),
);

it(
  'keeps a note that arrived under an open form and was written over unseen',
  story(async ({ phone, laptop, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const opened = phone.get(id);
    await laptop.edit('contact', id, { notes: 'never seen' });
    await syncAll(laptop, phone);
    await phone.edit('contact', id, { role: 'Buyer' });
    await phone.edit('contact', id, { notes: 'from the form' }, opened);
    await syncAll();
    assert.deepEqual([laptop.get(id).notes, laptop.notesInReview()], ['from the form', ['never seen']]);
  }),
);

it(
  'makes one link, and no conflict, when both devices link the same pair',
  story(async ({ phone, laptop, sharedContact, syncAll }) => {
    const product = await phone.add('product', { name: 'Lamp', exhibitionId: await phone.add('exhibition', FAIR) });
    const link = linkEdit(await sharedContact(), product);
    for (const device of [phone, laptop]) await device.account.save([link]);
    await syncAll();
    assert.deepEqual([phone.count('contactProduct'), phone.review()], [1, []]);
  }),
);

it(
  "carries a newer app's field through an edit",
  story(async ({ phone, laptop, sharedContact, syncAll }) => {
    const id = await sharedContact({ pronouns: { short: 'she' } });
    await laptop.edit('contact', id, { role: 'Buyer' });
    await syncAll(laptop, phone);
    assert.deepEqual([phone.get(id).role, phone.get(id).pronouns], ['Buyer', { short: 'she' }]);
  }),
);
