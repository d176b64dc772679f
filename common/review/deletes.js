// A delete that met an edit or an addition. `records` holds a Map from id to live record for each entity.
import { keptActionId } from '../followUps/history.js';
import { changedFields } from '../records/changes.js';
import { adding, changing, derivedId, linkEdit, removing, removingWithDependents } from '../records/edits.js';
import { ENTITY_NAMES, PARENTS } from '../records/entities.js';
import { mergeSurvivors } from '../records/merge.js';
import { moveExhibitorEdits } from '../records/move.js';
import { readPayload } from '../records/reading.js';
import { compareText } from '../text.js';

// A delete's dependents share its stamp, which the server may have raised a little.
const ONE_SAVE_MS = 1000;

const isOneSave = (a, b) => Math.abs(Date.parse(a) - Date.parse(b)) <= ONE_SAVE_MS;
const isLive = (records, entity, id) => Boolean(records[entity]?.has(id));
const parentsFirst = (records) => [...records].sort((a, b) => ENTITY_NAMES.indexOf(a.entity) - ENTITY_NAMES.indexOf(b.entity));

/** Whether an entry holds an edit that its record lacks. */
function holdsEdit(records, { entity, entityId, payload, isHeld }) {
  const standing = records[entity]?.get(entityId);
  return Boolean(payload) && !isHeld && (!standing || changedFields(entity, readPayload(entity, payload), standing).length > 0);
}

/** `{ entity, id, field }` for each parent that these fields point at. An entry's parent is its record. */
export const parentsOf = (entity, fields) =>
  entity === 'replacedVersion'
    ? [{ entity: fields.entity, id: fields.entityId, field: 'entityId' }]
    : (PARENTS[entity] ?? []).flatMap((parent) => (fields[parent.field] ? { ...parent, id: fields[parent.field] } : []));

/** `{ entity, record, parent: { entity, id, field } }` for each parent that is missing from one of these records. */
export function orphansOf(records, entity, candidates = records[entity].values()) {
  const orphans = [];
  for (const record of candidates) {
    for (const parent of PARENTS[entity]) {
      const id = record[parent.field];
      if (id && !records[parent.entity].has(id)) orphans.push({ entity, record, parent: { ...parent, id } });
    }
  }
  return orphans;
}

/**
 * The deleted records whose content is still known, by id and parents first, each as
 * `{ entity, id, fields, deletedAt, children }`, with its `held` entry and the `edits` that lost to the delete, latest first.
 */
function deletedRecords(records, purged) {
  const worthKeeping = purged.filter(({ entity, fields }) => entity !== 'replacedVersion' || holdsEdit(records, fields));
  const found = new Map(worthKeeping.map((record) => [record.id, { ...record, edits: [], children: [] }]));
  const latestLast = [...records.replacedVersion.values()].sort((a, b) => compareText(a.editedAt ?? '', b.editedAt ?? ''));
  for (const version of latestLast) {
    const { entity, entityId: id, payload, editedAt } = version;
    if (!payload || isLive(records, entity, id)) continue;
    const record = found.get(id) ?? found.set(id, { entity, id, edits: [], children: [] }).get(id);
    if (!version.isHeld) record.edits.unshift(version);
    else Object.assign(record, { held: version, fields: record.fields ?? payload, deletedAt: record.deletedAt ?? editedAt });
  }
  for (const id of mergeSurvivors(records).keys()) found.delete(id);
  for (const record of found.values()) {
    record.fields = record.edits[0]?.payload ?? record.fields;
    for (const { id } of parentsOf(record.entity, record.fields)) found.get(id)?.children.push(record);
  }
  return new Map(parentsFirst(found.values()).map((record) => [record.id, record]));
}

/** A deleted record, and its descendants that went with it or were edited meanwhile. Parents come first. */
function familyOf(root) {
  const family = new Set([root]);
  for (const { children, deletedAt } of family)
    for (const child of children) if (child.edits.length || isOneSave(child.deletedAt, deletedAt)) family.add(child);
  return [...family];
}

