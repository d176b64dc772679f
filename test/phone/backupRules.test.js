import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const { AndroidConfig, compileModsAsync, withPlugins, XML } = require('expo/config-plugins');
const { expo } = require('../../app.json');

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the plugins that touch backups, as `expo prebuild` would, and gives the rules that the manifest then names. */
async function prebuild(t) {
  const project = await mkdtemp(join(tmpdir(), 'trade-show-android-'));
  t.after(() => rm(project, { recursive: true }));
  const main = join(project, 'android/app/src/main');
  const manifest = join(main, 'AndroidManifest.xml');
  await mkdir(main, { recursive: true });
  await writeFile(manifest, '<manifest><application android:name=".MainApplication" /></manifest>');

  const plugins = expo.plugins.filter((plugin) => /secure-store|Backup/.test(plugin));
  const config = withPlugins({ ...expo, _internal: { projectRoot: ROOT } }, plugins);
  await compileModsAsync(config, { projectRoot: project, platforms: ['android'] });
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(await XML.readXMLAsync({ path: manifest }));
  return (attribute) => XML.readXMLAsync({ path: join(main, 'res', `${$[attribute].slice(1)}.xml`) });
}

test('Android backs up the database and not the token, and to the cloud only encrypted', async (t) => {
  const rulesIn = await prebuild(t);
  const { 'full-backup-content': upToEleven } = await rulesIn('android:fullBackupContent');
  const { 'data-extraction-rules': later } = await rulesIn('android:dataExtractionRules');
  const [cloud] = later['cloud-backup'];

  const module = await readFile(
    join(ROOT, 'node_modules/expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt'),
    'utf8',
  );
  const [, folder] = module.match(/filesDir\.canonicalPath \+ File\.separator \+ "(\w+)"/);
  for (const { include } of [upToEleven, cloud, later['device-transfer'][0]]) {
    assert.ok(include.some(({ $ }) => $.domain === 'file' && $.path === folder));
    assert.ok(include.every(({ $ }) => $.domain !== 'sharedpref' && $.domain !== 'root'));
  }
  assert.equal(cloud.$.disableIfNoEncryptionCapabilities, 'true');
  assert.ok(upToEleven.include.every(({ $ }) => $.requireFlags));
});
