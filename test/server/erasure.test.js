import assert from 'node:assert/strict';
import { copyFileSync, cpSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../../server/db/index.js';
import { onEachDatabase, PASSWORD, signUp } from '../support/backends.js';
import { contact, contacts, edit, minute, removal } from '../support/changes.js';
import { startServer } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';

const MARKER = 'zanzibar';
const filesHolding = ({ dataDir }, text) =>
  readdirSync(dataDir).filter((name) => readFileSync(join(dataDir, name)).includes(text));

async function until(isSo) {
  for (let tries = 0; tries < 600 && !(await isSo()); tries++) await sleep(50);
  assert.ok(await isSo());
}
const untilErased = (server) => until(() => !filesHolding(server, MARKER).length);

async function paidServer(t) {
  const server = await startServer({ DEFAULT_PLAN: 'paid' });
  t.after(server.stop);
  return server;
}

it("erases a deleted account's text from the SQLite files, after edits have moved it between pages", async (t) => {
  const server = await paidServer(t);
  const leaving = await signUp(server, { email: `${MARKER}@fair.example`, displayName: MARKER });
  const staying = await signUp(server);
  const [theirs, others] = [contacts(400), contacts(400)];
  for (let round = 0; round < 6; round++) {
    const rewrite = (people, word) =>
      people.map((person, index) =>
        (index + round) % 11
          ? edit(
              person,
              { name: word, notes: word.repeat(((index * 37 + round * 101) % 97) ** (index % 50 ? 1 : 1.5)) },
              { updatedAt: minute(round) },
            )
          : removal(person, { updatedAt: minute(round) }),
      );
    for (let from = 0; from < 400; from += 10) {
      await leaving.push(rewrite(theirs, MARKER).slice(from, from + 10));
      await staying.push(rewrite(others, 'kathmandu').slice(from, from + 10));
    }
  }
  await leaving.http.put('/cards/me', { fields: { name: MARKER }, visibleKeys: ['name'], updatedAt: minute(0) });
  assert.notDeepEqual(filesHolding(server, MARKER), []);

  assert.equal((await leaving.http.delete('/account')).status, 204);
  await untilErased(server);
  assert.equal((await staying.pull()).data.records.length, 400);
  assert.deepEqual(filesHolding(server, PASSWORD), []);
  assert.equal(statSync(sqliteFile(server.dataDir)).mode & 0o077, 0);
});

it('erases it once a backup that was under way has ended', async (t) => {
  const server = await paidServer(t);
  const leaving = await signUp(server);
  await leaving.push([contact(MARKER)]);
  const backup = new Sqlite(sqliteFile(server.dataDir)).exec('begin; select count(*) from records');
  assert.equal((await leaving.http.delete('/account')).status, 204);
  backup.close();
  await untilErased(server);
});

it('erases it at the next start if it was killed first', async (t) => {
  const server = await paidServer(t);
  const leaving = await signUp(server);
  await leaving.push([contact(MARKER)]);
  const backup = new Sqlite(sqliteFile(server.dataDir), { readonly: true }).exec('begin; select count(*) from records');
  await leaving.http.delete('/account');
  await server.kill();
  backup.close();
  assert.notDeepEqual(filesHolding(server, MARKER), []);
  await server.restart();
  await untilErased(server);
});

it('erases what release 1.0 left of a deletion and of a restore when it was killed', async (t) => {
  const storage = await createTestDatabase('SQLite');
  const { DATA_DIR: dataDir } = storage.env;
  const released = new URL('../formats/v1/server.sqlite', import.meta.url);
  copyFileSync(released, sqliteFile(dataDir));
  cpSync(released, join(dataDir, 'restoring-Ab12Cd', 'server.sqlite'));
  // Without secure_delete, a page's first cell becomes part of its unused gap.
  new Sqlite(sqliteFile(dataDir))
    .exec(`insert into settings values ('x', '${MARKER.repeat(9)}'); delete from settings where name = 'x'`)
    .close();
  assert.ok(readFileSync(sqliteFile(dataDir)).includes(MARKER));

  const server = await startServer(storage.env);
  t.after(() => server.stop().then(storage.drop));
  assert.ok(!readdirSync(dataDir).includes('restoring-Ab12Cd'));
  await untilErased(server);
});

onEachDatabase(
  'Deleting an account',
  (backend) => {
    const tables = ['accounts', 'sessions', 'commits', 'records'];
    const counts = () =>
      Promise.all(tables.map(async (table) => (await backend.database.query.selectFrom(table).selectAll().execute()).length));
    const untilEmpty = () => until(async () => (await counts()).every((count) => !count));

    it('leaves no row of it', async () => {
      const { http, push } = await signUp(backend);
      await push([contact()]);
      assert.deepEqual(await counts(), [1, 1, 2, 1]);
      await http.delete('/account');
      await untilEmpty();
    });

    it('ends it at once, while its records wait for whichever process comes next', async () => {
      const { accounts } = backend.services;
      const { http, push, user } = await signUp(backend);
      for (let round = 0; round < 3; round++) await push(contacts(1000));
      await accounts.remove(user);
      assert.equal((await http.get('/me')).data.accountDeleted, true);
      assert.deepEqual(await accounts.list(), []);
      await assert.rejects(accounts.create({ email: user.email, password: PASSWORD }, 'free', user.id), /still being erased/);
      await accounts.remove((await signUp(backend, { email: user.email })).user);
      assert.equal((await counts()).at(-1), 3000);
      await backend.server.restart();
      await untilEmpty();
    });
  },
  { DEFAULT_PLAN: 'paid' },
);