/** A device needs no entry to tell it of its own unsent work, so those that are held by `deviceId` dispute nothing. */
function findDisputes(records, orphans, deleted, deviceId) {
  const disputes = new Map();
  const merged = mergeSurvivors(records);
  function rootsOf({ entity, id }) {
    const above = deleted.has(id) ? parentsOf(entity, deleted.get(id).fields).filter((parent) => deleted.has(parent.id)) : [];
    return above.length ? above.flatMap(rootsOf) : [{ entity, id }];
  }
  function disputeOf({ entity, id }) {
    const root = deleted.get(id);
    if (!disputes.has(id))
      disputes.set(id, { entity, id, fields: root?.fields, family: root ? familyOf(root) : [], orphans: [] });
    return disputes.get(id);
  }
  const isClaimed = ({ held }) => held?.heldBy && held.heldBy !== deviceId;
  for (const record of deleted.values()) if (record.edits.length || isClaimed(record)) rootsOf(record).forEach(disputeOf);
  for (const orphan of orphans) {
    // A link has nothing of its own to keep, so it matters only if its missing end can come back.
    if (merged.has(orphan.parent.id) || (orphan.entity === 'contactProduct' && !deleted.has(orphan.parent.id))) continue;
    for (const root of rootsOf(orphan.parent)) disputeOf(root).orphans.push(orphan);
  }
  return [...disputes.values()];
}

/**
 * The deletes that someone must decide on, each as `{ entity, id, fields, family, orphans }`. `fields` is missing, and
 * `family` empty, if no device still held the record.
 */
export const disputedDeletes = (records, orphans) => findDisputes(records, orphans, deletedRecords(records, []));

/** The entries that say that a delete gave way to an edit, each with the record that stands. */
export function overruledDeletes(records) {
  const merged = mergeSurvivors(records);
  return [...records.replacedVersion.values()]
    .filter(
      ({ payload, isHeld, entity, entityId }) =>
        !payload && !isHeld && isLive(records, entity, entityId) && !merged.has(entityId),
    )
    .map((version) => ({ version, standing: records[version.entity].get(version.entityId) }));
}

/** Takes an overruled delete out of Review. Its entry stays, since another device may still hold what went with the record. */
export const keeping = (version) => [changing('replacedVersion', version, { isHeld: true })];

const closing = (versions) => versions.filter(Boolean).map((version) => removing('replacedVersion', version));

/** A show's delete keeps each open action as a record of its own, so its meeting comes back without it. */
function returningFields(records, { entity, id, fields, edits }) {
  const isActionKept = entity === 'meeting' && !edits.length && records.meeting.has(keptActionId(id));
  return isActionKept ? { ...fields, nextAction: null, nextActionDue: null } : fields;
}

/** Of several edits that lost, the latest comes back and the others stay in Review. */
const reviving = (records, members, rootId) => [
  ...members.map((member) => ({
    ...adding(member.entity, member.id, returningFields(records, member)),
    restores: true,
    revives: member.id === rootId,
  })),
  ...closing(members.flatMap(({ held, edits }) => [held, edits[0]])),
];

/** Those of `candidates`, parents first, that `belong` and would have every parent. */
function ableToReturn(records, candidates, belongs) {
  const returning = new Map();
  for (const record of candidates) {
    const parents = parentsOf(record.entity, record.fields);
    const hasParents = parents.every(({ entity, id }) => returning.has(id) || isLive(records, entity, id));
    if (belongs(record, hasParents, returning)) returning.set(record.id, record);
  }
  return [...returning.values()];
}

/** The members of a dispute's family that come back with it. One whose other parent is deleted too stays deleted. */
export const returningWith = (records, { id, family }) =>
  ableToReturn(records, family, (member, hasParents) => hasParents || member.id === id || member.edits.length > 0);

export const bringingBack = (records, dispute) => reviving(records, returningWith(records, dispute), dispute.id);

/** Lets the delete stand: what was added goes too, and all that was kept is erased. */
export const leavingDeleted = (records, { family, orphans }) => [
  ...closing(family.flatMap(({ held, edits }) => [held, ...edits])),
  ...orphans.flatMap(({ entity, record }) => removingWithDependents(records, entity, record)),
];

function movingOne(records, { entity, record, parent }, targetId) {
  if (entity === 'exhibitor') return moveExhibitorEdits(records, record, targetId);
  if (entity !== 'contactProduct') return changing(entity, record, { [parent.field]: targetId });
  const { contactId, productId } = { ...record, [parent.field]: targetId };
  return [removing(entity, record), linkEdit(contactId, productId)];
}

/** What was added to the deleted record itself. */
export const movableOrphans = ({ id, orphans }) => orphans.filter(({ parent }) => parent.id === id);

