import { OWN_CARD } from '#common/cards/publicCard.js';
import { ACCOUNT_COLUMNS, createAccount, parseAccount } from './account.js';
import { createConnection } from './connection.js';
import { migrate } from './migrations.js';
import { openSaveNumbers } from './saveNumbers.js';

/** What removing an account destroys for good: `unsent` changes, `drafts`, and `hiddenFields` of its card, which are off. */
const ONLY_HERE = `
  (SELECT count(*) FROM pending_changes WHERE account = accounts.id) AS unsent,
  (SELECT count(*) FROM drafts WHERE account = accounts.id) AS drafts,
  (SELECT count(*) FROM records card, json_each(card.payload, '$.values') field
   WHERE card.account = accounts.id AND card.entity = '${OWN_CARD.entity}' AND field.value != ''
   AND field.key NOT IN (SELECT value FROM json_each(card.payload, '$.visibleKeys'))) AS hiddenFields`;

/** The write-ahead log still holds the pages of what was deleted. */
const emptyLog = (connection) => connection.read((sql) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)'));

/**
 * Opens the device's one database, which keeps each server's accounts apart.
 * `sqlite` is an expo-sqlite database, or anything with its async calls.
 */
export async function openLocalDatabase(sqlite, { clock, newId }) {
  const connection = createConnection(sqlite);
  // A save flushes one page of each table and index, so smaller pages flush less. Only a new file takes this.
  await connection.read((sql) => sql.exec('PRAGMA page_size = 2048'));
  await migrate(connection);
  // Finishes a wipe that a kill cut short. A full disk must not keep the app shut for it.
  await emptyLog(connection).catch(() => {});
  const [{ id: deviceId }] = await connection.read(async (sql) => {
    const known = await sql.all('SELECT id FROM device');
    return known.length ? known : sql.all('INSERT INTO device (id) VALUES (?) RETURNING id', newId());
  });
  const saveNumbers = await openSaveNumbers(connection);

  const findAccount = (server, user) =>
    connection.read(async (sql) => {
      const [row] = await sql.all(`SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE server = ? AND user_id = ?`, server, user.id);
      return row ? createAccount(parseAccount(row), { connection, deviceId, saveNumbers, clock, newId }) : null;
    });

  return {
    deviceId,

    /** The account, or null if this device has no data of it. It writes nothing, so it works on a full disk. */
    findAccount,

    /** Opens the user's data, which is empty the first time. The stored plan is kept, as it may be newer than the session's. */
    async openAccount(server, user) {
      await connection.read((sql) =>
        sql.run(
          `INSERT INTO accounts (server, user_id, user) VALUES (?, ?, ?)
           ON CONFLICT DO UPDATE SET user = json_set(excluded.user, '$.plan', user ->> 'plan')`,
          server,
          user.id,
          JSON.stringify(user),
        ),
      );
      return findAccount(server, user);
    },

    /** The accounts with data on this device, each with counts of what is nowhere else: see `ONLY_HERE`. */
    listAccounts: () =>
      connection.read(async (sql) => (await sql.all(`SELECT ${ACCOUNT_COLUMNS}, ${ONLY_HERE} FROM accounts`)).map(parseAccount)),

    async removeAccount(id) {
      await connection.write(async (sql) => {
        await saveNumbers.keep(sql);
        for (const table of ['records', 'pending_changes', 'drafts']) await sql.run(`DELETE FROM ${table} WHERE account = ?`, id);
        await sql.run('DELETE FROM accounts WHERE id = ?', id);
      });
      await emptyLog(connection);
    },

    close: connection.close,
  };
}
