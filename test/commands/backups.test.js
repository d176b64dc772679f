// Backup and restore, beside a server that keeps running.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { watch } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../../server/db/index.js';
import { pinnedVersions } from '../formats/pinned.js';
import { assertRefused, clientOf, PASSWORD, signUp } from '../support/backends.js';
import { contact, contacts, edit, namesIn, pullAll } from '../support/changes.js';
import { CLI, operatorOf } from '../support/operator.js';
import { PASSWORD as PINNED_PASSWORD } from '../support/seeding.js';
import { envWith, startServer } from '../support/serverProcess.js';
import { createDevice } from './device.js';

async function setUp(t) {
  const server = await startServer({ DEFAULT_PLAN: 'paid' });
  const folder = await mkdtemp(join(tmpdir(), "trade-show's backups "));
  t.after(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));
  const owner = await signUp(server);
  await owner.push([contact('Before')]);
  return { server, folder, owner, file: join(folder, 'backup.sqlite'), operator: operatorOf({ DATA_DIR: server.dataDir }) };
}

function inDatabase(file, work) {
  const database = new Sqlite(file);
  const result = work(database);
  database.close();
  return result;
}

it('backs up whole pushes while they arrive, to a private file that it never overwrites', async (t) => {
  const { folder, owner, operator } = await setUp(t);
  let isDone = false;
  const backup = operator.run(['backup', folder]).finally(() => (isDone = true));
  while (!isDone) assert.equal((await owner.push(contacts(10))).status, 200);

  const [, file] = /Backed up to (.*)/.exec(await backup);
  assert.equal(inDatabase(file, (copy) => copy.prepare('select count(*) from records').pluck().get()) % 10, 1);
  if (process.platform !== 'win32') assert.equal((await stat(file)).mode & 0o777, 0o600);
  await operator.isRefused(['backup', file], /already exists/);
  await operator.isRefused(['backup', join(folder, 'missing', 'file')], /no folder/);
  await operatorOf({ DATA_DIR: join(folder, 'wrong') }).isRefused(['backup', folder], /no database/);
});

it('backs up no file that is empty or damaged', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'trade-show-data-'));
  t.after(() => rm(folder, { recursive: true }));
  for (const content of ['', 'name,email\n'.repeat(100)]) {
    await writeFile(sqliteFile(folder), content);
    await operatorOf({ DATA_DIR: folder }).isRefused(['backup', folder], /empty or damaged/);
  }
  assert.deepEqual(await readdir(folder), ['server.sqlite']);
});

it('keeps nothing of a restore that was killed', async (t) => {
  const { server, file, owner, operator } = await setUp(t);
  for (let round = 0; round < 4; round++)
    await owner.push(contacts(300).map((person) => edit(person, { notes: 'n'.repeat(20_000) })));
  await operator.run(['backup', file]);
  const restoring = spawn(process.execPath, [CLI, 'restore', file], {
    env: envWith({ DATA_DIR: server.dataDir }),
    cwd: tmpdir(),
  });
  const watcher = watch(server.dataDir, (_kind, name) => name.endsWith('.partial') && restoring.kill('SIGKILL'));
  await once(restoring, 'close');
  watcher.close();
  const others = async () => (await readdir(server.dataDir)).filter((name) => !name.startsWith('server.sqlite'));
  assert.notDeepEqual(await others(), []);
  await owner.http.delete('/account');
  for (let tries = 0; tries < 600 && (await others()).length; tries++) await sleep(50);
  assert.deepEqual(await others(), []);
});

it("brings release 1.0's backup up to date under a running server", async (t) => {
  const { server, file, operator } = await setUp(t);
  const { read, expected } = pinnedVersions()[0];
  await writeFile(file, read('server.sqlite'));
  await operator.run(['restore', file]);
  const { token } = (await clientOf(server).signIn(expected.session.user.email, PINNED_PASSWORD)).data;
  assert.equal((await clientOf(server, token).http.get('/export')).data.contact.length, expected.server.contact.length);
  assert.match(await operator.run(['list-accounts']), / [1-9]\d{3,} +20/);
});

