// Which records differ between two versions of one of the mirror's Maps, found without walking either.

// Each version points at the next, so old versions are collected as soon as nobody holds them.
const steps = new WeakMap();
const stepOf = (map) => steps.get(map) ?? steps.set(map, { ids: [], next: null }).get(map);

/** A copy of `map`, and the list in which to note each id that is then changed in it. */
export function nextVersion(map) {
  const copy = new Map(map);
  const step = stepOf(copy);
  stepOf(map).next = step;
  return { copy, ids: step.ids };
}

function compareAll(before, after) {
  const ids = new Set();
  for (const [id, record] of after) if (before.get(id) !== record) ids.add(id);
  for (const id of before.keys()) if (!after.has(id)) ids.add(id);
  return ids;
}

/** The ids whose record was added, edited or removed between the two. */
export function changedIds(before, after) {
  const ids = new Set();
  const last = stepOf(after);
  for (let step = stepOf(before); step !== last;) {
    step = step.next;
    if (!step) return compareAll(before, after);
    for (const id of step.ids) ids.add(id);
  }
  return ids;
}

/** Adds to `values` what `field` held, before and after, in each record that changed. */
export function addChangedValues(values, before, after, field) {
  for (const id of changedIds(before, after)) {
    for (const record of [before.get(id), after.get(id)]) if (record) values.add(record[field]);
  }
  return values;
}

/** The contacts that changed, or whose meetings did, between two values of `state.records`. */
export const changedContactIds = (before, after) =>
  addChangedValues(changedIds(before.contact, after.contact), before.meeting, after.meeting, 'contactId');
