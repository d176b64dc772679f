// Backup and restore of the embedded database. Both go through SQLite, whose locks a running server shares.
import { existsSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { BEFORE_RESTORE, partialName, privateFile, removePartials, sqliteFile } from '../db/files.js';
import { openDatabase } from '../db/index.js';
import { migrationsIn, refuseNewerRelease } from '../db/migrate.js';

const LOCK_RETRY_MS = 10;
const LOCK_PATIENCE_MS = 30_000;
const BACKUP = 'trade-show-contacts';

const datedName = (prefix) => `${prefix}-${new Date().toISOString().replace(/[:.]/g, '-')}.sqlite`;
const isFolder = (path) => statSync(path, { throwIfNoEntry: false })?.isDirectory();

function embeddedFile({ databaseUrl, dataDir }) {
  if (databaseUrl) throw new Error('DATABASE_URL is set. Back PostgreSQL up with pg_dump, and restore it with pg_restore.');
  return sqliteFile(dataDir);
}

/** `ifDamaged` is the message for a file that SQLite cannot read. */
async function withFile(file, { ifDamaged, ...options }, work) {
  const connection = new Sqlite(file, { fileMustExist: true, ...options });
  try {
    return await work(connection);
  } catch (error) {
    throw /^SQLITE_(NOTADB|CORRUPT)/.test(error.code) ? new Error(ifDamaged) : error;
  } finally {
    connection.close();
  }
}

/** One moment of the database, readable by its owner alone. It gets its name only once it is whole. */
function snapshot(connection, target) {
  const partial = partialName(target);
  writeFileSync(partial, '', { mode: 0o600, flag: 'wx' });
  try {
    connection.pragma('synchronous = full');
    connection.prepare('vacuum into ?').run(partial);
    renameSync(partial, target);
  } finally {
    rmSync(partial, { force: true });
  }
}

/** Reads the database as it is, unmigrated, so that a newer release can back up before it upgrades. */
export async function backUp(config, path) {
  const live = embeddedFile(config);
  const isDated = isFolder(path) || /[\\/]$/.test(path);
  const target = isDated ? resolve(path, datedName(BACKUP)) : resolve(path);
  if (!existsSync(live)) throw new Error(`There is no database in ${config.dataDir}. Is DATA_DIR the server's?`);
  if (existsSync(target)) throw new Error(`${target} already exists. Choose another name.`);
  if (!isFolder(dirname(target))) throw new Error(`There is no folder ${dirname(target)}.`);
  removePartials(dirname(target), isDated ? BACKUP : basename(target));
  const ifDamaged = `${live} is empty or damaged. No backup was made.`;
  await withFile(live, { ifDamaged }, (connection) => {
    if (!migrationsIn(connection).length) throw new Error(ifDamaged);
    snapshot(connection, target);
  });
  return `Backed up to ${target}`;
}

/** Gives the name of a copy of the present data, if there is any. */
function keepCopy({ dataDir }) {
  const ifDamaged = `The database in use is damaged. Rename ${dataDir}, and restore again.`;
  return withFile(privateFile(dataDir), { ifDamaged }, (connection) => {
    if (!migrationsIn(connection).length) return null;
    refuseNewerRelease(connection);
    const target = join(dataDir, datedName(BEFORE_RESTORE));
    snapshot(connection, target);
    return target;
  });
}

/** Writes the pages into the live file in one transaction, so that a running server sees either all or none. */
async function overwrite(source, live) {
  const deadline = Date.now() + LOCK_PATIENCE_MS;
  // If another process is writing, better-sqlite3 reports a finished copy of no pages.
  while (!(await source.backup(live)).totalPages) {
    if (Date.now() > deadline) throw new Error('The database stayed busy. Nothing was changed.');
    await sleep(LOCK_RETRY_MS);
  }
}

/** Reads the backup where it is, so that a kill can leave no copy of it behind. */
export async function restore(config, file) {
  const live = embeddedFile(config);
  if (!existsSync(file) || isFolder(file)) throw new Error(`There is no file ${resolve(file)}.`);
  if (resolve(file) === live) throw new Error(`${live} is the database in use, not a backup.`);
  const ifDamaged = `${resolve(file)} is not a backup of this server, or is damaged. Nothing was changed.`;
  const replaced = await withFile(resolve(file), { ifDamaged, readonly: true }, async (source) => {
    if (!migrationsIn(source).length || source.pragma('integrity_check(1)', { simple: true }) !== 'ok')
      throw new Error(ifDamaged);
    refuseNewerRelease(source);
    const copy = await keepCopy(config);
    // Said first, so that a kill leaves no copy that nobody knows of.
    if (copy) console.error(`The present data is being kept in ${copy}`);
    await overwrite(source, live).catch((error) => {
      if (copy) rmSync(copy);
      throw error;
    });
    return copy;
  });
  // Opening it brings an older release's backup up to date.
  await (await openDatabase(config)).close();
  await withFile(live, {}, (connection) => connection.pragma('wal_checkpoint(truncate)'));
  return [
    `Restored ${resolve(file)}`,
    "Accounts, passwords and plans are now the backup's. Devices send newer records again at their next sync.",
    ...(replaced ? [`What it replaced is in ${replaced}; delete that when you no longer need it.`] : []),
  ].join('\n');
}
