import assert from 'node:assert/strict';
import { it } from 'node:test';
import { story } from './support/story.js';

const VALUES = { name: 'Inês', role: 'Buyer', email: 'ines@lamps.example', phone: '+351 555 0142' };
const show = (device, ...visibleKeys) => device.edit('publicCard', 'me', { values: VALUES, visibleKeys });
const published = async ({ onServer }) => Object.keys((await onServer()).publicCard.fields);

it(
  'counts a card change as pending until the server has it, and sends no hidden value',
  story(async (scene) => {
    const { phone, laptop } = scene;
    await show(phone, 'name', 'role');
    assert.deepEqual(phone.statuses(), ['publicCard queued']);
    await scene.syncAll();
    assert.deepEqual(
      [phone.pending(), phone.get('me').values, laptop.get('me').values],
      [[], VALUES, { name: 'Inês', role: 'Buyer' }],
    );
    assert.doesNotMatch(JSON.stringify(phone.requests), /0142|ines@/);
    assert.equal(phone.requests.filter(({ url }) => url === '/cards/me').length, 1);
  }),
);

it(
  'keeps a field off that either device switched off',
  story(async (scene) => {
    const { phone, laptop, time, syncAll } = scene;
    await show(phone, 'name', 'phone');
    await syncAll();
    await show(phone, 'name');
    await time.advance(1000);
    await laptop.edit('publicCard', 'me', ({ values }) => ({ values: { ...values, name: 'Inês C.' } }));
    await syncAll();
    assert.deepEqual((await scene.onServer()).publicCard.fields, { name: 'Inês C.' });
    assert.deepEqual([laptop.get('me').visibleKeys, phone.get('me').values.phone], [['name'], VALUES.phone]);
  }),
);

it(
  'keeps a field on that was switched on while the request was in flight',
  story(async (scene) => {
    await show(scene.phone, 'name');
    const finish = await scene.phone.syncUpToAnswer();
    await show(scene.phone, 'name', 'role');
    await finish();
    assert.deepEqual(await published(scene), ['name', 'role']);
  }),
);

it(
  'switches a field off again after a restore, without sending its value',
  story(async (scene) => {
    const { phone, backend } = scene;
    await show(phone, 'name', 'phone');
    await phone.sync();
    const backup = await backend.snapshot();
    phone.requests.length = 0;
    await show(phone, 'name');
    await phone.sync();
    await backend.restore(backup);
    await phone.sync();
    assert.deepEqual(await published(scene), ['name']);
    assert.doesNotMatch(JSON.stringify(phone.requests), /0142|ines@/);
  }),
);

/** The card is acknowledged, and the pull that follows fails. */
async function sendCardOnly({ phone, backend }) {
  const finish = await phone.syncUpToAnswer();
  backend.failNext('unreachable');
  await finish();
  assert.deepEqual(phone.pending(), []);
}

it(
  'heals a card that a restore lost before any pull had shown it',
  story(async (scene) => {
    const { phone, backend } = scene;
    await show(phone, 'name', 'phone');
    await phone.sync();
    const backup = await backend.snapshot();
    await show(phone, 'name');
    await sendCardOnly(scene);
    await backend.restore(backup);
    await phone.sync();
    assert.deepEqual(await published(scene), ['name']);
  }),
);

it(
  "takes another device's later card after such a failed pull",
  story(async (scene) => {
    const { phone, laptop } = scene;
    await show(phone, 'name');
    await sendCardOnly(scene);
    await laptop.sync();
    await show(laptop, 'name', 'role');
    await scene.syncAll(laptop, phone);
    assert.deepEqual(
      [await published(scene), phone.get('me').visibleKeys],
      [
        ['name', 'role'],
        ['name', 'role'],
      ],
    );
  }),
);
