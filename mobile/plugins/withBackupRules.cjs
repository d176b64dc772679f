// expo-secure-store's own rules back up nothing but preferences, so a new phone would come without unsent work.
// These take the database and the settings, leave the token behind, and use the cloud only with end-to-end encryption.
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// expo-sqlite keeps its files in files/SQLite, and AsyncStorage in databases.
const PLACES = ['domain="file" path="SQLite"', 'domain="database" path="."'];
const includes = (flags = '') => PLACES.map((place) => `<include ${place}${flags} />`).join('');

/** By the manifest's attribute: the first is read up to Android 11, the second from 12. */
const RULES = {
  'android:fullBackupContent': {
    name: 'backup_rules',
    xml: `<full-backup-content>${includes(' requireFlags="clientSideEncryption"')}${includes(' requireFlags="deviceToDeviceTransfer"')}</full-backup-content>`,
  },
  'android:dataExtractionRules': {
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup disableIfNoEncryptionCapabilities="true">${includes()}</cloud-backup><device-transfer>${includes()}</device-transfer></data-extraction-rules>`,
  },
};

async function writeRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  for (const { name, xml } of Object.values(RULES))
    await writeFile(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  return mod;
}

function nameRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  for (const [attribute, { name }] of Object.entries(RULES)) application.$[attribute] = `@xml/${name}`;
  return mod;
}

module.exports = (config) => withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
