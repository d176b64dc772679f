// The version that an unsent change began from. It travels only when the server asks, having found a conflict.
import { recordKey } from '#common/records/entities.js';
import { toBefore } from '#common/sync/conflict.js';
import { keyList, LISTED_RECORDS } from './rows.js';

// For each open account, the record keys that were asked about. After a restart the server simply asks again.
const askedOf = new WeakMap();

const keyOf = ({ entity, id }) => recordKey(entity, id);

export function noteBasesNeeded(account, batch, results) {
  const asked = askedOf.get(account) ?? askedOf.set(account, new Set()).get(account);
  for (const [index, change] of batch.entries()) {
    if (results[index].status === 'base_needed') asked.add(keyOf(change));
    else if (asked.size) asked.delete(keyOf(change));
  }
}

/** Adds `before` to the changes that were asked about. It is null where that was forgotten, or release 1.0 queued it. */
export async function withBases(sql, account, changes) {
  const asked = askedOf.get(account);
  const wanted = asked?.size ? changes.filter((change) => !change.deleted && asked.has(keyOf(change))) : [];
  if (!wanted.length) return changes;
  const rows = await sql.all(`SELECT r.entity, r.id, r.base_payload AS base FROM ${LISTED_RECORDS}`, keyList(wanted), account.id);
  const bases = new Map(rows.map((row) => [keyOf(row), JSON.parse(row.base)]));
  return changes.map((change) => {
    const base = bases.get(keyOf(change));
    return base === undefined ? change : { ...change, before: base && toBefore(base, change.payload) };
  });
}

export const forgetBases = (sql, account, changes) =>
  sql.run(
    `UPDATE records SET base_payload = NULL WHERE rowid IN (SELECT r.rowid FROM ${LISTED_RECORDS})`,
    keyList(changes),
    account.id,
  );
