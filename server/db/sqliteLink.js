// The connection to whichever file has the database's name. One that was deleted or renamed would go on taking writes
// that no restart or backup will ever see.
import { statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { isUpToDate } from './migrate.js';

const BUSY_TIMEOUT_MS = 5000;
const CACHE_KILOBYTES = 4000;
// Longer statements are bulk ones, whose text differs with every row count.
const LONGEST_CACHED_STATEMENT = 1000;

const inodeOf = (file) => statSync(file, { bigint: true, throwIfNoEntry: false })?.ino;
const fileGone = () => Object.assign(new Error('The database file is gone.'), { code: 'DATABASE_FILE_GONE' });

function connect(source, isUsable = () => true) {
  const connection = new Sqlite(source, { timeout: BUSY_TIMEOUT_MS, fileMustExist: true });
  try {
    if (!isUsable(connection)) throw fileGone();
    connection.exec(
      'pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on; pragma temp_store = memory; pragma foreign_keys = on',
    );
    // The system keeps the file in memory anyway.
    connection.pragma(`cache_size = -${CACHE_KILOBYTES}`);
  } catch (error) {
    connection.close();
    throw error;
  }
  return { connection, inode: connection.memory ? null : inodeOf(source), statements: new Map() };
}

/** A backup under way holds the log, and is not waited for. */
export function emptyLog(connection) {
  const patience = connection.pragma('busy_timeout', { simple: true });
  connection.pragma('busy_timeout = 0');
  try {
    return !connection.pragma('wal_checkpoint(truncate)', { simple: true });
  } finally {
    connection.pragma(`busy_timeout = ${patience}`);
  }
}

/** `source` is a file, `:memory:` or what `serialize` gave. To Kysely, the link is the connection. */
export function openLink(source) {
  let current = connect(source);
  const isInMemory = current.connection.memory;

  async function close() {
    const { connection, bytes } = current ?? {};
    current = null;
    connection?.close();
    await bytes?.close();
  }

  return {
    isInMemory,
    get connection() {
      return current?.connection;
    },
    get inTransaction() {
      return current?.connection.inTransaction;
    },
    prepare(text) {
      const { connection, statements } = current;
      if (text.length > LONGEST_CACHED_STATEMENT) return connection.prepare(text);
      return statements.get(text) ?? statements.set(text, connection.prepare(text)).get(text);
    },

    /** Moves to the file that now has the name, or throws if there is none to use. Only between transactions. */
    async follow() {
      if (isInMemory) return;
      const inode = inodeOf(source);
      if (current && inode === current.inode) return;
      // The log belongs in the old file, and would damage the new one.
      if (current && !emptyLog(current.connection)) throw fileGone();
      await close();
      if (inode === undefined) throw fileGone();
      current = connect(source, isUpToDate);
    },

    /** A handle on the file's bytes. It stays open with the connection, since closing it would drop SQLite's locks. */
    async openBytes() {
      const opened = current;
      opened.bytes ??= await open(source, 'r+');
      if ((await opened.bytes.stat({ bigint: true })).ino !== opened.inode) throw fileGone();
      return opened.bytes;
    },
    close,
  };
}
