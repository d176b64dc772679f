// Clears the last traces of deleted rows out of the SQLite files.
//
// secure_delete zeroes a deleted row, but a page keeps stale copies of rows that once moved to another, in the unused gap
// between its cell pointers and its cells (sqlite.org/fileformat.html#b_tree_pages). VACUUM would drop them, but stops
// every writer for as long as it takes to copy the file. So the gaps, which SQLite never reads, are zeroed in place. That
// is safe only while SQLite cannot write to the main file: while a reader that began on an empty log is open, or while
// we hold the write lock on an empty log.
import { closeSync, fsyncSync, openSync, readSync, statSync, writeSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { emptyLog } from './sqliteLink.js';

const CHUNK_BYTES = 2 ** 20;
// Holds no data, and Windows does not let it be read.
const LOCK_PAGE_OFFSET = 2 ** 30;
// By a page's first byte: the interior and leaf pages of indexes and tables.
const HEADER_BYTES = { 2: 12, 5: 12, 10: 8, 13: 8 };
// Any other page begins with a page number, whose first byte is below 2 in a file of fewer pages than this.
const TOO_MANY_PAGES = 2 ** 25;
const LOG = { headerBytes: 32, frameHeaderBytes: 24 };
const ZEROS = Buffer.alloc(65_536);

function scrubPage(fd, page, offset) {
  if (!HEADER_BYTES[page[0]]) return;
  const start = HEADER_BYTES[page[0]] + 2 * page.readUInt16BE(3);
  const gap = page.subarray(start, page.readUInt16BE(5) || ZEROS.length);
  if (!gap.equals(ZEROS.subarray(0, gap.length))) writeSync(fd, ZEROS, 0, gap.length, offset + start);
}

async function scrubFile(handle, pageSize, signal) {
  const chunk = Buffer.alloc(CHUNK_BYTES);
  for (let offset = 0; !signal.aborted;) {
    if (offset === LOCK_PAGE_OFFSET) offset += pageSize;
    const { bytesRead } = await handle.read(chunk, 0, CHUNK_BYTES, offset);
    for (let at = 0; at + pageSize <= bytesRead; at += pageSize)
      scrubPage(handle.fd, chunk.subarray(at, at + pageSize), offset + at);
    if (bytesRead < CHUNK_BYTES) return handle.sync();
    offset += CHUNK_BYTES;
  }
}

function pagesInLog(log, pageSize) {
  const numbers = new Set();
  const word = Buffer.alloc(4);
  const fd = openSync(log);
  try {
    for (let at = LOG.headerBytes; readSync(fd, word, 0, 4, at) === 4; at += LOG.frameHeaderBytes + pageSize)
      numbers.add(word.readUInt32BE());
  } finally {
    closeSync(fd);
  }
  numbers.delete(0);
  return numbers;
}

/**
 * `link` is the open file, and `betweenTransactions(work)` runs `work` with its connection to itself.
 * Gives false if another process got in the way, so that it has to be tried again.
 */
export async function scrub(link, betweenTransactions, signal) {
  const { connection } = link;
  const setting = (name) => connection.pragma(name, { simple: true });
  const pageSize = setting('page_size');
  // Beside the file itself, where its name is a link.
  const log = `${connection.pragma('database_list')[0].file}-wal`;

  // In such a file a page's first byte does not tell its kind.
  if (setting('auto_vacuum') || setting('page_count') >= TOO_MANY_PAGES)
    return betweenTransactions(() => emptyLog(connection.exec('pragma temp_store = file; vacuum')));

  const handle = await link.openBytes();
  const reader = new Sqlite(connection.name, { readonly: true });

  function freezeFile() {
    if (!emptyLog(connection)) return false;
    reader.exec('begin; select count(*) from sqlite_schema');
    return statSync(log).size === 0;
  }

  /** What was written meanwhile waits in the log, stale gaps included. */
  function catchUp() {
    const version = setting('data_version');
    const written = pagesInLog(log, pageSize);
    reader.exec('commit');
    if (!emptyLog(connection)) return false;
    const isDone = connection
      .transaction(() => {
        if (setting('data_version') !== version) return false;
        const page = Buffer.alloc(pageSize);
        for (const number of written) {
          const offset = (number - 1) * pageSize;
          if (readSync(handle.fd, page, 0, pageSize, offset) === pageSize) scrubPage(handle.fd, page, offset);
        }
        fsyncSync(handle.fd);
        // Any commit makes the other connections forget the pages that they had read.
        connection.pragma(`user_version = ${setting('user_version')}`);
        return true;
      })
      .immediate();
    connection.pragma('shrink_memory');
    return isDone;
  }

  try {
    if (!(await betweenTransactions(freezeFile))) return false;
    await scrubFile(handle, pageSize, signal);
    return !signal.aborted && (await betweenTransactions(catchUp));
  } finally {
    reader.close();
  }
}
