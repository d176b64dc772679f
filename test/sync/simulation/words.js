// Whatever a simulated user types is a word of its own, such as w12, so it is known wherever it turns up.
import { partsOf } from '#common/review/replacedEdits.js';
import { recordsOf } from '../support/phone.js';

export const wordsIn = (value) => JSON.stringify(value ?? null).match(/w\d+/g) ?? [];

/** A Review entry holds the words of its edit, and not those of its base. */
export const wordsOf = (entity, fields) => wordsIn(entity === 'replacedVersion' ? fields?.payload : fields);

/** What a person can read: the records, and as much of each replaced edit as Review shows. */
export function readableIn(rows) {
  const { replacedVersion: versions, ...records } = recordsOf(rows);
  const shown = [...versions.values()].map((version) => {
    if (version.isHeld || !version.payload) return null;
    const standing = records[version.entity].get(version.entityId);
    return standing ? partsOf(version, standing).map(({ lost }) => lost) : version.payload;
  });
  return wordsIn([shown, Object.values(records).map((byId) => [...byId.values()])]);
}
