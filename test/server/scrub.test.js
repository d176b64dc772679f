// Zeroing stale copies inside a SQLite file that is in use.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { it } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { sqliteFile } from '../../server/db/index.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createRandom } from '../sync/simulation/random.js';

const ROWS = 4000;
const COUNT_MARKERS =
  'console.log(process.argv.slice(1).map((file) => fs.readFileSync(file, "latin1")).join().split("zanzibar").length - 1)';

/** A table from which every "zanzibar" has been deleted, and `writers`, which move what is left about. */
async function setUp(t, seed, pragma = '') {
  const storage = await createTestDatabase('SQLite');
  const file = sqliteFile(storage.env.DATA_DIR);
  const other = new Sqlite(file).exec(`${pragma}; create table notes (id integer primary key, text text)`);
  const database = await storage.open();
  other.exec('pragma secure_delete = on; pragma synchronous = off');
  t.after(() =>
    database
      .close()
      .then(() => other.close())
      .then(storage.drop),
  );

  const random = createRandom(seed);
  const expected = new Map();
  function nextNote(id) {
    const text = (id % 2 ? 'zanzibar' : 'kathmandu').repeat(1 + random.below(random.chance(0.02) ? 1500 : 90));
    if (id % 2 === 0) expected.set(id, text);
    return [id, text];
  }
  const put = other.prepare('insert or replace into notes values (?, ?)');
  other.transaction(() => {
    for (let count = 0; count < ROWS * 4; count++) put.run(nextNote(random.below(ROWS)));
    other.exec('delete from notes where id % 2');
  })();
  other.pragma('wal_checkpoint(truncate)');

  const someNote = () => nextNote(random.below(ROWS / 2) * 2);
  const writers = {
    here: () =>
      database.write(async (transaction) => {
        for (let count = 0; count < 30; count++)
          await sql`insert or replace into notes values (${sql.join(someNote())})`.execute(transaction);
      }),
    elsewhere: other.transaction(() => Array.from({ length: 30 }, () => put.run(someNote()))),
  };
  return {
    other,
    writers,
    scrub: () => database.scrub(new AbortController().signal),
    // In another process, since closing a file here would drop SQLite's locks on it.
    markers: () => Number(execFileSync(process.execPath, ['-e', COUNT_MARKERS, file, `${file}-wal`])),
    assertWhole() {
      const fresh = new Sqlite(file);
      assert.equal(fresh.pragma('integrity_check', { simple: true }), 'ok');
      assert.deepEqual(new Map(fresh.prepare('select * from notes').raw().all()), expected);
      fresh.close();
    },
  };
}

for (const [seed, place] of ['here', 'elsewhere'].entries()) {
  it(`leaves no stale copy and harms no row, with writes ${place} during it and after it`, async (t) => {
    const { writers, scrub, markers, assertWhole } = await setUp(t, seed);
    assert.ok(markers() > 0, 'the table holds no stale copy to erase');
    let isDone;
    const scrubbing = scrub().then((result) => (isDone = result), assert.fail);
    while (isDone === undefined) await nextTurn(await writers[place]());
    assert.equal(await scrubbing, true);
    for (let round = 0; round < 20; round++) await writers[place]();
    assert.equal(markers(), 0);
    assertWhole();
  });
}

it('gives way to a backup, and rebuilds a file whose pages it cannot tell apart', async (t) => {
  const { other, writers, scrub, markers, assertWhole } = await setUp(t, 2, 'pragma auto_vacuum = incremental');
  other.exec('begin; select count(*) from notes');
  await writers.here();
  assert.equal(await scrub(), false);
  other.exec('commit');
  assert.equal(await scrub(), true);
  assert.equal(markers(), 0);
  assertWhole();
});
