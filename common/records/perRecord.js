/** Keeps what `work` makes of a record for as long as the record lives. An edit makes a new object, so nothing goes stale. */
export function oncePerRecord(work) {
  const results = new WeakMap();
  return (record) => results.get(record) ?? results.set(record, work(record)).get(record);
}
