import { createDrafts } from './drafts.js';
import { loadChanges } from './pendingChanges.js';
import { loadRecords, storedEntities } from './rows.js';
import { saveEdits } from './save.js';

/** The columns of an account's row that change, by the name under which the account shows them. */
const COLUMNS = {
  user: 'user',
  seen: 'seen',
  seenAt: 'seen_at',
  hasMore: 'has_more',
  clockOffset: 'clock_offset',
  deleting: 'deleting',
};

export const ACCOUNT_COLUMNS = [
  'id',
  'server',
  ...Object.entries(COLUMNS).map(([name, column]) => `${column} AS ${name}`),
].join();
export const parseAccount = (row) => ({ ...row, user: JSON.parse(row.user), deleting: Boolean(row.deleting) });

function toCell(value) {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value ? JSON.stringify(value) : value;
}

/**
 * One account's data on this device. Its row can be read from it, and changes only through `update`.
 *
 * Listeners hear of each commit: `{ records: [{ entity, id, record }] }` (null once deleted),
 * `{ pending: [{ entity, id, change }] }` (null once acknowledged), `{ user }`, `{ isDownloaded }`, and `{ saved: true }` after a
 * local write.
 */
export function createAccount(firstRow, { connection, deviceId, saveNumbers, clock, newId }) {
  const listeners = new Set();
  let row = firstRow;
  const isDownloaded = () => Boolean(row.seen) && !row.hasMore;
  const account = {
    connection,
    deviceId,
    saveNumbers,
    newId,
    /** The device's clock, corrected by the server's last known time. */
    now: () => clock.now() + row.clockOffset,
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Changes the account's row within a transaction. The new values show once that commits. */
    async update(sql, changes) {
      const assignments = Object.keys(changes).map((name) => `${COLUMNS[name]} = ?`);
      await sql.run(`UPDATE accounts SET ${assignments} WHERE id = ?`, ...Object.values(changes).map(toCell), row.id);
      sql.afterCommit(() => {
        const wasDownloaded = isDownloaded();
        row = { ...row, ...changes };
        if (isDownloaded() !== wasDownloaded) account.emit({ isDownloaded: !wasDownloaded });
        if (changes.user) account.emit({ user: row.user });
      });
    },
    setDeleting: (deleting) => connection.write((sql) => account.update(sql, { deleting })),

    storedEntities: () => storedEntities(account),
    loadRecords: (entity) => loadRecords(account, entity),
    /** Tells the listeners how the sync stands: what waits to go up, and whether all has come down. */
    async loadChanges() {
      await loadChanges(account);
      account.emit({ isDownloaded: isDownloaded() });
    },
    save: (edits, options) => saveEdits(account, edits, options),
  };
  for (const name of Object.keys(row)) Object.defineProperty(account, name, { get: () => row[name] });
  account.drafts = createDrafts(account);
  return account;
}
