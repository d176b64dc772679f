// The server as a process: starting, stopping, and sharing or losing its database.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { version } from '../../server/release.js';
import { assertRefused, clientOf, onEachDatabase, signUp } from '../support/backends.js';
import { contact, contacts, edit, minute, namesIn, pullAll } from '../support/changes.js';
import { startServer } from '../support/serverProcess.js';
import { administer, createTestDatabase } from '../support/testDatabase.js';

it('names a bad setting and does not start', async () => {
  for (const [name, value] of Object.entries({
    PORT: 'http',
    DEFAULT_PLAN: 'gold',
    SIGN_UP: 'no',
    FREE_QUOTA_MB: '20 MB',
    PLANS_URL: 'javascript:alert(1)',
    DATABASE_URL: 'mysql://x',
    TRUST_PROXY: 'true',
  })) {
    await assert.rejects(startServer({ [name]: value }), new RegExp(`code 1: The server could not start. ${name} must`));
  }
});

it('tells anyone its release, where plans are managed and whom to ask', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const about = async () => (await fetch(`${server.url}/about`)).json();
  assert.deepEqual(await about(), { version, plansUrl: null, contact: null });
  await server.restart({ PLANS_URL: 'https://fair.example/plans', CONTACT: ' Mei in IT ' });
  assert.deepEqual(await about(), { version, plansUrl: 'https://fair.example/plans', contact: 'Mei in IT' });
});

onEachDatabase(
  'Running',
  (backend, kind) => {
    it('keeps sessions and acknowledged changes through a kill', async () => {
      const owner = await signUp(backend);
      const { head } = (await owner.push([contact('Kept')])).data;
      await backend.server.kill();
      await backend.server.restart();
      assert.deepEqual(namesIn(await owner.pull({ seen: head })), ['Kept']);
    });

    it('finishes a request under way on SIGTERM, and exits with 0', async () => {
      const { token } = await signUp(backend);
      const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', Expect: '100-continue' };
      const slow = request(`${backend.url}/sync/push`, { method: 'POST', headers });
      await once(slow, 'continue');
      const exit = backend.server.kill('SIGTERM');
      await sleep(200);
      const [response] = await once(slow.end(JSON.stringify({ changes: [contact()] })), 'response');
      assert.deepEqual([response.resume().statusCode, await exit], [200, 0]);
      await backend.server.restart();
    });

    it("waits for another process's write", async () => {
      const owner = await signUp(backend);
      let pushed;
      await backend.database.write(async (transaction) => {
        await transaction.updateTable('accounts').set({ plan: 'free' }).where('id', '=', owner.user.id).execute();
        pushed = owner.push([contact()], { since: null });
        await sleep(300);
      });
      assert.deepEqual([(await pushed).status, (await pushed).data.plan], [200, 'free']);
    });

    it('starts twice at once on a new database, and a reader misses nothing that both write', async (t) => {
      const storage = await createTestDatabase(kind);
      const servers = await Promise.all([1, 2].map(() => startServer({ ...storage.env, DEFAULT_PLAN: 'paid' })));
      t.after(() => Promise.all(servers.map(({ stop }) => stop())).then(storage.drop));
      const { token } = await signUp(servers[0]);
      const clients = servers.map((server) => clientOf(server, token));
      const busy = contact('Busy');
      await clients[0].push([busy]);

      let isWriting = true;
      const writing = Promise.all(
        [...clients, ...clients].map(async ({ push }) => {
          const deviceId = randomUUID();
          for (let round = 1; round <= 15; round++) {
            assert.equal(
              (await push([...contacts(2), edit(busy, { role: deviceId }, { updatedAt: minute(round) })], { deviceId })).status,
              200,
            );
          }
        }),
      ).finally(() => (isWriting = false));

      const seen = new Set();
      let since;
      for (let isLast = false; !isLast;) {
        isLast = !isWriting;
        const { records, cursor } = await pullAll(clients[1], { since, maxBytes: 3000 });
        for (const { entityId } of records) seen.add(entityId);
        since = cursor;
        assert.ok(namesIn(await clients[0].pull()).includes('Busy'), 'a whole page lacks a record that was being edited');
      }
      await writing;
      assert.equal(seen.size, 4 * 15 * 2 + 1);
    });

    it("refuses a newer release's database and leaves it as it is", async (t) => {
      const { query } = backend.database;
      await query.insertInto('kysely_migration').values({ name: '999-newer', timestamp: '2999-01-01T00:00:00.000Z' }).execute();
      t.after(() => query.deleteFrom('kysely_migration').where('name', '=', '999-newer').execute());
      const contents = () =>
        Promise.all(['kysely_migration', 'settings', 'accounts'].map((table) => query.selectFrom(table).selectAll().execute()));
      const before = await contents();
      await assert.rejects(startServer(backend.storage.env), /belongs to a newer release/);
      assert.deepEqual(await contents(), before);
    });

    it('logs a failure without the data, the address or the token', async (t) => {
      const owner = await signUp(backend);
      await sql`alter table records rename to private_name`.execute(backend.database.query);
      t.after(() => sql`alter table private_name rename to records`.execute(backend.database.query));
      assertRefused(await owner.http.post('/sync/push?Secret', { changes: [contact('Secret')] }), 500, 'server_error');
      await backend.server.restart();
      assert.match(backend.server.output(), /POST \/sync\/push failed/);
      for (const text of ['Secret', 'no such table', 'does not exist', owner.token, owner.user.email])
        assert.ok(!backend.server.output().includes(text), text);
    });

    if (kind !== 'PostgreSQL') return;

    it('answers 503 while the database is away, also in mid-transaction, and recovers', async () => {
      const owner = await signUp(backend);
      const { name } = backend.storage;
      await backend.database.write(async (transaction) => {
        await transaction.selectFrom('accounts').select('id').forUpdate().execute();
        const {
          rows: [{ pid }],
        } = await sql`select pg_backend_pid() as pid`.execute(transaction);
        const waiting = owner.push([contact('Cut off')]);
        await sleep(300);
        await administer(`alter database ${name} allow_connections false`);
        await administer(
          `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and pid <> ${pid}`,
        );
        assertRefused(await waiting, 503, 'unavailable');
      });
      for (const path of ['/health', '/me']) assertRefused(await owner.http.get(path), 503, 'unavailable');
      await administer(`alter database ${name} allow_connections true`);
      await owner.push([contact('Back')]);
      assert.deepEqual(namesIn(await owner.pull()), ['Back']);
    });
  },
  { DEFAULT_PLAN: 'paid' },
);
