import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { logFailure } from '../log.js';
import { createPostgresNews } from './postgresNews.js';

const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;
// Networks forget a silent connection, which the one that listens mostly is.
const KEEP_ALIVE_MS = 30_000;

const isOnThisMachine = (url) => /^(|localhost|127(\.\d+){3}|\[::1\]|%2f.*)$/i.test(new URL(url).hostname);

/** Another machine is reached over verified TLS, unless the address has its own `sslmode`. */
export function openPostgres(url) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const settings = {
    connectionString: url,
    ssl: !isOnThisMachine(url),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    types,
  };
  const pool = new pg.Pool(settings);
  // A lost connection with no listener ends the process. The pool repeats the error of an idle one.
  pool.on('connect', (client) => client.on('error', (error) => logFailure('A database connection', error)));
  pool.on('error', () => {});

  const query = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const news = createPostgresNews(pool, settings);
  return {
    query,
    news,
    read: (work) => query.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    write: (work) => query.transaction().setIsolationLevel('read committed').execute(work),
    locking: (select) => select.forUpdate(),
    // Dead rows are for PostgreSQL's own vacuum to clear.
    scrub: async () => true,
    close: () => news.close().then(() => query.destroy()),
  };
}
