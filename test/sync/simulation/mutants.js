// Shows that the simulation can fail: breaks each rule in turn, and fails unless a schedule catches it.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { register } from 'node:module';
import { fileURLToPath } from 'node:url';

const MOST_SCHEDULES = 5000;
const RULES = 'common/sync/pushRules.js';

const MUTANTS = [
  ['a repeat writes nothing', RULES, 'numbered && seq <= stored?.settled[deviceId]', 'false'],
  ['an edit of the stored version is no conflict', RULES, 'change.base === stored.stamp && !isBaseInDoubt(change)', 'false'],
  ['a device does not conflict with itself', RULES, 'deviceId && stored.writer === deviceId &&', 'false &&'],
  ['the loser is kept', RULES, "relation === 'conflict'", 'false'],
  ['a stamp always rises', RULES, 'Math.max(stamp, stored.stamp + 1)', 'stamp'],
  ['a result carries the standing record', RULES, 'holdsWhatWasSent ?', 'true ?'],
  [
    'a restored phone has not seen its later writes',
    'common/sync/restore.js',
    '!change.replaces || overwritesKnowingly(change, stored)',
    'true',
  ],
  ['a reused number is sent again', 'mobile/src/db/restore/renumber.js', 'results[index].lastSeq', 'false'],
  ['a pull leaves a queued edit alone', 'mobile/src/db/adopt.js', 'row.seq !== null', 'false'],
  [
    'an acknowledgement leaves a newer edit queued',
    'mobile/src/db/pendingChanges.js',
    '(position, seq) IN (SELECT value ->> 0, value ->> 1 FROM',
    'position IN (SELECT value ->> 0 FROM',
  ],
  ['a restored server is healed', 'mobile/src/db/restore/doubt.js', 'await enqueue(sql, account, lost);', ''],
  [
    'a save is one transaction',
    'mobile/src/db/save.js',
    'await checkPlan(sql, account, added);',
    "await checkPlan(sql, account, added); await sql.exec('COMMIT; BEGIN');",
  ],
  ['what a save overwrites unseen is kept', 'common/records/applyEdits.js', 'found && erasesUnseen', 'false && erasesUnseen'],
].map(([rule, file, from, to]) => ({ rule, file, from, to }));

async function hunt(mutant) {
  const source = readFileSync(new URL(`../../../${mutant.file}`, import.meta.url), 'utf8');
  if (source.split(mutant.from).length !== 2) throw new Error(`${mutant.file} must hold "${mutant.from}" exactly once.`);
  register('./mutantHook.js', import.meta.url, { data: mutant });
  const { runSchedule } = await import('./schedule.js');
  for (let seed = 1; seed <= MOST_SCHEDULES; seed++) {
    const error = await runSchedule(seed).then(
      () => null,
      (failure) => failure,
    );
    // Only one of the simulation's own checks counts, not a crash of the broken code.
    if (error?.cause.code === 'ERR_ASSERTION') return console.log(`Caught: ${mutant.rule}. ${error.message.split('\n')[0]}`);
    if (error) throw error;
  }
  console.log(`NOT CAUGHT in ${MOST_SCHEDULES} schedules: ${mutant.rule}`);
  process.exitCode = 1;
}

// Each mutant has a process of its own, since a module is loaded only once.
if (process.argv[2]) {
  await hunt(MUTANTS[process.argv[2]]);
} else {
  for (const index of MUTANTS.keys()) {
    const { status } = spawnSync(process.execPath, [fileURLToPath(import.meta.url), String(index)], { stdio: 'inherit' });
    if (status !== 0) process.exitCode = 1;
  }
}
