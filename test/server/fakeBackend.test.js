// The fake's own controls, and the server's rules that need a clock or a restore.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createApi } from '#services/api.js';
import { assertRefused, clientOf, signUp } from '../support/backends.js';
import { contact, contacts, minute, namesIn, statusesOf } from '../support/changes.js';
import { createFakeBackend } from '../support/fakeBackend.js';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

async function setUp(t, options) {
  const clock = { time: Date.parse(minute(30)), now: () => clock.time };
  const fake = await createFakeBackend({ clock, ...options });
  t.after(fake.close);
  return { fake, clock, owner: await signUp(fake, { email: 'dina@fair.example' }) };
}

it("fails as told, in ways that the app's client recognises", async (t) => {
  const { fake, owner } = await setUp(t);
  const api = createApi({ server: 'https://fake.example', adapter: fake.adapter, token: owner.token });
  const push = (name) => api.sync.push({ since: null, changes: [contact(name)] });
  for (const [fault, code] of [
    ['timeout', 'timeout'],
    ['unreachable', 'unreachable'],
    ['server_error', 'server_error'],
    ['lost_answer', 'timeout'],
  ]) {
    fake.failNext(fault);
    await assert.rejects(push(fault), { code });
  }
  fake.failNext('over_limit');
  assert.deepEqual(namesIn(await owner.pull()), ['lost_answer']);
  const refused = await push('Refused');
  assert.deepEqual([refused.code, refused.results], ['over_limit', [{ status: 'over_limit' }]]);

  fake.setFault('unreachable');
  for (const name of ['Once', 'Twice']) await assert.rejects(push(name), { code: 'unreachable' });
  fake.setFault(null);
  await fake.setPlan(owner.user.email, 'paid');
  const { plan, records } = await push('Through');
  assert.deepEqual([plan, records.length], ['paid', 1]);
});

it('gives the same answers for the same clock and random source', async (t) => {
  async function story() {
    let state = 1;
    const { owner } = await setUp(t, { random: () => (state = (state * 48271) % 2147483647) / 2147483647 });
    return [
      owner.token,
      owner.user,
      (await owner.push([contact('Same', { entityId: '11111111-1111-4111-8111-111111111111' })])).data,
    ];
  }
  assert.deepEqual(await story(), await story());
});

it('knows no cursor from after a restored backup, even a partial one whose numbers are in use again', async (t) => {
  const { fake, owner } = await setUp(t);
  const old = (await owner.push(contacts(2))).data.head;
  const backup = await fake.snapshot();
  const lost = (await owner.push([contact('Lost')])).data.head;
  const partial = (await owner.pull({ maxBytes: 1 })).data.cursor;
  await fake.restore(backup);
  for (const name of ['New', 'Newer']) {
    assert.deepEqual(statusesOf(await owner.push([contact(name)], { seen: old })), ['applied']);
    for (const since of [lost, partial]) assertRefused(await owner.pull({ since }), 410, 'cursor_unknown');
  }
  assert.deepEqual(namesIn(await owner.pull({ since: old })), ['New', 'Newer']);

  const copy = await createFakeBackend({ from: backup, clock: { now: () => Date.parse(minute(31)) } });
  t.after(copy.close);
  assert.deepEqual(namesIn(await clientOf(copy, owner.token).pull()), ['Person 0', 'Person 1']);
});

it('ends a session after 180 days unused, and not one in use', async (t) => {
  const { owner, clock } = await setUp(t);
  for (const [days, status] of [
    [179, 200],
    [179, 200],
    [180, 401],
  ]) {
    clock.time += days * DAY;
    assert.equal((await owner.pull()).status, status);
  }
});

it('writes nothing for an idle sync', async (t) => {
  const { fake, owner, clock } = await setUp(t);
  const { cursor } = (await owner.pull()).data;
  const before = await fake.snapshot();
  clock.time += DAY - 1;
  assert.equal((await owner.pull({ since: cursor })).status, 200);
  assert.ok(before.equals(await fake.snapshot()));
});

it('forgets wrong passwords after a sign-in, or after 15 minutes', async (t) => {
  const {
    owner: { signIn, user },
    clock,
  } = await setUp(t);
  const guess = async (times) => {
    for (let count = 0; count < times; count++) assertRefused(await signIn(user.email, 'a guess'), 401, 'wrong_password');
  };
  await guess(9);
  assert.equal((await signIn(user.email)).status, 200);
  await guess(10);
  clock.time += 15 * MINUTE - 1;
  assertRefused(await signIn(user.email), 429, 'rate_limited');
  clock.time += 1;
  assert.equal((await signIn(user.email)).status, 200);
});
