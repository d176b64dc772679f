// Changes that wait for room in the plan or in the server's storage, and their children that wait with them.
// Only those that wait for storage have a `lastError`: the server's reason.
import { parentKeys, recordKey } from '#common/records/entities.js';
import { allowance, LIMITED_ENTITIES } from '#common/plans.js';
import { readChanges, setStatus } from './pendingChanges.js';
import { ITS_CHANGE } from './rows.js';

const keyOf = ({ entity, id }) => recordKey(entity, id);

/** Adds to `heldKeys` each of the changes that has a parent or grandparent there. */
function spreadToChildren(heldKeys, changes) {
  for (let size = 0; size !== heldKeys.size;) {
    size = heldKeys.size;
    for (const change of changes) {
      if (!change.deleted && parentKeys(change.entity, change.payload).some((key) => heldKeys.has(key)))
        heldKeys.add(keyOf(change));
    }
  }
}

/** Sets aside the changes whose parent is over the limit, and gives the rest. */
export async function holdChildren(sql, account, changes) {
  const overLimit = await sql.all(
    "SELECT entity, entity_id AS id FROM pending_changes WHERE account = ? AND status = 'over_limit'",
    account.id,
  );
  const heldKeys = new Set(overLimit.map(keyOf));
  spreadToChildren(heldKeys, changes);
  await setStatus(
    sql,
    account,
    changes.filter((change) => heldKeys.has(keyOf(change))),
    'over_limit',
  );
  return changes.filter((change) => !heldKeys.has(keyOf(change)));
}

async function roomFor(sql, account, entity) {
  const [{ count }] = await sql.all(
    `SELECT count(*) AS count FROM records r LEFT JOIN pending_changes p ON ${ITS_CHANGE}
     WHERE r.account = ? AND r.entity = ? AND NOT r.deleted AND (p.status IS NOT 'over_limit' OR p.last_error IS NOT NULL)`,
    account.id,
    entity,
  );
  return Math.max(0, allowance(account.user.plan, entity) - count);
}

/** Only the server knows whether its storage has room, so `trials` of these are offered to it, and the rest stay. */
function heldForStorage(waiting, trials) {
  const waitingKeys = new Set(waiting.map(keyOf));
  const isChild = ({ entity, payload }) => parentKeys(entity, payload).some((key) => waitingKeys.has(key));
  const refused = waiting.filter(({ lastError }) => lastError);
  return [...refused.filter((change) => !isChild(change)), ...refused.filter(isChild)].slice(trials);
}

/** Queues again the oldest over-limit records that there may now be room for, with their children. Gives how many. */
export async function releaseOverLimit(sql, account, storageTrials) {
  const waiting = await readChanges(sql, account, { status: 'over_limit' });
  if (!waiting.length) return 0;
  const heldKeys = new Set(heldForStorage(waiting, storageTrials).map(keyOf));
  for (const entity of LIMITED_ENTITIES) {
    const room = await roomFor(sql, account, entity);
    for (const change of waiting.filter((one) => one.entity === entity && !one.lastError).slice(room))
      heldKeys.add(keyOf(change));
  }
  spreadToChildren(heldKeys, waiting);
  const released = waiting.filter((change) => !heldKeys.has(keyOf(change)));
  await setStatus(sql, account, released, 'queued');
  return released.length;
}
