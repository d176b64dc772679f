import assert from 'node:assert/strict';
import { it } from 'node:test';
import { FAILURES_BEFORE_ERROR } from '#sync/engine.js';
import { cuttingLink } from './simulation/network.js';
import { HOUR, story } from './support/story.js';

const gapsInSeconds = (requests) => requests.slice(1).map(({ at }, index) => (at - requests[index].at) / 1000);

it(
  'pulls at the start and every 60 s in the background, with an empty queue',
  story(async ({ phone, laptop, time }) => {
    phone.engine.setInFront(false);
    await phone.engine.start();
    const id = await laptop.add('contact', { name: 'Inês' });
    await laptop.sync();
    await time.advance(120_000);
    assert.deepEqual(gapsInSeconds(phone.requests), [60, 60]);
    assert.deepEqual([phone.get(id).name, phone.waits], ['Inês', []]);
  }),
);

it(
  'sends a save at once, and those made meanwhile together',
  story(async ({ phone, time, onServer }) => {
    await phone.engine.start();
    const id = await phone.add('contact', { name: 'Inês' });
    phone.link = cuttingLink(time, { roundTripMs: 400, bytesPerSecond: Infinity });
    for (let edit = 1; edit <= 10; edit++) {
      await time.advance(30);
      await phone.edit('contact', id, { notes: `edit ${edit}` });
    }
    await phone.add('contact', { name: 'Wei' });
    await time.advance(500);
    assert.deepEqual(phone.pending(), []);
    assert.deepEqual(
      phone.requests.slice(1).map(({ changes }) => changes.length),
      [1, 2],
    );
    assert.equal((await onServer()).contact.find((contact) => contact.id === id).notes, 'edit 10');
  }),
);

it(
  'makes no attempt while offline, and flushes in order on reconnect',
  story(async ({ phone, time }) => {
    await phone.engine.start();
    phone.engine.setOnline(false);
    const ids = [await phone.add('contact', { name: 'A' }), await phone.add('contact', { name: 'B' })];
    await phone.edit('contact', ids[0], { role: 'Buyer' });
    await time.advance(24 * HOUR);
    assert.deepEqual([phone.requests.length, phone.status.failures], [1, 0]);
    phone.engine.setOnline(true);
    await time.advance(0);
    assert.deepEqual(
      phone.requests[1].changes.map(({ entityId }) => entityId),
      ids,
    );
    assert.deepEqual(phone.pending(), []);
  }),
);

for (const fault of ['server_error', 'unreachable', 'timeout']) {
  it(
    `backs off from 5 s to 5 min on ${fault}, and keeps the change past ten failures`,
    story(async ({ phone, backend, time }) => {
      await phone.add('contact', { name: 'Inês' });
      backend.failNext(fault, FAILURES_BEFORE_ERROR);
      await phone.engine.start();
      await time.advance(1_215_000);
      assert.deepEqual(gapsInSeconds(phone.requests), [5, 10, 20, 40, 80, 160, 300, 300, 300]);
      assert.deepEqual([phone.status.failures, phone.status.error.code], [10, fault]);
      assert.deepEqual(
        phone.pending().map(({ status, attempts }) => [status, attempts]),
        [['queued', 10]],
      );
      await time.advance(300_000);
      assert.deepEqual([phone.pending(), phone.status.failures, phone.status.error], [[], 0, null]);
    }),
  );
}

const SKIPS = {
  'foreground or Retry': ({ engine }) => engine.syncNow(),
  'a reconnect': ({ engine }) => [false, true].forEach(engine.setOnline),
  'a move to another network': ({ engine }) => engine.setOnline(true),
};
for (const [trigger, happen] of Object.entries(SKIPS)) {
  it(
    `skips the backoff on ${trigger}, but not on a save`,
    story(async ({ phone, backend, time }) => {
      backend.failNext('unreachable');
      await phone.engine.start();
      await phone.add('contact', { name: 'Inês' });
      await time.advance(2000);
      assert.equal(phone.requests.length, 1);
      happen(phone);
      await time.advance(0);
      assert.deepEqual(phone.pending(), []);
    }),
  );
}

it(
  'tries on Retry when the system says offline, counts no failure, and believes an answer',
  story(async ({ phone, backend }) => {
    phone.engine.setOnline(false);
    await phone.add('contact', { name: 'Inês' });
    backend.failNext('unreachable');
    await phone.engine.syncNow();
    assert.deepEqual([phone.status.online, phone.status.failures, phone.pending()[0].attempts], [false, 0, 0]);
    await phone.sync();
    assert.deepEqual([phone.status.online, phone.pending()], [true, []]);
  }),
);

it(
  'runs one sync at a time, and one more for all that asked meanwhile',
  story(async ({ phone, time }) => {
    const finish = await phone.syncUpToAnswer();
    const asked = [phone.engine.syncNow(), phone.engine.syncNow(), phone.engine.syncNow()];
    await time.advance(0);
    assert.equal(phone.requests.length, 1);
    await Promise.all([finish(), ...asked]);
    assert.equal(phone.requests.length, 2);
  }),
);

it(
  'goes quiet once stopped, and does not count the request that this cut off',
  story(async ({ phone, time }) => {
    await phone.engine.start();
    await phone.add('contact', { name: 'Inês' });
    const finish = await phone.syncUpToAnswer();
    const stopped = phone.engine.stop();
    phone.api.abort();
    await Promise.all([finish(), stopped]);
    await time.advance(HOUR);
    assert.deepEqual([phone.requests.length, phone.pending()[0].attempts], [2, 0]);
  }),
);
