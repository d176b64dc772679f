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

  async function position(maxBytes, after) {
    const since = after ?? (await cursor.read());
    return {
      protocol: PROTOCOL,
      since,
      ...(!after && account.seen !== since && { seen: account.seen }),
      ...(maxBytes < MOST_BYTES && { maxBytes }),
    };
  }

  /**
   * A device that is too full for the page can still clear its queue. It keeps the server's head, so that a restore
   * would be noticed, and gives up its cursor, so that the pull starts again.
   */
  async function storeResultsAlone(batch, { card, ...answer }) {
    const results = { ...answer, records: [], cursor: answer.head, hasMore: true };
    await cursor.write('');
    await storeAnswer(account, batch, results, clock.now());
    return results;
  }

  return {
    /** The page follows the stored cursor, or `after`: that of a page which is still being stored. */
    async send(batch, maxBytes, after) {
      const from = await position(maxBytes, after);
      return batch.length
        ? api.sync.push({ deviceId: account.deviceId, ...from, changes: batch.map(toPushed) })
        : api.sync.pull(from);
    },

    /** A pull that the server holds until there is news. */
    wait: async (signal) => api.sync.wait({ ...(await position(WAIT_BYTES)), wait: WAIT_SECONDS }, signal),

    /** Resolves with what it stored of the answer. */
    async store(batch, answer) {
      try {
        await storeAnswer(account, batch, answer, clock.now());
      } catch (error) {
        if (!answer.records.length || !answer.results?.some(({ status }) => status !== 'superseded')) throw error;
        return storeResultsAlone(batch, answer);
      }
      await cursor.write(answer.cursor);
      return answer;
    },
  };
}
