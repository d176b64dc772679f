// Two contacts, or two exhibitors, made one. `records` holds a Map for each entity.
// A merge leaves a record of itself, by which every device hands the survivor whatever reaches the other one later.
import { keepImpliedEntry, lastContacted } from '../followUps/history.js';
import { compareText } from '../text.js';
import { boothOfMeeting, companyOf, formerlyAfter } from './booths.js';
import { fillInAndNote, withNotes } from './combine.js';
import { adding, changing, derivedId, linkEdit, removing } from './edits.js';
import { ENTITIES } from './entities.js';
import { placingEdit } from './move.js';
import { choiceLabel, fieldsOf, readPayload } from './reading.js';

// Of two states, the one further along stands.
const PROGRESS = ['New', 'Dormant', 'Contacted', 'InTalks', 'Won'];
// One of a later release must not be lost, so it counts as furthest.
const progressOf = ({ followUpState }) => (PROGRESS.includes(followUpState) ? PROGRESS.indexOf(followUpState) : PROGRESS.length);

const laterFields = (entity, survivor, other) =>
  Object.fromEntries(
    fieldsOf(entity, other).flatMap(([name, { kind }]) => (kind === 'unknown' ? [[name, survivor[name] ?? other[name]]] : [])),
  );

function mergedContact(survivor, other) {
  const field = ENTITIES.contact.fields.relationshipType;
  const [relationshipType = field.fallback, otherType] = new Set(
    [survivor, other].map((contact) => contact.relationshipType).filter((type) => type !== field.fallback),
  );
  const notes = withNotes(other.notes, otherType && `${field.label}: ${choiceLabel(field, otherType)}`);
  const isFurther = progressOf(other) > progressOf(survivor);
  return {
    // Where the other was met becomes a meeting.
    ...fillInAndNote('contact', survivor, { ...other, notes, exhibitionId: null, exhibitorId: null }),
    relationshipType,
    followUpState: (isFurther ? other : survivor).followUpState,
    lastContactedAt: lastContacted(survivor, [{ contactedAt: other.lastContactedAt }]),
  };
}

function mergedExhibitor(survivor, other) {
  const fields = fillInAndNote('exhibitor', survivor, other);
  return { ...fields, formerly: formerlyAfter(survivor, fields, other) };
}

const MERGERS = { contact: mergedContact, exhibitor: mergedExhibitor };

/** The fields to lay over `survivor`. Its values stand, and those of `other` that differ go into its notes. */
export const mergedFields = (entity, survivor, other) => ({
  ...laterFields(entity, survivor, other),
  ...MERGERS[entity](survivor, other),
});

/** Meetings for what only the two contacts' own records tell: when they were last contacted, and where `other` was met. */
function keepHistory(records, survivor, other) {
  const meetings = [...records.meeting.values()].filter(({ contactId }) => [survivor.id, other.id].includes(contactId));
  const { exhibitionId, createdAt } = other;
  const exhibitorId = records.exhibitor.get(other.exhibitorId)?.id;
  const isThere = (at) => at.exhibitionId === exhibitionId && (!exhibitorId || at.exhibitorId === exhibitorId);
  const visits = [survivor, ...meetings.map((meeting) => ({ ...meeting, exhibitorId: boothOfMeeting(records, meeting)?.id }))];
  const isUntold = records.exhibition.has(exhibitionId) && !visits.some(isThere);
  return [
    ...[survivor, other].flatMap((contact) => keepImpliedEntry(contact, meetings)),
    ...(isUntold ? [adding('meeting', derivedId(other.id, exhibitionId), { exhibitionId, exhibitorId, createdAt })] : []),
  ].map((edit) => ({ ...edit, fields: { ...edit.fields, contactId: survivor.id } }));
}

/** A contact with their company as it is called now, so that a corrected name does not come back. */
export function withPresentCompany(records, entity, record) {
  if (entity !== 'contact') return record;
  const meetings = [...records.meeting.values()].filter(({ contactId }) => contactId === record.id);
  return { ...record, company: companyOf(records, record, meetings) };
}

