// One sync: round trips until nothing is queued and nothing is left to pull.
import { countFailure, setStatus } from '#db/pendingChanges.js';
import { storeAnswer } from './answer.js';
import { nextBatch, sizeOf, toPushed } from './batch.js';
import { queuedCard, sendCard } from './card.js';
import { createCursor } from './cursor.js';
import { releaseOverLimit } from './planLimits.js';
import { doubtEverything, queueLost } from './recovery.js';

const MOST_BYTES = 1_000_000;
const LEAST_BYTES = 2000;

/**
 * Gives `run({ onProgress, isStopped, countsAsFailure })`, which rejects with the error that ended it early.
 * `storage` is AsyncStorage, or anything with its `getItem` and `setItem`.
 */
export function createRunner({ account, api, storage, clock }) {
  const cursor = createCursor(account, storage);
  const write = account.connection.write;
  let maxBytes = MOST_BYTES;

  async function exchange(batch) {
    const since = await cursor.read();
    const position = { since, ...(account.seen !== since && { seen: account.seen }), ...(maxBytes < MOST_BYTES && { maxBytes }) };
    const answer = await (batch.length
      ? api.sync.push({ deviceId: account.deviceId, ...position, changes: batch.map(toPushed) })
      : api.sync.pull(position));
    await storeAnswer(account, batch, answer, clock.now());
    await cursor.write(answer.cursor);
    return answer;
  }

  function halve(batch) {
    const sentBytes = batch.reduce((sum, change) => sum + sizeOf(change), 0);
    maxBytes = Math.floor(Math.min(maxBytes, batch.length > 1 ? sentBytes : maxBytes) / 2);
  }

  /** Deals with an error if the sync can go straight on, and says whether it did. */
  async function overcome(error, changes, isCard) {
    if (error.code === 'cursor_unknown' && account.seen) {
      await doubtEverything(account);
    } else if (error.code === 'too_large' && changes.length > 1) {
      halve(changes);
    } else if (changes.length === 1 && (error.code === 'too_large' || (isCard && error.code === 'invalid'))) {
      await write((sql) => setStatus(sql, account, changes, 'rejected', error.message));
    } else {
      return false;
    }
    return true;
  }

  return async function run({ onProgress = () => {}, isStopped = () => false, countsAsFailure = () => true } = {}) {
    const progress = { sent: 0, received: 0 };
    let isPulled = false;
    let hasRequeued = false;

    while (!isStopped()) {
      const [card] = await queuedCard(account);
      const changes = card ? [card] : await nextBatch(account, maxBytes);
      if (isPulled && !changes.length) {
        // Once a run, so that a server that counts differently cannot keep it going.
        if (
          hasRequeued ||
          !(await write(async (sql) => (await queueLost(sql, account)) + (await releaseOverLimit(sql, account))))
        )
          break;
        hasRequeued = true;
        continue;
      }

      isPulled = false;
      try {
        if (card) {
          await sendCard(account, api, card);
          continue;
        }
        const { records, hasMore } = await exchange(changes);
        isPulled = !hasMore;
        progress.sent += changes.length;
        progress.received += records.length;
        onProgress({ ...progress, hasMore });
      } catch (error) {
        if (await overcome(error, changes, Boolean(card))) {
          hasRequeued &&= error.code !== 'cursor_unknown';
          continue;
        }
        if (error.code === 'timeout') {
          halve(changes);
          maxBytes = Math.max(maxBytes, LEAST_BYTES);
        }
        if (error.code !== 'unauthorized' && countsAsFailure())
          await write((sql) => countFailure(sql, account, changes, error.message));
        throw error;
      }
    }
    maxBytes = MOST_BYTES;
  };
}
