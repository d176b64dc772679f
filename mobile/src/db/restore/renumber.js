import { forgetBases } from '../bases.js';
import { enqueue } from '../pendingChanges.js';
import { forgetUnsentSaves } from './lineage.js';

/** A phone restored from its own backup can reuse numbers, which the server takes for repeats. Those changes go again. */
export async function renumber(sql, account, batch, results) {
  const outdated = batch.filter((_change, index) => results[index].lastSeq);
  if (!outdated.length) return;
  account.saveNumbers.skipPast(Math.max(...results.map(({ lastSeq = 0 }) => lastSeq)));
  // The server may have had these before, and what stands may descend from them.
  await forgetBases(sql, account, outdated);
  await forgetUnsentSaves(sql, account, outdated);
  await enqueue(sql, account, outdated);
}
