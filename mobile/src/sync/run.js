// One sync: its phases, over and over, until none has anything left to do.
import { nextBatch, noteFailure, requeue, setAside, sizeOf } from '#db/outbox.js';
import { queuedCard } from '#db/ownCard.js';
import { doubtEverything } from '#db/restore/doubt.js';
import { sendCard } from './card.js';
import { createExchange } from './exchange.js';

const MOST_BYTES = 1_000_000;
const LEAST_BYTES = 2000;

/**
 * Gives `run({ onProgress, isStopped, countsAsFailure })`, which rejects with the error that ended it early.
 * `storage` is AsyncStorage, or anything with its `getItem` and `setItem`.
 */
export function createRunner({ account, api, storage, clock }) {
  const exchange = createExchange({ account, api, storage, clock });
  let maxBytes = MOST_BYTES;

  function halve(batch) {
    const sentBytes = batch.reduce((sum, change) => sum + sizeOf(change), 0);
    maxBytes = Math.floor(Math.min(maxBytes, batch.length > 1 ? sentBytes : maxBytes) / 2);
  }

  return async function run({ onProgress = () => {}, isStopped = () => false, countsAsFailure = () => true } = {}) {
    const progress = { sent: 0, received: 0 };
    let isPulled = false;
    let hasRequeued = false;

    /** Deals with an error if the sync can go straight on, and throws it if not. `refusals` blame the one change sent. */
    async function overcome(error, changes, refusals) {
      if (error.code === 'cursor_unknown' && account.seen) {
        hasRequeued = false;
        return doubtEverything(account);
      }
      if (error.code === 'too_large' && changes.length > 1) return halve(changes);
      if (changes.length === 1 && refusals.includes(error.code)) return setAside(account, changes, error.message);
      if (error.code === 'timeout') {
        halve(changes);
        maxBytes = Math.max(maxBytes, LEAST_BYTES);
      }
      if (error.code !== 'unauthorized' && countsAsFailure()) await noteFailure(account, changes, error.message);
      throw error;
    }

    // Each phase resolves with whether it had work.

    async function pushCard() {
      const [card] = await queuedCard(account);
      if (!card) return false;
      isPulled = false;
      await sendCard(account, api, card).catch((error) => overcome(error, [card], ['too_large', 'invalid']));
      return true;
    }

    async function pushAndPull() {
      const batch = await nextBatch(account, maxBytes);
      if (isPulled && !batch.length) return false;
      isPulled = false;
      try {
        const { records, hasMore } = await exchange(batch, maxBytes < MOST_BYTES && maxBytes);
        isPulled = !hasMore;
        progress.sent += batch.length;
        progress.received += records.length;
        onProgress({ ...progress, hasMore });
      } catch (error) {
        await overcome(error, batch, ['too_large']);
      }
      return true;
    }

    // Once a run, so that a server that counts differently cannot keep it going.
    const requeueOnce = async () => !hasRequeued && (hasRequeued = (await requeue(account)) > 0);

    while (!isStopped() && ((await pushCard()) || (await pushAndPull()) || (await requeueOnce())));
    maxBytes = MOST_BYTES;
  };
}
