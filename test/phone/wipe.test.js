import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { openLocalDatabase } from '#db/index.js';
import { systemClock } from '#sync/engine.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';
import { show } from '../support/samples.js';

const open = (sqlite) => openLocalDatabase(sqlite, { clock: systemClock, newId: randomUUID });
const holds = (folder, text) => readdirSync(folder).some((file) => readFileSync(join(folder, file)).includes(text));

test('a wipe that is killed straight after its commit leaves no text once the app has started again', async (t) => {
  const root = mkdtempSync(join(tmpdir(), 'trade-show-wipe-'));
  t.after(() => rmSync(root, { recursive: true }));
  const [running, killed] = [join(root, 'running'), join(root, 'killed')];
  mkdirSync(running);
  const sqlite = openNodeSqlite(join(running, 'contacts.db'));
  const database = await open(sqlite);
  const account = await database.openAccount('https://contacts.example', { id: 'anna', plan: 'paid' });
  await account.save([show({ name: 'Secret Fair' })]);

  const { execAsync } = sqlite;
  sqlite.execAsync = (text) => execAsync(text).then(() => text === 'COMMIT' && cpSync(running, killed, { recursive: true }));
  await database.removeAccount(account.id);
  assert.deepEqual([holds(running, 'Secret Fair'), holds(killed, 'Secret Fair')], [false, true]);

  const restarted = await open(openNodeSqlite(join(killed, 'contacts.db')));
  assert.equal(holds(killed, 'Secret Fair'), false);
  await Promise.all([database.close(), restarted.close()]);
});
