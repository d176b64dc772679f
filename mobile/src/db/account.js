import { findDependents } from './dependents.js';
import { createDrafts } from './drafts.js';
import { saveEdits } from './save.js';
import { loadChanges } from './pendingChanges.js';
import { loadRecords } from './rows.js';

/**
 * One account's data on this device.
 *
 * Listeners hear of each commit: `{ records: [{ entity, id, record }] }` (null once deleted),
 * `{ pending: [{ entity, id, change }] }` (null once acknowledged), `{ user }`, and `{ saved: true }` after a local write.
 */
export function createAccount(row, { connection, deviceId, saveNumbers, clock }) {
  const listeners = new Set();
  const account = {
    ...row,
    connection,
    deviceId,
    saveNumbers,
    /** The device's clock, corrected by the server's last known time. */
    now: () => clock.now() + account.clockOffset,
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    loadRecords: (entity) => loadRecords(account, entity),
    loadChanges: () => loadChanges(account),
    save: (edits, options) => saveEdits(account, edits, options),
    dependentsOf: (entity, id) => connection.read((sql) => findDependents(sql, account, { entity, id })),
  };
  account.drafts = createDrafts(account);
  return account;
}
