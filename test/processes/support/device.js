// The app's database, API client and engine in Node, with the real clock and real HTTP.
import { randomUUID } from 'node:crypto';
import { openLocalDatabase } from '#db/index.js';
import { createApi } from '#services/api.js';
import { createSyncEngine, systemClock } from '#sync/engine.js';
import { openNodeSqlite } from '#test/support/nodeSqlite.js';

export const newContacts = (count, fields) =>
  Array.from({ length: count }, () => ({
    entity: 'contact',
    id: randomUUID(),
    original: null,
    fields: { name: 'Person', ...fields },
  }));

export async function openDevice(server, { token, user }, sqlite = openNodeSqlite()) {
  const database = await openLocalDatabase(sqlite, { clock: systemClock, newId: randomUUID });
  const account = await database.openAccount(server, user);
  const settings = new Map();
  const storage = { getItem: async (key) => settings.get(key) ?? null, setItem: async (key, value) => settings.set(key, value) };
  const engine = createSyncEngine({ account, api: createApi({ server, token }), storage });
  const column = (text) => sqlite.database.prepare(text).pluck().all();
  return {
    save: account.save,
    sync: engine.syncNow,
    close: database.close,
    column,
    idsOf: (entity) => column(`SELECT id FROM records WHERE entity = '${entity}' AND NOT deleted ORDER BY id`),
    pendingIds: () => column('SELECT entity_id FROM pending_changes ORDER BY entity_id'),
  };
}
