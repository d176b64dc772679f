import { ENTITY_NAMES, PARENTS } from '#common/records/entities.js';

/** The live records that a delete of `root` takes with it, as `{ entity, id }`: its children, theirs, and the replaced versions of them all. */
export async function findDependents(sql, account, root) {
  const found = [root];
  async function collect(entity, field, targets) {
    if (!targets.length) return;
    const rows = await sql.all(
      'SELECT entity, id FROM records WHERE account = ? AND entity = ? AND NOT deleted AND payload ->> ? IN (SELECT value FROM json_each(?))',
      account.id,
      entity,
      field,
      JSON.stringify(targets.map(({ id }) => id)),
    );
    for (const row of rows) found.push(row);
  }

  // Entities come parents first, so one pass reaches every generation.
  for (const entity of ENTITY_NAMES) {
    for (const parent of PARENTS[entity])
      await collect(
        entity,
        parent.field,
        found.filter((record) => record.entity === parent.entity),
      );
  }
  await collect('replacedVersion', 'entityId', found);
  return found.slice(1);
}
