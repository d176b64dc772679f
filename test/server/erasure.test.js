import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../../server/db/index.js';
import { onEachDatabase, PASSWORD, signUp } from '../support/backends.js';
import { contact, contacts, edit, minute, removal } from '../support/changes.js';
import { startServer } from '../support/serverProcess.js';

const MARKER = 'zanzibar';
const filesHolding = ({ dataDir }, text) =>
  readdirSync(dataDir).filter((name) => readFileSync(join(dataDir, name)).includes(text));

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
  assert.deepEqual(filesHolding(server, MARKER), []);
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
  for (let tries = 0; tries < 100 && filesHolding(server, MARKER).length; tries++) await sleep(100);
  assert.deepEqual(filesHolding(server, MARKER), []);
});

onEachDatabase('Deleting an account', (backend) => {
  it('leaves no row of it', async () => {
    const { http, push } = await signUp(backend);
    await push([contact()]);
    const tables = ['accounts', 'sessions', 'commits', 'records'];
    const counts = () =>
      Promise.all(tables.map(async (table) => (await backend.database.query.selectFrom(table).selectAll().execute()).length));
    assert.deepEqual(await counts(), [1, 1, 2, 1]);
    await http.delete('/account');
    assert.deepEqual(await counts(), [0, 0, 0, 0]);
  });
});
