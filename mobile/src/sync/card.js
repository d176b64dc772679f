// The owner's card goes up by its own call, and only its approved fields ever leave the device.
import { approvedFields } from '#common/cards/publicCard.js';
import { storeCardAnswer } from '#db/ownCard.js';

export async function sendCard(account, api, change) {
  const { payload, updatedAt, baseUpdatedAt } = change;
  const sent = { fields: approvedFields(payload.values, payload.visibleKeys), visibleKeys: payload.visibleKeys };
  await storeCardAnswer(account, change, sent, await api.cards.putMine({ ...sent, updatedAt, baseUpdatedAt }));
}
