// One round trip: a batch goes up, and a page comes down with its results.
import { PROTOCOL } from '#common/sync/protocol.js';
import { storeAnswer } from '#db/answers.js';
import { createCursor } from './cursor.js';
import { MOST_BYTES } from './linkGauge.js';

// Under the minute after which proxies give up on a silent request.
const WAIT_SECONDS = 55;
// This device's own push ends its wait too, with a page that is thrown away.
const WAIT_BYTES = 30_000;

/** A Change in the shape of a push. */
const toPushed = ({ entity, id, payload, deleted, updatedAt, seq, baseUpdatedAt, before, replaces, lostSince }) => ({
  entity,
  entityId: id,
  op: deleted ? 'delete' : 'upsert',
  updatedAt,
  ...(!deleted && { payload }),
  seq,
  baseUpdatedAt,
  before,
  replaces,
  ...(lostSince && { lostSince }),
});

/** `storage` is AsyncStorage, or anything with its `getItem` and `setItem`. */
export function createExchange({ account, api, storage, clock }) {
  const cursor = createCursor(account, storage);

  async function position(maxBytes) {
    const since = await cursor.read();
    return {
      protocol: PROTOCOL,
      since,
      ...(account.seen !== since && { seen: account.seen }),
      ...(maxBytes < MOST_BYTES && { maxBytes }),
    };
  }

  return {
    async send(batch, maxBytes) {
      const from = await position(maxBytes);
      return batch.length
        ? api.sync.push({ deviceId: account.deviceId, ...from, changes: batch.map(toPushed) })
        : api.sync.pull(from);
    },

    /** A pull that the server holds until there is news. */
    wait: async (signal) => api.sync.wait({ ...(await position(WAIT_BYTES)), wait: WAIT_SECONDS }, signal),

    async store(batch, answer) {
      await storeAnswer(account, batch, answer, clock.now());
      await cursor.write(answer.cursor);
    },
  };
}
