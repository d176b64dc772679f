import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR, story } from './support/story.js';

async function editAndSync(device, id, notes) {
  await device.edit('contact', id, { notes });
  await device.sync();
}

it(
  'heals a restored server of its missing records, edits and deletes',
  story(async ({ phone, backend, sharedContact, addDevice }) => {
    const [edited, removed] = [await sharedContact(), await sharedContact()];
    const backup = await backend.snapshot();
    const added = await sharedContact();
    await phone.remove('contact', removed);
    await editAndSync(phone, edited, 'after the backup');
    await backend.restore(backup);
    await phone.sync();
    const fresh = await addDevice();
    await fresh.sync();
    assert.deepEqual(
      [edited, added, removed].map((id) => fresh.get(id)?.notes),
      ['after the backup', 'first', undefined],
    );
    assert.deepEqual([fresh.review(), phone.pending()], [[], []]);
  }),
);

for (const first of ['phone', 'laptop']) {
  it(
    `puts nothing in Review for a device that was merely behind, when the ${first} heals first`,
    story(async (scene) => {
      const { phone, laptop, backend } = scene;
      const id = await scene.sharedContact();
      const backup = await backend.snapshot();
      await editAndSync(phone, id, 'second');
      await laptop.sync();
      await editAndSync(phone, id, 'third');
      await backend.restore(backup);
      await scene.syncAll(scene[first], phone, laptop);
      assert.deepEqual([phone.get(id).notes, laptop.get(id).notes, laptop.review()], ['third', 'third', []]);
    }),
  );
}

it(
  'keeps a lost version that an edit after the restore never saw',
  story(async ({ phone, laptop, backend, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const backup = await backend.snapshot();
    await editAndSync(phone, id, 'lost');
    await backend.restore(backup);
    await editAndSync(laptop, id, 'after the restore');
    await syncAll();
    assert.deepEqual([phone.get(id).notes, phone.notesInReview()], ['after the restore', ['lost']]);
  }),
);

it(
  'keeps both branches when the same backup is restored twice',
  story(async ({ phone, laptop, backend, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const backup = await backend.snapshot();
    await editAndSync(phone, id, 'first branch');
    await backend.restore(backup);
    await editAndSync(laptop, id, 'second branch');
    await backend.restore(backup);
    await syncAll(laptop, phone);
    assert.deepEqual([phone.get(id).notes, phone.notesInReview()], ['second branch', ['first branch']]);
  }),
);

it(
  'heals Review too, and leaves a dismissed entry dismissed',
  story(async ({ phone, laptop, backend, time, sharedContact, syncAll }) => {
    async function conflict(notes) {
      const id = await sharedContact();
      await phone.edit('contact', id, { notes });
      await time.advance(1000);
      await laptop.edit('contact', id, { notes: 'winner' });
      await syncAll();
    }
    await conflict('dismissed');
    const backup = await backend.snapshot();
    await phone.remove('replacedVersion', phone.review()[0].id);
    await conflict('kept');
    await backend.restore(backup);
    await syncAll();
    laptop.restore();
    await laptop.launch();
    await laptop.sync();
    assert.deepEqual(laptop.notesInReview(), ['kept']);
  }),
);

const CLOCKS = {
  'a right clock': { before: 0, after: 0 },
  'a clock that ran ahead before the backup': { before: 9000 * HOUR, after: 0 },
  'a clock that ran ahead after the backup': { before: 0, after: 9000 * HOUR },
};
for (const [clock, { before, after }] of Object.entries(CLOCKS)) {
  it(
    `loses neither edit of a phone restored from its own backup, with ${clock}`,
    story(async ({ phone, laptop, time, syncAll }) => {
      phone.clockError = before;
      const id = await phone.add('contact', { name: 'Inês' });
      phone.clockError = 0;
      await phone.sync();
      const backup = phone.backUp();
      phone.clockError = after;
      await phone.edit('contact', id, { notes: 'after the backup' });
      phone.clockError = 0;
      await phone.sync();
      await time.advance(HOUR);
      phone.restore(backup);
      await phone.launch();
      await phone.edit('contact', id, { notes: 'after the restore' });
      await syncAll();
      assert.deepEqual([laptop.get(id).notes, laptop.notesInReview()], ['after the restore', ['after the backup']]);
    }),
  );
}

it(
  'keeps a losing edit on its device until its Review entry has arrived',
  story(async ({ phone, laptop, time, backend, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const backup = await backend.snapshot();
    await phone.edit('contact', id, { notes: 'earlier' });
    await time.advance(HOUR);
    await laptop.edit('contact', id, { notes: 'later' });
    await laptop.sync();

    // The answer's page is too small to reach the Review entry, and the server is restored before the next one.
    phone.link = async (config, send) => {
      phone.link = null;
      const answer = await send({ ...config, data: JSON.stringify({ ...JSON.parse(config.data), maxBytes: 1 }) });
      await backend.restore(backup);
      return answer;
    };
    await syncAll();
    assert.deepEqual([laptop.get(id).notes, laptop.notesInReview()], ['later', ['earlier']]);
  }),
);

it(
  'puts nothing in Review when a device that was behind heals a second restore',
  story(async ({ phone, laptop, backend, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const backup = await backend.snapshot();
    await sharedContact();
    await backend.restore(backup);
    await editAndSync(phone, id, 'second');
    await laptop.sync();
    await backend.restore(backup);
    await syncAll(laptop, phone);
    assert.deepEqual([phone.get(id).notes, phone.review()], ['second', []]);
  }),
);

it(
  'does not redo a move that was taken back after the phone’s backup',
  story(async ({ phone, laptop, time, sharedContact, syncAll }) => {
    const id = await sharedContact();
    await phone.edit('contact', id, { followUpState: 'Won' });
    const backup = phone.backUp();
    await time.advance(1000);
    await phone.edit('contact', id, { followUpState: 'New', lastContactedAt: '2027-04-16T09:00:00.000Z' });
    await phone.sync();
    phone.restore(backup);
    await phone.launch();
    await syncAll();
    assert.equal(laptop.get(id).followUpState, 'New');
  }),
);

it(
  'keeps for Review a contact whose delete was undone unsent, when another delete heals the server',
  story(async ({ phone, laptop, time, backend, sharedContact, syncAll }) => {
    const id = await sharedContact();
    const backup = await backend.snapshot();
    await phone.account.save(await phone.remove('contact', id));
    await time.advance(1000);
    await laptop.remove('contact', id);
    await laptop.sync();
    await backend.restore(backup);
    await syncAll();
    const edits = phone.review().flatMap(({ isHeld, payload }) => (isHeld ? [] : payload.notes));
    assert.deepEqual([phone.get(id), edits], [undefined, ['first']]);
  }),
);

for (const typed of [[], ['after the restore']]) {
  it(
    `keeps an Undo that a restored phone never saw, ${typed.length ? 'and edits over' : 'and has an older change for'}`,
    story(async ({ phone, laptop, time, syncAll }) => {
      const id = await phone.add('contact', { name: 'Inês', notes: 'first' });
      const undo = await phone.edit('contact', id, { notes: 'second' });
      const backup = phone.backUp();
      await phone.sync();
      await phone.account.save(undo);
      await phone.sync();
      await time.advance(HOUR);
      phone.restore(backup);
      await phone.launch();
      for (const notes of typed) await phone.edit('contact', id, { notes });
      await syncAll();
      const expected = typed.length ? [typed[0], ['first']] : ['first', ['second']];
      assert.deepEqual([laptop.get(id).notes, laptop.notesInReview()], expected);
    }),
  );
}
