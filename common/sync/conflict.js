// Two versions of a record that did not see each other, and the base that both began from. See docs/review.md.
import { changedBookkeeping, changedFields, pick } from '../records/changes.js';
import { readPayload } from '../records/reading.js';
import { sameContent, validate } from '../records/validation.js';
import { isBaseInDoubt } from './restore.js';

/**
 * Whether the stored version descends from the change's base, by a road of its own. It need not once a winner has passed
 * that base by, and the roads part later if an earlier save of this change arrived.
 */
export const sharesBase = (change, stored) =>
  change.base != null &&
  !isBaseInDoubt(change) &&
  change.base >= (stored.forkedAt ?? 0) &&
  !change.replaces?.some((earlierSave) => stored.lineage.includes(earlierSave));

/** What a sender tells of its base, when asked: the fields in which that differs from the payload. */
export const toBefore = (base, payload) =>
  pick(
    base,
    Object.keys({ ...base, ...payload }).filter((name) => !sameContent(base[name], payload[name])),
  );

export const readBase = ({ entity, payload, before }) => (before && validate(entity, { ...payload, ...before }).payload) ?? null;

/**
 * The later version stands, and the earlier `isKept` for Review if it changed something that the later lacks.
 * A version that changed only bookkeeping has nothing to dispute, so the two then make one `joint` version.
 */
export function weigh(entity, base, ...versions) {
  if (versions.includes(null)) return { isKept: versions.some(Boolean) };
  const [earlier, later] = versions.map((version) => readPayload(entity, version));
  const differences = changedFields(entity, earlier, later);
  if (!base) return { isKept: differences.length > 0 };

  const [earlierChanges, laterChanges] = [earlier, later].map((version) => changedFields(entity, base, version));
  if (earlierChanges.length && laterChanges.length) return { isKept: earlierChanges.some((name) => differences.includes(name)) };
  const bookkeepingOf = (version) => pick(version, changedBookkeeping(entity, base, version));
  return { joint: { ...(laterChanges.length ? later : earlier), ...bookkeepingOf(earlier), ...bookkeepingOf(later) } };
}
