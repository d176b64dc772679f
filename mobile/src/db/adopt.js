// Takes the server's versions into the local database.
import { recordKey } from '#common/records/entities.js';
import { sameContent } from '#common/records/validation.js';
import { readRows, writeRows } from './rows.js';
import { rememberReplaced } from './restore/lineage.js';

const holdsSame = (row, version) => row.updatedAt === version.updatedAt && sameContent(row.payload, version.payload);

/** A queued edit is never overwritten, nor is a version that a restored server may have lost. */
function mayAdopt(row, version) {
  if (!row) return true;
  if (row.seq !== null) return false;
  return row.lostSince ? holdsSame(row, version) : !holdsSame(row, version);
}

/**
 * `pulled` are records in the shape of a pull, oldest first. Only a page is `inOrder`: whatever a record of it beat in a
 * conflict has already arrived for Review, so the version that it replaces here is accounted for.
 */
export async function adoptRecords(sql, account, pulled, { inOrder = false } = {}) {
  const versions = new Map(
    pulled.map(({ entity, entityId: id, updatedAt, deleted, payload = null }) => [
      recordKey(entity, id),
      { entity, id, payload, deleted, updatedAt, baseUpdatedAt: updatedAt, lostSince: null },
    ]),
  );
  const stored = await readRows(sql, account, [...versions.values()]);
  const adopted = [...versions].filter(([key, version]) => mayAdopt(stored.get(key), version));
  if (inOrder)
    await rememberReplaced(
      sql,
      account,
      adopted.flatMap(([key]) => stored.get(key) ?? []),
    );
  await writeRows(
    sql,
    account,
    adopted.map(([, version]) => version),
  );
}
