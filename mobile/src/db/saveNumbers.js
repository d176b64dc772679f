const FAR_AHEAD_MS = 60_000;
const UNEVEN_STEPS = 1_000_003;

/**
 * Gives out each save's `seq`, which must rise for the life of the database file.
 * The last one is always on disk, in the queue or else in `device`, so a save need not write it a second time.
 */
export async function openSaveNumbers(connection) {
  let [{ last }] = await connection.read((sql) =>
    sql.all('SELECT max(last_seq, (SELECT coalesce(max(seq), 0) FROM pending_changes)) AS last FROM device'),
  );
  return {
    // Never below the clock, so that a phone restored from its own backup does not reuse numbers.
    // Once a wrong clock has pushed the numbers far ahead, uneven steps do that job.
    next: (now) => (last = Math.max(last + 1 + (last > now + FAR_AHEAD_MS ? Math.abs(now) % UNEVEN_STEPS : 0), now)),
    skipPast: (seq) => (last = Math.max(last, seq)),
    /** Belongs in every transaction that takes changes out of the queue. */
    keep: (sql) => sql.run('UPDATE device SET last_seq = ?', last),
  };
}
