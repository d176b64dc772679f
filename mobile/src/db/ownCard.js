// The owner's card, which is stored and queued like a record.
import { OWN_CARD } from '#common/cards/publicCard.js';
import { sameContent } from '#common/records/validation.js';
import { acknowledge, readChanges } from './pendingChanges.js';
import { readRows } from './rows.js';
import { adoptRecords } from './adopt.js';

// In `lost_since`: the card was acknowledged, and no pull has shown it or a later one yet.
const UNTIL_PULLED = 'until pulled';

export const queuedCard = (account) =>
  account.connection.read((sql) => readChanges(sql, account, { status: 'queued', cards: true }));

const setColumn = (sql, account, column, value) =>
  sql.run(
    `UPDATE records SET ${column} = ? WHERE account = ? AND entity = ? AND id = ?`,
    value,
    account.id,
    OWN_CARD.entity,
    OWN_CARD.id,
  );

/** Keeps this device's values for the fields that are off, which the server never has. */
export async function adoptCard(sql, account, { fields, visibleKeys, updatedAt }) {
  const [row] = (await readRows(sql, account, [OWN_CARD])).values();
  if (row?.lostSince === UNTIL_PULLED && updatedAt > row.updatedAt) await setColumn(sql, account, 'lost_since', null);
  const hidden = Object.entries(row?.payload.values ?? {}).filter(([key]) => !visibleKeys.includes(key));
  const payload = { values: { ...Object.fromEntries(hidden), ...fields }, visibleKeys };
  await adoptRecords(sql, account, [{ entity: OWN_CARD.entity, entityId: OWN_CARD.id, updatedAt, deleted: false, payload }]);
}

/** Takes the server's `stored` card in answer to a change, of which the fields `sent` went up. */
export const storeCardAnswer = (account, change, sent, stored) =>
  account.connection.write(async (sql) => {
    await acknowledge(sql, account, [change]);
    await adoptCard(sql, account, stored);
    // An edit made meanwhile follows this one, and must not meet it as a conflict that switches its fields off.
    if (sameContent([stored.fields, stored.visibleKeys], [sent.fields, sent.visibleKeys]))
      await setColumn(sql, account, 'base_updated_at', stored.updatedAt);
    // This answer has no cursor, so only the pull that follows shows that no restore came in between.
    if (stored.updatedAt !== change.baseUpdatedAt) await setColumn(sql, account, 'lost_since', UNTIL_PULLED);
  });
