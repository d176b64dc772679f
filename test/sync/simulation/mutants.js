// Shows that the simulation can fail: breaks each rule in turn, and fails unless a schedule catches it.
// A rule that schedules seldom or never put to the test names its catcher: a file of stories, and words from one's title.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const MOST_SCHEDULES = 5000;
const RULES = 'common/sync/pushRules.js';
const CONFLICT = 'common/sync/conflict.js';
const DELETES = 'common/review/deletes.js';
const COMBINING = 'common/review/replacedEdits.js';

const MUTANTS = [
  ['a repeat writes nothing', RULES, 'seq <= stored?.settled[deviceId]', 'false', ['conflicts', 'arrives twice']],
  ['an edit of the stored version is no conflict', RULES, 'change.base === stored.stamp && !isBaseInDoubt(change)', 'false'],
  [
    'a device does not conflict with itself',
    RULES,
    'deviceId && stored.writer === deviceId &&',
    'false &&',
    ['conflicts', 'was in flight'],
  ],
  ['the loser is kept', RULES, 'outcome.loser &&', 'undefined &&'],
  ['a stamp always rises', RULES, 'Math.max(mine.stamp, stored.stamp + 1)', 'mine.stamp'],
  ['a result carries the standing record', RULES, 'holdsWhatWasSent ?', 'true ?'],
  [
    'a restored phone has not seen its later writes',
    'common/sync/restore.js',
    '!change.replaces || overwritesKnowingly(change, stored)',
    'true',
  ],
  [
    'what Undo brought back is news after a restore',
    'common/sync/restore.js',
    'payload && lineage?.includes(fingerprint(payload))',
    'false',
  ],
  [
    'a reused number is sent again',
    'mobile/src/db/restore/renumber.js',
    'results[index].lastSeq',
    'false',
    ['restore', 'ahead after the backup'],
  ],
  [
    'an unsent Undo has brought its content back',
    'common/sync/restore.js',
    'isMadeOnStored ?',
    'false ?',
    ['restore', 'undone unsent'],
  ],
  [
    'an Undo is not the version that it brought back',
    'common/sync/restore.js',
    'lineage.includes(later)',
    'false',
    ['restore', 'never saw, and edits over'],
  ],
  [
    'a renumbered change names no earlier save',
    'mobile/src/db/restore/renumber.js',
    'await forgetUnsentSaves(sql, account, outdated);',
    '',
    ['restore', 'has an older change'],
  ],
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
    'await writeRows(sql, account, rows);',
    "await writeRows(sql, account, rows); await sql.exec('COMMIT; BEGIN');",
  ],
  ['what a save overwrites unseen is kept', 'common/records/applyEdits.js', 'if (erased.length)', 'if (false)'],
  [
    'a stale original is no sure ancestor',
    'common/records/applyEdits.js',
    'baseFor(entity, original, found, erased);',
    'original;',
    ['combining', 'takes no tag for removed'],
  ],
  [
    'a stale original’s words are no base',
    'common/records/applyEdits.js',
    'found[name] == null || fallback != null',
    'true',
    ['combining', 'does not combine away'],
  ],
  ['a base that a winner passed by is not shared', CONFLICT, 'change.base >= (stored.forkedAt ?? 0)', 'true'],
  [
    'a base from before an arrived save is not shared',
    CONFLICT,
    'stored.lineage.includes(earlierSave)',
    'false',
    ['combining', 'first save had arrived'],
  ],
  ['only bookkeeping gives way', CONFLICT, 'earlierChanges.length && laterChanges.length', 'false'],
  ['words outlast later bookkeeping', CONFLICT, 'laterChanges.length ? later : earlier', 'later'],
  ['a base is erased once it is acknowledged', 'mobile/src/db/migrations.js', 'SET base_payload = NULL', 'SET deleted = deleted'],
  ['Review shows all that the loser changed', COMBINING, '!changed || changed.includes(name)', 'changed?.includes(name)'],
  ['combining keeps both notes', 'common/review/threeWay.js', '[...a, ...restOfB.map(withoutStart)]', 'a'],
  ['only what does not clash is combined unseen', COMBINING, 'parts.some(({ isClash }) => isClash)', 'false'],
  ['a delete that gave way takes nothing with it', DELETES, 'overdueReturns(records, deleted);', '[];'],
  ['what is held for nothing is erased', DELETES, 'version.isHeld && !stillHeld.has(version)', 'false'],
  [
    'what a disputed delete took is held',
    DELETES,
    'deletedAt && !held',
    'false',
    ['disputedDeletes', 'offers all that went with'],
  ],
  [
    'Bring back returns the children too',
    DELETES,
    'hasParents || member.id === id',
    'member.id === id',
    ['disputedDeletes', 'offers all that went with'],
  ],
  [
    'two next actions can both be kept',
    COMBINING,
    "choice === 'both' && both?.isSecondAction",
    'false',
    ['combining', 'keeps two next actions'],
  ],
  ['what is purged is erased', 'mobile/src/db/heldRecords.js', 'await erasePurged(sql, account, purged);', ''],
  ['a merge takes in the edits that lost to it', 'common/records/merge.js', 'other ? absorbing(', 'false ? absorbing('],
  ['a request that failed is made smaller', 'mobile/src/sync/linkGauge.js', 'bytes / STEP', 'bytes'],
  ['stored progress ends the backoff', 'mobile/src/sync/engine.js', 'progress.sent + progress.received > 0', 'false'],
  ['a save goes up at once', 'mobile/src/sync/engine.js', 'schedule(0)', 'schedule(1000)'],
  ['a wait brings its news', 'mobile/src/sync/listener.js', 'else onEnd(answer);', ''],
  ['an overtaken wait is dropped', 'mobile/src/sync/listener.js', 'if (wait !== current) return;', ''],
  ['half a download is known as that', 'mobile/src/db/account.js', ' && !row.hasMore', ''],
  [
    'a restored phone forgets its bases',
    'mobile/src/db/restore/renumber.js',
    'await forgetBases(sql, account, outdated);',
    '',
    ['restore', 'does not redo a move'],
  ],
  [
    'a change that lost is accounted for',
    'mobile/src/db/answers.js',
    "...standing('superseded')], { inOrder: true });",
    "], { inOrder: true }); await adoptRecords(sql, account, standing('superseded'));",
    ['restore', 'heals a second restore'],
  ],
].map(([rule, file, from, to, story]) => ({ rule, file, from, to, story }));

