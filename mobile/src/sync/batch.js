// Picks the changes for the next push.
import { LIMITS } from '#common/limits.js';
import { readChanges } from '#db/pendingChanges.js';
import { withReplaced } from './lineage.js';
import { holdChildren } from './planLimits.js';

// What a change takes beside its payload, so that a batch of deletes can be halved too.
const ENVELOPE_BYTES = 200;

export const sizeOf = (change) => ENVELOPE_BYTES + (change.deleted ? 0 : change.bytes);

/** A waiting change in the shape of a push. */
export const toPushed = ({ entity, id, payload, deleted, updatedAt, seq, baseUpdatedAt, replaces, lostSince }) => ({
  entity,
  entityId: id,
  op: deleted ? 'delete' : 'upsert',
  updatedAt,
  ...(!deleted && { payload }),
  seq,
  baseUpdatedAt,
  replaces,
  // The server takes a replaced version only as one that it has lost, which Undo of a delete also brings back.
  ...(entity === 'replacedVersion' && !deleted && { lostSince: updatedAt }),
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
        (change, index) => (bytes += sizeOf(change)) <= maxBytes || index === 0,
      );
      if (batch.length) return withReplaced(sql, account, batch);
    }
  });
