import { randomUUID } from 'node:crypto';
import { openLocalDatabase } from '#db/index.js';
import { createApi } from '#services/api.js';
import { createSyncEngine, systemClock } from '#sync/engine.js';
import { PASSWORD } from '../support/backends.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';

/** The app's own database and sync engine, on a real server. */
export async function createDevice({ url: server }) {
  const database = await openLocalDatabase(openNodeSqlite(), { clock: systemClock, newId: randomUUID });
  const items = new Map();
  const storage = { getItem: async (key) => items.get(key) ?? null, setItem: async (key, value) => items.set(key, value) };
  return {
    async signIn(email) {
      const { token, user } = await createApi({ server }).auth.signIn({ email, password: PASSWORD });
      const account = await database.openAccount(server, user);
      const engine = createSyncEngine({ account, api: createApi({ server, token }), storage });
      return {
        user,
        sync: engine.syncNow,
        addContact: (name) => account.save([{ entity: 'contact', id: randomUUID(), original: null, fields: { name } }]),
      };
    },
  };
}
