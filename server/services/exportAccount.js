import { exportData } from '#common/records/exportData.js';
import { readRecord } from '#common/records/reading.js';
import { toPulled } from '#common/sync/pushRules.js';
import { cardOf, readAccount, toUser } from './accountRow.js';
import { readRange } from './records.js';

export const exportAccount = (database, known) =>
  readAccount(database, known, async (transaction, account) => {
    const recordsByEntity = {};
    for (const record of await readRange(transaction, account, 0, account.head)) {
      const { entity, entityId, updatedAt, deleted, payload } = toPulled(record);
      if (!deleted) (recordsByEntity[entity] ??= []).push(readRecord(entity, { id: entityId, updatedAt, payload }));
    }
    return { user: toUser(account), publicCard: cardOf(account), ...exportData(recordsByEntity) };
  });
