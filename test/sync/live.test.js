import assert from 'node:assert/strict';
import { it } from 'node:test';
import { cuttingLink } from './simulation/network.js';
import { foreignPage, HOUR, story } from './support/story.js';

const HALL = { roundTripMs: 400, bytesPerSecond: Infinity };

/** Starts both devices, and lets their waits reach the server. */
async function goLive({ phone, laptop, time }, shape = HALL) {
  for (const device of [phone, laptop]) {
    device.link = cuttingLink(time, shape);
    device.engine.start();
  }
  await time.advance(1000);
}

const onWaits = (device, link) => (device.link = (config, send) => (config.params?.wait ? link(config, send) : send(config)));

it(
  'has a save on the other device in one round trip, again and again, with one request each',
  story(async (scene) => {
    const { phone, laptop, time } = scene;
    await goLive(scene);
    for (const [from, to] of [
      [phone, laptop],
      [laptop, phone],
      [phone, laptop],
    ]) {
      const id = await from.add('contact', { name: 'Inês' });
      await time.advance(HALL.roundTripMs);
      assert.deepEqual([to.get(id)?.name, from.pending()], ['Inês', []]);
      await time.advance(HALL.roundTripMs);
    }
    assert.deepEqual([phone.requests.length, laptop.requests.length], [3, 2]);
  }),
);

it(
  'follows a wait with ordinary pages when much has changed',
  story(async (scene) => {
    await goLive(scene);
    await scene.phone.addContacts(500);
    await scene.time.advance(2 * HALL.roundTripMs);
    assert.equal(scene.laptop.count('contact'), 500);
  }),
);

it(
  'sends a save that is made during a long download after the page under way',
  story(async ({ phone, laptop }) => {
    await laptop.addContacts(200, { notes: 'x'.repeat(20_000) });
    await laptop.sync();
    const finish = await phone.syncUpToAnswer();
    const started = phone.engine.start();
    await phone.add('contact', { name: 'Inês' });
    await Promise.all([finish(), started]);
    assert.deepEqual([phone.requests.map(({ url }) => url).indexOf('/sync/push'), phone.count('contact')], [1, 201]);
  }),
);

it(
  "hears of an operator's change of plan, and of a restore",
  story(async ({ phone, backend, session, time, onServer }) => {
    const backup = await backend.snapshot();
    await phone.add('contact', { name: 'Inês' });
    await phone.engine.start();
    await backend.setPlan(session.user.email, 'free');
    await time.advance(0);
    assert.equal(phone.account.user.plan, 'free');
    await backend.restore(backup);
    await time.advance(1000);
    assert.equal((await onServer()).contact.length, 1);
  }),
);

it(
  'spends an idle hour on 66 waits and no polls',
  story(async ({ phone, time }) => {
    await phone.engine.start();
    await time.advance(HOUR);
    assert.deepEqual([phone.waits.length, phone.requests.length], [66, 1]);
    assert.ok(time.now() - Date.parse(phone.status.lastSyncedAt) < 60_000);
  }),
);

it(
  'listens only while the app is in front',
  story(async ({ phone, laptop, time }) => {
    await phone.engine.start();
    phone.engine.setInFront(false);
    await laptop.add('contact', { name: 'Inês' });
    await laptop.sync();
    await time.advance(1000);
    assert.equal(phone.count('contact'), 0);
    phone.engine.setInFront(true);
    await time.advance(0);
    await laptop.add('contact', { name: 'Wei' });
    await laptop.sync();
    await time.advance(0);
    assert.equal(phone.count('contact'), 2);
  }),
);

it(
  'stays live, and shows no failure, where connections are reset every 10 s',
  story(async (scene) => {
    const { phone, laptop, time } = scene;
    await goLive(scene, { ...HALL, everyMs: 10_000 });
    await time.advance(304_000);
    assert.deepEqual([laptop.status.failures, laptop.status.error], [0, null]);
    await phone.add('contact', { name: 'Inês' });
    await time.advance(HALL.roundTripMs);
    assert.equal(laptop.count('contact'), 1);
  }),
);

const SPOILERS = {
  'are refused at once': foreignPage(504),
  'are never answered': () => new Promise(() => {}),
  'are answered at once, as by an older server': (config, send) => send({ ...config, params: { ...config.params, wait: null } }),
};
for (const [what, spoil] of Object.entries(SPOILERS)) {
  it(
    `falls back on about a request a minute where waits ${what}`,
    story(async ({ phone, laptop, time }) => {
      onWaits(phone, spoil);
      await phone.engine.start();
      await time.advance(HOUR);
      assert.ok(phone.waits.length < 80 && phone.requests.length <= 61, `${phone.waits.length} waits`);
      await laptop.add('contact', { name: 'Inês' });
      await laptop.sync();
      await time.advance(60_000);
      assert.deepEqual([phone.count('contact'), phone.status.failures], [1, 0]);
    }),
  );
}

it(
  'never stores a wait that a sync has overtaken',
  story(async ({ phone, laptop, time, sharedContact }) => {
    const id = await sharedContact();
    onWaits(phone, async (config, send) => {
      const answer = await send(config);
      await new Promise((resolve) => time.setTimeout(resolve, 3000));
      return answer;
    });
    await phone.engine.start();
    for (const notes of ['older', 'newer']) {
      await laptop.edit('contact', id, { notes });
      await laptop.sync();
    }
    await phone.sync();
    await time.advance(4000);
    assert.equal(phone.get(id).notes, 'newer');
  }),
);
