import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readJson, ROOT, run } from './tools.js';

// npm writes this last, so an install that was cut short has none.
const INSTALLED_LIST = join(ROOT, 'node_modules', '.package-lock.json');

function isInstalled() {
  if (!existsSync(INSTALLED_LIST)) return false;
  const installed = readJson(INSTALLED_LIST).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional }]) => !path || optional || installed[path]?.version === version,
  );
}

export async function installIfMissing() {
  if (isInstalled()) return;
  console.log('Installing the libraries. The first time takes a few minutes.');
  // On Windows npm is a batch file, which only a shell runs.
  await run('The install', 'npm install --no-save --include=dev --no-audit --no-fund', [], { shell: true });
}
