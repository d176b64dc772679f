// What released versions stored. Tests run from the project's root.
import { readdirSync, readFileSync } from 'node:fs';
import { OWN_CARD } from '#common/cards/publicCard.js';
import { ENTITY_NAMES } from '#common/records/entities.js';

const FOLDER = 'test/formats';

export const SERVER = 'http://localhost:3000';

export const pinnedVersions = () =>
  readdirSync(FOLDER)
    .filter((name) => /^v\d+$/.test(name))
    .map((version) => {
      const read = (file) => readFileSync(`${FOLDER}/${version}/${file}`);
      return { version, read, expected: JSON.parse(read('expected.json')) };
    });

/** All that the app is told when it opens an account. */
export async function readDevice(account) {
  const held = { records: [], pending: [], drafts: [] };
  const unsubscribe = account.subscribe((event) => Object.keys(held).forEach((kind) => held[kind].push(...(event[kind] ?? []))));
  for (const entity of [...ENTITY_NAMES, OWN_CARD.entity]) await account.loadRecords(entity);
  await account.loadChanges();
  await account.drafts.load();
  unsubscribe();
  return held;
}
