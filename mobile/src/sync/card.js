// The owner's card goes up by its own call, and only its approved fields ever leave the device.
import { approvedFields, OWN_CARD } from '../../../common/card.js';
import { acknowledge, readChanges } from '../db/pendingChanges.js';
import { readRows } from '../db/rows.js';
import { adoptRecords } from './adopt.js';

export const queuedCard = (account) =>
  account.connection.read((sql) => readChanges(sql, account, { status: 'queued', cards: true }));

/** Keeps this device's values for the fields that are off, which the server never has. */
export async function adoptCard(sql, account, { fields, visibleKeys, updatedAt }) {
  const [row] = (await readRows(sql, account, [OWN_CARD])).values();
  const hidden = Object.entries(row?.payload.values ?? {}).filter(([key]) => !visibleKeys.includes(key));
  const payload = { values: { ...Object.fromEntries(hidden), ...fields }, visibleKeys };
  await adoptRecords(sql, account, [{ entity: OWN_CARD.entity, entityId: OWN_CARD.id, updatedAt, deleted: false, payload }]);
}

export async function sendCard(account, api, change) {
  const {
    payload: { values, visibleKeys },
    updatedAt,
    baseUpdatedAt,
  } = change;
  const stored = await api.cards.putMine({ fields: approvedFields(values, visibleKeys), visibleKeys, updatedAt, baseUpdatedAt });
  await account.connection.write(async (sql) => {
    await acknowledge(sql, account, [change]);
    await adoptCard(sql, account, stored);
  });
}
