/** The most fingerprints that a change carries, and that either side remembers for one record. */
export const FINGERPRINTS_KEPT = 100;

// The same text for contents that `sameContent` finds equal.
function canonical(value) {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value ?? null);
  if (Array.isArray(value)) return `[${value.map(canonical)}]`;
  const names = Object.keys(value).filter((name) => value[name] != null);
  return `{${names.sort().map((name) => `${JSON.stringify(name)}:${canonical(value[name])}`)}}`;
}

/**
 * A 48-bit number that stands for a record's content, or for a delete when given null. It tells the versions of one
 * record apart, which stamps cannot once a backup has forked their history. Stored and sent: never change it.
 */
export function fingerprint(payload) {
  const text = canonical(payload);
  let low = 0x811c9dc5;
  let high = text.length;
  for (let at = 0; at < text.length; at++) {
    low = Math.imul(low ^ text.charCodeAt(at), 0x9e3779b1);
    low ^= low >>> 15;
    high = Math.imul(high ^ low, 0x85ebca6b);
    high ^= high >>> 13;
  }
  return (high >>> 16) * 2 ** 32 + (low >>> 0);
}
