import { statfsSync } from 'node:fs';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { openLink } from './sqliteLink.js';
import { createSqliteNews } from './sqliteNews.js';
import { scrub } from './sqliteScrub.js';

class LockFirstDriver extends SqliteDriver {
  constructor(link) {
    super({ database: link });
    this.link = link;
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    try {
      await this.link.follow();
    } catch (error) {
      await this.releaseConnection();
      throw error;
    }
    return connection;
  }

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

const dialectFor = (link) =>
  Object.assign(new SqliteDialect({ database: link }), {
    createDriver: () => new LockFirstDriver(link),
    createAdapter: () => new AtomicMigrationAdapter(),
  });

/** `source` is a file, `:memory:` or what `serialize` gave. */
export function openSqlite(source) {
  const link = openLink(source);
  const query = new Kysely({ dialect: dialectFor(link) });
  const betweenTransactions = (work) => query.connection().execute(async () => work());
  const news = createSqliteNews(link);

  return {
    query,
    news,
    read: (work) => query.transaction().setAccessMode('read only').execute(work),
    write: (work) => query.transaction().execute(work),
    // A write transaction already holds the whole database.
    locking: (select) => select,
    scrub: async (signal) => link.isInMemory || scrub(link, betweenTransactions, signal),
    freeBytes() {
      const { bavail, bsize } = statfsSync(source);
      return bavail * bsize;
    },
    serialize: () => betweenTransactions(() => link.connection.serialize()),
    async close() {
      news.close();
      await link.close();
      await query.destroy();
    },
  };
}
