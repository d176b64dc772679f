// What must hold once a schedule has calmed down. `rows` are the server's.
import assert from 'node:assert/strict';
import { ENTITY_NAMES } from '#common/records/entities.js';
import { followMergeEdits, mergeSurvivors } from '#common/records/merge.js';
import { sameContent } from '#common/records/validation.js';
import { orphansOf, overruledDeletes } from '#common/review/deletes.js';
import { replacedEdits } from '#common/review/replacedEdits.js';
import { recordsOf } from '../support/phone.js';
import { wordsIn } from './words.js';
import { disputesIn } from './writers.js';

const byId = (rows) => rows.toSorted((a, b) => (a.id < b.id ? -1 : 1));

function checkConvergence({ phones }, rows) {
  for (const phone of phones) {
    assert.deepEqual(phone.pending(), [], `${phone.name}'s queue did not drain`);
    assert.deepEqual(byId(phone.rows()), byId(rows), `${phone.name} differs from the server`);
    const kept = phone.query('SELECT id FROM records WHERE base_payload IS NOT NULL OR purged_payload IS NOT NULL');
    assert.deepEqual(kept, [], `${phone.name} has not erased an old version`);
  }
}

/** Review lists every replaced edit and every orphan, and holds nothing for a delete that nobody disputes. */
function checkReview(records) {
  const disputes = disputesIn(records);
  const listed = new Set([
    ...replacedEdits(records).map(({ version }) => version),
    ...disputes.flatMap(({ family, orphans }) => [
      ...family.flatMap(({ held, edits }) => [held, ...edits]),
      ...orphans.map(({ record }) => record),
    ]),
  ]);
  for (const version of records.replacedVersion.values())
    assert.ok(!version.payload || listed.has(version), `Review keeps ${version.entityId} out of sight`);
  for (const { entity, record } of ENTITY_NAMES.flatMap((name) => orphansOf(records, name)))
    assert.ok(entity === 'contactProduct' || listed.has(record), `Review does not offer the orphan ${record.id}`);
}

function checkMerges(records) {
  assert.ok(!followMergeEdits(records).length, 'A merge is not finished');
  const text = JSON.stringify(
    Object.entries(records).map(
      ([entity, live]) =>
        entity !== 'merge' && [...live.values()].filter(({ isHeld }) => !isHeld).map(({ payload, base, ...rest }) => rest),
    ),
  );
  for (const id of mergeSurvivors(records).keys()) assert.ok(!text.includes(id), `Something still points at the merged ${id}`);
}

/** Combining takes out what an edit's base has and the edit lacks, so somebody must really have removed that. */
function checkBases(records, histories) {
  for (const { version, standing } of replacedEdits(records)) {
    const removed = wordsIn(version.base).filter((word) => !wordsIn(version.payload).includes(word));
    // A save knows only what its author saw, which is harmless where the record has moved on too.
    const blamed = histories.wasSaved(version.id) ? removed.filter((word) => wordsIn(standing).includes(word)) : removed;
    const unknown = histories.neverRemoved(standing.id, blamed);
    assert.ok(!unknown.length, `Review says that an edit of ${standing.id} removed ${unknown}, which nobody did`);
  }
}

function checkWinners({ wasRestored, hadWrongClock }, rows, histories) {
  // Once a server has forgotten which version followed which, only their stamps are left to go by.
  const isLeftToWrongStamps = (id) => wasRestored && hadWrongClock && histories.hadWrongClock(id);
  const lastOf = (id) => (histories.undisputed(id) && !isLeftToWrongStamps(id) ? histories.undisputed(id) : null);
  for (const { entity, id, payload, deleted } of rows) {
    const last = lastOf(id);
    assert.ok(!last || sameContent(last.content, payload), `The last save of ${id} does not stand`);
    if (entity !== 'replacedVersion' || deleted || payload.isHeld || !lastOf(payload.entityId)) continue;
    assert.ok(
      wasRestored && histories.isInDoubt(payload.entityId, payload.payload),
      `Invented a conflict on ${payload.entityId}`,
    );
  }
}

function checkReturns({ wasRestored, hadWrongClock }, rows, records, histories) {
  if (wasRestored || hadWrongClock) return;
  for (const { standing } of overruledDeletes(records))
    for (const id of histories.wentWith(standing.id))
      assert.ok(!rows.find((row) => row.id === id).deleted, `${standing.id} is back without ${id}`);
}

export function check(world, rows, { ledger, histories }) {
  const records = recordsOf(rows);
  checkConvergence(world, rows);
  const lost = ledger.lostWords(rows);
  assert.ok(!lost.length, `Lost: ${lost}`);
  checkReview(records);
  checkMerges(records);
  checkBases(records, histories);
  checkWinners(world, rows, histories);
  checkReturns(world, rows, records, histories);
}
