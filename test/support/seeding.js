// Sets up and reads back an account from outside the app, as another device would.
import { randomUUID } from 'node:crypto';
import { LIMITS } from '#common/limits.js';
import { createApi } from '#services/api.js';

export const PASSWORD = 'correct horse';

/** Like Math.random, and the same for the same seed. */
export function seededRandom(seed) {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  };
}

/** A record for `seed`, which is also the Edit that adds it. */
export const record = (entity, fields, id = randomUUID()) => ({ entity, id, original: null, fields });

/** Makes an account on `{ server, adapter? }`. */
export async function createAccount(connection, email = `${randomUUID().slice(0, 8)}@buyer.example`) {
  const { token, user } = await createApi(connection).auth.signUp({ email, password: PASSWORD });
  const api = createApi({ ...connection, token });
  return {
    email,
    token,
    user,
    api,

    /** Writes whole records, `{ entity, id, fields }`, or deletes them with `{ entity, id, remove: true }`. */
    async seed(records) {
      for (let start = 0; start < records.length; start += LIMITS.changesPerPush) {
        const updatedAt = new Date().toISOString();
        const changes = records
          .slice(start, start + LIMITS.changesPerPush)
          .map(({ entity, id, fields, remove }) => ({
            entity,
            entityId: id,
            op: remove ? 'delete' : 'upsert',
            updatedAt,
            payload: fields,
          }));
        const { results } = await api.sync.push({ changes, since: null, maxBytes: 1 });
        const refused = results.find(({ status }) => status !== 'applied');
        if (refused) throw new Error(`Seeding was refused: ${JSON.stringify(refused)}`);
      }
    },

    /** The server's live records of one entity. */
    async stored(entity) {
      const live = new Map();
      for (let page = { cursor: null, hasMore: true }; page.hasMore;) {
        page = await api.sync.pull({ since: page.cursor });
        for (const pulled of page.records.filter((one) => one.entity === entity)) live.set(pulled.entityId, pulled.payload);
      }
      return [...live].filter(([, payload]) => payload).map(([id, payload]) => ({ ...payload, id }));
    },
  };
}
