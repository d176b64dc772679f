// SQLite's files in the browser's private storage.
import { AccessHandlePoolVFS, SQLite } from './waSqlite.js';

/** expo-sqlite's folder, where earlier releases left the database. */
const FOLDER = 'expo-sqlite';
/** The database and its journal. */
const FILES_NEEDED = 2;
/** Enough to take a full batch out of the queue. */
const JOURNAL_BYTES = 1_000_000;
const JOURNAL_HEADER_BYTES = 512;

const isOverQuota = (error) => error.name === 'QuotaExceededError';

/**
 * Even a write that frees space needs room for its journal, so that room is taken once and never given back: a full
 * device can then still empty its queue. Where SQLite would cut the journal to nothing, it is overwritten with zeros.
 */
class FilesWithReserve extends AccessHandlePoolVFS {
  journal = null;

  jOpen(name, id, flags, outFlags) {
    const result = super.jOpen(name, id, flags, outFlags);
    if (result === SQLite.SQLITE_OK && flags & SQLite.SQLITE_OPEN_MAIN_JOURNAL) {
      const size = new DataView(new ArrayBuffer(8));
      this.jFileSize(id, size);
      this.journal = { id, used: Number(size.getBigInt64(0, true)) };
    }
    return result;
  }

  jClose(id) {
    if (id === this.journal?.id) this.journal = null;
    return super.jClose(id);
  }

  jWrite(id, bytes, offset) {
    try {
      // One browser tells of a full disk by writing less, and another by throwing.
      if (super.jWrite(id, bytes, offset) !== SQLite.SQLITE_OK) return SQLite.SQLITE_FULL;
    } catch (error) {
      if (isOverQuota(error)) return SQLite.SQLITE_FULL;
      throw error;
    }
    if (id === this.journal?.id) this.journal.used = Math.max(this.journal.used, offset + bytes.byteLength);
    return SQLite.SQLITE_OK;
  }

  jTruncate(id, size) {
    if (id !== this.journal?.id) return super.jTruncate(id, size);
    const erase = (length) => super.jWrite(id, new Uint8Array(Math.min(length, this.journal.used)), 0);
    // This is the commit. It must be on disk first, or a power cut could leave half a journal to be played back.
    const result = erase(JOURNAL_HEADER_BYTES);
    if (result !== SQLite.SQLITE_OK) return result;
    this.jSync(id);
    erase(JOURNAL_BYTES);
    this.journal.used = 0;
    try {
      super.jTruncate(id, JOURNAL_BYTES);
    } catch (error) {
      if (!isOverQuota(error)) throw error;
    }
    return SQLite.SQLITE_OK;
  }
}

export async function openFiles(module) {
  const files = new FilesWithReserve(FOLDER, module);
  await files.isReady();
  // The library makes its files only when there are none, so a first start that was cut short would leave too few for good.
  await files.addCapacity(Math.max(FILES_NEEDED - files.getCapacity(), 0));
  return files;
}
