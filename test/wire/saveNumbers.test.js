import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { openLocalDatabase } from '#db/index.js';
import { acknowledge, readChanges } from '#db/pendingChanges.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';

async function saveAt(now, source) {
  const sqlite = openNodeSqlite(source);
  const database = await openLocalDatabase(sqlite, { clock: { now: () => now }, newId: randomUUID });
  const account = await database.openAccount('server', { id: 'user', plan: 'paid' });
  await account.save([{ entity: 'contact', id: randomUUID(), original: null, fields: { name: 'Sample Person' } }]);
  const changes = await account.connection.read((sql) => readChanges(sql, account, { status: 'queued' }));
  return { sqlite, database, account, changes, seq: changes.at(-1).seq };
}

const BEFORE_RESTART = {
  'still queued': () => {},
  acknowledged: ({ account, changes }) => account.connection.write((sql) => acknowledge(sql, account, changes)),
  'removed with its account': ({ database, account }) => database.removeAccount(account.id),
};

describe("A save's seq rises across a restart with the clock set back", () => {
  for (const [name, step] of Object.entries(BEFORE_RESTART)) {
    it(`when the last change was ${name}`, async () => {
      const first = await saveAt(5000);
      await step(first);
      const second = await saveAt(1000, first.sqlite.database.serialize());
      assert.deepEqual([first.seq, second.seq], [5000, 5001]);
    });
  }
});
