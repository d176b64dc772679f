// A fresh database for one test server.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openDatabase } from '../../server/db/index.js';

const ADMIN_URL = process.env.TEST_DATABASE_URL;

export const DATABASE_KINDS = ADMIN_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

/** Runs one statement on the test cluster, outside any test's database. */
export async function administer(statement, adminUrl = ADMIN_URL) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** Gives the `env` for `startServer`, `open()` to use it as another process would, and `drop()`. */
export async function createTestDatabase(kind, adminUrl = ADMIN_URL) {
  if (kind === 'SQLite') {
    const dataDir = await mkdtemp(join(tmpdir(), 'trade-show-data-'));
    return {
      env: { DATA_DIR: dataDir },
      open: () => openDatabase({ dataDir }),
      drop: () => rm(dataDir, { recursive: true, force: true }),
    };
  }
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`, adminUrl);
  const databaseUrl = Object.assign(new URL(adminUrl), { pathname: `/${name}` }).href;
  return {
    name,
    env: { DATABASE_URL: databaseUrl },
    open: () => openDatabase({ databaseUrl }),
    drop: () => administer(`drop database ${name} with (force)`, adminUrl),
  };
}
