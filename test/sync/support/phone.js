// A device: the app's real database layer, API client and engine, over a disk and a storage that outlive a kill.
import { ENTITY_NAMES } from '#common/records/entities.js';
import { readRecord } from '#common/records/reading.js';
import { openLocalDatabase } from '#db/index.js';
import { createApi } from '#services/api.js';
import { createSyncEngine } from '#sync/engine.js';
import { copyTables, openDisk, replaceTables } from './disk.js';

export const SERVER = 'https://sync.example';

/** The live records among these rows, as the store's mirror would hold them. */
export function recordsOf(rows) {
  const records = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, new Map()]));
  for (const row of rows) if (!row.deleted) (records[row.entity] ??= new Map()).set(row.id, readRecord(row.entity, row));
  return records;
}

const frozen = () => new Promise(() => {});

/** `adapter` is its network, and `disk` its database. */
export async function createPhone({ time, adapter, session, newId, disk = openDisk() }) {
  let life = { isOver: true };

  /** Each touch of the disk, the storage or the network is a step. A killed app freezes at its next one. */
  function stepsOf(calls, ownLife) {
    const guard = (call) => (first, second) => {
      if (!ownLife.isOver && --ownLife.stepsLeft < 0) phone.kill();
      return ownLife.isOver ? frozen() : call(first, second);
    };
    return Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, guard(call)]));
  }

  const phone = {
    storage: new Map(),
    /** How far its clock is ahead, in ms. */
    clockError: 0,
    get isRunning() {
      return !life.isOver;
    },

    /** Opens the app, with its engine not yet started. */
    async launch(nextSession = session) {
      phone.kill();
      session = nextSession;
      life = { isOver: false, stepsLeft: Infinity };
      const { execAsync, runAsync, getAllAsync } = disk;
      const { send, ...storage } = stepsOf(
        {
          send: adapter,
          getItem: async (key) => phone.storage.get(key) ?? null,
          setItem: async (key, value) => phone.storage.set(key, value),
        },
        life,
      );
      const clock = { ...time, now: () => time.now() + phone.clockError };
      phone.database = await openLocalDatabase(stepsOf({ execAsync, runAsync, getAllAsync }, life), { clock, newId });
      phone.account = await phone.database.openAccount(SERVER, session.user);
      phone.api = createApi({ server: SERVER, token: session.token, adapter: send });
      const onStatus = (status) => (phone.status = status);
      phone.engine = createSyncEngine({ account: phone.account, api: phone.api, storage, clock, onStatus });
    },

    kill() {
      life.isOver = true;
      if (disk.database.inTransaction) disk.database.exec('ROLLBACK');
    },
    killAfter: (steps) => (life.stepsLeft = steps),

    backUp: () => ({ tables: copyTables(disk), storage: new Map(phone.storage) }),
    /** Leaves the app closed. With no backup, this is a reinstall. */
    restore({ tables = {}, storage = [] } = {}) {
      phone.kill();
      replaceTables(disk, tables);
      phone.storage = new Map(storage);
    },

    /** Reads the disk directly, as a witness that the app cannot mislead. */
    query: disk.query,
    exec: (text) => disk.database.exec(text),
    rows: () =>
      phone
        .query(
          'SELECT entity, id, payload, deleted, updated_at AS updatedAt FROM records WHERE account = ? ORDER BY rowid',
          phone.account.id,
        )
        .map((row) => ({ ...row, payload: JSON.parse(row.payload), deleted: Boolean(row.deleted) })),
    records: () => recordsOf(phone.rows()),
    pending: () =>
      phone.query(
        'SELECT entity, entity_id AS id, status, attempts, last_error AS lastError FROM pending_changes WHERE account = ? ORDER BY position',
        phone.account.id,
      ),
  };

  await phone.launch();
  return phone;
}
