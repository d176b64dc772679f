// What Review lists: edits that lost a conflict, and records whose parent was deleted on another device.
import { PARENTS } from '#common/records/entities.js';
import { derive, NONE, selectAll, selectAllFor, selectIsLoaded } from '../records/selectors.js';

/** A link has nothing of its own to save, so one with a missing end is simply not shown. */
const ADOPTABLE = ['exhibitor', 'product', 'meeting'];

// Until a pull is complete, a parent may only be late.
const selectIsComplete = (state) => selectIsLoaded(state) && !state.sync.progress?.hasMore;

const selectOrphansOf = (entity) =>
  derive(
    [selectIsComplete, selectAll(entity), ...PARENTS[entity].map((parent) => selectAllFor(parent.entity))],
    (isComplete, records, ...parentMaps) => {
      if (!isComplete) return NONE;
      const orphans = [];
      for (const record of records.values()) {
        const parent = PARENTS[entity].find(({ field }, index) => record[field] && !parentMaps[index].has(record[field]));
        if (parent) orphans.push({ key: record.id, entity, record, parent });
      }
      return orphans;
    },
  );

/** `{ entity, record, parent: { field, entity } }` for each record whose show or contact is gone. */
export const selectOrphans = derive(ADOPTABLE.map(selectOrphansOf), (...groups) => groups.flat());

export const selectReviewCount = (state) => state.records.replacedVersion.size + selectOrphans(state).length;
