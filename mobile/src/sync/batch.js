// Picks the changes for the next push.
import { LIMITS } from '../../../common/limits.js';
import { readChanges } from '../db/pendingChanges.js';
import { holdChildren } from './planLimits.js';

/** A waiting change in the shape of a push. */
export const toPushed = ({ entity, id, payload, deleted, updatedAt, seq, baseUpdatedAt, lostSince }) => ({
  entity,
  entityId: id,
  op: deleted ? 'delete' : 'upsert',
  updatedAt,
  ...(!deleted && { payload }),
  seq,
  baseUpdatedAt,
  ...(lostSince && { lostSince }),
});

/** The oldest queued changes that fit in `maxBytes`, and always at least one if any is queued. */
export const nextBatch = (account, maxBytes) =>
  account.connection.write(async (sql) => {
    for (;;) {
      const queued = await readChanges(sql, account, { status: 'queued', limit: LIMITS.changesPerPush });
      if (!queued.length) return queued;
      let bytes = 0;
      const batch = (await holdChildren(sql, account, queued)).filter(
        (change, index) => (bytes += change.bytes) <= maxBytes || index === 0,
      );
      if (batch.length) return batch;
    }
  });
