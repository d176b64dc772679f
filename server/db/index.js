import { privateFile, removeLeftovers, sqliteFile } from './files.js';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { watchingRoom } from './room.js';
import { openSqlite } from './sqlite.js';

export { sqliteFile };

/** Where the data is, without a password. */
export const describeDatabase = ({ databaseUrl, dataDir }) => (databaseUrl ? 'PostgreSQL' : sqliteFile(dataDir));

function openEmbedded(dataDir) {
  const file = privateFile(dataDir);
  removeLeftovers(dataDir);
  const database = openSqlite(file);
  return {
    ...database,
    scrub(signal) {
      removeLeftovers(dataDir);
      return database.scrub(signal);
    },
  };
}

/**
 * Opens and migrates the configured database. Both kinds give:
 *
 * - `query`: Kysely, for single statements;
 * - `read(work)`: a transaction that sees one moment;
 * - `write(work)`: a transaction that may write, in which `locking(select)` holds the selected rows;
 * - `news.announce(accountId)`, after a commit, and `news.listen(onNews)`, which hears from every process the ids of
 *   accounts that may have changed, or nothing if any may have;
 * - `scrub(signal)`: clears deleted rows out of the files, where that is ours to do, or gives false if it cannot just now;
 * - `checkRoom()`: throws if writes find no room;
 * - `close()`.
 */
export async function openDatabase({ databaseUrl, dataDir }) {
  const database = databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);
  try {
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return watchingRoom(database);
}
