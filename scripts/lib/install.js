import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readJson, ROOT, run } from './tools.js';

// npm writes this last, so an install that was cut short has none.
const FINISHED_MARK = join(ROOT, 'node_modules', '.package-lock.json');

function installedVersion(folder) {
  const manifest = join(ROOT, folder, 'package.json');
  return existsSync(manifest) && readJson(manifest).version;
}

const isInstalled = () =>
  existsSync(FINISHED_MARK) &&
  Object.entries(readJson('package-lock.json').packages).every(
    ([folder, { version, optional }]) => !folder || optional || installedVersion(folder) === version,
  );

export async function installIfMissing() {
  if (isInstalled()) return;
  console.log('Installing the libraries. The first time takes a few minutes.');
  // On Windows npm is a batch file, which only a shell runs.
  await run('The install', 'npm install --no-global --no-save --include=dev --no-audit --no-fund', [], { shell: true });
}
