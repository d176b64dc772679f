// What a sync takes from the queue, and what it notes there when a push fails.
import { LIMITS } from '#common/limits.js';
import { withBases } from './bases.js';
import { HAS_UNSETTLED_DELETES } from './heldRecords.js';
import { countFailure, readChanges, setStatus } from './pendingChanges.js';
import { holdChildren, releaseOverLimit } from './planLimits.js';
import { queueLost } from './restore/doubt.js';
import { withReplaced } from './restore/lineage.js';

// What a change takes beside its payload, so that a batch of deletes can be halved too.
const ENVELOPE_BYTES = 200;

export const sizeOf = (change) => ENVELOPE_BYTES + (change.deleted ? 0 : change.bytes);

const anyChange = (condition) => `EXISTS (SELECT 1 FROM pending_changes WHERE account = a.id AND ${condition})`;
const SURVEY = `SELECT
  ${anyChange("entity = 'publicCard' AND +status = 'queued'")} AS hasCard,
  ${anyChange("status = 'queued' AND entity != 'publicCard'")} AS hasQueued,
  ${anyChange("status = 'over_limit'")} AS hasOverLimit,
  EXISTS (SELECT 1 FROM records INDEXED BY records_lost WHERE account = a.id AND lost_since IS NOT NULL) AS hasLost,
  ${HAS_UNSETTLED_DELETES} AS hasUnsettledDeletes
  FROM (SELECT ? AS id) a`;

/** What kinds of work wait. One question spares a sync the rest, each of which is a trip to a worker in a browser. */
export const survey = (account) => account.connection.read(async (sql) => (await sql.all(SURVEY, account.id))[0]);

/** The oldest queued changes that fit in `maxBytes`, and always at least one if any is queued. Takes the survey. */
export async function nextBatch(account, maxBytes, { hasQueued, hasOverLimit }) {
  if (!hasQueued) return [];
  const limit = Math.min(Math.ceil(maxBytes / ENVELOPE_BYTES), LIMITS.changesPerPush);
  return account.connection[hasOverLimit ? 'write' : 'read'](async (sql) => {
    for (;;) {
      const queued = await readChanges(sql, account, { status: 'queued', limit });
      if (!queued.length) return queued;
      let bytes = 0;
      const batch = (hasOverLimit ? await holdChildren(sql, account, queued) : queued).filter(
        (change, index) => (bytes += sizeOf(change)) <= maxBytes || index === 0,
      );
      if (batch.length) return withBases(sql, account, await withReplaced(sql, account, batch));
    }
  });
}

/** After a complete pull, queues what a restored server lacks and what there may now be room for. Gives how many. */
export const requeue = (account, storageTrials) =>
  account.connection.write(
    async (sql) => (await queueLost(sql, account)) + (await releaseOverLimit(sql, account, storageTrials)),
  );

export const setAside = (account, changes, reason) =>
  account.connection.write((sql) => setStatus(sql, account, changes, 'rejected', reason));

export const noteFailure = (account, changes, reason) =>
  account.connection.write((sql) => countFailure(sql, account, changes, reason));
