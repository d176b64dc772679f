import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { decodeCard } from '#common/cards/scannedCard.js';
import { openLocalDatabase } from '#db/index.js';
import { createApi } from '#services/api.js';
import { systemClock } from '#sync/engine.js';
import { sqliteFile } from '../../server/db/index.js';
import { openDevice } from '../processes/support/device.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';
import { PASSWORD } from '../support/seeding.js';
import { startServer } from '../support/serverProcess.js';
import { pinnedVersions, readDevice, SERVER } from './pinned.js';

/** The actual value, less the fields that later releases have added. */
function trimTo(actual, expected) {
  if (typeof expected !== 'object' || !expected || !actual) return actual;
  if (Array.isArray(expected)) return actual.map((item, index) => trimTo(item, expected[index]));
  return Object.fromEntries(Object.keys(expected).map((name) => [name, trimTo(actual[name], expected[name])]));
}
const assertHolds = (actual, expected) => assert.deepEqual(trimTo(actual, expected), expected);

for (const { version, read, expected } of pinnedVersions()) {
  const { user } = expected.session;

  test(`${version}: a device database opens with its records, queue and drafts`, async () => {
    const database = await openLocalDatabase(openNodeSqlite(read('device.sqlite')), { clock: systemClock, newId: randomUUID });
    assertHolds(await readDevice(await database.openAccount(SERVER, user)), expected.device);
  });

  test(`${version}: a server database opens whole, and takes that device's queue without a conflict`, async (t) => {
    const dataDir = await mkdtemp(join(tmpdir(), 'trade-show-pinned-'));
    await writeFile(sqliteFile(dataDir), read('server.sqlite'));
    const server = await startServer({ DATA_DIR: dataDir });
    t.after(() => server.stop().then(() => rm(dataDir, { recursive: true })));
    const { token } = await createApi({ server: server.url }).auth.signIn({ email: user.email, password: PASSWORD });
    const exported = async () => (await fetch(`${server.url}/export`, { headers: { Authorization: `Bearer ${token}` } })).json();
    assertHolds(await exported(), expected.server);

    const sqlite = openNodeSqlite(read('device.sqlite'));
    // The device knew its server at another address.
    sqlite.database.prepare('UPDATE accounts SET server = ?').run(server.url);
    const device = await openDevice(server.url, { token, user }, sqlite);
    assert.equal((await device.sync()).error, null);
    assert.deepEqual(device.pendingIds(), []);
    const { contact, replacedVersion } = await exported();
    assert.deepEqual(contact.map(({ name, notes }) => [name, notes]).sort(), [
      ['Added offline', null],
      ['Inês Silva', 'Edited offline'],
    ]);
    assertHolds(replacedVersion, expected.server.replacedVersion);
  });

  test(`${version}: a card is read`, () => {
    assertHolds(decodeCard(read('card.txt').toString()), { cardToken: user.cardToken, fields: expected.cardFields });
  });
}
