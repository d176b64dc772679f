// The device database's layout. A released step never changes: add a new one.
const STEPS = [
  `CREATE TABLE device (id TEXT NOT NULL, last_seq INTEGER NOT NULL DEFAULT 0);

   CREATE TABLE accounts (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     server TEXT NOT NULL,
     user_id TEXT NOT NULL,
     user TEXT NOT NULL,
     seen TEXT,                                -- the cursor of the last answer that was stored
     seen_at TEXT,                             -- the server's time in that answer
     clock_offset INTEGER NOT NULL DEFAULT 0,  -- server clock minus device clock, in ms
     deleting INTEGER NOT NULL DEFAULT 0,      -- deletion was requested and has had no answer
     UNIQUE (server, user_id)
   );

   CREATE TABLE records (
     account INTEGER NOT NULL,
     entity TEXT NOT NULL,
     id TEXT NOT NULL,
     payload TEXT,                             -- JSON; null once a delete is acknowledged
     deleted INTEGER NOT NULL,
     updated_at TEXT NOT NULL,
     base_updated_at TEXT,                     -- the last server stamp adopted
     lost_since TEXT                           -- set while a restored server has yet to confirm this version
   );
   CREATE UNIQUE INDEX records_by_key ON records (account, entity, id);
   CREATE INDEX records_by_age ON records (account, entity);
   CREATE INDEX records_lost ON records (account) WHERE lost_since IS NOT NULL;

   -- One row for each record that is waiting. Its payload is the record's own, which no pull overwrites.
   CREATE TABLE pending_changes (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     account INTEGER NOT NULL,
     entity TEXT NOT NULL,
     entity_id TEXT NOT NULL,
     seq INTEGER NOT NULL,
     status TEXT NOT NULL DEFAULT 'queued',    -- queued, over_limit or rejected
     attempts INTEGER NOT NULL DEFAULT 0,
     last_error TEXT,
     UNIQUE (account, entity, entity_id)
   );
   CREATE INDEX pending_in_order ON pending_changes (account, status);

   CREATE TABLE drafts (account INTEGER NOT NULL, key TEXT NOT NULL, content TEXT NOT NULL, PRIMARY KEY (account, key));

   CREATE TABLE lineage (
     account INTEGER NOT NULL,
     entity TEXT NOT NULL,
     id TEXT NOT NULL,
     fingerprint INTEGER NOT NULL,             -- of a version that the record had on this device
     position INTEGER                          -- of its pending change, if that version was still waiting
   );
   CREATE INDEX lineage_by_key ON lineage (account, entity, id);
   CREATE TRIGGER lineage_keeps_100 AFTER INSERT ON lineage BEGIN
     DELETE FROM lineage WHERE rowid = (SELECT rowid FROM lineage WHERE account = new.account AND entity = new.entity AND id = new.id
                                        ORDER BY rowid DESC LIMIT 1 OFFSET 100);
   END;
   CREATE TRIGGER lineage_goes_with_account AFTER DELETE ON accounts BEGIN DELETE FROM lineage WHERE account = old.id; END;`,

  `ALTER TABLE accounts ADD COLUMN has_more INTEGER NOT NULL DEFAULT 0;  -- the last answer stored said that the server has more
   UPDATE accounts SET has_more = 1 WHERE seen GLOB '*.*.*';             -- the cursor of a half-done pull has three parts

   -- While a record has unsent changes, the server's version that they began from.
   ALTER TABLE records ADD COLUMN base_payload TEXT;
   CREATE TRIGGER base_is_kept AFTER UPDATE OF updated_at ON records
   WHEN old.updated_at = old.base_updated_at AND new.updated_at != new.base_updated_at
   BEGIN UPDATE records SET base_payload = old.payload WHERE rowid = new.rowid; END;
   CREATE TRIGGER base_is_dropped AFTER UPDATE OF base_updated_at ON records
   WHEN new.base_payload IS NOT NULL AND new.updated_at = new.base_updated_at
   BEGIN UPDATE records SET base_payload = NULL WHERE rowid = new.rowid; END;

   -- What a deleted record said, until the sync that purged it ends and it is known whether that delete is disputed.
   ALTER TABLE records ADD COLUMN purged_payload TEXT;
   CREATE INDEX records_purged ON records (account) WHERE purged_payload IS NOT NULL;
   CREATE TRIGGER purge_waits AFTER UPDATE OF payload ON records
   WHEN new.payload IS NULL AND old.payload IS NOT NULL
   BEGIN UPDATE records SET purged_payload = old.payload WHERE rowid = new.rowid; END;`,
];

export class NewerDatabaseError extends Error {
  constructor() {
    super(
      'The data on this device was saved by a newer version of the app. Update the app to open it. Nothing has been changed.',
    );
  }
}

export async function migrate(connection) {
  const [{ user_version: version }] = await connection.read((sql) => sql.all('PRAGMA user_version'));
  if (version > STEPS.length) throw new NewerDatabaseError();
  // secure_delete overwrites what is purged or wiped, where SQLite would leave it in free pages.
  await connection.read((sql) => sql.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON'));
  for (let step = version; step < STEPS.length; step++) {
    await connection.write((sql) => sql.exec(`${STEPS[step]}; PRAGMA user_version = ${step + 1}`));
  }
}