/** Gives those to another parent, or to none. What is held goes too, if nothing else disputes the delete. */
export function movingOrphans(records, dispute, targetId) {
  const { family, orphans } = dispute;
  const moved = movableOrphans(dispute);
  const isSettled = moved.length === orphans.length && !family.some(({ edits }) => edits.length);
  return [
    ...(isSettled ? closing(family.map(({ held }) => held)) : []),
    ...moved.flatMap((orphan) => movingOne(records, orphan, targetId)),
  ];
}

/** What went with a record whose delete has since been overruled or taken back. */
function overdueReturns(records, deleted) {
  const merged = mergeSurvivors(records);
  const deletesOf = new Map();
  for (const { payload, isHeld, entity, entityId: id, editedAt } of records.replacedVersion.values())
    if ((!payload || isHeld) && isLive(records, entity, id) && !merged.has(id))
      deletesOf.set(id, [...(deletesOf.get(id) ?? []), editedAt]);
  // Another device may have brought back a parent with its own parent, and not held the child.
  function deletesAbove({ entity, id }) {
    const parents = isLive(records, entity, id) ? parentsOf(entity, records[entity].get(id)) : [];
    return [...(deletesOf.get(id) ?? []), ...parents.flatMap(deletesAbove)];
  }
  return ableToReturn(records, deleted.values(), ({ entity, fields, deletedAt }, hasParents, returning) => {
    const stamps = parentsOf(entity, fields).flatMap((parent) => returning.get(parent.id)?.deletedAt ?? deletesAbove(parent));
    return hasParents && stamps.some((stamp) => isOneSave(stamp, deletedAt));
  });
}

/**
 * What a device does once it is up to date, with the records that it has just `purged`: `{ entity, id, fields, deletedAt }`.
 * Those of an overruled delete come back, those of a disputed one are held in Review, and what is held for nothing is erased.
 * `unsentIds` are the records whose changes the server has not taken from this device, so that no other can see them.
 */
export function settlingEdits(records, purged, { deviceId, unsentIds }) {
  const deleted = deletedRecords(records, purged);
  const returning = overdueReturns(records, deleted);
  const after = Object.fromEntries(Object.entries(records).map(([entity, byId]) => [entity, new Map(byId)]));
  for (const { entity, id, fields } of returning) {
    deleted.delete(id);
    after[entity].set(id, { ...fields, id });
  }

  const orphans = ENTITY_NAMES.flatMap((entity) => orphansOf(after, entity));
  const disputes = findDisputes(after, orphans, deleted, deviceId);
  const disputed = new Set(disputes.flatMap(({ family }) => family.filter(({ id }) => deleted.has(id))));
  const claimed = new Set(disputes.flatMap((one) => (one.orphans.some(({ record }) => unsentIds.has(record.id)) ? one.id : [])));
  const claimOn = (id) => (claimed.has(id) ? deviceId : null);
  const stillHeld = new Set([...disputed].map(({ held }) => held));
  const newlyHeld = [...disputed].filter(({ held, deletedAt }) => deletedAt && !held);
  return [
    ...reviving(records, returning),
    ...newlyHeld.map(({ entity, id: entityId, fields: payload, deletedAt: editedAt }) =>
      adding('replacedVersion', derivedId(entityId, editedAt), {
        entity,
        entityId,
        payload,
        editedAt,
        isHeld: true,
        heldBy: claimOn(entityId),
      }),
    ),
    ...[...disputed].flatMap(({ id, held }) =>
      held && held.heldBy === (claimed.has(id) ? null : deviceId)
        ? changing('replacedVersion', held, { heldBy: claimOn(id) })
        : [],
    ),
    ...closing(
      [...records.replacedVersion.values()].filter((version) => version.payload && version.isHeld && !stillHeld.has(version)),
    ),
  ];
}

/** These ids, with those of their `purged` ancestors and of all the purged that descend from any of them. */
export function relativeIds(purged, ownIds) {
  const ids = new Set(ownIds);
  const ordered = parentsFirst(purged);
  const purgedIds = new Set(purged.map(({ id }) => id));
  for (const { entity, id, fields } of [...ordered].reverse())
    if (ids.has(id)) for (const parent of parentsOf(entity, fields)) if (purgedIds.has(parent.id)) ids.add(parent.id);
  for (const { entity, id, fields } of ordered) if (parentsOf(entity, fields).some((parent) => ids.has(parent.id))) ids.add(id);
  return [...ids];
}
