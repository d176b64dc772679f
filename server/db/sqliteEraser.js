// Clears deleted text out of the SQLite files. secure_delete is not enough: a page keeps stale copies of rows that moved
// to another, and the log keeps old pages. So the file is rebuilt and the log emptied.
import { logFailure } from '../log.js';

const RETRY_MS = 1000;
const AFTER_FAILURE_MS = 60_000;
// A rebuild holds up every request, so a slow one is followed by a rest, in which deletions collect for the next.
const SLOW_REBUILD_MS = 100;
const REST_PER_REBUILD = 20;

/** `betweenTransactions(work)` runs `work` with the connection to itself. */
export function createEraser(connection, betweenTransactions) {
  let needsRebuild = false;
  let restUntil = 0;
  let timer = null;

  function withPragma(name, value, work) {
    const usual = connection.pragma(name, { simple: true });
    connection.pragma(`${name} = ${value}`);
    try {
      return work();
    } finally {
      connection.pragma(`${name} = ${usual}`);
    }
  }

  function rebuild() {
    const start = performance.now();
    withPragma('temp_store', 'file', () => connection.exec('vacuum'));
    needsRebuild = false;
    const took = performance.now() - start;
    if (took > SLOW_REBUILD_MS) restUntil = performance.now() + took * REST_PER_REBUILD;
  }

  /** Does what can be done now, and gives the time until the next try, or 0 when all is erased. */
  function attempt() {
    try {
      if (needsRebuild && performance.now() >= restUntil) rebuild();
      // A backup under way holds the log, and is not waited for.
      const [{ busy }] = withPragma('busy_timeout', 0, () => connection.pragma('wal_checkpoint(truncate)'));
      return busy || needsRebuild ? RETRY_MS : 0;
    } catch (error) {
      logFailure('Erasing deleted data', error);
      return AFTER_FAILURE_MS;
    }
  }

  const run = () =>
    betweenTransactions(async () => {
      clearTimeout(timer);
      const wait = attempt();
      timer = wait ? setTimeout(run, wait) : null;
    });

  return {
    erase() {
      needsRebuild = true;
      return run();
    },
    /** One last try at what is still owed, before the database closes. */
    async finish() {
      restUntil = 0;
      if (timer) await run();
      clearTimeout(timer);
    },
  };
}
