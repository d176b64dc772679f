// Heals a server that was restored from a backup, from what this device holds.
import { enqueue } from '../pendingChanges.js';
import { ITS_CHANGE } from '../rows.js';

/** Marks every version that the server once acknowledged as in doubt. The pull from the start clears those that it still has. */
export const doubtEverything = (account) =>
  account.connection.write(async (sql) => {
    await sql.run('UPDATE records SET lost_since = ? WHERE account = ?', account.seenAt, account.id);
    await account.update(sql, { seen: null });
  });

/** After a complete pull, queues what the server turned out to lack. Gives how many. */
export async function queueLost(sql, account) {
  const lost = await sql.all(
    `SELECT r.entity, r.id FROM records r INDEXED BY records_lost LEFT JOIN pending_changes p ON ${ITS_CHANGE}
     WHERE r.account = ? AND r.lost_since IS NOT NULL AND p.seq IS NULL ORDER BY r.rowid`,
    account.id,
  );
  await enqueue(sql, account, lost);
  return lost.length;
}
