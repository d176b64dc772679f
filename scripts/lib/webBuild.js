// Builds the web app into dist, and knows when that is out of date.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { filesAt, ROOT, runTool } from './tools.js';

const DIST = join(ROOT, 'dist');
const UNFINISHED = join(ROOT, '.expo', 'web-build');
const CUT_ICONS = join(ROOT, 'build', 'icons');
const STAMP = '.sources';
const SOURCES = [
  'mobile',
  'common',
  'public',
  'server/routes',
  'scripts/lib',
  'app.json',
  'package-lock.json',
  'babel.config.cjs',
  'metro.config.cjs',
];

function hashSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap(filesAt)) hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

/** The last build stays in place until the new one is whole. */
export async function buildWeb() {
  const sources = hashSources();
  console.log('Building the web app. This takes about a minute.');
  // These need libraries that were not yet installed when this module loaded.
  const [{ cutIconFont }, { finishWebRelease }] = await Promise.all([import('./iconFont.js'), import('./webRelease.js')]);
  await cutIconFont(CUT_ICONS);
  await runTool('expo', ['export', '--platform', 'web', '--output-dir', UNFINISHED], { env: { CUT_ICONS } });
  await finishWebRelease(UNFINISHED);
  writeFileSync(join(UNFINISHED, STAMP), sources);
  rmSync(DIST, { recursive: true, force: true });
  renameSync(UNFINISHED, DIST);
}

export async function buildWebIfStale() {
  const stamp = join(DIST, STAMP);
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== hashSources()) await buildWeb();
}