it('restores under a running server, and the restore can itself be undone', async (t) => {
  const { server, file, owner, operator } = await setUp(t);
  await operator.run(['backup', file]);
  const { head } = (await owner.push([contact('After')])).data;

  const [, replaced] = /is in (.*); delete/.exec(await operator.run(['restore', file]));
  assertRefused(await owner.pull({ since: head }), 410, 'cursor_unknown');
  await owner.push([contact('Later')]);
  await server.kill();
  await server.restart();
  assert.deepEqual(namesIn(await owner.pull()), ['Before', 'Later']);

  await operator.run(['restore', replaced]);
  assert.deepEqual(namesIn(await owner.pull()), ['Before', 'After']);
});

it('waits for a write that is under way', async (t) => {
  const { server, file, owner, operator } = await setUp(t);
  await operator.run(['backup', file]);
  await owner.push([contact('After')]);
  const writer = new Sqlite(sqliteFile(server.dataDir));
  const watcher = watch(server.dataDir);
  // The copy of the present data is the last step before the restore writes.
  watcher.on('change', (_kind, name) => name.startsWith('before-restore') && watcher.close());
  const restored = operator.run(['restore', file]);
  await once(watcher, 'close');
  writer.exec('begin immediate');
  await sleep(500);
  writer.exec('commit').close();
  await restored;
  assert.deepEqual(namesIn(await owner.pull()), ['Before']);
});

it("restores another machine's backup, whose sessions then work here", async (t) => {
  const [old, fresh] = await Promise.all([setUp(t), setUp(t)]);
  await old.operator.run(['backup', old.file]);
  await fresh.operator.run(['restore', old.file]);
  const { token } = (await clientOf(fresh.server).signIn(old.owner.user.email)).data;
  assert.deepEqual(namesIn(await clientOf(fresh.server, old.owner.token).pull()), ['Before']);
  await fresh.server.restart();
  assert.deepEqual(namesIn(await clientOf(fresh.server, token).pull()), ['Before']);

  const empty = operatorOf({ DATA_DIR: join(old.folder, 'new') });
  await empty.run(['restore', old.file]);
  assert.ok((await empty.run(['list-accounts'])).includes(old.owner.user.email));
});

it('refuses what is no backup, a damaged one and a newer one, and changes nothing', async (t) => {
  const { server, folder, file, owner, operator } = await setUp(t);
  await operator.run(['backup', file]);
  await owner.push([contact('After')]);
  const [text, empty, foreign, cut] = ['text', 'empty', 'foreign', 'cut'].map((name) => join(folder, name));
  await writeFile(text, 'name,email\n'.repeat(100));
  await writeFile(empty, '');
  inDatabase(foreign, (other) => other.exec('create table accounts (id)'));
  await writeFile(cut, await readFile(file));
  await truncate(cut, (await stat(file)).size / 2);
  inDatabase(file, (newer) => newer.exec("insert into kysely_migration values ('999-newer', '2999-01-01T00:00:00.000Z')"));

  for (const bad of [text, empty, foreign, cut]) await operator.isRefused(['restore', bad], /not a backup/);
  await operator.isRefused(['restore', file], /newer release/);
  await operator.isRefused(['restore', join(folder, 'missing')], /no file/);
  assert.deepEqual(namesIn(await owner.pull()), ['Before', 'After']);
  assert.deepEqual(await readdir(server.dataDir), ['server.sqlite', 'server.sqlite-shm', 'server.sqlite-wal']);
});

it('heals from its device an account that was made after the backup and is recreated with its id', async (t) => {
  const { server, file, operator } = await setUp(t);
  await operator.run(['backup', file]);
  const { email, id } = (await signUp(server)).user;
  const device = await createDevice(server);
  const before = await device.signIn(email);
  await before.addContact('Synced once');
  await before.sync();

  await operator.run(['restore', file]);
  assert.equal((await before.sync()).error.code, 'unauthorized');
  await operator.run(['create-account', email, '--id', id], PASSWORD);
  await (await device.signIn(email)).sync();

  const { records } = await pullAll(clientOf(server, (await clientOf(server).signIn(email)).data.token));
  assert.deepEqual(
    records.map(({ payload }) => payload.name),
    ['Synced once'],
  );
});
