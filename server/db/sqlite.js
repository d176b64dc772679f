import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { createEraser } from './sqliteEraser.js';
import { createSqliteNews } from './sqliteNews.js';

const BUSY_TIMEOUT_MS = 5000;
// Longer statements are bulk ones, whose text differs with every row count.
const LONGEST_CACHED_STATEMENT = 1000;

class LockFirstDriver extends SqliteDriver {
  // A deferred transaction fails at its first write, without waiting, if another process wrote meanwhile.
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function withStatementCache(connection) {
  const statements = new Map();
  return {
    close: () => connection.close(),
    prepare(text) {
      if (text.length > LONGEST_CACHED_STATEMENT) return connection.prepare(text);
      return statements.get(text) ?? statements.set(text, connection.prepare(text)).get(text);
    },
  };
}

function dialectFor(connection) {
  const config = { database: withStatementCache(connection) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockFirstDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}

/** `source` is a file, `:memory:` or what `serialize` gave. */
export function openSqlite(source) {
  const connection = new Sqlite(source, { timeout: BUSY_TIMEOUT_MS });
  connection.exec(
    'pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on; pragma temp_store = memory; pragma foreign_keys = on',
  );
  const query = new Kysely({ dialect: dialectFor(connection) });
  const betweenTransactions = (work) => query.connection().execute(work);
  const eraser = createEraser(connection, betweenTransactions);
  const news = createSqliteNews(connection);

  return {
    query,
    news,
    read: (work) => query.transaction().setAccessMode('read only').execute(work),
    write: (work) => query.transaction().execute(work),
    // A write transaction already holds the whole database.
    locking: (select) => select,
    eraseDeleted: eraser.erase,
    serialize: () => betweenTransactions(async () => connection.serialize()),
    async close() {
      news.close();
      await eraser.finish();
      await query.destroy();
    },
  };
}
