// The end of a purge. What a sync deleted is erased here, unless the delete is disputed: see `common/review/deletes.js`.
import { keptActionId } from '#common/followUps/history.js';
import { ENTITY_NAMES, PARENTS } from '#common/records/entities.js';
import { readPayload, readRecord } from '#common/records/reading.js';
import { parentsOf, relativeIds, settlingEdits } from '#common/review/deletes.js';
import { ITS_CHANGE, parseRow, readRows, ROW_COLUMNS } from './rows.js';
import { writeEdits } from './save.js';

const PURGED = 'records r INDEXED BY records_purged WHERE r.account = ? AND r.purged_payload IS NOT NULL';
const LIVE = `SELECT ${ROW_COLUMNS} FROM records r WHERE r.account = ? AND NOT r.deleted`;
const AMONG = 'IN (SELECT value FROM json_each(?))';

/** Whether the account `a` has anything for `settleDeletes` to do, as SQL. */
export const HAS_UNSETTLED_DELETES = `(
  EXISTS (SELECT 1 FROM records INDEXED BY records_purged WHERE account = a.id AND purged_payload IS NOT NULL) OR
  EXISTS (SELECT 1 FROM records WHERE account = a.id AND entity = 'replacedVersion' AND NOT deleted
          AND payload ->> 'isHeld' AND payload ->> 'payload' IS NOT NULL))`;

async function readPurged(sql, account) {
  const rows = await sql.all(
    `SELECT entity, id, purged_payload AS fields, updated_at AS deletedAt FROM ${PURGED} AND r.deleted`,
    account.id,
  );
  return rows.map((row) => ({ ...row, fields: readPayload(row.entity, JSON.parse(row.fields)) }));
}

/** The live records that bear on these deletes: Review's entries and the merges, then the children and parents of all. */
async function readRelatives(sql, account, purged) {
  const records = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, new Map()]));
  const put = (row) => (records[row.entity] ??= new Map()).set(row.id, readRecord(row.entity, row));
  async function load(condition, ...values) {
    const rows = (await sql.all(`${LIVE} AND ${condition}`, account.id, ...values)).map(parseRow);
    rows.forEach(put);
    return rows.map(({ entity, id, payload: fields }) => ({ entity, id, fields }));
  }

  await load("r.entity IN ('replacedVersion', 'merge')");
  const entries = [...records.replacedVersion.values()];
  const named = [...purged, ...entries.map(({ entity, entityId: id, payload }) => ({ entity, id, fields: payload }))];
  let children = [];
  for (const child of ENTITY_NAMES) {
    for (const { entity, field } of PARENTS[child]) {
      const ids = named.flatMap((record) => (record.entity === entity && record.fields ? record.id : []));
      if (ids.length)
        children = children.concat(await load(`r.entity = ? AND r.payload ->> ? ${AMONG}`, child, field, JSON.stringify(ids)));
    }
  }
  const parents = [...named, ...children].flatMap(({ entity, fields }) => (fields ? parentsOf(entity, fields) : []));
  const survivors = [...records.merge.values()].map(({ entity, intoId: id }) => ({ entity, id }));
  const actions = named.flatMap(({ entity, id }) => (entity === 'meeting' ? { entity, id: keptActionId(id) } : []));
  for (const row of (await readRows(sql, account, [...named, ...parents, ...survivors, ...actions])).values())
    if (!row.deleted) put(row);
  return records;
}

const readUnsent = (sql, account) =>
  sql.all(
    `SELECT r.id, r.base_updated_at IS NOT NULL AS isEdit FROM pending_changes p CROSS JOIN records r ON ${ITS_CHANGE}
     WHERE p.account = ? AND NOT r.deleted`,
    account.id,
  );

/** An edit that is unsent, drafted or still being typed may yet take back its record's delete, so what went with that waits. */
async function erasePurged(sql, account, purged) {
  const unsentEdits = (await readUnsent(sql, account)).flatMap(({ id, isEdit }) => (isEdit ? id : []));
  const kept = relativeIds(purged, [...unsentEdits, ...(await account.drafts.idsInForms(sql))]);
  await sql.run(
    `UPDATE records SET purged_payload = NULL WHERE rowid IN (SELECT rowid FROM ${PURGED} AND NOT (r.deleted AND r.id ${AMONG}))`,
    account.id,
    JSON.stringify(kept),
  );
}

/** For the end of a sync, when the pull is complete and nothing is left to send. Resolves with whether it queued anything. */
export const settleDeletes = (account) =>
  account.connection.write(async (sql) => {
    const purged = await readPurged(sql, account);
    const device = { deviceId: account.deviceId, unsentIds: new Set((await readUnsent(sql, account)).map(({ id }) => id)) };
    const { undo } = await writeEdits(sql, account, settlingEdits(await readRelatives(sql, account, purged), purged, device));
    await erasePurged(sql, account, purged);
    return undo.length > 0;
  });
