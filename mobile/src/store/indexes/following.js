import { NO_RECORDS } from '../records/mirror.js';

/**
 * Gives a function from `state.records` to an index that follows them, at the cost of what changed between two calls.
 * `advance(index, before, after)` gives the next index, and owns the last one.
 */
export function following(firstIndex, advance) {
  let [index, indexed] = [firstIndex, NO_RECORDS];
  return (records) => {
    if (records !== indexed) [index, indexed] = [advance(index, indexed, records), records];
    return index;
  };
}
