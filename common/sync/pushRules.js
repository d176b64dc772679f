// The server's rules for a push, as a pure function. docs/sync.md explains them. Stamps are milliseconds here.
import { z } from 'zod';
import { ENTITIES, ENTITY_NAMES, parentKeys, recordKey } from '../records/entities.js';
import { idSchema, instantSchema } from '../records/fieldKinds.js';
import { hasRoom } from '../plans.js';
import { describeErrors, sameContent, validate } from '../records/validation.js';
import { readBase, sharesBase, weigh } from './conflict.js';
import { FIRST_WITH_BASES } from './protocol.js';
import {
  hasSeenOwnWrite,
  isBaseInDoubt,
  isLoserAccountedFor,
  isRecovery,
  lineageAfter,
  RESTORE_FIELDS,
  reusesNumber,
} from './restore.js';

const iso = (stamp) => new Date(stamp).toISOString();

const changeSchema = z.object(
  {
    entity: z.enum(ENTITY_NAMES, 'This kind of record is not known to the server.'),
    entityId: idSchema,
    op: z.enum(['upsert', 'delete'], 'This must be upsert or delete.'),
    updatedAt: instantSchema,
    seq: z.int('This must be a whole number.').nonnegative().nullish(),
    baseUpdatedAt: instantSchema.nullish(),
    before: z.record(z.string(), z.unknown(), 'This must be an object.').nullish(),
    ...RESTORE_FIELDS,
  },
  'This must be an object.',
);

/** Validates one change of a push. Gives `{ rejected }` with the reason, or the change ready for `applyChanges`. */
export function readChange(raw) {
  const { data, error } = changeSchema.safeParse(raw);
  if (error) return { rejected: `${error.issues[0].path[0] ?? 'change'}: ${error.issues[0].message}` };
  const { entity, entityId, op, seq, baseUpdatedAt, before, lostSince, replaces } = data;
  const { payload = null, errors } = op === 'delete' ? {} : validate(entity, raw.payload);
  if (errors) return { rejected: describeErrors(entity, errors) };
  return {
    key: recordKey(entity, entityId),
    entity,
    entityId,
    payload,
    sent: payload && raw.payload,
    seq,
    stamp: Date.parse(data.updatedAt),
    base: baseUpdatedAt && Date.parse(baseUpdatedAt),
    before,
    lostSince,
    replaces,
  };
}

/** A stored record in the shape of a pull. */
export const toPulled = ({ entity, entityId, stamp, payload }) => ({
  entity,
  entityId,
  updatedAt: iso(stamp),
  deleted: !payload,
  ...(payload && { payload }),
});

/**
 * How a change stands to the stored version: it `follows` it, is in `conflict` with it,
 * or is `plain`: the later stamp wins and the loser is not worth keeping.
 */
function relate(change, stored, deviceId) {
  if (change.base === undefined) return 'plain';
  if (change.base === stored.stamp && !isBaseInDoubt(change)) return 'follows';
  if (deviceId && stored.writer === deviceId && hasSeenOwnWrite(change, stored)) return 'follows';
  const isSameVersion = isRecovery(change) && sameContent(change.payload, stored.payload);
  return change.entity === 'replacedVersion' || isSameVersion ? 'plain' : 'conflict';
}

/** A creation time that the sender left out is the record's first stamp. */
function withCreationTime({ entity, payload }, stored, stamp) {
  if (!payload || payload.createdAt || !ENTITIES[entity].fields.createdAt) return payload;
  return { ...payload, createdAt: stored?.payload?.createdAt ?? iso(stamp) };
}

const replacedVersion = ({ entity, entityId, payload, stamp }, base, id, now) => ({
  entity: 'replacedVersion',
  entityId: id,
  payload: { entity, entityId, payload, base, deleted: !payload, editedAt: iso(stamp) },
  stamp: now,
  writer: '',
  settled: {},
  lineage: [],
});

/**
 * What becomes of a change that meets the stored version: whether it `wins`, with which `payload`, and the `loser` to keep
 * with its `base`. `needsBase` says that the sender could tell what both began from, and has not.
 */
function contest(change, mine, stored, deviceId) {
  const { payload, stamp } = mine;
  const relation = stored ? relate(change, stored, deviceId) : 'follows';
  if (relation === 'follows') return { wins: true, payload };

  const isSame = sameContent(payload, stored.payload);
  if (relation === 'plain' && isSame && change.stamp === stored.stamp) return { wins: false, isEcho: true };
  const wins = stamp > stored.stamp || (stamp === stored.stamp && deviceId > stored.writer);
  const byStamp = { wins, payload, forks: relation === 'conflict' };
  if (relation === 'plain' || isSame || isLoserAccountedFor(change, stored, wins)) return byStamp;

  const [loser, winner] = wins ? [stored, mine] : [mine, stored];
  const hasBase = Boolean(payload && loser.payload) && sharesBase(change, stored);
  const base = hasBase ? readBase(change) : null;
  const { joint, isKept } = weigh(change.entity, base, loser.payload, winner.payload);
  if (joint) return { wins: !sameContent(joint, stored.payload), payload: joint };
  return { ...byStamp, ...(isKept && { loser, base, needsBase: hasBase && change.before === undefined }) };
}

