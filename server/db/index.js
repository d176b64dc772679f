import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

export const sqliteFile = (dataDir) => join(dataDir, 'server.sqlite');

/** Where the data is, without a password. */
export const describeDatabase = ({ databaseUrl, dataDir }) => (databaseUrl ? 'PostgreSQL' : sqliteFile(dataDir));

/** Only the server's user may read the data. SQLite gives its journal the same mode. */
function privateFile(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
  return file;
}

/**
 * Opens and migrates the configured database. Both kinds give:
 *
 * - `query`: Kysely, for single statements;
 * - `read(work)`: a transaction that sees one moment;
 * - `write(work)`: a transaction that may write, in which `locking(select)` holds the selected rows;
 * - `news.announce(accountId)`, after a commit, and `news.listen(onNews)`, which hears from every process the ids of
 *   accounts that may have changed, or nothing if any may have;
 * - `eraseDeleted()`: clears deleted rows out of the files, where that is ours to do;
 * - `close()`.
 */
export async function openDatabase({ databaseUrl, dataDir }) {
  const database = databaseUrl ? openPostgres(databaseUrl) : openSqlite(privateFile(dataDir));
  try {
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
