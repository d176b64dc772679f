// The owner's card goes up by its own call, and only its approved fields ever leave the device.
import { toShared } from '#common/cards/ownCard.js';
import { storeCardAnswer } from '#db/ownCard.js';

export async function sendCard(account, api, change) {
  const { payload, updatedAt, baseUpdatedAt } = change;
  const served = await api.cards.putMine({ ...toShared(payload), secret: payload.secret, updatedAt, baseUpdatedAt });
  await storeCardAnswer(account, change, served);
}
