// Installs the package outside the checkout, in the two ways that an operator can.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { readJson, ROOT } from '../../scripts/lib/tools.js';

const { name: NAME, version: VERSION } = readJson('package.json');
const SQLITE = join(ROOT, 'node_modules', 'better-sqlite3');
const QUICKLY = ['--prefer-offline', '--no-audit', '--no-fund'];

// What `npm run` says of this checkout must not reach the installs.
const OWN_SETTING = /^(npm_(package|lifecycle)_|npm_config_(local_prefix|prefix)$|INIT_CWD$)/;
const plainEnv = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OWN_SETTING.test(name)));

const run = async (cwd, [command, ...args], env) =>
  (await promisify(execFile)(command, args, { cwd, env: { ...plainEnv, ...env }, maxBuffer: Infinity })).stdout;

/** Offers the checkout's own SQLite binary as better-sqlite3's prebuilt one, which saves each install from compiling it. */
async function offerSqliteBinary(folder) {
  const { version } = readJson(join(SQLITE, 'package.json'));
  const archive = `better-sqlite3-v${version}-node-v${process.versions.modules}-${process.platform}-${process.arch}.tar.gz`;
  await run(SQLITE, ['tar', '-czf', join(folder, archive), 'build/Release/better_sqlite3.node']);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

/** Gives the installed `command`, and the folder that the package is `installedIn`. */
async function installGlobally(folder, ...source) {
  const prefix = join(folder, 'global');
  await run(folder, ['npm', 'install', '--global', '--prefix', prefix, ...QUICKLY, ...source], await offerSqliteBinary(folder));
  return { command: join(prefix, 'bin', NAME), installedIn: join(prefix, 'lib', 'node_modules', NAME) };
}

export async function installFromTarball(folder) {
  await run(ROOT, ['npm', 'pack', '--pack-destination', folder]);
  return installGlobally(folder, join(folder, `${NAME}-${VERSION}.tgz`));
}

export async function installFromGit(folder) {
  // A repository of the files as they are now, committed or not.
  const repository = join(folder, 'repository');
  const listed = await run(ROOT, ['git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard']);
  for (const file of listed.split('\0').filter((one) => one && existsSync(join(ROOT, one))))
    await cp(join(ROOT, file), join(repository, file));
  await run(repository, ['git', 'init']);
  await run(repository, ['git', 'add', '.']);
  await run(repository, ['git', '-c', 'user.name=Test', '-c', 'user.email=test@example.com', 'commit', '-qm', 'Release']);
  return installGlobally(folder, '--install-links', `git+${pathToFileURL(repository)}`);
}
