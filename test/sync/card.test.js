import assert from 'node:assert/strict';
import { it } from 'node:test';
import { randomUUID } from 'node:crypto';
import { cardEdit, withSwitch, withValue } from '#common/cards/ownCard.js';
import { approvedFields, NEW_CARD } from '#common/cards/publicCard.js';
import { fieldsToKeep } from '#common/cards/scannedCard.js';
import { makeToken } from '#common/cards/token.js';
import { story } from './support/story.js';

const VALUES = { name: 'Inês', role: 'Buyer', email: 'ines@lamps.example', phone: '+351 555 0142' };
const cardOn = (device) => device.records().publicCard?.get('me') ?? NEW_CARD;
const change = (device, how) =>
  device.account.save([
    cardEdit(cardOn(device), how, { now: new Date(device.account.now()).toISOString(), secret: randomUUID() }),
  ]);
const type = (device, key, text) => change(device, (card) => withValue(card, key, text));
const flip = (device, key, isOn) => change(device, (card) => withSwitch(card, key, isOn));
const show = (device, ...visibleKeys) => change(device, (card) => ({ ...card, values: VALUES, visibleKeys }));

/** The code on a device's screen, as a function that scans it with a connection. */
function codeOn(device) {
  const card = cardOn(device);
  const token = makeToken(device.account.user.cardToken, card);
  return async () =>
    fieldsToKeep(approvedFields(card.values, card.visibleKeys), await device.api.cards.get(token, {}).catch(() => null));
}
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
    await type(laptop, 'name', 'Inês C.');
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

it(
  'gives an old code new values of its own fields and no others, though it was shown before any sync',
  story(async ({ phone, time }) => {
    await show(phone, 'name');
    const token = makeToken(phone.account.user.cardToken, cardOn(phone));
    await time.advance(1000);
    await type(phone, 'name', 'Inês C.');
    await flip(phone, 'phone', true);
    await phone.sync();
    assert.deepEqual((await phone.api.cards.get(token, {})).fields, { name: 'Inês C.' });
    assert.equal((await phone.api.account.me()).cardToken, makeToken(token, cardOn(phone)));
  }),
);

it(
  'lets a code that is newer than the server’s card stand',
  story(async ({ phone }) => {
    await show(phone, 'name', 'email');
    await phone.sync();
    await type(phone, 'email', 'new@lamps.example');
    assert.deepEqual(await codeOn(phone)(), { name: 'Inês', email: 'new@lamps.example' });
    await flip(phone, 'role', true);
    assert.deepEqual(await codeOn(phone)(), { name: 'Inês', role: 'Buyer', email: 'new@lamps.example' });
  }),
);

it(
  'keeps a number that was off when another device switches its empty box on',
  story(async ({ phone, laptop, syncAll }) => {
    await show(phone, 'name');
    await syncAll();
    await flip(laptop, 'phone', true);
    await syncAll(laptop, phone);
    assert.deepEqual([phone.get('me').values.phone, laptop.get('me').values.phone], [VALUES.phone, VALUES.phone]);
  }),
);

it(
  'keeps both devices’ changes to different fields, through a restore too',
  story(async (scene) => {
    const { phone, laptop, backend, syncAll } = scene;
    await show(phone, 'name');
    await syncAll();
    const backup = await backend.snapshot();
    await flip(phone, 'role', true);
    await type(laptop, 'name', 'Inês C.');
    const both = { name: 'Inês C.', role: 'Buyer' };
    await syncAll();
    assert.deepEqual((await scene.onServer()).publicCard.fields, both);
    await backend.restore(backup);
    await syncAll();
    assert.deepEqual([(await scene.onServer()).publicCard.fields, await codeOn(laptop)(), phone.pending()], [both, both, []]);
  }),
);

it(
  'keeps a field on whose answer was lost, and sends a card stored with no times of its own',
  story(async (scene) => {
    const { phone, backend } = scene;
    await phone.edit('publicCard', 'me', { values: VALUES, visibleKeys: ['name', 'email'] });
    await phone.sync();
    await flip(phone, 'role', true);
    backend.failNext('lost_answer');
    await phone.engine.syncNow();
    await flip(phone, 'phone', true);
    await phone.sync();
    assert.deepEqual(await published(scene), ['name', 'role', 'email', 'phone']);
  }),
);

it(
  'lets a code’s unsent changes stand beside a later change from another device',
  story(async ({ phone, laptop, time, syncAll }) => {
    await show(phone, 'name', 'email');
    await syncAll();
    await type(phone, 'email', 'new@lamps.example');
    await flip(phone, 'role', true);
    await time.advance(60_000);
    await type(laptop, 'name', 'Inês C.');
    await laptop.sync();
    assert.deepEqual(await codeOn(phone)(), { name: 'Inês C.', role: 'Buyer', email: 'new@lamps.example' });
  }),
);

it(
  'keeps a number that was typed while another device switched its field off, or emptied a box that never showed it',
  story(async ({ phone, laptop, time, syncAll }) => {
    await show(phone, 'name', 'phone');
    await syncAll();
    await type(phone, 'phone', '+351 555 0199');
    await flip(laptop, 'phone', false);
    await time.advance(1000);
    await flip(laptop, 'email', true);
    for (const text of ['x', '']) await type(laptop, 'email', text);
    await syncAll(laptop, phone);
    assert.deepEqual(phone.get('me').values, { ...VALUES, phone: '+351 555 0199' });
    assert.deepEqual([phone.get('me').visibleKeys, phone.pending()], [['name', 'email'], []]);
  }),
);

it(
  'changes no field by giving a secret to a card that was stored with no times',
  story(async (scene) => {
    const { phone, laptop, time } = scene;
    for (const device of [phone, laptop])
      await device.edit('publicCard', 'me', { values: VALUES, visibleKeys: ['name', 'phone'] });
    await time.advance(1000);
    await flip(phone, 'phone', false);
    await phone.sync();
    await change(laptop, (card) => card);
    await scene.syncAll(laptop, phone);
    assert.deepEqual(await published(scene), ['name']);
  }),
);
