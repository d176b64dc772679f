// What Review lists: replaced edits, deletes that gave way to an edit, and deletes that met an edit or an addition.
import { ENTITY_NAMES, PARENTS } from '#common/records/entities.js';
import { disputedDeletes, orphansOf, overruledDeletes } from '#common/review/deletes.js';
import { replacedEdits } from '#common/review/replacedEdits.js';
import { derive, NONE, selectIsLoaded } from '../records/selectors.js';
import { changedIds } from '../records/versions.js';
import { selectIsDownloaded } from '../session/sync.js';
import { following } from './following.js';

const CHILDREN = ENTITY_NAMES.filter((entity) => PARENTS[entity].length);

/** Only a deleted parent makes it look at every child. */
const followOrphans = following(NONE, (orphans, before, after) =>
  CHILDREN.flatMap((entity) => {
    const hasLost = (parent) => [...changedIds(before[parent], after[parent])].some((id) => !after[parent].has(id));
    if (PARENTS[entity].some((parent) => hasLost(parent.entity))) return orphansOf(after, entity);
    const known = orphans.flatMap((orphan) => (orphan.entity === entity ? orphan.record.id : []));
    const ids = new Set([...known, ...changedIds(before[entity], after[entity])]);
    return orphansOf(
      after,
      entity,
      [...ids].flatMap((id) => after[entity].get(id) ?? []),
    );
  }),
);

// Until then, a record that is missing may only be late, and so may the version that replaced an edit.
export const selectIsComplete = (state) => selectIsLoaded(state) && selectIsDownloaded(state);

/** `{ disputed, overruled, replaced }`, each a list from `common/review`. */
export const selectReview = derive([(state) => state.records, selectIsComplete], (records, isComplete) => ({
  disputed: isComplete ? disputedDeletes(records, followOrphans(records)) : NONE,
  overruled: isComplete ? overruledDeletes(records) : NONE,
  replaced: isComplete ? replacedEdits(records) : NONE,
}));

export const selectReviewCount = (state) => Object.values(selectReview(state)).reduce((sum, items) => sum + items.length, 0);