/** The code that makes a process load the broken rule, as a module's address. */
function breaking({ file, from, to }) {
  const source = readFileSync(new URL(`../../../${file}`, import.meta.url), 'utf8');
  if (source.split(from).length !== 2) throw new Error(`${file} must hold "${from}" exactly once.`);
  const settings = JSON.stringify([new URL('mutantHook.js', import.meta.url), { data: { file, from, to } }]);
  return `data:text/javascript,${encodeURIComponent(`import { register } from 'node:module'; register(...${settings});`)}`;
}

// Only a check counts, not a crash of the broken code.
const CHECK_FAILED = 'ERR_ASSERTION';

function catchByStory(mutant) {
  const [topic, title] = mutant.story;
  const file = fileURLToPath(new URL(`../${topic}.test.js`, import.meta.url));
  const { stdout } = spawnSync(process.execPath, ['--import', breaking(mutant), `--test-name-pattern=${title}`, file]);
  return stdout.includes(CHECK_FAILED) && `Story: ${topic}, "${title}"`;
}

async function catchBySchedule(mutant) {
  await import(breaking(mutant));
  const { runSchedule } = await import('./schedule.js');
  try {
    for (let seed = 1; seed <= MOST_SCHEDULES; seed++) await runSchedule(seed);
  } catch (error) {
    if (error.cause?.code !== CHECK_FAILED) throw error;
    return error.message.split('\n')[0];
  }
}

async function hunt(mutant) {
  const catcher = await (mutant.story ? catchByStory : catchBySchedule)(mutant);
  console.log(catcher ? `Caught: ${mutant.rule}. ${catcher}` : `NOT CAUGHT: ${mutant.rule}`);
  if (!catcher) process.exitCode = 1;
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