/**
 * Applies changes from `readChange`, in order.
 *
 * `stored` maps each change's key to the server's record, if it has one:
 * `{ entity, entityId, payload (null once deleted), stamp, writer, settled: { deviceId: seq }, lineage, forkedAt }`.
 * `lineage` holds the fingerprints of its versions that were overwritten or put in Review, and `forkedAt` is the stamp of
 * the last one that won without having seen the one before.
 * `liveCounts` holds the number of live records of each limited entity.
 * `claimSpace(stored, record, loser)` is asked before each write, and refuses it by giving a message.
 *
 * Gives the HTTP `results`, the new `liveCounts`, and `writes`: a map from key to the record to store. A record with
 * `unchanged` has only new bookkeeping and keeps its place in the pull order.
 */
export function applyChanges(changes, options) {
  const { stored: before, plan, protocol = 1, deviceId = '', now, newId, claimSpace = () => null } = options;
  const writes = new Map();
  const liveCounts = { ...options.liveCounts };
  // The answer for each record that has no room, which its children share.
  const refusals = new Map();
  const current = (key) => writes.get(key) ?? before.get(key);

  function refuse(key, refusal) {
    refusals.set(key, refusal);
    return refusal;
  }

  /** The record to store once the change is settled, if there is anything to note. */
  function recordAfter(change, mine, stored, { wins, payload, forks }) {
    const { key, seq } = change;
    const numbered = Boolean(deviceId) && seq != null;
    if (!wins && !numbered && !isRecovery(change)) return null;
    const settled = numbered ? { ...stored?.settled, [deviceId]: seq } : (stored?.settled ?? {});
    const standing = wins ? payload : stored.payload;
    const passed = [stored, mine].filter(
      (version) => version && version.payload !== standing && !sameContent(version.payload, standing),
    );
    const lineage = lineageAfter(change, stored, passed);
    if (!wins) return { ...stored, settled, lineage, unchanged: writes.get(key)?.unchanged ?? !writes.has(key) };
    const stamp = stored ? Math.max(mine.stamp, stored.stamp + 1) : mine.stamp;
    const forkedAt = forks ? stamp : stored?.forkedAt;
    return { ...mine, payload, stamp, writer: passed.includes(mine) ? '' : deviceId, settled, lineage, forkedAt };
  }

  function apply(change) {
    if (change.rejected) return { status: 'rejected', message: change.rejected };
    const { key, entity, entityId, seq } = change;
    const stored = current(key);
    if (deviceId && seq != null && seq <= stored?.settled[deviceId])
      return { status: stored.writer === deviceId ? 'applied' : 'superseded' };

    const stamp = Math.min(change.stamp, now);
    const mine = { entity, entityId, stamp, payload: withCreationTime(change, stored, stamp) };
    const outcome = contest(change, mine, stored, deviceId);

    const growth = outcome.wins ? Number(Boolean(mine.payload)) - Number(Boolean(stored?.payload)) : 0;
    if (growth > 0 && entity in liveCounts && !hasRoom(plan, entity, liveCounts[entity]))
      return refuse(key, { status: 'over_limit' });
    const heldParent = refusals.size && parentKeys(entity, mine.payload).find((parentKey) => refusals.has(parentKey));
    if (heldParent) return refuse(key, refusals.get(heldParent));
    if (outcome.needsBase && protocol >= FIRST_WITH_BASES) return { status: 'base_needed' };

    const record = recordAfter(change, mine, stored, outcome);
    const loser = outcome.loser && replacedVersion(outcome.loser, outcome.base, newId(), now);
    const message = (record || loser) && claimSpace(stored, record ?? stored, loser);
    if (message) return refuse(key, { status: 'over_limit', message });

    refusals.delete(key);
    if (entity in liveCounts) liveCounts[entity] += growth;
    if (loser) writes.set(recordKey(loser.entity, loser.entityId), loser);
    if (record) writes.set(key, record);
    return { status: outcome.wins || outcome.isEcho ? 'applied' : 'superseded' };
  }

  /** A settled change is told what stands, unless that is what it sent. */
  function withStanding(change, result) {
    if (result.status !== 'applied' && result.status !== 'superseded') return result;
    const record = current(change.key);
    const lastSeq = before.get(change.key)?.settled[deviceId];
    if (reusesNumber(change, lastSeq)) return { ...result, record: toPulled(record), lastSeq };
    const holdsWhatWasSent = record.stamp === change.stamp && sameContent(record.payload, change.sent);
    return holdsWhatWasSent ? result : { ...result, record: toPulled(record) };
  }

  return { results: changes.map(apply).map((result, index) => withStanding(changes[index], result)), writes, liveCounts };
}
