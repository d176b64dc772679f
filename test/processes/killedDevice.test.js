import assert from 'node:assert/strict';
import { it } from 'node:test';
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { signUp, startRealBackend } from '../support/backends.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';
import { openDevice } from './support/device.js';

const SAVING_DEVICE = fileURLToPath(new URL('./support/savingDevice.js', import.meta.url));
// More than one save makes.
const CALLS = 7;

it('keeps every confirmed save, and no half of one, when the app gets SIGKILL at each point of a save', async (t) => {
  const backend = await startRealBackend('SQLite', { DEFAULT_PLAN: 'paid' });
  const folder = await mkdtemp(join(tmpdir(), 'trade-show-device-'));
  t.after(() => Promise.all([backend.close(), rm(folder, { recursive: true })]));
  const { token, user } = await signUp(backend);
  const session = { token, user };
  const file = join(folder, 'device.sqlite');

  const confirmed = [];
  for (let fatalCall = 1; fatalCall <= CALLS; fatalCall++) {
    const settings = JSON.stringify({ file, server: backend.url, session, fatalCall });
    const { signal, stdout, stderr } = spawnSync(process.execPath, [SAVING_DEVICE, settings], { encoding: 'utf8' });
    assert.equal(signal, 'SIGKILL', stderr);
    confirmed.push(...stdout.trim().split('\n'));
  }
  assert.ok(confirmed.length > 2 * CALLS, 'the kills must span a whole save');

  const device = await openDevice(backend.url, session, openNodeSqlite(file));
  const [contacts, meetings] = [device.idsOf('contact'), device.idsOf('meeting')];
  assert.deepEqual(device.column('PRAGMA integrity_check'), ['ok']);
  assert.deepEqual(
    confirmed.filter((id) => !contacts.includes(id)),
    [],
  );
  assert.equal(meetings.length, contacts.length);
  assert.deepEqual(device.pendingIds(), [...contacts, ...meetings].sort());

  const laptop = await openDevice(backend.url, session);
  await device.sync();
  await device.close();
  await laptop.sync();
  assert.deepEqual([laptop.idsOf('contact'), laptop.idsOf('meeting')], [contacts, meetings]);
});