const absorbing = (records, entity, survivor, other) => [
  ...(entity === 'contact' ? keepHistory(records, survivor, other) : []),
  changing(entity, survivor, (now) =>
    mergedFields(
      entity,
      withPresentCompany(records, entity, { ...now, id: survivor.id }),
      withPresentCompany(records, entity, other),
    ),
  ),
];

const POINTERS = {
  contact: ['exhibitorId'],
  meeting: ['contactId', 'exhibitorId'],
  product: ['supplierExhibitorId'],
  contactProduct: ['contactId'],
};

function repointing(records, entity, record, fields) {
  if (entity === 'contactProduct') return [removing(entity, record), linkEdit(fields.contactId, record.productId)];
  return entity === 'meeting' && fields.contactId ? placingEdit(records, record, fields) : changing(entity, record, fields);
}

/** Hands all that is left of each merged-away record to its survivor. `survivors` is as from `mergeSurvivors`. */
function gatherEdits(records, survivors) {
  const edits = [];
  for (const [id, { entity, survivor }] of survivors) {
    const other = records[entity].get(id);
    if (other) edits.push(...absorbing(records, entity, survivor, other), removing(entity, other));
  }
  // An edit that lost to the merge's delete is news for the survivor, and nothing to choose between.
  for (const version of records.replacedVersion.values()) {
    const { entity, survivor } = survivors.get(version.entityId) ?? {};
    if (!survivor) continue;
    const other = version.payload && { ...readPayload(entity, version.payload), id: version.entityId };
    edits.push(...(other ? absorbing(records, entity, survivor, other) : []), removing('replacedVersion', version));
  }
  for (const [entity, names] of Object.entries(POINTERS)) {
    for (const record of records[entity].values()) {
      if (!names.some((name) => survivors.has(record[name]))) continue;
      const moved = names.flatMap((name) =>
        survivors.has(record[name]) ? [[name, survivors.get(record[name]).survivor.id]] : [],
      );
      edits.push(repointing(records, entity, record, Object.fromEntries(moved)));
    }
  }
  return edits.flat();
}

/** Merges `other` into `survivor`. The merge's own record comes last, so that Undo takes it away first. */
export const mergeEdits = (records, entity, survivor, other) => [
  ...gatherEdits(records, new Map([[other.id, { entity, survivor }]])),
  // An earlier merge the other way round is overruled.
  ...[...records.merge.values()].filter(({ fromId }) => fromId === survivor.id).map((merge) => removing('merge', merge)),
  adding('merge', derivedId(other.id, survivor.id), { entity, fromId: other.id, intoId: survivor.id }),
];

/** Where a chain of merges ends. Two devices may have merged in a circle: then the first live record of it, by id. */
function survivorOf(id, intoIds, live) {
  const path = [];
  for (let at = id; at; at = intoIds.get(at)) {
    if (path.includes(at))
      return live.get(
        path
          .slice(path.indexOf(at))
          .sort()
          .find((one) => live.has(one)),
      );
    path.push(at);
  }
  return live.get(path.at(-1));
}

/** A Map from the id of each merged-away record to `{ entity, survivor }`, as long as that survivor lives. */
export function mergeSurvivors(records) {
  const merges = [...records.merge.values()].filter(({ entity }) => MERGERS[entity]).sort((a, b) => compareText(a.id, b.id));
  const intoIds = new Map(merges.map(({ fromId, intoId }) => [fromId, intoId]));
  const survivors = new Map();
  for (const { entity, fromId } of merges) {
    const survivor = survivorOf(fromId, intoIds, records[entity]);
    if (survivor && survivor.id !== fromId) survivors.set(fromId, { entity, survivor });
  }
  return survivors;
}

/** Hands each survivor what has since reached a merged-away record. Empty when nothing has. Every device gives the same edits. */
export function followMergeEdits(records) {
  const survivors = mergeSurvivors(records);
  return survivors.size ? gatherEdits(records, survivors) : [];
}
