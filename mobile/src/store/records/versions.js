// The mirror's Maps. A commit makes a new version at the cost of what it changes, and every older one stays as it was.

/**
 * Reads like a Map. The newest version owns the one real Map, and each older one holds what the next changed in it.
 * So an old version is collected as soon as nobody holds it, and no iterator may be kept across a commit.
 */
class Version {
  constructor(map) {
    this.map = map;
    this.size = map.size;
    this.next = null;
    this.earlier = null;
  }

  get(id) {
    let version = this;
    for (; version.next; version = version.next) if (version.earlier.has(id)) return version.earlier.get(id);
    return version.map.get(id);
  }

  has(id) {
    return this.get(id) !== undefined;
  }

  whole() {
    if (this.map) return this.map;
    let newest = this;
    while (newest.next) newest = newest.next;
    const map = new Map(newest.map);
    for (const id of changedIds(this, newest)) put(map, id, this.get(id));
    return map;
  }

  keys() {
    return this.whole().keys();
  }

  values() {
    return this.whole().values();
  }

  [Symbol.iterator]() {
    return this.whole().entries();
  }
}

export const put = (map, key, value) => (value ? map.set(key, value) : map.delete(key));

/** The version after `changes`, which are `{ id, record }` with null for one that is gone. */
export function withChanges(before, changes) {
  const isNewest = Boolean(before.map);
  const map = isNewest ? before.map : new Map(before);
  const earlier = new Map();
  for (const { id, record } of changes) {
    if (!earlier.has(id)) earlier.set(id, map.get(id));
    put(map, id, record);
  }
  const after = new Version(map);
  if (isNewest) Object.assign(before, { map: null, next: after, earlier });
  return after;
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
  for (let version = before; version !== after; version = version.next) {
    if (!version.next) return compareAll(before, after);
    for (const id of version.earlier.keys()) ids.add(id);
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
