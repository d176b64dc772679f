// Backup and restore of the embedded database. Both go through SQLite, whose locks a running server shares.
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { openDatabase, sqliteFile } from '../db/index.js';

const LOCK_RETRY_MS = 10;
const LOCK_PATIENCE_MS = 30_000;
const OUR_TABLES = ['accounts', 'kysely_migration', 'records', 'settings'];

const datedName = (prefix) => `${prefix}-${new Date().toISOString().replace(/[:.]/g, '-')}.sqlite`;
const isFolder = (path) => statSync(path, { throwIfNoEntry: false })?.isDirectory();
const isDamage = (error) => /^SQLITE_(NOTADB|CORRUPT)/.test(error.code);

function embeddedFile({ databaseUrl, dataDir }) {
  if (databaseUrl) throw new Error('DATABASE_URL is set. Back PostgreSQL up with pg_dump, and restore it with pg_restore.');
  return sqliteFile(dataDir);
}

async function withFile(file, work, options) {
  const connection = new Sqlite(file, { fileMustExist: true, ...options });
  try {
    return await work(connection);
  } finally {
    connection.close();
  }
}

/** One moment of the database, readable by its owner alone. It gets its name only once it is whole. */
async function snapshot(connection, target) {
  const partial = `${target}.${process.pid}.partial`;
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
  const target = isFolder(path) || /[\\/]$/.test(path) ? resolve(path, datedName('trade-show-contacts')) : resolve(path);
  if (!existsSync(live)) throw new Error(`There is no database in ${config.dataDir}. Is DATA_DIR the server's?`);
  if (existsSync(target)) throw new Error(`${target} already exists. Choose another name.`);
  if (!isFolder(dirname(target))) throw new Error(`There is no folder ${dirname(target)}.`);
  await withFile(live, (connection) => snapshot(connection, target));
  return `Backed up to ${target}`;
}

/** Copies the backup into `folder`, checked and brought up to this release, and leaves the original as it is. */
async function stage(file, folder) {
  const notABackup = new Error(`${file} is not a backup of this server, or is damaged. Nothing was changed.`);
  const copyIfOurs = (connection) => {
    const tables = connection.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
    if (!OUR_TABLES.every((table) => tables.includes(table))) throw notABackup;
    if (connection.pragma('integrity_check(1)', { simple: true }) !== 'ok') throw notABackup;
    return snapshot(connection, sqliteFile(folder));
  };
  await withFile(file, copyIfOurs, { readonly: true }).catch((error) => Promise.reject(isDamage(error) ? notABackup : error));
  await (await openDatabase({ dataDir: folder })).close();
}

/** Opening it first refuses a database that belongs to a newer release. */
async function keepCopy(config, target) {
  try {
    await (await openDatabase(config)).close();
    await withFile(sqliteFile(config.dataDir), (connection) => snapshot(connection, target));
  } catch (error) {
    if (!isDamage(error)) throw error;
    throw new Error(`The database in use is damaged. Stop the server, rename ${config.dataDir}, and restore again.`);
  }
}

/** Writes the pages into the live file in one transaction. A file moved into its place would go unseen by a running server. */
async function overwrite(source, live) {
  const deadline = Date.now() + LOCK_PATIENCE_MS;
  // If another process is writing, better-sqlite3 reports a finished copy of no pages.
  while (!(await source.backup(live)).totalPages) {
    if (Date.now() > deadline) throw new Error('The database stayed busy. Nothing was changed.');
    await sleep(LOCK_RETRY_MS);
  }
  await withFile(live, (connection) => connection.pragma('wal_checkpoint(truncate)'));
}

export async function restore(config, file) {
  const live = embeddedFile(config);
  if (!existsSync(file) || isFolder(file)) throw new Error(`There is no file ${resolve(file)}.`);
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const folder = mkdtempSync(join(config.dataDir, 'restoring-'));
  try {
    await stage(resolve(file), folder);
    const replaced = existsSync(live) && join(config.dataDir, datedName('before-restore'));
    if (replaced) await keepCopy(config, replaced);
    else await (await openDatabase(config)).close();
    await withFile(sqliteFile(folder), (source) => overwrite(source, live));
    return [
      `Restored ${resolve(file)}`,
      "Accounts, passwords and plans are now the backup's. Devices send newer records again at their next sync.",
      ...(replaced ? [`What it replaced is in ${replaced}; delete that when you no longer need it.`] : []),
    ].join('\n');
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
