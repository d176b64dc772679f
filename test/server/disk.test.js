// A disk that is full, and a database file that goes away.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { sqliteFile } from '../../server/db/index.js';
import { watchingRoom } from '../../server/db/room.js';
import { assertRefused, signUp, startRealBackend } from '../support/backends.js';
import { contact, namesIn, upsert } from '../support/changes.js';
import { operatorOf } from '../support/operator.js';
import { startServer } from '../support/serverProcess.js';
import { administer, DATABASE_KINDS } from '../support/testDatabase.js';

const large = () => Array.from({ length: 50 }, () => upsert('contact', { name: 'Large', notes: 'n'.repeat(20_000) }));

async function setUp(t) {
  const server = await startServer({ DEFAULT_PLAN: 'paid' });
  t.after(server.stop);
  const owner = await signUp(server);
  await owner.push([contact('Before')]);
  return { server, owner, file: sqliteFile(server.dataDir) };
}

async function assertFullThenWell(owner, makeRoom) {
  const refused = await owner.push(large());
  assertRefused(refused, 503, 'unavailable');
  assert.match(refused.data.message, /disk may be full/);
  assertRefused(await owner.http.get('/health'), 503, 'unavailable');
  assert.deepEqual(namesIn(await owner.pull()), ['Before']);
  await makeRoom();
  assert.equal((await owner.http.get('/health')).status, 200);
  assert.equal((await owner.push(large())).status, 200);
}

it(
  'answers 503 to writes and to /health while its files cannot grow',
  { skip: spawnSync('prlimit').error && 'needs prlimit' },
  async (t) => {
    const { server, owner } = await setUp(t);
    const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    limitFiles(600_000);
    await assertFullThenWell(owner, () => limitFiles('unlimited'));
  },
);

it('does the same while PostgreSQL reports a full disk', { skip: !DATABASE_KINDS.includes('PostgreSQL') }, async (t) => {
  const backend = await startRealBackend('PostgreSQL', { DEFAULT_PLAN: 'paid' });
  t.after(backend.close);
  const owner = await signUp(backend);
  await owner.push([contact('Before')]);
  const run = (statement) => administer(statement, backend.storage.env.DATABASE_URL);
  await run(`create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_room before insert on records execute function no_room();
    create trigger no_room before insert on settings execute function no_room()`);
  await assertFullThenWell(owner, () => run('drop function no_room cascade'));
});

it('is unhealthy before any write fails, once the largest push would not fit', async () => {
  await assert.rejects(watchingRoom({ freeBytes: () => 8_000_000 }).checkRoom(), { code: 'ENOSPC' });
  await watchingRoom({ freeBytes: () => 9_000_000 }).checkRoom();
});

it('acknowledges nothing while its file is elsewhere, and goes on when it is back', async (t) => {
  const { owner, file } = await setUp(t);
  renameSync(file, `${file}.aside`);
  assertRefused(await owner.push([contact('Nowhere')]), 503, 'unavailable');
  assertRefused(await owner.http.get('/health'), 503, 'unavailable');
  renameSync(`${file}.aside`, file);
  assert.deepEqual(namesIn(await owner.pull()), ['Before']);
});

for (const what of ['file', 'folder']) {
  it(`serves what was restored after its ${what} was deleted`, async (t) => {
    const { server, owner, file } = await setUp(t);
    const operator = operatorOf({ DATA_DIR: server.dataDir });
    const backup = join(server.dataDir, '..', 'backup.sqlite');
    await operator.run(['backup', backup]);
    await owner.push([contact('After')]);
    rmSync(what === 'file' ? file : server.dataDir, { recursive: true });

    await operator.run(['restore', backup]);
    await owner.push([contact('Later')]);
    assert.deepEqual(namesIn(await owner.pull()), ['Before', 'Later']);
    await server.kill();
    await server.restart();
    assert.deepEqual(namesIn(await owner.pull()), ['Before', 'Later']);
  });
}
