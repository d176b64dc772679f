// An edit that was replaced, beside the record that stands: what it really changed, and how the two combine.
import { changedBookkeeping, changedFields, pick } from '../records/changes.js';
import { adding, changing, derivedId, removing } from '../records/edits.js';
import { descriptionOf, readPayload } from '../records/reading.js';
import { sameContent } from '../records/validation.js';
import { joinLists, joinNotes } from './threeWay.js';

const ACTION = ['nextAction', 'nextActionDue', 'nextActionDoneAt'];

// Fields that mean something only together. One edit's price in another's currency is a price that nobody gave.
const TOGETHER = {
  exhibition: [['startDate', 'endDate']],
  exhibitor: [['hall', 'booth']],
  contact: [['exhibitionId', 'exhibitorId']],
  meeting: [ACTION, ['exhibitionId', 'exhibitorId']],
  product: [
    ['price', 'currency'],
    ['moq', 'moqUnit'],
    ['exhibitionId', 'supplierExhibitorId'],
  ],
};

export const isEmpty = (fields) => Object.values(fields).every((value) => value === null || value.length === 0);

/** `{ fields, isClean }` that hold both values, or null if they cannot be joined. */
function joined(entity, [name], { base, standing, lost }) {
  const field = descriptionOf(entity).fields[name];
  const values = [base?.[name], standing[name], lost[name]];
  if (!['list', 'notes'].includes(field?.kind)) return null;
  const { text: value, isClean } = field.kind === 'list' ? { text: joinLists(...values), isClean: true } : joinNotes(...values);
  return field.schema.safeParse(value).success ? { fields: { [name]: value }, isClean: isClean && Boolean(base) } : null;
}

/** Words that only one side changed are one action, reworded, unless either has meanwhile been done or reopened. */
function joinedActions({ base, standing, lost }) {
  const isReworded = [lost, standing].some(({ nextAction }) => nextAction === base?.nextAction);
  if (!isReworded || lost.nextActionDoneAt !== standing.nextActionDoneAt)
    return { isClash: true, both: { isSecondAction: true }, best: lost.nextAction === base?.nextAction ? 'standing' : 'both' };
  const onlyLost = ACTION.filter((name) => standing[name] === base[name]);
  const fields = { ...standing, ...pick(lost, onlyLost) };
  const isClash = ![base, fields].some(({ nextActionDue }) => nextActionDue === lost.nextActionDue);
  return { isClash, both: { fields }, best: 'both' };
}

function partOf(entity, names, versions) {
  const [base, standing, lost] = versions.map((version) => version && pick(version, names));
  const part = { name: names[0], names, base, standing, lost };
  if (base ? sameContent(base, standing) : isEmpty(standing)) return { ...part, isShared: false, isClash: !base, best: 'lost' };

  const areTwoActions = names === ACTION && lost.nextAction && standing.nextAction && lost.nextAction !== standing.nextAction;
  if (areTwoActions) return { ...part, isShared: true, ...joinedActions(part) };
  const both = joined(entity, names, part);
  return { ...part, isShared: true, isClash: !both?.isClean, both, best: both ? 'both' : 'standing' };
}

/**
 * What the replaced edit changed that the record lacks, as parts of one field or a few that belong together. Each has its
 * `base`, `standing` and `lost` fields, `both` if they can be joined, and the `best` of those three choices.
 * It `isShared` if the record's value has changed too, and `isClash` if a person should look before it is combined.
 */
export function partsOf(version, standing) {
  const { entity } = version;
  const [base, lost] = [version.base, version.payload].map((payload) => payload && readPayload(entity, payload));
  const groupOf = (name) => TOGETHER[entity]?.find((names) => names.includes(name)) ?? [name];
  const changed = base && changedFields(entity, base, lost);
  const wanted = changedFields(entity, lost, standing).filter((name) => !changed || changed.includes(name));
  return [...new Set(wanted.map(groupOf))].map((names) => partOf(entity, names, [base, standing, lost]));
}

/** `{ version, standing }` for each entry that holds an edit of a live record. `records` holds a Map for each entity. */
export const replacedEdits = (records) =>
  [...records.replacedVersion.values()].flatMap((version) => {
    const standing = version.payload && !version.isHeld && records[version.entity]?.get(version.entityId);
    return standing ? { version, standing } : [];
  });

/** Bookkeeping that only the replaced edit changed, such as the time of the call that it noted. */
function lostBookkeeping({ entity, base, payload }, standing) {
  const names = base ? changedBookkeeping(entity, base, payload) : [];
  return pick(
    payload,
    names.filter((name) => sameContent(base[name], standing[name])),
  );
}

/** Combines the two and closes the entry. `choices` maps a part's name to `standing`, `lost` or `both`, in place of its best. */
export function combiningEdits(version, standing, parts, choices = {}) {
  const fields = lostBookkeeping(version, standing);
  const added = [];
  for (const { name, best, lost, both } of parts) {
    const choice = choices[name] ?? best;
    if (choice === 'lost') Object.assign(fields, lost);
    if (choice === 'both') Object.assign(fields, both?.fields);
    if (choice === 'both' && both?.isSecondAction)
      added.push(adding('meeting', derivedId(version.id, name), { ...lost, contactId: standing.contactId }));
  }
  return [{ ...changing(version.entity, standing, fields), restores: true }, ...added, removing('replacedVersion', version)];
}

/** Combines each of these `{ version, standing }` that has no clash. Gives the `edits`, and the `count` that they settle. */
export function combiningAll(replaced) {
  // Two entries of one record may clash with each other.
  const combined = new Map();
  const settled = [];
  for (const { version, standing: stored } of replaced) {
    const standing = combined.get(stored.id) ?? stored;
    const parts = partsOf(version, standing);
    if (parts.some(({ isClash }) => isClash)) continue;
    const edits = combiningEdits(version, standing, parts);
    combined.set(stored.id, { ...standing, ...edits[0].fields });
    settled.push(edits);
  }
  return { edits: settled.flat(), count: settled.length };
}
