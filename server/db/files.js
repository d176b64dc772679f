// The files in DATA_DIR.
import { appendFileSync, existsSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const sqliteFile = (dataDir) => join(dataDir, 'server.sqlite');

/** Only the server's user may read the data. SQLite gives its journal the same mode. */
export function privateFile(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  // A running server may still hold those of a file that was deleted, and must not share them with the new one.
  const orphans = [`${file}-wal`, `${file}-shm`].filter((path) => existsSync(path));
  if (existsSync(file)) return file;
  for (const orphan of orphans) rmSync(orphan, { force: true });
  appendFileSync(file, '', { mode: 0o600 });
  return file;
}

/** The name of a copy until it is whole. */
export const partialName = (file) => `${file}.${process.pid}.partial`;

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code !== 'ESRCH';
  }
}

// Another process may have the number by now, as in a container.
const ABANDONED_MS = 10 * 60_000;
const isAbandoned = (file) => Date.now() - statSync(file, { throwIfNoEntry: false })?.mtimeMs > ABANDONED_MS;

/** Removes the unfinished copies that killed commands left in a folder, among those whose name begins with `prefix`. */
export function removePartials(folder, prefix) {
  for (const name of readdirSync(folder)) {
    const pid = name.startsWith(prefix) && /\.(\d+)\.partial(-journal)?$/.exec(name)?.[1];
    if (pid && (!isRunning(Number(pid)) || isAbandoned(join(folder, name)))) rmSync(join(folder, name), { force: true });
  }
}

export const BEFORE_RESTORE = 'before-restore';

/** A killed restore leaves part of its copy of the data. In release 1.0 it also left a folder with all of the backup. */
export function removeLeftovers(dataDir) {
  removePartials(dataDir, BEFORE_RESTORE);
  for (const name of readdirSync(dataDir))
    if (/^restoring-\w{6}$/.test(name)) rmSync(join(dataDir, name), { recursive: true, force: true });
}
