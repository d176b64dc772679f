import assert from 'node:assert/strict';
import { it } from 'node:test';
import { openLocalDatabase } from '#db/index.js';
import { NewerDatabaseError } from '#db/migrations.js';
import { openDisk } from './support/disk.js';
import { startStory, story } from './support/story.js';
import { settle } from './support/virtualTime.js';

it(
  'pulls from where it left off, also after a restart',
  story(async ({ phone, laptop, sharedContact }) => {
    await sharedContact();
    const [cursor] = laptop.storage.values();
    await phone.add('contact', { name: 'Second' });
    await phone.sync();
    await laptop.launch();
    await laptop.sync();
    assert.deepEqual([laptop.requests.at(-1).since, laptop.count('contact')], [cursor, 2]);
  }),
);

it(
  'keeps 50 pending changes when AsyncStorage is cleared, and pulls from the start',
  story(async ({ phone, sharedContact, onServer }) => {
    await sharedContact();
    await phone.addContacts(50);
    phone.storage.clear();
    await phone.launch();
    await phone.sync();
    assert.deepEqual([phone.requests.at(-1).since, (await onServer()).contact.length], [null, 51]);
  }),
);

for (const age of ['wiped', 'older']) {
  it(
    `does not trust a cursor that outlived a ${age} database`,
    story(async ({ phone, sharedContact }) => {
      await sharedContact();
      const { tables } = phone.backUp();
      await sharedContact();
      phone.restore({ tables: age === 'older' ? tables : {}, storage: phone.storage });
      await phone.launch();
      await phone.sync();
      assert.equal(phone.count('contact'), 2);
    }),
  );
}

it(
  'commits a save that lands during a 1,000-record pull',
  story(async ({ phone, laptop, onServer }) => {
    await laptop.addContacts(1000);
    await laptop.sync();
    const finish = await phone.syncUpToAnswer();
    await Promise.all([finish(), phone.add('contact', { name: 'During' })]);
    await phone.sync();
    assert.deepEqual([phone.count('contact'), (await onServer()).contact.length], [1001, 1001]);
  }),
);

it('loses and doubles nothing, at whichever step of a save and a sync the app is killed', async (t) => {
  let steps = 0;
  for (let wasKilled = true; wasKilled; steps++) {
    const { phone, laptop, sharedContact, syncAll } = await startStory(t);
    const id = await sharedContact();
    await laptop.add('contact', { name: 'To be pulled' });
    await laptop.sync();
    let isSaved = false;
    phone.killAfter(steps);
    phone
      .edit('contact', id, { notes: 'saved' })
      .then(() => (isSaved = true))
      .then(phone.engine.syncNow);
    await settle();
    wasKilled = !phone.isRunning;
    await phone.launch();
    await syncAll();
    const outcome = [phone.get(id).notes, laptop.get(id).notes, phone.count('contact'), laptop.review()];
    assert.deepEqual(outcome, [...Array(2).fill(isSaved ? 'saved' : 'first'), 2, []], `killed at step ${steps}`);
  }
  assert.ok(steps > 15);
});

function fillDisk(device) {
  const [{ page_count: pages }] = device.query('PRAGMA page_count');
  device.exec(`PRAGMA max_page_count = ${pages}`);
  return () => device.exec('PRAGMA max_page_count = 1000000');
}

it(
  'refuses a whole save when the disk is full, and takes it once there is room',
  story(async ({ phone }) => {
    const events = [];
    phone.account.subscribe((event) => events.push(event));
    const makeRoom = fillDisk(phone);
    await assert.rejects(phone.addContacts(2, { notes: 'x'.repeat(20_000) }), /disk is full/);
    assert.deepEqual([phone.rows(), phone.pending(), events], [[], [], []]);
    makeRoom();
    await phone.addContacts(2, { notes: 'x'.repeat(20_000) });
    assert.equal(phone.pending().length, 2);
  }),
);

it(
  'does not move the cursor past a page that a full disk could not take',
  story(async ({ phone, laptop }) => {
    await laptop.addContacts(2, { notes: 'x'.repeat(20_000) });
    await laptop.sync();
    const makeRoom = fillDisk(phone);
    assert.match((await phone.engine.syncNow()).error.message, /^This device is out of storage/);
    makeRoom();
    await phone.sync();
    assert.equal(phone.count('contact'), 2);
  }),
);

it(
  'sends its whole queue although a full disk cannot take the pages, and misses nothing once there is room',
  story(async ({ phone, laptop, onServer }) => {
    await phone.sync();
    await laptop.addContacts(45, { notes: 'x'.repeat(20_000) });
    await laptop.sync();
    await phone.addContacts(1200);
    const makeRoom = fillDisk(phone);
    assert.match((await phone.engine.syncNow()).error.message, /^This device is out of storage/);
    assert.deepEqual([phone.pending(), (await onServer()).contact.length], [[], 1245]);
    makeRoom();
    await phone.sync();
    assert.equal(phone.count('contact'), 1245);
  }),
);

it("refuses a newer app's database and leaves every byte of it", async () => {
  const disk = openDisk();
  disk.database.exec('CREATE TABLE future (note); PRAGMA user_version = 999');
  const before = disk.database.serialize();
  await assert.rejects(openLocalDatabase(disk, {}), NewerDatabaseError);
  assert.deepEqual(disk.database.serialize(), before);
});

it(
  'remembers a bounded number of versions of a record',
  story(async ({ phone, laptop, sharedContact, syncAll }) => {
    const id = await sharedContact();
    for (let edit = 1; edit <= 150; edit++) await phone.edit('contact', id, { notes: `edit ${edit}` });
    await syncAll();
    assert.deepEqual([phone.query('SELECT * FROM lineage').length, laptop.get(id).notes, laptop.review()], [100, 'edit 150', []]);
  }),
);
