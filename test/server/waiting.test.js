// Pulls that wait for news.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MOST_WAITS_PER_ACCOUNT } from '../../server/services/waits.js';
import { assertRefused, clientOf, onEachBackend, onEachDatabase, PASSWORD, signUp } from '../support/backends.js';
import { contact, minute, namesIn } from '../support/changes.js';
import { createFakeBackend } from '../support/fakeBackend.js';
import { operatorOf } from '../support/operator.js';
import { startServer } from '../support/serverProcess.js';
import { administer } from '../support/testDatabase.js';
import { createVirtualTime } from '../sync/support/virtualTime.js';

const HELD = 'held';
async function stateOf(answer, ms = 150) {
  let timer;
  return Promise.race([answer, new Promise((resolve) => (timer = setTimeout(resolve, ms, HELD)))]).finally(() =>
    clearTimeout(timer),
  );
}

/** Starts the longest wait and sees it held. The function that it gives fails unless the wait ends well before its time. */
async function hold(client) {
  const { cursor } = (await client.pull()).data;
  const answer = client.pull({ since: cursor, wait: 55 });
  assert.equal(await stateOf(answer), HELD);
  return async () => {
    assert.notEqual(await stateOf(answer, 20_000), HELD);
    return answer;
  };
}

onEachBackend('A pull that waits', (backend) => {
  it('answers at once if there is news or the cursor is unknown, and with an empty page when its time is up', async () => {
    const owner = await signUp(backend);
    const { cursor: since } = (await owner.pull()).data;
    const { head } = (await owner.push([contact('Early')])).data;
    assert.deepEqual(namesIn(await owner.pull({ since, wait: 55 })), ['Early']);
    assertRefused(await owner.pull({ since: head, seen: '9.abcdefgh', wait: 55 }), 410, 'cursor_unknown');
    for (const wait of ['soon', -1]) assertRefused(await owner.pull({ since: head, wait }), 400, 'invalid');
    const { cursor, records } = (await owner.pull({ since: head, seen: since, wait: 0.05 })).data;
    assert.deepEqual([cursor, records], [head, []]);
  });

  it('brings a record, a card and a plan', async () => {
    const owner = await signUp(backend);
    let answer = await hold(owner);
    await owner.push([contact('Live')]);
    assert.deepEqual(namesIn(await answer()), ['Live']);

    answer = await hold(owner);
    await owner.http.put('/cards/me', { fields: { name: 'Dina' }, visibleKeys: ['name'], updatedAt: minute(0) });
    assert.equal((await answer()).data.card.fields.name, 'Dina');

    answer = await hold(owner);
    await backend.services.accounts.setPlan(owner.user.email, 'paid');
    assert.equal((await answer()).data.plan, 'paid');
  });

  it("sleeps through another account's change and another device's sign-out", async () => {
    const [owner, stranger] = [await signUp(backend), await signUp(backend)];
    const answer = await hold(owner);
    await stranger.push([contact('Theirs')]);
    await clientOf(backend, (await owner.signIn(owner.user.email)).data.token).http.post('/auth/sign-out');
    await sleep(100);
    await owner.push([contact('Mine')]);
    assert.deepEqual(namesIn(await answer()), ['Mine']);
  });

  for (const [event, cause] of Object.entries({
    'a sign-out': ({ http }) => http.post('/auth/sign-out'),
    'a password change': ({ http }) => http.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another one' }),
    'a deletion': ({ http }) => http.delete('/account'),
  })) {
    it(`ends on ${event}`, async () => {
      const owner = await signUp(backend);
      const answer = await hold(owner);
      await cause(owner);
      assertRefused(await answer(), 401, 'unauthorized');
    });
  }

  it('is one of a bounded number, and gives up its place when the caller hangs up', async () => {
    const owner = await signUp(backend);
    const { cursor: since } = (await owner.pull()).data;
    const callers = Array.from({ length: MOST_WAITS_PER_ACCOUNT + 1 }, () => new AbortController());
    const waits = callers.map(({ signal }) => owner.http.get('/sync/pull', { params: { since, wait: 55 }, signal }));
    assertRefused(await Promise.race(waits), 429, 'rate_limited');
    assert.equal((await owner.push([])).status, 200);
    for (const caller of callers) caller.abort();
    await Promise.allSettled(waits);
    let tries = 100;
    while (--tries && (await owner.pull({ since, wait: 0.01 })).status !== 200) await sleep(50);
    assert.ok(tries);
  });
});

onEachDatabase('A pull that waits, among processes', (backend, kind) => {
  it('hears of a push to another server', async (t) => {
    const second = await startServer(backend.storage.env);
    t.after(second.stop);
    const owner = await signUp(backend);
    const answer = await hold(owner);
    await clientOf(second, owner.token).push([contact('Elsewhere')]);
    assert.deepEqual(namesIn(await answer()), ['Elsewhere']);
  });

  it("hears of an operator's command", async () => {
    const owner = await signUp(backend);
    const answer = await hold(owner);
    await operatorOf(backend.storage.env).run(['reset-password', owner.user.email], 'another one\n');
    assertRefused(await answer(), 401, 'unauthorized');
  });

  it('is answered on SIGTERM', async () => {
    const answer = await hold(await signUp(backend));
    const exit = backend.server.kill('SIGTERM');
    assert.deepEqual([(await answer()).status, await exit], [200, 0]);
    await backend.server.restart();
  });

  if (kind !== 'PostgreSQL') return;

  it('hears of what happened while its server had lost the connection on which it listens', async () => {
    const owner = await signUp(backend);
    const answer = await hold(owner);
    const { rowCount } = await administer(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${backend.storage.name}' and query like 'listen%'`,
    );
    assert.equal(rowCount, 1);
    await backend.services.accounts.setPlan(owner.user.email, 'paid');
    assert.equal((await answer()).data.plan, 'paid');
  });
});

it("waits on the fake's clock, for 55 s at most, and ends on a restore and on closing", async () => {
  const clock = createVirtualTime();
  const fake = await createFakeBackend({ clock });
  const owner = await signUp(fake);
  const { cursor: since } = (await owner.pull()).data;
  for (const end of [() => clock.advance(1), async () => fake.restore(await fake.snapshot()), fake.close]) {
    let status = HELD;
    const answer = owner.pull({ since, wait: 3600 }).then((response) => (status = response.status));
    await clock.advance(54_999);
    assert.equal(status, HELD);
    await end();
    assert.equal(await answer, 200);
  }
});
