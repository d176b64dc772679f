// The server's rules for a push, as a pure function. docs/sync.md explains them. Stamps are milliseconds here.
import { z } from 'zod';
import { ENTITIES, ENTITY_NAMES, parentKeys, recordKey } from '../records/entities.js';
import { idSchema, instantSchema } from '../records/fieldKinds.js';
import { hasRoom } from '../plans.js';
import { describeErrors, sameContent, validate } from '../records/validation.js';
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
    ...RESTORE_FIELDS,
  },
  'This must be an object.',
);

/** Validates one change of a push. Gives `{ rejected }` with the reason, or the change ready for `applyChanges`. */
export function readChange(raw) {
  const { data, error } = changeSchema.safeParse(raw);
  if (error) return { rejected: `${error.issues[0].path[0] ?? 'change'}: ${error.issues[0].message}` };
  const { entity, entityId, op, seq, baseUpdatedAt, lostSince, replaces } = data;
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

const replacedVersion = ({ entity, entityId, payload, stamp }, id, now) => ({
  entity: 'replacedVersion',
  entityId: id,
  payload: { entity, entityId, payload, base: null, deleted: !payload, editedAt: iso(stamp) },
  stamp: now,
  writer: '',
  settled: {},
  lineage: [],
});

/**
 * Applies changes from `readChange`, in order.
 *
 * `stored` maps each change's key to the server's record, if it has one:
 * `{ entity, entityId, payload (null once deleted), stamp, writer, settled: { deviceId: seq }, lineage }`.
 * `lineage` holds the fingerprints of its versions that were overwritten or put in Review.
 * `liveCounts` holds the number of live records of each limited entity.
 *
 * Gives the HTTP `results`, the new `liveCounts`, and `writes`: a map from key to the record to store. A record with
 * `unchanged` has only new bookkeeping and keeps its place in the pull order.
 */
export function applyChanges(changes, { stored: before, liveCounts: countsBefore, plan, deviceId = '', now, newId }) {
  const writes = new Map();
  const liveCounts = { ...countsBefore };
  const overLimit = new Set();
  const current = (key) => writes.get(key) ?? before.get(key);

  function apply(change) {
    const { key, entity, entityId, seq } = change;
    const stored = current(key);
    const numbered = Boolean(deviceId) && seq != null;
    if (numbered && seq <= stored?.settled[deviceId]) return stored.writer === deviceId ? 'applied' : 'superseded';

    const stamp = Math.min(change.stamp, now);
    const payload = withCreationTime(change, stored, stamp);
    const relation = stored ? relate(change, stored, deviceId) : 'follows';
    const isEcho = relation === 'plain' && change.stamp === stored.stamp && sameContent(payload, stored.payload);
    const wins =
      !isEcho && (relation === 'follows' || stamp > stored.stamp || (stamp === stored.stamp && deviceId > stored.writer));

    const growth = wins ? Number(Boolean(payload)) - Number(Boolean(stored?.payload)) : 0;
    const isFull = growth > 0 && entity in liveCounts && !hasRoom(plan, entity, liveCounts[entity]);
    if (isFull || (overLimit.size && parentKeys(entity, payload).some((parentKey) => overLimit.has(parentKey)))) {
      overLimit.add(key);
      return 'over_limit';
    }
    overLimit.delete(key);
    if (entity in liveCounts) liveCounts[entity] += growth;

    if (relation === 'conflict' && !sameContent(payload, stored.payload) && !isLoserAccountedFor(change, stored, wins)) {
      const loser = replacedVersion(wins ? stored : { entity, entityId, payload, stamp }, newId(), now);
      writes.set(recordKey(loser.entity, loser.entityId), loser);
    }

    const settled = numbered ? { ...stored?.settled, [deviceId]: seq } : (stored?.settled ?? {});
    const lineage = lineageAfter(change, stored, wins);
    if (wins) {
      writes.set(key, {
        entity,
        entityId,
        payload,
        stamp: stored ? Math.max(stamp, stored.stamp + 1) : stamp,
        writer: deviceId,
        settled,
        lineage,
      });
    } else if (numbered || isRecovery(change)) {
      writes.set(key, { ...stored, settled, lineage, unchanged: writes.get(key)?.unchanged ?? !writes.has(key) });
    }
    return wins || isEcho ? 'applied' : 'superseded';
  }

  function resultOf(change, status) {
    if (change.rejected) return { status: 'rejected', message: change.rejected };
    if (status === 'over_limit') return { status };
    const record = current(change.key);
    const lastSeq = before.get(change.key)?.settled[deviceId];
    if (reusesNumber(change, lastSeq)) return { status, record: toPulled(record), lastSeq };
    const holdsWhatWasSent = record.stamp === change.stamp && sameContent(record.payload, change.sent);
    return holdsWhatWasSent ? { status } : { status, record: toPulled(record) };
  }

  const statuses = changes.map((change) => change.rejected ?? apply(change));
  return { results: changes.map((change, index) => resultOf(change, statuses[index])), writes, liveCounts };
}
