// What a sync takes from the queue, and what it notes there when a push fails.
import { LIMITS } from '#common/limits.js';
import { countFailure, readChanges, setStatus } from './pendingChanges.js';
import { holdChildren, releaseOverLimit } from './planLimits.js';
import { queueLost } from './restore/doubt.js';
import { withReplaced } from './restore/lineage.js';

// What a change takes beside its payload, so that a batch of deletes can be halved too.
const ENVELOPE_BYTES = 200;

export const sizeOf = (change) => ENVELOPE_BYTES + (change.deleted ? 0 : change.bytes);

/** The oldest queued changes that fit in `maxBytes`, and always at least one if any is queued. */
export const nextBatch = (account, maxBytes) =>
  account.connection.write(async (sql) => {
    for (;;) {
      const queued = await readChanges(sql, account, { status: 'queued', limit: LIMITS.changesPerPush });
      if (!queued.length) return queued;
      let bytes = 0;
      const batch = (await holdChildren(sql, account, queued)).filter(
        (change, index) => (bytes += sizeOf(change)) <= maxBytes || index === 0,
      );
      if (batch.length) return withReplaced(sql, account, batch);
    }
  });

/** After a complete pull, queues what a restored server lacks and what the plan now has room for. Gives how many. */
export const requeue = (account) =>
  account.connection.write(async (sql) => (await queueLost(sql, account)) + (await releaseOverLimit(sql, account)));

export const setAside = (account, changes, reason) =>
  account.connection.write((sql) => setStatus(sql, account, changes, 'rejected', reason));

export const noteFailure = (account, changes, reason) =>
  account.connection.write((sql) => countFailure(sql, account, changes, reason));
