// A throwaway PostgreSQL cluster, for tests and benchmarks.
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findBinaries() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = [...process.env.PATH.split(delimiter), ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin'))];
  const found = folders.find((folder) => ['initdb', 'initdb.exe'].some((name) => existsSync(join(folder, name))));
  if (!found) throw new Error('PostgreSQL was not found. Install it, or set TEST_DATABASE_URL.');
  return found;
}

/** PostgreSQL does not run as root. */
function clusterOwner() {
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function withCluster(work) {
  const binaries = findBinaries();
  const owner = clusterOwner();
  const folder = mkdtempSync(join(tmpdir(), 'trade-show-postgres-'));
  const run = (program, ...options) =>
    execFileSync(join(binaries, program), ['-D', 'data', ...options], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  try {
    const password = randomBytes(16).toString('hex');
    writeFileSync(join(folder, 'password'), password);
    if (owner) for (const path of [folder, join(folder, 'password')]) chownSync(path, owner.uid, owner.gid);
    run(
      'initdb',
      '--username=postgres',
      '--pwfile=password',
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    );
    const port = await freePort();
    run('pg_ctl', 'start', '--wait', '--log=log', '-o', `-h 127.0.0.1 -p ${port} -k ""`);
    return await work(`postgres://postgres:${password}@127.0.0.1:${port}/postgres`).finally(() =>
      run('pg_ctl', 'stop', '--mode=immediate'),
    );
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** Runs `work(url)` on TEST_DATABASE_URL if it is set, else on a cluster that is removed afterwards. */
export const withPostgres = (work) => (process.env.TEST_DATABASE_URL ? work(process.env.TEST_DATABASE_URL) : withCluster(work));
